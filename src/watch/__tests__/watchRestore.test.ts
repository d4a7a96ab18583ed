import { createSimulatedWatch } from '../../../dev/watch/simulatedWatch';
import {
  createBackup,
  createTestBackupService,
  startEnabledPhone,
} from '../../backups/__tests__/testBackupService';
import { testSession } from './startPhone';

test('the watch lists the sessions of a restored backup', async () => {
  const phone = await startEnabledPhone(createTestBackupService(), {
    sessions: [testSession],
  });
  const { clock, watchBridge } = phone.services;
  const watch = createSimulatedWatch(watchBridge.phoneConnection, clock);
  watch.launch();
  const { secret, backupId } = await createBackup(phone);
  await phone.sessions.saveSession({ ...testSession, name: 'Renamed' });

  await phone.backups.restoreBackup(secret, backupId);
  await clock.advanceBy(0);

  expect(watch.store.getState().state).toMatchObject({
    snapshot: { sessions: [{ name: 'Tuesday Tempo' }] },
  });
});
