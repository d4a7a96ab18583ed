import { utf8ToBytes } from '@noble/hashes/utils.js';

import { formatCount } from '../../formatting/formatCount';
import type { SessionsState } from '../../sessions/models/sessionsState';
import {
  formatKnownEstimate,
  type SessionSummary,
} from '../../sessions/models/sessionSummary';
import { encodeProfile } from './watchProfile';
import type { WatchSession, WatchSnapshot } from './watchProtocol';

/** Leaves 12 KB of a 32 KB message for the run and the reply. */
const MAX_LIST_BYTES = 20_000;

function formatDetail(summary: SessionSummary, isReadable: boolean): string {
  if (!isReadable) return 'Can’t be read';
  if (!summary.isValid) return 'Incomplete';
  return (
    formatKnownEstimate(summary) ?? formatCount(summary.blockCount, 'block')
  );
}

function createWatchSession(
  summary: SessionSummary,
  isReadable: boolean,
): WatchSession {
  return {
    id: summary.id,
    name: summary.name,
    detail: formatDetail(summary, isReadable),
    canStart: isReadable && summary.isValid,
    profile: encodeProfile(summary.segments),
  };
}

/** The first sessions of the phone's list, as many as fit into one message. */
export function createSessionList({
  summaries,
  unreadableIds,
}: Pick<SessionsState, 'summaries' | 'unreadableIds'>): Pick<
  WatchSnapshot,
  'sessions' | 'omittedSessionCount'
> {
  const sessions: WatchSession[] = [];
  let byteCount = 0;
  for (const summary of summaries) {
    const isReadable = !unreadableIds.includes(summary.id);
    const session = createWatchSession(summary, isReadable);
    byteCount += utf8ToBytes(`${JSON.stringify(session)},`).length;
    if (byteCount > MAX_LIST_BYTES) break;
    sessions.push(session);
  }
  return { sessions, omittedSessionCount: summaries.length - sessions.length };
}
