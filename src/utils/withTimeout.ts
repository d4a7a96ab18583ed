import type { Clock } from './clock';

/** Settles as `promise` does, or rejects once `timeoutMs` has passed on `clock`. */
export function withTimeout<Result>(
  clock: Clock,
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(
      () => reject(new Error(`No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
