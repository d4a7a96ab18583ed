import { findNeighbors, opensWithConflict } from './candidates';
import { fillBlock } from './fillBlock';
import { createPlayCounts } from './playCounts';
import { replaceEntry } from './replaceEntry';
import type { Revision } from './revision';
import {
  createHiddenFilter,
  getBlockEntries,
  isTrackAvailable,
  listAnnouncedEntries,
  listUnplayedEntries,
  type RunDraft,
  type RunEntry,
} from './runDraft';
import { getPlanBlock } from './runPlan';

/** Replaces single entries where it can, because the user may have seen the others. */
function replaceInvalidEntries(
  { editor, takenIdentities }: Revision,
  blockIndex: number,
  fixedCount: number,
): void {
  const { draft } = editor;
  const { plan } = draft;
  const isShuffled = getPlanBlock(plan, blockIndex).drawMode === 'shuffled';
  const isHidden = createHiddenFilter(draft, blockIndex);
  const isExcluded = (entry: RunEntry): boolean =>
    isHidden(entry) || !isTrackAvailable(draft, entry.track);
  const isTaken = (entry: RunEntry): boolean =>
    isShuffled && takenIdentities.has(entry.identity);

  for (const entry of listAnnouncedEntries(draft, blockIndex).slice(fixedCount))
    if (isExcluded(entry) || isTaken(entry))
      replaceEntry(editor, entry, plan.seed);

  // An announced track that is merely taken stays if it has no replacement.
  const announcedCount = listAnnouncedEntries(draft, blockIndex).length;
  const entries = getBlockEntries(draft, blockIndex);
  const invalidIndex = entries.findIndex(
    (entry, index) =>
      index >= fixedCount &&
      (isExcluded(entry) || (index >= announcedCount && isTaken(entry))),
  );
  if (invalidIndex >= 0)
    fillBlock(editor, blockIndex, entries.slice(0, invalidIndex));
}

/** A block can now follow another track than the one that its first draw avoided. */
function resolveOpeningConflict(
  { editor, previous }: Revision,
  blockIndex: number,
): void {
  const { draft } = editor;
  const getPrecedingId = (source: RunDraft): string | undefined =>
    findNeighbors(source, blockIndex, []).previous?.id;
  if (
    !opensWithConflict(draft, blockIndex) ||
    getPrecedingId(draft) === getPrecedingId(previous)
  )
    return;

  const entries = getBlockEntries(draft, blockIndex);
  replaceEntry(editor, { blockIndex, entryIndex: 0 }, draft.plan.seed);
  if (opensWithConflict(draft, blockIndex)) fillBlock(editor, blockIndex, []);
  if (opensWithConflict(draft, blockIndex))
    editor.setEntries(blockIndex, entries);
}

/** Rounds share one cycle, so a change in an earlier round can make an entry repeat too early. */
function redrawEarlyRepeats(
  { editor, playCountsBySourceId }: Revision,
  blockIndex: number,
  fixedCount: number,
): void {
  const { draft } = editor;
  const { sourceId } = getPlanBlock(draft.plan, blockIndex);
  const playCounts =
    playCountsBySourceId.get(sourceId) ?? createPlayCounts(draft, blockIndex);
  playCountsBySourceId.set(sourceId, playCounts);

  const entries = listUnplayedEntries(draft, blockIndex);
  for (const [index, { entryIndex, identity }] of entries.entries()) {
    // "Previous" can leave a played track after the cursor, where it plays again on purpose.
    if (fixedCount === 0 && playCounts.isEarlyRepeat(identity)) {
      const keptEntries = getBlockEntries(draft, blockIndex).slice(
        0,
        entryIndex,
      );
      fillBlock(editor, blockIndex, keptEntries);
      for (const entry of listUnplayedEntries(draft, blockIndex).slice(index))
        playCounts.addPlay(entry.identity);
      return;
    }
    playCounts.addPlay(identity);
  }
}

/** A random block keeps its first `fixedCount` entries, and each later one that can still play there. */
export function reviseRandomBlock(
  revision: Revision,
  blockIndex: number,
  fixedCount: number,
): void {
  const { editor } = revision;
  const { cursor, plan } = editor.draft;
  const entries = getBlockEntries(editor.draft, blockIndex);
  if (blockIndex === cursor.blockIndex || entries.length === 0)
    fillBlock(editor, blockIndex, entries);
  replaceInvalidEntries(revision, blockIndex, fixedCount);
  if (fixedCount === 0) resolveOpeningConflict(revision, blockIndex);
  if (getPlanBlock(plan, blockIndex).drawMode === 'shuffled')
    redrawEarlyRepeats(revision, blockIndex, fixedCount);
}
