import {
  runBlockSchema,
  type PlayEvent,
  type RunBlock,
  type RunRecord,
} from '../../src/history/models/runRecord';
import { createTestTrack, TEST_START_MS } from './testData';

/** A track id stands for that test track, played in full. */
export type TestPlay = string | (Partial<PlayEvent> & Pick<PlayEvent, 'track'>);

type TestRunBlock = Partial<RunBlock> & { plays: TestPlay[] };

/**
 * An ended run that reached every block. Blocks default to Manual and to the
 * names `Block 1`, `Block 2` and so on.
 *
 * @example createTestRun([{ plays: ['A', 'B'] }, { plays: ['C'] }], { id: 'run-2' })
 */
export function createTestRun(
  blocks: TestRunBlock[] = [{ plays: ['A'] }],
  overrides: Partial<RunRecord> = {},
): RunRecord {
  const { id = 'run', startedAt = TEST_START_MS } = overrides;
  const playEvents: PlayEvent[] = [];
  let endedAt = startedAt;
  blocks.forEach(({ plays }, blockIndex) => {
    for (const play of plays) {
      const fields =
        typeof play === 'string' ? { track: createTestTrack(play) } : play;
      const event = {
        blockIndex,
        visitIndex: blockIndex,
        startSec: 0,
        startedAt: endedAt,
        playedSec: fields.track.durationSec,
        skipped: false,
        unavailable: false,
        estimated: false,
        ...fields,
      };
      playEvents.push(event);
      endedAt += event.playedSec * 1000;
    }
  });
  return {
    id,
    sessionId: 'session',
    sessionName: 'Tuesday Tempo',
    startedAt,
    endedAt,
    state: 'ended',
    failureReason: null,
    currentBlockIndex: blocks.length - 1,
    replayOfRunId: null,
    blocks: blocks.map(({ plays: _plays, ...block }, blockIndex) =>
      runBlockSchema.parse({
        effort: 'steady',
        round: null,
        isExact: false,
        intervalTimer: null,
        id: `${id}-block-${blockIndex + 1}`,
        name: `Block ${blockIndex + 1}`,
        endRule: 'manual',
        endValue: null,
        ...block,
      }),
    ),
    playEvents,
    isStarred: false,
    ...overrides,
  };
}

/** `roundCount` rounds of `blocks` as one repeat group. `getPlays` receives each block's index in the result. */
export function createTestRounds(
  roundCount: number,
  blocks: Partial<RunBlock>[],
  getPlays: (playedIndex: number) => TestPlay[],
  groupId = 'group',
): TestRunBlock[] {
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    blocks.map((block, blockIndex) => ({
      id: `${groupId}-block-${blockIndex + 1}`,
      ...block,
      round: { groupId, number: roundIndex + 1, count: roundCount },
      plays: getPlays(roundIndex * blocks.length + blockIndex),
    })),
  ).flat();
}

/** Replaces the PlayEvents of `run` with `visits`, each a block index and its plays. */
export function replaceVisits(
  run: RunRecord,
  visits: [blockIndex: number, plays: TestPlay[]][],
): RunRecord {
  const { playEvents, endedAt } = createTestRun(
    visits.map(([blockIndex, plays], visitIndex) => ({
      plays: plays.map(play => ({
        ...(typeof play === 'string' ? { track: createTestTrack(play) } : play),
        blockIndex,
        visitIndex,
      })),
    })),
    { startedAt: run.startedAt },
  );
  const currentBlockIndex = visits.at(-1)?.[0] ?? 0;
  return { ...run, playEvents, endedAt, currentBlockIndex };
}

/** A play of the test track `trackId` for `playedSec`, without a skip. */
export function createTimedPlay(
  trackId: string,
  playedSec: number,
  overrides: Partial<PlayEvent> = {},
): TestPlay {
  return { track: createTestTrack(trackId), playedSec, ...overrides };
}

export function createSkippedPlay(
  trackId: string,
  playedSec: number,
): TestPlay {
  return { track: createTestTrack(trackId), playedSec, skipped: true };
}

export function createUnavailablePlay(trackId: string): TestPlay {
  return {
    track: createTestTrack(trackId),
    playedSec: 0,
    skipped: true,
    unavailable: true,
  };
}
