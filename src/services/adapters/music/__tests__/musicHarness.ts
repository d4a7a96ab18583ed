import type { Catalog } from '../../../../../dev/catalog';
import { createFakeDeviceServices } from '../../../../../dev/fakeDeviceServices';
import { createFakeMusicProvider } from '../../../../../dev/fakeMusicProvider';
import {
  createManualClock,
  type ManualClock,
} from '../../../../../dev/manualClock';
import {
  createScriptedMusicModule,
  type ScriptedSettings,
} from '../../../../../dev/scriptedMusicModule';
import { createForeignEntry } from '../../../../../dev/scriptedMusicModulePlayer';
import {
  createTestTrack,
  TEST_START_MS,
} from '../../../../../dev/testing/testData';
import type { Clock } from '../../../../utils/clock';
import type {
  MusicEvent,
  MusicProvider,
  QueueEntry,
} from '../../../musicProvider';
import { createNativeMusicProvider } from '../nativeMusicProvider';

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
    endTimeSec: null,
  }));
}

/** The app's view of `clock`: timers that fall due during a suspension run after it. */
function createSuspendableClock(clock: Clock) {
  const dueCallbacks = new Set<() => void>();
  let isSuspended = false;
  return {
    getNowMs: clock.getNowMs,
    setTimeout(callback: () => void, delayMs: number) {
      const runCallback = () => callback();
      const cancel = clock.setTimeout(
        () => (isSuspended ? dueCallbacks.add(runCallback) : callback()),
        delayMs,
      );
      return () => {
        cancel();
        dueCallbacks.delete(runCallback);
      };
    },
    setSuspended(nextIsSuspended: boolean) {
      isSuspended = nextIsSuspended;
      if (isSuspended) return;
      dueCallbacks.forEach(runCallback => runCallback());
      dueCallbacks.clear();
    },
  };
}

function createHelpers(music: MusicProvider, clock: ManualClock) {
  const events: MusicEvent[] = [];
  music.subscribe(event => events.push(event));

  /** Advances the clock until `promise` settles. No real timer fires meanwhile, so `promise` must not need one. */
  async function runToCompletion<Result>(promise: Promise<Result>) {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await clock.advanceBy(0);
    while (!isSettled) await clock.advanceBy(10);
    return promise;
  }

  return {
    music,
    events,
    runToCompletion,
    advanceSec: (durationSec: number) => clock.advanceBy(durationSec * 1000),
    playKeys: (...keys: string[]) =>
      runToCompletion(music.playTracks(createEntries(...keys), 0)),
    replaceUpcoming: (currentKey: string, ...keys: string[]) =>
      runToCompletion(
        music.replaceUpcomingTracks(currentKey, createEntries(...keys)),
      ),
    getSnapshot: () => runToCompletion(music.getPlayerSnapshot()),
    /** For example `['ended A', 'unplayable B', 'skipped C']`. */
    listOutcomes: () =>
      events.flatMap(event => {
        if (event.type === 'unplayable') return `unplayable ${event.entryKey}`;
        if (event.type !== 'trackEnded') return [];
        return `${event.skipped ? 'skipped' : 'ended'} ${event.entryKey}`;
      }),
  };
}

export function createFakeHarness() {
  const clock = createManualClock(TEST_START_MS);
  const { network } = createFakeDeviceServices(1);
  const music = createFakeMusicProvider({ catalog, clock, network });
  music.configure({ authorizationStatus: 'authorized' });
  return {
    ...createHelpers(music, clock),
    appClock: clock,
    network,
    system: music,
    listStartedSongIds: () => music.getPlayLog().map(({ trackId }) => trackId),
  };
}

export function createAdapterHarness(
  settings: Partial<ScriptedSettings> = {},
  library = catalog,
) {
  const clock = createManualClock(TEST_START_MS);
  const appClock = createSuspendableClock(clock);
  const { network } = createFakeDeviceServices(1);
  const nativeModule = createScriptedMusicModule({
    catalog: library,
    clock,
    network,
  });
  nativeModule.configure(settings);
  const { player } = nativeModule;
  const music = createNativeMusicProvider({
    nativeModule,
    clock: appClock,
    network,
  });
  return {
    ...createHelpers(music, clock),
    appClock,
    nativeModule,
    network,
    system: {
      configure: nativeModule.configure,
      pressSystemNext: player.moveToNext,
      pressSystemPrevious: player.moveToPrevious,
      pressSystemPause: () => player.setStatus('paused'),
      pressSystemPlay: () => player.setStatus('playing'),
      seekTo: player.seekTo,
      playExternalTrack(title: string) {
        player.replaceQueue([createForeignEntry(title)]);
        player.setStatus('playing');
        player.startEntry(0);
      },
      setSuspended(isSuspended: boolean) {
        nativeModule.configure({ isSuspended });
        appClock.setSuspended(isSuspended);
      },
    },
    listStartedSongIds: () => player.startedSongIds,
  };
}

export const harnessCases = [
  ['fake provider', createFakeHarness],
  ['adapter', () => createAdapterHarness()],
  [
    'adapter, queue ends stopped',
    () => createAdapterHarness({ queueEnd: 'stopped', dropsOnLoad: true }),
  ],
  [
    'adapter, queue ends with no entry',
    () => createAdapterHarness({ queueEnd: 'noEntry', hasEntryGap: true }),
  ],
  [
    'adapter, entry ids change',
    () => createAdapterHarness({ changesEntryIds: true }),
  ],
] as const;

/** Within 0.5 s, which covers the delays of the scripted player. */
export const closeToSec = (expectedSec: number) =>
  expect.closeTo(expectedSec, 0);
