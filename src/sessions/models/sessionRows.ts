import type { SessionSummary } from './sessionSummary';

export type SessionRow =
  | { kind: 'readable'; id: string; summary: SessionSummary }
  | { kind: 'unreadable'; id: string; name: string };

/** An unreadable session keeps its position and name if it has a summary. */
export function createSessionRows(
  summaries: readonly SessionSummary[],
  unreadableIds: readonly string[],
): SessionRow[] {
  const summarizedRows = summaries.map((summary): SessionRow => {
    const { id, name } = summary;
    return unreadableIds.includes(id)
      ? { kind: 'unreadable', id, name }
      : { kind: 'readable', id, summary };
  });
  const unnamedRows = unreadableIds
    .filter(id => summaries.every(summary => summary.id !== id))
    .map((id): SessionRow => ({
      kind: 'unreadable',
      id,
      name: 'Unknown session',
    }));
  return [...summarizedRows, ...unnamedRows];
}
