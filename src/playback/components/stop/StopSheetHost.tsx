import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../../contexts/AppModulesContext';
import type { RunState } from '../../models/runState';
import { StopSheet } from './StopSheet';

const OpenStopSheetContext = createContext<(() => void) | null>(null);

/** Asks "Where did you stop?" above `children` whenever the run's position becomes unknown. */
export function StopSheetHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { playback } = useAppModules();
  const run = useStore(playback.store, state =>
    state.run?.unobservedStop ? state.run : null,
  );
  const [dismissedStop, setDismissedStop] =
    useState<RunState['unobservedStop']>(null);
  const openSheet = useCallback(() => setDismissedStop(null), []);

  return (
    <OpenStopSheetContext value={openSheet}>
      {children}
      {run && run.unobservedStop !== dismissedStop && (
        <StopSheet
          onClose={() => setDismissedStop(run.unobservedStop)}
          run={run}
        />
      )}
    </OpenStopSheetContext>
  );
}

/** Returns a function that opens the sheet again after it was dismissed. */
export function useOpenStopSheet(): () => void {
  const openSheet = use(OpenStopSheetContext);
  if (openSheet === null)
    throw new Error('useOpenStopSheet must be called below StopSheetHost');
  return openSheet;
}
