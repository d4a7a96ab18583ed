import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { deriveBackupKeys } from '../models/backupKeys';
import {
  createBackup,
  createPendingPromise,
  createTestBackupService,
  getSettings,
  getToast,
  relaunchPhone,
  startEnabledPhone,
  type TestBackupService,
  type TestPhone,
} from './testBackupService';

const initialData = {
  sessions: [createTestSession([{ trackIds: ['A', 'B'] }])],
  runs: [createTestRun()],
};
let service: TestBackupService;
let phone: TestPhone;

beforeEach(async () => {
  service = createTestBackupService();
  phone = await startEnabledPhone(service, initialData);
});

test('nothing goes to the service until backups are enabled', async () => {
  const services = service.createPhoneServices();
  const { backups } = await startTestModules(services, initialData);

  await backups.backUpNow();

  expect(service.requests).toEqual([]);
});

describe('a backup', () => {
  test('stores bytes that contain no session name', async () => {
    const { secret, backupId } = await createBackup(phone);

    const { deviceBackupId } = deriveBackupKeys(secret);
    const content = await service.store.findBackup(deviceBackupId, backupId);
    expect(content?.ciphertext.length).toBeGreaterThan(500);
    expect(content?.ciphertext.includes('Tuesday')).toBe(false);
  });

  test('uses a new nonce each time', async () => {
    await phone.backups.backUpNow();
    await phone.backups.backUpNow();

    const nonces = service
      .getUploads()
      .map(({ body }) => JSON.parse(body!).nonce);
    expect(new Set(nonces).size).toBe(2);
  });

  test('writes the encrypted file on the phone', async () => {
    await phone.backups.backUpNow();

    expect([...phone.services.files.contentsByUri.values()]).toEqual([
      service.getUploads()[0]?.body,
    ]);
  });

  test('succeeds although the file cannot be written on the phone', async () => {
    phone.services.files.writeTextFile = () =>
      Promise.reject(new Error('The disk is full'));

    await phone.backups.backUpNow();

    expect(getToast(phone)?.text).toBe('Backup complete');
  });

  test('uploads once for a double tap', async () => {
    await Promise.all([phone.backups.backUpNow(), phone.backups.backUpNow()]);

    expect(service.countUploads()).toBe(1);
  });

  test('keeps its time across a relaunch', async () => {
    await phone.backups.backUpNow();

    expect(getSettings(await relaunchPhone(phone)).lastBackupAt).toBe(
      phone.services.clock.getNowMs(),
    );
  });

  test('uploads nothing if backups are turned off meanwhile', async () => {
    await Promise.all([
      phone.backups.backUpNow(),
      phone.backups.setBackupsEnabled(false),
    ]);

    expect(service.countUploads()).toBe(0);
  });

  test('fails after 15 s of silence, before any upload', async () => {
    service.interceptRequests(() => {
      void phone.services.clock.advanceBy(15_000);
      return createPendingPromise();
    });

    await phone.backups.backUpNow();

    expect(getToast(phone)?.text).toContain('within 15 seconds');
    expect(service.countUploads()).toBe(0);
  });
});

describe('a failure', () => {
  test('stays after a relaunch', async () => {
    await service.setFailing(true);
    await phone.backups.backUpNow();

    expect(getSettings(await relaunchPhone(phone)).failure).toMatchObject({
      userMessage: 'The backup service is unavailable. Try again later.',
    });
  });

  test('is cleared by a successful backup', async () => {
    await service.setFailing(true);
    await phone.backups.backUpNow();
    await service.setFailing(false);

    await phone.backups.backUpNow();

    expect(getSettings(phone).failure).toBeNull();
  });

  test('is shown although the phone cannot save it', async () => {
    await service.setFailing(true);
    phone.services.keyValueStore.failWrites(() => true);

    await phone.backups.backUpNow();

    expect(getSettings(phone).failure).not.toBeNull();
  });
});

describe('the secret', () => {
  test('stays the same when backups are turned off and on', async () => {
    const expectedSecret = await phone.backups.getSecret();

    await phone.backups.setBackupsEnabled(false);
    await phone.backups.setBackupsEnabled(true);

    expect(await phone.backups.getSecret()).toEqual(expectedSecret);
  });

  test('is kept if the keychain cannot be read', async () => {
    const { secretStore } = phone.services;
    const expectedSecrets = new Map(secretStore.secretsByKey);
    secretStore.getSecret = () => Promise.reject(new Error('locked'));

    await phone.backups.setBackupsEnabled(true);

    expect(secretStore.secretsByKey).toEqual(expectedSecrets);
    expect(getToast(phone)?.kind).toBe('error');
  });

  test('is not replaced silently on a phone that got the data without the keychain', async () => {
    phone.services.secretStore.secretsByKey.clear();

    await phone.backups.backUpNow();

    expect(await phone.backups.getSecret()).toBeNull();
    expect(getSettings(phone).failure?.userMessage).toContain(
      'no recovery code',
    );
  });

  test('has no last backup when it is new', async () => {
    await phone.backups.backUpNow();
    phone.services.secretStore.secretsByKey.clear();

    await phone.backups.setBackupsEnabled(true);

    expect(getSettings(phone).lastBackupAt).toBeNull();
  });
});

describe('deleting the stored backups', () => {
  test('empties the list', async () => {
    const { secret } = await createBackup(phone);

    await phone.backups.deleteStoredBackups();

    expect(await phone.backups.listBackups(secret)).toEqual([]);
  });

  test('turns backups off', async () => {
    await phone.backups.backUpNow();

    await phone.backups.deleteStoredBackups();

    expect(getSettings(phone)).toMatchObject({
      backupsEnabled: false,
      lastBackupAt: null,
    });
  });

  test('leaves backups on if the service fails', async () => {
    await service.setFailing(true);

    expect(await phone.backups.deleteStoredBackups()).toBe(false);
    expect(getSettings(phone).backupsEnabled).toBe(true);
  });

  test('keeps out an upload that reaches the service afterwards', async () => {
    const { secret } = await createBackup(phone);
    let deliverUpload;
    service.interceptTransfers(forwardRequest => {
      deliverUpload = forwardRequest;
      return createPendingPromise();
    });
    void phone.backups.backUpNow();
    await waitUntil(() => deliverUpload !== undefined);

    await phone.backups.deleteStoredBackups();
    await deliverUpload();

    expect(await phone.backups.listBackups(secret)).toEqual([]);
  });

  test('allows a backup once backups are on again', async () => {
    await phone.backups.deleteStoredBackups();
    await phone.backups.setBackupsEnabled(true);

    await phone.backups.backUpNow();

    expect(getToast(phone)?.text).toBe('Backup complete');
  });

  test('cancels a backup that starts meanwhile', async () => {
    await Promise.all([
      phone.backups.deleteStoredBackups(),
      phone.backups.backUpNow(),
    ]);

    expect(service.countUploads()).toBe(0);
  });
});
