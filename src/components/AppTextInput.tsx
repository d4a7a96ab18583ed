import { useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, typography } from '../constants/theme';
import { DOUBLE_TAP_INTERVAL_MS } from '../utils/doubleTap';
import { getMaxFontScale } from './AppText';
import { useTapFilter } from './useTapFilter';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: keyof typeof typography;
}

/** An input without a frame, in one of the text styles. */
export function AppTextInput({
  onFocus,
  style,
  variant = 'body',
  ...inputProps
}: AppTextInputProps): ReactElement {
  const acceptTap = useTapFilter();
  const ignoredTapTimeMsRef = useRef(0);

  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      onStartShouldSetResponderCapture={event => {
        ignoredTapTimeMsRef.current = acceptTap(event) ? 0 : Date.now();
        return false;
      }}
      // The native field takes the focus by itself, so an ignored tap is undone.
      onFocus={event => {
        const elapsedMs = Date.now() - ignoredTapTimeMsRef.current;
        if (elapsedMs <= DOUBLE_TAP_INTERVAL_MS) event.currentTarget.blur();
        else onFocus?.(event);
      }}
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
