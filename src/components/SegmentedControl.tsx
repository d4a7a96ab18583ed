import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  onChange: (value: Value) => void;
  options: readonly { value: Value; label: string }[];
  value: Value;
}

/** Each option has the role `tab`. */
export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  value,
}: SegmentedControlProps<Value>): ReactElement {
  const widthPercent = 100 / options.length;
  const leftPercent =
    widthPercent * options.findIndex(option => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, {
      duration: durationsMs.transition,
    }),
  }));

  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <Animated.View
        style={[
          styles.indicator,
          { width: `${widthPercent}%` },
          indicatorStyle,
        ]}
      >
        <View style={styles.indicatorFill} />
      </Animated.View>
      {options.map((option, index) => (
        <PressableSurface
          key={option.value}
          role="tab"
          aria-label={option.label}
          aria-selected={option.value === value}
          // iOS has no trait for the role `tab`, so VoiceOver would read only the label.
          aria-valuetext={`tab, ${index + 1} of ${options.length}`}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="callout"
            color={option.value === value ? colors.text : colors.secondaryText}
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    backgroundColor: colors.card,
    borderRadius: radii.full,
    flexDirection: 'row',
  },
  indicator: { bottom: 0, padding: 4, position: 'absolute', top: 0 },
  indicatorFill: {
    backgroundColor: colors.control,
    borderRadius: radii.full,
    flex: 1,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.iconButton,
    padding: 6,
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
