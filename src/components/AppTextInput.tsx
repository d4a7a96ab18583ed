import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, typography } from '../constants/theme';
import { getMaxFontScale } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: keyof typeof typography;
}

/** An input without a frame, in one of the text styles. */
export function AppTextInput({
  style,
  variant = 'body',
  ...inputProps
}: AppTextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      style={[typography[variant], styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, minWidth: 0, padding: 0 },
});
