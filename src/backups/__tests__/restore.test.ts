import { millisecondsInDay } from 'date-fns/constants';

import { startTestModules } from '../../../dev/testing/startTestModules';
import { TEST_START_MS } from '../../../dev/testing/testData';
import type { AppModules } from '../../appModules';
import {
  backedUpData,
  createRestoreScenario,
  type RestoreScenario,
} from './restoreScenario';
import {
  createBackup,
  getSettings,
  readUserData,
  relaunchPhone,
  type TestPhone,
} from './testBackupService';

let scenario: RestoreScenario;
let phone: TestPhone;

beforeEach(async () => {
  scenario = await createRestoreScenario();
  phone = await scenario.startTargetPhone();
});

const restoreBackup = ({ backups }: AppModules, backupId = scenario.backupId) =>
  backups.restoreBackup(scenario.secret, backupId);

const readMessages = async ({ diagnostics }: AppModules) =>
  (await diagnostics.readAllEvents()).map(({ message }) => message);

test('replaces the sessions and runs', async () => {
  await restoreBackup(phone);

  expect(await readUserData(phone)).toEqual(backedUpData);
});

test('lasts after a relaunch', async () => {
  await restoreBackup(phone);

  expect(await readUserData(await relaunchPhone(phone))).toEqual(backedUpData);
});

test('adopts the recovery code', async () => {
  await restoreBackup(phone);

  expect(await phone.backups.getSecret()).toEqual(scenario.secret);
});

test('leaves only the adopted secret in the keychain', async () => {
  await restoreBackup(phone);

  expect(phone.services.secretStore.secretsByKey).toEqual(
    scenario.sourcePhone.services.secretStore.secretsByKey,
  );
});

test('keeps the time of the newest backup as the last backup', async () => {
  const newestBackupAt = TEST_START_MS + millisecondsInDay;
  scenario.service.setNowMs(newestBackupAt);
  await scenario.sourcePhone.backups.backUpNow();

  await restoreBackup(phone);

  expect(getSettings(phone).lastBackupAt).toBe(newestBackupAt);
});

test('restores the diagnostics of the backup', async () => {
  scenario.sourcePhone.diagnostics.logEvent('watch', 'Before the backup');
  const { backupId } = await createBackup(scenario.sourcePhone);

  await restoreBackup(phone, backupId);

  expect(await readMessages(phone)).toContain('Before the backup');
});

test('keeps each diagnostic event of this phone once, also those since the backup', async () => {
  const { sourcePhone } = scenario;
  sourcePhone.diagnostics.logEvent('watch', 'After the backup');
  const expectedMessages = await readMessages(sourcePhone);

  await restoreBackup(sourcePhone);

  expect(await readMessages(sourcePhone)).toEqual([
    ...expectedMessages,
    'Restored songs matched',
    'Backup restored',
  ]);
});

test('logs how many tracks this library lacks', async () => {
  await restoreBackup(phone);

  expect(await phone.diagnostics.readAllEvents()).toContainEqual(
    expect.objectContaining({
      message: 'Restored songs matched',
      context: { importedCount: 4, missingIdCount: 0 },
    }),
  );
});

test('recovers from an invalid generation pointer', async () => {
  const services = scenario.service.createPhoneServices({ seed: 2 });
  services.keyValueStore.items.set('user/generation', '{');
  const modules = await startTestModules(services);

  await restoreBackup(modules);

  expect(await readUserData(modules)).toEqual(backedUpData);
});

test('publishes the restored sessions to the watch', async () => {
  await restoreBackup(phone);
  await phone.services.clock.advanceBy(5000);

  const watchState = phone.services.watchBridge.publishedStates.at(-1);
  expect(watchState).toContain('Tuesday Tempo');
  expect(watchState).not.toContain('Leg Day');
});
