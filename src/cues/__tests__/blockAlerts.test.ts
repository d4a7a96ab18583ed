import { createSongCountBlock } from '../../playback/__tests__/startTestRun';
import { createExactBlock, createTabataBlock } from './cueSessions';
import { startCuedRun } from './startCuedRun';

const blocks = [
  createSongCountBlock('EF', 2, { name: 'Warm-up' }),
  createExactBlock('Hard', 60),
];

test('schedules each predictable change', async () => {
  const driver = await startCuedRun(blocks);

  expect(driver.services.notifications.listPending()).toMatchObject([
    { title: 'Hard', body: '1:00' },
    { title: 'Session complete', body: 'Tuesday Tempo' },
  ]);
});

test('delivers the alerts while the app is suspended', async () => {
  const driver = await startCuedRun(blocks);

  await driver.suspendApp();
  await driver.advanceTo(600);

  expect(driver.getDeliveredAlerts()).toEqual([
    '480 Hard',
    '540 Session complete',
  ]);
});

test('delivers the alert of a boundary that the run passes just before it is due', async () => {
  const driver = await startCuedRun(blocks);
  driver.services.lifecycle.setForeground(false);
  await driver.advanceTo(479.4);

  await driver.sendCommand('skip');
  await driver.advanceTo(600);

  expect(driver.getDeliveredAlerts()).toEqual([
    '480 Hard',
    '540 Session complete',
  ]);
});

test('removes the alerts at a pause', async () => {
  const driver = await startCuedRun(blocks);

  await driver.performExternally(driver.music.pressSystemPause);

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('reschedules the alerts after a pause', async () => {
  const driver = await startCuedRun(blocks);
  await driver.sendCommand('pause');
  await driver.advanceTo(100);

  await driver.sendCommand('play');

  expect(driver.getPendingAlerts()).toEqual([
    '580 Hard',
    '640 Session complete',
  ]);
});

test('reschedules the alerts after a skip', async () => {
  const driver = await startCuedRun(blocks);
  await driver.advanceTo(40);

  await driver.sendCommand('skip');

  expect(driver.getPendingAlerts()).toEqual([
    '280 Hard',
    '340 Session complete',
  ]);
});

test('reschedules the alerts after a jump', async () => {
  const driver = await startCuedRun(blocks);
  await driver.advanceTo(40);

  await driver.sendCommand('jumpToBlock', { blockIndex: 1 });

  expect(driver.getPendingAlerts()).toEqual(['100 Session complete']);
});

test('schedules nothing again while the run goes as predicted', async () => {
  const driver = await startCuedRun(blocks);
  const { notifications } = driver.services;
  const schedule = jest.spyOn(notifications, 'scheduleNotification');

  await driver.advanceTo(600);

  expect(schedule).not.toHaveBeenCalled();
});

test('keeps the next 64 alerts pending in a longer session', async () => {
  const driver = await startCuedRun([createTabataBlock(100)]);

  await driver.advanceTo(68);

  const pendingAlerts = driver.getPendingAlerts();
  expect([pendingAlerts.length, pendingAlerts[0], pendingAlerts[63]]).toEqual([
    64,
    '80 Rest',
    '1020 Work',
  ]);
});

test('removes the alerts at the end', async () => {
  const driver = await startCuedRun(blocks);

  await driver.sendCommand('end');

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('removes the alerts when they are turned off', async () => {
  const driver = await startCuedRun(blocks);

  await driver.modules.cues.setBlockAlertsEnabled(false);
  await driver.advanceClock(0);

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('removes the alerts at Delete all data', async () => {
  const driver = await startCuedRun(blocks);

  await driver.runToCompletion(driver.modules.deleteAllData());

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('removes the alerts of a terminated run at the next launch', async () => {
  const driver = await startCuedRun(blocks);

  await driver.relaunch();

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('clears the delivered alerts when the app is opened', async () => {
  const driver = await startCuedRun(blocks);

  await driver.suspendFor(500);

  expect(driver.getDeliveredAlerts()).toEqual([]);
});

test('schedules the alerts again after a failure', async () => {
  const driver = await startCuedRun(blocks);
  await driver.advanceTo(40);
  jest
    .spyOn(driver.services.notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Scheduling failed'));

  await driver.sendCommand('skip');
  await driver.advanceClock(6);

  expect(driver.getPendingAlerts()).toEqual([
    '280 Hard',
    '340 Session complete',
  ]);
});
