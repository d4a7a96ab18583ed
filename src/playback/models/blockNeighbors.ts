import { hasPlayableTrack, type RunDraft } from './planning/runDraft';

/** The first block from `firstIndex` on that has a playable track, or null. */
export function findPlayableBlockIndex(
  draft: RunDraft,
  firstIndex: number,
): number | null {
  for (let index = firstIndex; index < draft.plan.blocks.length; index += 1)
    if (hasPlayableTrack(draft, index)) return index;
  return null;
}

/** The block that Next block starts, or null if it would end the run. */
export function findNextBlockIndex(draft: RunDraft): number | null {
  return findPlayableBlockIndex(draft, draft.cursor.blockIndex + 1);
}

/** The block that Previous block starts, or null if no earlier block can play. */
export function findPreviousBlockIndex(draft: RunDraft): number | null {
  const blockIndex = draft.plan.blocks.findLastIndex(
    (_, index) =>
      index < draft.cursor.blockIndex && hasPlayableTrack(draft, index),
  );
  return blockIndex < 0 ? null : blockIndex;
}
