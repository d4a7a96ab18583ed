import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestRun } from '../../../dev/testing/testRuns';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  createTestBackupService,
  startEnabledPhone,
} from '../../backups/__tests__/testBackupService';

const SESSION_NAME = 'Tuesday Tempo';
const initialData = {
  sessions: [createTestSession([{}], { name: SESSION_NAME })],
  runs: [createTestRun(undefined, { sessionName: SESSION_NAME })],
};

const getStoredText = ({ items }: { items: Map<string, string> }) =>
  [...items.values()].join('');

async function createServicesWithBackup() {
  const { backups, services, stop } = await startEnabledPhone(
    createTestBackupService(),
    initialData,
  );
  await backups.backUpNow();
  stop();
  return { services, recoveryCode: (await backups.getRecoveryCode())! };
}

async function openConfirmation() {
  await pressButton('Settings');
  await pressButton('Delete all data');
}

async function deleteAllData() {
  await openConfirmation();
  await pressButton('Delete everything');
  await screen.findByText('All data deleted');
}

it('clears the sessions and runs from the screen and from storage', async () => {
  const { services } = await renderApp(initialData);

  await deleteAllData();

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(getStoredText(services.keyValueStore)).not.toContain(SESSION_NAME);
});

it('clears the diagnostics and their exported file', async () => {
  const services = createTestServices();
  const modules = await startTestModules(services);
  modules.diagnostics.logEvent('playback', 'Earlier event');
  await modules.diagnostics.exportEvents();

  await modules.deleteAllData();
  await services.clock.advanceBy(0);

  expect(getStoredText(services.keyValueStore)).not.toContain('Earlier event');
  expect(services.files.contentsByUri.size).toBe(0);
});

it('ends an active run without recording it', async () => {
  const services = createTestServices();
  const modules = await startTestModules(services, initialData);
  await modules.playback.startSession('session');
  await services.clock.advanceBy(10_000);

  await modules.deleteAllData();
  await services.clock.advanceBy(10_000);

  expect(services.music.getStatus()).toBe('stopped');
  expect(await modules.history.readAllRuns()).toEqual([]);
  expect(getStoredText(services.keyValueStore)).not.toContain(SESSION_NAME);
});

it('clears the session list on the watch', async () => {
  const { advanceClock, services } = await renderApp(initialData);
  const { getReceivedState } = services.watchBridge.phoneConnection;
  expect(getReceivedState()).toContain(SESSION_NAME);

  await deleteAllData();
  await advanceClock(1000);

  expect(getReceivedState()).not.toContain(SESSION_NAME);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { services } = await renderApp(initialData);
  await openConfirmation();

  await pressButton('Cancel');

  expect(getStoredText(services.keyValueStore)).toContain(SESSION_NAME);
});

it('shows an error and keeps the data when storage refuses the write', async () => {
  const { services } = await renderApp(initialData);
  await openConfirmation();
  services.keyValueStore.failWrites(() => true);

  await pressButton('Delete everything');

  expect(
    await screen.findByText('Not all data could be deleted. Try again.'),
  ).toBeOnTheScreen();
  expect(getStoredText(services.keyValueStore)).toContain(SESSION_NAME);
});

describe('when the old records cannot be removed', () => {
  async function startModulesWithFailingRemoval() {
    const services = createTestServices();
    const modules = await startTestModules(services, initialData);
    services.keyValueStore.failWrites(key => key.includes('/runs/'));
    return { ...modules, services };
  }

  it('rejects', async () => {
    const modules = await startModulesWithFailingRemoval();

    await expect(modules.deleteAllData()).rejects.toThrow();
  });

  it('removes them at the next launch', async () => {
    const { services, ...modules } = await startModulesWithFailingRemoval();
    await modules.deleteAllData().catch(() => undefined);
    modules.stop();
    services.keyValueStore.failWrites(() => false);

    await startTestModules(services);
    await services.clock.advanceBy(0);

    expect(getStoredText(services.keyValueStore)).not.toContain(SESSION_NAME);
  });
});

it.each([
  ['the secret', 'secretStore', 'deleteSecret'],
  ['the files', 'files', 'deleteAllFiles'],
] as const)('rejects if %s cannot be deleted', async (_, service, method) => {
  const services = createTestServices();
  const modules = await startTestModules(services, initialData);
  Object.assign(services[service], {
    [method]: () => Promise.reject(new Error('The deletion failed')),
  });

  await expect(modules.deleteAllData()).rejects.toThrow('The deletion failed');
});

it('ends a run that starts during the deletion', async () => {
  const services = createTestServices();
  const modules = await startTestModules(services, initialData);
  const { setItem } = services.keyValueStore;
  services.keyValueStore.setItem = async (key, value) => {
    if (key === 'user/generation')
      await modules.playback.startSession('session');
    return setItem(key, value);
  };

  await modules.deleteAllData();
  await services.clock.advanceBy(10_000);

  expect(services.music.getStatus()).toBe('stopped');
  expect(getStoredText(services.keyValueStore)).not.toContain(SESSION_NAME);
});

it('D1: makes the storage usable again after an invalid generation pointer', async () => {
  const services = createTestServices();
  services.keyValueStore.items.set('user/generation', '{');
  const modules = await startTestModules(services);

  await modules.deleteAllData();

  expect(modules.sessions.store.getState().status).toBe('loaded');
});

it('shows no recovery code without backups', async () => {
  await renderApp(initialData);

  await openConfirmation();

  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  expect(screen.queryByText(/recovery code/)).toBeNull();
});

describe('with a backup', () => {
  it('shows the time of the last backup in Settings', async () => {
    const { services } = await createServicesWithBackup();
    await renderApp({ services });

    await pressButton('Settings');

    expect(
      screen.getByRole('button', { name: 'Backups, Today, 06:42' }),
    ).toBeEnabled();
  });

  it('shows the recovery code, and that a restore needs it', async () => {
    const { services, recoveryCode } = await createServicesWithBackup();
    await renderApp({ services });

    await openConfirmation();

    expect(screen.getByText(/can only be restored with/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Recovery code/)).toHaveTextContent(
      recoveryCode.replaceAll('-', ''),
    );
  });

  it('removes the secret from the keychain', async () => {
    const { services } = await createServicesWithBackup();
    await renderApp({ services });

    await deleteAllData();

    expect(services.secretStore.secretsByKey.size).toBe(0);
  });
});
