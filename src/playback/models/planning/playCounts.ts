import { getTrackIdentity } from '../../../library/models/trackIdentity';
import {
  createHiddenFilter,
  isTrackAvailable,
  type RunDraft,
} from './runDraft';
import { getPlanBlock } from './runPlan';

/** How often the rounds of each block have played each track, as a pass over the schedule goes on. */
export interface PlayCounts {
  addPlay(blockIndex: number, identity: string): void;
  /** Whether the track would play again before another one of the block has had its turn. */
  isEarlyRepeat(blockIndex: number, identity: string): boolean;
}

export function createPlayCounts(draft: RunDraft): PlayCounts {
  const countsBySourceId = new Map<string, Map<string, number>>();

  function getCounts(blockIndex: number): Map<string, number> {
    const { sourceId } = getPlanBlock(draft.plan, blockIndex);
    const counts = countsBySourceId.get(sourceId) ?? new Map<string, number>();
    countsBySourceId.set(sourceId, counts);
    return counts;
  }

  function addPlay(blockIndex: number, identity: string): void {
    const counts = getCounts(blockIndex);
    counts.set(identity, (counts.get(identity) ?? 0) + 1);
  }

  function isEarlyRepeat(blockIndex: number, identity: string): boolean {
    const counts = getCounts(blockIndex);
    const playCount = counts.get(identity) ?? 0;
    if (playCount === 0) return false;
    const isHidden = createHiddenFilter(draft, blockIndex);
    return getPlanBlock(draft.plan, blockIndex).tracks.some(
      other =>
        (counts.get(other.identity) ?? 0) < playCount &&
        !isHidden(other) &&
        isTrackAvailable(draft, other.track),
    );
  }

  for (const { blockIndex, track } of draft.playEvents)
    addPlay(blockIndex, getTrackIdentity(track));
  return { addPlay, isEarlyRepeat };
}
