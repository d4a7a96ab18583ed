import { createSeededRandom } from '../../../utils/seededRandom';
import {
  TIME_TOLERANCE_SEC,
  timeEntries,
  type TimedEntries,
} from './blockTiming';
import {
  findNeighbors,
  listCandidates,
  sampleCandidates,
  type BlockCandidate,
} from './candidates';
import type { DraftEditor } from './draftEditor';
import { fitTracksToDuration, MIN_FITTED_DURATION_SEC } from './durationFit';
import type { PlanTrack } from './planTrack';
import {
  createHiddenFilter,
  getReservedCount,
  hasPlayableTrack,
  listPlannedEntries,
  type RunDraft,
} from './runDraft';
import { getPlanBlock, isRandomBlock, type PlanBlock } from './runPlan';
import { drawTracks, groupByPenalty, sumNeighborPenalties } from './trackOrder';

/** A block schedules at most this many entries ahead, and more as it plays. */
export const MAX_LOOKAHEAD_COUNT = 200;

export function isFittedBlock(block: PlanBlock): boolean {
  return (
    block.drawMode === 'shuffled' &&
    block.endRule === 'duration' &&
    block.endValue >= MIN_FITTED_DURATION_SEC
  );
}

/** The last track that an earlier block on the same source reaches. */
function findPrecedingTrack(
  draft: RunDraft,
  blockIndex: number,
): PlanTrack | undefined {
  const { sourceId } = getPlanBlock(draft.plan, blockIndex);
  for (let index = blockIndex - 1; index >= 0; index -= 1) {
    if (draft.plan.blocks[index]?.sourceId !== sourceId) continue;
    const lastEntry = listPlannedEntries(draft, index).at(-1);
    if (lastEntry) return lastEntry;
  }
  return undefined;
}

function continueInOrder(
  draft: RunDraft,
  blockIndex: number,
  { entries }: TimedEntries,
  maxTrackCount: number,
): PlanTrack[] {
  // Most blocks end after a few tracks, so the batches start small and double.
  const trackCount = Math.min(maxTrackCount, entries.length + 4);
  const { tracks } = getPlanBlock(draft.plan, blockIndex);
  const isHidden = createHiddenFilter(draft, blockIndex);
  const previous = entries.at(-1) ?? findPrecedingTrack(draft, blockIndex);
  const nextTracks: PlanTrack[] = [];
  for (
    let index = (previous?.sourceIndex ?? -1) + 1;
    nextTracks.length < trackCount;
    index += 1
  ) {
    const track = tracks[index % tracks.length];
    if (track && !isHidden(track)) nextTracks.push(track);
  }
  return nextTracks;
}

function drawAtRandom(
  editor: DraftEditor,
  blockIndex: number,
  { entries, elapsedSec }: TimedEntries,
  trackCount: number,
): BlockCandidate[] {
  const { draft } = editor;
  const block = getPlanBlock(draft.plan, blockIndex);
  const random = createSeededRandom(
    draft.plan.seed,
    blockIndex,
    entries.length,
    draft.playedTracks.length,
  );
  const neighbors = findNeighbors(draft, blockIndex, entries);
  const remainingSec =
    block.endRule === 'duration' ? block.endValue - elapsedSec : Infinity;
  // A track that ends within the tolerance of the block's time is its last one.
  const goal = {
    trackCount,
    durationSec: Math.max(remainingSec - TIME_TOLERANCE_SEC, Number.EPSILON),
  };
  const drawFrom = (
    candidates: BlockCandidate[],
    allowsRepeats = false,
  ): BlockCandidate[] =>
    isFittedBlock(block)
      ? fitTracksToDuration(
          candidates,
          remainingSec,
          random,
          neighbors,
          elapsedSec,
        )
      : drawTracks(
          groupByPenalty(candidates),
          goal,
          random,
          neighbors,
          allowsRepeats,
        );

  // A draw without any penalty is as good as one from the whole pool.
  const sample = sampleCandidates(editor, blockIndex, entries, goal, random);
  const drawn = sample && drawFrom(sample);
  if (drawn && sumNeighborPenalties(drawn, neighbors) === 0) return drawn;
  return drawFrom(
    listCandidates(editor, blockIndex, entries),
    block.drawMode === 'independent',
  );
}

function getDefaultEntryCount(draft: RunDraft, blockIndex: number): number {
  const block = getPlanBlock(draft.plan, blockIndex);
  const firstIndex =
    blockIndex === draft.cursor.blockIndex ? draft.cursor.entryIndex : 0;
  const maxCount = block.endRule === 'songCount' ? block.endValue : Infinity;
  return (
    getReservedCount(draft, blockIndex) ??
    Math.min(maxCount, firstIndex + MAX_LOOKAHEAD_COUNT)
  );
}

/** Schedules `keptTracks`, and after them more until the block ends or has `entryCount` entries. */
export function fillBlock(
  editor: DraftEditor,
  blockIndex: number,
  keptTracks: readonly PlanTrack[],
  entryCount = getDefaultEntryCount(editor.draft, blockIndex),
): void {
  const { draft } = editor;
  const isRandom = isRandomBlock(getPlanBlock(draft.plan, blockIndex));
  const canPlay = hasPlayableTrack(draft, blockIndex);
  let timed = timeEntries(draft, blockIndex, keptTracks);
  while (canPlay && !timed.isComplete && timed.entries.length < entryCount) {
    const trackCount = entryCount - timed.entries.length;
    const addedTracks = isRandom
      ? drawAtRandom(editor, blockIndex, timed, trackCount).map(
          ({ planTrack }) => planTrack,
        )
      : continueInOrder(draft, blockIndex, timed, trackCount);
    timed = timeEntries(draft, blockIndex, [...timed.entries, ...addedTracks]);
  }
  editor.setEntries(blockIndex, timed.entries);
}
