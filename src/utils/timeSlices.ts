const SLICE_BUDGET_MS = 8;

/** A long computation that yields wherever it may be interrupted. */
export type SlicedTask<Result> = Generator<void, Result, void>;

/** Resolves after pending touches and renders could run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs `task`, and returns to the event loop after each `budgetMs` of work, by default half a frame. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  budgetMs = SLICE_BUDGET_MS,
): Promise<Result> {
  let sliceStartMs = performance.now();
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs >= budgetMs) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
}

/** Runs `task` without interruption. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
