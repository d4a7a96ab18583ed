import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  createNumberedTracks,
  recordWrites,
  searchTrackIds,
} from './libraryTestSteps';

const FIRST_CHUNK_KEY = 'library/tracks/0';
const LAST_INDEX_KEY = 'library/index/trackOrder/0';

const climb = { id: 'climb', name: 'Climb', trackIds: ['B', 'A'] };

/** The services of a phone on which an earlier launch has synced and indexed `tracks`. */
async function createSyncedServices(
  tracks = testTracks,
): Promise<TestServices> {
  const services = createTestServices({
    catalog: { tracks, playlists: [climb] },
  });
  const modules = await startTestModules(services);
  await searchTrackIds(modules.library, tracks.length, '');
  await waitUntil(() => services.keyValueStore.items.has(LAST_INDEX_KEY));
  modules.stop();
  return services;
}

function startOffline(services: TestServices) {
  services.network.setOnline(false);
  return startTestModules(services);
}

describe('stored cache', () => {
  test('has the tracks and playlists at an offline launch', async () => {
    const services = await createSyncedServices();

    const { lookup } = (await startOffline(services)).library.store.getState();

    expect(testTracks.map(({ id }) => lookup.getTrack(id))).toEqual(testTracks);
    expect(lookup.getPlaylist('climb')).toEqual(climb);
  });

  test('keeps removed tracks and their replacements across a launch', async () => {
    const services = await createSyncedServices();
    const tracks = [{ ...createTestTrack('A'), id: 'new' }];
    services.music.setCatalog({ tracks, playlists: [] });
    (await startTestModules(services)).stop();

    const { library } = await startOffline(services);

    const { lookup } = library.store.getState();
    expect(lookup.getTrack('A')?.id).toBe('new');
    expect(lookup.getTrack('B')?.playable).toBe(false);
    expect(await searchTrackIds(library, 1, '')).toEqual(['new']);
  });

  test('writes a chunk whose write failed at the next sync', async () => {
    const services = createTestServices();
    services.keyValueStore.failWrites(key => key === FIRST_CHUNK_KEY);
    const { library } = await startTestModules(services);
    services.keyValueStore.failWrites(() => false);

    await library.syncLibrary();

    expect(services.keyValueStore.items.has(FIRST_CHUNK_KEY)).toBe(true);
  });

  test('shows an invalid chunk as an error, and loads the other chunks', async () => {
    const services = await createSyncedServices(createNumberedTracks(1_100));
    services.keyValueStore.items.set(FIRST_CHUNK_KEY, '{invalid');

    const { library, toasts } = await startOffline(services);

    expect(toasts.store.getState().toast?.kind).toBe('error');
    expect(library.store.getState().lookup.getTrack('1050')).toBeDefined();
  });

  test('caches the tracks of an invalid chunk again without overwriting it', async () => {
    const services = await createSyncedServices();
    services.keyValueStore.items.set(FIRST_CHUNK_KEY, '{invalid');

    const { library } = await startTestModules(services);

    expect(library.store.getState().lookup.getTrack('A')).toBeDefined();
    expect(services.keyValueStore.items.get(FIRST_CHUNK_KEY)).toBe('{invalid');
  });

  test('counts a cache with an invalid chunk as not synced', async () => {
    const services = await createSyncedServices();
    services.keyValueStore.items.set(FIRST_CHUNK_KEY, '{invalid');

    const { library } = await startOffline(services);

    expect(library.store.getState().hasSynced).toBe(false);
  });

  test('does not show the error again once a sync has superseded the chunk', async () => {
    const services = await createSyncedServices();
    services.keyValueStore.items.set(FIRST_CHUNK_KEY, '{invalid');
    (await startTestModules(services)).stop();

    const { toasts } = await startTestModules(services);

    expect(toasts.store.getState().toast).toBeNull();
  });

  test('lists each track once when a chunk becomes readable again', async () => {
    const services = await createSyncedServices();
    services.keyValueStore.failReads(key => key === FIRST_CHUNK_KEY);
    (await startTestModules(services)).stop();
    services.keyValueStore.failReads(() => false);

    const { library } = await startOffline(services);

    expect(await searchTrackIds(library, 26, 'song z')).toEqual(['Z']);
  });
});

describe('stored index', () => {
  test('is loaded, and not built again', async () => {
    const services = await createSyncedServices();
    const getWrittenKeys = recordWrites(services, 'library/');

    const { library } = await startTestModules(services);

    expect(await searchTrackIds(library, 26, 'song z')).toEqual(['Z']);
    expect(getWrittenKeys()).toEqual([]);
  });

  test.each([
    ['invalid JSON', () => '{invalid'],
    [
      'a part of another version',
      (json: string) => json.replace('"version":"', '"version":"0'),
    ],
    [
      'a value of the wrong type',
      (json: string) => json.replace('"items":[', '"items":["0",'),
    ],
  ])('is rebuilt if it holds %s', async (_description, corruptJson) => {
    const services = await createSyncedServices();
    const { items } = services.keyValueStore;
    const key = 'library/index/artistPostings/0';
    const validJson = items.get(key) ?? '';
    items.set(key, corruptJson(validJson));

    const { library } = await startOffline(services);

    expect(await searchTrackIds(library, 26, 'song z')).toEqual(['Z']);
    await waitUntil(() => items.get(key) === validJson);
  });

  test('is rebuilt if the cache changed after it was saved', async () => {
    const services = await createSyncedServices();
    services.keyValueStore.failWrites(key => key.startsWith('library/index/'));
    const tracks = testTracks.with(
      0,
      createTestTrack('A', { title: 'Renamed' }),
    );
    services.music.setCatalog({ tracks, playlists: [] });
    (await startTestModules(services)).stop();

    const { library } = await startOffline(services);

    expect(await searchTrackIds(library, 26, 'renamed')).toEqual(['A']);
  });
});

describe('clearCache', () => {
  test('deletes the cache and the index', async () => {
    const services = await createSyncedServices();
    const { library } = await startOffline(services);

    await library.clearCache();

    const keys = [...services.keyValueStore.items.keys()];
    expect(keys.filter(key => key.startsWith('library/'))).toEqual([]);
    expect(library.store.getState().lookup.getTrack('A')).toBeUndefined();
  });

  test('syncs again, without the tracks that had been removed', async () => {
    const services = await createSyncedServices();
    services.music.setCatalog({ tracks: testTracks.slice(1), playlists: [] });
    const { library } = await startTestModules(services);

    await library.clearCache();

    expect(await searchTrackIds(library, 25, 'song z')).toEqual(['Z']);
    expect(library.store.getState().lookup.getTrack('A')).toBeUndefined();
  });

  test('does not wait for a sync that the service has not answered', async () => {
    const services = await createSyncedServices();
    const { library } = await startTestModules(services);
    services.music.configure({ responseDelayMs: 10_000 });
    void library.syncLibrary();

    await library.clearCache();

    expect(services.keyValueStore.items.has(FIRST_CHUNK_KEY)).toBe(false);
  });
});
