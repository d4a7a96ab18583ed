import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../constants/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  radius?: number;
  width?: DimensionValue;
}

/** One placeholder shape. Put it in a `SkeletonGroup`. */
export function Skeleton({
  height,
  radius = radii.card,
  width,
}: SkeletonProps): ReactElement {
  return (
    <View style={[styles.shape, { borderRadius: radius, height, width }]} />
  );
}

/** The placeholder of a row with artwork and two lines of text. */
export function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton height={48} radius={10} width={48} />
      <View style={styles.lines}>
        <Skeleton height={14} width="62%" />
        <Skeleton height={11} width="38%" />
      </View>
    </View>
  );
}

/** The placeholder of a card with `rowCount` rows. */
export function SkeletonCard({
  height,
  rowCount = 1,
}: {
  height: number;
  rowCount?: number;
}): ReactElement {
  return (
    <View style={[styles.card, { height }]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </View>
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  /** Read by screen readers, such as "Loading songs". */
  label: string;
}

/** Pulses its shapes, and presents them as one progress indicator. */
export function SkeletonGroup({
  children,
  label,
}: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.cardGap },
  shape: { backgroundColor: colors.glass },
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    gap: spacing.cardGap,
    justifyContent: 'center',
    paddingHorizontal: spacing.cardPadding,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, padding: 2 },
  lines: { flex: 1, gap: 8 },
});
