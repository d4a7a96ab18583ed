import { NavigationContext } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';

const delayedListeners = new Set<() => void>();

function callDelayedListeners(): void {
  const listeners = [...delayedListeners];
  delayedListeners.clear();
  listeners.forEach(listener => listener());
}

/** One timer serves all listeners, so that a parent and its children render the same state. */
function delayListener(listener: () => void): void {
  if (delayedListeners.size === 0) setTimeout(callDelayedListeners, 0);
  delayedListeners.add(listener);
}

/**
 * `useStore`, but a covered screen follows one task later, so that a tap renders
 * only the screen that shows it. It cannot stop following: a swipe back reveals it.
 */
export function useScreenStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const navigation = use(NavigationContext);
  const screenStore = useMemo(
    (): StoreApi<State> => ({
      ...store,
      subscribe: listener =>
        store.subscribe((state, previousState) => {
          const callListener = (): void => listener(state, previousState);
          if (navigation?.isFocused() === false) delayListener(callListener);
          else callListener();
        }),
    }),
    [navigation, store],
  );
  return useStore(screenStore, selector);
}
