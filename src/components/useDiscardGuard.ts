import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useConfirmation } from './useConfirmation';
import { useStableCallback } from './useStableCallback';

/**
 * Asks before a button or a swipe leaves a screen that `hasChanges`. Returns
 * a function that leaves without asking, to call after a save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  message = 'They haven’t been saved yet.',
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);
  const isGuarded = useStableCallback(() => hasChanges && !isSavedRef.current);

  const confirmAction = useStableCallback(async (action: NavigationAction) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  });

  // `usePreventRemove` would render every guarded screen, covered or not, when `hasChanges` changes.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isGuarded()) return;
        event.preventDefault();
        void confirmAction(event.data.action);
      }),
    [confirmAction, isGuarded, navigation],
  );

  return () => {
    isSavedRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
