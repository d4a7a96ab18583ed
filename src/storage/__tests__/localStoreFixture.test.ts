import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestTrack,
  TEST_START_MS,
  testTracks,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { expectedVersion1Session } from '../../../dev/testing/version1Session';
import type { AppModules } from '../../appModules';
import type { RunCommand } from '../../playback/models/runState';
// Installed apps have stored this format. A change needs a migration, not a new fixture.
import storedItems from '../__fixtures__/local-store-v1.json';

describe('a version 1 local store', () => {
  let services: ReturnType<typeof createTestServices>;
  let modules: AppModules;

  beforeEach(async () => {
    services = createTestServices({ seed: 2 });
    // Offline, so that no sync replaces the stored library.
    services.network.setOnline(false);
    services.clock.jumpBy(600_000);
    for (const [key, value] of Object.entries(storedItems)) {
      services.keyValueStore.items.set(key, value);
    }
    modules = await startTestModules(services);
    await modules.history.waitForIndex();
  });

  test('opens without an error', async () => {
    const events = await modules.diagnostics.readAllEvents();

    expect(modules.toasts.store.getState().toast).toBeNull();
    expect(events.filter(({ kind }) => kind === 'error')).toEqual([]);
  });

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
    const sendCommand = (command: RunCommand) =>
      services.clock.advanceUntilSettled(modules.playback.sendCommand(command));

    beforeEach(async () => {
      services.music.setCatalog({
        tracks: testTracks,
        playlists: [{ id: 'playlist', name: 'Cadence', trackIds: ['E', 'F'] }],
      });
      services.network.setOnline(true);
      await sendCommand({ action: 'play' });
    });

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
