import {
  closeToSec,
  createEntries,
  createHarness,
  TRACK_SEC,
} from './musicHarness';

describe('resumePlayback', () => {
  test('accepts a play that throws although the music has started', async () => {
    const harness = createHarness();
    jest.spyOn(harness.nativeModule, 'play').mockImplementation(async () => {
      harness.nativeModule.player.setStatus('playing');
      throw new Error('ERR_MUSIC_KIT');
    });

    await harness.playKeys('A');

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      key: 'A',
      isPlaying: true,
    });
  });

  test('waits until the position is no longer that of the replaced entry', async () => {
    const harness = createHarness();
    const { clock, nativeModule } = harness;
    const staleUntilMs = clock.getNowMs() + 1000;
    jest.spyOn(nativeModule, 'getPlayerState').mockImplementation(async () => {
      const state = nativeModule.player.getState();
      return clock.getNowMs() < staleUntilMs
        ? { ...state, positionSec: 20 }
        : state;
    });

    await harness.playKeys('B');

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      positionSec: closeToSec(0),
    });
  });
});

describe('skipEntry', () => {
  test('moves to the next entry, and does not report the one that it left', async () => {
    const harness = createHarness();
    await harness.playKeys('A', 'B', 'C');

    await harness.runToCompletion(harness.music.skipEntry());

    expect(await harness.observePlayer()).toMatchObject({
      passedEntries: [],
      snapshot: { key: 'B' },
    });
  });

  test('does not skip again if the entry has just ended by itself', async () => {
    const harness = createHarness();
    await harness.playKeys('A', 'B', 'C');
    await harness.advanceSec(TRACK_SEC + 0.2);

    await harness.runToCompletion(harness.music.skipEntry());

    expect(harness.listPlayedIds()).toEqual(['A', 'B']);
  });

  test('rejects if the player ignores it', async () => {
    const harness = createHarness({ ignoresSkip: true });
    await harness.playKeys('A', 'B');

    await expect(
      harness.runToCompletion(harness.music.skipEntry()),
    ).rejects.toThrow('did not leave entry "A"');
  });
});

describe('after stopPlayback, a system play', () => {
  async function stopQueue() {
    const harness = createHarness();
    await harness.playKeys('A', 'B', 'C');
    await harness.runToCompletion(harness.music.stopPlayback());
    await harness.advanceSec(1);
    return harness;
  }

  test('is paused again', async () => {
    const harness = await stopQueue();

    harness.music.pressSystemPlay();
    await harness.advanceSec(1);

    expect(harness.music.getStatus()).toBe('paused');
  });

  test('resumes one track at most while the app is suspended', async () => {
    const harness = await stopQueue();
    harness.clock.setSuspended(true);

    harness.music.pressSystemPlay();
    await harness.advanceSec(4 * TRACK_SEC);

    expect(harness.listPlayedIds()).toEqual(['A']);
  });

  test('of another track is left alone', async () => {
    const harness = await stopQueue();

    harness.music.playExternalTrack('Podcast');
    await harness.advanceSec(1);

    expect(harness.music.getStatus()).toBe('playing');
  });
});

describe('observePlayer', () => {
  test('waits out the gap between two entries', async () => {
    const harness = createHarness({ hasEntryGap: true });
    await harness.playKeys('A', 'B');
    await harness.advanceSec(TRACK_SEC - harness.music.getPositionSec() + 0.05);

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      key: 'B',
    });
  });

  test('turns off a repeat mode that was turned on during the queue', async () => {
    const harness = createHarness();
    await harness.playKeys('A', 'B');
    harness.nativeModule.player.repeats = true;

    await harness.observePlayer();
    await harness.advanceSec(3 * TRACK_SEC);

    expect(harness.listPlayedIds()).toEqual(['A', 'B']);
  });

  test('seeks if the player is before the start position of its entry', async () => {
    const harness = createHarness({ ignoresStartTime: true });
    const [first, second] = createEntries('A', 'B');
    await harness.playQueue({ entries: [first, { ...second, startSec: 20 }] });
    await harness.advanceSec(TRACK_SEC + 0.1);

    await harness.observePlayer();

    expect(harness.music.getPositionSec()).toEqual(closeToSec(20));
  });

  test('stops a track that the player appends after the last entry', async () => {
    const harness = createHarness({ queueEnd: 'autoplay' });
    await harness.playKeys('A');
    await harness.advanceSec(TRACK_SEC + 1);

    await harness.observePlayer();

    expect(harness.music.getStatus()).toBe('stopped');
  });

  test('finds the right copy of a repeated track when entry ids change', async () => {
    const harness = createHarness({ changesEntryIds: true });
    await harness.playKeys('A', 'B', 'A2', 'B2', 'A3');
    await harness.advanceSec(2 * TRACK_SEC + 10);

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      key: 'A2',
    });
  });
});
