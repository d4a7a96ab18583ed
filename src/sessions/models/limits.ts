import type { IntervalTimer } from './session';

export interface IntegerRange {
  min: number;
  max: number;
}

export const MAX_BLOCK_COUNT = 50;
/** With each round of a repeat group counted. */
export const MAX_PLAYED_BLOCK_COUNT = 200;
/** In code points. */
export const MAX_NAME_LENGTH = 60;
export const SONG_COUNT_RANGE: IntegerRange = { min: 1, max: 200 };
export const DURATION_SEC_RANGE: IntegerRange = { min: 60, max: 240 * 60 };
/** Applies to the work time and to the rest time of an interval timer. */
export const INTERVAL_SEC_RANGE: IntegerRange = { min: 5, max: 10 * 60 };
export const ROUND_COUNT_RANGE: IntegerRange = { min: 2, max: 30 };

/** A start position leaves at least this much of its track. */
const MIN_SHORTENED_TRACK_SEC = 5;

/** The counts at which the intervals add up to a valid duration. */
export function getIntervalCountRange({
  workSec,
  restSec,
}: IntervalTimer): IntegerRange {
  const intervalSec = Math.max(workSec + restSec, 2 * INTERVAL_SEC_RANGE.min);
  return {
    min: Math.ceil(DURATION_SEC_RANGE.min / intervalSec),
    max: Math.floor(DURATION_SEC_RANGE.max / intervalSec),
  };
}

export function getStartSecRange(trackDurationSec: number): IntegerRange {
  const max = Math.floor(trackDurationSec) - MIN_SHORTENED_TRACK_SEC;
  return { min: 0, max: Math.max(0, max) };
}

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function clampToRange(
  value: number,
  { min, max }: IntegerRange,
): number {
  return Math.min(max, Math.max(min, value));
}
