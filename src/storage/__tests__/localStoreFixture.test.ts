import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestTrack,
  TEST_START_MS,
  testTracks,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { expectedVersion1Session } from '../../../dev/testing/version1Session';
import {
  expectedVersion2Run,
  expectedVersion2Session,
} from '../../../dev/testing/version2Data';
import { waitUntil } from '../../../dev/testing/waitUntil';
import type { AppModules } from '../../appModules';
import type { RunCommand } from '../../playback/models/runState';
// Installed apps have stored these formats. A change needs a migration, not a new fixture.
import version1Items from '../__fixtures__/local-store-v1.json';
import version2Items from '../__fixtures__/local-store-v2.json';

let services: ReturnType<typeof createTestServices>;
let modules: AppModules;

async function launchWithItems(storedItems: Record<string, string>) {
  services = createTestServices({ seed: 2 });
  // Offline, so that no sync replaces the stored library.
  services.network.setOnline(false);
  services.clock.jumpBy(600_000);
  for (const [key, value] of Object.entries(storedItems)) {
    services.keyValueStore.items.set(key, value);
  }
  modules = await startTestModules(services);
  await modules.history.waitForIndex();
}

const sendCommand = (command: RunCommand) =>
  services.clock.advanceUntilSettled(modules.playback.sendCommand(command));

async function resumeRun(playlistTrackIds: string[]) {
  services.music.setCatalog({
    tracks: testTracks,
    playlists: [
      { id: 'playlist', name: 'Cadence', trackIds: playlistTrackIds },
    ],
  });
  services.network.setOnline(true);
  await sendCommand({ action: 'play' });
}

test.each([
  [1, version1Items],
  [2, version2Items],
])('a version %i local store opens without an error', async (_, items) => {
  await launchWithItems(items);

  const events = await modules.diagnostics.readAllEvents();
  expect(modules.toasts.store.getState().toast).toBeNull();
  expect(events.filter(({ kind }) => kind === 'error')).toEqual([]);
});

describe('a version 1 local store', () => {
  beforeEach(() => launchWithItems(version1Items));

  test('has the music and the ending of each block', async () => {
    expect(await modules.sessions.readAllSessions()).toMatchObject([
      expectedVersion1Session,
    ]);
  });

  test('has Steady blocks and cues Off', async () => {
    const steadyBlock = { effort: 'steady' };
    const expectedPlan = { cueMode: 'off', blocks: Array(4).fill(steadyBlock) };

    expect(await modules.sessions.readAllSessions()).toMatchObject([
      expectedPlan,
    ]);
    expect(modules.playback.store.getState().run?.plan).toMatchObject(
      expectedPlan,
    );
    expect(await modules.history.readAllRuns()).toMatchObject([
      { blocks: Array(2).fill(steadyBlock) },
    ]);
  });

  test('has each PlayEvent of its finished run', async () => {
    expect(await modules.history.readAllRuns()).toMatchObject([
      {
        playEvents: [
          { track: { id: 'A' }, visitIndex: 0, playedSec: 240, skipped: false },
          { track: { id: 'B' }, visitIndex: 0, playedSec: 42, skipped: true },
          { track: { id: 'C' }, visitIndex: 1, unavailable: true },
          { track: { id: 'D' }, visitIndex: 1, estimated: true },
        ],
      },
    ]);
  });

  test('lists its session and its run from rebuilt indexes', () => {
    expect(modules.sessions.store.getState().summaries).toMatchObject([
      { name: 'Tuesday Tempo', isValid: true },
    ]);
    expect(modules.history.store.getState().entries).toMatchObject([
      { id: 'run', durationSec: 522 },
    ]);
  });

  test('has its diagnostics', async () => {
    expect(await modules.diagnostics.readAllEvents()).toContainEqual(
      expect.objectContaining({ message: 'Backup stored' }),
    );
  });

  test('has its settings', () => {
    expect(modules.backups.store.getState().settings).toMatchObject({
      backupsEnabled: true,
      lastBackupAt: TEST_START_MS,
    });
  });

  test('has its library cache', () => {
    const { lookup } = modules.library.store.getState();

    expect(lookup.getTrack('F')).toEqual(createTestTrack('F'));
    expect(lookup.getPlaylist('playlist')?.trackIds).toEqual(['E', 'F']);
  });

  test('has its paused run', () => {
    expect(modules.playback.store.getState().run).toMatchObject({
      status: 'paused',
      cursor: { blockIndex: 1 },
      play: { positionSec: 30 },
      playEvents: [{ track: { id: 'A' } }],
    });
  });

  describe('after its paused run is resumed', () => {
    beforeEach(() => resumeRun(['E', 'F']));

    test('continues the track at its stored position', () => {
      expect(services.music.getStatus()).toBe('playing');
      expect(services.music.getCurrentTrack()?.id).toBe('B');
      expect(services.music.getPositionSec()).toBe(30);
    });

    test('plays the later blocks, and records the whole run', async () => {
      const runId = modules.playback.store.getState().run!.id;

      // The 570 s that are left of the Duration block, and 30 s of the next block.
      await services.clock.advanceBy(600_000);
      await sendCommand({ action: 'finish', blockIndex: 2 });
      await services.clock.advanceBy(30_000);
      await sendCommand({ action: 'nextBlock', blockIndex: 3 });

      const run = await modules.history.getRun(runId);
      expect(
        run?.playEvents.map(({ blockIndex, track }) => [blockIndex, track.id]),
      ).toEqual([
        [0, 'A'],
        [1, 'B'],
        [1, 'C'],
        [1, 'B'],
        [2, expect.stringMatching(/C|D/)],
        [3, expect.stringMatching(/E|F/)],
      ]);
    });
  });
});

describe('a version 2 local store', () => {
  beforeEach(() => launchWithItems(version2Items));

  test('has its session with every option', async () => {
    expect(await modules.sessions.readAllSessions()).toMatchObject([
      expectedVersion2Session,
    ]);
  });

  test('has its finished run with rounds and start positions', async () => {
    expect(await modules.history.readAllRuns()).toMatchObject([
      expectedVersion2Run,
    ]);
  });

  test('lists its session and its run', () => {
    expect(modules.sessions.store.getState().summaries).toMatchObject([
      { name: 'Tuesday Tempo', isPinned: true, isValid: true },
    ]);
    expect(modules.history.store.getState().entries).toMatchObject([
      { durationSec: 50, isStarred: true },
    ]);
  });

  test('has its hidden track', () => {
    expect(modules.hiddenTracks.store.getState().records).toMatchObject([
      { track: createTestTrack('F') },
    ]);
  });

  test('has its backup and cue settings', () => {
    expect(modules.backups.store.getState().settings.backupsEnabled).toBe(true);
    expect(modules.cues.store.getState().settings).toEqual({
      blockAlertsChoice: 'on',
      keepsScreenAwake: false,
    });
  });

  test('has its diagnostics', async () => {
    expect(await modules.diagnostics.readAllEvents()).toContainEqual(
      expect.objectContaining({ message: 'Backup stored' }),
    );
  });

  test('finds a track in its search index', async () => {
    const getIndex = () => modules.library.store.getState().trackIndex;
    await waitUntil(() => getIndex() !== null);

    expect(getIndex()?.searchTracks('song e', 0, 1).tracks).toEqual([
      createTestTrack('E'),
    ]);
  });

  test('resumes its paused run at the stored position', async () => {
    await resumeRun(['D', 'E']);

    expect(services.music.getCurrentTrack()?.id).toBe('B');
    expect(services.music.getPositionSec()).toBe(55);
  });

  test('plays the added minute, the later rounds and Overtime of that run', async () => {
    await resumeRun(['D', 'E']);

    // The 95 s that are left of Hard, and 30 s of Recover.
    await services.clock.advanceBy(125_000);
    await sendCommand({ action: 'finish', blockIndex: 2 });
    await services.clock.advanceBy(70_000);
    await sendCommand({ action: 'end' });

    const [, run] = await modules.history.readAllRuns();
    expect(
      run?.playEvents.map(({ blockIndex, playedSec, track }) => [
        run.blocks[blockIndex]?.name,
        track.id,
        Math.round(playedSec),
      ]),
    ).toEqual([
      ['Warm-up', 'A', 20],
      ['Hard', 'B', 120],
      ['Recover', 'D', 30],
      ['Hard', 'C', 60],
      ['Overtime', 'B', 10],
    ]);
  });
});
