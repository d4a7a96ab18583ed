import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon, type IconName } from '../../src/components/Icon';
import { efforts } from '../../src/constants/efforts';
import { colors } from '../../src/constants/theme';
import type { Clock } from '../../src/utils/clock';
import type {
  ControlAction,
  WatchRun,
} from '../../src/watch/models/watchProtocol';
import { getRemoteDisplay, type RemoteButton } from './core/remoteDisplay';
import type { WatchState } from './core/watchState';
import { controlTexts } from './core/watchTexts';
import { WatchButton, type SendEvent } from './WatchButton';
import { WatchRunStatus } from './WatchRunStatus';

const REDRAW_INTERVAL_MS = 250;

interface WatchRemoteProps {
  state: WatchState;
  run: WatchRun;
  clock: Clock;
  sendEvent: SendEvent;
}

const iconsByAction: Record<ControlAction, IconName> = {
  play: 'play',
  pause: 'pause',
  skip: 'skip-next',
  nextBlock: 'chevron-double-right',
  finish: 'flag-checkered',
  undo: 'undo',
  end: 'stop',
};

function useNowMs(clock: Clock): number {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.setTimeout(requestRender, REDRAW_INTERVAL_MS));
  return clock.getNowMs();
}

export function WatchRemote({
  state,
  run,
  clock,
  sendEvent,
}: WatchRemoteProps): ReactElement {
  const display = getRemoteDisplay(state, run, useNowMs(clock));
  const { buttons, position } = display;
  const fillsByAction: Partial<Record<ControlAction, string>> = {
    play: colors.accent,
    undo: colors.text,
    finish: efforts[position?.phase.effort ?? 'steady'].color,
  };

  function renderButton({ action, isEnabled }: RemoteButton): ReactElement {
    const { label } = controlTexts[action];
    const fill = fillsByAction[action];
    const enabledColor = fill ? colors.textOnAccent : colors.text;
    const color = isEnabled ? enabledColor : colors.disabledText;
    return (
      <WatchButton
        key={action}
        label={label}
        fill={fill}
        isDisabled={!isEnabled}
        press={{ kind: 'control', action }}
        sendEvent={sendEvent}
        style={styles.button}
      >
        <Icon name={iconsByAction[action]} color={color} size={22} />
        <AppText variant="caption" color={color} style={styles.label}>
          {label}
        </AppText>
      </WatchButton>
    );
  }

  return (
    <View style={styles.remote}>
      <WatchRunStatus run={run} display={display} />
      <View style={styles.row}>{buttons.slice(0, 2).map(renderButton)}</View>
      <View style={styles.row}>{buttons.slice(2).map(renderButton)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  remote: { flex: 1, gap: 5, paddingHorizontal: 12, paddingVertical: 15 },
  row: { flex: 1, flexDirection: 'row', gap: 5 },
  button: { flex: 1 },
  label: { fontSize: 11, fontWeight: '500' },
});
