import { runInSlices, type SlicedTask } from '../timeSlices';

/** Runs four steps of `stepMs`, and resolves to their order with a timer that was already due. */
function runStepsWithDueTimer(
  stepMs: number,
  budgetMs?: number,
): Promise<string[]> {
  const log: string[] = [];
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  setTimeout(() => log.push('timer'), 0);

  function* logSteps(): SlicedTask<string[]> {
    for (const step of 'ABCD') {
      log.push(step);
      nowMs += stepMs;
      yield;
    }
    return [...log];
  }
  return runInSlices(logSteps(), budgetMs);
}

afterEach(() => jest.restoreAllMocks());

test('returns to the event loop after 8 ms of work', async () => {
  expect(await runStepsWithDueTimer(4)).toEqual(['A', 'B', 'timer', 'C', 'D']);
});

test('returns to the event loop after the given budget', async () => {
  expect(await runStepsWithDueTimer(2, 6)).toEqual([
    'A',
    'B',
    'C',
    'timer',
    'D',
  ]);
});

test('runs a shorter task without interruption', async () => {
  expect(await runStepsWithDueTimer(1)).toEqual(['A', 'B', 'C', 'D']);
});
