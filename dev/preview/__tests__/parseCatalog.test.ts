import { parseCatalog } from '../parseCatalog';

const track = { id: 'A', title: '', artist: '', album: '', durationSec: 240 };

const parseTracks = (tracks: unknown[]) =>
  parseCatalog(JSON.stringify({ tracks, playlists: [] }));

test('ignores fields that the catalog format lacks', () => {
  expect(parseTracks([{ ...track, bpm: 170 }]).tracks).toEqual([track]);
});

test('rejects text that is not JSON', () => {
  expect(() => parseCatalog('title,artist')).toThrow('not valid JSON');
});

test('names the first invalid field', () => {
  expect(() => parseTracks([track, { ...track, durationSec: '4:00' }])).toThrow(
    'tracks[1].durationSec',
  );
});

test('names a duplicate track id', () => {
  expect(() => parseTracks([track, track])).toThrow(
    'the id "A" more than once',
  );
});
