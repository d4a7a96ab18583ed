import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import {
  createBackup,
  createTestBackupService,
  getSettings,
  getToast,
  readUserData,
  relaunchPhone,
  startEnabledPhone,
  type TestBackupService,
} from './testBackupService';

const NEWER_RECORD = '{"schemaVersion":99,"data":{}}';
const intactData = {
  sessions: [createTestSession([{}])],
  runs: [createTestRun()],
};
let service: TestBackupService;

beforeEach(() => {
  service = createTestBackupService();
});

/** A phone with `intactData` and one more session and run, on which `key` then holds `value`. */
async function startPhoneWithRecord(key: string, value: string) {
  const phone = await startEnabledPhone(service, {
    sessions: [
      ...intactData.sessions,
      createTestSession([{}], { id: 'legs', name: 'Leg Day' }),
    ],
    runs: [
      ...intactData.runs,
      createTestRun(undefined, { id: 'spin', sessionName: 'Easy Spin' }),
    ],
  });
  await phone.history.waitForIndex();
  phone.stop();
  phone.services.lifecycle.setForeground(false);
  phone.services.keyValueStore.items.set(`user/initial/${key}`, value);
  return relaunchPhone(phone);
}

test.each([
  ['a corrupt run', 'runs/spin', '{', 'Run “Easy Spin” of 5 Jan 2027'],
  ['a corrupt session', 'sessions/legs', '{', 'Session “Leg Day”'],
  [
    'a newer session',
    'sessions/legs',
    NEWER_RECORD,
    'Session “Leg Day” (from a newer Splitbeat)',
  ],
  [
    'a corrupt run that History never listed',
    'runs/other',
    '{',
    'An unnamed run',
  ],
])('a backup names %s', async (_description, key, value, expectedName) => {
  const phone = await startPhoneWithRecord(key, value);

  await phone.backups.backUpNow();

  expect(getSettings(phone).omittedRecordNames).toEqual([expectedName]);
});

test('a backup says that it left a record out', async () => {
  const phone = await startPhoneWithRecord('runs/spin', '{');

  await phone.backups.backUpNow();

  expect(getToast(phone)?.text).toBe('Backed up, except 1 unreadable item');
});

test('a backup holds the runs beside a corrupt one', async () => {
  const phone = await startPhoneWithRecord('runs/spin', '{');
  const { secret, backupId } = await createBackup(phone);

  await phone.backups.restoreBackup(secret, backupId);

  expect((await readUserData(phone)).runs).toEqual(intactData.runs);
});

test('a backup fails if no record at all is readable', async () => {
  const phone = await startEnabledPhone(service, { runs: intactData.runs });
  phone.services.keyValueStore.failReads(key => key.includes('/runs/'));

  await phone.backups.backUpNow();

  expect(service.countUploads()).toBe(0);
  expect(getToast(phone)?.text).toContain('can’t be read');
});

test('corrupt settings are reported and not overwritten at launch', async () => {
  const phone = await startPhoneWithRecord('settings', '{');

  expect(getToast(phone)?.text).toBe(
    'Backups are off. Your backup settings can’t be read.',
  );
  expect(phone.services.keyValueStore.items.get('user/initial/settings')).toBe(
    '{',
  );
});

describe('settings of a newer version', () => {
  test('are reported at launch', async () => {
    const phone = await startPhoneWithRecord('settings', NEWER_RECORD);

    expect(getToast(phone)?.text).toContain('from a newer Splitbeat');
  });

  test('are left unchanged by the toggle, which says why', async () => {
    const phone = await startPhoneWithRecord('settings', NEWER_RECORD);

    await phone.backups.setBackupsEnabled(true);

    expect(getToast(phone)?.text).toMatch(/wasn’t changed.*newer Splitbeat/);
    expect(
      phone.services.keyValueStore.items.get('user/initial/settings'),
    ).toBe(NEWER_RECORD);
  });
});
