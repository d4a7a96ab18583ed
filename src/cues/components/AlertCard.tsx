import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii } from '../../constants/theme';

export function AppBadge({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.badge, { height: size, width: size }]}>
      <Icon name="waveform" size={size * 0.62} color={colors.background} />
    </View>
  );
}

/** A block alert as the lock screen shows it. */
export function AlertCard({
  title,
  body,
}: {
  title: string;
  body: string;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.card}>
      {!isLargeText && <AppBadge size={38} />}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.text}>
          {body}
        </AppText>
      </View>
      {!isLargeText && (
        <AppText variant="caption" style={styles.time}>
          now
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.separator,
    borderRadius: 22,
    flexDirection: 'row',
    gap: 12,
    padding: 14,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.full,
    justifyContent: 'center',
  },
  time: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: 1 },
});
