import type { ModuleDependencies } from '../../moduleDependencies';
import type { CancelTimeout } from '../../utils/clock';
import type { Unsubscribe } from '../../utils/emitter';
import type { RunRecord } from '../models/runRecord';
import { removeRun, writeRun } from './runRepository';

export const RETRY_DELAY_MS = 5000;

/** Writes run records, and holds each one in memory until its write succeeds. */
interface RunWriter {
  /** Runs whose write is in progress or has failed, by id. */
  unsavedRuns: ReadonlyMap<string, RunRecord>;
  /** Rejects if the first attempt fails. Later attempts follow until one succeeds. */
  saveRun(run: RunRecord): Promise<void>;
  deleteRun(runId: string): Promise<void>;
  discardUnsavedRuns(): void;
  start(): void;
  stop(): void;
}

export function createRunWriter(
  { services, storage }: Pick<ModuleDependencies, 'services' | 'storage'>,
  onWritten: (run: RunRecord) => void,
): RunWriter {
  const unsavedRuns = new Map<string, RunRecord>();
  let cancelRetry: CancelTimeout | undefined;
  let unsubscribeFromLifecycle: Unsubscribe | undefined;

  function scheduleRetry(): void {
    cancelRetry?.();
    if (unsubscribeFromLifecycle)
      cancelRetry = services.clock.setTimeout(retryWrites, RETRY_DELAY_MS);
  }

  async function saveRun(run: RunRecord): Promise<void> {
    unsavedRuns.set(run.id, run);
    try {
      await writeRun(storage, run);
    } catch (error) {
      scheduleRetry();
      throw error;
    }
    // Otherwise the run was replaced, deleted or discarded during the write.
    if (unsavedRuns.get(run.id) === run) {
      unsavedRuns.delete(run.id);
      onWritten(run);
    }
  }

  function retryWrites(): void {
    // The caller of the first attempt has reported the failure.
    for (const run of unsavedRuns.values()) saveRun(run).catch(() => undefined);
  }

  return {
    unsavedRuns,
    saveRun,
    discardUnsavedRuns: () => unsavedRuns.clear(),

    async deleteRun(runId) {
      // Removed first, so that no retry writes the run after its removal.
      const unsavedRun = unsavedRuns.get(runId);
      unsavedRuns.delete(runId);
      try {
        await removeRun(storage, runId);
      } catch (error) {
        if (unsavedRun) unsavedRuns.set(runId, unsavedRun);
        scheduleRetry();
        throw error;
      }
    },

    start() {
      // A termination can follow the background, and a suspension stops the timer.
      unsubscribeFromLifecycle = services.lifecycle.subscribe(retryWrites);
      retryWrites();
    },

    stop() {
      cancelRetry?.();
      unsubscribeFromLifecycle?.();
      unsubscribeFromLifecycle = undefined;
    },
  };
}
