const padToTwoDigits = (value: number): string =>
  String(value).padStart(2, '0');

/** `3:41` or `1:08:00`. Fractions of a second are dropped, as on a stopwatch. */
export function formatClock(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
