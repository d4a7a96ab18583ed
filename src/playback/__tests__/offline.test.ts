import {
  createManualBlock,
  createSongCountBlock,
  startTestRun,
} from './startTestRun';

describe('offline', () => {
  async function goOfflineBeforeSecondSong() {
    const driver = await startTestRun([createSongCountBlock('ABCDE', 5)]);
    driver.services.network.setOnline(false);
    await driver.advanceClock(300);
    return driver;
  }

  test('pauses at the song that cannot load, without recording it', async () => {
    const driver = await goOfflineBeforeSecondSong();
    expect(driver.getRun()).toMatchObject({
      status: 'paused',
      pauseReason: 'offline',
    });
    expect([driver.getTrackId(), driver.getRecordedTrackIds()]).toEqual([
      'B',
      ['A'],
    ]);
  });

  test('continues with that song when the connection returns', async () => {
    const driver = await goOfflineBeforeSecondSong();
    await driver.performExternally(() =>
      driver.services.network.setOnline(true),
    );
    expect([
      driver.getRun().status,
      driver.music.getCurrentTrack()?.id,
    ]).toEqual(['playing', 'B']);
  });

  test('waits at the song on wake when the connection was lost and restored during a suspension', async () => {
    const driver = await startTestRun([createSongCountBlock('ABCDE', 5)]);
    await driver.suspendApp();
    driver.services.network.setOnline(false);
    await driver.advanceClock(300);
    driver.services.network.setOnline(true);
    await driver.unlockPhone();
    expect([
      driver.getTrackId(),
      driver.getRecordedTrackIds(),
      driver.music.getStatus(),
    ]).toEqual(['B', ['A'], 'paused']);
  });

  test('stays paused when the connection returns after 2 minutes', async () => {
    const driver = await goOfflineBeforeSecondSong();
    await driver.advanceClock(61);
    await driver.performExternally(() =>
      driver.services.network.setOnline(true),
    );
    expect(driver.getRun().status).toBe('paused');
  });

  test('lets other music continue when the connection returns', async () => {
    const driver = await goOfflineBeforeSecondSong();
    driver.music.playExternalTrack('Podcast');
    await driver.advanceClock(10);
    await driver.performExternally(() =>
      driver.services.network.setOnline(true),
    );
    expect(driver.music.getCurrentTrack()?.id).toBe('Podcast');
  });

  test('records no song that was skipped without making sound', async () => {
    const driver = await goOfflineBeforeSecondSong();
    for (let skipCount = 0; skipCount < 3; skipCount += 1)
      await driver.sendCommand('skip');
    expect(driver.getRecordedTrackIds()).toEqual(['A']);
  });

  test('passes over a song that the library lists as unavailable', async () => {
    const driver = await startTestRun([createSongCountBlock('ABC', 3)], {
      musicSettings: { unavailableTrackIds: ['B'] },
    });
    driver.services.network.setOnline(false);
    await driver.advanceClock(300);
    expect([driver.getRun().pauseReason, driver.getTrackId()]).toEqual([
      'offline',
      'C',
    ]);
  });

  test('allows three skips without failing the run', async () => {
    const driver = await goOfflineBeforeSecondSong();
    for (let skipCount = 0; skipCount < 3; skipCount += 1)
      await driver.sendCommand('skip');
    expect([driver.getRun().pauseReason, driver.getTrackId()]).toEqual([
      'offline',
      'E',
    ]);
  });

  test('leaves a run that the user paused alone when the connection returns', async () => {
    const driver = await startTestRun([createManualBlock('A')]);
    await driver.sendCommand('pause');
    await driver.performExternally(() =>
      driver.services.network.setOnline(false),
    );
    await driver.performExternally(() =>
      driver.services.network.setOnline(true),
    );
    expect(driver.getRun().status).toBe('paused');
  });
});
