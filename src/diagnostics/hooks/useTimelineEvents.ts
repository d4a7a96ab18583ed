import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../../contexts/AppModulesContext';
import { getAllChunks } from '../diagnostics';
import type {
  DiagnosticEvent,
  DiagnosticKind,
} from '../models/diagnosticEvent';
import { selectRetainedEvents } from '../models/retention';

/** The events of `kind`, or all for null, newest first. Empty until the log is loaded. */
export function useTimelineEvents(kind: DiagnosticKind | null): {
  events: DiagnosticEvent[];
  isLoaded: boolean;
} {
  const { diagnostics, services } = useAppModules();
  const state = useStore(diagnostics.store);
  const events = useMemo(
    () =>
      state.isLoaded
        ? selectRetainedEvents(getAllChunks(state), services.clock.getNowMs())
            .filter(event => kind === null || event.kind === kind)
            .reverse()
        : [],
    [kind, services, state],
  );
  return { events, isLoaded: state.isLoaded };
}
