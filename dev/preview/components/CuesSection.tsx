import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../src/components/AppText';
import { colors } from '../../../src/constants/theme';
import { formatCount } from '../../../src/formatting/formatCount';
import type { CueSound } from '../../fakeCueAudio';
import type { Preview } from '../preview';
import { PanelSection, PanelSwitch } from './PanelParts';
import { usePolledValue } from './usePolledValue';

const toneLabels = {
  tick: 'Tick',
  work: 'Work tone',
  rest: 'Rest tone',
  end: 'End tone',
};

function describeSound(sound: CueSound | undefined): string {
  if (!sound) return 'No cue yet';
  return sound.kind === 'speech' ? `“${sound.text}”` : toneLabels[sound.name];
}

export function CuesSection({ preview }: { preview: Preview }): ReactElement {
  const { configure, cueAudio, device, notifications } = preview;
  const settings = useStore(preview.settingsStore);
  const lastSound = useStore(cueAudio.tones.soundStore, ({ sounds }) =>
    sounds.at(-1),
  );
  const status = usePolledValue(() =>
    [
      `${formatCount(notifications.listPending().length, 'alert')} pending`,
      device.keepAwake.isScreenKeptAwake && 'screen awake',
      device.audioSession.isDucked && 'music lowered',
    ]
      .filter(Boolean)
      .join(' · '),
  );

  function setRefusesNotifications(refusesNotifications: boolean): void {
    // Before the first request, the switch only decides the answer to that request.
    if (settings.notificationPermission === 'notDetermined')
      return configure({ refusesNotifications });
    configure({
      refusesNotifications,
      notificationPermission: refusesNotifications ? 'denied' : 'granted',
    });
  }

  return (
    <PanelSection icon="bullhorn" title="Cues">
      <AppText
        variant="secondary"
        color={colors.text}
        numberOfLines={2}
        style={styles.sound}
      >
        {describeSound(lastSound)}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {status}
      </AppText>
      <PanelSwitch
        label="Mute cues"
        value={settings.mutesCues}
        onChange={mutesCues => configure({ mutesCues })}
      />
      <PanelSwitch
        label="Refuse notifications"
        value={settings.refusesNotifications}
        onChange={setRefusesNotifications}
      />
    </PanelSection>
  );
}

// Room for two lines, so that a longer cue moves no control.
const styles = StyleSheet.create({ sound: { minHeight: 36 } });
