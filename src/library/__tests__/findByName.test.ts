import { createTestTrack } from '../../../dev/testing/testData';
import { startLibrary } from './libraryTestSteps';

const original = createTestTrack('original', {
  title: 'Déjà Vu',
  artist: 'Halden',
});

describe('findTrack', () => {
  test('ignores case, accents, spaces and 2 s of duration', async () => {
    const { library } = await startLibrary({ tracks: [original] });

    const track = library.findTrack({
      title: ' deja  VU',
      artist: 'HALDEN',
      album: '',
      durationSec: 242,
    });

    expect(track).toEqual(original);
  });

  test.each([{ title: 'Déjà' }, { artist: 'Okto' }, { durationSec: 243 }])(
    'finds nothing for the difference %o',
    async difference => {
      const { library } = await startLibrary({ tracks: [original] });

      expect(library.findTrack({ ...original, ...difference })).toBeUndefined();
    },
  );

  test('prefers the copy on the same album', async () => {
    const compilationCopy = { ...original, id: 'copy', album: 'Hits' };
    const { library } = await startLibrary({
      tracks: [compilationCopy, original],
    });

    expect(library.findTrack(original)?.id).toBe('original');
  });
});

describe('findPlaylist', () => {
  const playlists = [
    { id: 'short', name: 'Long Run', trackIds: ['A'] },
    {
      id: 'long',
      name: 'Long Run',
      trackIds: ['A', 'B', 'C'],
    },
  ];

  test('takes the longest playlist of that name', async () => {
    const { library } = await startLibrary({ playlists });

    expect(library.findPlaylist(' long  run')?.id).toBe('long');
  });

  test('takes the playlist that is closest to trackCount', async () => {
    const { library } = await startLibrary({ playlists });

    expect(library.findPlaylist('Long Run', 1)?.id).toBe('short');
  });
});
