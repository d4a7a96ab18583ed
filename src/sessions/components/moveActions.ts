import type { AccessibilityProps } from 'react-native';

import type { MenuItem } from '../../components/useMenu';

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

/** The alternatives to dragging the item at `index`. */
export function createMoveMenuItems(
  index: number,
  itemCount: number,
  onMove: MoveHandler,
): MenuItem[] {
  return [
    {
      icon: 'arrow-up',
      label: 'Move up',
      disabledReason: index === 0 ? 'Already first' : undefined,
      onPress: () => onMove(index, index - 1),
    },
    {
      icon: 'arrow-down',
      label: 'Move down',
      disabledReason: index === itemCount - 1 ? 'Already last' : undefined,
      onPress: () => onMove(index, index + 1),
    },
  ];
}

/** The same alternatives as VoiceOver actions of a row. */
export function createMoveAccessibilityProps(
  index: number,
  isLast: boolean,
  onMove: MoveHandler,
): AccessibilityProps {
  return {
    accessibilityActions: [
      ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
      ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'moveUp') onMove(index, index - 1);
      if (actionName === 'moveDown') onMove(index, index + 1);
    },
  };
}
