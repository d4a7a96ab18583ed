import type { CancelTimeout, Clock } from './clock';

/** Keeps work that follows a tap out of the frame that answers it. */
export interface TaskDeferrer {
  /** Replaces the pending task. In the background it runs at once, because iOS can suspend the app before a timer fires. */
  deferTask(task: () => void): void;
  cancelTask(): void;
}

export function createTaskDeferrer(
  clock: Clock,
  isForeground: () => boolean,
): TaskDeferrer {
  let cancelTimeout: CancelTimeout | undefined;
  return {
    deferTask(task) {
      cancelTimeout?.();
      if (isForeground()) cancelTimeout = clock.setTimeout(task, 0);
      else task();
    },
    cancelTask: () => cancelTimeout?.(),
  };
}
