import fc from 'fast-check';

import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import type { LibraryLookup } from '../../library/models/track';
import { runInSlices } from '../../utils/timeSlices';
import { decodeBackupFile, encodeBackupFile } from '../models/backupFile';
import { defaultBackupSettings } from '../models/backupSettings';
import { parseSnapshot } from '../models/parseSnapshot';
import { serializeSnapshot } from '../models/serializeSnapshot';
import { collectLibraryEntries, type Snapshot } from '../models/snapshot';

const key = new Uint8Array(32).fill(1);
const nonce = new Uint8Array(24).fill(2);

const createSnapshot = (overrides: Partial<Snapshot>): Snapshot => ({
  settings: defaultBackupSettings,
  tracks: [createTestTrack('A')],
  playlists: [],
  sessions: [],
  runs: [],
  diagnosticEvents: [],
  ...overrides,
});

const serializeToText = async (snapshot: Snapshot) =>
  new TextDecoder().decode(await runInSlices(serializeSnapshot(snapshot)));

const parseText = (text: string) =>
  runInSlices(parseSnapshot(new TextEncoder().encode(text)));

async function serializeList(snapshot: Snapshot, listName: string) {
  const entries: [string, unknown][] = JSON.parse(
    await serializeToText(snapshot),
  );
  return entries
    .filter(([name]) => name === listName)
    .map(([, record]) => record);
}

describe('the backup file', () => {
  const names = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({
      unit: fc.constantFrom('\n', '\u2028', '\ud83d', '\u0301', '🏃‍♀️', '"'),
    }),
  );
  const plays = fc.record({
    track: names.map(title => createTestTrack('A', { title })),
    playedSec: fc.double({ min: 0, max: 9999, noNaN: true }),
    skipped: fc.boolean(),
    unavailable: fc.boolean(),
    estimated: fc.boolean(),
  });
  const runs = fc
    .array(fc.record({ name: names, plays: fc.array(plays) }), { minLength: 1 })
    .map(blocks => createTestRun(blocks));

  test('decodes to the encoded snapshot', async () => {
    await fc.assert(
      fc.asyncProperty(runs, names, async (run, name) => {
        const snapshot = createSnapshot({
          runs: [run],
          sessions: [createTestSession([{ name }])],
          playlists: [{ id: 'playlist', name, trackIds: ['A'] }],
        });

        const file = await runInSlices(encodeBackupFile(snapshot, key, nonce));

        expect(await runInSlices(decodeBackupFile(file, key))).toEqual(
          snapshot,
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test('does not decode with another key', async () => {
    const snapshot = createSnapshot({});
    const file = await runInSlices(encodeBackupFile(snapshot, key, nonce));

    await expect(
      runInSlices(decodeBackupFile(file, new Uint8Array(32))),
    ).rejects.toThrow('invalid tag');
  });
});

describe('the serialized snapshot', () => {
  const runs = [createTestRun([{ plays: ['A', 'B', 'A', 'B'] }])];

  test('stores each distinct track once', async () => {
    const tracks = await serializeList(createSnapshot({ runs }), 'tracks');

    expect(tracks).toEqual([createTestTrack('A'), createTestTrack('B')]);
  });

  test('stores the equal blocks of two runs once', async () => {
    const snapshot = createSnapshot({ runs: [...runs, ...runs] });

    expect(await serializeList(snapshot, 'blockLists')).toEqual([
      runs[0]?.blocks,
    ]);
  });

  test('is refused if a play event refers to a missing track', async () => {
    const text = await serializeToText(createSnapshot({ runs }));

    await expect(
      parseText(text.replace(/,\["tracks".*\n/, '')),
    ).rejects.toThrow('index must be below 1, received 1');
  });

  test('is refused if one record is invalid', async () => {
    const text = await serializeToText(createSnapshot({ runs }));

    await expect(
      parseText(text.replace(/\]$/, ',["sessions",{"id":"session"}]\n]')),
    ).rejects.toThrow('blocks');
  });
});

describe('collectLibraryEntries', () => {
  const lookup: LibraryLookup = {
    getTrack: id => createTestTrack(id === 'removed' ? 'match' : id),
    getPlaylist: id => ({ id, name: 'Playlist', trackIds: ['B', 'C'] }),
  };

  test('collects only what sessions and runs refer to', async () => {
    const session = createTestSession([
      { trackIds: ['A', 'B'] },
      { type: 'playlist', playlistId: 'playlist', trackIds: [] },
    ]);
    const run = createTestRun([{ plays: ['A', 'D'] }]);

    const entries = await runInSlices(
      collectLibraryEntries([session], [run], lookup),
    );

    expect(entries).toEqual({
      tracks: ['A', 'B', 'C', 'D'].map(id => createTestTrack(id)),
      playlists: [lookup.getPlaylist('playlist')],
    });
  });

  test('stores a matched track under the id that the session holds', async () => {
    const session = createTestSession([{ trackIds: ['removed'] }]);

    const { tracks } = await runInSlices(
      collectLibraryEntries([session], [], lookup),
    );

    expect(tracks).toEqual([{ ...createTestTrack('match'), id: 'removed' }]);
  });
});
