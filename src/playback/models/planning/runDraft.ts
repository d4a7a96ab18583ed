import type { QueueEntry, Track } from '../../../services/musicProvider';
import type { PlanTrack } from './planTrack';
import { getPlanBlock, isRandomBlock, type RunPlan } from './runPlan';

/** How many tracks of an open-ended block the rest of the run counts on. */
const RESERVED_COUNTS = { round: 1, random: 3, ordered: 20 };
/** How many tracks of the current open-ended block are announced after the current one. */
const ANNOUNCED_COUNT = 5;

/** A track at its position in the run. Two entries have the same key only if they play alike. */
export interface RunEntry extends PlanTrack, QueueEntry {
  blockIndex: number;
  /** The index in its block, and so the count of the block's tracks before it. */
  entryIndex: number;
}

export type EntryPosition = Pick<RunEntry, 'blockIndex' | 'entryIndex'>;

export type PlayedTrack = Pick<
  RunEntry,
  'artistIdentity' | 'blockIndex' | 'identity'
>;

export interface Cursor {
  blockIndex: number;
  entryIndex: number;
  /** The part of a Duration block's `endValue` that has passed at the entry's `startSec`. */
  elapsedSec: number;
}

/** Everything that decides which tracks play. Preview shows one, and a run extends it. */
export interface RunDraft {
  plan: RunPlan;
  /** The entries of each block. A block before the cursor keeps those that it reached. */
  schedule: RunEntry[][];
  cursor: Cursor;
  /** One for each PlayEvent of the run. */
  playedTracks: PlayedTrack[];
  hiddenIdentities: ReadonlySet<string>;
  /** Tracks that the player failed to play during this run. */
  unavailableTrackIds: readonly string[];
}

export function isTrackAvailable(
  { unavailableTrackIds }: RunDraft,
  track: Track,
): boolean {
  return track.playable && !unavailableTrackIds.includes(track.id);
}

export function hasPlayableTrack(draft: RunDraft, blockIndex: number): boolean {
  return getPlanBlock(draft.plan, blockIndex).tracks.some(({ track }) =>
    isTrackAvailable(draft, track),
  );
}

/** Tells which tracks a block leaves out as hidden: none in a Fixed block, and none if no other would remain. */
export function createHiddenFilter(
  draft: RunDraft,
  blockIndex: number,
): (track: PlanTrack) => boolean {
  const { drawMode, tracks } = getPlanBlock(draft.plan, blockIndex);
  const isHidden = (track: PlanTrack): boolean =>
    draft.hiddenIdentities.has(track.identity);
  const hasOtherTrack = tracks.some(
    item => !isHidden(item) && isTrackAvailable(draft, item.track),
  );
  return drawMode !== 'fixed' && hasOtherTrack ? isHidden : () => false;
}

export function getBlockEntries(
  { schedule }: RunDraft,
  blockIndex: number,
): RunEntry[] {
  return schedule[blockIndex] ?? [];
}

export function setBlockEntries<Draft extends RunDraft>(
  draft: Draft,
  blockIndex: number,
  entries: RunEntry[],
): Draft {
  const schedule = draft.schedule.slice();
  schedule[blockIndex] = entries;
  return { ...draft, schedule };
}

export function getCurrentEntry(draft: RunDraft): RunEntry {
  const { blockIndex, entryIndex } = draft.cursor;
  const entry = getBlockEntries(draft, blockIndex)[entryIndex];
  if (!entry)
    throw new RangeError(
      `Block ${blockIndex} has no entry at entryIndex ${entryIndex}`,
    );
  return entry;
}

/** Null for a block whose ending is known in advance. */
export function getReservedCount(
  { cursor, plan }: RunDraft,
  blockIndex: number,
): number | null {
  const block = getPlanBlock(plan, blockIndex);
  if (block.endValue !== null) return null;
  const kind = block.round
    ? 'round'
    : isRandomBlock(block)
      ? 'random'
      : 'ordered';
  const reachedCount =
    blockIndex === cursor.blockIndex ? cursor.entryIndex + 1 : 0;
  return Math.max(
    reachedCount,
    Math.min(RESERVED_COUNTS[kind], block.tracks.length),
  );
}

/** A block's entries without those that only fill the player's queue while an open-ended block lasts. */
export function listPlannedEntries(
  draft: RunDraft,
  blockIndex: number,
): RunEntry[] {
  const entries = getBlockEntries(draft, blockIndex);
  const reservedCount =
    blockIndex < draft.cursor.blockIndex
      ? null
      : getReservedCount(draft, blockIndex);
  return reservedCount === null ? entries : entries.slice(0, reservedCount);
}

/** The planned entries of a block from the cursor on. */
export function listUnplayedEntries(
  draft: RunDraft,
  blockIndex: number,
): RunEntry[] {
  const { cursor } = draft;
  if (blockIndex < cursor.blockIndex) return [];
  const entries = listPlannedEntries(draft, blockIndex);
  return blockIndex === cursor.blockIndex
    ? entries.slice(cursor.entryIndex)
    : entries;
}

/** The entries that the user can see: the planned ones, and in the current open-ended block the next few. */
export function listAnnouncedEntries(
  draft: RunDraft,
  blockIndex: number,
): RunEntry[] {
  const { cursor, plan } = draft;
  const plannedEntries = listPlannedEntries(draft, blockIndex);
  if (blockIndex !== cursor.blockIndex) return plannedEntries;
  const otherCount = getPlanBlock(plan, blockIndex).tracks.length - 1;
  const announcedCount =
    cursor.entryIndex + 1 + Math.min(ANNOUNCED_COUNT, otherCount);
  return getBlockEntries(draft, blockIndex).slice(
    0,
    Math.max(plannedEntries.length, announcedCount),
  );
}
