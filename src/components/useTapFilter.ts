import { NavigationContext } from '@react-navigation/native';
import { use, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { createTapFilter } from '../utils/doubleTap';
import { OverlayContext, SheetIdContext } from './overlayContext';

/** Shared by all controls, because the two taps can hit different ones. */
const acceptTap = createTapFilter();

/**
 * Applies the double-tap rule to one control. The returned function records
 * `event`, and returns false if the control must ignore it.
 */
export function useTapFilter(
  meaning = '',
): (event?: GestureResponderEvent) => boolean {
  const controlId = useId();
  const navigation = use(NavigationContext);
  const overlay = use(OverlayContext);
  const sheetId = use(SheetIdContext);

  return event => {
    // A screen or sheet stays mounted while it slides out.
    if (navigation?.isFocused() === false) return false;
    if (sheetId !== null && !overlay?.isSheetOpen(sheetId)) return false;
    // An activation by a keyboard or an assistive technology has no position.
    if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return true;
    return acceptTap({
      x: event.nativeEvent.pageX,
      y: event.nativeEvent.pageY,
      // The time of the touch itself, which a busy JavaScript thread does not delay.
      timeMs: event.timeStamp,
      target: `${controlId} ${meaning}`,
    });
  };
}
