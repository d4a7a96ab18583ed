/** `48 min`, `2 h 19 min` or `200 h`. A positive duration is at least `1 min`. */
export function formatDuration(durationSec: number): string {
  const totalMinutes =
    durationSec > 0 ? Math.max(1, Math.round(durationSec / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
