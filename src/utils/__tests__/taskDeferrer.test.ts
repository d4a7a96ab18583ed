import { createManualClock } from '../../../dev/manualClock';
import { createTaskDeferrer } from '../taskDeferrer';

function createDeferrer({ isForeground = true } = {}) {
  const clock = createManualClock(0);
  return { clock, ...createTaskDeferrer(clock, () => isForeground) };
}

test('runs only the latest task, after the current one', async () => {
  const { clock, deferTask } = createDeferrer();
  const log: string[] = [];

  deferTask(() => log.push('replaced'));
  deferTask(() => log.push('latest'));
  log.push('current');
  await clock.advanceBy(0);

  expect(log).toEqual(['current', 'latest']);
});

test('runs a task at once in the background', () => {
  const task = jest.fn();

  createDeferrer({ isForeground: false }).deferTask(task);

  expect(task).toHaveBeenCalledTimes(1);
});

test('does not run a canceled task', async () => {
  const { cancelTask, clock, deferTask } = createDeferrer();
  const task = jest.fn();
  deferTask(task);

  cancelTask();
  await clock.advanceBy(0);

  expect(task).not.toHaveBeenCalled();
});
