import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirmation } from './useConfirmation';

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
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    void requestConfirmation({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  // The guard lifts only with the next render, so the screen is left after it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return () => setIsSaved(true);
}
