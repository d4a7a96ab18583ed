import type { StoreApi } from 'zustand/vanilla';

import { runInSlices, type SlicedTask } from '../utils/timeSlices';
import type { LibrarySnapshot } from './models/blockStatus';
import { getTrackTotals } from './models/blockTracks';
import type { Session } from './models/session';
import { putSummaries, type SessionsState } from './models/sessionsState';
import { summarizeSession, type SessionSummary } from './models/sessionSummary';
import type { SessionPersistence } from './sessionPersistence';

function* summarizeSessions(
  sessions: Session[],
  library: LibrarySnapshot,
): SlicedTask<Map<Session, SessionSummary>> {
  const summariesBySession = new Map<Session, SessionSummary>();
  for (const session of sessions) {
    // Fills the memo block by block, since a whole session can exceed a frame.
    for (const block of session.blocks) {
      getTrackTotals(block, library.lookup);
      yield;
    }
    summariesBySession.set(session, summarizeSession(session, library));
  }
  return summariesBySession;
}

function shouldReplace(summary: SessionSummary, next: SessionSummary): boolean {
  // A stored estimate is better than one from a library that is still loading.
  if (next.isEstimatePending && !summary.isEstimatePending) return false;
  return JSON.stringify(next) !== JSON.stringify(summary);
}

/** Brings every summary up to date with `library`, without blocking the UI. */
export async function refreshSummaries(
  store: StoreApi<SessionsState>,
  persistence: SessionPersistence,
  library: LibrarySnapshot,
): Promise<void> {
  const sessions: Session[] = [];
  for (const { id } of store.getState().summaries) {
    if (store.getState().unreadableIds.includes(id)) continue;
    const session = await persistence.getSession(id);
    if (session) sessions.push(session);
  }
  const summariesBySession = await runInSlices(
    summarizeSessions(sessions, library),
  );

  // A session that was edited or deleted meanwhile is no key of the map.
  const { summaries, sessionsById } = store.getState();
  const changedSummaries = summaries.flatMap(summary => {
    const session = sessionsById[summary.id];
    const nextSummary = session && summariesBySession.get(session);
    return nextSummary && shouldReplace(summary, nextSummary)
      ? [nextSummary]
      : [];
  });
  if (changedSummaries.length === 0) return;
  store.setState(state => putSummaries(state, changedSummaries));
  await persistence.writeChanges();
}
