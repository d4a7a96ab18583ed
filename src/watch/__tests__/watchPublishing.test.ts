import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { readWatchLog, startPhone, testSession } from './startPhone';

describe('run', () => {
  test('a playing track is not published again while its position advances', async () => {
    const { startRun, services } = await startPhone();
    await startRun();
    const expectedCount = services.watchBridge.publishedStates.length;

    await services.clock.advanceBy(200_000);

    expect(services.watchBridge.publishedStates).toHaveLength(expectedCount);
  });

  test('the next track is published when a track ends', async () => {
    const { startRun, services, getPublishedSnapshot } = await startPhone();
    await startRun();

    await services.clock.advanceBy(240_000);

    expect(getPublishedSnapshot().run?.trackTitle).toBe('Song B');
  });

  test('a track without a title is named as on the phone', async () => {
    const tracks = [createTestTrack('A', { title: ' ' })];
    const { startRun, getPublishedSnapshot } = await startPhone({
      services: createTestServices({ catalog: { tracks, playlists: [] } }),
      sessions: [createTestSession([{ trackIds: ['A'] }])],
    });

    await startRun();

    expect(getPublishedSnapshot().run?.trackTitle).toBe('Untitled song');
  });

  test('a replay shows each block as a count of its recorded tracks', async () => {
    const {
      services,
      startRun,
      sendCommand,
      getRun,
      modules,
      getPublishedSnapshot,
    } = await startPhone();
    await startRun();
    await sendCommand({ action: 'skip' });
    await modules.playback.reconcileRun();
    await modules.playback.sendCommand({ action: 'end' });

    await modules.playback.startReplay(getRun()?.id ?? '');
    await modules.playback.reconcileRun();
    await services.clock.advanceBy(0);

    expect(getPublishedSnapshot().run).toMatchObject({
      status: 'playing',
      phases: [
        { blockName: 'Sprint', countText: '0/2', canFinish: false },
        { countText: '1/2' },
      ],
    });
  });

  test('a block change gives a haptic on the phone and on the watch', async () => {
    const { startRun, launchWatch, modules, services } = await startPhone();
    await startRun();
    const watch = await launchWatch();

    await modules.playback.sendCommand({ action: 'nextBlock', blockIndex: 0 });
    await services.clock.advanceBy(0);

    expect(services.haptics.triggeredKinds).toEqual(['success']);
    expect(watch.store.getState().playedHaptics).toEqual(['blockChanged']);
  });

  test('a failed publication is logged and does not affect the run', async () => {
    const { startRun, getRun, modules, services } = await startPhone();
    services.watchBridge.publishState = () =>
      Promise.reject(new Error('deliveryFailed'));

    await startRun();

    expect(getRun()?.status).toBe('playing');
    expect(await readWatchLog(modules)).toContain(
      'The state could not be sent to the watch',
    );
  });
});

describe('session list', () => {
  test('follows a rename', async () => {
    const { modules, getPublishedSnapshot } = await startPhone();

    await modules.sessions.saveSession({ ...testSession, name: 'Leg Day' });

    expect(getPublishedSnapshot().sessions).toMatchObject([
      { id: testSession.id, name: 'Leg Day', detail: '≈ 24 min+' },
    ]);
  });

  test('is not published for a save that changes nothing on the watch', async () => {
    const { modules, services } = await startPhone();
    const expectedCount = services.watchBridge.publishedStates.length;

    await modules.sessions.saveSession({ ...testSession, updatedAt: 1 });

    expect(services.watchBridge.publishedStates).toHaveLength(expectedCount);
  });

  test('starts with the session that ran last', async () => {
    const sessions = [
      createTestSession([{}], { id: 'old', createdAt: 1, lastRunAt: 3 }),
      createTestSession([{}], { id: 'new', createdAt: 2 }),
    ];

    const { getPublishedSnapshot } = await startPhone({ sessions });

    expect(getPublishedSnapshot().sessions.map(({ id }) => id)).toEqual([
      'old',
      'new',
    ]);
  });

  test('starts with a pinned session', async () => {
    const sessions = [
      createTestSession([{}], { id: 'recent', lastRunAt: 2 }),
      createTestSession([{}], { id: 'pinned', lastRunAt: 1, isPinned: true }),
    ];

    const { getPublishedSnapshot } = await startPhone({ sessions });

    expect(getPublishedSnapshot().sessions[0].id).toBe('pinned');
  });

  test('is never published empty while the sessions reload', async () => {
    const { modules, services } = await startPhone();
    const expectedCount = services.watchBridge.publishedStates.length;

    await modules.sessions.load();

    expect(services.watchBridge.publishedStates).toHaveLength(expectedCount);
  });

  test('is cleared together with the run by Delete all data', async () => {
    const { startRun, modules, getPublishedSnapshot } = await startPhone();
    await startRun();

    await modules.deleteAllData();

    expect(getPublishedSnapshot()).toMatchObject({ sessions: [], run: null });
  });
});

describe('revision', () => {
  test('increases after Delete all data and a relaunch', async () => {
    const { modules, services, getPublishedSnapshot } = await startPhone();
    await modules.deleteAllData();
    const { revision } = getPublishedSnapshot();
    modules.stop();
    await services.clock.advanceBy(1000);

    await startPhone({ services, sessions: [] });

    expect(getPublishedSnapshot().revision).toBeGreaterThan(revision);
  });

  test('overtakes a higher revision that the watch reports', async () => {
    const { sendCommand, getPublishedSnapshot } = await startPhone();
    const knownRevision = getPublishedSnapshot().revision + 1000;

    const { snapshot } = await sendCommand({
      action: 'requestState',
      knownRevision,
    });

    expect(snapshot.revision).toBeGreaterThan(knownRevision);
  });
});
