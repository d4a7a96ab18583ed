import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../src/components/Icon';
import { endRules } from '../../src/constants/endRules';
import { colors } from '../../src/constants/theme';
import type { Clock } from '../../src/utils/clock';
import type {
  ControlAction,
  WatchRun,
} from '../../src/watch/models/watchProtocol';
import { WatchButton } from './WatchButton';
import { WatchRunStatus } from './WatchRunStatus';

interface WatchRemoteProps {
  run: WatchRun;
  isReconnecting: boolean;
  clock: Clock;
  onControl(action: ControlAction): void;
}

const controls: Record<
  ControlAction,
  { label: string; icon: IconName; fill?: string }
> = {
  play: { label: 'Play', icon: 'play', fill: colors.accent },
  pause: { label: 'Pause', icon: 'pause' },
  skip: { label: 'Skip song', icon: 'skip-next' },
  nextBlock: { label: 'Next block', icon: 'chevron-double-right' },
  finish: {
    label: 'Finish',
    icon: endRules.finishSignal.icon,
    fill: endRules.finishSignal.color,
  },
};

export function WatchRemote({
  run,
  isReconnecting,
  clock,
  onControl,
}: WatchRemoteProps): ReactElement {
  function renderControl(action: ControlAction): ReactElement {
    const { label, icon, fill } = controls[action];
    const isDisabled =
      isReconnecting || (action === 'finish' && !run.canFinish);
    return (
      <WatchButton
        label={label}
        fill={fill}
        isDisabled={isDisabled}
        onPress={() => onControl(action)}
        style={styles.button}
      >
        <Icon
          name={icon}
          color={fill && !isDisabled ? colors.textOnAccent : colors.text}
          size={27}
        />
      </WatchButton>
    );
  }

  return (
    <View style={styles.remote}>
      <WatchRunStatus run={run} isReconnecting={isReconnecting} clock={clock} />
      <View style={styles.row}>
        {renderControl(run.status === 'paused' ? 'play' : 'pause')}
        {renderControl('skip')}
      </View>
      <View style={styles.row}>
        {renderControl('nextBlock')}
        {renderControl('finish')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  remote: { flex: 1, gap: 6, paddingHorizontal: 12, paddingVertical: 17 },
  row: { flex: 1, flexDirection: 'row', gap: 6 },
  button: { borderRadius: 30, flex: 1 },
});
