import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import type { HapticKind } from '../services/services';
import { useTapFilter } from './useTapFilter';

const PRESSED_OPACITY = 0.75;

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

export interface ControlProps {
  onPress: PressHandler;
  isDisabled?: boolean;
  /**
   * What a press acts on, such as a block index or a row's key. A double tap
   * acts once if the first tap changes `meaning`, the label or the checked state.
   */
  meaning?: string | number;
}

interface PressableSurfaceProps
  extends
    ControlProps,
    Omit<PressableProps, 'children' | 'disabled' | 'onPress' | 'style'> {
  children?: ReactNode;
  haptic?: HapticKind;
  pressedScale?: number;
  /** Press feedback sets `opacity` and `transform`, so set those on a child. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback, a haptic and the double-tap rule. */
export function PressableSurface({
  haptic = 'selection',
  isDisabled = false,
  meaning,
  onPress,
  pressedScale = 0.98,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const { haptics } = useServices();
  const isPendingRef = useRef(false);
  const acceptTap = useTapFilter(
    [
      meaning,
      pressableProps['aria-label'],
      pressableProps['aria-checked'],
      pressableProps['aria-selected'],
    ].join(),
  );

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptTap(event) || isPendingRef.current) return;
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
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && {
          opacity: PRESSED_OPACITY,
          transform: [{ scale: pressedScale }],
        },
      ]}
      {...pressableProps}
    />
  );
}
