import { useEffect, useState } from 'react';

/**
 * Follows `typedQuery` one task later, so that a keystroke shows before its results.
 * `useDeferredValue` cannot do this: FlashList changes its state while it renders,
 * and after an interrupted render it asks for rows that the data lacks.
 */
export function useDelayedQuery(typedQuery: string): string {
  const [query, setQuery] = useState(typedQuery);
  useEffect(() => {
    const timerId = setTimeout(() => setQuery(typedQuery), 0);
    return () => clearTimeout(timerId);
  }, [typedQuery]);
  return query;
}
