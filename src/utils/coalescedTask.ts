import { createTaskQueue } from './taskQueue';

/**
 * Returns a function that queues `task`, unless a run of it is already waiting
 * in the queue. Its promise settles with the run that follows the call.
 */
export function createCoalescedTask(
  task: () => Promise<void>,
): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let waitingRun: Promise<void> | null = null;
  return () =>
    (waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return task();
    }));
}
