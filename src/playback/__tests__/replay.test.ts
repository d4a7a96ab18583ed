import {
  createDurationBlock,
  createFinishSignalBlock,
  createManualBlock,
  startTestRun,
} from './startTestRun';

/** Replays a run of A (skipped), B (cut), then Y and Z (ended early). */
async function startReplay() {
  const driver = await startTestRun([
    createDurationBlock('AB', 60),
    createFinishSignalBlock('YZ'),
    createManualBlock('Q'),
  ]);
  await driver.sendCommand('skip');
  await driver.advanceClock(63 + 250);
  await driver.sendCommand('end');
  const sourceRunId = driver.getRun().id;
  await driver.modules.sessions.deleteSession('session');
  await driver.modules.playback.startReplay(sourceRunId);
  await driver.advanceClock(0);
  return { driver, sourceRunId };
}

test('plays every recorded song in full, after the session is deleted', async () => {
  const { driver } = await startReplay();
  await driver.advanceClock(4 * 240);
  expect(
    driver
      .getRun()
      .playEvents.map(({ track, playedSec }) => [track.id, playedSec]),
  ).toEqual([
    ['A', 240],
    ['B', 240],
    ['Y', 240],
    ['Z', 240],
  ]);
});

test('is stored with the id of its source run', async () => {
  const { driver, sourceRunId } = await startReplay();
  await driver.sendCommand('end');
  expect(await driver.modules.history.getRun(driver.getRun().id)).toMatchObject(
    { replayOfRunId: sourceRunId },
  );
});

test('next block jumps to the next group', async () => {
  const { driver } = await startReplay();
  await driver.sendCommand('nextBlock');
  expect(driver.getTrackId()).toBe('Y');
});

test('ignores finish in a group that was a Finish Signal block', async () => {
  const { driver } = await startReplay();
  await driver.sendCommand('nextBlock');
  await driver.sendCommand('finish');
  expect(driver.getRun().status).toBe('playing');
});

test('resumes after the app is terminated', async () => {
  const { driver } = await startReplay();
  await driver.advanceClock(300);
  await driver.relaunch();
  await driver.sendCommand('play');
  await driver.advanceClock(4 * 240);
  expect(driver.getRecordedTrackIds()).toEqual(['A', 'B', 'Y', 'Z']);
});
