import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  createPendingPromise,
  createTestBackupService,
  getSettings,
  relaunchPhone,
  startEnabledPhone,
  terminateAtWrite,
  type TestBackupService,
  type TestPhone,
} from '../../backups/__tests__/testBackupService';

const SESSION_NAME = 'Tuesday Tempo';
const initialData = {
  sessions: [createTestSession([{}], { name: SESSION_NAME })],
  runs: [createTestRun(undefined, { sessionName: SESSION_NAME })],
};
const emptyPhone = { hasRecords: false, secretCount: 0, fileCount: 0 };

let service: TestBackupService;
let phone: TestPhone;

async function startPhoneWithBackup() {
  const startedPhone = await startEnabledPhone(service, initialData);
  await startedPhone.backups.backUpNow();
  return startedPhone;
}

const getStoredText = ({ services }: TestPhone) =>
  [...services.keyValueStore.items.values()].join('');

const describeStoredData = (testPhone: TestPhone) => ({
  hasRecords: getStoredText(testPhone).includes(SESSION_NAME),
  secretCount: testPhone.services.secretStore.secretsByKey.size,
  fileCount: testPhone.services.files.contentsByUri.size,
});

beforeEach(async () => {
  service = createTestBackupService();
  phone = await startPhoneWithBackup();
});

test('clears the records, the secret and the files', async () => {
  await phone.deleteAllData();

  expect(describeStoredData(phone)).toEqual(emptyPhone);
});

test('clears the diagnostics', async () => {
  phone.diagnostics.logEvent('playback', 'Earlier event');

  await phone.deleteAllData();
  await phone.services.clock.advanceBy(0);

  expect(getStoredText(phone)).not.toContain('Earlier event');
});

test('clears the session list on the watch', async () => {
  const { clock, watchBridge } = phone.services;
  await clock.advanceBy(1000);
  expect(watchBridge.phoneConnection.getReceivedState()).toContain(
    SESSION_NAME,
  );

  await phone.deleteAllData();
  await clock.advanceBy(1000);

  expect(watchBridge.phoneConnection.getReceivedState()).not.toContain(
    SESSION_NAME,
  );
});

test('ends an active run without recording it', async () => {
  await phone.playback.startSession('session');
  await phone.services.clock.advanceBy(10_000);

  await phone.deleteAllData();
  await phone.services.clock.advanceBy(10_000);

  expect(phone.playback.store.getState().run).toBeNull();
  expect(describeStoredData(phone)).toEqual(emptyPhone);
});

test('ends a run that starts during the deletion', async () => {
  const { clock, keyValueStore } = phone.services;
  const { setItem } = keyValueStore;
  keyValueStore.setItem = async (key, value) => {
    if (key === 'user/generation') await phone.playback.startSession('session');
    return setItem(key, value);
  };

  await phone.deleteAllData();
  await clock.advanceBy(10_000);

  expect(phone.playback.store.getState().run).toBeNull();
  expect(describeStoredData(phone)).toEqual(emptyPhone);
});

test('aborts an upload in progress', async () => {
  let deletion = Promise.resolve();
  service.interceptTransfers(() => {
    deletion = phone.deleteAllData();
    return createPendingPromise();
  });

  await phone.backups.backUpNow();
  await deletion;

  expect(service.getUploads().at(-1)?.signal.aborted).toBe(true);
  expect(getSettings(phone)).toMatchObject({
    lastBackupAt: null,
    failure: null,
  });
});

test('keeps backups off if they are being turned on', async () => {
  const services = service.createPhoneServices();
  const modules = await startTestModules(services);

  await Promise.all([
    modules.backups.setBackupsEnabled(true),
    modules.deleteAllData(),
  ]);

  expect(getSettings(modules).backupsEnabled).toBe(false);
  expect(services.secretStore.secretsByKey.size).toBe(0);
});

test('a termination at any write leaves everything or, after the next launch, nothing', async () => {
  const recordStates = new Set<boolean>();

  for (let writeIndex = 0; ; writeIndex += 1) {
    phone = await startPhoneWithBackup();
    const intactPhone = describeStoredData(phone);
    if (!(await terminateAtWrite(phone, writeIndex, phone.deleteAllData)))
      break;

    const storedData = describeStoredData(await relaunchPhone(phone));

    expect([intactPhone, emptyPhone]).toContainEqual(storedData);
    recordStates.add(storedData.hasRecords);
  }

  expect([...recordStates]).toEqual([true, false]);
});

test('rejects if the old records cannot be removed', async () => {
  phone.services.keyValueStore.failWrites(key => key.includes('/runs/'));

  await expect(phone.deleteAllData()).rejects.toThrow();
});

test.each([
  ['the secret', 'secretStore', 'deleteSecret'],
  ['the files', 'files', 'deleteAllFiles'],
] as const)(
  'rejects if %s cannot be deleted',
  async (_description, name, method) => {
    Object.assign(phone.services[name], {
      [method]: () => Promise.reject(new Error('The deletion failed')),
    });

    await expect(phone.deleteAllData()).rejects.toThrow('The deletion failed');
  },
);

test('finishing a failed deletion at launch keeps a secret that was created since', async () => {
  jest
    .spyOn(phone.services.files, 'deleteAllFiles')
    .mockRejectedValueOnce(new Error('Busy'));
  await phone.deleteAllData().catch(() => undefined);
  await phone.backups.setBackupsEnabled(true);
  const expectedSecret = await phone.backups.getSecret();

  const { backups } = await relaunchPhone(phone);

  expect(await backups.getSecret()).toEqual(expectedSecret);
});

test('makes the storage usable again after an invalid generation pointer', async () => {
  const services = createTestServices();
  services.keyValueStore.items.set('user/generation', '{');
  const modules = await startTestModules(services);

  await modules.deleteAllData();

  expect(modules.sessions.store.getState().status).toBe('loaded');
});
