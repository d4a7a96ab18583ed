import { getUnobservedSec } from './runProgress';
import type { RunState } from './runState';

/** The position is published, and so saved, at least this often while it moves. */
const MAX_PUBLISH_INTERVAL_MS = 5000;
const MAX_POSITION_DRIFT_SEC = 0.25;

/** Whether the two states differ in more than the current play and the player's queue. */
export function hasStructureChanged(
  previousRun: RunState,
  run: RunState,
): boolean {
  return Object.entries(run).some(
    ([field, value]) =>
      field !== 'play' &&
      field !== 'queue' &&
      value !== previousRun[field as keyof RunState],
  );
}

/** False if `run` only confirms what a reader of `publishedRun` works out from the clock. */
export function isWorthPublishing(
  publishedRun: RunState,
  run: RunState,
): boolean {
  const { isAdvancing, observedAtMs, positionSec, startedAt } = run.play;
  const expectedSec =
    publishedRun.play.positionSec +
    getUnobservedSec(publishedRun, observedAtMs);
  return (
    hasStructureChanged(publishedRun, run) ||
    isAdvancing !== publishedRun.play.isAdvancing ||
    startedAt !== publishedRun.play.startedAt ||
    (run.queue === null) !== (publishedRun.queue === null) ||
    Math.abs(positionSec - expectedSec) > MAX_POSITION_DRIFT_SEC ||
    (isAdvancing &&
      Math.abs(observedAtMs - publishedRun.play.observedAtMs) >=
        MAX_PUBLISH_INTERVAL_MS)
  );
}
