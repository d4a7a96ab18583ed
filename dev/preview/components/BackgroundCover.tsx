import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../src/components/AppText';
import { Button } from '../../../src/components/Button';
import { Icon } from '../../../src/components/Icon';
import { colors } from '../../../src/constants/theme';
import type { Preview } from '../preview';
import { LockScreenAlerts } from './BlockAlertViews';
import { SystemPlayer } from './SystemPlayer';

/** Covers the app while the phone is locked or the app is suspended. */
export function BackgroundCover({
  preview,
}: {
  preview: Preview;
}): ReactElement | null {
  const { isPhoneLocked, isSuspended } = useStore(preview.settingsStore);
  if (!isPhoneLocked && !isSuspended) return null;

  return (
    <LinearGradient colors={['#1B2350', '#06070F']} style={styles.cover}>
      <View style={styles.heading}>
        <Icon name={isPhoneLocked ? 'lock' : 'sleep'} size={44} />
        <AppText variant="title" style={styles.text}>
          {isPhoneLocked ? 'iPhone is locked' : 'Splitbeat is suspended'}
        </AppText>
        <AppText
          variant="callout"
          color={colors.secondaryTextOnTint}
          style={styles.text}
        >
          The system player keeps playing.
        </AppText>
      </View>
      <LockScreenAlerts preview={preview} />
      <View style={styles.player}>
        <SystemPlayer preview={preview} />
      </View>
      <Button
        label={isPhoneLocked ? 'Unlock' : 'Return to Splitbeat'}
        variant="glass"
        onPress={() =>
          preview.configure({ isPhoneLocked: false, isSuspended: false })
        }
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 60,
  },
  heading: { alignItems: 'center', flex: 1, gap: 8, justifyContent: 'center' },
  text: { textAlign: 'center' },
  player: { backgroundColor: colors.glass, borderRadius: 26, padding: 16 },
});
