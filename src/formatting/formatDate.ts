import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { DateConventions } from '../services/locale';

const datePatterns = {
  day: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  dayWithYear: { dayFirst: 'd MMM yyyy', monthFirst: 'MMM d, yyyy' },
  short: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  shortWithYear: { dayFirst: 'EEE d MMM yyyy', monthFirst: 'EEE, MMM d, yyyy' },
  long: { dayFirst: 'EEEE d MMMM', monthFirst: 'EEEE, MMMM d' },
  longWithYear: {
    dayFirst: 'EEEE d MMMM yyyy',
    monthFirst: 'EEEE, MMMM d, yyyy',
  },
};

/** `2 Jan` or `Jan 2` for `day`. `short` and `long` add the weekday. */
export function formatDate(
  atMs: number,
  style: keyof typeof datePatterns,
  { isMonthFirst }: DateConventions,
): string {
  const { dayFirst, monthFirst } = datePatterns[style];
  return format(atMs, isMonthFirst ? monthFirst : dayFirst);
}

/** `formatDate`, with the year if it differs from that of `nowMs`. */
export function formatRecentDate(
  atMs: number,
  style: 'day' | 'short',
  nowMs: number,
  conventions: DateConventions,
): string {
  const styleForYear = isSameYear(atMs, nowMs)
    ? style
    : (`${style}WithYear` as const);
  return formatDate(atMs, styleForYear, conventions);
}

/** `06:42` or `6:42 AM`. */
export function formatTimeOfDay(
  atMs: number,
  { uses24HourClock }: DateConventions,
): string {
  return format(atMs, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** `06:42:09` or `6:42:09 AM`. */
export function formatTimeWithSeconds(
  atMs: number,
  { uses24HourClock }: DateConventions,
): string {
  return format(atMs, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a');
}

/** `Today`, `Yesterday`, `Tue` within a week, then `2 Jan` or `26 Dec 2026`. */
export function formatRelativeDay(
  atMs: number,
  nowMs: number,
  conventions: DateConventions,
): string {
  const dayCount = differenceInCalendarDays(nowMs, atMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 0 && dayCount < daysInWeek) return format(atMs, 'EEE');
  return formatRecentDate(atMs, 'day', nowMs, conventions);
}

/** `Today, 07:32`. */
export function formatDayAndTime(
  atMs: number,
  nowMs: number,
  conventions: DateConventions,
): string {
  const day = formatRelativeDay(atMs, nowMs, conventions);
  return `${day}, ${formatTimeOfDay(atMs, conventions)}`;
}
