import type { NativeMusicModule } from '../../../../modules/splitbeat-music';
import type { Clock } from '../../../utils/clock';
import type { ObservedQueue } from './loadedQueue';
import { createObservation, type Observation } from './queueAlignment';

const RETRY_INTERVAL_MS = 50;
const COMMAND_TIMEOUT_MS = 2000;

export interface PlayerReader {
  observePlayer(queue: ObservedQueue): Promise<Observation>;
  observeAfterDelay(
    queue: ObservedQueue,
    delayMs: number,
  ): Promise<Observation>;
  /**
   * A native command can resolve before the player's state reflects it.
   * Resolves to the first observation that satisfies `predicate`, or to the
   * last one after a timeout.
   */
  observeUntil(
    queue: ObservedQueue,
    predicate: (observation: Observation) => boolean,
  ): Promise<Observation>;
}

export function createPlayerReader(
  nativeModule: NativeMusicModule,
  clock: Clock,
): PlayerReader {
  async function observePlayer(queue: ObservedQueue): Promise<Observation> {
    const state = await nativeModule.getPlayerState();
    return createObservation(state, queue, clock.getNowMs());
  }

  async function observeAfterDelay(
    queue: ObservedQueue,
    delayMs: number,
  ): Promise<Observation> {
    await new Promise<void>(resolve => clock.setTimeout(resolve, delayMs));
    return observePlayer(queue);
  }

  return {
    observePlayer,
    observeAfterDelay,
    async observeUntil(queue, predicate) {
      const deadlineMs = clock.getNowMs() + COMMAND_TIMEOUT_MS;
      let observation = await observePlayer(queue);
      while (!predicate(observation) && observation.atMs < deadlineMs) {
        observation = await observeAfterDelay(queue, RETRY_INTERVAL_MS);
      }
      return observation;
    },
  };
}
