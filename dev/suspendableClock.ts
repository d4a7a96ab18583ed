import type { Clock } from '../src/utils/clock';

/** The time as an app sees it. The music player and the watch follow the underlying clock. */
export interface SuspendableClock extends Clock {
  isSuspended(): boolean;
  /** Timers that fall due during a suspension run after it. */
  setSuspended(isSuspended: boolean): void;
  /** Wakes the app, as a background task does, until the returned function is called. */
  preventSuspension(): () => void;
  runWhenAwake(callback: () => void): void;
  /** Changes the phone's date and time, which moves no timer. */
  shiftDateBy(durationMs: number): void;
}

export function createSuspendableClock(clock: Clock): SuspendableClock {
  const dueCallbacks = new Set<() => void>();
  let isSuspensionRequested = false;
  let backgroundTaskCount = 0;
  let dateOffsetMs = 0;

  const isSuspended = (): boolean =>
    isSuspensionRequested && backgroundTaskCount === 0;

  function runWhenAwake(callback: () => void): void {
    if (isSuspended()) dueCallbacks.add(callback);
    else callback();
  }

  function runDueCallbacks(): void {
    for (const runCallback of dueCallbacks) {
      dueCallbacks.delete(runCallback);
      runCallback();
    }
  }

  return {
    getNowMs: () => clock.getNowMs() + dateOffsetMs,
    setTimeout(callback, delayMs) {
      const runCallback = (): void => callback();
      const cancelTimeout = clock.setTimeout(
        () => runWhenAwake(runCallback),
        delayMs,
      );
      return () => {
        cancelTimeout();
        dueCallbacks.delete(runCallback);
      };
    },
    isSuspended,
    runWhenAwake,
    setSuspended(isRequested) {
      isSuspensionRequested = isRequested;
      if (!isSuspended()) runDueCallbacks();
    },
    preventSuspension() {
      backgroundTaskCount += 1;
      runDueCallbacks();
      return () => {
        backgroundTaskCount -= 1;
      };
    },
    shiftDateBy(durationMs) {
      dateOffsetMs += durationMs;
    },
  };
}
