import { startOfMonth } from 'date-fns/startOfMonth';

import type { HistoryEntry } from './historyEntry';

export type HistoryRow =
  | { type: 'month'; key: string; monthStartMs: number }
  | { type: 'run'; key: string; entry: HistoryEntry };

/** Puts a heading before each local calendar month of newest-first `entries`. */
export function groupEntriesByMonth(
  entries: readonly HistoryEntry[],
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let monthStartMs = Infinity;
  for (const entry of entries) {
    if (entry.startedAt < monthStartMs) {
      monthStartMs = startOfMonth(entry.startedAt).getTime();
      rows.push({ type: 'month', key: `month-${monthStartMs}`, monthStartMs });
    }
    rows.push({ type: 'run', key: entry.id, entry });
  }
  return rows;
}
