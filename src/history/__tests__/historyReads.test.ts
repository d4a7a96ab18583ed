import fc from 'fast-check';

import {
  createRun,
  createServicesWithRuns,
  createTestHistory,
  getEntryIds,
  isIndexKey,
  isRunKey,
  launchHistory,
} from './launchHistory';

describe('loading', () => {
  test('resolves before storage answers', async () => {
    const services = await createServicesWithRuns(1);
    services.keyValueStore.getAllKeys = () => new Promise(() => {});
    const history = createTestHistory(services);

    await history.load();

    expect(history.store.getState().status).toBe('loading');
  });

  test('lists the runs without reading their records', async () => {
    const services = await createServicesWithRuns(120);
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    const history = await launchHistory(services);

    expect(getEntryIds(history)).toHaveLength(120);
    expect(getItem.mock.calls.filter(([key]) => isRunKey(key))).toEqual([]);
  });

  test.each([
    [
      'missing',
      (items: Map<string, string>) => items.delete('test/runIndex/0'),
    ],
    [
      'invalid',
      (items: Map<string, string>) => items.set('test/runIndex/0', '{'),
    ],
  ])('rebuilds and stores an index chunk that is %s', async (_, damage) => {
    const services = await createServicesWithRuns(60);
    const expectedIds = getEntryIds(await launchHistory(services));
    damage(services.keyValueStore.items);

    await launchHistory(services);
    services.keyValueStore.failReads(isRunKey);

    expect(getEntryIds(await launchHistory(services))).toEqual(expectedIds);
  });

  test('writes no old entry after the data is replaced', async () => {
    const services = await createServicesWithRuns(2);
    const history = await launchHistory(services);
    const saving = history.saveRun(createRun(3));
    await Promise.resolve();

    services.keyValueStore.items.clear();
    await history.load();
    await saving;
    await history.waitForIndex();

    expect(getEntryIds(history)).toEqual([]);
    expect([...services.keyValueStore.items.keys()]).toEqual([]);
  });

  test('lists the stored runs after any sequence of changes and failed writes', async () => {
    const operations = fc.array(
      fc.record({
        action: fc.constantFrom('save', 'delete', 'relaunch'),
        runNumber: fc.integer({ min: 46, max: 55 }),
        shouldFail: fc.constantFrom(isIndexKey, isRunKey, () => false),
      }),
      { maxLength: 20 },
    );
    await fc.assert(
      fc.asyncProperty(operations, async steps => {
        const services = await createServicesWithRuns(49);
        let history = await launchHistory(services);
        for (const { action, runNumber, shouldFail } of steps) {
          services.keyValueStore.failWrites(shouldFail);
          if (action === 'save') await history.saveRun(createRun(runNumber));
          if (action === 'delete') await history.deleteRun(`run-${runNumber}`);
          if (action === 'relaunch') history = await launchHistory(services);
          await history.waitForIndex();
        }

        history = await launchHistory(services);

        const storedIds = (await history.readAllRuns()).map(run => run.id);
        expect(getEntryIds(history)).toEqual(storedIds.reverse());
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe('unreadable data', () => {
  async function createServicesWithInvalidRun() {
    const services = await createServicesWithRuns(3);
    services.keyValueStore.items.set('test/runs/run-2', '{');
    services.keyValueStore.items.delete('test/runIndex/0');
    return services;
  }

  test('reports an invalid run and lists the others', async () => {
    const history = await launchHistory(await createServicesWithInvalidRun());

    expect(getEntryIds(history)).toEqual(['run-3', 'run-1']);
    expect(history.store.getState().unreadableRunIds).toEqual(['run-2']);
    expect(history.reportError).toHaveBeenCalledTimes(1);
  });

  test('marks an indexed run while its reads fail', async () => {
    const services = await createServicesWithRuns(3);
    const history = await launchHistory(services);
    services.keyValueStore.failReads(isRunKey);

    await expect(history.getRun('run-2')).rejects.toThrow('runs/run-2');

    expect(history.store.getState().unreadableRunIds).toEqual(['run-2']);
  });

  test('keeps the mark of an indexed run that is still invalid after a retry', async () => {
    const services = await createServicesWithRuns(3);
    services.keyValueStore.items.set('test/runs/run-2', '{');
    const history = await launchHistory(services);
    await history.readRecentRuns(3);

    history.retryLoad();
    await history.waitForIndex();
    await services.clock.advanceBy(0);

    expect(history.store.getState().unreadableRunIds).toEqual(['run-2']);
  });

  test('leaves an invalid run in storage unchanged', async () => {
    const services = await createServicesWithInvalidRun();
    const history = await launchHistory(services);

    await history.saveRun(createRun(4));
    await history.waitForIndex();

    expect(services.keyValueStore.items.get('test/runs/run-2')).toBe('{');
  });

  test('rejects readAllRuns instead of omitting an invalid run', async () => {
    const history = await launchHistory(await createServicesWithInvalidRun());

    await expect(history.readAllRuns()).rejects.toThrow('runs/run-2');
  });

  test('does not overwrite an index that could not be listed', async () => {
    const services = await createServicesWithRuns(2);
    const storedChunk = services.keyValueStore.items.get('test/runIndex/0');
    jest
      .spyOn(services.keyValueStore, 'getAllKeys')
      .mockRejectedValueOnce(new Error('getAllKeys failed'));
    const history = await launchHistory(services);

    await history.saveRun(createRun(3));
    await history.waitForIndex();

    expect(history.store.getState().status).toBe('failed');
    expect(services.keyValueStore.items.get('test/runIndex/0')).toBe(
      storedChunk,
    );
  });
});

describe('readRecentRuns', () => {
  test('returns the newest runs first, also while the index loads', async () => {
    const history = createTestHistory(await createServicesWithRuns(5));
    await history.load();

    expect(await history.readRecentRuns(3)).toEqual([5, 4, 3].map(createRun));
  });

  test('reads only runCount records', async () => {
    const services = await createServicesWithRuns(120);
    const history = await launchHistory(services);
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    await history.readRecentRuns(3);

    expect(getItem).toHaveBeenCalledTimes(3);
  });

  test('leaves out an unreadable run', async () => {
    const services = await createServicesWithRuns(3);
    services.keyValueStore.items.set('test/runs/run-2', '{');
    const history = await launchHistory(services);

    expect(await history.readRecentRuns(3)).toEqual([3, 1].map(createRun));
  });

  test('resolves to no runs when storage cannot be listed', async () => {
    const services = await createServicesWithRuns(3);
    services.keyValueStore.getAllKeys = () => Promise.reject(new Error('EIO'));
    const history = await launchHistory(services);

    expect(await history.readRecentRuns(3)).toEqual([]);
  });
});
