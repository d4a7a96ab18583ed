import { findNeighbors, opensWithConflict } from './candidates';
import { fillBlock } from './fillBlock';
import type { PlayCounts } from './playCounts';
import { replaceEntry } from './replaceEntry';
import {
  createHiddenFilter,
  getBlockEntries,
  isTrackAvailable,
  listAnnouncedEntries,
  listPlannedEntries,
  type RunDraft,
  type RunEntry,
} from './runDraft';
import { getPlanBlock } from './runPlan';

/** What a pass over the schedule knows of the blocks that it has visited. */
export interface Revision {
  /** The draft before the change that the pass follows. */
  previous: RunDraft;
  /** The tracks that those blocks have gained since `previous`. */
  takenIdentities: Set<string>;
  playCounts: PlayCounts;
}

/** Replaces single entries where it can, because the user may have seen the others. */
function replaceInvalidEntries<Draft extends RunDraft>(
  initialDraft: Draft,
  blockIndex: number,
  fixedCount: number,
  { takenIdentities }: Revision,
): Draft {
  const { plan } = initialDraft;
  const isShuffled = getPlanBlock(plan, blockIndex).drawMode === 'shuffled';
  const isHidden = createHiddenFilter(initialDraft, blockIndex);
  const isExcluded = (entry: RunEntry): boolean =>
    isHidden(entry) || !isTrackAvailable(initialDraft, entry.track);
  const isTaken = (entry: RunEntry): boolean =>
    isShuffled && takenIdentities.has(entry.identity);

  let draft = initialDraft;
  for (const entry of listAnnouncedEntries(draft, blockIndex).slice(fixedCount))
    if (isExcluded(entry) || isTaken(entry))
      draft = replaceEntry(draft, entry, plan.seed);

  // An announced track that is merely taken stays if it has no replacement.
  const announcedCount = listAnnouncedEntries(draft, blockIndex).length;
  const entries = getBlockEntries(draft, blockIndex);
  const invalidIndex = entries.findIndex(
    (entry, index) =>
      index >= fixedCount &&
      (isExcluded(entry) || (index >= announcedCount && isTaken(entry))),
  );
  return invalidIndex < 0
    ? draft
    : fillBlock(draft, blockIndex, entries.slice(0, invalidIndex));
}

/** A block can now follow another track than the one that its first draw avoided. */
function resolveOpeningConflict<Draft extends RunDraft>(
  draft: Draft,
  blockIndex: number,
  { previous }: Revision,
): Draft {
  const getPrecedingId = (source: RunDraft): string | undefined =>
    findNeighbors(source, blockIndex, []).previous?.id;
  if (
    !opensWithConflict(draft, blockIndex) ||
    getPrecedingId(draft) === getPrecedingId(previous)
  )
    return draft;

  const position = { blockIndex, entryIndex: 0 };
  const replaced = replaceEntry(draft, position, draft.plan.seed);
  if (!opensWithConflict(replaced, blockIndex)) return replaced;
  const redrawn = fillBlock(draft, blockIndex, []);
  return opensWithConflict(redrawn, blockIndex) ? draft : redrawn;
}

/** Rounds share one cycle, so a change in an earlier round can make an entry repeat too early. */
function redrawEarlyRepeats<Draft extends RunDraft>(
  initialDraft: Draft,
  blockIndex: number,
  fixedCount: number,
  { playCounts }: Revision,
): Draft {
  const { cursor } = initialDraft;
  let draft = initialDraft;
  let entries = listPlannedEntries(draft, blockIndex);
  // "Previous" can leave a played track after the cursor, where it plays again on purpose.
  let canRedraw = fixedCount === 0;
  for (
    let index = blockIndex === cursor.blockIndex ? cursor.entryIndex : 0;
    index < entries.length;
    index += 1
  ) {
    const identity = entries[index]?.identity ?? '';
    if (canRedraw && playCounts.isEarlyRepeat(blockIndex, identity)) {
      draft = fillBlock(draft, blockIndex, entries.slice(0, index));
      entries = listPlannedEntries(draft, blockIndex);
      canRedraw = false;
    }
    playCounts.addPlay(blockIndex, entries[index]?.identity ?? '');
  }
  return draft;
}

/** A random block keeps its first `fixedCount` entries, and each later one that can still play there. */
export function reviseRandomBlock<Draft extends RunDraft>(
  initialDraft: Draft,
  blockIndex: number,
  fixedCount: number,
  revision: Revision,
): Draft {
  const { cursor, plan } = initialDraft;
  const entries = getBlockEntries(initialDraft, blockIndex);
  let draft =
    blockIndex === cursor.blockIndex || entries.length === 0
      ? fillBlock(initialDraft, blockIndex, entries)
      : initialDraft;
  draft = replaceInvalidEntries(draft, blockIndex, fixedCount, revision);
  if (fixedCount === 0)
    draft = resolveOpeningConflict(draft, blockIndex, revision);
  return getPlanBlock(plan, blockIndex).drawMode === 'shuffled'
    ? redrawEarlyRepeats(draft, blockIndex, fixedCount, revision)
    : draft;
}
