import { closeToSec, createAdapterHarness, TRACK_SEC } from './musicHarness';

describe('access', () => {
  it('reports a restricted library as denied', async () => {
    const { music } = createAdapterHarness({
      authorizationStatus: 'restricted',
    });

    expect(await music.requestAuthorization()).toBe('denied');
  });

  it('does not trust an inactive subscription that is reported offline', async () => {
    const { music, nativeModule, network } = createAdapterHarness();
    jest.spyOn(nativeModule, 'canPlayCatalogContent').mockResolvedValue(false);
    network.setOnline(false);

    expect(await music.getSubscriptionStatus()).toBe('unknown');
  });
});

describe('system shuffle and repeat', () => {
  it.each(['shuffles', 'repeats'] as const)(
    'P5: plays A, B, C although the player %s',
    async mode => {
      const harness = createAdapterHarness();
      harness.nativeModule.player[mode] = true;

      await harness.playKeys('A', 'B', 'C');
      await harness.advanceSec(4 * TRACK_SEC);

      expect(harness.listStartedSongIds()).toEqual(['A', 'B', 'C']);
    },
  );

  it('P5: plays A, B, C although repeat is turned on during A', async () => {
    const harness = createAdapterHarness();
    await harness.playKeys('A', 'B', 'C');

    harness.nativeModule.player.repeats = true;
    await harness.advanceSec(4 * TRACK_SEC);

    expect(harness.listStartedSongIds()).toEqual(['A', 'B', 'C']);
  });
});

describe('player faults', () => {
  it('emits no status of a load before the first playing', async () => {
    const harness = createAdapterHarness();

    await harness.playKeys('A');

    expect(
      harness.events.filter(({ type }) => type === 'statusChanged'),
    ).toEqual([{ type: 'statusChanged', status: 'playing' }]);
  });

  it('rejects and clears the queue when a load times out', async () => {
    const harness = createAdapterHarness({ playNeverFinishes: true });

    await expect(harness.playKeys('A')).rejects.toThrow('ERR_TIMEOUT');

    expect(harness.nativeModule.player.entries).toEqual([]);
    expect(await harness.getSnapshot()).toMatchObject({
      status: 'stopped',
      isQueueExhausted: false,
    });
  });

  it('stops the previous queue when the songs of a load cannot be read', async () => {
    const harness = createAdapterHarness();
    await harness.playKeys('A');
    jest
      .spyOn(harness.nativeModule, 'findPlayableSongIds')
      .mockRejectedValue(new Error('ERR_TIMEOUT'));

    await expect(harness.playKeys('B')).rejects.toThrow('ERR_TIMEOUT');

    expect(await harness.getSnapshot()).toMatchObject({ status: 'stopped' });
  });

  it('accepts a load that throws although the music has started', async () => {
    const harness = createAdapterHarness();
    const { play, player } = harness.nativeModule;
    jest.spyOn(harness.nativeModule, 'play').mockImplementation(async () => {
      await play();
      player.setStatus('playing');
      throw new Error('ERR_MUSIC_KIT');
    });

    await harness.playKeys('A');

    expect(await harness.getSnapshot()).toMatchObject({
      status: 'playing',
      entryKey: 'A',
    });
  });

  it('does not count the position of a replaced entry as played', async () => {
    const harness = createAdapterHarness();
    const { appClock, nativeModule } = harness;
    await harness.playKeys('A');
    await harness.advanceSec(20);
    const staleUntilMs = appClock.getNowMs() + 800;
    jest.spyOn(nativeModule, 'getPlayerState').mockImplementation(async () => {
      const state = nativeModule.player.getState();
      const isStale = appClock.getNowMs() < staleUntilMs;
      return isStale ? { ...state, positionSec: 20 } : state;
    });

    await harness.playKeys('B');
    await harness.advanceSec(5);

    expect(await harness.getSnapshot()).toMatchObject({
      entryKey: 'B',
      playedSec: closeToSec(5),
    });
  });

  it('stops loading after five unplayable first entries', async () => {
    const harness = createAdapterHarness({
      unplayableTrackIds: [...'ABCDEFGH'],
    });
    const play = jest.spyOn(harness.nativeModule, 'play');

    await harness.playKeys(...'ABCDEFGH');

    expect(play).toHaveBeenCalledTimes(5);
  });

  it('loads the next entry when the player ignores a skip', async () => {
    const harness = createAdapterHarness({ ignoresSkip: true });
    await harness.playKeys('A', 'B', 'C');

    await harness.runToCompletion(harness.music.skipTrack());

    expect(harness.listOutcomes()).toEqual(['skipped A']);
    expect(await harness.getSnapshot()).toMatchObject({
      status: 'playing',
      entryKey: 'B',
    });
  });

  it('reports an interruption as paused', async () => {
    const harness = createAdapterHarness();
    await harness.playKeys('A');
    await harness.advanceSec(10);

    harness.nativeModule.player.setStatus('interrupted');

    expect(await harness.getSnapshot()).toMatchObject({
      status: 'paused',
      entryKey: 'A',
      positionSec: closeToSec(10),
    });
  });

  it('does not report a stop in the middle of the queue as exhaustion', async () => {
    const harness = createAdapterHarness();
    await harness.playKeys('A', 'B', 'C');
    await harness.advanceSec(10);

    harness.nativeModule.player.setStatus('stopped');

    expect(await harness.getSnapshot()).toMatchObject({
      status: 'stopped',
      isQueueExhausted: false,
    });
    expect(harness.listOutcomes()).toEqual([]);
  });

  it('does not report a queue that was lost during a long pause as exhaustion', async () => {
    const harness = createAdapterHarness();
    await harness.playKeys('A', 'B', 'C');
    await harness.runToCompletion(harness.music.pausePlayback());

    harness.system.setSuspended(true);
    await harness.advanceSec(3600);
    harness.nativeModule.player.replaceQueue([]);
    harness.system.setSuspended(false);

    expect(await harness.getSnapshot()).toMatchObject({
      status: 'stopped',
      isQueueExhausted: false,
    });
  });

  it('stops a song that the player appends after the last entry', async () => {
    const harness = createAdapterHarness({ queueEnd: 'autoplay' });
    await harness.playKeys('A');

    await harness.advanceSec(TRACK_SEC + 1);

    expect(harness.nativeModule.player.getState().status).toBe('stopped');
    expect(await harness.getSnapshot()).toMatchObject({
      isQueueExhausted: true,
    });
  });
});

describe('queue edits', () => {
  it('appends only the new tail when the keys share a prefix', async () => {
    const harness = createAdapterHarness();
    const appendToQueue = jest.spyOn(harness.nativeModule, 'appendToQueue');
    await harness.playKeys('A', 'B', 'C');

    await harness.replaceUpcoming('A', 'B', 'C', 'D');

    expect(appendToQueue.mock.calls).toEqual([
      [[{ songId: 'D', endTimeSec: null }]],
    ]);
  });

  it('keeps the previous entries when the player rejects an edit', async () => {
    const harness = createAdapterHarness();
    jest
      .spyOn(harness.nativeModule, 'editQueue')
      .mockRejectedValue(new Error('ERR_QUEUE_CHANGED'));
    await harness.playKeys('A', 'B');

    await expect(harness.replaceUpcoming('A', 'C')).rejects.toThrow(
      'ERR_QUEUE_CHANGED',
    );
    await harness.advanceSec(TRACK_SEC + 1);

    expect(await harness.getSnapshot()).toMatchObject({ entryKey: 'B' });
  });

  it('sheds played entries, so that 400 entries stay within the limit of the player', async () => {
    const harness = createAdapterHarness();
    const keys = Array.from(
      { length: 400 },
      (_, index) => `${'ABC'[index % 3]}${index}`,
    );
    await harness.playKeys(...keys.slice(0, 100));

    for (let index = 50; index <= 300; index += 50) {
      for (let count = 0; count < 50; count += 1)
        harness.system.pressSystemNext();
      await harness.replaceUpcoming(
        keys[index],
        ...keys.slice(index + 1, index + 100),
      );
    }

    expect(await harness.getSnapshot()).toMatchObject({ entryKey: keys[300] });
    expect(harness.nativeModule.player.entries.length).toBeLessThanOrEqual(200);
  });
});
