import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** For state of the fakes that has no change event. `getValue` must return a primitive. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  const subscribe = useCallback((onChange: () => void) => {
    const timerId = setInterval(onChange, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);
  return useSyncExternalStore(subscribe, getValue);
}
