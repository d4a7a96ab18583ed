import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

/** `06:42`. */
export function formatTimeOfDay(atMs: number): string {
  return format(atMs, 'HH:mm');
}

/** `Today`, `Yesterday`, `Tue` within a week, then `2 Jan` or `26 Dec 2026`. */
export function formatRelativeDay(atMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, atMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return format(atMs, 'EEE');
  return format(atMs, isSameYear(atMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** `Today, 07:32`. */
export function formatDayAndTime(atMs: number, nowMs: number): string {
  return `${formatRelativeDay(atMs, nowMs)}, ${formatTimeOfDay(atMs)}`;
}
