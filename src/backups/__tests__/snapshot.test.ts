import fc from 'fast-check';

import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { runRecordFormat } from '../../history/models/runRecord';
import type { LibraryLookup } from '../../library/models/track';
import { NewerVersionError } from '../../storage/recordFormat';
import { decodeBackupFile, encodeBackupFile } from '../models/backupFile';
import { defaultBackupSettings } from '../models/backupSettings';
import {
  collectLibraryEntries,
  getEntriesToImport,
} from '../models/libraryEntries';
import { parseSnapshot, type Snapshot } from '../models/snapshot';
import { packSnapshot, unpackSnapshot } from '../models/snapshotPacking';
import { runArbitrary, sessionArbitrary } from './snapshotArbitraries';

const key = new Uint8Array(32).fill(1);
const nonce = new Uint8Array(24).fill(2);

const createSnapshot = (overrides: Partial<Snapshot>): Snapshot => ({
  ...parseSnapshot({}),
  ...overrides,
});

describe('the backup file', () => {
  test('decodes to the encoded snapshot', () => {
    const snapshots = fc
      .record({
        sessions: fc.array(sessionArbitrary, { maxLength: 2 }),
        runs: fc.array(runArbitrary, { maxLength: 3 }),
      })
      .map(lists =>
        createSnapshot({
          ...lists,
          settings: [defaultBackupSettings],
          tracks: [createTestTrack('A')],
          playlists: [{ id: 'playlist', name: 'Cadence', trackIds: ['A'] }],
        }),
      );

    fc.assert(
      fc.property(snapshots, snapshot => {
        const fileText = encodeBackupFile(snapshot, key, nonce);

        expect(decodeBackupFile(fileText, key)).toEqual(snapshot);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('does not decode with another key', () => {
    const fileText = encodeBackupFile(createSnapshot({}), key, nonce);

    expect(() => decodeBackupFile(fileText, new Uint8Array(32))).toThrow(
      /^corrupted/,
    );
  });

  test('does not decode with a lowered schemaVersion', () => {
    const file = JSON.parse(encodeBackupFile(createSnapshot({}), key, nonce));

    expect(() =>
      decodeBackupFile(JSON.stringify({ ...file, schemaVersion: 1 }), key),
    ).toThrow('invalid tag');
  });

  test('is refused above 32 MB before it is encrypted', () => {
    const name = 'A'.repeat(24 * 1024 * 1024);
    const snapshot = createSnapshot({
      playlists: [{ id: 'playlist', name, trackIds: [] }],
    });
    const keyThatFailsEncryption = new Uint8Array(0);

    expect(() =>
      encodeBackupFile(snapshot, keyThatFailsEncryption, nonce),
    ).toThrow(/^tooLarge/);
  });
});

describe('a packed snapshot', () => {
  const run = createTestRun([{ plays: ['A', 'B', 'A', 'B'] }]);

  test('holds a track once, however often it played', () => {
    const json = JSON.stringify(packSnapshot(createSnapshot({ runs: [run] })));

    expect(json.match(/Song A/g)).toHaveLength(1);
  });

  test('holds the equal blocks of two runs once', () => {
    const json = JSON.stringify(
      packSnapshot(createSnapshot({ runs: [run, run] })),
    );

    expect(json.match(/Block 1/g)).toHaveLength(1);
  });

  test('keeps a field that the packing does not know', () => {
    const playEvents = run.playEvents.map(event => ({ ...event, rating: 5 }));
    const runs = [{ ...run, playEvents }];

    const lists = unpackSnapshot(packSnapshot(createSnapshot({ runs })));

    expect(lists.runs).toEqual({
      version: runRecordFormat.version,
      records: runs,
    });
  });

  test('is refused if a play event refers to a missing track', () => {
    const packed = packSnapshot(createSnapshot({ runs: [run] }));
    const sharedValues = packed.sharedValues.slice(0, -1);

    expect(() =>
      parseSnapshot(unpackSnapshot({ ...packed, sharedValues })),
    ).toThrow('track');
  });
});

describe('parseSnapshot', () => {
  test('migrates each list from its own version', () => {
    const settings = {
      backupsEnabled: false,
      lastBackupAt: null,
      lastBackupChecksum: null,
    };
    const sessions = [createTestSession([{ effort: 'max' }])];

    const snapshot = parseSnapshot({
      settings: { version: 1, records: [settings] },
      sessions: { version: 2, records: sessions },
    });

    expect(snapshot).toMatchObject({
      settings: [defaultBackupSettings],
      sessions,
    });
  });

  test('reads a list that the backup lacks as empty', () => {
    expect(parseSnapshot({}).playlists).toEqual([]);
  });

  test('refuses an invalid record', () => {
    const sessions = { version: 2, records: [{ id: 'session' }] };

    expect(() => parseSnapshot({ sessions })).toThrow('blocks');
  });

  test('refuses a list of a newer version', () => {
    const sessions = { version: 99, records: [{}] };

    expect(() => parseSnapshot({ sessions })).toThrow(NewerVersionError);
  });

  test('refuses an unknown list instead of dropping its records', () => {
    const medals = { version: 1, records: [{}] };

    expect(() => parseSnapshot({ medals })).toThrow(/^newerVersion/);
  });
});

describe('library entries', () => {
  const lookup: LibraryLookup = {
    getTrack: id => createTestTrack(id === 'removed' ? 'match' : id),
    getPlaylist: id => ({ id, name: 'Playlist', trackIds: ['B', 'C'] }),
  };

  test('are only those that sessions refer to', () => {
    const session = createTestSession([
      { trackIds: ['A', 'B'] },
      { type: 'playlist', playlistId: 'playlist', trackIds: [] },
    ]);

    expect(collectLibraryEntries([session], lookup)).toEqual({
      tracks: ['A', 'B', 'C'].map(id => createTestTrack(id)),
      playlists: [lookup.getPlaylist('playlist')],
    });
  });

  test('hold a matched track under the id that the session has', () => {
    const session = createTestSession([{ trackIds: ['removed'] }]);

    expect(collectLibraryEntries([session], lookup).tracks).toEqual([
      { ...createTestTrack('match'), id: 'removed' },
    ]);
  });

  test('are imported together with the tracks of the runs', () => {
    const snapshot = createSnapshot({
      tracks: [createTestTrack('A')],
      runs: [createTestRun([{ plays: ['D'] }])],
    });

    expect(getEntriesToImport(snapshot).tracks.map(({ id }) => id)).toEqual([
      'A',
      'D',
    ]);
  });
});
