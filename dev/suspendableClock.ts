import type { Clock } from '../src/utils/clock';

/** The time as an app sees it. The music player and the watch follow the underlying clock. */
export interface SuspendableClock extends Clock {
  isSuspended(): boolean;
  /** Timers that fall due during a suspension run after it. */
  setSuspended(isSuspended: boolean): void;
  /** Changes the phone's date and time, which moves no timer. */
  shiftDateBy(durationMs: number): void;
}

export function createSuspendableClock(clock: Clock): SuspendableClock {
  const dueCallbacks = new Set<() => void>();
  let isSuspended = false;
  let dateOffsetMs = 0;

  return {
    getNowMs: () => clock.getNowMs() + dateOffsetMs,
    setTimeout(callback, delayMs) {
      const runCallback = (): void => callback();
      const cancelTimeout = clock.setTimeout(
        () => (isSuspended ? dueCallbacks.add(runCallback) : callback()),
        delayMs,
      );
      return () => {
        cancelTimeout();
        dueCallbacks.delete(runCallback);
      };
    },
    isSuspended: () => isSuspended,
    setSuspended(nextIsSuspended) {
      isSuspended = nextIsSuspended;
      if (isSuspended) return;
      for (const runCallback of dueCallbacks) {
        dueCallbacks.delete(runCallback);
        runCallback();
      }
    },
    shiftDateBy(durationMs) {
      dateOffsetMs += durationMs;
    },
  };
}
