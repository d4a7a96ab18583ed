import { waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { deriveBackupKeys } from '../models/backupKeys';
import {
  createBackup,
  createTestBackupService,
  getToast,
  startEnabledPhone,
  type TestBackupService,
} from './testBackupService';

type Phone = Awaited<ReturnType<typeof startEnabledPhone>>;

const initialData = {
  sessions: [createTestSession([{ trackIds: ['A', 'B'] }])],
  runs: [createTestRun()],
};
let service: TestBackupService;

beforeEach(() => {
  service = createTestBackupService();
});

/** Resolves once a backup that a trigger has just started is over. */
async function waitUntilIdle({
  backups,
  services,
}: Pick<Phone, 'backups' | 'services'>) {
  await services.clock.advanceBy(0);
  await waitFor(() => expect(backups.store.getState().backupStep).toBeNull());
}

async function returnToForeground(phone: Pick<Phone, 'backups' | 'services'>) {
  phone.services.lifecycle.setForeground(false);
  phone.services.lifecycle.setForeground(true);
  await waitUntilIdle(phone);
}

test('nothing leaves the phone until backups are enabled', async () => {
  const services = service.createPhoneServices();
  const { backups } = await startTestModules(services, initialData);

  await backups.backUpNow();
  await returnToForeground({ backups, services });

  expect(service.fetch).not.toHaveBeenCalled();
});

test('backups stay off if all data is deleted while they are turned on', async () => {
  const services = service.createPhoneServices();
  const { backups, deleteAllData } = await startTestModules(services);
  const { setSecret } = services.secretStore;
  services.secretStore.setSecret = async (key, value) => {
    await new Promise<void>(resolve => services.clock.setTimeout(resolve, 100));
    return setSecret(key, value);
  };

  const changes = [backups.setBackupsEnabled(true), deleteAllData()];
  await services.clock.advanceBy(100);
  await Promise.all(changes);

  expect(backups.store.getState().settings.backupsEnabled).toBe(false);
});

describe('a manual backup', () => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await startEnabledPhone(service, initialData);
  });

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

    const nonces = service.fetch.mock.calls.map(
      ([, { body }]) => JSON.parse(body as string).nonce,
    );
    expect(new Set(nonces).size).toBe(2);
  });

  test('writes the encrypted file on the phone', async () => {
    await phone.backups.backUpNow();

    expect([...phone.services.files.contentsByUri.values()]).toEqual([
      service.fetch.mock.calls[0]?.[1].body,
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

    const { backups } = await startTestModules(phone.services);

    expect(backups.store.getState().settings).toMatchObject({
      backupsEnabled: true,
      lastBackupAt: phone.services.clock.getNowMs(),
    });
  });

  test('fails instead of omitting an unreadable run', async () => {
    phone.services.keyValueStore.failReads(key => key.endsWith('runs/run'));

    await phone.backups.backUpNow();

    expect(service.countUploads()).toBe(0);
    expect(getToast(phone)?.text).toBe(
      'Backup failed. A session or run can’t be read. Check Sessions and History.',
    );
  });

  test('keeps the secret if the keychain cannot be read', async () => {
    const { secretStore } = phone.services;
    const expectedSecrets = new Map(secretStore.secretsByKey);
    secretStore.getSecret = () => Promise.reject(new Error('locked'));

    await phone.backups.backUpNow();

    expect(secretStore.secretsByKey).toEqual(expectedSecrets);
    expect(getToast(phone)?.kind).toBe('error');
  });

  test('uploads nothing if backups are turned off meanwhile', async () => {
    await Promise.all([
      phone.backups.backUpNow(),
      phone.backups.setBackupsEnabled(false),
    ]);

    expect(service.countUploads()).toBe(0);
  });

  test('leaves no trace if all data is deleted during the upload', async () => {
    service.interceptRequests(async sendRequest => {
      await phone.deleteAllData();
      return sendRequest();
    });

    await phone.backups.backUpNow();

    expect(phone.backups.store.getState().settings.lastBackupAt).toBeNull();
    expect(phone.services.files.contentsByUri.size).toBe(0);
  });
});

describe('an automatic backup', () => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await startEnabledPhone(service, initialData);
  });

  test('starts when the app returns to the foreground', async () => {
    await returnToForeground(phone);

    expect(service.countUploads()).toBe(1);
  });

  test('starts at launch', async () => {
    phone.stop();

    const { backups } = await startTestModules(phone.services);
    await waitUntilIdle({ backups, services: phone.services });

    expect(service.countUploads()).toBe(1);
  });

  test('waits for the end of a run, and includes that run', async () => {
    await phone.playback.startSession('session');
    await phone.services.clock.advanceBy(10_000);
    await returnToForeground(phone);
    expect(service.countUploads()).toBe(0);

    await phone.playback.sendCommand({ action: 'end' });
    await waitUntilIdle(phone);
    await phone.services.clock.advanceBy(millisecondsInDay);
    await returnToForeground(phone);

    expect(service.countUploads()).toBe(1);
  });

  test('follows an edit once a day has passed', async () => {
    await phone.backups.backUpNow();
    await phone.services.clock.advanceBy(1000);
    phone.sessions.editSession('session', session => ({
      ...session,
      name: 'B',
    }));
    await returnToForeground(phone);
    expect(service.countUploads()).toBe(1);

    await phone.services.clock.advanceBy(millisecondsInDay);
    await returnToForeground(phone);

    expect(service.countUploads()).toBe(2);
  });

  test('is skipped if nothing changed', async () => {
    await phone.backups.backUpNow();

    await phone.services.clock.advanceBy(millisecondsInDay);
    await returnToForeground(phone);

    expect(service.countUploads()).toBe(1);
  });

  test('is skipped without an error while offline', async () => {
    phone.services.network.setOnline(false);

    await returnToForeground(phone);

    expect(phone.backups.store.getState().failure).toBeNull();
  });

  test('is not repeated at once after a failure', async () => {
    await service.setFailing(true);

    await returnToForeground(phone);
    await returnToForeground(phone);

    expect(service.countUploads()).toBe(1);
  });
});

describe('the recovery code', () => {
  test('stays the same when backups are turned off and on', async () => {
    const { backups } = await startEnabledPhone(service);
    const expectedCode = await backups.getRecoveryCode();

    await backups.setBackupsEnabled(false);
    await backups.setBackupsEnabled(true);

    expect(await backups.getRecoveryCode()).toBe(expectedCode);
  });

  test('is cleared by Delete all data', async () => {
    const { backups, deleteAllData } = await startEnabledPhone(service);

    await deleteAllData();

    expect(await backups.getRecoveryCode()).toBeNull();
  });
});

test('D1: unreadable settings are reported and not overwritten', async () => {
  const phone = await startEnabledPhone(service, initialData);
  phone.stop();
  const { items } = phone.services.keyValueStore;
  items.set('user/initial/settings', '{');

  const modules = await startTestModules(phone.services);
  await returnToForeground({ ...modules, services: phone.services });

  expect(getToast(modules)?.text).toBe('Your backup settings can’t be read.');
  expect(items.get('user/initial/settings')).toBe('{');
});
