import fc from 'fast-check';

import type { Catalog } from '../../../dev/catalog';
import { startTestModules } from '../../../dev/testing/startTestModules';
import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import type { AppModules } from '../../appModules';
import {
  createBackup,
  createTestBackupService,
  startEnabledPhone,
} from '../../backups/__tests__/testBackupService';
import { getBlockTracks } from '../../sessions/models/blockTracks';

/** Tracks A, B and C under `trackIds`, and the playlists Climb (C) and Sprint (B) under `playlistIds`. */
function createCatalog(trackIds: string, playlistIds = 'PQ'): Catalog {
  return {
    tracks: [...trackIds].map((id, index) => ({
      ...createTestTrack('ABC'.charAt(index)),
      id,
    })),
    playlists: [
      {
        id: playlistIds.charAt(0),
        name: 'Climb',
        trackIds: [trackIds.charAt(2)],
      },
      {
        id: playlistIds.charAt(1),
        name: 'Sprint',
        trackIds: [trackIds.charAt(1)],
      },
    ],
  };
}

const oldCatalog = createCatalog('ABC');
const sessions = [
  createTestSession([
    { trackIds: ['A', 'B'], startSecByTrackId: { A: 48 } },
    { type: 'playlist', playlistId: 'P', trackIds: [] },
  ]),
];

/** Each track of the session as `<title> as <id>`, or `<title> unplayable`. */
async function describeTracks({ library, sessions }: AppModules) {
  const session = await sessions.getSession('session');
  return session?.blocks
    .flatMap(block => getBlockTracks(block, library.store.getState().lookup))
    .map(({ id, playable, title }) =>
      playable ? `${title} as ${id}` : `${title} unplayable`,
    );
}

const describeExpectedTracks = (trackIds: string): string[] =>
  [...trackIds].map((id, index) => `Song ${'ABC'[index]} as ${id}`);

async function startOldPhone() {
  const services = createTestServices({ catalog: oldCatalog });
  const phone = await startTestModules(services, { sessions });
  function syncCatalog(catalog: Catalog): Promise<void> {
    services.music.setCatalog(catalog);
    return phone.library.syncLibrary();
  }
  return { phone, services, syncCatalog };
}

async function changeIdsOnSamePhone(catalog: Catalog) {
  const { phone, syncCatalog } = await startOldPhone();
  await syncCatalog(catalog);
  return phone;
}

async function launchOnCopiedStorage(catalog: Catalog) {
  const { phone, services } = await startOldPhone();
  phone.stop();
  const newServices = createTestServices({ catalog, seed: 2 });
  services.keyValueStore.items.forEach((value, key) =>
    newServices.keyValueStore.items.set(key, value),
  );
  return startTestModules(newServices);
}

async function restoreOnNewPhone(catalog: Catalog) {
  const service = createTestBackupService();
  const { secret, backupId } = await createBackup(
    await startEnabledPhone(service, { sessions }, { catalog: oldCatalog }),
  );
  const phone = await startTestModules(
    service.createPhoneServices({ catalog, seed: 2 }),
  );
  await phone.backups.restoreBackup(secret, backupId);
  return phone;
}

describe.each([
  ['ids change on the same phone', changeIdsOnSamePhone],
  ['a launch on copied storage', launchOnCopiedStorage],
  ['a restore on a new phone', restoreOnNewPhone],
])('after %s', (_, startPhone) => {
  test('a session finds its music under new ids', async () => {
    const phone = await startPhone(createCatalog('XYZ', 'RS'));

    expect(await describeTracks(phone)).toEqual(describeExpectedTracks('XYZ'));
  });

  test('a session finds its music when its ids name other music', async () => {
    const phone = await startPhone(createCatalog('BCA', 'QP'));

    expect(await describeTracks(phone)).toEqual(describeExpectedTracks('BCA'));
  });

  test('a track that the library lacks does not become the track with its id', async () => {
    const otherTrack = { ...createTestTrack('Z'), id: 'A' };
    const tracks = oldCatalog.tracks.with(0, otherTrack);

    const phone = await startPhone({ ...oldCatalog, tracks });

    expect(await describeTracks(phone)).toContain('Song A unplayable');
  });

  test('a retitled track stays in its session', async () => {
    const retitledTrack = createTestTrack('A', { title: 'Anthem' });
    const tracks = oldCatalog.tracks.with(0, retitledTrack);

    const phone = await startPhone({ ...oldCatalog, tracks });

    expect(await describeTracks(phone)).toContain('Anthem as A');
  });

  test('a renamed playlist stays in its session', async () => {
    const playlists = [{ id: 'P', name: 'Hills', trackIds: ['C', 'A'] }];

    const phone = await startPhone({ ...oldCatalog, playlists });

    expect((await describeTracks(phone))?.slice(2)).toEqual([
      'Song C as C',
      'Song A as A',
    ]);
  });

  test('a start position stays with its track', async () => {
    const phone = await startPhone(createCatalog('BCA'));

    const [block] = (await phone.sessions.getSession('session'))?.blocks ?? [];

    expect(block?.startSecByTrackId).toEqual({ [`${block?.trackIds[0]}`]: 48 });
  });

  test('a newly picked track is not taken for the earlier track with its id', async () => {
    const { library } = await startPhone(createCatalog('BCA'));

    const [trackId = ''] = await library.addTracks([
      { ...createTestTrack('C'), id: 'A' },
    ]);

    expect(library.store.getState().lookup.getTrack(trackId)?.title).toBe(
      'Song C',
    );
  });

  test('a recorded track resolves to its recording', async () => {
    const { library } = await startPhone(createCatalog('BCA'));

    expect(library.resolveTrack(createTestTrack('A')).id).toBe('B');
  });
});

test('a recorded track that the library lacks loses an id that names another track', async () => {
  const { phone } = await startOldPhone();

  const track = phone.library.resolveTrack({
    ...createTestTrack('Z'),
    id: 'A',
  });

  expect(track).toMatchObject({ title: 'Song Z', playable: false });
  expect(track.id).not.toBe('A');
});

test('a track that was picked before its id changed stays that track', async () => {
  const { library } = await changeIdsOnSamePhone(createCatalog('BCA'));

  const [trackId = ''] = await library.addTracks([createTestTrack('A')]);

  expect(library.store.getState().lookup.getTrack(trackId)?.title).toBe(
    'Song A',
  );
});

test.each(['library/tracks/', 'library/playlists/', '/sessions/'])(
  'the next launch completes a change during which writes to %s failed',
  async keyPart => {
    const { phone, services, syncCatalog } = await startOldPhone();
    services.keyValueStore.failWrites(key => key.includes(keyPart));
    await syncCatalog(createCatalog('BCA', 'QP'));
    expect(phone.library.store.getState().syncStatus).toBe('failed');
    phone.stop();
    services.keyValueStore.failWrites(() => false);

    const relaunchedPhone = await startTestModules(services);

    expect(await describeTracks(relaunchedPhone)).toEqual(
      describeExpectedTracks('BCA'),
    );
  },
);

test('a run that starts while a sync replaces the ids plays the right track', async () => {
  const { phone, services, syncCatalog } = await startOldPhone();
  const tracksOnly = createTestSession([{ trackIds: ['A'] }], { id: 'tracks' });
  await phone.sessions.saveSession(tracksOnly);
  services.music.configure({ responseDelayMs: 1_000 });
  void syncCatalog(createCatalog('XYZ'));
  await services.clock.advanceBy(1_000);
  services.music.configure({ responseDelayMs: 0 });

  const start = phone.playback.startSession('tracks');
  await services.clock.advanceBy(2_000);
  await start;

  expect(services.music.getCurrentTrack()?.title).toBe('Song A');
});

test('a session keeps its music through any series of id changes', async () => {
  const createIds = (characters: string, count: number) =>
    fc
      .shuffledSubarray([...characters], { minLength: count, maxLength: count })
      .map(ids => ids.join(''));
  const idSeries = fc.array(
    fc.tuple(createIds('ABCD', 3), createIds('PQR', 2)),
    { maxLength: 6 },
  );

  await fc.assert(
    fc.asyncProperty(idSeries, async series => {
      const { phone, syncCatalog } = await startOldPhone();
      for (const [trackIds, playlistIds] of series) {
        await syncCatalog(createCatalog(trackIds, playlistIds));

        expect(await describeTracks(phone)).toEqual(
          describeExpectedTracks(trackIds),
        );
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
