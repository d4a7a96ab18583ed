import type { Catalog } from '../../../../../dev/catalog';
import type { ScriptedSettings } from '../../../../../dev/music/scriptedSettings';
import { createTestTrack } from '../../../../../dev/testing/testData';
import { createTestServices } from '../../../../../dev/testing/testServices';
import type { QueueEntry, QueueLoad } from '../../../musicProvider';

export const TRACK_SEC = 30;

const createTrack = (id: string) =>
  createTestTrack(id, { durationSec: TRACK_SEC });

export const catalog: Catalog = {
  tracks: [...'ABCDEFGH'].map(createTrack),
  playlists: [{ id: 'tempo', name: 'Tempo', trackIds: ['C', 'A', 'C'] }],
};

/** Each key starts with its track's id: `A`, `B`, `A2`. */
export function createEntries(...keys: string[]): QueueEntry[] {
  return keys.map(key => ({
    key,
    track: createTrack(key[0]),
    startSec: 0,
    endSec: null,
  }));
}

/** The adapter over a scripted module whose commands take as long as on a phone. */
export function createHarness(settings: Partial<ScriptedSettings> = {}) {
  const { clock, music, network } = createTestServices({ catalog });
  music.configure({ hasLatency: true, ...settings });
  const runToCompletion = clock.advanceUntilSettled;

  const loadQueue = (load: Partial<QueueLoad>) =>
    runToCompletion(
      music.loadQueue({
        precedingEntries: [],
        entries: [],
        positionSec: 0,
        ...load,
      }),
    );

  async function playQueue(load: Partial<QueueLoad>) {
    await loadQueue(load);
    await runToCompletion(music.resumePlayback());
  }

  return {
    clock,
    music,
    nativeModule: music.nativeModule,
    network,
    runToCompletion,
    loadQueue,
    playQueue,
    playKeys: (...keys: string[]) =>
      playQueue({ entries: createEntries(...keys) }),
    replaceUpcoming: (...keys: string[]) =>
      runToCompletion(music.replaceUpcomingEntries(createEntries(...keys))),
    observePlayer: () => runToCompletion(music.observePlayer()),
    advanceSec: (durationSec: number) => clock.advanceBy(durationSec * 1000),
    listPlayedIds: () => music.getPlayLog().map(({ trackId }) => trackId),
  };
}

/** Within 0.5 s, which covers the delays of the scripted player. */
export const closeToSec = (expectedSec: number) =>
  expect.closeTo(expectedSec, 0);
