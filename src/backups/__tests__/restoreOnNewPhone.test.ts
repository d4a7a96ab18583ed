import type { Catalog } from '../../../dev/catalog';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { createAppModules, type AppModules } from '../../appModules';
import {
  createBackup,
  createTestBackupService,
  startEnabledPhone,
  type TestBackupService,
} from './testBackupService';

const SYNC_DELAY_MS = 1000;

/** Every phone has the same music, under ids that begin with `idPrefix`. */
const createCatalog = (idPrefix: string): Catalog => ({
  tracks: testTracks.map(track => ({ ...track, id: idPrefix + track.id })),
  playlists: [
    { id: `${idPrefix}cadence`, name: 'Cadence', trackIds: [`${idPrefix}C`] },
  ],
});

const backedUpData = {
  sessions: [
    createTestSession([{ trackIds: ['A', 'B'] }], { id: 'tracks' }),
    createTestSession(
      [{ type: 'playlist', playlistId: 'cadence', trackIds: [] }],
      { id: 'playlist' },
    ),
  ],
  runs: [createTestRun([{ plays: ['D', 'E'] }], { id: 'run' })],
};

const starts: [string, (phone: AppModules) => Promise<unknown>, string][] = [
  [
    'a session of picked tracks',
    phone => phone.playback.startSession('tracks'),
    'A',
  ],
  ['a playlist session', phone => phone.playback.startSession('playlist'), 'C'],
  ['a replay', phone => phone.playback.startReplay('run'), 'D'],
];

let service: TestBackupService;
let backup: Awaited<ReturnType<typeof createBackup>>;

const createNewPhoneServices = () =>
  service.createPhoneServices({ seed: 2, catalog: createCatalog('new-') });

const restoreBackup = (
  { backups }: AppModules,
  { secret, backupId } = backup,
) => backups.restoreBackup(secret, backupId);

const getFirstPlannedTrack = ({ playback }: AppModules) =>
  playback.store.getState().run?.plan.blocks[0]?.tracks[0]?.track;

beforeEach(async () => {
  service = createTestBackupService();
  backup = await createBackup(
    await startEnabledPhone(service, backedUpData, {
      catalog: createCatalog(''),
    }),
  );
});

describe.each(starts)('%s plays the ids of the new phone', (_, start, id) => {
  const expectedTrack = { id: `new-${id}`, playable: true };

  test('for a restore after the first sync', async () => {
    const phone = await startTestModules(createNewPhoneServices());
    await restoreBackup(phone);

    await start(phone);

    expect(getFirstPlannedTrack(phone)).toMatchObject(expectedTrack);
  });

  test('for a restore and a start during the first sync', async () => {
    const services = createNewPhoneServices();
    services.music.configure({ responseDelayMs: SYNC_DELAY_MS });
    const phone = createAppModules(services);
    await phone.start();
    await restoreBackup(phone);

    const startResult = start(phone);
    await services.clock.advanceBy(0);
    services.music.configure({ responseDelayMs: 0 });
    await services.clock.advanceBy(SYNC_DELAY_MS);
    await startResult;
    phone.stop();

    expect(getFirstPlannedTrack(phone)).toMatchObject(expectedTrack);
  });

  test('for a backup that a phone without the music made', async () => {
    const phoneWithoutMusic = await startTestModules(
      service.createPhoneServices({
        seed: 3,
        catalog: { tracks: [], playlists: [] },
      }),
    );
    await restoreBackup(phoneWithoutMusic);
    const phone = await startTestModules(createNewPhoneServices());
    await restoreBackup(phone, await createBackup(phoneWithoutMusic));

    await start(phone);

    expect(getFirstPlannedTrack(phone)).toMatchObject(expectedTrack);
  });
});

test('the first sync matches the tracks although a playlist is unreadable', async () => {
  const services = createNewPhoneServices();
  services.music.configure({ authorizationStatus: 'notDetermined' });
  services.music.getPlaylistTracks = () =>
    Promise.reject(new Error('The playlist is unreadable'));
  const phone = await startTestModules(services);
  await restoreBackup(phone);

  await phone.musicAccess.requestAuthorization();
  await phone.library.syncLibrary();

  expect(phone.library.store.getState().lookup.getTrack('A')?.id).toBe('new-A');
});

test('a backup has the tracks of an invalid library chunk', async () => {
  const oldPhone = await startEnabledPhone(service, backedUpData, {
    catalog: createCatalog(''),
  });
  oldPhone.stop();
  const { clock, keyValueStore, music } = oldPhone.services;
  keyValueStore.items.set('library/tracks/0', '{');
  music.configure({ responseDelayMs: SYNC_DELAY_MS });
  oldPhone.services.lifecycle.setForeground(false);
  const relaunchedPhone = createAppModules(oldPhone.services);
  await relaunchedPhone.start();
  const getBackupLookup = jest.spyOn(
    relaunchedPhone.library,
    'getBackupLookup',
  );
  const pendingBackup = createBackup(relaunchedPhone);
  // The sync must still be pending when the backup reads the library.
  await waitUntil(() => getBackupLookup.mock.calls.length > 0);
  music.configure({ responseDelayMs: 0 });
  await clock.advanceBy(SYNC_DELAY_MS);
  const phone = await startTestModules(createNewPhoneServices());

  await restoreBackup(phone, await pendingBackup);

  relaunchedPhone.stop();
  expect(phone.library.store.getState().lookup.getTrack('A')?.id).toBe('new-A');
});

test('a restore alone starts no automatic backup', async () => {
  const services = createNewPhoneServices();
  const phone = await startTestModules(services);
  await restoreBackup(phone);
  services.lifecycle.setForeground(false);
  services.clock.jumpBy(2 * 24 * 60 * 60 * 1000);

  services.lifecycle.setForeground(true);
  await services.clock.advanceBy(0);

  expect(phone.backups.store.getState().progressByKind.backup).toBeNull();
  expect(service.countUploads()).toBe(1);
});
