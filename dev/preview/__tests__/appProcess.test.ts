import { createStore } from 'zustand/vanilla';

import { createTestServices } from '../../testing/testServices';
import { createAppProcess } from '../appProcess';
import { defaultSettings } from '../previewSettings';

const waitForMacrotask = () => new Promise(resolve => setTimeout(resolve, 0));

function launchProcess() {
  const { clock, keyValueStore, ...services } = createTestServices();
  const settingsStore = createStore(() => defaultSettings);
  const appProcess = createAppProcess(
    { ...services, clock, keyValueStore },
    settingsStore,
  );
  return { appProcess, clock, keyValueStore, settingsStore };
}

test('holds a due timer until the suspension ends', async () => {
  const { appProcess, clock } = launchProcess();
  const callback = jest.fn();
  appProcess.services.clock.setTimeout(callback, 1000);

  clock.setSuspended(true);
  await clock.advanceBy(5000);
  expect(callback).not.toHaveBeenCalled();

  clock.setSuspended(false);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('fires no timer after termination', async () => {
  const { appProcess, clock } = launchProcess();
  const callback = jest.fn();
  appProcess.services.clock.setTimeout(callback, 1000);

  appProcess.terminate();
  await clock.advanceBy(5000);

  expect(callback).not.toHaveBeenCalled();
});

test('stores no write after termination', async () => {
  const { appProcess, keyValueStore } = launchProcess();

  appProcess.terminate();
  void appProcess.services.keyValueStore.setItem('key', 'value');
  await waitForMacrotask();

  expect(keyValueStore.items.size).toBe(0);
});

test('rejects a write while failsWrites is set', async () => {
  const { appProcess, settingsStore } = launchProcess();

  settingsStore.setState({ failsWrites: true });

  await expect(
    appProcess.services.keyValueStore.setItem('key', 'value'),
  ).rejects.toThrow('failsWrites');
});
