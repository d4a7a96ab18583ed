import type { SlicedTask } from '../../../utils/timeSlices';
import { timeEntries } from './blockTiming';
import { fillBlock, isFittedBlock, MAX_LOOKAHEAD_COUNT } from './fillBlock';
import { createPlayCounts } from './playCounts';
import { reviseRandomBlock, type Revision } from './reviseRandomBlock';
import {
  getBlockEntries,
  getReservedCount,
  hasPlayableTrack,
  listPlannedEntries,
  setBlockEntries,
  type RunDraft,
} from './runDraft';
import { getPlanBlock, isRandomBlock, type RunPlan } from './runPlan';

/** The system player fails with queues of about 300 entries. */
export const MAX_QUEUE_LENGTH = 150;
/** Up to this overrun, a block keeps the tracks that Up Next announced. */
const ACCEPTED_OVERRUN_SEC = 10;

function listRemainingBlockIndexes({ cursor, plan }: RunDraft): number[] {
  return [...plan.blocks.keys()].slice(cursor.blockIndex);
}

/** The player stays in the next open-ended block until the user leaves it, so that block fills the queue. */
function extendOpenEndedBlock<Draft extends RunDraft>(draft: Draft): Draft {
  const blockIndex = listRemainingBlockIndexes(draft).find(
    index =>
      getReservedCount(draft, index) !== null && hasPlayableTrack(draft, index),
  );
  if (blockIndex === undefined) return draft;
  const entries = getBlockEntries(draft, blockIndex);
  const { cursor } = draft;
  const reachedCount =
    blockIndex === cursor.blockIndex ? cursor.entryIndex + 1 : 0;
  return entries.length - reachedCount > MAX_QUEUE_LENGTH
    ? draft
    : fillBlock(draft, blockIndex, entries, reachedCount + MAX_LOOKAHEAD_COUNT);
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
    draft = fillBlock(draft, blockIndex, []);
    yield;
  }
  return extendOpenEndedBlock(draft);
}

/** The current block keeps its first `currentFixedCount` entries. */
function reviseBlocks<Draft extends RunDraft>(
  initialDraft: Draft,
  previous: RunDraft,
  currentFixedCount: number,
): Draft {
  const revision: Revision = {
    previous,
    takenIdentities: new Set(),
    playCounts: createPlayCounts(initialDraft),
  };
  let draft = initialDraft;
  for (const blockIndex of listSchedulingOrder(draft)) {
    const fixedCount =
      blockIndex === draft.cursor.blockIndex ? currentFixedCount : 0;
    // An ordered block follows from where the blocks before it stop.
    draft = isRandomBlock(getPlanBlock(draft.plan, blockIndex))
      ? reviseRandomBlock(draft, blockIndex, fixedCount, revision)
      : fillBlock(
          draft,
          blockIndex,
          getBlockEntries(draft, blockIndex).slice(0, fixedCount),
        );

    const previousEntries = listPlannedEntries(previous, blockIndex);
    for (const { entryIndex, identity } of listPlannedEntries(
      draft,
      blockIndex,
    ))
      if (previousEntries[entryIndex]?.identity !== identity)
        revision.takenIdentities.add(identity);
  }
  return extendOpenEndedBlock(draft);
}

/**
 * Brings the entries after the current one in line with the cursor, and changes
 * no more than it has to. `previous` is the draft before the cursor moved.
 */
export function updateSchedule<Draft extends RunDraft>(
  draft: Draft,
  previous: RunDraft = draft,
): Draft {
  return reviseBlocks(draft, previous, draft.cursor.entryIndex + 1);
}

/** Like `updateSchedule`, but the cursor is at a block's start, and its first entry can change too. */
export function updateScheduleFromBlockStart<Draft extends RunDraft>(
  draft: Draft,
  previous: RunDraft = draft,
): Draft {
  return reviseBlocks(draft, previous, 0);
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
