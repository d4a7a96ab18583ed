import { createScaledClock } from '../scaledClock';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('runs at the set multiple of real time', () => {
  const clock = createScaledClock();

  clock.setSpeed(60);
  jest.advanceTimersByTime(1000);

  expect(clock.getNowMs()).toBe(60_000);
});

test('applies a change of speed to a pending timer', () => {
  const clock = createScaledClock();
  const firedAtMs: number[] = [];
  clock.setTimeout(() => firedAtMs.push(clock.getNowMs()), 11_000);

  jest.advanceTimersByTime(1000);
  clock.setSpeed(10);
  jest.advanceTimersByTime(1000);

  expect(firedAtMs).toEqual([11_000]);
});

test('fires no timer while stopped', () => {
  const clock = createScaledClock();
  const callback = jest.fn();
  clock.setTimeout(callback, 1);

  clock.setSpeed(0);
  jest.advanceTimersByTime(60_000);

  expect(callback).not.toHaveBeenCalled();
});

test('does not fire a timer that an earlier callback cancels', () => {
  const clock = createScaledClock();
  const callback = jest.fn();
  clock.setTimeout(() => cancelTimeout(), 100);
  const cancelTimeout = clock.setTimeout(callback, 100);

  jest.advanceTimersByTime(100);

  expect(callback).not.toHaveBeenCalled();
});

test('advanceBy fires the due timers in order', async () => {
  const clock = createScaledClock();
  const delaysMs: number[] = [];
  for (const delayMs of [12_000, 11_000, 90_000, 1000])
    clock.setTimeout(() => delaysMs.push(delayMs), delayMs);

  void clock.advanceBy(60_000);
  await jest.advanceTimersByTimeAsync(100);

  expect(delaysMs).toEqual([1000, 11_000, 12_000]);
});
