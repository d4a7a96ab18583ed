import { createTestTrack } from '../../../dev/testing/testData';
import { listQueueEntries } from '../models/runQueue';
import {
  createDurationBlock,
  createSongCountBlock,
  prepareTestRun,
  startTestRun,
  type RunDriver,
} from './startTestRun';

const listUpcomingTrackIds = (driver: RunDriver) =>
  listQueueEntries(driver.getRun()).map(({ track }) => track.id);

/** 40 s into the third track of the second block. */
async function startInSecondBlock() {
  const driver = await startTestRun([
    createSongCountBlock('A', 1),
    createSongCountBlock('BCDEFGH', 12, { type: 'pool' }),
    createDurationBlock('IJKLMN', 600, { type: 'pool' }),
  ]);
  await driver.advanceClock(3 * 240 + 40);
  return driver;
}

describe('a run that was observed until the app was terminated', () => {
  test('is offered with the same track and remaining order, also after two launches', async () => {
    const driver = await startInSecondBlock();
    const expectedTrackIds = listUpcomingTrackIds(driver);

    await driver.relaunch();
    await driver.relaunch();

    expect(driver.getRun()).toMatchObject({
      pauseReason: 'terminated',
      cursor: { blockIndex: 1, entryIndex: 2 },
    });
    expect(listUpcomingTrackIds(driver)).toEqual(expectedTrackIds);
  });

  test('is in History once when it ends', async () => {
    const driver = await startInSecondBlock();
    await driver.relaunch();

    await driver.sendCommand('end');
    await driver.relaunch();

    expect(await driver.modules.history.readAllRuns()).toHaveLength(1);
    expect(driver.getRun()).toBeNull();
  });

  test('resumes at its position, and the time in between does not count', async () => {
    const driver = await startInSecondBlock();
    await driver.relaunch(3600);

    await driver.sendCommand('play');

    expect(driver.getProgress()).toMatchObject({
      positionSec: 40,
      elapsedSec: 760,
    });
    expect(driver.music.getPlayLog().at(-1)).toMatchObject({ startSec: 40 });
  });

  test('loses less than 5 s of its position', async () => {
    const driver = await startInSecondBlock();
    await driver.advanceClock(4.9);

    await driver.relaunch();

    expect(driver.getProgress().positionSec).toBe(40);
  });

  test('resumes its own track after the library’s ids changed', async () => {
    const driver = await startTestRun([createSongCountBlock('A', 1)]);
    driver.music.setCatalog({
      tracks: [
        { ...createTestTrack('B'), id: 'A' },
        { ...createTestTrack('A'), id: 'B' },
      ],
      playlists: [],
    });
    await driver.relaunch();

    await driver.sendCommand('play');

    expect(driver.music.getCurrentTrack()?.title).toBe('Song A');
  });

  test('lets the system return to the previous track after Resume', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)]);
    await driver.advanceClock(240);
    await driver.relaunch();
    await driver.sendCommand('play');

    await driver.performExternally(driver.music.pressSystemPrevious);

    expect(driver.getTrackId()).toBe('A');
  });
});

test('blocks with the same tracks store them once', async () => {
  const driver = await startTestRun([
    createSongCountBlock('AB', 1),
    createSongCountBlock('CD', 1),
    createSongCountBlock('AB', 2),
  ]);

  await driver.relaunch();

  const keys = [...driver.services.keyValueStore.items.keys()];
  expect(keys.filter(key => /activeRun.*tracks/.test(key))).toHaveLength(2);
  expect(listUpcomingTrackIds(driver)).toEqual([...'ACAB']);
});

test('an hour of a 5,000-track playlist writes less than 2 MB', async () => {
  const tracks = Array.from({ length: 5000 }, (_, index) =>
    createTestTrack(`i.${String(index).padStart(15, '0')}`, {
      durationSec: 200,
    }),
  );
  const playlist = {
    id: 'all',
    name: 'All',
    trackIds: tracks.map(({ id }) => id),
  };
  const driver = await prepareTestRun(
    [{ type: 'playlist', playlistId: 'all', shuffle: true }],
    {
      catalog: { tracks, playlists: [playlist] },
    },
  );
  await driver.advanceClock(10);
  const setItem = jest.spyOn(driver.services.keyValueStore, 'setItem');

  await driver.modules.playback.startSession('session');
  await driver.advanceClock(3600);

  expect(driver.getRecordedTrackIds()).toHaveLength(18);
  expect(
    setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0),
  ).toBeLessThan(2_000_000);
});
