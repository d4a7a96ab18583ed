import { closeToSec, TRACK_SEC } from './musicHarness';
import { createCountBlock, startAdapterSession } from './startAdapterSession';

describe.each([
  ['awake', 'advanceSec'],
  ['suspended', 'suspendForSec'],
] as const)('a session on the adapter, %s', (_name, passTime) => {
  it.each(['rewind', 'stopped', 'noEntry'] as const)(
    'plays every block and ends when the queue ends as "%s"',
    async queueEnd => {
      const app = await startAdapterSession(
        [createCountBlock('A', 'B'), createCountBlock('A', 'C')],
        { queueEnd },
      );

      await app[passTime](4 * TRACK_SEC + 10);

      expect(app.getRun().status).toBe('ended');
      expect(app.listStartedSongIds()).toEqual(['A', 'B', 'A', 'C']);
      expect(app.getRun().playEvents).toMatchObject(
        ['A', 'B', 'A', 'C'].map(id => ({
          track: { id },
          playedSec: TRACK_SEC,
          estimated: passTime === 'suspendForSec',
        })),
      );
    },
  );

  it('P8: is in block 2 with A and B recorded once C plays', async () => {
    const app = await startAdapterSession([
      createCountBlock('A'),
      createCountBlock('B', 'C'),
    ]);

    await app[passTime](2 * TRACK_SEC + 10);

    expect(app.getRun()).toMatchObject({
      status: 'playing',
      cursor: { blockIndex: 1 },
    });
    expect(app.listRecordedIds()).toEqual(['A', 'B']);
  });

  it('cuts a song that would overrun a Duration block', async () => {
    const app = await startAdapterSession([
      { endRule: 'duration', endValue: 60, trackIds: ['L'] },
      { trackIds: ['A'] },
    ]);

    await app[passTime](75);

    expect(app.getRun()).toMatchObject({
      cursor: { blockIndex: 1 },
      playEvents: [
        { track: { id: 'L' }, playedSec: closeToSec(63), skipped: false },
      ],
    });
  });

  it.each([false, true])(
    'records a dropped song as unavailable with dropsOnLoad %s',
    async dropsOnLoad => {
      const app = await startAdapterSession([createCountBlock('A', 'B', 'C')], {
        unplayableTrackIds: ['B'],
        dropsOnLoad,
      });

      await app[passTime](2 * TRACK_SEC + 10);

      expect(app.getRun()).toMatchObject({
        status: 'ended',
        playEvents: [
          { unavailable: false },
          { unavailable: true, playedSec: 0 },
          { unavailable: false },
        ],
      });
    },
  );

  it('counts each play of a repeated song when entry ids change', async () => {
    const app = await startAdapterSession([createCountBlock('A', 'A', 'B')], {
      changesEntryIds: true,
    });
    await app.advanceSec(TRACK_SEC - 10);

    await app[passTime](15);

    expect(app.listRecordedIds()).toEqual(['A']);
  });

  it('ends a run that opens and closes with one song when entry ids change', async () => {
    const app = await startAdapterSession([createCountBlock('A', 'B', 'A')], {
      changesEntryIds: true,
    });

    await app[passTime](3 * TRACK_SEC + 10);

    expect(app.getRun().status).toBe('ended');
  });

  it('counts a song of unknown duration toward a Duration block', async () => {
    const app = await startAdapterSession([
      { endRule: 'duration', endValue: 190, trackIds: ['U'] },
      { trackIds: ['L'] },
    ]);

    await app[passTime](210);

    expect(app.getRun()).toMatchObject({
      cursor: { blockIndex: 1 },
      playEvents: [{ playedSec: expect.closeTo(200, -1), skipped: false }],
    });
  });

  it('pauses at the song that could not load offline', async () => {
    const app = await startAdapterSession([createCountBlock('A', 'B', 'C')]);

    app.network.setOnline(false);
    await app[passTime](TRACK_SEC + 10);

    expect(app.getRun()).toMatchObject({
      status: 'paused',
      pauseReason: 'offline',
    });
    expect(app.listRecordedIds()).toEqual(['A']);
  });
});

describe('a session on the adapter', () => {
  it('counts a skip from the app and one from the system toward Song Count', async () => {
    const app = await startAdapterSession([
      createCountBlock('A', 'B'),
      { trackIds: ['C'] },
    ]);

    await app.sendCommand({ action: 'skip' });
    app.system.pressSystemNext();
    await app.advanceSec(1);

    expect(app.getRun()).toMatchObject({
      cursor: { blockIndex: 1 },
      playEvents: [{ skipped: true }, { skipped: true }],
    });
  });

  it('leaves a Finish Signal block for the next block', async () => {
    const app = await startAdapterSession([
      { endRule: 'finishSignal', trackIds: ['A', 'B'] },
      createCountBlock('C'),
    ]);
    await app.advanceSec(TRACK_SEC + 10);

    await app.sendCommand({ action: 'finish', blockIndex: 0 });
    await app.advanceSec(TRACK_SEC + 2);

    expect(app.getRun().status).toBe('ended');
    expect(app.listStartedSongIds()).toEqual(['A', 'B', 'C']);
  });

  it('returns to the first song of the block after a system previous across its boundary', async () => {
    const app = await startAdapterSession([
      createCountBlock('A'),
      createCountBlock('B', 'C'),
    ]);
    await app.advanceSec(TRACK_SEC + 1);

    app.system.pressSystemPrevious();
    await app.advanceSec(3);

    expect(app.getRun()).toMatchObject({
      status: 'playing',
      cursor: { blockIndex: 1 },
    });
    expect(app.nativeModule.player.currentEntry?.song.id).toBe('B');
  });

  it('plans a Duration block again after a skip, without loading a new queue', async () => {
    const app = await startAdapterSession([
      { endRule: 'duration', endValue: 80, trackIds: [...'ABCD'] },
      createCountBlock('E'),
    ]);
    await app.advanceSec(5);

    await app.sendCommand({ action: 'skip' });
    await app.advanceSec(4 * TRACK_SEC + 2);

    expect(app.listStartedSongIds()).toEqual([...'ABCDE']);
    expect(app.listRecordedIds()).toEqual([...'ABCDE']);
    expect(app.getLoadCount()).toBe(1);
  });

  it('plays 200 songs across suspensions by extending one queue', async () => {
    const app = await startAdapterSession([
      { endRule: 'songCount', endValue: 200, trackIds: [...'ABC'] },
    ]);

    for (let count = 0; count < 4; count += 1)
      await app.suspendForSec(55 * TRACK_SEC + 5);

    expect(app.getRun().status).toBe('ended');
    expect(app.listRecordedIds()).toHaveLength(200);
    expect(app.listRecordedIds()).toEqual(app.listStartedSongIds());
    expect(app.getLoadCount()).toBe(1);
  });

  it('continues an offline run when the connection returns', async () => {
    const app = await startAdapterSession([createCountBlock('A', 'B')]);
    app.network.setOnline(false);
    await app.advanceSec(TRACK_SEC + 10);

    app.network.setOnline(true);
    await app.advanceSec(2);

    expect(app.getRun().status).toBe('playing');
    expect(app.listStartedSongIds()).toEqual(['A', 'B']);
  });

  it('follows a system previous in a repeating block when entry ids change', async () => {
    const app = await startAdapterSession([{ trackIds: [...'ABC'] }], {
      changesEntryIds: true,
    });
    await app.advanceSec(TRACK_SEC + 1);

    app.system.pressSystemPrevious();
    await app.advanceSec(3);

    expect(app.getRun().cursor.songIndex).toBe(0);
  });

  it('records the songs that played after a suspension began during the load', async () => {
    const app = await startAdapterSession([
      { trackIds: ['H'] },
      createCountBlock('A', 'B', 'C'),
    ]);
    void app.playback.sendCommand({ action: 'nextBlock', blockIndex: 0 });
    await app.advanceSec(0.1);

    await app.suspendForSec(2 * TRACK_SEC + 10);

    expect(app.getRun().playEvents.slice(1)).toMatchObject(
      ['A', 'B'].map(id => ({ track: { id }, playedSec: TRACK_SEC })),
    );
  });

  it('retries the song that failed offline during a suspension', async () => {
    const app = await startAdapterSession([createCountBlock(...'ABCDE')]);
    await app.advanceSec(5);
    app.system.setSuspended(true);
    app.network.setOnline(false);
    await app.advanceSec(TRACK_SEC + 10);

    app.network.setOnline(true);
    app.system.setSuspended(false);
    await app.advanceSec(3);

    expect(app.getRun().status).toBe('playing');
    expect(app.listStartedSongIds()).toEqual(['A', 'B']);
  });

  it('records no upcoming song when the player stops among songs of unknown duration', async () => {
    const app = await startAdapterSession([createCountBlock('U', 'U', 'U')]);
    await app.advanceSec(10);

    app.nativeModule.player.replaceQueue([]);
    await app.advanceSec(2);

    expect(app.getRun().pauseReason).toBe('playerError');
    expect(app.listRecordedIds()).toEqual(['U']);
  });

  it('continues after a seek to the last moment of a song', async () => {
    const app = await startAdapterSession([createCountBlock('A', 'B', 'C')], {
      hasEntryGap: true,
    });
    await app.advanceSec(5);

    // The adapter confirms the seek 400 ms later, in the gap between the entries.
    app.system.seekTo(TRACK_SEC - 0.35);
    await app.reconcileRun();
    await app.advanceSec(2);

    expect(app.getRun().status).toBe('playing');
    expect(app.listRecordedIds()).toEqual(['A']);
  });

  it('fails after three unplayable songs in a row', async () => {
    const app = await startAdapterSession([createCountBlock(...'ABCD')], {
      unplayableTrackIds: [...'ABC'],
    });

    expect(app.getRun()).toMatchObject({
      status: 'failed',
      failureReason: 'unplayableTracks',
    });
    expect(app.nativeModule.player.getState().status).toBe('stopped');
  });

  it('fails when the subscription ends', async () => {
    const app = await startAdapterSession([createCountBlock('A', 'B')]);

    app.system.configure({ subscriptionStatus: 'inactive' });
    await app.advanceSec(1);

    expect(app.getRun()).toMatchObject({
      status: 'failed',
      failureReason: 'subscriptionLost',
    });
  });
});
