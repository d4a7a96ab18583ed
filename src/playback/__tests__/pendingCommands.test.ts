import {
  createManualBlock,
  createSongCountBlock,
  prepareTestRun,
  startTestRun,
} from './startTestRun';

describe('with slow answers', () => {
  async function startSlowly() {
    const driver = await prepareTestRun([createManualBlock('A')]);
    driver.music.configure({ responseDelayMs: 2500 });
    await driver.modules.playback.startSession('session');
    await driver.advanceClock(0.5);
    return driver;
  }

  test.each([
    ['pause', 'paused'],
    ['end', 'ended'],
  ] as const)(
    '%s while preparing answers at once',
    async (action, expectedStatus) => {
      const driver = await startSlowly();

      void driver.modules.playback.sendCommand({ action });

      expect(driver.getRun().status).toBe(expectedStatus);
    },
  );

  test.each([
    [true, 'paused'],
    [false, 'preparing'],
  ])(
    'a submitted command resolves before the load (isApplicable: %s)',
    async (isApplicable, expectedStatus) => {
      const driver = await startSlowly();

      await driver.modules.playback.submitCommand(
        { action: 'pause' },
        () => isApplicable,
      );

      expect(driver.getRun().status).toBe(expectedStatus);
    },
  );

  test.each(['pause', 'end'] as const)(
    '%s while preparing makes no sound',
    async action => {
      const driver = await startSlowly();

      await driver.sendCommand(action);
      await driver.advanceClock(5);

      expect(driver.getPlayedTrackIds()).toEqual([]);
    },
  );

  test('end while preparing saves no run', async () => {
    const driver = await startSlowly();

    await driver.sendCommand('end');
    driver.music.configure({ responseDelayMs: 0 });
    await driver.relaunch();

    expect([
      driver.getRun(),
      await driver.modules.history.readAllRuns(),
    ]).toEqual([null, []]);
  });

  test('end while preparing does not count as the session’s last run', async () => {
    const driver = await startSlowly();

    await driver.sendCommand('end');

    expect(
      (await driver.modules.sessions.getSession('session'))?.lastRunAt,
    ).toBeNull();
  });

  test('a background task covers the load', async () => {
    const { music } = await startSlowly();

    expect([...music.nativeModule.backgroundTaskNames.values()]).toEqual([
      'Player commands',
    ]);
  });
});

test('a background task covers the write of an ended run', async () => {
  const driver = await startTestRun([createSongCountBlock('A', 1)]);
  const { backgroundTaskNames } = driver.music.nativeModule;
  const { setItem } = driver.services.keyValueStore;
  let namesDuringWrite;
  driver.services.keyValueStore.setItem = (key, value) => {
    if (key.includes('/runs/'))
      namesDuringWrite = [...backgroundTaskNames.values()];
    return setItem(key, value);
  };

  await driver.advanceClock(241);

  expect([namesDuringWrite, backgroundTaskNames.size]).toEqual([
    expect.arrayContaining(['End of a run']),
    0,
  ]);
});
