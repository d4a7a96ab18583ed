import {
  createHiddenFilter,
  isTrackAvailable,
  listUnplayedEntries,
  type RunDraft,
} from './runDraft';
import { getPlanBlock } from './runPlan';

/** How often the rounds of one block have played each track, as a pass over the schedule goes on. */
export interface PlayCounts {
  addPlay(identity: string): void;
  /** Whether the track would play again before another one of the block has had its turn. */
  isEarlyRepeat(identity: string): boolean;
}

/** Starts with what the rounds have played, and what those before `blockIndex` have planned. */
export function createPlayCounts(
  draft: RunDraft,
  blockIndex: number,
): PlayCounts {
  const { blocks } = draft.plan;
  const { sourceId, tracks } = getPlanBlock(draft.plan, blockIndex);
  const isHidden = createHiddenFilter(draft, blockIndex);
  const counts = new Map<string, number>();
  const getCount = (identity: string): number => counts.get(identity) ?? 0;

  function addPlay(identity: string): void {
    counts.set(identity, getCount(identity) + 1);
  }

  function isEarlyRepeat(identity: string): boolean {
    const playCount = getCount(identity);
    return (
      playCount > 0 &&
      tracks.some(
        other =>
          getCount(other.identity) < playCount &&
          !isHidden(other) &&
          isTrackAvailable(draft, other.track),
      )
    );
  }

  draft.playedTracks.forEach(track => {
    if (blocks[track.blockIndex]?.sourceId === sourceId)
      addPlay(track.identity);
  });
  for (let index = draft.cursor.blockIndex; index < blockIndex; index += 1)
    if (blocks[index]?.sourceId === sourceId)
      listUnplayedEntries(draft, index).forEach(({ identity }) =>
        addPlay(identity),
      );
  return { addPlay, isEarlyRepeat };
}
