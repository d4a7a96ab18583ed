import type { ModuleDependencies } from '../moduleDependencies';
import { getErrorMessage } from '../utils/getErrorMessage';
import { createTaskQueue } from '../utils/taskQueue';
import { waitForDelay } from '../utils/waitForDelay';
import { withTimeout } from '../utils/withTimeout';

/** Longer than the longest spoken cue. */
export const MAX_DUCKING_MS = 12_000;
const SESSION_TIMEOUT_MS = 2000;
/** iOS refuses a deactivation while the session's last sound is still draining. */
const RETRY_DELAYS_MS = [100, 250, 500, 1000, 2000, 4000];

/** The only caller of the audio session. The fade and the cues share it, since a deactivation stops every sound of the app. */
export interface Ducking {
  /**
   * Runs `operation` with the music lowered. The last operation to finish
   * restores the volume. Rejects if the music cannot be lowered, or if
   * `operation` rejects or exceeds `MAX_DUCKING_MS`.
   */
  runDucked(name: string, operation: () => Promise<void>): Promise<void>;
}

export function createDucking({
  services: { audioSession, backgroundTasks, clock },
  logEvent,
}: Pick<ModuleDependencies, 'services' | 'logEvent'>): Ducking {
  const enqueueTask = createTaskQueue();
  let referenceCount = 0;
  /** Null after a call that failed, which can have had a part of its effect. */
  let isDucked: boolean | null = false;

  const updateSession = (): Promise<void> =>
    enqueueTask(async () => {
      const shouldDuck = referenceCount > 0;
      if (shouldDuck === isDucked) return;
      isDucked = null;
      await withTimeout(
        clock,
        audioSession.setDucked(shouldDuck),
        SESSION_TIMEOUT_MS,
      );
      isDucked = shouldDuck;
    });

  async function updateSessionWithRetries(): Promise<void> {
    for (const retryDelayMs of [...RETRY_DELAYS_MS, null]) {
      try {
        return await updateSession();
      } catch (error) {
        logEvent('playback', 'Restoring the volume failed', {
          error: getErrorMessage(error),
          retryDelayMs,
        });
        if (retryDelayMs !== null) await waitForDelay(clock, retryDelayMs);
      }
    }
  }

  return {
    // Without the task, iOS could suspend the app with the music lowered, or before the cue at the end of a run.
    runDucked: (name, operation) =>
      backgroundTasks.runTask(name, async () => {
        referenceCount += 1;
        try {
          await updateSession();
          await withTimeout(clock, operation(), MAX_DUCKING_MS);
        } finally {
          referenceCount -= 1;
          await updateSessionWithRetries();
        }
      }),
  };
}
