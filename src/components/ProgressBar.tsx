import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radii } from '../constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  height?: number;
  /** Read by screen readers. Without it the bar is decorative. */
  label?: string;
  trackColor?: string;
}

export function ProgressBar({
  fraction,
  color = colors.accent,
  height = 4,
  label,
  trackColor = colors.control,
}: ProgressBarProps): ReactElement {
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {
      duration: durationsMs.transition,
    }),
  }));
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: trackColor, height }]}
    >
      <Animated.View style={[{ backgroundColor: color, height }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
});
