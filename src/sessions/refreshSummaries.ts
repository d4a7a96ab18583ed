import type { StoreApi } from 'zustand/vanilla';

import { runInSlices, type SlicedTask } from '../utils/timeSlices';
import type { Session } from './models/session';
import { putSummaries, type SessionsState } from './models/sessionsState';
import type { SessionSummary } from './models/sessionSummary';
import type { SessionPersistence } from './sessionPersistence';

function shouldReplace(summary: SessionSummary, next: SessionSummary): boolean {
  // A stored estimate is better than one from a library that is still loading.
  if (next.isEstimatePending && !summary.isEstimatePending) return false;
  return JSON.stringify(next) !== JSON.stringify(summary);
}

/** A generator, because each page of a sync runs it, and 30 sessions of 600 tracks take two frames. */
function* updateSummaries(
  store: StoreApi<SessionsState>,
  createSummary: (session: Session) => SessionSummary,
): SlicedTask<void> {
  for (const { id } of store.getState().summaries) {
    const { summaries, sessionsById } = store.getState();
    const summary = summaries.find(item => item.id === id);
    const session = sessionsById[id];
    if (!summary || !session) continue;
    const nextSummary = createSummary(session);
    if (shouldReplace(summary, nextSummary)) {
      store.setState(state => putSummaries(state, [nextSummary]));
    }
    yield;
  }
}

/** Reads every session, and stores the summaries that a library change has outdated. */
export async function refreshSummaries(
  store: StoreApi<SessionsState>,
  persistence: SessionPersistence,
  createSummary: (session: Session) => SessionSummary,
): Promise<void> {
  await persistence.loadSessions();
  await runInSlices(updateSummaries(store, createSummary));
  await persistence.writeChanges();
}
