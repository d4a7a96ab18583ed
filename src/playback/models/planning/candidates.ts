import {
  getArtistIdentity,
  getTrackIdentity,
} from '../../../library/models/trackIdentity';
import {
  createHiddenFilter,
  getBlockEntries,
  isTrackAvailable,
  listPlannedEntries,
  type RunDraft,
} from './runDraft';
import { getPlanBlock, getPlanTrackLengthSec, type PlanTrack } from './runPlan';
import {
  getNeighborPenalty,
  penalties,
  type Candidate,
  type Neighbor,
  type Neighbors,
} from './trackOrder';

export interface BlockCandidate extends Candidate {
  planTrack: PlanTrack;
}

interface TrackUse {
  identity: string;
  blockIndex: number;
  isPlayed: boolean;
}

function convertToNeighbor({ identity, artistIdentity }: PlanTrack): Neighbor {
  return { id: identity, artist: artistIdentity };
}

/** What the run has played and planned. `ownTracks` stands for the entries of the block at `blockIndex`. */
function listUses(
  draft: RunDraft,
  blockIndex: number,
  ownTracks: readonly PlanTrack[],
): TrackUse[] {
  const { cursor, plan, playEvents } = draft;
  const uses = playEvents.map(event => ({
    identity: getTrackIdentity(event.track),
    blockIndex: event.blockIndex,
    isPlayed: true,
  }));
  for (let index = cursor.blockIndex; index < plan.blocks.length; index += 1) {
    const tracks =
      index === blockIndex ? ownTracks : listPlannedEntries(draft, index);
    for (const { identity } of tracks.slice(
      index === cursor.blockIndex ? cursor.entryIndex : 0,
    ))
      uses.push({ identity, blockIndex: index, isPlayed: false });
  }
  return uses;
}

function createPenaltyLookup(
  draft: RunDraft,
  blockIndex: number,
  ownTracks: readonly PlanTrack[],
): (identity: string) => number {
  const { plan } = draft;
  const { sourceId } = getPlanBlock(plan, blockIndex);
  const playCounts = new Map<string, number>();
  const blockDistances = new Map<string, number>();
  for (const use of listUses(draft, blockIndex, ownTracks)) {
    const { identity } = use;
    const distance = Math.abs(use.blockIndex - blockIndex);
    blockDistances.set(
      identity,
      Math.min(distance, blockDistances.get(identity) ?? Infinity),
    );
    const isEarlier = use.isPlayed || use.blockIndex <= blockIndex;
    if (isEarlier && plan.blocks[use.blockIndex]?.sourceId === sourceId)
      playCounts.set(identity, (playCounts.get(identity) ?? 0) + 1);
  }
  const recencies = new Map(
    [...plan.recentIdentities]
      .reverse()
      .flatMap((identities, index) =>
        identities.map(identity => [identity, index + 1] as const),
      ),
  );

  return identity => {
    const distance = blockDistances.get(identity);
    if (distance === undefined)
      return (recencies.get(identity) ?? 0) * penalties.eachRunOfRecency;
    // Of the tracks that the run uses anyway, the one that is furthest away comes first.
    return (
      (playCounts.get(identity) ?? 0) * penalties.eachPlayInBlock +
      penalties.usedInRun +
      1 / (1 + distance)
    );
  };
}

/** The tracks that a random block can draw after `ownTracks`, one for each identity. */
export function listCandidates(
  draft: RunDraft,
  blockIndex: number,
  ownTracks: readonly PlanTrack[],
): BlockCandidate[] {
  const { drawMode, tracks } = getPlanBlock(draft.plan, blockIndex);
  const isHidden = createHiddenFilter(draft, blockIndex);
  const getPenalty =
    drawMode === 'shuffled'
      ? createPenaltyLookup(draft, blockIndex, ownTracks)
      : () => 0;
  const candidatesById = new Map<string, BlockCandidate>();
  for (const planTrack of tracks) {
    const { identity, artistIdentity, track } = planTrack;
    if (
      candidatesById.has(identity) ||
      isHidden(planTrack) ||
      !isTrackAvailable(draft, track)
    )
      continue;
    candidatesById.set(identity, {
      id: identity,
      artist: artistIdentity,
      durationSec: getPlanTrackLengthSec(planTrack),
      penalty: getPenalty(identity),
      planTrack,
    });
  }
  return [...candidatesById.values()];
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
      : listPlannedEntries(draft, blockIndex - 1).at(-1));
  const next = tracksAfter[0] ?? getBlockEntries(draft, blockIndex + 1)[0];
  const lastPlayed = draft.playEvents.at(-1)?.track;
  return {
    previous: previous
      ? convertToNeighbor(previous)
      : lastPlayed && {
          id: getTrackIdentity(lastPlayed),
          artist: getArtistIdentity(lastPlayed),
        },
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
