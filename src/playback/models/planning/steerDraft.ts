import { createSeededRandom } from '../../../utils/seededRandom';
import { timeEntries } from './blockTiming';
import { findNeighbors, listCandidates } from './candidates';
import { fillBlock } from './fillBlock';
import {
  getBlockEntries,
  listPlannedEntries,
  type RunDraft,
  type RunEntry,
} from './runDraft';
import { getPlanBlock, isRandomBlock } from './runPlan';
import { updateSchedule } from './schedule';
import { drawTracks, penalties } from './trackOrder';

const MAX_SWAP_OPTION_COUNT = 32;

export type EntryPosition = Pick<RunEntry, 'blockIndex' | 'entryIndex'>;

const getPlayCount = (penalty = 0): number =>
  Math.floor(penalty / penalties.eachPlayInBlock);

/**
 * Draws another track for one entry of a random block, and leaves the other
 * entries. Returns `draft` itself if the block has no other track to offer.
 */
export function swapEntry<Draft extends RunDraft>(
  draft: Draft,
  { blockIndex, entryIndex }: EntryPosition,
  seed: number,
): Draft {
  const block = getPlanBlock(draft.plan, blockIndex);
  const allEntries = getBlockEntries(draft, blockIndex);
  const entry = allEntries[entryIndex];
  if (!entry || !isRandomBlock(block)) return draft;

  const entriesBefore = allEntries.slice(0, entryIndex);
  const entriesAfter = listPlannedEntries(draft, blockIndex).slice(
    entryIndex + 1,
  );
  const candidates = listCandidates(draft, blockIndex, [
    ...entriesBefore,
    ...entriesAfter,
  ]);
  // A track that the block holds more often than the swapped one would repeat too early.
  const maxPlayCount = getPlayCount(
    candidates.find(({ id }) => id === entry.identity)?.penalty,
  );
  const options = candidates.filter(
    ({ id, penalty }) =>
      id !== entry.identity && getPlayCount(penalty) <= maxPlayCount,
  );
  const neighbors = findNeighbors(
    draft,
    blockIndex,
    entriesBefore,
    allEntries.slice(entryIndex + 1),
  );
  const random = createSeededRandom(seed);

  // In a Duration block, a track of another length could add or remove an entry.
  let tracks = null;
  for (let count = 0; count < MAX_SWAP_OPTION_COUNT; count += 1) {
    const [option] = drawTracks(
      options,
      { trackCount: 1, durationSec: Infinity },
      random,
      neighbors,
    );
    if (!option) return draft;
    tracks = [...entriesBefore, option.planTrack, ...entriesAfter];
    const timed = timeEntries(draft, blockIndex, tracks);
    if (
      block.endRule !== 'duration' ||
      (timed.isComplete && timed.entries.length === tracks.length)
    )
      break;
  }
  return tracks ? updateSchedule(fillBlock(draft, blockIndex, tracks)) : draft;
}

/** Swaps each planned entry from `firstPosition` on whose track is now hidden, and so leaves the others. */
export function setHiddenIdentities<Draft extends RunDraft>(
  draft: Draft,
  hiddenIdentities: ReadonlySet<string>,
  firstPosition: EntryPosition,
): Draft {
  const hiddenEntries = draft.plan.blocks
    .flatMap((_, blockIndex) =>
      blockIndex < firstPosition.blockIndex
        ? []
        : listPlannedEntries(draft, blockIndex),
    )
    .filter(
      ({ blockIndex, entryIndex, identity }) =>
        hiddenIdentities.has(identity) &&
        (blockIndex > firstPosition.blockIndex ||
          entryIndex >= firstPosition.entryIndex),
    );
  const swapped = hiddenEntries.reduce(
    (result, entry) =>
      swapEntry(result, entry, draft.plan.seed + entry.sourceIndex),
    draft,
  );
  return updateSchedule({ ...swapped, hiddenIdentities });
}
