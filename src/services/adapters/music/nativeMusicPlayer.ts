import type {
  NativeMusicErrorCode,
  NativeMusicModule,
} from '../../../../modules/splitbeat-music';
import type { Clock } from '../../../utils/clock';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { createTaskQueue } from '../../../utils/taskQueue';
import {
  UnplayableTrackError,
  type MusicPlayer,
  type PlayerObservation,
  type QueueEntry,
  type QueueLoad,
  type SubscriptionStatus,
} from '../../musicProvider';
import { inferObservation, isTransitional } from './inferObservation';
import { createPlayerReader } from './playerReader';
import type { PlayerReading } from './playerReading';
import { isSameTrack } from './queueAlignment';
import { createQueueEditor } from './queueEditor';
import {
  getElapsedSec,
  getUpcomingEntries,
  isSuspensionGap,
  POSITION_TOLERANCE_SEC,
  type TrackedQueue,
} from './trackedQueue';

/** The states between two entries last up to 350 ms. */
const TRANSITION_TIMEOUT_MS = 400;
/** The length of a background task. A longer load was suspended. */
const MAX_LOAD_SEC = 30;
const UNPLAYABLE_ERROR_CODE: NativeMusicErrorCode = 'ERR_UNPLAYABLE';

interface Dependencies {
  nativeModule: NativeMusicModule;
  clock: Clock;
  getSubscriptionStatus(): Promise<SubscriptionStatus>;
}

export function createNativeMusicPlayer({
  nativeModule,
  clock,
  getSubscriptionStatus,
}: Dependencies): Omit<MusicPlayer, 'subscribe'> {
  const enqueueTask = createTaskQueue();
  const reader = createPlayerReader(nativeModule, clock);
  const editor = createQueueEditor(nativeModule, reader);
  let queue: TrackedQueue | null = null;
  /** The entries of the last cleared queue, which a system control can still resume. */
  let clearedEntries: QueueEntry[] = [];
  let idleObservedAtMs = clock.getNowMs();

  function getQueue(): TrackedQueue {
    if (!queue) throw new Error('The player holds no queue');
    return queue;
  }

  function updateQueue(changes: Partial<TrackedQueue>): void {
    queue = { ...getQueue(), ...changes };
  }

  function releaseQueue(): void {
    queue = null;
    idleObservedAtMs = clock.getNowMs();
  }

  async function convertError(error: unknown): Promise<never> {
    const isUnplayable =
      error instanceof Error &&
      'code' in error &&
      error.code === UNPLAYABLE_ERROR_CODE;
    // The player reports a lapsed subscription with the same code.
    if (isUnplayable && (await getSubscriptionStatus()) !== 'inactive')
      throw new UnplayableTrackError(getErrorMessage(error));
    throw error;
  }

  async function seekToPosition(positionSec: number): Promise<void> {
    await nativeModule.seekTo(positionSec);
    updateQueue({ positionSec, observedAtMs: clock.getNowMs() });
    await reader.readUntil(
      getQueue(),
      reading =>
        Math.abs(reading.positionSec - positionSec) <= POSITION_TOLERANCE_SEC,
    );
  }

  async function prepareQueue(load: QueueLoad): Promise<void> {
    queue = await editor.assignQueue(load, clock.getNowMs());
    await nativeModule.disableShuffleAndRepeat();
    await nativeModule.prepareToPlay().catch(convertError);
    if (load.positionSec > 0) await nativeModule.seekTo(load.positionSec);
    updateQueue({ observedAtMs: clock.getNowMs() });
    // Without these entries, the system's "previous" control only restarts the track.
    if (load.precedingEntries.length > 0)
      queue = await editor
        .prependEntries(getQueue(), load.precedingEntries)
        .catch(getQueue);
  }

  /** Rejects after a suspension, so that the music does not start when the user opens the app. */
  async function loadQueue(load: QueueLoad): Promise<void> {
    const startMs = clock.getNowMs();
    try {
      await prepareQueue(load).finally(() => {
        if (getElapsedSec(startMs, clock.getNowMs()) > MAX_LOAD_SEC)
          throw new Error(`The load took more than ${MAX_LOAD_SEC} s`);
      });
    } catch (error) {
      // The previous queue would otherwise continue.
      await stopPlayback();
      throw error;
    }
  }

  async function resumePlayback(): Promise<void> {
    const isPlaying = ({ status, alignedEntry }: PlayerReading): boolean =>
      status === 'playing' && alignedEntry !== null;
    await nativeModule.play().catch(async (error: unknown) => {
      // The player can throw although the music has started.
      if (!isPlaying(await reader.readPlayer(getQueue())))
        await convertError(error);
    });
    updateQueue({ isPlaying: true });

    const { currentEntry, positionSec } = getQueue();
    // After a load, the position can still be that of the replaced entry.
    const reading = await reader.readUntil(
      getQueue(),
      state =>
        isPlaying(state) &&
        state.positionSec <=
          positionSec + state.elapsedSec + POSITION_TOLERANCE_SEC,
    );
    const hasIgnoredSeek =
      isPlaying(reading) &&
      reading.alignedEntry === currentEntry &&
      reading.positionSec < positionSec - POSITION_TOLERANCE_SEC;
    if (hasIgnoredSeek) await seekToPosition(positionSec);
  }

  async function pausePlayback(): Promise<void> {
    const isPaused = (reading: PlayerReading): boolean =>
      reading.status !== 'playing' && !isTransitional(getQueue(), reading);
    await nativeModule.pause();
    if (
      isPaused(
        await reader.readUntil(getQueue(), isPaused, TRANSITION_TIMEOUT_MS),
      )
    )
      return;
    // The player can ignore a command that arrives between two entries.
    await nativeModule.pause();
    await reader.readUntil(getQueue(), isPaused);
  }

  async function skipEntry(): Promise<void> {
    const { currentEntry, submittedEntries } = getQueue();
    const [nextEntry] = getUpcomingEntries(getQueue());
    if (!nextEntry || !submittedEntries.includes(nextEntry))
      throw new Error(
        `The player holds no playable entry after "${currentEntry.key}"`,
      );

    // After a suspension, the player can have finished and rewound to `currentEntry`.
    const hasLeftEntry = (reading: PlayerReading): boolean =>
      isSuspensionGap(reading.elapsedSec) ||
      (reading.alignedEntry !== currentEntry &&
        !isTransitional(getQueue(), reading));
    const observedAtMs = clock.getNowMs();
    // If the entry has just ended by itself, a skip would pass the next one too.
    if ((await reader.readPlayer(getQueue())).alignedEntry === currentEntry)
      await nativeModule.skipToNextEntry();
    if (!hasLeftEntry(await reader.readUntil(getQueue(), hasLeftEntry)))
      throw new Error(`The player did not leave entry "${currentEntry.key}"`);
    updateQueue({
      currentEntry: nextEntry,
      positionSec: nextEntry.startSec,
      observedAtMs,
    });
  }

  async function stopPlayback(): Promise<void> {
    if (queue) {
      clearedEntries = queue.entries;
      // While the app is suspended, a system control then resumes one track at most.
      await editor.replaceUpcomingEntries(queue, []).catch(() => null);
    }
    releaseQueue();
    await nativeModule.clearQueue();
  }

  /** The playback process keeps a cleared queue, and a system control can resume it. */
  async function pauseClearedQueue(): Promise<void> {
    if (queue || clearedEntries.length === 0) return;
    const { currentEntry, status } = await nativeModule.getPlayerState();
    const isClearedEntry =
      !currentEntry ||
      clearedEntries.some(entry => isSameTrack(entry, currentEntry));
    if (status === 'playing' && isClearedEntry) await nativeModule.pause();
  }

  async function observeIdlePlayer(): Promise<PlayerObservation> {
    const isAfterSuspension = isSuspensionGap(
      getElapsedSec(idleObservedAtMs, clock.getNowMs()),
    );
    idleObservedAtMs = clock.getNowMs();
    return {
      passedEntries: [],
      snapshot: (await nativeModule.isOtherAudioPlaying())
        ? { kind: 'externalChange', title: null }
        : { kind: 'stopped' },
      isAfterSuspension,
    };
  }

  async function readSettledPlayer(
    trackedQueue: TrackedQueue,
  ): Promise<PlayerReading> {
    const reading = await reader.readUntil(
      trackedQueue,
      state => !isTransitional(trackedQueue, state),
      TRANSITION_TIMEOUT_MS,
    );
    if (!reading.hasShuffleOrRepeat) return reading;
    // Siri and CarPlay can turn these on during a run, which reorders the entries.
    await nativeModule.disableShuffleAndRepeat();
    return reader.readUntil(trackedQueue, state => !state.hasShuffleOrRepeat);
  }

  async function observeQueue(
    trackedQueue: TrackedQueue,
  ): Promise<PlayerObservation> {
    const reading = await readSettledPlayer(trackedQueue);
    const { alignedEntry, currentEntry, elapsedSec } = reading;
    const { passedEntries, snapshot } = inferObservation(trackedQueue, reading);
    const observation = {
      passedEntries,
      snapshot,
      isAfterSuspension: isSuspensionGap(elapsedSec),
    };

    if (snapshot.kind === 'atEntry' && alignedEntry) {
      const { isPlaying, positionSec } = snapshot;
      const lastEntry = reading.entries.at(-1);
      updateQueue({
        settledLastEntry: lastEntry?.isTransient === false ? lastEntry : null,
        currentEntry: alignedEntry,
        isPlaying,
        positionSec,
        observedAtMs: clock.getNowMs(),
      });
      if (positionSec >= alignedEntry.startSec - POSITION_TOLERANCE_SEC)
        return observation;
      // The player ignored the entry's start position.
      await seekToPosition(alignedEntry.startSec);
      return {
        ...observation,
        snapshot: { ...snapshot, positionSec: alignedEntry.startSec },
      };
    }

    const isExternalTrack =
      currentEntry !== null &&
      alignedEntry === null &&
      snapshot.kind !== 'queueEnded';
    if (isExternalTrack) releaseQueue();
    else await stopPlayback();
    return observation;
  }

  nativeModule.addListener(
    'onPlayerChange',
    () => void enqueueTask(pauseClearedQueue),
  );

  return {
    loadQueue: load => enqueueTask(() => loadQueue(load)),
    replaceUpcomingEntries: entries =>
      enqueueTask(async () => {
        queue = await editor.replaceUpcomingEntries(getQueue(), entries);
      }),
    resumePlayback: () => enqueueTask(resumePlayback),
    pausePlayback: () => enqueueTask(pausePlayback),
    skipEntry: () => enqueueTask(skipEntry),
    stopPlayback: () => enqueueTask(stopPlayback),
    observePlayer: () =>
      enqueueTask(() => (queue ? observeQueue(queue) : observeIdlePlayer())),
  };
}
