import { listUnplayedEntries, type RunDraft, type RunEntry } from './runDraft';
import type { RunPlan } from './runPlan';

/** One time that the run has played or planned a track. */
interface TrackUse {
  blockIndex: number;
  isPlayed: boolean;
}

/**
 * Changes a copy of a draft block by block. It indexes the run's tracks by
 * identity, so that a draw does not have to go through the other blocks.
 */
export interface DraftEditor<Draft extends RunDraft = RunDraft> {
  /** The copy. `setEntries` changes its schedule in place. */
  draft: Draft;
  setEntries(blockIndex: number, entries: RunEntry[]): void;
  listUses(identity: string): readonly TrackUse[] | undefined;
  /** 0 for a track that no recent run played. The newest run has the highest value. */
  getRecency(identity: string): number;
}

type UseIndex = Map<string, TrackUse[]>;

function addUse(index: UseIndex, identity: string, use: TrackUse): void {
  const uses = index.get(identity);
  if (uses) uses.push(use);
  else index.set(identity, [use]);
}

function addPlannedUses(
  index: UseIndex,
  draft: RunDraft,
  blockIndex: number,
): void {
  const use = { blockIndex, isPlayed: false };
  listUnplayedEntries(draft, blockIndex).forEach(({ identity }) =>
    addUse(index, identity, use),
  );
}

function removePlannedUses(
  index: UseIndex,
  draft: RunDraft,
  blockIndex: number,
): void {
  listUnplayedEntries(draft, blockIndex).forEach(({ identity }) => {
    const uses = index.get(identity) ?? [];
    index.set(
      identity,
      uses.filter(use => use.isPlayed || use.blockIndex !== blockIndex),
    );
  });
}

function createUseIndex(draft: RunDraft): UseIndex {
  const index: UseIndex = new Map();
  draft.playedTracks.forEach(({ blockIndex, identity }) =>
    addUse(index, identity, { blockIndex, isPlayed: true }),
  );
  draft.schedule.forEach((_, blockIndex) =>
    addPlannedUses(index, draft, blockIndex),
  );
  return index;
}

function createRecencyIndex({
  recentIdentities,
}: RunPlan): Map<string, number> {
  const recencies = new Map<string, number>();
  [...recentIdentities]
    .reverse()
    .forEach((identities, runIndex) =>
      identities.forEach(identity => recencies.set(identity, runIndex + 1)),
    );
  return recencies;
}

export function createDraftEditor<Draft extends RunDraft>(
  original: Draft,
): DraftEditor<Draft> {
  const draft = { ...original, schedule: original.schedule.slice() };
  // Most updates draw nothing, and so need neither index.
  let useIndex: UseIndex | undefined;
  let recencyIndex: Map<string, number> | undefined;

  return {
    draft,
    setEntries(blockIndex, entries) {
      if (useIndex) removePlannedUses(useIndex, draft, blockIndex);
      draft.schedule[blockIndex] = entries;
      if (useIndex) addPlannedUses(useIndex, draft, blockIndex);
    },
    listUses: identity => (useIndex ??= createUseIndex(draft)).get(identity),
    getRecency: identity =>
      (recencyIndex ??= createRecencyIndex(draft.plan)).get(identity) ?? 0,
  };
}
