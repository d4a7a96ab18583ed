import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestServices } from '../../../dev/testing/testServices';
import { createRestoreScenario } from '../../backups/__tests__/restoreScenario';
import { defaultCueSettings } from '../models/cueSettings';

const changedSettings = { blockAlertsChoice: 'on', keepsScreenAwake: false };

const getSettings = ({ cues }) => cues.store.getState().settings;

async function changeSettings({ cues }) {
  await cues.setBlockAlertsEnabled(true);
  await cues.setKeepsScreenAwake(false);
}

test('the settings last after a relaunch', async () => {
  const services = createTestServices();
  await changeSettings(await startTestModules(services));

  const modules = await startTestModules(services);

  expect(getSettings(modules)).toEqual(changedSettings);
});

test('Delete all data resets the stored settings', async () => {
  const services = createTestServices();
  const modules = await startTestModules(services);
  await changeSettings(modules);

  await modules.deleteAllData();

  expect(getSettings(await startTestModules(services))).toEqual(
    defaultCueSettings,
  );
});

test('a restore leaves the settings of this phone alone', async () => {
  const { backupId, secret, startTargetPhone } = await createRestoreScenario();
  const phone = await startTargetPhone();
  await changeSettings(phone);

  await phone.backups.restoreBackup(secret, backupId);

  expect(getSettings(await startTestModules(phone.services))).toEqual(
    changedSettings,
  );
});

test('an unreadable record gives the default settings', async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem('device/cueSettings', '{');

  const modules = await startTestModules(services);

  expect(getSettings(modules)).toEqual(defaultCueSettings);
});

test('a failed save is reported', async () => {
  const services = createTestServices();
  const { cues, toasts } = await startTestModules(services);
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('The disk is full'));

  await cues.setKeepsScreenAwake(false);

  expect(toasts.store.getState().toast?.text).toMatch(/couldn’t be saved/);
});
