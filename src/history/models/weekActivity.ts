import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { daysInWeek } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfWeek } from 'date-fns/startOfWeek';

import { formatDate, formatRecentDate } from '../../formatting/formatDate';
import { roundToMinutes } from '../../formatting/formatDuration';
import { roundParts } from '../../formatting/roundParts';
import type { DateConventions } from '../../services/locale';
import type { Effort } from '../../sessions/models/session';
import type { HistoryEntry } from './historyEntry';

export interface DayActivity {
  dayStartMs: number;
  durationSec: number;
  secByEffort: Record<Effort, number>;
  /** Rounded so that the days add up to the week's `minuteCount`. */
  minuteCount: number;
  isToday: boolean;
}

interface WeekActivity {
  /** `This week`, `Last week` or `14 Dec – 20 Dec`. */
  title: string;
  days: DayActivity[];
  minuteCount: number;
  hasEarlierRuns: boolean;
}

function sumDurationSec(entries: readonly HistoryEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.durationSec, 0);
}

function sumSecByEffort(
  entries: readonly HistoryEntry[],
): Record<Effort, number> {
  const secByEffort = { easy: 0, steady: 0, hard: 0, max: 0 };
  for (const segment of entries.flatMap(entry => entry.segments)) {
    secByEffort[segment.effort] += segment.durationSec;
  }
  return secByEffort;
}

function formatWeekRange(
  weekStartMs: number,
  nowMs: number,
  conventions: DateConventions,
): string {
  const lastDayMs = addDays(weekStartMs, daysInWeek - 1).getTime();
  return [
    formatDate(weekStartMs, 'day', conventions),
    formatRecentDate(lastDayMs, 'day', nowMs, conventions),
  ].join(' – ');
}

/**
 * Sums newest-first `entries` for the week `weeksAgo` weeks before that of
 * `nowMs`. A run counts on the local day on which it started.
 */
export function getWeekActivity(
  entries: readonly HistoryEntry[],
  weeksAgo: number,
  nowMs: number,
  conventions: DateConventions,
): WeekActivity {
  const { weekStartsOn } = conventions;
  const weekStart = startOfWeek(addWeeks(nowMs, -weeksAgo), { weekStartsOn });
  const weekStartMs = weekStart.getTime();
  const weekEndMs = addWeeks(weekStart, 1).getTime();
  const weekEntries = entries.filter(
    entry => entry.startedAt >= weekStartMs && entry.startedAt < weekEndMs,
  );
  const days = Array.from({ length: daysInWeek }, (_, dayIndex) => {
    const day = addDays(weekStart, dayIndex);
    const dayEntries = weekEntries.filter(entry =>
      isSameDay(entry.startedAt, day),
    );
    return {
      dayStartMs: day.getTime(),
      durationSec: sumDurationSec(dayEntries),
      secByEffort: sumSecByEffort(dayEntries),
      isToday: isSameDay(day, nowMs),
    };
  });
  const minuteCount = roundToMinutes(sumDurationSec(weekEntries));
  const dayMinuteCounts = roundParts(
    days.map(day => day.durationSec / 60),
    minuteCount,
  );
  return {
    title:
      ['This week', 'Last week'][weeksAgo] ??
      formatWeekRange(weekStartMs, nowMs, conventions),
    days: days.map((day, dayIndex) => ({
      ...day,
      minuteCount: dayMinuteCounts[dayIndex] ?? 0,
    })),
    minuteCount,
    hasEarlierRuns: (entries.at(-1)?.startedAt ?? Infinity) < weekStartMs,
  };
}
