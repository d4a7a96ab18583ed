import { formatClock } from '../../formatting/formatClock';

export interface PlayedTime {
  /** Whole seconds. The parts of a run add up to its total. */
  durationSec: number;
  /** Includes time that the app did not observe. */
  isEstimated: boolean;
}

export function sumPlayedTimes(parts: readonly PlayedTime[]): PlayedTime {
  return {
    durationSec: parts.reduce((sum, part) => sum + part.durationSec, 0),
    isEstimated: parts.some(part => part.isEstimated),
  };
}

/** `4:05`, or `≈ 4:05` for an estimate. */
export function formatPlayedTime(time: PlayedTime): string {
  const clock = formatClock(time.durationSec);
  return time.isEstimated ? `≈ ${clock}` : clock;
}
