import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../constants/theme';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({
  label,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="secondary"
        maxFontSizeMultiplier={1.5}
        style={styles.note}
      >
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        style={[styles.input, Boolean(error) && styles.invalid, style]}
        {...inputProps}
      />
      {error ? <AlertText style={styles.note} text={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  note: { paddingHorizontal: 7 },
  input: {
    backgroundColor: colors.separator,
    borderColor: colors.separator,
    borderRadius: 18,
    borderWidth: 1,
    minHeight: sizes.button,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  invalid: { borderColor: colors.destructive },
});
