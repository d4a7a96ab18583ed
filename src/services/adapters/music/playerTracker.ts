import type { NativeMusicModule } from '../../../../modules/splitbeat-music';
import type { CancelTimeout, Clock } from '../../../utils/clock';
import type {
  MusicEvent,
  PlayerSnapshot,
  PlayerStatus,
} from '../../musicProvider';
import type { EnqueueTask } from '../../../utils/taskQueue';
import {
  inferTransition,
  type PlayerState,
  type Transition,
} from './inferTransition';
import type { LoadedQueue } from './loadedQueue';
import type { PlayerReader } from './playerReader';

/** The player has no event for a seek or a restart, so its position is polled. */
const POLL_INTERVAL_MS = 1000;
/** The states between two entries last up to 350 ms. */
const CONFIRMATION_DELAY_MS = 400;

/** Holds the last known state of the player. Call its methods only from `enqueueTask`. */
interface PlayerTracker {
  getSnapshot(): PlayerSnapshot;
  setState(state: PlayerState, events?: MusicEvent[]): void;
  /** Observes the player and emits what happened. Resolves to null without a loaded queue. */
  refreshQueue(): Promise<LoadedQueue | null>;
}

interface Dependencies {
  nativeModule: NativeMusicModule;
  clock: Clock;
  reader: PlayerReader;
  enqueueTask: EnqueueTask;
  emitEvent(event: MusicEvent): void;
}

function getStatus(state: PlayerState): PlayerStatus {
  if (state.kind === 'stopped') return 'stopped';
  const { isPlaying } = state.kind === 'loaded' ? state.queue : state;
  return isPlaying ? 'playing' : 'paused';
}

export function createPlayerTracker({
  nativeModule,
  clock,
  reader,
  enqueueTask,
  emitEvent,
}: Dependencies): PlayerTracker {
  let state: PlayerState = { kind: 'stopped', isQueueExhausted: false };
  let cancelPoll: CancelTimeout | undefined;
  let isRefreshQueued = false;

  const getQueue = (): LoadedQueue | null =>
    state.kind === 'loaded' ? state.queue : null;

  function schedulePoll(): void {
    cancelPoll?.();
    if (state.kind === 'loaded')
      cancelPoll = clock.setTimeout(requestRefresh, POLL_INTERVAL_MS);
  }

  function setState(nextState: PlayerState, events: MusicEvent[] = []): void {
    const previousStatus = getStatus(state);
    const status = getStatus(nextState);
    state = nextState;
    schedulePoll();
    events.forEach(emitEvent);
    if (status !== previousStatus) emitEvent({ type: 'statusChanged', status });
  }

  async function followQueue(queue: LoadedQueue): Promise<void> {
    let observation = await reader.observePlayer(queue);
    // Siri and CarPlay can turn these on during a run, which reorders the entries.
    if (observation.hasShuffleOrRepeat) {
      await nativeModule.disableShuffleAndRepeat();
      observation = await reader.observeUntil(
        queue,
        ({ hasShuffleOrRepeat }) => !hasShuffleOrRepeat,
      );
    }
    const inferAfterDelay = async (): Promise<Transition> =>
      inferTransition(
        queue,
        await reader.observeAfterDelay(queue, CONFIRMATION_DELAY_MS),
      );
    const firstTransition = inferTransition(queue, observation);
    let transition = firstTransition.isProvisional
      ? await inferAfterDelay()
      : firstTransition;
    // The confirmation of a seek can itself fall between two entries.
    if (
      firstTransition.state.kind === 'loaded' &&
      transition.state.kind !== 'loaded'
    )
      transition = await inferAfterDelay();
    // A rewound queue would start again from the lock screen.
    if (transition.state.kind === 'stopped') await nativeModule.clearQueue();
    setState(transition.state, transition.events);
  }

  async function refreshQueue(): Promise<LoadedQueue | null> {
    if (state.kind === 'loaded') {
      await followQueue(state.queue);
    } else if (state.kind === 'external') {
      const { status } = await nativeModule.getPlayerState();
      setState({ kind: 'external', isPlaying: status === 'playing' });
    }
    return getQueue();
  }

  function requestRefresh(): void {
    if (isRefreshQueued) return;
    isRefreshQueued = true;
    void enqueueTask(() => {
      isRefreshQueued = false;
      return refreshQueue().finally(schedulePoll);
    });
  }

  nativeModule.addListener('onPlayerChange', requestRefresh);

  return {
    setState,
    refreshQueue,
    getSnapshot() {
      const queue = getQueue();
      return {
        status: getStatus(state),
        entryKey: queue?.currentEntry.key ?? null,
        positionSec: queue?.positionSec ?? 0,
        playedSec: queue?.playedSec ?? 0,
        isQueueExhausted: state.kind === 'stopped' && state.isQueueExhausted,
      };
    },
  };
}
