import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDate, formatTimeOfDay } from '../../formatting/formatDate';
import type { DateConventions } from '../../services/locale';
import type { RunRecord } from './runRecord';

type TimeRange = Pick<RunRecord, 'startedAt' | 'endedAt'>;

/** `January 2027`. */
export function formatMonth(atMs: number): string {
  return format(atMs, 'MMMM yyyy');
}

/** `06:42–07:31`, or with both dates for a run that ends on another day. */
export function formatRunTimes(
  { startedAt, endedAt }: TimeRange,
  conventions: DateConventions,
  dateStyle: 'day' | 'longWithYear' = 'day',
): string {
  const formatTime = (atMs: number): string =>
    formatTimeOfDay(atMs, conventions);
  const formatDateAndTime = (atMs: number): string =>
    `${formatDate(atMs, dateStyle, conventions)}, ${formatTime(atMs)}`;
  return isSameDay(startedAt, endedAt)
    ? [startedAt, endedAt].map(formatTime).join('–')
    : [startedAt, endedAt].map(formatDateAndTime).join(' – ');
}

/** `formatRunTimes` with the full date, for text that leaves the app. */
export function formatRunDateAndTimes(
  run: TimeRange,
  conventions: DateConventions,
): string {
  const times = formatRunTimes(run, conventions, 'longWithYear');
  return isSameDay(run.startedAt, run.endedAt)
    ? `${formatDate(run.startedAt, 'longWithYear', conventions)}, ${times}`
    : times;
}
