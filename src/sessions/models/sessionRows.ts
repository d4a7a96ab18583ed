import { formatRelativeDay } from '../../formatting/formatDate';
import { normalizeText } from '../../library/search/searchText';
import type { DateConventions } from '../../services/locale';
import {
  formatInvalidBlockCount,
  formatSessionSize,
  type SessionSummary,
} from './sessionSummary';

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

/** The rows whose name contains every word of `query`, regardless of case and accents. */
export function filterSessionRows(
  rows: readonly SessionRow[],
  query: string,
): SessionRow[] {
  const words = normalizeText(query).split(/\s+/);
  return rows.filter(row => {
    const name = normalizeText(
      row.kind === 'readable' ? row.summary.name : row.name,
    );
    return words.every(word => name.includes(word));
  });
}

function formatLastRun(day: string | null): string {
  if (day === null) return 'Not run yet';
  const isProperNoun = day !== 'Today' && day !== 'Yesterday';
  return `Last run ${isProperNoun ? day : day.toLowerCase()}`;
}

interface SessionDescription {
  sizeText: string;
  statusText: string;
  /** `statusText` for a compact row, for example `Yesterday`. */
  shortStatusText: string;
  /** For screen readers. */
  label: string;
}

export function describeSession(
  summary: SessionSummary,
  nowMs: number,
  conventions: DateConventions,
): SessionDescription {
  const { name, isPinned, lastRunAt } = summary;
  const sizeText = formatSessionSize(summary);
  const problemText = formatInvalidBlockCount(summary);
  const lastRunDay =
    lastRunAt === null
      ? null
      : formatRelativeDay(lastRunAt, nowMs, conventions);
  const statusText = problemText ?? formatLastRun(lastRunDay);
  return {
    sizeText,
    statusText,
    shortStatusText: problemText ?? lastRunDay ?? 'Not run yet',
    label: `${name}, ${isPinned ? 'pinned, ' : ''}${sizeText}, ${statusText}`,
  };
}
