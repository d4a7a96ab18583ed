import fc from 'fast-check';

import type { ScriptedSettings } from '../../../../../dev/scriptedMusicModule';
import { startTestModules } from '../../../../../dev/testing/startTestModules';
import {
  createTestSession,
  createTestTrack,
} from '../../../../../dev/testing/testData';
import { createTestServices } from '../../../../../dev/testing/testServices';
import { getCursorTrack } from '../../../../playback/models/cursor';
import type { RunCommand } from '../../../../playback/models/runState';
import type { Block } from '../../../../sessions/models/session';
import {
  catalog,
  closeToSec,
  createAdapterHarness,
  TRACK_SEC,
} from './musicHarness';

const library = {
  ...catalog,
  tracks: [...catalog.tracks, createTestTrack('L', { durationSec: 300 })],
};

const createCountBlock = (...trackIds: string[]): Partial<Block> => ({
  endRule: 'songCount',
  endValue: trackIds.length,
  trackIds,
});

/** Runs a session through the whole app, on the adapter and the scripted native module. */
async function startSession(
  blocks: Partial<Block>[],
  settings?: Partial<ScriptedSettings>,
) {
  const harness = createAdapterHarness(settings, library);
  const { music, appClock, network, runToCompletion } = harness;
  const session = createTestSession(blocks);
  const { playback } = await startTestModules(
    { ...createTestServices(), music, network, clock: appClock },
    { sessions: [session] },
  );
  const reconcileRun = () => runToCompletion(playback.reconcileRun());
  await runToCompletion(playback.startSession(session.id));
  await reconcileRun();

  const getRun = () => playback.store.getState().run!;
  return {
    ...harness,
    getRun,
    reconcileRun,
    listRecordedIds: () => getRun().playEvents.map(({ track }) => track.id),
    sendCommand: (command: RunCommand) =>
      runToCompletion(playback.sendCommand(command)),
    async suspendForSec(durationSec: number) {
      harness.system.setSuspended(true);
      await harness.advanceSec(durationSec);
      harness.system.setSuspended(false);
      await reconcileRun();
    },
  };
}

describe.each([
  ['awake', 'advanceSec'],
  ['suspended', 'suspendForSec'],
] as const)('a session on the adapter, %s', (_name, passTime) => {
  it.each(['rewind', 'stopped', 'noEntry'] as const)(
    'plays every block and ends when the queue ends as "%s"',
    async queueEnd => {
      const app = await startSession(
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
    const app = await startSession([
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
    const app = await startSession([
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
      const app = await startSession([createCountBlock('A', 'B', 'C')], {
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

  it('pauses at the song that could not load offline', async () => {
    const app = await startSession([createCountBlock('A', 'B', 'C')]);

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
    const app = await startSession([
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
    const app = await startSession([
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
    const app = await startSession([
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
    const app = await startSession([
      { endRule: 'duration', endValue: 80, trackIds: [...'ABCD'] },
      createCountBlock('E'),
    ]);
    const setQueue = jest.spyOn(app.nativeModule, 'setQueue');
    await app.advanceSec(5);

    await app.sendCommand({ action: 'skip' });
    await app.advanceSec(4 * TRACK_SEC + 2);

    expect(app.listStartedSongIds()).toEqual([...'ABCDE']);
    expect(app.listRecordedIds()).toEqual([...'ABCDE']);
    expect(setQueue).not.toHaveBeenCalled();
  });

  it('plays 200 songs across suspensions by extending one queue', async () => {
    const app = await startSession([
      { endRule: 'songCount', endValue: 200, trackIds: [...'ABC'] },
    ]);
    const setQueue = jest.spyOn(app.nativeModule, 'setQueue');

    for (let count = 0; count < 4; count += 1)
      await app.suspendForSec(55 * TRACK_SEC + 5);

    expect(app.getRun().status).toBe('ended');
    expect(app.listRecordedIds()).toHaveLength(200);
    expect(app.listRecordedIds()).toEqual(app.listStartedSongIds());
    expect(setQueue).not.toHaveBeenCalled();
  });

  it('continues an offline run when the connection returns', async () => {
    const app = await startSession([createCountBlock('A', 'B')]);
    app.network.setOnline(false);
    await app.advanceSec(TRACK_SEC + 10);

    app.network.setOnline(true);
    await app.advanceSec(2);

    expect(app.getRun().status).toBe('playing');
    expect(app.listStartedSongIds()).toEqual(['A', 'B']);
  });

  it('fails after three unplayable songs in a row', async () => {
    const app = await startSession([createCountBlock(...'ABCD')], {
      unplayableTrackIds: [...'ABC'],
    });

    expect(app.getRun()).toMatchObject({
      status: 'failed',
      failureReason: 'unplayableTracks',
    });
    expect(app.nativeModule.player.getState().status).toBe('stopped');
  });

  it('fails when the subscription ends', async () => {
    const app = await startSession([createCountBlock('A', 'B')]);

    app.system.configure({ subscriptionStatus: 'inactive' });
    await app.advanceSec(1);

    expect(app.getRun()).toMatchObject({
      status: 'failed',
      failureReason: 'subscriptionLost',
    });
  });
});

type App = Awaited<ReturnType<typeof startSession>>;

const actions = {
  wait: (app: App) => app.advanceSec(17),
  suspend: (app: App) => app.suspendForSec(47),
  systemNext: (app: App) => app.system.pressSystemNext(),
  systemPrevious: (app: App) => app.system.pressSystemPrevious(),
  skip: (app: App) => app.sendCommand({ action: 'skip' }),
  previous: (app: App) => app.sendCommand({ action: 'previous' }),
  pause: (app: App) => app.sendCommand({ action: 'pause' }),
  play: (app: App) => app.sendCommand({ action: 'play' }),
};

it('shows the song that the player holds after any sequence of controls', async () => {
  const actionName = fc.constantFrom(
    ...(Object.keys(actions) as (keyof typeof actions)[]),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionName, { minLength: 6, maxLength: 12 }),
      fc.record({
        dropsOnLoad: fc.boolean(),
        hasEntryGap: fc.boolean(),
        unplayableTrackIds: fc.subarray(['B', 'E']),
      }),
      async (names, settings) => {
        const app = await startSession(
          [
            createCountBlock('A', 'B', 'C'),
            {
              type: 'pool',
              endRule: 'duration',
              endValue: 100,
              trackIds: [...'DEFL'],
            },
            { trackIds: [...'GH'] },
          ],
          settings,
        );

        for (const name of names) {
          await actions[name](app);
          await app.advanceSec(2.3);
          await app.reconcileRun();

          const { cursor, pauseReason } = app.getRun();
          const { currentEntry } = app.nativeModule.player;
          expect(pauseReason).toBeNull();
          // The engine unloads the player when "previous" moves a paused run.
          if (currentEntry)
            expect(getCursorTrack(cursor).id).toBe(currentEntry.song.id);
        }
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});
