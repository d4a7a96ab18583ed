import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';

interface CardProps extends ViewProps {
  color?: string;
}

export function Card({
  color = colors.card,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      style={[styles.card, { backgroundColor: color }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderCurve: 'continuous',
    borderRadius: radii.card,
    padding: spacing.cardPadding,
  },
});
