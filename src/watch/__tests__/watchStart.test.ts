import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestSession, testTracks } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { startPhone, testSession } from './startPhone';

test('a start is refused for a session that no longer exists', async () => {
  const { sendCommand, modules } = await startPhone();
  await modules.sessions.deleteSession(testSession.id);

  const { refusal } = await sendCommand({ action: 'startSession' });

  expect(refusal).toBe('This session is no longer on your phone.');
});

test('the refusal of an invalid session names the block and its reason', async () => {
  const sessions = [createTestSession([{}, { name: 'Hill', trackIds: [] }])];
  const { sendCommand } = await startPhone({ sessions });

  const { refusal } = await sendCommand({ action: 'startSession' });

  expect(refusal).toBe('Hill: Add at least one song. Fix it on your phone.');
});

describe('an unreadable session', () => {
  async function startPhoneWithCorruptSession() {
    const { modules, services } = await startPhone();
    modules.stop();
    const { items } = services.keyValueStore;
    const key = [...items.keys()].find(key =>
      key.endsWith(`/${testSession.id}`),
    );
    items.set(key!, '{');
    return startPhone({ services, sessions: [] });
  }

  test('is refused as unreadable', async () => {
    const { sendCommand } = await startPhoneWithCorruptSession();

    const { refusal } = await sendCommand({ action: 'startSession' });

    expect(refusal).toMatch(/^This session can’t be read/);
  });

  test('is marked in the list', async () => {
    const { sendCommand } = await startPhoneWithCorruptSession();

    const { snapshot } = await sendCommand({ action: 'startSession' });

    expect(snapshot.sessions).toMatchObject([
      { canStart: false, detail: 'Can’t be read' },
    ]);
  });
});

test('a locked phone with an active run replies with that run at once', async () => {
  const { sendCommand, startRun, getRun, services } = await startPhone();
  await startRun();
  const expectedRunId = getRun()?.id;
  services.watchBridge.configure({ isPhoneLocked: true });

  const { result, snapshot } = await sendCommand({ action: 'startSession' });

  expect(result).toBe('refused');
  expect(snapshot.run?.runId).toBe(expectedRunId);
});

test('two starts that wait for the unlock begin one run', async () => {
  const { sendCommand, services } = await startPhone();
  services.watchBridge.configure({ isPhoneLocked: true });
  const replies = Promise.all([
    sendCommand({ action: 'startSession' }),
    sendCommand({ action: 'startSession' }),
  ]);
  await services.clock.advanceBy(1000);

  services.watchBridge.configure({ isPhoneLocked: false });

  expect((await replies).map(({ result }) => result)).toEqual([
    'accepted',
    'refused',
  ]);
});

test('a start that expires while the app is suspended plays nothing', async () => {
  const { sendCommand, getRun, services } = await startPhone();
  services.watchBridge.configure({ isPhoneLocked: true });
  const reply = sendCommand({ action: 'startSession' });
  await services.clock.advanceBy(1000);

  services.clock.jumpBy(60_000);
  services.watchBridge.configure({ isPhoneLocked: false });

  expect((await reply).result).toBe('expired');
  expect(getRun()).toBeNull();
});

test('a start that expires while its playlist is read plays nothing', async () => {
  const { sendCommand, getRun, services } = await startPhone({
    sessions: [createTestSession([{ type: 'playlist', playlistId: 'tempo' }])],
    services: createTestServices({
      catalog: {
        tracks: testTracks,
        playlists: [{ id: 'tempo', name: 'Tempo', trackIds: ['A'] }],
      },
    }),
  });
  services.music.configure({ responseDelayMs: 2000 });

  const reply = sendCommand({
    action: 'startSession',
    expiresAtMs: services.clock.getNowMs() + 1000,
  });
  await services.clock.advanceBy(5000);

  expect((await reply).result).toBe('expired');
  expect(getRun()).toBeNull();
});

test('a start that spends 10 s in transit plays nothing', async () => {
  const { launchWatch, getRun, services } = await startPhone();
  const watch = await launchWatch();
  services.watchBridge.configure({ messageDelayMs: 10_000 });

  await watch.pressSession();
  await services.clock.advanceBy(30_000);

  expect(getRun()).toBeNull();
});

test.each([
  [3000, 'accepted'],
  [12_000, 'expired'],
])(
  'a start that is buffered for %i ms until the app has launched is %s',
  async (launchDelayMs, expectedResult) => {
    const { sendCommand, modules, services } = await startPhone();
    modules.stop();
    const reply = sendCommand({ action: 'startSession' });
    await services.clock.advanceBy(launchDelayMs);

    await startTestModules(services);

    expect((await reply).result).toBe(expectedResult);
  },
);

test('the watch asks to open the app when the phone app never answers', async () => {
  const { launchWatch, modules, services } = await startPhone();
  const watch = await launchWatch();
  modules.stop();

  await watch.pressSession();
  await services.clock.advanceBy(15_000);

  expect(watch.getScreen()).toMatchObject({
    notice: { title: 'Open the app on your phone' },
  });
});

test('the watch shows Reconnecting when the link drops after the music has started', async () => {
  const { launchWatch, services } = await startPhone();
  const watch = await launchWatch();
  services.watchBridge.configure({ messageDelayMs: 1000 });
  await watch.pressSession();
  await services.clock.advanceBy(1500);

  services.watchBridge.configure({ isPhoneReachable: false });
  await services.clock.advanceBy(60_000);

  expect(services.music.getStatus()).toBe('playing');
  expect(watch.getScreen().kind).toBe('startUnconfirmed');
});
