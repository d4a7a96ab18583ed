import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to gray for `secondary` and `caption`, and to white otherwise. */
  color?: string;
  /** Digits of equal width, for timers. */
  isTabular?: boolean;
}

/** Body text grows to 200%. Larger text grows to the same size, and by at least 40%. */
export function getMaxFontScale(variant: keyof typeof typography): number {
  const scale = (2 * typography.body.fontSize) / typography[variant].fontSize;
  return Math.min(2, Math.max(1.4, scale));
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption'
    ? colors.secondaryText
    : colors.text,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  // A number shrinks to fit its line, and never wraps between its digits.
  const isNumber = variant === 'display' || variant === 'number';
  return (
    <Text
      adjustsFontSizeToFit={isNumber}
      numberOfLines={isNumber ? 1 : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
