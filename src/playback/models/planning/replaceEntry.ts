import { createSeededRandom } from '../../../utils/seededRandom';
import { timeEntries } from './blockTiming';
import {
  findNeighbors,
  listCandidates,
  type BlockCandidate,
} from './candidates';
import { fillBlock } from './fillBlock';
import {
  getBlockEntries,
  listAnnouncedEntries,
  type EntryPosition,
  type RunDraft,
} from './runDraft';
import { getPlanBlock, isRandomBlock, type PlanTrack } from './runPlan';
import { drawTracks, penalties } from './trackOrder';

const MAX_ATTEMPT_COUNT = 24;
const ONE_TRACK = { trackCount: 1, durationSec: Infinity };

/** The other tracks that can take `position` without a change to any other entry. */
export function listReplacements(
  draft: RunDraft,
  { blockIndex, entryIndex }: EntryPosition,
): BlockCandidate[] {
  const entries = listAnnouncedEntries(draft, blockIndex);
  const entry = entries[entryIndex];
  if (!entry || !isRandomBlock(getPlanBlock(draft.plan, blockIndex))) return [];
  return listCandidates(draft, blockIndex, entries).filter(
    ({ id, penalty = 0 }) =>
      id !== entry.identity && penalty < penalties.usedInRun,
  );
}

/** From least to most: nothing, a cut of the last track, an added entry, a removed one. */
const sideEffects = { none: 0, cut: 1, addedEntry: 2, removedEntry: 3 };

/** What a track of another length does to a Duration block that then holds `tracks`. */
function getSideEffectRank(
  draft: RunDraft,
  blockIndex: number,
  tracks: readonly PlanTrack[],
): number {
  if (getPlanBlock(draft.plan, blockIndex).endRule !== 'duration')
    return sideEffects.none;
  const { entries, isComplete } = timeEntries(draft, blockIndex, tracks);
  if (entries.length < tracks.length) return sideEffects.removedEntry;
  if (!isComplete) return sideEffects.addedEntry;
  const wasCut = getBlockEntries(draft, blockIndex).at(-1)?.endSec !== null;
  return wasCut || entries.at(-1)?.endSec === null
    ? sideEffects.none
    : sideEffects.cut;
}

/** Draws one of `listReplacements` for `position`. Returns `draft` itself if there is none. */
export function replaceEntry<Draft extends RunDraft>(
  draft: Draft,
  position: EntryPosition,
  seed: number,
): Draft {
  const { blockIndex, entryIndex } = position;
  const options = listReplacements(draft, position);
  const entries = listAnnouncedEntries(draft, blockIndex);
  const entriesBefore = entries.slice(0, entryIndex);
  const entriesAfter = entries.slice(entryIndex + 1);
  const neighbors = findNeighbors(
    draft,
    blockIndex,
    entriesBefore,
    entriesAfter,
  );
  const random = createSeededRandom(seed, blockIndex, entryIndex);

  let bestTracks = null;
  let bestRank = Infinity;
  for (
    let count = 0;
    count < MAX_ATTEMPT_COUNT && bestRank > sideEffects.none;
    count += 1
  ) {
    const [option] = drawTracks(options, ONE_TRACK, random, neighbors);
    if (!option) break;
    const tracks = [...entriesBefore, option.planTrack, ...entriesAfter];
    const rank = getSideEffectRank(draft, blockIndex, tracks);
    if (rank < bestRank) [bestTracks, bestRank] = [tracks, rank];
  }
  return bestTracks ? fillBlock(draft, blockIndex, bestTracks) : draft;
}
