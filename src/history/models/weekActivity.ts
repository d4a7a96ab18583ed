import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { HistoryEntry } from './historyEntry';

export interface DayActivity {
  dayStartMs: number;
  durationSec: number;
  isToday: boolean;
}

export interface WeekActivity {
  /** Monday to Sunday. */
  days: DayActivity[];
  durationSec: number;
}

/** Sums the week of `nowMs`. A run counts on the local day on which it started. */
export function getWeekActivity(
  entries: readonly HistoryEntry[],
  nowMs: number,
): WeekActivity {
  const weekStart = startOfISOWeek(nowMs);
  const weekStartMs = weekStart.getTime();
  const weekEndMs = addDays(weekStart, daysInWeek).getTime();
  const weekEntries = entries.filter(
    entry => entry.startedAt >= weekStartMs && entry.startedAt < weekEndMs,
  );
  const days = Array.from({ length: daysInWeek }, (_, dayIndex) => {
    const day = addDays(weekStart, dayIndex);
    return {
      dayStartMs: day.getTime(),
      durationSec: sumDurationSec(
        weekEntries.filter(entry => isSameDay(entry.startedAt, day)),
      ),
      isToday: isSameDay(day, nowMs),
    };
  });
  return {
    days,
    durationSec: sumDurationSec(weekEntries),
  };
}

function sumDurationSec(entries: readonly HistoryEntry[]): number {
  return entries.reduce((totalSec, entry) => totalSec + entry.durationSec, 0);
}
