import type { PlayEvent, RunBlock, RunRecord } from './runRecord';

export type BlockSummary = RunBlock & {
  durationSec: number;
  playEvents: PlayEvent[];
  isReached: boolean;
};

interface RunSummary {
  durationSec: number;
  /** Counts skipped tracks, but not unavailable ones, which never started. */
  playedTrackCount: number;
  blocks: BlockSummary[];
}

const sumPlayedSec = (playEvents: readonly PlayEvent[]): number =>
  playEvents.reduce((totalSec, event) => totalSec + event.playedSec, 0);

export function summarizeRun(run: RunRecord): RunSummary {
  const eventsByBlockIndex = run.blocks.map((): PlayEvent[] => []);
  for (const event of run.playEvents) {
    eventsByBlockIndex[event.blockIndex]?.push(event);
  }
  return {
    durationSec: sumPlayedSec(run.playEvents),
    playedTrackCount: run.playEvents.filter(event => !event.unavailable).length,
    blocks: run.blocks.map((block, blockIndex) => {
      const playEvents = eventsByBlockIndex[blockIndex] ?? [];
      return {
        ...block,
        durationSec: sumPlayedSec(playEvents),
        playEvents,
        isReached: blockIndex <= run.currentBlockIndex,
      };
    }),
  };
}

/** The word that marks a track which did not play to its end. */
export function getPlayEventMark(event: PlayEvent): string | undefined {
  if (event.unavailable) return 'Unavailable';
  return event.skipped ? 'Skipped' : undefined;
}
