import type { StoreApi } from 'zustand/vanilla';

import type { Session } from './models/session';
import { putSummaries, type SessionsState } from './models/sessionsState';
import type { SessionSummary } from './models/sessionSummary';
import type { SessionPersistence } from './sessionPersistence';

function shouldReplace(summary: SessionSummary, next: SessionSummary): boolean {
  // A stored estimate is better than one from a library that is still loading.
  if (next.isEstimatePending && !summary.isEstimatePending) return false;
  return JSON.stringify(next) !== JSON.stringify(summary);
}

/** Reads every session, and stores the summaries that a library change has outdated. */
export async function refreshSummaries(
  store: StoreApi<SessionsState>,
  persistence: SessionPersistence,
  createSummary: (session: Session) => SessionSummary,
): Promise<void> {
  for (const { id } of store.getState().summaries) {
    if (!store.getState().unreadableIds.includes(id)) {
      await persistence.getSession(id);
    }
  }

  const { summaries, sessionsById } = store.getState();
  const changedSummaries = summaries.flatMap(summary => {
    const session = sessionsById[summary.id];
    const nextSummary = session && createSummary(session);
    return nextSummary && shouldReplace(summary, nextSummary)
      ? [nextSummary]
      : [];
  });
  if (changedSummaries.length === 0) return;
  store.setState(state => putSummaries(state, changedSummaries));
  await persistence.writeChanges();
}
