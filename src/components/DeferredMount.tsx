import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { durationsMs } from '../constants/theme';

interface DeferredMountProps {
  children: ReactNode;
  /** False while `children` load. A load that ends within the transition then shows no skeleton. */
  isReady?: boolean;
}

/**
 * Mounts `children` in a background render, so that the tap which opens a
 * screen or a sheet starts its transition without waiting for the content.
 */
export function DeferredMount({
  children,
  isReady = true,
}: DeferredMountProps): ReactNode {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isMounted = useDeferredValue(isReady, false) || hasTimedOut;

  // Every urgent update restarts a background render, and a library sync sends many.
  useEffect(() => {
    if (isMounted) return;
    const timerId = setTimeout(
      () => setHasTimedOut(true),
      durationsMs.transition,
    );
    return () => clearTimeout(timerId);
  }, [isMounted]);

  return isMounted ? children : <View aria-busy />;
}
