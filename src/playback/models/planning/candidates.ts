import type { Random } from '../../../utils/seededRandom';
import type { DraftEditor } from './draftEditor';
import { SPARE_TRACK_COUNT } from './durationFit';
import { getPlanTrackLengthSec, type PlanTrack } from './planTrack';
import { pickItem } from './randomPicks';
import {
  createHiddenFilter,
  getBlockEntries,
  isTrackAvailable,
  listPlannedEntries,
  type PlayedTrack,
  type RunDraft,
} from './runDraft';
import { getPlanBlock } from './runPlan';
import {
  getNeighborPenalty,
  penalties,
  type Candidate,
  type DrawGoal,
  type Neighbor,
  type Neighbors,
} from './trackOrder';

const MIN_SAMPLED_POOL_SIZE = 2 * SPARE_TRACK_COUNT;
/** Sampling stops after misses for this share of the pool, because listing all of it is then cheaper. */
const MAX_MISS_SHARE = 0.25;

export interface BlockCandidate extends Candidate {
  planTrack: PlanTrack;
}

function convertToNeighbor(track: PlanTrack | PlayedTrack): Neighbor {
  return { id: track.identity, artist: track.artistIdentity };
}

function createCandidate(
  planTrack: PlanTrack,
  penalty: number,
): BlockCandidate {
  return {
    id: planTrack.identity,
    artist: planTrack.artistIdentity,
    durationSec: getPlanTrackLengthSec(planTrack),
    penalty,
    planTrack,
  };
}

/**
 * Gives a track's penalty in a random block, and Infinity if the block leaves it
 * out. `ownTracks` stands for the entries of that block.
 */
function createPenaltyLookup(
  { draft, getRecency, listUses }: DraftEditor,
  blockIndex: number,
  ownTracks: readonly PlanTrack[],
): (planTrack: PlanTrack) => number {
  const { cursor, plan } = draft;
  const { drawMode, sourceId } = getPlanBlock(plan, blockIndex);
  const isHidden = createHiddenFilter(draft, blockIndex);
  const ownCounts = new Map<string, number>();
  for (const { identity } of ownTracks.slice(
    blockIndex === cursor.blockIndex ? cursor.entryIndex : 0,
  ))
    ownCounts.set(identity, (ownCounts.get(identity) ?? 0) + 1);

  return planTrack => {
    const { identity, track } = planTrack;
    if (isHidden(planTrack) || !isTrackAvailable(draft, track)) return Infinity;
    if (drawMode === 'independent') return 0;

    let playCount = ownCounts.get(identity) ?? 0;
    let blockDistance = playCount > 0 ? 0 : Infinity;
    listUses(identity)?.forEach(use => {
      if (!use.isPlayed && use.blockIndex === blockIndex) return;
      blockDistance = Math.min(
        blockDistance,
        Math.abs(use.blockIndex - blockIndex),
      );
      const isEarlier = use.isPlayed || use.blockIndex < blockIndex;
      if (isEarlier && plan.blocks[use.blockIndex]?.sourceId === sourceId)
        playCount += 1;
    });
    if (blockDistance === Infinity)
      return getRecency(identity) * penalties.eachRunOfRecency;
    // Of the tracks that the run uses anyway, the one that is furthest away comes first.
    return (
      playCount * penalties.eachPlayInBlock +
      penalties.usedInRun +
      1 / (1 + blockDistance)
    );
  };
}

/** The tracks that a random block can draw after `ownTracks`, one for each identity. */
export function listCandidates(
  editor: DraftEditor,
  blockIndex: number,
  ownTracks: readonly PlanTrack[],
): BlockCandidate[] {
  const getPenalty = createPenaltyLookup(editor, blockIndex, ownTracks);
  const candidatesById = new Map<string, BlockCandidate>();
  getPlanBlock(editor.draft.plan, blockIndex).tracks.forEach(planTrack => {
    const penalty = getPenalty(planTrack);
    if (penalty < Infinity && !candidatesById.has(planTrack.identity))
      candidatesById.set(
        planTrack.identity,
        createCandidate(planTrack, penalty),
      );
  });
  return Array.from(candidatesById.values());
}

/**
 * Random ones of `listCandidates` that have no penalty: enough for `goal`, and
 * spare ones. The cost does not depend on the pool's size. In a block with
 * repeats, a track can occur twice. Null if the pool has too few such tracks.
 */
export function sampleCandidates(
  editor: DraftEditor,
  blockIndex: number,
  ownTracks: readonly PlanTrack[],
  goal: DrawGoal,
  random: Random,
): BlockCandidate[] | null {
  const { drawMode, tracks } = getPlanBlock(editor.draft.plan, blockIndex);
  if (tracks.length < MIN_SAMPLED_POOL_SIZE) return null;
  const getPenalty = createPenaltyLookup(editor, blockIndex, ownTracks);
  const sample: BlockCandidate[] = [];
  const sampledTracks = new Set<PlanTrack>();
  let totalSec = 0;
  let spareCount = 0;
  let missCount = 0;
  while (spareCount < SPARE_TRACK_COUNT) {
    const planTrack = pickItem(tracks, random);
    if (
      !planTrack ||
      planTrack.isCopy ||
      sampledTracks.has(planTrack) ||
      getPenalty(planTrack) > 0
    ) {
      missCount += 1;
      if (missCount > tracks.length * MAX_MISS_SHARE) return null;
      continue;
    }
    if (sample.length >= goal.trackCount || totalSec >= goal.durationSec)
      spareCount += 1;
    if (drawMode === 'shuffled') sampledTracks.add(planTrack);
    const candidate = createCandidate(planTrack, 0);
    sample.push(candidate);
    totalSec += candidate.durationSec;
  }
  return sample;
}

/** The tracks around the gap between a block's `tracksBefore` and `tracksAfter`. */
export function findNeighbors(
  draft: RunDraft,
  blockIndex: number,
  tracksBefore: readonly PlanTrack[],
  tracksAfter: readonly PlanTrack[] = [],
): Neighbors {
  const isCurrentBlock = blockIndex === draft.cursor.blockIndex;
  const previous =
    tracksBefore.at(-1) ??
    (isCurrentBlock
      ? undefined
      : listPlannedEntries(draft, blockIndex - 1).at(-1)) ??
    draft.playedTracks.at(-1);
  const next = tracksAfter[0] ?? getBlockEntries(draft, blockIndex + 1)[0];
  return {
    previous: previous && convertToNeighbor(previous),
    next: next && convertToNeighbor(next),
  };
}

/** Whether a block opens with the track or the artist that plays before it. */
export function opensWithConflict(
  draft: RunDraft,
  blockIndex: number,
): boolean {
  const [firstEntry] = getBlockEntries(draft, blockIndex);
  if (!firstEntry) return false;
  const { previous } = findNeighbors(draft, blockIndex, []);
  return getNeighborPenalty(convertToNeighbor(firstEntry), previous) > 0;
}
