import type { SlicedTask } from '../../../utils/timeSlices';
import { timeEntries } from './blockTiming';
import { fillBlock, isFittedBlock, MAX_LOOKAHEAD_COUNT } from './fillBlock';
import {
  createHiddenFilter,
  getBlockEntries,
  getReservedCount,
  hasPlayableTrack,
  isTrackAvailable,
  listPlannedEntries,
  setBlockEntries,
  type RunDraft,
  type RunEntry,
} from './runDraft';
import { getPlanBlock, isRandomBlock, type RunPlan } from './runPlan';

/** The system player fails with queues of about 300 entries. */
export const MAX_QUEUE_LENGTH = 150;
/** Up to this overrun, a block keeps the tracks that Up Next announced. */
const ACCEPTED_OVERRUN_SEC = 10;

function listRemainingBlockIndexes({ cursor, plan }: RunDraft): number[] {
  return [...plan.blocks.keys()].slice(cursor.blockIndex);
}

/** The entries of a block that no update changes: those up to the current one. */
function getFixedCount({ cursor }: RunDraft, blockIndex: number): number {
  return blockIndex === cursor.blockIndex ? cursor.entryIndex + 1 : 0;
}

/** An ordered block follows from where the blocks before it stop. */
function scheduleOrderedBlock<Draft extends RunDraft>(
  draft: Draft,
  blockIndex: number,
): Draft {
  const entries = getBlockEntries(draft, blockIndex);
  return fillBlock(
    draft,
    blockIndex,
    entries.slice(0, getFixedCount(draft, blockIndex)),
  );
}

/** A random block keeps its draws, up to the first one that can no longer play there. */
function scheduleRandomBlock<Draft extends RunDraft>(
  draft: Draft,
  blockIndex: number,
  takenIdentities: ReadonlySet<string>,
): Draft {
  const entries = getBlockEntries(draft, blockIndex);
  const isHidden = createHiddenFilter(draft, blockIndex);
  const isShuffled =
    getPlanBlock(draft.plan, blockIndex).drawMode === 'shuffled';
  const fixedCount = getFixedCount(draft, blockIndex);
  const isInvalid = (entry: RunEntry): boolean =>
    entry.entryIndex >= fixedCount &&
    (isHidden(entry) ||
      !isTrackAvailable(draft, entry.track) ||
      (isShuffled && takenIdentities.has(entry.identity)));
  const invalidIndex = entries.findIndex(isInvalid);
  const isUnchanged =
    invalidIndex < 0 &&
    entries.length > 0 &&
    blockIndex > draft.cursor.blockIndex;
  if (isUnchanged) return draft;
  return fillBlock(
    draft,
    blockIndex,
    invalidIndex < 0 ? entries : entries.slice(0, invalidIndex),
  );
}

/** The player stays in the next open-ended block until the user leaves it, so that block fills the queue. */
function extendOpenEndedBlock<Draft extends RunDraft>(draft: Draft): Draft {
  const blockIndex = listRemainingBlockIndexes(draft).find(
    index =>
      getReservedCount(draft, index) !== null && hasPlayableTrack(draft, index),
  );
  if (blockIndex === undefined) return draft;
  const entries = getBlockEntries(draft, blockIndex);
  const fixedCount = getFixedCount(draft, blockIndex);
  return entries.length - fixedCount > MAX_QUEUE_LENGTH
    ? draft
    : fillBlock(draft, blockIndex, entries, fixedCount + MAX_LOOKAHEAD_COUNT);
}

/** Ordered blocks come first, so that the random ones can leave their tracks to them. */
function listSchedulingOrder(draft: RunDraft): number[] {
  const blockIndexes = listRemainingBlockIndexes(draft);
  const isRandom = (index: number): boolean =>
    isRandomBlock(getPlanBlock(draft.plan, index));
  return [
    ...blockIndexes.filter(index => !isRandom(index)),
    ...blockIndexes.filter(isRandom),
  ];
}

function scheduleBlock<Draft extends RunDraft>(
  draft: Draft,
  blockIndex: number,
  takenIdentities: ReadonlySet<string>,
): Draft {
  return isRandomBlock(getPlanBlock(draft.plan, blockIndex))
    ? scheduleRandomBlock(draft, blockIndex, takenIdentities)
    : scheduleOrderedBlock(draft, blockIndex);
}

/** Draws the tracks of a whole run. */
export function* createRunDraft(
  plan: RunPlan,
  hiddenIdentities: ReadonlySet<string> = new Set(),
): SlicedTask<RunDraft> {
  let draft: RunDraft = {
    plan,
    schedule: plan.blocks.map(() => []),
    cursor: { blockIndex: 0, entryIndex: 0, elapsedSec: 0 },
    playEvents: [],
    hiddenIdentities,
    unavailableTrackIds: [],
  };
  for (const blockIndex of listSchedulingOrder(draft)) {
    draft = scheduleBlock(draft, blockIndex, new Set());
    yield;
  }
  return extendOpenEndedBlock(draft);
}

/**
 * Brings the schedule in line with the cursor, and changes no more than it has
 * to. A track that one block has gained since `previous` is taken from the
 * shuffled blocks that are scheduled after it.
 */
export function updateSchedule<Draft extends RunDraft>(
  initialDraft: Draft,
  previous: RunDraft = initialDraft,
): Draft {
  const takenIdentities = new Set<string>();
  let draft = initialDraft;
  for (const blockIndex of listSchedulingOrder(draft)) {
    const previousIdentities = new Set(
      listPlannedEntries(previous, blockIndex).map(({ identity }) => identity),
    );
    draft = scheduleBlock(draft, blockIndex, takenIdentities);
    for (const { identity } of listPlannedEntries(draft, blockIndex))
      if (!previousIdentities.has(identity)) takenIdentities.add(identity);
  }
  return extendOpenEndedBlock(draft);
}

/** Gives up the current block's later draws if they no longer end with its time, so that they are fitted again. */
export function discardUnfittingEntries<Draft extends RunDraft>(
  draft: Draft,
): Draft {
  const { blockIndex, entryIndex } = draft.cursor;
  const block = getPlanBlock(draft.plan, blockIndex);
  if (!isFittedBlock(block) || block.endRule !== 'duration') return draft;
  const entries = getBlockEntries(draft, blockIndex);
  const timed = timeEntries(draft, blockIndex, entries);
  const isFitting =
    timed.isComplete &&
    timed.entries.at(-1)?.endSec === null &&
    timed.elapsedSec - block.endValue <= ACCEPTED_OVERRUN_SEC;
  return isFitting
    ? draft
    : setBlockEntries(draft, blockIndex, entries.slice(0, entryIndex + 1));
}
