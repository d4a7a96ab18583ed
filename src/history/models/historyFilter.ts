import type { HistoryEntry } from './historyEntry';

export interface HistoryFilter {
  isStarredOnly: boolean;
  /** One of `listSessionNames`, or null for every session. */
  sessionName: string | null;
}

export const emptyFilter: HistoryFilter = {
  isStarredOnly: false,
  sessionName: null,
};

/**
 * Names a session after its newest run, so that a rename keeps its runs
 * together. A replay carries the name of an earlier run, so it is ignored.
 */
function createNameResolver(
  entries: readonly HistoryEntry[],
): (entry: HistoryEntry) => string {
  const namesBySessionId = new Map<string | null, string>();
  for (const { isReplay, sessionId, sessionName } of entries) {
    if (!isReplay && sessionId !== null && !namesBySessionId.has(sessionId))
      namesBySessionId.set(sessionId, sessionName);
  }
  return entry => namesBySessionId.get(entry.sessionId) ?? entry.sessionName;
}

/** The sessions of newest-first `entries`, the last used first. Deleted sessions are included. */
export function listSessionNames(entries: readonly HistoryEntry[]): string[] {
  return [...new Set(entries.map(createNameResolver(entries)))];
}

export function filterEntries(
  entries: readonly HistoryEntry[],
  { isStarredOnly, sessionName }: HistoryFilter,
): readonly HistoryEntry[] {
  const matches = isStarredOnly
    ? entries.filter(entry => entry.isStarred)
    : entries;
  if (sessionName === null) return matches;
  const resolveName = createNameResolver(entries);
  return matches.filter(entry => resolveName(entry) === sessionName);
}
