import type { Clock } from '../../src/utils/clock';
import { flushMicrotasks } from '../manualClock';

/** `advanceBy` returns to the event loop, and so lets the app render, this often. */
const RENDER_INTERVAL_MS = 20_000;
/** A fast clock waits for a timer that is this late, which the app would otherwise take for a suspension. */
const MAX_TIMER_DELAY_MS = 1000;

export interface ScaledClock extends Clock {
  /** Clock milliseconds per real millisecond. 0 stops the clock. */
  setSpeed(speed: number): void;
  setNowMs(nowMs: number): void;
  /** Moves forward, and fires each timer at its due time. */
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

  const sortTimers = (): Timer[] =>
    [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);

  function getNowMs(): number {
    const nowMs = Math.round(
      clockAnchorMs + (Date.now() - realAnchorMs) * speed,
    );
    const maxNowMs =
      (sortTimers()[0]?.dueAtMs ?? Infinity) + MAX_TIMER_DELAY_MS;
    if (speed <= 1 || nowMs <= maxNowMs) return nowMs;
    clockAnchorMs = Math.max(clockAnchorMs, maxNowMs);
    realAnchorMs = Date.now();
    return clockAnchorMs;
  }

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
      let renderedAtMs = getNowMs();
      while (getNowMs() < targetMs) {
        const nextDueAtMs = sortTimers()[0]?.dueAtMs ?? Infinity;
        setNowMs(Math.max(getNowMs(), Math.min(targetMs, nextDueAtMs)));
        fireDueTimers();
        await flushMicrotasks();
        if (getNowMs() - renderedAtMs < RENDER_INTERVAL_MS) continue;
        renderedAtMs = getNowMs();
        await new Promise(resolve => setTimeout(resolve, 0));
      }
    },
  };
}
