import type { Clock } from '../../src/utils/clock';

/** Bounds how late a timer fires during `advanceBy`, and the number of renders. */
const ADVANCE_STEP_MS = 5000;

export interface ScaledClock extends Clock {
  /** Clock milliseconds per real millisecond. 0 stops the clock. */
  setSpeed(speed: number): void;
  setNowMs(nowMs: number): void;
  /** Moves forward in steps, and fires the due timers after each step. */
  advanceBy(durationMs: number): Promise<void>;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that runs at a multiple of real time. */
export function createScaledClock(): ScaledClock {
  const timers = new Set<Timer>();
  let speed = 1;
  let realAnchorMs = Date.now();
  let clockAnchorMs = realAnchorMs;
  let realTimerId: ReturnType<typeof setTimeout> | undefined;

  const getNowMs = (): number =>
    Math.round(clockAnchorMs + (Date.now() - realAnchorMs) * speed);

  const sortTimers = (): Timer[] =>
    [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);

  function scheduleNextTimer(): void {
    clearTimeout(realTimerId);
    const [nextTimer] = sortTimers();
    if (!nextTimer) return;
    const delayMs = nextTimer.dueAtMs - getNowMs();
    if (delayMs > 0 && speed === 0) return;
    realTimerId = setTimeout(fireDueTimers, delayMs > 0 ? delayMs / speed : 0);
  }

  function fireDueTimers(): void {
    try {
      for (const timer of sortTimers()) {
        if (timer.dueAtMs > getNowMs()) break;
        // An earlier callback can have cancelled this timer.
        if (timers.delete(timer)) timer.callback();
      }
    } finally {
      scheduleNextTimer();
    }
  }

  function setNowMs(nowMs: number): void {
    clockAnchorMs = nowMs;
    realAnchorMs = Date.now();
    scheduleNextTimer();
  }

  return {
    getNowMs,
    setNowMs,
    setTimeout(callback, delayMs) {
      const timer = { dueAtMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      scheduleNextTimer();
      return () => void timers.delete(timer);
    },
    setSpeed(nextSpeed) {
      const nowMs = getNowMs();
      speed = nextSpeed;
      setNowMs(nowMs);
    },
    async advanceBy(durationMs) {
      const targetMs = getNowMs() + durationMs;
      while (getNowMs() < targetMs) {
        setNowMs(Math.min(targetMs, getNowMs() + ADVANCE_STEP_MS));
        fireDueTimers();
        await new Promise(resolve => setTimeout(resolve, 0));
      }
    },
  };
}
