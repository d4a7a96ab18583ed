import type { NativeMusicModule } from '../../../../modules/splitbeat-music';
import type { Clock } from '../../../utils/clock';
import { waitForDelay } from '../../../utils/waitForDelay';
import { createReading, type PlayerReading } from './playerReading';
import {
  getElapsedSec,
  isSuspensionGap,
  type TrackedQueue,
} from './trackedQueue';

const RETRY_INTERVAL_MS = 50;
const COMMAND_TIMEOUT_MS = 2000;

export interface PlayerReader {
  readPlayer(queue: TrackedQueue): Promise<PlayerReading>;
  /**
   * A native command can resolve before the player's state reflects it.
   * Resolves to the first reading that satisfies `predicate`, or to the last
   * one after `timeoutMs`.
   */
  readUntil(
    queue: TrackedQueue,
    predicate: (reading: PlayerReading) => boolean,
    timeoutMs?: number,
  ): Promise<PlayerReading>;
}

export function createPlayerReader(
  nativeModule: NativeMusicModule,
  clock: Clock,
): PlayerReader {
  async function readPlayer(queue: TrackedQueue): Promise<PlayerReading> {
    const startMs = clock.getNowMs();
    let state = await nativeModule.getPlayerState();
    // An answer that waited through a suspension describes the time before it.
    if (isSuspensionGap(getElapsedSec(startMs, clock.getNowMs())))
      state = await nativeModule.getPlayerState();
    return createReading(state, queue, clock.getNowMs());
  }

  return {
    readPlayer,
    async readUntil(queue, predicate, timeoutMs = COMMAND_TIMEOUT_MS) {
      let reading = await readPlayer(queue);
      for (
        let waitedMs = 0;
        waitedMs < timeoutMs && !predicate(reading);
        waitedMs += RETRY_INTERVAL_MS
      ) {
        await waitForDelay(clock, RETRY_INTERVAL_MS);
        reading = await readPlayer(queue);
      }
      return reading;
    },
  };
}
