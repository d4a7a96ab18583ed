import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { applyOpacity, colors, durationsMs } from '../../constants/theme';

/** A glow in the active block's color, which blends into the next block's. */
export const BlockBackdrop = memo(function BlockBackdrop({
  color,
}: {
  color: string;
}): ReactElement {
  const tintStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: durationsMs.tint }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, tintStyle]}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0.72), colors.background]}
        locations={[0, 0.58]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});
