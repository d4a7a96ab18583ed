import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import {
  createSkippedPlay,
  createTestRun,
  createUnavailablePlay,
} from '../../../dev/testing/testRuns';
import {
  createBackup,
  createTestBackupService,
  getToast,
  readUserData,
  startEnabledPhone,
  type TestBackupService,
} from './testBackupService';

const catalog = {
  tracks: testTracks,
  playlists: [{ id: 'playlist', name: 'Cadence', trackIds: ['C', 'D'] }],
};
const backedUpData = {
  sessions: [
    createTestSession([
      { trackIds: ['A', 'B'] },
      { type: 'playlist', playlistId: 'playlist', trackIds: [] },
    ]),
  ],
  runs: [
    createTestRun([
      { plays: ['A', createSkippedPlay('B', 12.5)] },
      { plays: [createUnavailablePlay('C'), 'D'] },
    ]),
  ],
};
const localData = {
  sessions: [createTestSession([{}], { id: 'local', name: 'Leg Day' })],
  runs: [createTestRun(undefined, { id: 'local-run' })],
};

// Written at times that vary, which would shift the indexes of a restore's writes.
const BACKGROUND_KEY_PATTERN = /^(library\/index|device|user\/initial)\//;

let service: TestBackupService;
let secret: Uint8Array;
let backupId: string;
let sourcePhone: Awaited<ReturnType<typeof startEnabledPhone>>;

/** Another phone, with its own data and secret, and a library that differs from the backup's. */
const startTargetPhone = () =>
  startEnabledPhone(service, localData, { seed: 2 });

function modifyDownload(modifyFile: (file: Record<string, string>) => object) {
  service.interceptRequests(async sendRequest => {
    const file = await (await sendRequest()).json();
    return new Response(JSON.stringify(modifyFile(file)));
  });
}

beforeEach(async () => {
  service = createTestBackupService();
  sourcePhone = await startEnabledPhone(service, backedUpData, { catalog });
  ({ secret, backupId } = await createBackup(sourcePhone));
});

describe('a successful restore', () => {
  test('replaces the sessions and runs, also after a relaunch', async () => {
    const phone = await startTargetPhone();

    await phone.backups.restoreBackup(secret, backupId);

    expect(await readUserData(phone)).toEqual(backedUpData);
    const relaunchedPhone = await startTestModules(phone.services);
    expect(await readUserData(relaunchedPhone)).toEqual(backedUpData);
  });

  test('restores the diagnostics timeline', async () => {
    sourcePhone.diagnostics.logEvent('watch', 'Watch connected');
    const expectedEvents = await sourcePhone.diagnostics.readAllEvents();
    const backup = await createBackup(sourcePhone);
    const phone = await startTargetPhone();

    await phone.backups.restoreBackup(secret, backup.backupId);

    expect(await phone.diagnostics.readAllEvents()).toEqual(
      expect.arrayContaining(expectedEvents),
    );
  });

  test('logs how many songs this library lacks', async () => {
    const phone = await startTargetPhone();

    await phone.backups.restoreBackup(secret, backupId);

    expect(await phone.diagnostics.readAllEvents()).toContainEqual(
      expect.objectContaining({
        message: 'Restored songs matched',
        context: { importedCount: 4, missingIdCount: 0 },
      }),
    );
  });

  test('D1: recovers from an invalid generation pointer', async () => {
    const services = service.createPhoneServices({ seed: 2 });
    services.keyValueStore.items.set('user/generation', '{');
    const phone = await startTestModules(services);

    await phone.backups.restoreBackup(secret, backupId);

    expect(await readUserData(phone)).toEqual(backedUpData);
  });

  test('adopts the recovery code', async () => {
    const phone = await startTargetPhone();

    await phone.backups.restoreBackup(secret, backupId);

    expect(await phone.backups.getSecret()).toEqual(secret);
  });

  test('publishes the restored sessions to the watch', async () => {
    const phone = await startTargetPhone();

    await phone.backups.restoreBackup(secret, backupId);
    await phone.services.clock.advanceBy(5000);

    const watchState = phone.services.watchBridge.publishedStates.at(-1);
    expect(watchState).toContain('Tuesday Tempo');
    expect(watchState).not.toContain('Leg Day');
  });

  test('matches tracks with other ids by title, artist and duration', async () => {
    const tracks = testTracks.map(track => ({
      ...track,
      id: `new-${track.id}`,
    }));
    const { backups, library } = await startTestModules(
      service.createPhoneServices({ catalog: { tracks, playlists: [] } }),
    );

    await backups.restoreBackup(secret, backupId);

    expect(library.store.getState().lookup.getTrack('B')).toMatchObject({
      id: 'new-B',
      playable: true,
    });
  });
});

describe('a refused restore changes neither the data nor the secret', () => {
  let phone: Awaited<ReturnType<typeof startTargetPhone>>;
  let localSecret: Uint8Array | null;

  beforeEach(async () => {
    phone = await startTargetPhone();
    localSecret = await phone.backups.getSecret();
  });

  async function expectRefusal(expectedText: string) {
    expect(await phone.backups.restoreBackup(secret, backupId)).toBe(false);
    expect(getToast(phone)).toEqual({
      kind: 'error',
      text: expect.stringContaining(expectedText),
    });
    expect(await readUserData(phone)).toMatchObject({
      sessions: [{ id: 'local' }],
      runs: localData.runs,
    });
    expect(await phone.backups.getSecret()).toEqual(localSecret);
  }

  test('for a modified ciphertext', async () => {
    modifyDownload(file => {
      const bytes = Buffer.from(file.ciphertext!, 'base64');
      bytes[100]! ^= 1;
      return { ...file, ciphertext: bytes.toString('base64') };
    });

    await expectRefusal('That backup is damaged');
  });

  test('D2: for a newer schemaVersion', async () => {
    modifyDownload(file => ({ ...file, schemaVersion: 99 }));

    await expectRefusal('Update Splitbeat');
  });

  test('D2: for a failed keychain write', async () => {
    phone.services.secretStore.setSecret = () =>
      Promise.reject(new Error('locked'));

    await expectRefusal('recovery code');
  });

  test('for a backup that is no longer stored', async () => {
    for (let count = 0; count < 10; count += 1) {
      await sourcePhone.backups.backUpNow();
    }

    await expectRefusal('no longer stored');
  });

  test('during a run', async () => {
    await phone.playback.startSession('local');

    await expectRefusal('End your run');
  });

  test('if a run starts during the download', async () => {
    service.interceptRequests(async sendRequest => {
      await phone.playback.startSession('local');
      return sendRequest();
    });

    await expectRefusal('End your run');
  });

  test('if a run starts while the records are written', async () => {
    const { keyValueStore } = phone.services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = async (key, value) => {
      if (key.endsWith('/settings')) await phone.playback.startSession('local');
      return setItem(key, value);
    };

    await expectRefusal('End your run');
  });
});

test('Delete all data during a restore leaves no secret and no record', async () => {
  const phone = await startTargetPhone();
  const { importEntries } = phone.library;
  phone.library.importEntries = (entries, writeReferences) =>
    importEntries(entries, async idChanges => {
      await phone.deleteAllData();
      await writeReferences(idChanges);
    });

  await phone.backups.restoreBackup(secret, backupId);

  expect(await phone.backups.getSecret()).toBeNull();
  expect([...phone.services.keyValueStore.items.values()].join()).not.toContain(
    'Tuesday Tempo',
  );
});

test('D2: a restore in which any one write fails keeps the old data', async () => {
  const failedKeys: string[] = [];
  const refusedKeys: (string | undefined)[] = [];

  // Ends after the first restore that has fewer writes than `failingIndex`.
  for (
    let failingIndex = 0;
    failingIndex === failedKeys.length;
    failingIndex += 1
  ) {
    const phone = await startTargetPhone();
    await phone.services.clock.advanceBy(5000);
    const localSecret = await phone.backups.getSecret();
    let writeIndex = 0;
    phone.services.keyValueStore.failWrites(key => {
      if (BACKGROUND_KEY_PATTERN.test(key)) return false;
      const shouldFail = writeIndex++ === failingIndex;
      if (shouldFail) failedKeys.push(key);
      return shouldFail;
    });

    const isRestored = await phone.backups.restoreBackup(secret, backupId);

    phone.stop();
    phone.services.keyValueStore.failWrites(() => false);
    const relaunchedPhone = await startTestModules(phone.services);
    const storedData = await readUserData(relaunchedPhone);
    // A failed log entry or cleanup does not concern the restored records.
    if (isRestored) {
      expect(storedData).toEqual(backedUpData);
      continue;
    }
    refusedKeys.push(failedKeys[failingIndex]);
    expect(getToast(phone)?.text).toContain('Nothing was restored');
    expect(await readUserData(phone)).toEqual(localData);
    expect(storedData).toEqual(localData);
    expect(await phone.backups.getSecret()).toEqual(localSecret);
  }

  for (const keyPart of [
    'library/',
    '/sessions/',
    '/runs/',
    '/diagnostics/',
    '/settings',
    'user/generation',
  ]) {
    expect(refusedKeys).toContainEqual(expect.stringContaining(keyPart));
  }
});
