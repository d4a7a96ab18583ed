import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { createAppModules, type AppModules } from '../../appModules';
import type { Session } from '../models/session';
import { removeBlock, renameSession } from '../models/sessionEdits';
import type { SessionSummary } from '../models/sessionSummary';
import type { Sessions } from '../sessions';

const tempo = createTestSession([{}, {}], {
  id: 'tempo',
  name: 'Tempo',
  createdAt: 2,
});
const spin = createTestSession([{}], {
  id: 'spin',
  name: 'Spin',
  createdAt: 1,
});

const isIndexKey = (key: string) => key.endsWith('/sessionIndex');
const isRecordKey = (key: string) => key.includes('/sessions/');
const findKey = ({ keyValueStore }: TestServices, suffix: string) =>
  [...keyValueStore.items.keys()].find(key => key.endsWith(suffix)) ?? '';
const getNames = (sessions: Sessions) =>
  sessions.store.getState().summaries.map(({ name }) => name);
const getToastText = ({ toasts }: AppModules) =>
  toasts.store.getState().toast?.text;

async function setUp(
  initialSessions: Session[] = [tempo, spin],
  services = createTestServices(),
) {
  const modules = await startTestModules(services, {
    sessions: initialSessions,
  });
  return { ...modules, services };
}

/** The state that a relaunch shows first, before any background work. */
async function loadAgain(services: TestServices): Promise<AppModules> {
  const modules = createAppModules(services);
  await modules.sessions.load();
  return modules;
}

function renameTempo(sessions: Sessions, name: string): Promise<void> {
  sessions.editSession('tempo', session => renameSession(session, name));
  return sessions.retryWrites();
}

function waitForSummary(
  sessions: Sessions,
  isMatch: (summary: SessionSummary) => boolean,
): Promise<SessionSummary> {
  return new Promise(resolve => {
    const checkState = () => {
      const summary = sessions.store.getState().summaries.find(isMatch);
      if (summary) resolve(summary);
    };
    sessions.store.subscribe(checkState);
    checkState();
  });
}

describe('editing', () => {
  test('an edit is in the store before its write starts', async () => {
    const { sessions, services } = await setUp();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    sessions.editSession('tempo', session => renameSession(session, 'Hills'));

    expect(getNames(sessions)).toEqual(['Hills', 'Spin']);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('a burst of edits writes the record once', async () => {
    const { sessions, services } = await setUp();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await Promise.all(
      ['H', 'Hi', 'Hill'].map(name => renameTempo(sessions, name)),
    );

    expect(setItem.mock.calls.filter(([key]) => isRecordKey(key))).toHaveLength(
      1,
    );
  });

  test('an edited copy survives the deletion of its source', async () => {
    const { sessions, services } = await setUp([tempo]);
    const copy = (await sessions.duplicateSession('tempo'))!;

    sessions.editSession(copy.id, session =>
      removeBlock(session, copy.blocks[0].id),
    );
    await sessions.deleteSession('tempo');

    const relaunched = await loadAgain(services);
    expect(await relaunched.sessions.readAllSessions()).toEqual([
      { ...copy, blocks: [copy.blocks[1]] },
    ]);
  });

  test('a copy shares no id with its source', async () => {
    const { sessions } = await setUp([tempo]);

    const copy = (await sessions.duplicateSession('tempo'))!;

    const ids = [tempo, copy].flatMap(({ id, blocks }) => [
      id,
      ...blocks.map(block => block.id),
    ]);
    expect(new Set(ids).size).toBe(6);
  });

  test('a draft that was never edited is not stored', async () => {
    const { sessions } = await setUp([]);

    sessions.createDraft();

    expect(await sessions.readAllSessions()).toEqual([]);
  });

  test('setLastRunAt keeps an edit that is made while it waits', async () => {
    const { sessions } = await setUp();

    await Promise.all([
      sessions.setLastRunAt('tempo', 99),
      renameTempo(sessions, 'Hills'),
    ]);

    expect(await sessions.getSession('tempo')).toMatchObject({
      name: 'Hills',
      lastRunAt: 99,
    });
  });

  test('setLastRunAt does not bring back a session that is being deleted', async () => {
    const { sessions, services } = await setUp();

    await Promise.all([
      sessions.deleteSession('tempo'),
      sessions.setLastRunAt('tempo', 99),
    ]);

    expect(getNames((await loadAgain(services)).sessions)).toEqual(['Spin']);
  });
});

describe('addSession', () => {
  test('stores the session', async () => {
    const { sessions, services } = await setUp([]);

    const session = sessions.addSession({ name: 'Hills', blocks: spin.blocks });
    await sessions.retryWrites();

    const relaunched = await loadAgain(services);
    expect(await relaunched.sessions.readAllSessions()).toEqual([session]);
  });

  test('keeps a group on the new ids of its blocks', async () => {
    const { sessions } = await setUp([]);
    const blockIds = tempo.blocks.map(({ id }) => id);

    const { blocks, repeatGroups } = sessions.addSession({
      ...tempo,
      repeatGroups: [
        { id: 'group', blockIds, roundCount: 2, skipsLastBlock: false },
      ],
    });

    expect(repeatGroups[0].blockIds).toEqual(blocks.map(({ id }) => id));
  });

  test('numbers a name that is in use', async () => {
    const { sessions } = await setUp([spin]);

    const names = [spin, spin].map(
      content => sessions.addSession(content).name,
    );

    expect(names).toEqual(['Spin 2', 'Spin 3']);
  });

  test('keeps a numbered name within 60 characters', async () => {
    const session = { ...spin, name: '🚴'.repeat(60) };
    const { sessions } = await setUp([session]);

    expect(sessions.addSession(session).name).toBe(`${'🚴'.repeat(58)} 2`);
  });
});

describe('the index', () => {
  test('gives the estimates without a read of a session or of the library', async () => {
    const { services } = await setUp();
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    const { sessions } = await loadAgain(services);

    const readKeys = getItem.mock.calls.map(([key]) => key);
    expect(
      readKeys.filter(key => isRecordKey(key) || key.startsWith('library')),
    ).toEqual([]);
    expect(sessions.store.getState().summaries[0].estimate.durationSec).toBe(
      480,
    );
  });

  test('is rebuilt from the records when it is invalid', async () => {
    const { services } = await setUp();
    services.keyValueStore.items.set(findKey(services, '/sessionIndex'), '{');

    const { sessions } = await loadAgain(services);

    expect(getNames(sessions)).toEqual(['Tempo', 'Spin']);
  });

  test('marks no session invalid when it is rebuilt before the library loads', async () => {
    const { services } = await setUp([tempo]);
    services.keyValueStore.items.delete(findKey(services, '/sessionIndex'));

    const { sessions } = await loadAgain(services);

    expect(sessions.store.getState().summaries).toMatchObject([
      { isValid: true, isEstimatePending: true },
    ]);
  });

  test('shows an edit whose record was written and whose index write failed', async () => {
    const { sessions, services } = await setUp();
    const { keyValueStore } = services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, value) =>
      isIndexKey(key)
        ? Promise.reject(new Error('Disk full'))
        : setItem(key, value);

    await renameTempo(sessions, 'Hills');

    expect(getNames((await loadAgain(services)).sessions)).toEqual([
      'Hills',
      'Spin',
    ]);
  });

  test('does not show an edit whose record write failed', async () => {
    const { sessions, services } = await setUp();
    services.keyValueStore.failWrites(isRecordKey);

    await renameTempo(sessions, 'Hills');

    expect(getNames((await loadAgain(services)).sessions)).toEqual([
      'Tempo',
      'Spin',
    ]);
  });

  test('does not show a deleted session after its own write failed', async () => {
    const { sessions, services } = await setUp();
    services.keyValueStore.failWrites(isIndexKey);

    await sessions.deleteSession('tempo');

    expect(getNames((await loadAgain(services)).sessions)).toEqual(['Spin']);
  });
});

describe('a library change', () => {
  const createCatalog = (trackIds: string[] | null) => ({
    tracks: testTracks,
    playlists: trackIds ? [{ id: 'climb', name: 'Climb', trackIds }] : [],
  });

  async function changePlaylist(trackIds: string[] | null): Promise<Sessions> {
    const session = createTestSession([
      { type: 'playlist', playlistId: 'climb', trackIds: [] },
    ]);
    const services = createTestServices({ catalog: createCatalog(['A']) });
    (await setUp([session], services)).stop();
    services.music.setCatalog(createCatalog(trackIds));
    return (await startTestModules(services)).sessions;
  }

  test('updates the estimate when a playlist has grown', async () => {
    const sessions = await changePlaylist(['A', 'B', 'C']);

    const summary = await waitForSummary(
      sessions,
      ({ estimate }) => estimate.trackCount !== 1,
    );

    expect(summary.estimate.durationSec).toBe(720);
  });

  test.each([
    ['emptied', []],
    ['deleted', null],
  ])(
    'invalidates the session when its playlist was %s',
    async (_, trackIds) => {
      const sessions = await changePlaylist(trackIds);

      const summary = await waitForSummary(sessions, ({ isValid }) => !isValid);

      expect(summary.invalidBlockCount).toBe(1);
    },
  );
});

describe('a replacement of the data', () => {
  test('replaces the summaries', async () => {
    const { sessions, services } = await setUp();
    const other = await loadAgain(services);
    await other.sessions.deleteSession('spin');

    await sessions.load();

    expect(getNames(sessions)).toEqual(['Tempo']);
  });

  test('drops an edit that was still waiting for its write', async () => {
    const { deleteAllData, sessions, services } = await setUp();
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
    const { services } = await setUp();
    const key = findKey(services, '/sessions/tempo');
    services.keyValueStore.items.set(key, '{"schemaVersion":');
    return { ...(await loadAgain(services)), services, key };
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
    const { sessions, services } = await setUp();
    services.keyValueStore.failWrites(isRecordKey);
    await renameTempo(sessions, 'Hills');
    services.keyValueStore.failWrites(() => false);

    services.lifecycle.setForeground(false);
    await services.clock.advanceBy(0);

    expect(getNames((await loadAgain(services)).sessions)).toEqual([
      'Hills',
      'Spin',
    ]);
  });

  test('a failed deletion keeps the session in the list', async () => {
    const { sessions, services } = await setUp();
    services.keyValueStore.failWrites(isRecordKey);

    expect(await sessions.deleteSession('tempo')).toBe(false);
    expect(getNames(sessions)).toEqual(['Tempo', 'Spin']);
  });
});
