import type { Clock } from '../src/utils/clock';

const MICROTASK_TURN_COUNT = 500;

interface ManualClock extends Clock {
  /** Runs each timer that falls due, in order, and the promises that it starts. */
  advanceBy(durationMs: number): Promise<void>;
  /** Advances in steps of 10 ms until `promise` settles. */
  advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result>;
  /** Moves the time without running a timer, as a suspension of the app does. */
  jumpBy(durationMs: number): void;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await undefined;
}

/**
 * A clock for tests and benchmarks that moves only when it is told to.
 * It awaits `flushPromises` after each timer.
 */
export function createManualClock(
  startMs: number,
  flushPromises = flushMicrotasks,
): ManualClock {
  let nowMs = startMs;
  const timers = new Set<Timer>();

  const findDueTimer = (limitMs: number): Timer | undefined =>
    [...timers]
      .filter(timer => timer.dueAtMs <= limitMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];

  const clock: ManualClock = {
    getNowMs: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advanceBy(durationMs) {
      const targetMs = nowMs + durationMs;
      await flushPromises();
      for (
        let timer = findDueTimer(targetMs);
        timer;
        timer = findDueTimer(targetMs)
      ) {
        timers.delete(timer);
        nowMs = Math.max(nowMs, timer.dueAtMs);
        timer.callback();
        await flushPromises();
      }
      nowMs = targetMs;
    },
    async advanceUntilSettled(promise) {
      let isSettled = false;
      const markSettled = (): boolean => (isSettled = true);
      promise.then(markSettled, markSettled);
      await clock.advanceBy(0);
      for (let stepCount = 1; !isSettled; stepCount += 1) {
        await clock.advanceBy(10);
        // `promise` can also wait for a real timer, as each step of a backup does.
        if (stepCount % 100 === 0)
          await new Promise(resolve => setTimeout(resolve, 0));
      }
      return promise;
    },
    jumpBy(durationMs) {
      nowMs += durationMs;
    },
  };
  return clock;
}
