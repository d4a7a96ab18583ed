import {
  findKey,
  getNames,
  getToastText,
  isIndexKey,
  isRecordKey,
  reloadSessions,
  renameTempo,
  spin,
  startSessions,
  tempo,
} from './sessionSteps';

describe('the index', () => {
  test('gives the estimates without a read of a session or of the library', async () => {
    const { services } = await startSessions();
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    const { sessions } = await reloadSessions(services);

    const readKeys = getItem.mock.calls.map(([key]) => key);
    expect(
      readKeys.filter(key => isRecordKey(key) || key.startsWith('library')),
    ).toEqual([]);
    expect(sessions.store.getState().summaries[0].estimate.durationSec).toBe(
      480,
    );
  });

  test('is rebuilt from the records when it is invalid', async () => {
    const { services } = await startSessions();
    services.keyValueStore.items.set(findKey(services, '/sessionIndex'), '{');

    const { sessions } = await reloadSessions(services);

    expect(getNames(sessions)).toEqual(['Tempo', 'Spin']);
  });

  test('marks no session invalid when it is rebuilt before the library loads', async () => {
    const { services } = await startSessions([tempo]);
    services.keyValueStore.items.delete(findKey(services, '/sessionIndex'));

    const { sessions } = await reloadSessions(services);

    expect(sessions.store.getState().summaries).toMatchObject([
      { isValid: true, isEstimatePending: true },
    ]);
  });

  test('shows an edit whose record was written and whose index write failed', async () => {
    const { sessions, services } = await startSessions();
    const { keyValueStore } = services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, value) =>
      isIndexKey(key)
        ? Promise.reject(new Error('Disk full'))
        : setItem(key, value);

    await renameTempo(sessions, 'Hills');

    expect(getNames((await reloadSessions(services)).sessions)).toEqual([
      'Hills',
      'Spin',
    ]);
  });

  test('does not show an edit whose record write failed', async () => {
    const { sessions, services } = await startSessions();
    services.keyValueStore.failWrites(isRecordKey);

    await renameTempo(sessions, 'Hills');

    expect(getNames((await reloadSessions(services)).sessions)).toEqual([
      'Tempo',
      'Spin',
    ]);
  });

  test('does not show a deleted session after its own write failed', async () => {
    const { sessions, services } = await startSessions();
    services.keyValueStore.failWrites(isIndexKey);

    await sessions.deleteSession('tempo');

    expect(getNames((await reloadSessions(services)).sessions)).toEqual([
      'Spin',
    ]);
  });
});

describe('a replacement of the data', () => {
  test('replaces the summaries', async () => {
    const { sessions, services } = await startSessions();
    const other = await reloadSessions(services);
    await other.sessions.deleteSession('spin');

    await sessions.load();

    expect(getNames(sessions)).toEqual(['Tempo']);
  });

  test('drops an edit that was still waiting for its write', async () => {
    const { deleteAllData, sessions, services } = await startSessions();
    services.keyValueStore.failWrites(isRecordKey);
    await renameTempo(sessions, 'Hills');
    services.keyValueStore.failWrites(() => false);

    await deleteAllData();
    await sessions.retryWrites();

    expect(
      [...services.keyValueStore.items.keys()].filter(isRecordKey),
    ).toEqual([]);
  });
});

describe('a storage failure', () => {
  async function corruptTempo() {
    const { services } = await startSessions();
    const key = findKey(services, '/sessions/tempo');
    services.keyValueStore.items.set(key, '{"schemaVersion":');
    return { ...(await reloadSessions(services)), services, key };
  }

  test('invalid JSON is shown and logged', async () => {
    const modules = await corruptTempo();
    await modules.diagnostics.load();

    await modules.sessions.getSession('tempo');

    expect(getToastText(modules)).toBe('A session couldn’t be read.');
    expect(await modules.diagnostics.readAllEvents()).toContainEqual(
      expect.objectContaining({
        kind: 'error',
        message: 'A session couldn’t be read.',
      }),
    );
  });

  test('no later write overwrites the invalid record', async () => {
    const { key, services, sessions } = await corruptTempo();

    await sessions.setLastRunAt('tempo', 99);
    await sessions.setLastRunAt('spin', 99);

    expect(services.keyValueStore.items.get(key)).toBe('{"schemaVersion":');
  });

  test('the other records still load', async () => {
    const { sessions } = await corruptTempo();

    expect(await sessions.getSession('spin')).toEqual(spin);
  });

  test('readAllSessions rejects instead of leaving out an unreadable session', async () => {
    const { sessions } = await corruptTempo();

    await expect(sessions.readAllSessions()).rejects.toThrow('sessions/tempo');
  });

  test('a failed write is repeated when the app leaves the foreground', async () => {
    const { sessions, services } = await startSessions();
    services.keyValueStore.failWrites(isRecordKey);
    await renameTempo(sessions, 'Hills');
    services.keyValueStore.failWrites(() => false);

    services.lifecycle.setForeground(false);
    await services.clock.advanceBy(0);

    expect(getNames((await reloadSessions(services)).sessions)).toEqual([
      'Hills',
      'Spin',
    ]);
  });

  test('a failed deletion keeps the session in the list', async () => {
    const { sessions, services } = await startSessions();
    services.keyValueStore.failWrites(isRecordKey);

    expect(await sessions.deleteSession('tempo')).toBe(false);
    expect(getNames(sessions)).toEqual(['Tempo', 'Spin']);
  });
});
