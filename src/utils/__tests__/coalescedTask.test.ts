import { createCoalescedTask } from '../coalescedTask';

test('calls that precede a run share it', async () => {
  const task = jest.fn(async () => {});
  const requestRun = createCoalescedTask(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a call during a run queues another run', async () => {
  let secondRun;
  const task = jest.fn(async () => {
    secondRun ??= requestRun();
  });
  const requestRun = createCoalescedTask(task);

  await requestRun();
  await secondRun;

  expect(task).toHaveBeenCalledTimes(2);
});
