import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { applyOpacity, colors, radii } from '../../constants/theme';

interface OnboardingPointProps {
  /** An icon or a number, drawn in a disc of `tint`. */
  badge: ReactNode;
  message: string;
  tint: string;
  title: string;
}

export function OnboardingPoint({
  badge,
  message,
  tint,
  title,
}: OnboardingPointProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.row, isLargeText && styles.tallRow]}>
      <View
        style={[styles.disc, { backgroundColor: applyOpacity(tint, 0.18) }]}
      >
        {badge}
      </View>
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="callout" color={colors.secondaryText}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  tallRow: { alignItems: 'flex-start' },
  disc: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: 48,
    justifyContent: 'center',
    width: 48,
  },
  text: { flex: 1, gap: 1 },
});
