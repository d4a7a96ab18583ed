import type { History } from '../history/history';
import type { ModuleDependencies } from '../moduleDependencies';
import { createTaskDeferrer } from '../utils/taskDeferrer';
import { applyCommand } from './models/applyCommand';
import {
  createRunRecord,
  hasRunRecord,
  isRunActive,
  type RunState,
} from './models/runState';
import { pauseRun } from './models/runTransitions';
import { askForStop } from './models/unobservedStop';
import {
  createActiveRunRepository,
  type StoredRun,
} from './repositories/activeRunRepository';

/** A launch this soon after the last save leaves no time for a suspension. */
const MAX_OBSERVED_GAP_MS = 15_000;

/** The run as a launch finds it: paused, with the reason that tells what to ask the user. */
function pauseInterruptedRun(
  { run, canPlayUnobserved }: StoredRun,
  nowMs: number,
): RunState {
  if (!isRunActive(run) || run.unobservedStop) return run;
  const isUnobserved =
    canPlayUnobserved && nowMs - run.play.observedAtMs > MAX_OBSERVED_GAP_MS;
  return isUnobserved ? askForStop(run, nowMs) : pauseRun(run, 'terminated');
}

/** Keeps a run in storage while it is active, and hands it to History when it is over. */
interface RunArchive {
  /** The run that the app's termination interrupted, if there is one. */
  loadInterruptedRun(): Promise<RunState | null>;
  storeRun(run: RunState): void;
  discardRun(runId: string): Promise<void>;
}

export function createRunArchive({
  services: { backgroundTasks, clock, lifecycle },
  storage,
  reportError,
  history,
}: ModuleDependencies & { history: History }): RunArchive {
  const repository = createActiveRunRepository(storage);
  const { cancelTask, deferTask } = createTaskDeferrer(
    clock,
    lifecycle.isForeground,
  );
  const unreadableRunIds: string[] = [];
  let isFailureReported = false;

  async function saveProgress(run: RunState): Promise<void> {
    try {
      await repository.saveRun({
        run,
        canPlayUnobserved: run.queue !== null && !lifecycle.isForeground(),
      });
      isFailureReported = false;
      // An unreadable run is kept for the next launch, until a newer run supersedes it.
      for (const runId of unreadableRunIds.splice(0))
        await repository.removeRun(runId);
    } catch (error) {
      // Progress is saved every few seconds, so a lasting failure is reported once.
      if (!isFailureReported)
        reportError(
          'Couldn’t save this run’s progress. The music keeps playing.',
          error,
        );
      isFailureReported = true;
    }
  }

  async function moveToHistory(run: RunState): Promise<void> {
    if (!hasRunRecord(run)) return repository.removeRun(run.id);
    const [isInHistory] = await Promise.all([
      history.saveRun(createRunRecord(run)),
      saveProgress(run),
    ]);
    if (isInHistory) return repository.removeRun(run.id);
    // The record stays for the next launch, unless the user deletes the run first.
    const unsubscribe = history.store.subscribe(({ entries, status }) => {
      if (status !== 'loaded' || entries.some(({ id }) => id === run.id))
        return;
      unsubscribe();
      repository
        .removeRun(run.id)
        .catch((error: unknown) =>
          reportError('The run couldn’t be deleted.', error),
        );
    });
  }

  function storeRun(run: RunState): void {
    if (isRunActive(run)) return deferTask(() => void saveProgress(run));
    cancelTask();
    backgroundTasks
      .runTask('End of a run', () => moveToHistory(run))
      .catch((error: unknown) =>
        reportError('Couldn’t finish saving your run.', error),
      );
  }

  async function readRuns(): Promise<RunState[]> {
    const reportFailure = (error: unknown): never[] => {
      reportError('Couldn’t open your unfinished run.', error);
      return [];
    };
    const runs: RunState[] = [];
    for (const runId of await repository.listRunIds().catch(reportFailure)) {
      try {
        // A crash can follow the write to History and precede the last write of the progress.
        if (await history.getRun(runId)) await repository.removeRun(runId);
        else
          runs.push(
            pauseInterruptedRun(
              await repository.readRun(runId),
              clock.getNowMs(),
            ),
          );
      } catch (error) {
        reportFailure(error);
        unreadableRunIds.push(runId);
      }
    }
    return runs;
  }

  return {
    async loadInterruptedRun() {
      const runs = (await readRuns()).sort(
        (first, second) => second.startedAt - first.startedAt,
      );
      const interruptedRun = runs.find(isRunActive) ?? null;
      for (const run of runs.filter(
        storedRun => storedRun !== interruptedRun,
      )) {
        storeRun(
          isRunActive(run)
            ? applyCommand(run, { action: 'end' }, clock.getNowMs())
            : run,
        );
      }
      // The next launch must not count the time until then as playing time.
      if (interruptedRun) storeRun(interruptedRun);
      return interruptedRun;
    },
    storeRun,
    discardRun(runId) {
      cancelTask();
      return repository.removeRun(runId);
    },
  };
}
