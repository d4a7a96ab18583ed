import { createTestTrack } from '../../../dev/testing/testData';
import {
  createDurationBlock,
  createFinishSignalBlock,
  createManualBlock,
  createSongCountBlock,
  startTestRun,
  type RunDriver,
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

test('waits for the first library sync when the cache lists a song as missing', async () => {
  const driver = await startTestRun([createSongCountBlock('A', 1)]);
  await driver.advanceClock(240);
  const { library, playback } = driver.modules;
  driver.music.configure({ responseDelayMs: 1000 });
  await library.clearCache();
  await library.importEntries(
    {
      tracks: [createTestTrack('A')],
      playlists: [],
    },
    async () => undefined,
  );
  await driver.runToCompletion(playback.startReplay(driver.getRun().id));
  await driver.advanceClock(10);
  expect(driver.getRun()).toMatchObject({
    status: 'playing',
    plan: { blocks: [{ tracks: [{ track: { id: 'A', playable: true } }] }] },
  });
});

describe('with three unplayable songs in a row', () => {
  const unplayableTrackIds = ['B', 'C', 'D'];
  const startSourceRun = () =>
    startTestRun([createSongCountBlock('ABCDE', 5)], {
      musicSettings: { unplayableTrackIds },
    });

  async function replayToEnd(driver: RunDriver) {
    await driver.modules.playback.startReplay(driver.getRun().id);
    await driver.advanceClock(5 * 240);
  }

  test('passes over them if the source run did', async () => {
    const driver = await startSourceRun();
    await driver.suspendFor(2 * 240);
    await replayToEnd(driver);
    expect([driver.getRun().status, driver.getRecordedTrackIds()]).toEqual([
      'ended',
      [...'ABCDE'],
    ]);
  });

  test('plays those of a failed run once they are playable', async () => {
    const driver = await startSourceRun();
    await driver.advanceClock(240);
    driver.music.configure({ unplayableTrackIds: [] });
    await replayToEnd(driver);
    expect(driver.getRun().playEvents).toMatchObject(
      [...'ABCD'].map(id => ({ track: { id }, playedSec: 240 })),
    );
  });

  test('fails if they played in the source run', async () => {
    const driver = await startTestRun([createSongCountBlock('ABCDE', 5)]);
    await driver.advanceClock(5 * 240);
    driver.music.configure({ unplayableTrackIds });
    await replayToEnd(driver);
    expect(driver.getRun().failureReason).toBe('unplayableTracks');
  });
});
