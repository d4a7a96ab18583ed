import { createSongCountBlock } from '../../playback/__tests__/startTestRun';
import { PROTOCOL_VERSION } from '../../watch/models/watchProtocol';
import { createExactBlock } from './cueSessions';
import { startCuedRun, type CuedRunDriver } from './startCuedRun';

let driver: CuedRunDriver;

beforeEach(async () => {
  driver = await startCuedRun([
    createSongCountBlock('EF', 2, { name: 'Warm-up' }),
    createExactBlock('Hard', 60),
  ]);
  await driver.suspendApp();
  await driver.advanceTo(40);
});

function requestStateFromWatch() {
  const json = JSON.stringify({
    version: PROTOCOL_VERSION,
    action: 'requestState',
    commandId: 'command',
    watchTimeMs: 0,
    knownRevision: 0,
  });
  return driver.runToCompletion(
    driver.services.watchBridge.phoneConnection.sendRequest(json),
  );
}

const eventsThatStopMusic = [
  ['a pause', () => driver.music.pressSystemPause()],
  ['a track of another app', () => driver.music.playExternalTrack('Podcast')],
  ['the loss of the queue', () => driver.music.terminatePlayer()],
] as const;

describe.each([
  ['an unlock', () => driver.unlockPhone()],
  ['a request from the watch', requestStateFromWatch],
  ['a launch', () => driver.relaunch()],
])('after a suspension, %s', (_, wakeApp) => {
  test.each(eventsThatStopMusic)(
    'removes the alerts that %s has outdated',
    async (_, stopMusic) => {
      stopMusic();
      await driver.advanceTo(100);

      await wakeApp();
      await driver.advanceClock(1);

      expect(driver.getPendingAlerts()).toEqual([]);
    },
  );

  test('removes the alerts although the first attempt fails', async () => {
    const { notifications } = driver.services;
    const error = new Error('The notification center failed');
    jest
      .spyOn(notifications, 'cancelNotification')
      .mockRejectedValueOnce(error);
    driver.music.pressSystemPause();
    await driver.advanceTo(100);

    await wakeApp();
    await driver.advanceClock(1);

    expect(driver.getPendingAlerts()).toEqual([]);
  });
});

describe.each([
  ['an unlock', () => driver.unlockPhone()],
  ['a request from the watch', requestStateFromWatch],
])('after a suspension, %s', (_, wakeApp) => {
  test('delays the alerts by a pause that is over', async () => {
    driver.music.pressSystemPause();
    await driver.advanceTo(70);
    driver.music.pressSystemPlay();
    await driver.advanceTo(100);

    await wakeApp();
    await driver.advanceClock(1);

    expect(driver.getPendingAlerts()).toEqual([
      '510 Hard',
      '570 Session complete',
    ]);
  });

  test('advances the alerts after a skip', async () => {
    driver.music.pressSystemNext();
    await driver.advanceTo(100);

    await wakeApp();
    await driver.advanceClock(1);

    expect(driver.getPendingAlerts()).toEqual([
      '280 Hard',
      '340 Session complete',
    ]);
  });
});

test('a launch removes the alerts of a run that it cannot read', async () => {
  driver.services.keyValueStore.failReads(key => key.includes('activeRun'));

  await driver.relaunch();

  expect(driver.getPendingAlerts()).toEqual([]);
});
