import { UnplayableTrackError } from '../../../musicProvider';
import {
  closeToSec,
  createEntries,
  createHarness,
  TRACK_SEC,
} from './musicHarness';

describe('loadQueue', () => {
  test('makes no sound', async () => {
    const harness = createHarness();

    await harness.loadQueue({ entries: createEntries('A') });
    await harness.advanceSec(5);

    expect(harness.listPlayedIds()).toEqual([]);
  });

  test('seeks before the first sound', async () => {
    const harness = createHarness();

    await harness.playQueue({ entries: createEntries('A'), positionSec: 12 });

    expect(harness.music.getPlayLog()).toMatchObject([
      { trackId: 'A', startSec: 12 },
    ]);
  });

  test('seeks again after play if the paused player ignored the seek', async () => {
    const harness = createHarness({ ignoresPausedSeek: true });

    await harness.playQueue({ entries: createEntries('A'), positionSec: 12 });

    expect(harness.music.getPositionSec()).toEqual(closeToSec(12));
  });

  test('lets the system return to a preceding entry', async () => {
    const harness = createHarness();
    await harness.playQueue({
      precedingEntries: createEntries('A'),
      entries: createEntries('B', 'C'),
    });

    harness.music.pressSystemPrevious();

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      key: 'A',
    });
  });

  test('plays without the preceding entries if the player refuses them', async () => {
    const harness = createHarness();
    jest
      .spyOn(harness.nativeModule, 'editQueue')
      .mockRejectedValue(new Error('ERR_MUSIC_KIT'));

    await harness.playQueue({
      precedingEntries: createEntries('A'),
      entries: createEntries('B'),
    });

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      key: 'B',
      isPlaying: true,
    });
  });

  test.each([
    ['fails in the player', 'A'],
    ['is not in the library', 'Z'],
  ])(
    'rejects with UnplayableTrackError if the first track %s',
    async (_, key) => {
      const harness = createHarness({ unplayableTrackIds: ['A'] });

      await expect(harness.playKeys(key, 'B')).rejects.toThrow(
        UnplayableTrackError,
      );
    },
  );

  test('does not take a lapsed subscription for an unplayable track', async () => {
    const harness = createHarness({ subscriptionStatus: 'inactive' });

    await expect(harness.playKeys('A')).rejects.not.toThrow(
      UnplayableTrackError,
    );
  });

  test('rejects when the player times out', async () => {
    await expect(
      createHarness({ loadNeverFinishes: true }).playKeys('A'),
    ).rejects.toThrow('ERR_TIMEOUT');
  });

  test('stops the previous queue when it fails', async () => {
    const harness = createHarness();
    await harness.playKeys('A');
    jest
      .spyOn(harness.nativeModule, 'findPlayableSongIds')
      .mockRejectedValue(new Error('ERR_TIMEOUT'));

    await harness.playKeys('B').catch(() => null);

    expect(harness.music.getStatus()).toBe('stopped');
  });

  test.each(['shuffles', 'repeats'] as const)(
    'plays in order although the player %s',
    async mode => {
      const harness = createHarness();
      harness.nativeModule.player[mode] = true;

      await harness.playKeys('A', 'B', 'C');
      await harness.advanceSec(4 * TRACK_SEC);

      expect(harness.listPlayedIds()).toEqual(['A', 'B', 'C']);
    },
  );
});

describe('replaceUpcomingEntries', () => {
  test.each([[['B', 'C', 'D']], [['B', 'D']], [['D', 'E']], [[]]])(
    'replaces B and C with %j',
    async keys => {
      const harness = createHarness();
      await harness.playKeys('A', 'B', 'C');

      await harness.replaceUpcoming(...keys);
      await harness.advanceSec(4 * TRACK_SEC);

      expect(harness.listPlayedIds()).toEqual(['A', ...keys]);
    },
  );

  test('appends only the new tail when the keys share a prefix', async () => {
    const harness = createHarness();
    const appendToQueue = jest.spyOn(harness.nativeModule, 'appendToQueue');
    await harness.playKeys('A', 'B', 'C');

    await harness.replaceUpcoming('B', 'C', 'D');

    expect(appendToQueue.mock.calls).toEqual([
      [[{ songId: 'D', startTimeSec: null, endTimeSec: null }]],
    ]);
  });

  test('keeps the order of two extensions in direct succession', async () => {
    const harness = createHarness();
    await harness.playKeys('A');

    await harness.replaceUpcoming('B');
    await harness.replaceUpcoming('B', 'C');
    await harness.advanceSec(3 * TRACK_SEC);

    expect(harness.listPlayedIds()).toEqual(['A', 'B', 'C']);
  });

  test('replaces the right entries after the player dropped one', async () => {
    const harness = createHarness({ unplayableTrackIds: ['B'] });
    await harness.playKeys('A', 'B', 'C', 'D', 'E');
    await harness.advanceSec(TRACK_SEC + 1);
    await harness.observePlayer();

    await harness.replaceUpcoming('D', 'F');
    await harness.advanceSec(3 * TRACK_SEC);

    expect(harness.listPlayedIds()).toEqual(['A', 'C', 'D', 'F']);
  });

  test('changes nothing if the player has left the current entry', async () => {
    const harness = createHarness();
    await harness.playKeys('A', 'B', 'C');
    harness.music.pressSystemNext();

    await expect(harness.replaceUpcoming('D')).rejects.toThrow(
      'left entry "A"',
    );
    await harness.advanceSec(2 * TRACK_SEC);

    expect(harness.listPlayedIds()).toEqual(['A', 'B', 'C']);
  });

  test('removes played entries, so that 400 entries stay within the limit of the player', async () => {
    const harness = createHarness();
    const keys = Array.from(
      { length: 400 },
      (_, index) => `${'ABC'[index % 3]}${index}`,
    );
    await harness.playKeys(...keys.slice(0, 100));

    for (let index = 50; index <= 300; index += 50) {
      for (let count = 0; count < 50; count += 1)
        harness.music.pressSystemNext();
      await harness.observePlayer();
      await harness.replaceUpcoming(...keys.slice(index + 1, index + 100));
    }

    expect((await harness.observePlayer()).snapshot).toMatchObject({
      key: keys[300],
    });
    expect(harness.nativeModule.player.entries.length).toBeLessThanOrEqual(200);
  });
});
