import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { sizes } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { parseCount } from '../../models/blockDraft';
import { clampToRange, type IntegerRange } from '../../models/limits';
import { StepButton } from './StepButton';

interface StepperProps {
  onChangeText: (text: string) => void;
  /** Called when the keyboard has opened for this field. */
  onKeyboardShown: () => void;
  range: IntegerRange;
  text: string;
  tint: string;
  /** A singular noun, such as "minute". */
  unit: string;
}

/** A large number that can be stepped or typed. */
export function Stepper({
  onChangeText,
  onKeyboardShown,
  range,
  text,
  tint,
  unit,
}: StepperProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isShortScreen = useIsShortScreen();
  const count = parseCount(text) ?? 0;
  const stepBy = (offset: number): void =>
    onChangeText(String(clampToRange(count + offset, range)));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) onKeyboardShown();
    });
    return () => subscription.remove();
  }, [onKeyboardShown]);

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        isAtLimit={count <= range.min}
        label={`Fewer ${unit}s`}
        onStep={() => stepBy(-1)}
        tint={tint}
      />
      <View style={styles.value}>
        <AppTextInput
          ref={inputRef}
          selectTextOnFocus
          aria-label={`Number of ${unit}s`}
          enterKeyHint="done"
          inputMode="numeric"
          onChangeText={onChangeText}
          selectionColor={tint}
          style={styles.input}
          value={text}
          variant={isShortScreen ? 'largeTitle' : 'display'}
        />
        <View
          accessible
          // On iOS the role `slider` does not set the adjustable trait.
          accessibilityRole="adjustable"
          aria-label="Block length"
          aria-valuetext={formatCount(count, unit)}
          onAccessibilityAction={({ nativeEvent }) =>
            stepBy(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <AppText variant="secondary" color={tint} style={styles.unit}>
            {count === 1 ? unit : `${unit}s`}
          </AppText>
        </View>
      </View>
      <StepButton
        icon="plus"
        isAtLimit={count >= range.max}
        label={`More ${unit}s`}
        onStep={() => stepBy(1)}
        tint={tint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  value: { flex: 1 },
  input: {
    fontVariant: ['tabular-nums'],
    minHeight: sizes.touchTarget,
    textAlign: 'center',
  },
  unit: {
    fontWeight: '700',
    marginTop: -4,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
