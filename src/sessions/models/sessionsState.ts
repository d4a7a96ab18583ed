import type { Session } from './session';
import { compareSessions } from './sessionOrder';
import type { SessionSummary } from './sessionSummary';

export interface SessionsState {
  status: 'loading' | 'loaded' | 'failed';
  /** In the order of `compareSessions`. */
  summaries: SessionSummary[];
  /** The records read so far, and new sessions that have no summary yet. */
  sessionsById: Readonly<Record<string, Session>>;
  /** Sessions whose last read failed. They have a summary only if the index had one. */
  unreadableIds: string[];
  /** An edit exists only in memory, because its write failed. */
  hasFailedWrite: boolean;
}

export const initialSessionsState: SessionsState = {
  status: 'loading',
  summaries: [],
  sessionsById: {},
  unreadableIds: [],
  hasFailedWrite: false,
};

export function putSession(
  state: SessionsState,
  session: Session,
): SessionsState {
  return {
    ...state,
    sessionsById: { ...state.sessionsById, [session.id]: session },
    unreadableIds: state.unreadableIds.includes(session.id)
      ? state.unreadableIds.filter(id => id !== session.id)
      : state.unreadableIds,
  };
}

/** Adds or replaces summaries by id. */
export function putSummaries(
  state: SessionsState,
  summaries: readonly SessionSummary[],
): SessionsState {
  const summariesById = new Map(
    [...state.summaries, ...summaries].map(summary => [summary.id, summary]),
  );
  return {
    ...state,
    summaries: [...summariesById.values()].sort(compareSessions),
  };
}

export function addUnreadableId(
  state: SessionsState,
  sessionId: string,
): SessionsState {
  const unreadableIds = [...new Set([...state.unreadableIds, sessionId])];
  return { ...state, unreadableIds };
}

export function removeSessionFromState(
  state: SessionsState,
  sessionId: string,
): SessionsState {
  const sessionsById = { ...state.sessionsById };
  delete sessionsById[sessionId];
  return {
    ...state,
    sessionsById,
    summaries: state.summaries.filter(({ id }) => id !== sessionId),
    unreadableIds: state.unreadableIds.filter(id => id !== sessionId),
  };
}

export function hasSummary(state: SessionsState, sessionId: string): boolean {
  return state.summaries.some(({ id }) => id === sessionId);
}
