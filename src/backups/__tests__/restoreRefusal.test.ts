import {
  createRestoreScenario,
  localData,
  type RestoreScenario,
} from './restoreScenario';
import {
  createPendingPromise,
  getToast,
  readUserData,
  type TestPhone,
} from './testBackupService';

let scenario: RestoreScenario;
let phone: TestPhone;
let localSecret: Uint8Array | null;

beforeEach(async () => {
  scenario = await createRestoreScenario();
  phone = await scenario.startTargetPhone();
  localSecret = await phone.backups.getSecret();
});

const restoreBackup = () =>
  phone.backups.restoreBackup(scenario.secret, scenario.backupId);

function modifyDownload(modifyFile: (file: Record<string, string>) => object) {
  scenario.service.interceptTransfers(async forwardRequest => {
    const { status, body } = await forwardRequest();
    return { status, body: JSON.stringify(modifyFile(JSON.parse(body))) };
  });
}

async function expectUnchangedPhone() {
  expect(await readUserData(phone)).toMatchObject({
    sessions: [{ id: 'local' }],
    runs: localData.runs,
  });
  expect(await phone.backups.getSecret()).toEqual(localSecret);
}

async function expectRefusal(expectedText: string) {
  await restoreBackup();

  expect(getToast(phone)).toEqual({
    kind: 'error',
    text: expect.stringContaining(expectedText),
  });
  await expectUnchangedPhone();
}

describe('a restore is refused, and changes neither the data nor the secret,', () => {
  test('for a modified ciphertext', async () => {
    modifyDownload(file => {
      const bytes = Buffer.from(file.ciphertext!, 'base64');
      bytes[100]! ^= 1;
      return { ...file, ciphertext: bytes.toString('base64') };
    });

    await expectRefusal('That backup is damaged');
  });

  test('for a newer schemaVersion', async () => {
    modifyDownload(file => ({ ...file, schemaVersion: 99 }));

    await expectRefusal('Update Splitbeat');
  });

  test('for a failed keychain write', async () => {
    phone.services.secretStore.setSecret = () =>
      Promise.reject(new Error('locked'));

    await expectRefusal('recovery code');
  });

  test('for a backup that is no longer stored', async () => {
    await scenario.sourcePhone.backups.deleteStoredBackups();

    await expectRefusal('no longer stored');
  });

  test('during a run', async () => {
    await phone.playback.startSession('local');

    await expectRefusal('End your run');
  });

  test('if a run starts during the download', async () => {
    scenario.service.interceptTransfers(async forwardRequest => {
      await phone.playback.startSession('local');
      return forwardRequest();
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

describe('a cancelled restore', () => {
  test('changes nothing', async () => {
    scenario.service.interceptTransfers(() => {
      phone.backups.cancelRestore();
      return createPendingPromise();
    });

    expect(await restoreBackup()).toBe('cancelled');
    await expectUnchangedPhone();
  });

  test('ends at once while it waits for a backup', () => {
    void phone.backups.backUpNow();
    void restoreBackup();

    phone.backups.cancelRestore();

    expect(phone.backups.store.getState().progressByKind.restore).toBeNull();
  });

  test('can be started again at once', async () => {
    void restoreBackup();
    phone.backups.cancelRestore();

    expect(await restoreBackup()).toBe('restored');
  });
});
