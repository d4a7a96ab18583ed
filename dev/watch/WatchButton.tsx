import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';

import { colors, sizes } from '../../src/constants/theme';
import type { Press, WatchEvent } from './core/watchState';

export type SendEvent = (event: WatchEvent) => void;

interface WatchButtonProps {
  label: string;
  children: ReactNode;
  fill?: string;
  isDisabled?: boolean;
  press: Press;
  sendEvent: SendEvent;
  style?: ViewStyle;
}

export function WatchButton({
  label,
  children,
  fill = colors.separator,
  isDisabled = false,
  press,
  sendEvent,
  style,
}: WatchButtonProps): ReactElement {
  function handlePress(event?: GestureResponderEvent): void {
    // An activation by a keyboard or an assistive technology has no position.
    const touch = event?.nativeEvent.pageX
      ? {
          x: event.nativeEvent.pageX,
          y: event.nativeEvent.pageY,
          timeMs: event.timeStamp,
        }
      : undefined;
    sendEvent({ type: 'pressed', press, touch });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: isDisabled ? colors.separator : fill },
        pressed && styles.pressed,
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 22,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: 0.6 },
});
