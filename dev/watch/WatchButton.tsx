import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { colors, sizes } from '../../src/constants/theme';

interface WatchButtonProps {
  label: string;
  children: ReactNode;
  fill?: string;
  isDisabled?: boolean;
  onPress(): void;
  style?: ViewStyle;
}

export function WatchButton({
  label,
  children,
  fill = colors.separator,
  isDisabled = false,
  onPress,
  style,
}: WatchButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 26,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: 0.6 },
  disabled: { backgroundColor: colors.separator, opacity: 0.35 },
});
