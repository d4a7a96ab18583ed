import type { RunState } from '../playback/models/runState';
import { createCoalescedTask } from '../utils/coalescedTask';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { CueDependencies } from './cueDependencies';
import {
  getAlertChanges,
  type AlertChanges,
  type BlockAlert,
} from './models/alertChanges';

/**
 * Returns a function that makes the pending notifications equal to the
 * remaining boundaries of `getAlertedRun()`. It never rejects.
 */
export function createAlertSync(
  { services, logEvent }: CueDependencies,
  getAlertedRun: () => RunState | null,
): () => Promise<void> {
  const { backgroundTasks, clock, notifications } = services;
  /** Null while it is unknown: an earlier launch or a failed call can have left any alerts. */
  let scheduledAlerts: BlockAlert[] | null = null;
  let hasFailed = false;

  async function applyChanges({ removed, added }: AlertChanges): Promise<void> {
    await Promise.all(
      removed.map(({ id }) => notifications.cancelNotification(id)),
    );
    const nowMs = clock.getNowMs();
    await Promise.all(
      added
        .filter(({ dueAtMs }) => dueAtMs > nowMs)
        .map(({ dueAtMs, ...content }) =>
          notifications.scheduleNotification({
            ...content,
            delaySec: (dueAtMs - nowMs) / 1000,
          }),
        ),
    );
  }

  async function syncAlerts(): Promise<void> {
    if (scheduledAlerts === null) await notifications.cancelAllNotifications();
    const changes = getAlertChanges(
      scheduledAlerts ?? [],
      getAlertedRun(),
      clock.getNowMs(),
    );
    scheduledAlerts = [...changes.kept, ...changes.added];
    if (changes.removed.length + changes.added.length === 0) return;
    // After a pause or the end no music plays, so iOS can suspend the app within seconds.
    await backgroundTasks.runTask('Block alerts', () => applyChanges(changes));
  }

  const requestSync = createCoalescedTask(async () => {
    try {
      await syncAlerts();
      hasFailed = false;
    } catch (error) {
      scheduledAlerts = null;
      // Each published run repeats the attempt, which would flood the log.
      if (hasFailed) return;
      hasFailed = true;
      logEvent('playback', 'Scheduling block alerts failed', {
        error: getErrorMessage(error),
      });
      // A paused run is not published again, so its alerts need this attempt.
      void requestSync();
    }
  });
  return requestSync;
}
