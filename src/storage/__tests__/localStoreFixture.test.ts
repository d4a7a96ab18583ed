import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack, TEST_START_MS } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import type { AppModules } from '../../appModules';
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

  test('has its session', async () => {
    expect(await modules.sessions.readAllSessions()).toMatchObject([
      { name: 'Tuesday Tempo', blocks: { length: 4 } },
    ]);
  });

  test('has its run', async () => {
    expect(await modules.history.readAllRuns()).toMatchObject([
      { id: 'run', playEvents: { length: 4 } },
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
});
