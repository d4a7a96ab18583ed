import { withTimeout } from '../utils/withTimeout';
import type { WatchDependencies } from './watchDependencies';

/** Enough to read the player. A reconciliation that takes longer is loading a track. */
const OBSERVATION_TIMEOUT_MS = 1000;

/** Brings the run up to date after a suspension, without waiting for a slow load. */
export function observeRun({
  playback,
  services,
}: WatchDependencies): Promise<void> {
  return withTimeout(
    services.clock,
    playback.reconcileRun(),
    OBSERVATION_TIMEOUT_MS,
  ).catch(() => undefined);
}
