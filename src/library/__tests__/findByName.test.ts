import type { Catalog } from '../../../dev/catalog';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';

const original = createTestTrack('original', {
  title: 'Déjà Vu',
  artist: 'Halden',
});

async function startLibrary({
  tracks = [original],
  playlists = [],
}: Partial<Catalog> = {}) {
  const services = createTestServices({ catalog: { tracks, playlists } });
  return (await startTestModules(services)).library;
}

describe('findTrack', () => {
  test('ignores case, accents, spaces and 2 s of duration', async () => {
    const library = await startLibrary();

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
      const library = await startLibrary();

      expect(library.findTrack({ ...original, ...difference })).toBeUndefined();
    },
  );

  test('prefers the copy on the same album', async () => {
    const compilationCopy = { ...original, id: 'copy', album: 'Hits' };
    const library = await startLibrary({ tracks: [compilationCopy, original] });

    expect(library.findTrack(original)?.id).toBe('original');
  });
});

describe('findPlaylist', () => {
  const playlists = [
    { id: 'short', name: 'Long Run', trackIds: ['original'] },
    {
      id: 'long',
      name: 'Long Run',
      trackIds: ['original', 'original', 'original'],
    },
  ];

  test('takes the longest playlist of that name', async () => {
    const library = await startLibrary({ playlists });

    expect(library.findPlaylist(' long  run')?.id).toBe('long');
  });

  test('takes the playlist that is closest to trackCount', async () => {
    const library = await startLibrary({ playlists });

    expect(library.findPlaylist('Long Run', 1)?.id).toBe('short');
  });
});
