import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import type { HapticKind } from '../services/services';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

interface PressableSurfaceProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  children?: ReactNode;
  haptic?: HapticKind;
  isDisabled?: boolean;
  onPress: PressHandler;
  pressedScale?: number;
  /** Press feedback sets `opacity` and `transform`, so set those on a child. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback, a haptic and a double-tap guard. */
export function PressableSurface({
  haptic = 'selection',
  isDisabled = false,
  onPress,
  pressedScale = 0.98,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const { haptics } = useServices();
  const isPendingRef = useRef(false);
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  const animatePress = (progress: number): void =>
    pressProgress.set(withTiming(progress, { duration: durationsMs.press }));

  function handlePress(): void {
    if (isPendingRef.current) return;
    haptics.triggerHaptic(haptic);
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
