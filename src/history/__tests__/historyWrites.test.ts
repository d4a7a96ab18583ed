import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import type { History } from '../history';
import { RETRY_DELAY_MS } from '../repositories/runWriter';
import {
  createRun,
  createServicesWithRuns,
  createTestHistory,
  getEntryIds,
  isIndexKey,
  isRunKey,
  launchHistory,
} from './launchHistory';

describe('saving', () => {
  test('offers a run before its write completes', async () => {
    const history = await launchHistory(createTestServices());

    void history.saveRun(createRun(1));

    expect(getEntryIds(history)).toEqual(['run-1']);
    expect(await history.getRun('run-1')).toEqual(createRun(1));
  });

  test('keeps one entry for a run that is saved twice', async () => {
    const services = createTestServices();
    const history = await launchHistory(services);

    await history.saveRun(createRun(1));
    await history.saveRun({ ...createRun(1), sessionName: 'Leg Day' });
    await history.waitForIndex();

    expect((await launchHistory(services)).store.getState().entries).toEqual([
      expect.objectContaining({ id: 'run-1', sessionName: 'Leg Day' }),
    ]);
  });

  test('writes only the record and one index chunk', async () => {
    const services = await createServicesWithRuns(120);
    const history = await launchHistory(services);
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await history.saveRun(createRun(121));
    await history.waitForIndex();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'test/runs/run-121',
      'test/runIndex/2',
    ]);
  });

  test('rewrites the index chunk of an old run that is starred', async () => {
    const services = await createServicesWithRuns(120);
    const history = await launchHistory(services);
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await history.saveRun({ ...createRun(1), isStarred: true });
    await history.waitForIndex();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'test/runs/run-1',
      'test/runIndex/0',
    ]);
  });

  test('repairs an entry whose star did not reach the index', async () => {
    const services = await createServicesWithRuns(1);
    const firstHistory = await launchHistory(services);
    services.keyValueStore.failWrites(isIndexKey);
    await firstHistory.saveRun({ ...createRun(1), isStarred: true });
    const history = await launchHistory(services);

    history.verifyRun('run-1');
    await services.clock.advanceBy(0);

    expect(history.store.getState().entries).toMatchObject([
      { isStarred: true },
    ]);
  });

  test('keeps a run that is saved while the index loads', async () => {
    const history = createTestHistory(await createServicesWithRuns(2));

    await history.load();
    await history.saveRun(createRun(3));
    await history.waitForIndex();

    expect(getEntryIds(history)).toEqual(['run-3', 'run-2', 'run-1']);
  });

  test('reports a failed write and keeps the run in memory', async () => {
    const services = createTestServices();
    const history = await launchHistory(services);
    services.keyValueStore.failWrites(isRunKey);

    expect(await history.saveRun(createRun(1))).toBe(false);

    expect(history.reportError).toHaveBeenCalledTimes(1);
    expect(await history.readAllRuns()).toEqual([createRun(1)]);
  });
});

describe('a run whose write failed', () => {
  async function failFirstWrite() {
    const services = createTestServices();
    const history = await launchHistory(services);
    services.keyValueStore.failWrites(() => true);
    await history.saveRun(createRun(1));
    const restoreWrites = () => services.keyValueStore.failWrites(() => false);
    return { history, restoreWrites, services };
  }

  test('is in History after writes recover and the app is launched again', async () => {
    const { restoreWrites, services } = await failFirstWrite();
    await services.clock.advanceBy(3 * RETRY_DELAY_MS);

    restoreWrites();
    await services.clock.advanceBy(RETRY_DELAY_MS);

    expect(getEntryIds(await launchHistory(services))).toEqual(['run-1']);
  });

  test.each([false, true])(
    'is written when isForeground becomes %s',
    async isForeground => {
      const { restoreWrites, services } = await failFirstWrite();
      services.lifecycle.setForeground(!isForeground);
      await services.clock.advanceBy(0);

      restoreWrites();
      services.lifecycle.setForeground(isForeground);
      await services.clock.advanceBy(0);

      expect(getEntryIds(await launchHistory(services))).toEqual(['run-1']);
    },
  );

  test('is reported once while the retries fail', async () => {
    const { history, services } = await failFirstWrite();

    await services.clock.advanceBy(3 * RETRY_DELAY_MS);

    expect(history.reportError).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['it is deleted', (history: History) => history.deleteRun('run-1')],
    ['the data is replaced', (history: History) => history.load()],
    ['the module stops', (history: History) => history.stop()],
  ])('is not written after %s', async (_, cancelWrite) => {
    const { history, restoreWrites, services } = await failFirstWrite();
    restoreWrites();

    await cancelWrite(history);
    await services.clock.advanceBy(RETRY_DELAY_MS);

    expect(services.keyValueStore.items.size).toBe(0);
  });
});

test('a run that ends while writes fail is listed after they recover and a relaunch', async () => {
  const services = createTestServices();
  const session = createTestSession([{}]);
  const { playback, stop } = await startTestModules(services, {
    sessions: [session],
  });
  await playback.startSession(session.id);
  await services.clock.advanceBy(10_000);

  services.keyValueStore.failWrites(() => true);
  await playback.sendCommand({ action: 'end' });
  await services.clock.advanceBy(RETRY_DELAY_MS);
  services.keyValueStore.failWrites(() => false);
  await services.clock.advanceBy(RETRY_DELAY_MS);
  stop();

  const { history } = await startTestModules(services);
  await history.waitForIndex();
  expect(history.store.getState().entries).toMatchObject([
    { sessionId: session.id },
  ]);
});

describe('deleting', () => {
  test('removes the record and the entry', async () => {
    const services = await createServicesWithRuns(1);
    const history = await launchHistory(services);

    await history.deleteRun('run-1');
    await history.waitForIndex();

    expect(getEntryIds(history)).toEqual([]);
    expect(services.keyValueStore.items.size).toBe(0);
  });

  test('reports a failed removal and keeps the entry', async () => {
    const services = await createServicesWithRuns(1);
    const history = await launchHistory(services);
    services.keyValueStore.failWrites(isRunKey);

    expect(await history.deleteRun('run-1')).toBe(false);

    expect(history.reportError).toHaveBeenCalledTimes(1);
    expect(getEntryIds(history)).toEqual(['run-1']);
  });
});
