import type { SlicedTask } from '../../../utils/timeSlices';
import { timeEntries } from './blockTiming';
import { createDraftEditor, type DraftEditor } from './draftEditor';
import { fillBlock, isFittedBlock, MAX_LOOKAHEAD_COUNT } from './fillBlock';
import { reviseRandomBlock } from './reviseRandomBlock';
import {
  createRevision,
  isBlockAffected,
  recordBlockChanges,
} from './revision';
import {
  getBlockEntries,
  hasPlayableTrack,
  setBlockEntries,
  type RunDraft,
} from './runDraft';
import { getPlanBlock, isRandomBlock, type RunPlan } from './runPlan';

/** The system player fails with queues of about 300 entries. */
export const MAX_QUEUE_LENGTH = 150;
/** Up to this overrun, a block keeps the tracks that Up Next announced. */
const ACCEPTED_OVERRUN_SEC = 10;

/** The player stays in the next open-ended block until the user leaves it, so that block fills the queue. */
function extendOpenEndedBlock(editor: DraftEditor): void {
  const { draft } = editor;
  const { cursor, plan } = draft;
  const blockIndex = plan.blocks.findIndex(
    (block, index) =>
      block.endValue === null &&
      index >= cursor.blockIndex &&
      hasPlayableTrack(draft, index),
  );
  if (blockIndex < 0) return;
  const entries = getBlockEntries(draft, blockIndex);
  const reachedCount =
    blockIndex === cursor.blockIndex ? cursor.entryIndex + 1 : 0;
  if (entries.length - reachedCount <= MAX_QUEUE_LENGTH)
    fillBlock(editor, blockIndex, entries, reachedCount + MAX_LOOKAHEAD_COUNT);
}

/** The blocks from the cursor on. Ordered ones come first, so that the random ones can leave their tracks to them. */
function listSchedulingOrder({ cursor, plan }: RunDraft): number[] {
  const orderedIndexes: number[] = [];
  const randomIndexes: number[] = [];
  plan.blocks.forEach((block, index) => {
    if (index >= cursor.blockIndex)
      (isRandomBlock(block) ? randomIndexes : orderedIndexes).push(index);
  });
  return orderedIndexes.concat(randomIndexes);
}

/** Draws the tracks of a whole run. */
export function* createRunDraft(
  plan: RunPlan,
  hiddenIdentities: ReadonlySet<string> = new Set(),
): SlicedTask<RunDraft> {
  const editor = createDraftEditor<RunDraft>({
    plan,
    schedule: plan.blocks.map(() => []),
    cursor: { blockIndex: 0, entryIndex: 0, elapsedSec: 0 },
    playedTracks: [],
    hiddenIdentities,
    unavailableTrackIds: [],
  });
  for (const blockIndex of listSchedulingOrder(editor.draft)) {
    fillBlock(editor, blockIndex, []);
    yield;
  }
  extendOpenEndedBlock(editor);
  return editor.draft;
}

/** The current block keeps its first `currentFixedCount` entries. */
function reviseBlocks<Draft extends RunDraft>(
  changedDraft: Draft,
  previous: RunDraft,
  currentFixedCount: number,
): Draft {
  const editor = createDraftEditor(changedDraft);
  const { draft } = editor;
  const revision = createRevision(editor, previous);
  const revisesAll = previous === changedDraft;
  listSchedulingOrder(draft).forEach(blockIndex => {
    if (!revisesAll && !isBlockAffected(revision, blockIndex)) return;
    const fixedCount =
      blockIndex === draft.cursor.blockIndex ? currentFixedCount : 0;
    // An ordered block follows from where the blocks before it stop.
    if (isRandomBlock(getPlanBlock(draft.plan, blockIndex)))
      reviseRandomBlock(revision, blockIndex, fixedCount);
    else
      fillBlock(
        editor,
        blockIndex,
        getBlockEntries(draft, blockIndex).slice(0, fixedCount),
      );
    recordBlockChanges(revision, blockIndex);
  });
  extendOpenEndedBlock(editor);
  return draft;
}

/**
 * Brings the entries after the current one in line with the cursor, and changes
 * no more than it has to. `previous` is the draft before the change. Without it,
 * every block is checked.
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
