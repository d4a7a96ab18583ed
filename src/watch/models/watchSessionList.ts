import { utf8ToBytes } from '@noble/hashes/utils.js';

import { formatCount } from '../../formatting/formatCount';
import { formatEstimate } from '../../sessions/models/estimate';
import type { SessionSummary } from '../../sessions/models/sessionSummary';
import type { WatchSession, WatchSnapshot } from './watchProtocol';

/** Leaves 4 KB of a 32 KB message for the run and the reply. */
const MAX_LIST_BYTES = 28_000;

function toWatchSession(summary: SessionSummary): WatchSession {
  const { id, name, isValid, isEstimatePending } = summary;
  const estimate = isEstimatePending
    ? formatCount(summary.blockCount, 'block')
    : formatEstimate(summary.estimate);
  return { id, name, estimate: isValid ? estimate : null };
}

/** The first sessions of the phone's list, as many as fit into one message. */
export function createSessionList(
  summaries: readonly SessionSummary[],
): Pick<WatchSnapshot, 'sessions' | 'omittedSessionCount'> {
  const sessions: WatchSession[] = [];
  let byteCount = 0;
  for (const summary of summaries) {
    const session = toWatchSession(summary);
    byteCount += utf8ToBytes(`${JSON.stringify(session)},`).length;
    if (byteCount > MAX_LIST_BYTES) break;
    sessions.push(session);
  }
  return { sessions, omittedSessionCount: summaries.length - sessions.length };
}
