import type { Session } from './session';

const UNUSED_SESSION_OFFSET_MS = 7 * 24 * 60 * 60 * 1000;

type OrderFields = Pick<Session, 'createdAt' | 'isPinned' | 'lastRunAt'>;

/**
 * A session that never ran counts as used a week before its creation, so it
 * follows the current workouts and precedes those that are out of use.
 */
function getLastUsedAt({ createdAt, lastRunAt }: OrderFields): number {
  return lastRunAt ?? createdAt - UNUSED_SESSION_OFFSET_MS;
}

/** Pinned sessions first, then the most recently used. */
export function compareSessions(
  first: OrderFields,
  second: OrderFields,
): number {
  return (
    Number(second.isPinned) - Number(first.isPinned) ||
    getLastUsedAt(second) - getLastUsedAt(first)
  );
}
