import type {
  NativeMusicErrorCode,
  NativeMusicModule,
} from '../../../../modules/splitbeat-music';
import type { QueueEntry, SubscriptionStatus } from '../../musicProvider';
import type { NetworkMonitor } from '../../services';
import type { LoadedQueue } from './loadedQueue';
import type { PlayerReader } from './playerReader';
import type { Observation } from './queueAlignment';
import { createQueueItems, filterPlayableEntries } from './queueItems';

/** Each attempt can take seconds, and a run fails after three unplayable songs anyway. */
const MAX_ATTEMPT_COUNT = 5;
const POSITION_TOLERANCE_SEC = 2;
const UNPLAYABLE_ERROR_CODE: NativeMusicErrorCode = 'ERR_UNPLAYABLE';

interface QueueLoaderDependencies {
  nativeModule: NativeMusicModule;
  network: NetworkMonitor;
  reader: PlayerReader;
  getSubscriptionStatus(): Promise<SubscriptionStatus>;
}

interface QueueRequest extends Pick<
  LoadedQueue,
  'entries' | 'submittedEntries'
> {
  startPositionSec: number;
}

interface StartedQueue {
  queue: LoadedQueue;
  /** The unplayable entries before the current one. */
  droppedEntries: QueueEntry[];
}

function isUnplayableError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === UNPLAYABLE_ERROR_CODE
  );
}

function isPlayingQueue({ status, alignedCurrentEntry }: Observation): boolean {
  return status === 'playing' && alignedCurrentEntry !== null;
}

async function startQueue(
  { nativeModule, reader }: QueueLoaderDependencies,
  { entries, submittedEntries, startPositionSec }: QueueRequest,
): Promise<StartedQueue> {
  await nativeModule.setQueue(createQueueItems(submittedEntries));
  await nativeModule.disableShuffleAndRepeat();
  const queue = { submittedEntries, currentEntry: null };
  await nativeModule.play().catch(async (error: unknown) => {
    // The player can throw code 2 although the music has started.
    if (!isPlayingQueue(await reader.observePlayer(queue))) throw error;
  });

  // During a load the status passes through `stopped` and `paused`, and the
  // position can still be that of the replaced entry.
  let observation = await reader.observeUntil(
    queue,
    state =>
      isPlayingQueue(state) && state.positionSec < POSITION_TOLERANCE_SEC,
  );
  const currentEntry = observation.alignedCurrentEntry;
  if (!currentEntry) {
    throw new Error(
      `The player has no current entry after play(), and its status is "${observation.status}"`,
    );
  }

  if (currentEntry === entries[0] && startPositionSec > 0) {
    await nativeModule.seekTo(startPositionSec);
    observation = await reader.observeUntil(
      queue,
      ({ positionSec }) =>
        Math.abs(positionSec - startPositionSec) < POSITION_TOLERANCE_SEC,
    );
  }
  const { alignedEntries, status, positionSec, atMs } = observation;
  return {
    queue: {
      entries,
      submittedEntries,
      currentEntry,
      isPlaying: status === 'playing',
      positionSec,
      playedSec: positionSec,
      observedAtMs: atMs,
    },
    // If the app was suspended during the load, the other earlier entries have played.
    droppedEntries: entries
      .slice(0, entries.indexOf(currentEntry))
      .filter(entry => !alignedEntries.includes(entry)),
  };
}

/** Starts the first entry that plays. Resolves to null if none does. */
export async function loadQueue(
  dependencies: QueueLoaderDependencies,
  entries: QueueEntry[],
  startPositionSec: number,
): Promise<StartedQueue | null> {
  const { nativeModule, network, getSubscriptionStatus } = dependencies;
  let submittedEntries = await filterPlayableEntries(nativeModule, entries);

  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && submittedEntries.length > 0;
    attempt += 1
  ) {
    try {
      return await startQueue(dependencies, {
        entries,
        submittedEntries,
        startPositionSec,
      });
    } catch (error) {
      if (!network.isOnline()) return null;
      // The player reports a lapsed subscription with the same code as an unplayable song.
      if (
        !isUnplayableError(error) ||
        (await getSubscriptionStatus()) === 'inactive'
      )
        throw error;
      submittedEntries = submittedEntries.slice(1);
    }
  }
  return null;
}
