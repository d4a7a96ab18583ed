import type { NativeMusicModule } from '../../../../modules/splitbeat-music';
import type { Clock } from '../../../utils/clock';
import type { Emitter } from '../../../utils/emitter';
import type {
  MusicEvent,
  MusicPlayer,
  QueueEntry,
  SubscriptionStatus,
} from '../../musicProvider';
import type { NetworkMonitor } from '../../services';
import { createTaskQueue } from '../../../utils/taskQueue';
import {
  createSkipEvent,
  createUnplayableEvent,
  inferTransition,
} from './inferTransition';
import { getUpcomingEntries, type LoadedQueue } from './loadedQueue';
import { loadQueue } from './loadQueue';
import { createPlayerReader } from './playerReader';
import { createPlayerTracker } from './playerTracker';
import type { Observation } from './queueAlignment';
import { replaceUpcoming } from './replaceUpcoming';

interface Dependencies {
  nativeModule: NativeMusicModule;
  clock: Clock;
  network: NetworkMonitor;
  emitter: Emitter<MusicEvent>;
  getSubscriptionStatus(): Promise<SubscriptionStatus>;
}

/** Commands and observations run one at a time, so none sees another's intermediate state. */
export function createNativeMusicPlayer(
  dependencies: Dependencies,
): MusicPlayer {
  const { nativeModule, clock, emitter } = dependencies;
  const enqueueTask = createTaskQueue();
  const reader = createPlayerReader(nativeModule, clock);
  const tracker = createPlayerTracker({
    nativeModule,
    clock,
    reader,
    enqueueTask,
    emitEvent: emitter.emit,
  });

  async function stopPlayer(
    isQueueExhausted: boolean,
    events?: MusicEvent[],
  ): Promise<void> {
    await nativeModule.clearQueue();
    tracker.setState({ kind: 'stopped', isQueueExhausted }, events);
  }

  async function playTracks(
    entries: QueueEntry[],
    startPositionSec: number,
  ): Promise<void> {
    const startedQueue = await loadQueue(
      { ...dependencies, reader },
      entries,
      startPositionSec,
    ).catch(async (error: unknown) => {
      // The previous queue would otherwise continue, and a load that timed out could start later.
      await stopPlayer(false);
      throw error;
    });
    if (!startedQueue)
      return stopPlayer(entries.length > 0, entries.map(createUnplayableEvent));

    const { queue, droppedEntries } = startedQueue;
    tracker.setState({ kind: 'loaded', queue }, [
      ...droppedEntries.map(createUnplayableEvent),
      { type: 'trackStarted', entryKey: queue.currentEntry.key },
    ]);
  }

  async function setPlaying(isPlaying: boolean): Promise<void> {
    const queue = await tracker.refreshQueue();
    if (!queue || queue.isPlaying === isPlaying) return;

    await (isPlaying ? nativeModule.play() : nativeModule.pause());
    await reader.observeUntil(
      queue,
      ({ status }) => (status === 'playing') === isPlaying,
    );
    await tracker.refreshQueue();
  }

  /** Resolves to null if the player has no next entry, fails, or ignores the command. */
  async function skipInQueue(queue: LoadedQueue): Promise<Observation | null> {
    const upcomingEntries = getUpcomingEntries(queue);
    const isUpcoming = (entry: QueueEntry | null): boolean =>
      entry !== null && upcomingEntries.includes(entry);
    if (!queue.submittedEntries.some(isUpcoming)) return null;

    const isAccepted = await nativeModule.skipToNextEntry().then(
      () => true,
      () => false,
    );
    if (!isAccepted) return null;
    const observation = await reader.observeUntil(
      queue,
      state =>
        isUpcoming(state.alignedCurrentEntry) &&
        !inferTransition(queue, state).isProvisional,
    );
    return isUpcoming(observation.alignedCurrentEntry) ? observation : null;
  }

  async function skipTrack(): Promise<void> {
    const queue = await tracker.refreshQueue();
    if (!queue) return;

    const skipEvent = createSkipEvent(queue.currentEntry, queue.playedSec);
    const observation = await skipInQueue(queue);
    if (observation) {
      // As a paused entry, it counts as skipped even in its last seconds.
      const skippedQueue = {
        ...queue,
        isPlaying: false,
        observedAtMs: observation.atMs,
      };
      const { state, events } = inferTransition(skippedQueue, observation);
      return tracker.setState(state, events);
    }

    const upcomingEntries = getUpcomingEntries(queue);
    if (upcomingEntries.length === 0) return stopPlayer(true, [skipEvent]);
    emitter.emit(skipEvent);
    await playTracks(upcomingEntries, 0);
    await setPlaying(queue.isPlaying);
  }

  async function replaceUpcomingTracks(
    currentEntryKey: string,
    entries: QueueEntry[],
  ): Promise<void> {
    const queue = await tracker.refreshQueue();
    if (queue?.currentEntry.key !== currentEntryKey) {
      throw new Error(
        `currentEntryKey is "${currentEntryKey}", but the current entry is "${queue?.currentEntry.key}"`,
      );
    }
    tracker.setState({
      kind: 'loaded',
      queue: await replaceUpcoming({ nativeModule, reader }, queue, entries),
    });
  }

  return {
    playTracks: (entries, startPositionSec) =>
      enqueueTask(() => playTracks(entries, startPositionSec)),
    replaceUpcomingTracks: (currentEntryKey, entries) =>
      enqueueTask(() => replaceUpcomingTracks(currentEntryKey, entries)),
    pausePlayback: () => enqueueTask(() => setPlaying(false)),
    resumePlayback: () => enqueueTask(() => setPlaying(true)),
    skipTrack: () => enqueueTask(skipTrack),
    stopPlayback: () => enqueueTask(() => stopPlayer(false)),
    getPlayerSnapshot: () =>
      enqueueTask(async () => {
        await tracker.refreshQueue();
        return tracker.getSnapshot();
      }),
    subscribe: emitter.subscribe,
  };
}
