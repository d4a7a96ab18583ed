import { testTracks } from '../../../dev/testing/testData';
import { startLibrary } from './libraryTestSteps';

const climb = { id: 'climb', name: 'Climb', trackIds: ['B', 'A', 'B'] };

describe('refreshPlaylist', () => {
  test('caches the current tracks', async () => {
    const { getLookup, library, services } = await startLibrary({
      playlists: [climb],
    });
    const playlists = [{ ...climb, trackIds: ['C'] }];
    services.music.setCatalog({ tracks: testTracks, playlists });

    await library.refreshPlaylist('climb');

    expect(getLookup().getPlaylist('climb')?.trackIds).toEqual(['C']);
  });

  test('removes a playlist that the service has deleted', async () => {
    const { getLookup, library, services } = await startLibrary({
      playlists: [climb],
    });
    services.music.setCatalog({ tracks: testTracks, playlists: [] });

    await library.refreshPlaylist('climb');

    expect(getLookup().getPlaylist('climb')).toBeUndefined();
  });

  test.each([
    ['no playlist', []],
    ['an empty playlist', [{ ...climb, trackIds: [] }]],
  ])(
    'keeps the playlist when a library without tracks answers with %s',
    async (_, playlists) => {
      const { getLookup, library, services } = await startLibrary({
        playlists: [climb],
      });
      services.music.setCatalog({ tracks: [], playlists });

      await library.refreshPlaylist('climb');

      expect(getLookup().getPlaylist('climb')).toEqual(climb);
    },
  );

  test('keeps a deleted playlist for backups', async () => {
    const { library, services } = await startLibrary({ playlists: [climb] });
    services.music.setCatalog({ tracks: testTracks, playlists: [] });

    await library.refreshPlaylist('climb');

    expect((await library.getBackupLookup()).getPlaylist('climb')).toEqual(
      climb,
    );
  });

  test('keeps the cached tracks after a timeout of 3 s', async () => {
    const { getLookup, library, services } = await startLibrary({
      playlists: [climb],
    });
    services.music.configure({ responseDelayMs: 10_000 });

    const refresh = library.refreshPlaylist('climb');
    await services.clock.advanceBy(3_000);
    await refresh;

    expect(getLookup().getPlaylist('climb')).toEqual(climb);
  });
});
