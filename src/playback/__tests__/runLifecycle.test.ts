import {
  createTestSession,
  testTracks,
  TEST_START_MS,
} from '../../../dev/testing/testData';
import {
  createDurationBlock,
  createManualBlock,
  createSongCountBlock,
  prepareTestRun,
  startTestRun,
} from './startTestRun';

const createPlaylistCatalog = (trackIds: string) => ({
  tracks: testTracks,
  playlists: [{ id: 'climb', name: 'Climb', trackIds: [...trackIds] }],
});
const playlistBlock = createSongCountBlock('', 3, {
  type: 'playlist',
  playlistId: 'climb',
});

describe('start', () => {
  test('is preparing until the first track starts', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.sendCommand('end');
    driver.music.configure({ responseDelayMs: 2000 });
    await driver.modules.playback.startSession('session');
    await driver.advanceClock(1);
    const statusDuringLoad = driver.getRun().status;
    await driver.advanceClock(1);
    expect([statusDuringLoad, driver.getRun().status]).toEqual([
      'preparing',
      'playing',
    ]);
  });

  test('creates one run from two simultaneous requests', async () => {
    const { modules } = await prepareTestRun([createManualBlock('A')]);
    const results = await Promise.all([
      modules.playback.startSession('session'),
      modules.playback.startSession('session'),
    ]);
    expect(results).toEqual(['started', 'runActive']);
  });

  test.each([
    [{ subscriptionStatus: 'inactive' }, 'noSubscription'],
    [{ subscriptionStatus: 'unknown' }, 'started'],
    [{ authorizationStatus: 'denied' }, 'noLibraryAccess'],
  ] as const)(
    'with %j results in %s',
    async (musicSettings, expectedResult) => {
      const { modules } = await prepareTestRun([createManualBlock('A')], {
        musicSettings,
      });
      expect(await modules.playback.startSession('session')).toBe(
        expectedResult,
      );
    },
  );

  test('refuses a session with an invalid block', async () => {
    const { modules } = await prepareTestRun([createManualBlock('')]);
    expect(await modules.playback.startSession('session')).toBe(
      'invalidSession',
    );
  });

  test('waits for the first library sync when the cache lacks the songs', async () => {
    const { modules } = await prepareTestRun([createManualBlock('A')]);
    await modules.library.clearCache();
    expect(await modules.playback.startSession('session')).toBe('started');
  });

  test("sets the session's lastRunAt", async () => {
    const { modules } = await startTestRun([createManualBlock('A')]);
    expect((await modules.sessions.getSession('session'))?.lastRunAt).toBe(
      TEST_START_MS,
    );
  });

  test('plays the order of a draft', async () => {
    const blocks = [
      createSongCountBlock('ABCDEF', 8, { type: 'pool' }),
      createDurationBlock('GHIJKL', 900, { type: 'pool' }),
    ];
    const driver = await prepareTestRun(blocks);
    const { playback } = driver.modules;
    const draft = await playback.planner.draftSession(
      createTestSession(blocks),
      7,
    );
    await playback.startDraft(draft);
    await driver.advanceClock(3000);
    expect(driver.getRecordedTrackIds()).toEqual(
      draft.schedule.flat().map(({ track }) => track.id),
    );
  });

  test('keeps the active run, and does not ask, if the new session’s playlist was deleted', async () => {
    const driver = await startTestRun([createManualBlock('A')], {
      catalog: createPlaylistCatalog('AB'),
    });
    await driver.modules.sessions.saveSession(
      createTestSession([playlistBlock], { id: 'other' }),
    );
    driver.music.setCatalog({ tracks: testTracks, playlists: [] });
    const confirmEndingRun = jest.fn(async () => true);
    const result = await driver.modules.playback.startSession('other', {
      confirmEndingRun,
    });
    expect([
      result,
      driver.getRun().status,
      confirmEndingRun.mock.calls,
    ]).toEqual(['invalidSession', 'playing', []]);
  });
});

describe('a playlist block', () => {
  test('reads its tracks at the start of the run', async () => {
    const driver = await prepareTestRun([playlistBlock], {
      catalog: createPlaylistCatalog('AB'),
    });
    driver.music.setCatalog(createPlaylistCatalog('XY'));
    await driver.modules.playback.startSession('session');
    await driver.advanceClock(720);
    expect(driver.getRecordedTrackIds()).toEqual(['X', 'Y', 'X']);
  });

  test('uses the cache when the service fails', async () => {
    const driver = await prepareTestRun([playlistBlock], {
      catalog: createPlaylistCatalog('AB'),
    });
    driver.music.configure({ failsRequests: true });
    await driver.modules.playback.startSession('session');
    await driver.advanceClock(720);
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B', 'A']);
  });

  async function playFourCycles(shuffle: boolean) {
    const driver = await startTestRun(
      [{ ...playlistBlock, endValue: 12, shuffle }],
      {
        catalog: createPlaylistCatalog('ABC'),
        seed: 1,
      },
    );
    await driver.suspendFor(12 * 240);
    const trackIds = driver.getRecordedTrackIds();
    return [0, 3, 6, 9].map(index => trackIds.slice(index, index + 3).join(''));
  }

  test('starts again from the top when it runs out', async () => {
    expect(await playFourCycles(false)).toEqual(['ABC', 'ABC', 'ABC', 'ABC']);
  });

  test('reshuffles when it runs out with shuffle on', async () => {
    expect(new Set(await playFourCycles(true)).size).toBeGreaterThan(1);
  });

  test('is refused when the playlist has been emptied', async () => {
    const driver = await prepareTestRun([playlistBlock], {
      catalog: createPlaylistCatalog('AB'),
    });
    driver.music.setCatalog(createPlaylistCatalog(''));
    expect(await driver.modules.playback.startSession('session')).toBe(
      'invalidSession',
    );
  });
});

describe('an active run', () => {
  test('survives the deletion of its session, also across a relaunch', async () => {
    const driver = await startTestRun([
      createSongCountBlock('A', 1),
      createSongCountBlock('B', 1),
    ]);
    await driver.modules.sessions.deleteSession('session');
    await driver.relaunch();
    await driver.sendCommand('play');
    await driver.advanceClock(480);
    expect(driver.getRecordedTrackIds()).toEqual(['A', 'B']);
  });

  test.each(['end', 'nextBlock'] as const)(
    'ends and stops the player on %s in the last block',
    async action => {
      const driver = await startTestRun([createManualBlock('A')]);
      await driver.sendCommand(action);
      expect([driver.getRun().status, driver.music.getStatus()]).toEqual([
        'ended',
        'stopped',
      ]);
    },
  );

  test('is discarded without a record by Delete all data', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.modules.deleteAllData();
    const playerStatus = driver.music.getStatus();
    await driver.relaunch();
    expect([
      playerStatus,
      driver.getRun(),
      await driver.modules.history.readAllRuns(),
    ]).toEqual(['stopped', null, []]);
  });
});

describe('storage failures', () => {
  test('a failed progress write shows an error, and the music continues', async () => {
    const driver = await startTestRun([createManualBlock('AB')]);
    driver.services.keyValueStore.failWrites(key => key.includes('activeRun'));
    await driver.advanceClock(250);
    expect(driver.modules.toasts.store.getState().toast?.kind).toBe('error');
    expect(driver.getTrackId()).toBe('B');
  });

  test('a run that History could not store reaches it on the next launch', async () => {
    const driver = await startTestRun([createSongCountBlock('A', 1)]);
    driver.services.keyValueStore.failWrites(key => !key.includes('activeRun'));
    await driver.advanceClock(240);
    driver.services.keyValueStore.failWrites(() => false);
    await driver.relaunch();
    expect(await driver.modules.history.readAllRuns()).toHaveLength(1);
  });

  test('a run whose writes failed at its end is in History once they recover', async () => {
    const driver = await startTestRun([createSongCountBlock('AB', 2)]);
    driver.services.keyValueStore.failWrites(() => true);
    await driver.advanceClock(481);
    driver.services.keyValueStore.failWrites(() => false);
    await driver.advanceClock(15);
    await driver.relaunch();
    expect([
      driver.getRun(),
      await driver.modules.history.readAllRuns(),
    ]).toMatchObject([null, [{ playEvents: { length: 2 } }]]);
  });

  test('a run that History stored late stays deleted', async () => {
    const driver = await startTestRun([createSongCountBlock('A', 1)]);
    driver.services.keyValueStore.failWrites(key => !key.includes('activeRun'));
    await driver.advanceClock(240);
    driver.services.keyValueStore.failWrites(() => false);
    await driver.advanceClock(15);
    await driver.modules.history.deleteRun(driver.getRun().id);
    await driver.relaunch();
    expect(await driver.modules.history.readAllRuns()).toEqual([]);
  });

  test('a run that reached History just before a crash is not offered again', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.advanceClock(10);
    driver.services.keyValueStore.failWrites(key => key.includes('activeRun'));
    await driver.sendCommand('end');
    driver.services.keyValueStore.failWrites(() => false);
    await driver.relaunch();
    expect(driver.getRun()).toBeNull();
  });

  test('an unreadable active run is reported, and offered once it can be read', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    driver.services.keyValueStore.failReads(key => key.includes('activeRun'));
    await driver.relaunch();
    const { toast } = driver.modules.toasts.store.getState();
    driver.services.keyValueStore.failReads(() => false);
    await driver.relaunch();
    expect([toast?.kind, driver.getRun().pauseReason]).toEqual([
      'error',
      'terminated',
    ]);
  });
});
