import { createTestTrack, testTracks } from '../../../dev/testing/testData';
import { startLibrary } from './libraryTestSteps';

const climb = { id: 'climb', name: 'Climb', trackIds: ['B', 'A', 'B'] };

const ignoreChanges = async () => undefined;

describe('importEntries', () => {
  const importedTrack = createTestTrack('old', {
    title: 'SONG A',
    artist: 'Ártist A',
    durationSec: 241,
  });

  test('resolves an unknown id by title, artist and duration', async () => {
    const { getLookup, library } = await startLibrary();

    await library.importEntries(
      { tracks: [importedTrack], playlists: [] },
      ignoreChanges,
    );

    expect(getLookup().getTrack('old')).toEqual(createTestTrack('A'));
  });

  test('does not match a recording of another length', async () => {
    const { getLookup, library } = await startLibrary();
    const liveTrack = { ...importedTrack, durationSec: 300 };

    await library.importEntries(
      { tracks: [liveTrack], playlists: [] },
      ignoreChanges,
    );

    expect(getLookup().getTrack('old')).toEqual({
      ...liveTrack,
      playable: false,
    });
  });

  test('resolves an id once a later sync finds its track', async () => {
    const { getLookup, library, syncCatalog } = await startLibrary({
      tracks: [],
    });
    await library.importEntries(
      { tracks: [importedTrack], playlists: [] },
      ignoreChanges,
    );

    await syncCatalog({ tracks: testTracks });

    expect(getLookup().getTrack('old')?.id).toBe('A');
  });

  test('resolves a playlist by name once a later sync finds it', async () => {
    const { getLookup, library, syncCatalog } = await startLibrary();
    const playlists = [{ id: 'old', name: 'climb ', trackIds: [] }];
    await library.importEntries({ tracks: [], playlists }, ignoreChanges);

    await syncCatalog({ playlists: [climb] });

    expect(getLookup().getPlaylist('old')).toEqual(climb);
  });

  test('keeps a playlist match after the playlist is renamed', async () => {
    const { getLookup, library, syncCatalog } = await startLibrary({
      playlists: [climb],
    });
    const playlists = [{ ...climb, id: 'old' }];
    await library.importEntries({ tracks: [], playlists }, ignoreChanges);

    await syncCatalog({ playlists: [{ ...climb, name: 'Hills' }] });

    expect(getLookup().getPlaylist('old')?.name).toBe('Hills');
  });

  test('keeps a track match after the track is retitled', async () => {
    const { getLookup, library, syncCatalog } = await startLibrary();
    await library.importEntries(
      { tracks: [importedTrack], playlists: [] },
      ignoreChanges,
    );

    await syncCatalog({ tracks: [createTestTrack('A', { title: 'Renamed' })] });

    expect(getLookup().getTrack('old')?.title).toBe('Renamed');
  });

  test('does not replace a track that the library has', async () => {
    const { getLookup, library } = await startLibrary();
    const tracks = [createTestTrack('A', { title: 'Outdated' })];

    await library.importEntries({ tracks, playlists: [] }, ignoreChanges);

    expect(getLookup().getTrack('A')).toEqual(createTestTrack('A'));
  });

  test('counts the ids that this library lacks', async () => {
    const { library } = await startLibrary();
    const tracks = [importedTrack, createTestTrack('B')];

    const counts = await library.importEntries(
      { tracks, playlists: [] },
      ignoreChanges,
    );

    expect(counts).toEqual({ importedCount: 2, missingIdCount: 1 });
  });

  test('rejects if the write fails', async () => {
    const { library, services } = await startLibrary();
    services.keyValueStore.failWrites(key => key.startsWith('library/'));

    await expect(
      library.importEntries(
        { tracks: [importedTrack], playlists: [] },
        ignoreChanges,
      ),
    ).rejects.toThrow('library/tracks/0');
  });
});
