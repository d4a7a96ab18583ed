import { useEffect, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { colors, sizes } from '../../../constants/theme';
import { StepButton } from './StepButton';

/** The props that `CountStepper` and `TimeStepper` pass through. */
export interface StepperFieldProps {
  /** Names the value, such as "Block length". */
  label: string;
  onChangeText: (text: string) => void;
  text: string;
  tint: string;
  /** Draws a compact row that shows `label`, instead of a large number. */
  isRow?: boolean;
  /** Called when the keyboard has opened for this field. */
  onKeyboardShown?: () => void;
}

interface StepperProps extends StepperFieldProps {
  /** The unit of `text`, or how `text` is read. */
  caption: string;
  decreaseLabel: string;
  increaseLabel: string;
  inputProps: Pick<TextInputProps, 'aria-label' | 'keyboardType' | 'onBlur'>;
  isAtMax: boolean;
  isAtMin: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The value and its unit, for screen readers. */
  valueText: string;
}

/** A value that can be stepped or typed. */
export function Stepper({
  caption,
  decreaseLabel,
  increaseLabel,
  inputProps,
  isAtMax,
  isAtMin,
  isRow = false,
  label,
  onChangeText,
  onKeyboardShown,
  onStep,
  text,
  tint,
  valueText,
}: StepperProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  const largeVariant = isCompact ? 'largeTitle' : 'display';
  const buttonSize = isRow ? sizes.touchTarget : sizes.button;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) onKeyboardShown?.();
    });
    return () => subscription.remove();
  }, [onKeyboardShown]);

  const captionElement = (
    <View
      accessible
      // On iOS the role `slider` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={isRow && !isLargeText && styles.fill}
    >
      {isRow && <AppText>{label}</AppText>}
      <AppText
        variant="secondary"
        color={isRow ? colors.secondaryText : tint}
        maxFontSizeMultiplier={1.5}
        style={!isRow && styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );

  const controls = (
    <View
      style={[styles.controls, isRow && !isLargeText && styles.rowControls]}
    >
      <StepButton
        icon="minus"
        isAtLimit={isAtMin}
        label={decreaseLabel}
        onStep={() => onStep(-1)}
        size={buttonSize}
        tint={tint}
      />
      <View style={styles.fill}>
        <AppTextInput
          ref={inputRef}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={onChangeText}
          selectionColor={tint}
          style={styles.input}
          value={text}
          variant={isRow ? 'title' : largeVariant}
          {...inputProps}
        />
        {!isRow && captionElement}
      </View>
      <StepButton
        icon="plus"
        isAtLimit={isAtMax}
        label={increaseLabel}
        onStep={() => onStep(1)}
        size={buttonSize}
        tint={tint}
      />
    </View>
  );

  if (!isRow) return controls;
  return (
    <View style={isLargeText ? styles.stackedRow : styles.row}>
      {captionElement}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  stackedRow: { gap: 4 },
  controls: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  rowControls: { width: 188 },
  input: {
    fontVariant: ['tabular-nums'],
    minHeight: sizes.touchTarget,
    textAlign: 'center',
  },
  caption: {
    fontWeight: '700',
    marginTop: -4,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
