import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/announceText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import type { PauseReason } from '../models/runState';

interface Notice {
  icon: IconName;
  message: string;
  title: string;
}

const pauseNotices: Record<PauseReason, Notice> = {
  offline: {
    icon: 'wifi-off',
    title: 'You’re offline',
    message:
      'This song plays when you’re back online. Or skip to the next one.',
  },
  externalTrack: {
    icon: 'swap-horizontal',
    title: 'Another song took over',
    message: 'Your session is paused. Press play to return to it.',
  },
  playerError: {
    icon: 'alert-circle-outline',
    title: 'The player isn’t responding',
    message: 'Press play to try again, or skip this song.',
  },
  stoppedInBackground: {
    icon: 'pause-circle-outline',
    title: 'The music stopped here',
    message: 'Splitbeat was in the background. Press play to go on.',
  },
  unknownStop: {
    icon: 'help-circle-outline',
    title: 'Where did you stop?',
    message: 'The music stopped while Splitbeat was in the background.',
  },
  terminated: {
    icon: 'history',
    title: 'Paused when Splitbeat closed',
    message: 'Press play to continue from the same spot.',
  },
};

/** Replaces the cover while the run is paused for `reason`. */
export function RunNotice({ reason }: { reason: PauseReason }): ReactElement {
  const isLargeText = useIsLargeText();
  const { icon, message, title } = pauseNotices[reason];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card accessible role="alert" color={colors.glass} style={styles.card}>
      {!isLargeText && <Icon name={icon} size={34} color={colors.warning} />}
      <View style={styles.lines}>
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {title}
        </AppText>
        <AppText
          variant="callout"
          maxFontSizeMultiplier={1.4}
          color={colors.secondaryTextOnTint}
          style={styles.text}
        >
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    paddingVertical: 12,
  },
  lines: { gap: 4, maxWidth: 280 },
  text: { textAlign: 'center' },
});
