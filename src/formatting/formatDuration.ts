/** The nearest whole number of minutes, and at least 1 for a positive duration. */
export function roundToMinutes(durationSec: number): number {
  return durationSec > 0 ? Math.max(1, Math.round(durationSec / 60)) : 0;
}

/** `48 min`, `2 h 19 min` or `200 h`. */
export function formatDuration(durationSec: number): string {
  const totalMinutes = roundToMinutes(durationSec);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
