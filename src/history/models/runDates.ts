import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** `January 2027`. */
export function formatMonth(atMs: number): string {
  return format(atMs, 'MMMM yyyy');
}

/** `Tue 5 Jan`, with the year if it differs from that of `nowMs`. */
export function formatRunDate(atMs: number, nowMs: number): string {
  return format(atMs, isSameYear(atMs, nowMs) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
