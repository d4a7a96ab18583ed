/** The unit of a whole number that is typed without one. */
export type DefaultUnit = 'minute' | 'second';

const CLOCK_PATTERN = /^(?:(\d+):)?(\d*):(\d{0,2})$/;
const DECIMAL_PATTERN = /^\d*\.\d+$|^\d+\.$/;
const UNITS_PATTERN =
  /^(?:([\d.]+)(?:h|hrs?|hours?))?(?:([\d.]+)(?:m|mins?|minutes?))?(?:(\d+)(?:s|secs?|seconds?))?$/;

/** Below each limit, the step of a stepper. From the last limit on, it is a minute. */
const stepSizes = [
  { belowSec: 60, stepSec: 5 },
  { belowSec: 180, stepSec: 15 },
  { belowSec: 300, stepSec: 30 },
];

/** Null unless `text` is a whole number. */
export function parseCount(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function sumTimeParts([hours, minutes, seconds]: (
  string | undefined
)[]): number {
  return (
    Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0)
  );
}

function parseCompactTime(text: string, defaultUnit: DefaultUnit): number {
  if (/^\d+$/.test(text)) {
    return Number(text) * (defaultUnit === 'minute' ? 60 : 1);
  }
  if (DECIMAL_PATTERN.test(text)) return Number(text) * 60;
  const clockParts = CLOCK_PATTERN.exec(text)?.slice(1);
  if (clockParts) {
    return Number(clockParts[2]) < 60 ? sumTimeParts(clockParts) : NaN;
  }
  const unitParts = UNITS_PATTERN.exec(text)?.slice(1);
  return unitParts ? sumTimeParts(unitParts) : NaN;
}

/**
 * Reads `1:30`, `1:05:00`, `1.5` (minutes), `90 s`, `1 h 5 min` or a whole
 * number of `defaultUnit` as whole seconds. Null for any other text.
 */
export function parseTimeSec(
  text: string,
  defaultUnit: DefaultUnit,
): number | null {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  // Without its space, `1 30` would read as 130.
  if (!/\d/.test(normalizedText) || /\d\s+\d/.test(normalizedText)) return null;
  const compactText = normalizedText.replace(/\s/g, '').replace(',', '.');
  const timeSec = Math.round(parseCompactTime(compactText, defaultUnit));
  return Number.isSafeInteger(timeSec) ? timeSec : null;
}

/** Minutes and seconds, also beyond an hour: `1:30` or `240:00`. */
export function formatTimeInput(timeSec: number): string {
  return `${Math.floor(timeSec / 60)}:${String(timeSec % 60).padStart(2, '0')}`;
}

/** With every unit named: `45 s`, `1 min 30 s` or `1 h 30 min`. */
export function formatTimeWithUnits(timeSec: number): string {
  const parts = [
    [Math.floor(timeSec / 3600), 'h'],
    [Math.floor(timeSec / 60) % 60, 'min'],
    [timeSec % 60, 's'],
  ].filter(([value]) => value !== 0);
  return parts.flat().join(' ') || '0 s';
}

/** The next round time in `direction`. Shorter times have finer steps. */
export function getNextTimeSec(timeSec: number, direction: -1 | 1): number {
  const adjacentSec = direction > 0 ? timeSec : timeSec - 1;
  const stepSec =
    stepSizes.find(({ belowSec }) => adjacentSec < belowSec)?.stepSec ?? 60;
  const lowerSec = Math.floor(adjacentSec / stepSec) * stepSec;
  return direction > 0 ? lowerSec + stepSec : lowerSec;
}
