import type { RunState } from '../../playback/models/runState';
import { MAX_PENDING_NOTIFICATION_COUNT } from '../../services/cueServices';
import { getCurrentSegment, listBoundaries } from './boundaries';
import { END_SEGMENT_ID } from './segment';

/** A smaller correction of an alert's time is not worth rescheduling it. */
const TIME_TOLERANCE_MS = 1000;
const MIN_LEAD_TIME_MS = 100;

export interface BlockAlert {
  id: string;
  title: string;
  body: string;
  dueAtMs: number;
}

export interface AlertChanges {
  /** The scheduled alerts that stay as they are. */
  kept: BlockAlert[];
  removed: BlockAlert[];
  added: BlockAlert[];
}

function listExpectedAlerts(
  run: RunState | null,
  nowMs: number,
  maxCount: number,
): BlockAlert[] {
  if (run?.status !== 'playing') return [];
  // `observedAtMs` gives the right times also if the app was suspended since then.
  const startMs = run.play.isAdvancing ? run.play.observedAtMs : nowMs;
  return listBoundaries(run, startMs, maxCount).map(
    ({ id, title, detail, remainingSec }) => ({
      id,
      title,
      body: detail,
      dueAtMs: startMs + remainingSec * 1000,
    }),
  );
}

/** The run can pass a boundary just before its alert is due. That alert must still be delivered. */
function isAboutToBeDelivered(
  { id, dueAtMs }: BlockAlert,
  run: RunState | null,
  nowMs: number,
): boolean {
  if (run === null || Math.abs(dueAtMs - nowMs) > 2 * TIME_TOLERANCE_MS)
    return false;
  return run.status === 'ended'
    ? id === END_SEGMENT_ID
    : run.status === 'playing' && id === getCurrentSegment(run, nowMs).id;
}

const isSameAlert = (first: BlockAlert, second?: BlockAlert): boolean =>
  first.title === second?.title &&
  first.body === second.body &&
  Math.abs(first.dueAtMs - second.dueAtMs) <= TIME_TOLERANCE_MS;

/** The changes that make `scheduled` equal to the remaining boundaries of `run`. Null stands for no alerts. */
export function getAlertChanges(
  scheduled: BlockAlert[],
  run: RunState | null,
  nowMs: number,
): AlertChanges {
  const imminent = scheduled.filter(alert =>
    isAboutToBeDelivered(alert, run, nowMs),
  );
  const expected = listExpectedAlerts(
    run,
    nowMs,
    MAX_PENDING_NOTIFICATION_COUNT - imminent.length,
  );
  const expectedById = new Map(expected.map(alert => [alert.id, alert]));
  const kept = scheduled.filter(
    alert =>
      imminent.includes(alert) ||
      isSameAlert(alert, expectedById.get(alert.id)),
  );
  const keptIds = new Set(kept.map(({ id }) => id));
  return {
    kept,
    removed: scheduled.filter(({ id }) => !keptIds.has(id)),
    added: expected.filter(
      ({ dueAtMs, id }) =>
        dueAtMs - nowMs >= MIN_LEAD_TIME_MS && !keptIds.has(id),
    ),
  };
}
