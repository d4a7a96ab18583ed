import { createSeededRandom, type Random } from '../../../utils/seededRandom';
import { timeEntries } from './blockTiming';
import {
  findNeighbors,
  listCandidates,
  sampleCandidates,
  type BlockCandidate,
} from './candidates';
import { createDraftEditor, type DraftEditor } from './draftEditor';
import { fillBlock } from './fillBlock';
import type { PlanTrack } from './planTrack';
import { pickItem } from './randomPicks';
import {
  getBlockEntries,
  listAnnouncedEntries,
  type EntryPosition,
  type RunDraft,
} from './runDraft';
import { getPlanBlock, isRandomBlock } from './runPlan';
import {
  getNeighborPenalty,
  getPenalty,
  groupByPenalty,
  listBestTracks,
  penalties,
} from './trackOrder';

const MAX_ATTEMPT_COUNT = 24;
const ONE_TRACK = { trackCount: 1, durationSec: Infinity };

/** The most preferred of the other tracks that can take `position` without a change to any other entry. */
function listReplacements(
  editor: DraftEditor,
  { blockIndex, entryIndex }: EntryPosition,
  random: Random,
): BlockCandidate[] {
  const { draft } = editor;
  const entries = listAnnouncedEntries(draft, blockIndex);
  const entry = entries[entryIndex];
  if (!entry || !isRandomBlock(getPlanBlock(draft.plan, blockIndex))) return [];
  const { previous, next } = findNeighbors(
    draft,
    blockIndex,
    entries.slice(0, entryIndex),
    entries.slice(entryIndex + 1),
  );
  const getConflictPenalty = (candidate: BlockCandidate): number =>
    getNeighborPenalty(candidate, previous) +
    getNeighborPenalty(candidate, next);
  const isOtherTrack = ({ id }: BlockCandidate): boolean =>
    id !== entry.identity;

  const sample = sampleCandidates(
    editor,
    blockIndex,
    entries,
    ONE_TRACK,
    random,
  )?.filter(
    candidate => isOtherTrack(candidate) && getConflictPenalty(candidate) === 0,
  );
  if (sample?.length) return sample;
  const candidates = listCandidates(editor, blockIndex, entries).filter(
    candidate =>
      isOtherTrack(candidate) && getPenalty(candidate) < penalties.usedInRun,
  );
  return listBestTracks(groupByPenalty(candidates), getConflictPenalty);
}

export function canReplaceEntry(
  draft: RunDraft,
  position: EntryPosition,
): boolean {
  const random = createSeededRandom(draft.plan.seed);
  return (
    listReplacements(createDraftEditor(draft), position, random).length > 0
  );
}

/** From least to most: nothing, a cut of the last track, an added entry, a removed one. */
const sideEffects = { none: 0, cut: 1, addedEntry: 2, removedEntry: 3 };

/** What a track of another length does to a Duration block that then holds `tracks`. */
function getSideEffectRank(
  draft: RunDraft,
  blockIndex: number,
  tracks: readonly PlanTrack[],
): number {
  if (getPlanBlock(draft.plan, blockIndex).endRule !== 'duration')
    return sideEffects.none;
  const { entries, isComplete } = timeEntries(draft, blockIndex, tracks);
  if (entries.length < tracks.length) return sideEffects.removedEntry;
  if (!isComplete) return sideEffects.addedEntry;
  const wasCut = getBlockEntries(draft, blockIndex).at(-1)?.endSec !== null;
  return wasCut || entries.at(-1)?.endSec === null
    ? sideEffects.none
    : sideEffects.cut;
}

/** Draws one of `listReplacements` for `position`. Returns false if there is none. */
export function replaceEntry(
  editor: DraftEditor,
  position: EntryPosition,
  seed: number,
): boolean {
  const { blockIndex, entryIndex } = position;
  const random = createSeededRandom(seed, blockIndex, entryIndex);
  const options = listReplacements(editor, position, random);
  const entries = listAnnouncedEntries(editor.draft, blockIndex);

  let bestTracks: PlanTrack[] | null = null;
  let bestRank = Infinity;
  for (
    let count = 0;
    count < MAX_ATTEMPT_COUNT && bestRank > sideEffects.none;
    count += 1
  ) {
    const option = pickItem(options, random);
    if (!option) break;
    const tracks = entries.map((entry, index) =>
      index === entryIndex ? option.planTrack : entry,
    );
    const rank = getSideEffectRank(editor.draft, blockIndex, tracks);
    if (rank < bestRank) [bestTracks, bestRank] = [tracks, rank];
  }
  if (bestTracks) fillBlock(editor, blockIndex, bestTracks);
  return bestTracks !== null;
}
