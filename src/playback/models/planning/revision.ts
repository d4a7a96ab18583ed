import type { DraftEditor } from './draftEditor';
import type { PlayCounts } from './playCounts';
import { getBlockEntries, listPlannedEntries, type RunDraft } from './runDraft';
import { getPlanBlock } from './runPlan';

/** One pass over the schedule after a change, and what it knows of the blocks that it has visited. */
export interface Revision {
  editor: DraftEditor;
  /** The draft before the change. */
  previous: RunDraft;
  /** The blocks whose planned tracks differ from those in `previous`. */
  changedBlockIndexes: Set<number>;
  /** The sources whose later blocks have to be revised too. */
  changedSourceIds: Set<string>;
  /** The tracks that the blocks from the cursor on have gained. */
  takenIdentities: Set<string>;
  playCountsBySourceId: Map<string, PlayCounts>;
}

/** Call for each block that the pass has revised, or that the cursor has left. */
export function recordBlockChanges(
  revision: Revision,
  blockIndex: number,
): void {
  const { draft } = revision.editor;
  const { drawMode, sourceId } = getPlanBlock(draft.plan, blockIndex);
  const entries = listPlannedEntries(draft, blockIndex);
  const previousEntries = listPlannedEntries(revision.previous, blockIndex);
  const newEntries = entries.filter(
    (entry, index) => entry.sourceIndex !== previousEntries[index]?.sourceIndex,
  );
  const isChanged =
    newEntries.length > 0 || entries.length !== previousEntries.length;
  if (isChanged) revision.changedBlockIndexes.add(blockIndex);
  // The cycle of shuffled rounds also depends on what has played.
  if (isChanged || drawMode === 'shuffled')
    revision.changedSourceIds.add(sourceId);
  if (blockIndex >= draft.cursor.blockIndex)
    newEntries.forEach(({ identity }) =>
      revision.takenIdentities.add(identity),
    );
}

export function createRevision(
  editor: DraftEditor,
  previous: RunDraft,
): Revision {
  const revision: Revision = {
    editor,
    previous,
    changedBlockIndexes: new Set(),
    changedSourceIds: new Set(),
    takenIdentities: new Set(),
    playCountsBySourceId: new Map(),
  };
  const { blockIndex } = editor.draft.cursor;
  for (let index = previous.cursor.blockIndex; index < blockIndex; index += 1)
    recordBlockChanges(revision, index);
  return revision;
}

/** False if revising the block would leave it as it is. */
export function isBlockAffected(
  revision: Revision,
  blockIndex: number,
): boolean {
  const { editor, previous, takenIdentities } = revision;
  const { cursor, hiddenIdentities, plan, unavailableTrackIds } = editor.draft;
  const { drawMode, sourceId } = getPlanBlock(plan, blockIndex);
  const entries = getBlockEntries(editor.draft, blockIndex);
  return (
    blockIndex === cursor.blockIndex ||
    entries.length === 0 ||
    entries !== previous.schedule[blockIndex] ||
    revision.changedSourceIds.has(sourceId) ||
    revision.changedBlockIndexes.has(blockIndex - 1) ||
    // A track that is no longer hidden returns to its position in the playlist.
    (drawMode === 'ordered' &&
      hiddenIdentities !== previous.hiddenIdentities) ||
    entries.some(
      ({ identity, track }) =>
        takenIdentities.has(identity) ||
        hiddenIdentities.has(identity) ||
        unavailableTrackIds.includes(track.id),
    )
  );
}
