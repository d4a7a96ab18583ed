import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import type { AppModules } from '../../appModules';
import { createRestoreScenario } from '../../backups/__tests__/restoreScenario';
import { createBackup } from '../../backups/__tests__/testBackupService';

const trackA = createTestTrack('A');
const trackB = createTestTrack('B');

const listHiddenIds = ({ hiddenTracks }: AppModules) =>
  hiddenTracks.store.getState().records.map(({ track }) => track.id);

async function startWithHiddenTrackA() {
  const services = createTestServices();
  const modules = await startTestModules(services);
  await modules.hiddenTracks.hideTrack(trackA);
  return { modules, services };
}

test('lists hidden tracks newest first after a relaunch', async () => {
  const { modules, services } = await startWithHiddenTrackA();
  await services.clock.advanceBy(1000);
  await modules.hiddenTracks.hideTrack(trackB);

  expect(listHiddenIds(await startTestModules(services))).toEqual(['B', 'A']);
});

test('an unhidden track stays unhidden after a relaunch', async () => {
  const { modules, services } = await startWithHiddenTrackA();

  await modules.hiddenTracks.unhideTrack(trackA);

  expect(listHiddenIds(await startTestModules(services))).toEqual([]);
});

test('counts titles that differ in case, spaces or Unicode form as one track', async () => {
  const modules = await startTestModules(createTestServices());

  await modules.hiddenTracks.hideTrack({ ...trackA, title: 'Caf\u00e9 Noir' });
  await modules.hiddenTracks.hideTrack({
    ...trackA,
    id: 'copy',
    title: ' CAFE\u0301  noir',
  });

  expect(listHiddenIds(modules)).toEqual(['copy']);
});

test('a failed write hides nothing, and is reported', async () => {
  const { modules, services } = await startWithHiddenTrackA();
  services.keyValueStore.failWrites(key => key.includes('hiddenTrack/'));

  await modules.hiddenTracks.hideTrack(trackB);

  expect(listHiddenIds(modules)).toEqual(['A']);
  expect(modules.toasts.store.getState().toast?.kind).toBe('error');
});

test('an unreadable record leaves the others hidden', async () => {
  const { modules, services } = await startWithHiddenTrackA();
  await modules.hiddenTracks.hideTrack(trackB);
  services.keyValueStore.failReads(key => key.includes('hiddenTrack/song a'));

  expect(listHiddenIds(await startTestModules(services))).toEqual(['B']);
});

test('Delete all data clears the hidden tracks', async () => {
  const { modules } = await startWithHiddenTrackA();

  await modules.deleteAllData();

  expect(listHiddenIds(modules)).toEqual([]);
});

test('a restore replaces the hidden tracks with those of the backup', async () => {
  const { sourcePhone, startTargetPhone } = await createRestoreScenario();
  await sourcePhone.hiddenTracks.hideTrack(trackA);
  const { backupId, secret } = await createBackup(sourcePhone);
  const phone = await startTargetPhone();
  await phone.hiddenTracks.hideTrack(trackB);

  await phone.backups.restoreBackup(secret, backupId);

  expect(listHiddenIds(phone)).toEqual(['A']);
});
