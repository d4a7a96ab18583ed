export interface IntegerRange {
  min: number;
  max: number;
}

export const MAX_BLOCK_COUNT = 50;
/** In code points. */
export const MAX_NAME_LENGTH = 60;
export const SONG_COUNT_RANGE: IntegerRange = { min: 1, max: 200 };
export const DURATION_MINUTES_RANGE: IntegerRange = { min: 1, max: 240 };

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function clampToRange(
  value: number,
  { min, max }: IntegerRange,
): number {
  return Math.min(max, Math.max(min, value));
}
