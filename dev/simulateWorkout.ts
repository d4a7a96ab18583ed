import { createAppModules } from '../src/appModules';
import { isRunActive, type RunState } from '../src/playback/models/runState';
import type { Session } from '../src/sessions/models/session';
import { createSeededRandom, type Random } from '../src/utils/seededRandom';
import type { PlayLogEntry } from './music/scriptedPlayer';
import type { ScriptedSettings } from './music/scriptedSettings';
import {
  createTestSession,
  createTestTrack,
  type TestBlockFields,
} from './testing/testData';
import { createTestServices } from './testing/testServices';

/** When iOS suspends the app while the phone is locked. */
export const suspensionModes = [
  'awake',
  'fromFirstPause',
  'withUnlocks',
  'throughout',
] as const;
export const queueEnds: ScriptedSettings['queueEnd'][] = [
  'rewind',
  'stopped',
  'noEntry',
  'autoplay',
];

const LOCK_SEC = 10;
const STEP_SEC = 5;
const UNLOCK_SEC = 15;
const TRACK_COUNT = 60;

export interface WorkoutResult {
  /** Tracks that made sound, and that History lacks. */
  lostTrackCount: number;
  /** Tracks in History that made no sound. */
  inventedTrackCount: number;
  hasStartedSoundOnUnlock: boolean;
  /** The app asked "Where did you stop?". */
  hasAsked: boolean;
  /** The music was playing when the app was last suspended. */
  wasPlayingWhenSuspended: boolean;
  /** History's total time minus the time that the music played. */
  timeErrorSec: number;
}

const pickInteger = (random: Random, min: number, max: number): number =>
  min + Math.floor(random() * (max - min + 1));

/** Song Count and Duration blocks that add up to about `durationSec`. */
function createRandomSession(
  random: Random,
  trackIds: string[],
  durationSec: number,
): Session {
  const blocks: TestBlockFields[] = [];
  for (let totalSec = 0; totalSec < durationSec;) {
    const firstIndex = pickInteger(random, 0, TRACK_COUNT - 20);
    const source: TestBlockFields = {
      type: random() < 0.5 ? 'fixed' : 'pool',
      trackIds: trackIds.slice(firstIndex, firstIndex + 20),
      skipsIntros: random() < 0.2,
    };
    const minuteCount = pickInteger(random, 1, 15);
    totalSec += minuteCount * 60;
    blocks.push(
      random() < 0.4
        ? {
            ...source,
            endRule: 'songCount',
            endValue: Math.ceil(minuteCount / 4),
          }
        : {
            ...source,
            endRule: 'duration',
            endValue: minuteCount * 60,
            isExact: random() < 0.3,
          },
    );
  }
  return createTestSession(blocks);
}

/** How many items of `items` have no counterpart in `otherItems`. */
function countMissing(items: string[], otherItems: string[]): number {
  const unmatchedItems = [...otherItems];
  return items.filter(item => {
    const index = unmatchedItems.indexOf(item);
    if (index >= 0) unmatchedItems.splice(index, 1);
    return index < 0;
  }).length;
}

const sumPlayedSec = (items: { playedSec: number }[]): number =>
  items.reduce((sum, item) => sum + item.playedSec, 0);

/** A reload in the middle of a track starts a second stretch of sound. */
const mergeRepeats = (trackIds: string[]): string[] =>
  trackIds.filter((id, index) => id !== trackIds[index - 1]);

/**
 * Plays a random workout of 45 to 90 minutes on a locked phone, with one to
 * four lock-screen skips and one pause. In a quarter of the workouts, one of the
 * skips is in the last track. The phone is unlocked up to two hours after the
 * music ends, and a run that is still open is ended, which takes the
 * preselected answer.
 */
export async function simulateWorkout(
  seed: number,
  mode: (typeof suspensionModes)[number],
  queueEnd: ScriptedSettings['queueEnd'],
): Promise<WorkoutResult> {
  const random = createSeededRandom(seed);
  const tracks = Array.from({ length: TRACK_COUNT }, (_, index) =>
    createTestTrack(`${index}`, { durationSec: pickInteger(random, 150, 330) }),
  );
  const durationSec = pickInteger(random, 45, 80) * 60;
  const services = createTestServices({
    catalog: { tracks, playlists: [] },
    seed,
  });
  const { clock, lifecycle, music } = services;
  music.configure({ hasLatency: true, hasEntryGap: random() < 0.5, queueEnd });
  const modules = createAppModules(services);
  await modules.start();
  await modules.library.syncLibrary();
  await modules.sessions.saveSession(
    createRandomSession(
      random,
      tracks.map(({ id }) => id),
      durationSec,
    ),
  );
  await modules.playback.startSession('session');
  await clock.advanceBy(LOCK_SEC * 1000);

  const result = {
    hasStartedSoundOnUnlock: false,
    hasAsked: false,
    wasPlayingWhenSuspended: true,
  };
  const getRun = (): RunState | null => modules.playback.store.getState().run;
  const isRunAudible = (): boolean =>
    music.getStatus() === 'playing' &&
    music.getCurrentTrack()?.id !== 'Autoplay';
  const listRunPlays = (): PlayLogEntry[] =>
    music.getPlayLog().filter(({ trackId }) => trackId !== 'Autoplay');
  let isSuspended = false;

  async function lockPhone(suspendsApp: boolean): Promise<void> {
    if (isSuspended) return;
    lifecycle.setForeground(false);
    await clock.advanceUntilSettled(modules.playback.reconcileRun());
    if (!suspendsApp) return;
    result.wasPlayingWhenSuspended = music.getStatus() === 'playing';
    isSuspended = true;
    clock.setSuspended(true);
  }

  async function unlockPhone(): Promise<void> {
    const wasAudible = isRunAudible();
    const previousSec = sumPlayedSec(listRunPlays());
    isSuspended = false;
    clock.setSuspended(false);
    lifecycle.setForeground(true);
    await clock.advanceUntilSettled(modules.playback.reconcileRun());
    await clock.advanceBy(UNLOCK_SEC * 1000);
    result.hasStartedSoundOnUnlock ||=
      !wasAudible && sumPlayedSec(listRunPlays()) > previousSec;
    result.hasAsked ||= getRun()?.pauseReason === 'unknownStop';
  }

  const pickStep = (): number =>
    pickInteger(random, 1, (0.9 * durationSec) / STEP_SEC);
  let skipsLastTrack = random() < 0.25;
  const skipSteps = Array.from(
    { length: pickInteger(random, 1, 4) - Number(skipsLastTrack) },
    pickStep,
  );
  const { player } = music.nativeModule;
  const unlockSteps =
    mode === 'withUnlocks' ? [pickStep(), pickStep(), pickStep()] : [];
  const pauseStep = pickStep();
  await lockPhone(mode === 'withUnlocks' || mode === 'throughout');
  for (let step = 0; isRunAudible(); step += 1) {
    if (step === pauseStep) {
      music.pressSystemPause();
      await lockPhone(mode === 'fromFirstPause');
      await clock.advanceBy(pickInteger(random, 20, 300) * 1000);
      const unlocksInPause = mode === 'withUnlocks' && random() < 0.5;
      if (unlocksInPause) await unlockPhone();
      music.pressSystemPlay();
      if (unlocksInPause) await lockPhone(true);
    } else if (unlockSteps.includes(step)) {
      await unlockPhone();
      await lockPhone(true);
    }
    if (skipSteps.includes(step)) music.pressSystemNext();
    else if (skipsLastTrack && player.currentEntry === player.entries.at(-1)) {
      skipsLastTrack = false;
      music.pressSystemNext();
    }
    await clock.advanceBy(STEP_SEC * 1000);
    // The player is silent for a moment between two entries, and during a load.
    if (!isRunAudible()) await clock.advanceBy(2000);
  }
  await clock.advanceBy(
    pickInteger(random, 5, random() < 0.5 ? 120 : 7200) * 1000,
  );
  await unlockPhone();
  if (isRunActive(getRun()))
    await clock.advanceUntilSettled(
      modules.playback.sendCommand({ action: 'end' }),
    );

  const playEvents = (await modules.history.readAllRuns())[0]?.playEvents ?? [];
  modules.stop();
  // After a skip, the next queued track can sound for a moment before the rules replace it.
  const plays = listRunPlays().filter(({ playedSec }) => playedSec > 1);
  const playedIds = mergeRepeats(plays.map(({ trackId }) => trackId));
  const soundedIds = mergeRepeats(listRunPlays().map(({ trackId }) => trackId));
  const recordedIds = mergeRepeats(
    playEvents
      .filter(({ unavailable }) => !unavailable)
      .map(({ track }) => track.id),
  );
  return {
    ...result,
    lostTrackCount: countMissing(playedIds, recordedIds),
    inventedTrackCount: countMissing(recordedIds, soundedIds),
    timeErrorSec: sumPlayedSec(playEvents) - sumPlayedSec(plays),
  };
}
