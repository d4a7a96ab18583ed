import type { NativeMusicModule } from '../../../../modules/splitbeat-music';
import type { Clock } from '../../../utils/clock';
import { createReading, type PlayerReading } from './playerReading';
import type { TrackedQueue } from './trackedQueue';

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
    const state = await nativeModule.getPlayerState();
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
        await new Promise<void>(resolve =>
          clock.setTimeout(resolve, RETRY_INTERVAL_MS),
        );
        reading = await readPlayer(queue);
      }
      return reading;
    },
  };
}
