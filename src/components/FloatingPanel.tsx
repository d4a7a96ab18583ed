import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';

const HOME_INDICATOR_OVERLAP = 10;

/** The distance from a panel to the bottom edge of the screen. */
export function usePanelBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom - HOME_INDICATOR_OVERLAP, spacing.cardInset);
}

/** The outlined panel that holds the main actions of a screen. */
export function FloatingPanel({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.card,
    borderColor: colors.control,
    borderCurve: 'continuous',
    borderRadius: radii.floatingPanel,
    borderWidth: 1,
    gap: spacing.cardGap,
    padding: 13,
  },
});
