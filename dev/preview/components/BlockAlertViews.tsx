import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../../src/components/AppText';
import { PressableSurface } from '../../../src/components/PressableSurface';
import { colors, radii, spacing } from '../../../src/constants/theme';
import { AlertCard, AppBadge } from '../../../src/cues/components/AlertCard';
import type { FakeNotification } from '../../fakeNotifications';
import type { Preview } from '../preview';
import { usePolledValue } from './usePolledValue';

const ALERT_DURATION_MS = 8000;

interface AlertViewProps {
  preview: Preview;
}

/** The newest alert, for as long as the system would present it. */
function usePresentedAlert({
  clock,
  notifications,
}: Preview): FakeNotification | undefined {
  const alert = useStore(notifications.deliveredStore, ({ delivered }) =>
    delivered.at(-1),
  );
  const isPresented = usePolledValue(
    () => clock.getNowMs() - (alert?.dueAtMs ?? 0) < ALERT_DURATION_MS,
  );
  return isPresented ? alert : undefined;
}

/** The newest alert, with a count of those stacked below it. */
export function LockScreenAlerts({
  preview,
}: AlertViewProps): ReactElement | null {
  const { delivered } = useStore(preview.notifications.deliveredStore);
  const alert = delivered.at(-1);
  if (!alert) return null;
  return (
    <View role="group" aria-label="Notifications" style={styles.stack}>
      <AlertCard title={alert.title} body={alert.body} />
      {delivered.length > 1 && (
        <AppText variant="caption" style={styles.count}>
          {delivered.length - 1} earlier
        </AppText>
      )}
    </View>
  );
}

/** Over the app, while it is in the foreground. */
export function AlertBanner({ preview }: AlertViewProps): ReactElement | null {
  const alert = usePresentedAlert(preview);
  const { top } = useSafeAreaInsets();
  if (!alert) return null;
  return (
    <View style={[styles.banner, { top }]}>
      <AlertCard title={alert.title} body={alert.body} />
    </View>
  );
}

/** Covers the watch simulator's screen. iOS forwards a notification only while the phone is locked. */
export function WatchAlert({ preview }: AlertViewProps): ReactElement | null {
  const alert = usePresentedAlert(preview);
  const [dismissedAlert, setDismissedAlert] = useState<FakeNotification>();
  const isForwarded = useStore(
    preview.settingsStore,
    ({ isPhoneLocked, isPhoneReachable, watchStatus }) =>
      isPhoneLocked && isPhoneReachable && watchStatus !== 'notPaired',
  );
  if (!alert || alert === dismissedAlert || !isForwarded) return null;

  return (
    <View role="alert" style={styles.watchScreen}>
      <View style={styles.watchHeader}>
        <AppBadge size={28} />
        <AppText variant="secondary">SPLITBEAT</AppText>
      </View>
      <View style={styles.watchCard}>
        <AppText variant="section" numberOfLines={2}>
          {alert.title}
        </AppText>
        <AppText variant="secondary" color={colors.text} numberOfLines={2}>
          {alert.body}
        </AppText>
      </View>
      <PressableSurface
        aria-label="Dismiss"
        onPress={() => setDismissedAlert(alert)}
        style={styles.watchButton}
      >
        <AppText variant="label">Dismiss</AppText>
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  count: { textAlign: 'center' },
  banner: {
    left: spacing.cardInset,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.cardInset,
  },
  // The insets are those of the simulator's buttons and case.
  watchScreen: {
    backgroundColor: colors.background,
    borderRadius: 49,
    bottom: 7,
    gap: 8,
    justifyContent: 'center',
    left: 14,
    paddingHorizontal: 12,
    position: 'absolute',
    right: 14,
    top: 7,
  },
  watchHeader: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 4,
  },
  watchCard: {
    backgroundColor: colors.separator,
    borderRadius: 18,
    padding: 12,
  },
  watchButton: {
    alignItems: 'center',
    backgroundColor: colors.separator,
    borderRadius: radii.full,
    justifyContent: 'center',
    minHeight: 46,
  },
});
