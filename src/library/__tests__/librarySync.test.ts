import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  createNumberedTracks,
  failAfterFirstPage,
  interceptTrackPages,
  recordWrites,
  searchTrackIds,
  startLibrary,
} from './libraryTestSteps';

const climb = { id: 'climb', name: 'Climb', trackIds: ['B', 'A', 'B'] };
const manyTracks = createNumberedTracks(2_100);

describe('first sync', () => {
  test('caches every page of tracks', async () => {
    const { getLookup } = await startLibrary({ tracks: manyTracks });

    const cachedTracks = manyTracks.map(({ id }) => getLookup().getTrack(id));

    expect(cachedTracks).toEqual(manyTracks);
  });

  test('caches a playlist in order, with its repeats', async () => {
    const { getLookup } = await startLibrary({ playlists: [climb] });

    expect(getLookup().getPlaylist('climb')).toEqual(climb);
  });

  test('starts when access is granted', async () => {
    const services = createTestServices();
    services.music.configure({ authorizationStatus: 'notDetermined' });
    const { library, musicAccess } = await startTestModules(services);

    await musicAccess.requestAuthorization();

    await waitUntil(() => library.store.getState().hasSynced);
    expect(library.store.getState().lookup.getTrack('A')).toBeDefined();
  });

  test('continues at the next launch from where it was interrupted', async () => {
    const catalog = { tracks: manyTracks, playlists: [] };
    const services = createTestServices({ catalog });
    const failingRequests = failAfterFirstPage(services);
    (await startTestModules(services)).stop();
    failingRequests.mockRestore();
    const offsets: number[] = [];
    interceptTrackPages(services, offset => offsets.push(offset));

    const { library } = await startTestModules(services);

    expect(offsets[0]).toBe(500);
    const { lookup } = library.store.getState();
    expect(manyTracks.map(({ id }) => lookup.getTrack(id))).toEqual(manyTracks);
  });

  test('is tried again when the connection returns', async () => {
    const services = createTestServices();
    services.network.setOnline(false);
    const { library } = await startTestModules(services);
    expect(library.store.getState().syncStatus).toBe('failed');

    services.network.setOnline(true);

    expect(await searchTrackIds(library, 26, 'song z')).toEqual(['Z']);
  });

  test('fails when the service does not answer within a minute', async () => {
    const { library, services } = await startLibrary();
    services.music.configure({ responseDelayMs: 120_000 });

    const sync = library.syncLibrary();
    await services.clock.advanceBy(60_000);
    await sync;

    expect(library.store.getState().syncStatus).toBe('failed');
  });

  test('caches the other playlists when one cannot be read', async () => {
    const broken = { id: 'broken', name: 'Broken', trackIds: [] };
    const services = createTestServices({
      catalog: { tracks: testTracks, playlists: [broken, climb] },
    });
    jest
      .spyOn(services.music, 'getPlaylistTracks')
      .mockRejectedValueOnce(new Error('Playlist "broken" is unreadable'));

    const { library } = await startTestModules(services);

    expect(library.store.getState().lookup.getPlaylist('climb')).toEqual(climb);
  });
});

describe('later sync', () => {
  test('picks up an added track', async () => {
    const { library, syncCatalog } = await startLibrary();

    await syncCatalog({ tracks: [...testTracks, createTestTrack('new')] });

    expect(await searchTrackIds(library, 27, 'new')).toEqual(['new']);
  });

  test('rewrites only the chunk of a changed track', async () => {
    const { getLookup, services, syncCatalog } = await startLibrary({
      tracks: manyTracks,
    });
    const getWrittenKeys = recordWrites(services, 'library/tracks/');
    const renamedTrack = createTestTrack('1500', { album: 'Renamed' });

    await syncCatalog({ tracks: manyTracks.with(1_500, renamedTrack) });

    expect(getLookup().getTrack('1500')).toEqual(renamedTrack);
    expect(getWrittenKeys()).toEqual(['library/tracks/1']);
  });

  test('keeps the identity of lookup when nothing changed', async () => {
    const { getLookup, library } = await startLibrary({ playlists: [climb] });
    const previousLookup = getLookup();

    await library.syncLibrary();

    expect(getLookup()).toBe(previousLookup);
  });

  test('keeps the details of a removed track, as unplayable', async () => {
    const { getLookup, syncCatalog } = await startLibrary();

    await syncCatalog({ tracks: testTracks.slice(1) });

    expect(getLookup().getTrack('A')).toEqual(
      createTestTrack('A', { playable: false }),
    );
  });

  test('leaves a removed track out of the index', async () => {
    const { library, syncCatalog } = await startLibrary();

    await syncCatalog({ tracks: testTracks.slice(1) });

    expect(await searchTrackIds(library, 25, '')).not.toContain('A');
  });

  test('makes a track that returns playable again', async () => {
    const { getLookup, syncCatalog } = await startLibrary();
    await syncCatalog({ tracks: testTracks.slice(1) });

    await syncCatalog({ tracks: testTracks });

    expect(getLookup().getTrack('A')).toEqual(createTestTrack('A'));
  });

  test('resolves a track that was added again under a new id', async () => {
    const { getLookup, syncCatalog } = await startLibrary();

    await syncCatalog({ tracks: [{ ...createTestTrack('A'), id: 'new' }] });

    expect(getLookup().getTrack('A')?.id).toBe('new');
  });

  test('counts a track that only a playlist has as present', async () => {
    const { getLookup, library, services } = await startLibrary({
      playlists: [climb],
    });
    jest
      .spyOn(services.music, 'searchSongs')
      .mockResolvedValue({ items: [], hasMore: false });

    await library.syncLibrary();

    expect(getLookup().getTrack('A')?.playable).toBe(true);
  });

  test('removes a deleted playlist', async () => {
    const { getLookup, syncCatalog } = await startLibrary({
      playlists: [climb],
    });

    await syncCatalog({ playlists: [] });

    expect(getLookup().getPlaylist('climb')).toBeUndefined();
  });

  test('keeps the tracks and playlists when the service lists nothing', async () => {
    const { getLookup, syncCatalog } = await startLibrary({
      playlists: [climb],
    });

    await syncCatalog({ tracks: [], playlists: [] });

    expect(getLookup().getTrack('Z')?.playable).toBe(true);
    expect(getLookup().getPlaylist('climb')).toEqual(climb);
  });

  test('keeps the tracks and playlists when access is withdrawn', async () => {
    const { getLookup, library, services } = await startLibrary({
      playlists: [climb],
    });
    services.music.configure({ authorizationStatus: 'denied' });

    await library.syncLibrary();
    await library.refreshPlaylist('climb');

    expect(getLookup().getTrack('Z')?.playable).toBe(true);
    expect(getLookup().getPlaylist('climb')).toEqual(climb);
  });

  test('marks no track as removed when it fails', async () => {
    const { getLookup, library, services } = await startLibrary({
      tracks: manyTracks,
    });
    failAfterFirstPage(services);

    await library.syncLibrary();

    expect(getLookup().getTrack('2000')?.playable).toBe(true);
  });

  test('marks no track as removed when deletions shift the pages', async () => {
    const { getLookup, library, services } = await startLibrary({
      tracks: manyTracks,
    });
    interceptTrackPages(services, offset => {
      if (offset === 0) return;
      services.music.setCatalog({ tracks: manyTracks.slice(3), playlists: [] });
    });

    await library.syncLibrary();

    expect(getLookup().getTrack('0500')?.playable).toBe(true);
  });

  test.each([
    [4, 'idle'],
    [5, 'syncing'],
  ])(
    'after %i minutes, a return to the app leaves the status %s',
    async (minuteCount, expectedStatus) => {
      const { library, services } = await startLibrary();
      services.lifecycle.setForeground(false);
      services.clock.jumpBy(minuteCount * 60_000);

      services.lifecycle.setForeground(true);

      expect(library.store.getState().syncStatus).toBe(expectedStatus);
    },
  );

  test('starts at a return to the app after the clock was set back a year', async () => {
    const { library, services } = await startLibrary();
    services.lifecycle.setForeground(false);
    services.clock.jumpBy(-365 * 24 * 60 * 60_000);

    services.lifecycle.setForeground(true);

    expect(library.store.getState().syncStatus).toBe('syncing');
  });
});
