export type CancelTimeout = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  setTimeout: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
