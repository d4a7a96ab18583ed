import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { removeBlock, renameSession } from '../models/sessionEdits';
import type { SessionSummary } from '../models/sessionSummary';
import type { Sessions } from '../sessions';
import {
  getNames,
  isRecordKey,
  reloadSessions,
  renameTempo,
  spin,
  startSessions,
  tempo,
} from './sessionSteps';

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
    const { sessions, services } = await startSessions();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    sessions.editSession('tempo', session => renameSession(session, 'Hills'));

    expect(getNames(sessions)).toEqual(['Hills', 'Spin']);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('a burst of edits writes the record once', async () => {
    const { sessions, services } = await startSessions();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await Promise.all(
      ['H', 'Hi', 'Hill'].map(name => renameTempo(sessions, name)),
    );

    expect(setItem.mock.calls.filter(([key]) => isRecordKey(key))).toHaveLength(
      1,
    );
  });

  test('an edited copy survives the deletion of its source', async () => {
    const { sessions, services } = await startSessions([tempo]);
    const copy = (await sessions.duplicateSession('tempo'))!;

    sessions.editSession(copy.id, session =>
      removeBlock(session, copy.blocks[0].id),
    );
    await sessions.deleteSession('tempo');

    const relaunched = await reloadSessions(services);
    expect(await relaunched.sessions.readAllSessions()).toEqual([
      { ...copy, blocks: [copy.blocks[1]] },
    ]);
  });

  test('a copy shares no id with its source', async () => {
    const { sessions } = await startSessions([tempo]);

    const copy = (await sessions.duplicateSession('tempo'))!;

    const ids = [tempo, copy].flatMap(({ id, blocks }) => [
      id,
      ...blocks.map(block => block.id),
    ]);
    expect(new Set(ids).size).toBe(6);
  });

  test('a draft that was never edited is not stored', async () => {
    const { sessions } = await startSessions([]);

    sessions.createDraft();

    expect(await sessions.readAllSessions()).toEqual([]);
  });

  test('setLastRunAt keeps an edit that is made while it waits', async () => {
    const { sessions } = await startSessions();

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
    const { sessions, services } = await startSessions();

    await Promise.all([
      sessions.deleteSession('tempo'),
      sessions.setLastRunAt('tempo', 99),
    ]);

    expect(getNames((await reloadSessions(services)).sessions)).toEqual([
      'Spin',
    ]);
  });
});

describe('addSession', () => {
  test('stores the session', async () => {
    const { sessions, services } = await startSessions([]);

    const session = sessions.addSession({ name: 'Hills', blocks: spin.blocks });
    await sessions.retryWrites();

    const relaunched = await reloadSessions(services);
    expect(await relaunched.sessions.readAllSessions()).toEqual([session]);
  });

  test('keeps a group on the new ids of its blocks', async () => {
    const { sessions } = await startSessions([]);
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
    const { sessions } = await startSessions([spin]);

    const names = [spin, spin].map(
      content => sessions.addSession(content).name,
    );

    expect(names).toEqual(['Spin 2', 'Spin 3']);
  });

  test('keeps a numbered name within 60 characters', async () => {
    const session = { ...spin, name: '🚴'.repeat(60) };
    const { sessions } = await startSessions([session]);

    expect(sessions.addSession(session).name).toBe(`${'🚴'.repeat(58)} 2`);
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
    (await startSessions([session], services)).stop();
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
