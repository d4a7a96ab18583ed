import { hasPlayableTrack, type RunDraft } from './planning/runDraft';

/** The block that Next block starts, or null if it would end the run. */
export function findNextBlockIndex(draft: RunDraft): number | null {
  const blockIndex = draft.plan.blocks.findIndex(
    (_, index) =>
      index > draft.cursor.blockIndex && hasPlayableTrack(draft, index),
  );
  return blockIndex < 0 ? null : blockIndex;
}

/** The block that Previous block starts, or null if no earlier block can play. */
export function findPreviousBlockIndex(draft: RunDraft): number | null {
  const blockIndex = draft.plan.blocks.findLastIndex(
    (_, index) =>
      index < draft.cursor.blockIndex && hasPlayableTrack(draft, index),
  );
  return blockIndex < 0 ? null : blockIndex;
}
