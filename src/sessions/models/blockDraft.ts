import { MAX_PICKED_TRACK_COUNT } from '../../constants/limits';
import { formatCount } from '../../formatting/formatCount';
import { selectDistinct } from '../../utils/selectDistinct';
import {
  convertDraftToEnding,
  createEndingDraft,
  defaultEndingDraft,
  getDefaultSongCount,
  type EndingDraft,
} from './endingDraft';
import { moveItem } from './moveItem';
import { createBlockName, normalizeName, shortenName } from './names';
import type { Block, Session } from './session';

export interface PickedTrack {
  /** Distinguishes the entries of a track that is picked twice. */
  key: number;
  trackId: string;
}

/**
 * The Block Editor's form. It keeps the inputs of every type and ending, so
 * that switching between them loses nothing.
 */
export interface BlockDraft extends Omit<
  Block,
  'endRule' | 'endValue' | 'trackIds'
> {
  ending: EndingDraft;
  /** `Block n`. */
  numberedName: string;
  picks: PickedTrack[];
  /** The name of the playlist that was chosen in this form. */
  playlistName: string | null;
}

export type DraftEdit = (draft: BlockDraft) => BlockDraft;

function createNewDraft(
  id: string,
  numberedName: string,
  previousBlock: Block | undefined,
): BlockDraft {
  const type = previousBlock?.type ?? 'fixed';
  const ending = previousBlock
    ? createEndingDraft(previousBlock)
    : defaultEndingDraft;
  return {
    id,
    name: '',
    numberedName,
    type,
    // The count of a Fixed block belongs to its own tracks, so it is not inherited.
    ending: type === 'fixed' ? { ...ending, songCountText: null } : ending,
    effort: 'steady',
    skipsIntros: false,
    startSecByTrackId: {},
    shuffle: false,
    allowRepeats: false,
    playlistId: null,
    playlistName: null,
    picks: [],
  };
}

/**
 * A draft of the block that has `blockId`, or else of a new last block with
 * that id and with the type and the ending of the block before it.
 */
export function createBlockDraft(
  { blocks }: Session,
  blockId: string,
): BlockDraft {
  const block = blocks.find(({ id }) => id === blockId);
  const numberedName = createBlockName(
    block ? blocks.indexOf(block) : blocks.length,
    blocks.filter(other => other !== block).map(({ name }) => name),
  );
  if (!block) return createNewDraft(blockId, numberedName, blocks.at(-1));
  return {
    ...block,
    ending: createEndingDraft(block),
    numberedName,
    picks: block.trackIds.map((trackId, key) => ({ key, trackId })),
    playlistName: null,
  };
}

/** Applies while `draft.name` is blank. */
export function getDefaultName(draft: BlockDraft): string {
  return draft.type === 'playlist' && draft.playlistName !== null
    ? shortenName(draft.playlistName)
    : draft.numberedName;
}

/** The picks that the draft's type uses. A pool holds each track once. */
export function getActivePicks({ picks, type }: BlockDraft): PickedTrack[] {
  if (type === 'fixed') return picks;
  if (type === 'playlist') return [];
  return selectDistinct(picks, pick => pick.trackId);
}

/** Drops the inputs that the chosen type and ending do not use. */
export function convertDraftToBlock(draft: BlockDraft): Block {
  const { id, type, effort, skipsIntros } = draft;
  const trackIds = getActivePicks(draft).map(({ trackId }) => trackId);
  const startEntries = Object.entries(draft.startSecByTrackId).filter(
    ([trackId]) => trackIds.includes(trackId),
  );
  return {
    id,
    name: normalizeName(draft.name) || getDefaultName(draft),
    type,
    effort,
    skipsIntros,
    startSecByTrackId: Object.fromEntries(startEntries),
    ...convertDraftToEnding(
      draft.ending,
      getDefaultSongCount(type, trackIds.length),
    ),
    shuffle: type === 'playlist' && draft.shuffle,
    allowRepeats: type === 'pool' && draft.allowRepeats,
    playlistId: type === 'playlist' ? draft.playlistId : null,
    trackIds,
  };
}

/** Picks that the current type hides count too, since leaving would lose them. */
export function hasDraftChanges(
  draft: BlockDraft,
  initial: BlockDraft,
): boolean {
  const serializeDraft = (item: BlockDraft): string =>
    JSON.stringify([
      convertDraftToBlock(item),
      item.playlistId,
      item.picks.length,
    ]);
  return draft !== initial && serializeDraft(draft) !== serializeDraft(initial);
}

/** Tells the user which picks the current type does not use, or returns null. */
export function describeUnusedPicks(draft: BlockDraft): string | null {
  const unusedCount = draft.picks.length - getActivePicks(draft).length;
  if (unusedCount === 0) return null;
  return draft.type === 'pool'
    ? `A pool holds each song once. Saving removes ${formatCount(unusedCount, 'duplicate')}.`
    : `Saving as a playlist removes the ${formatCount(unusedCount, 'song')} you picked. Switch back to keep your picks.`;
}

export function getFreeTrackCount(draft: BlockDraft): number {
  return Math.max(0, MAX_PICKED_TRACK_COUNT - draft.picks.length);
}

export function insertTracks(
  draft: BlockDraft,
  trackIds: readonly string[],
  index = draft.picks.length,
): BlockDraft {
  const { picks } = draft;
  const firstKey = Math.max(-1, ...picks.map(({ key }) => key)) + 1;
  const newPicks = trackIds
    .slice(0, getFreeTrackCount(draft))
    .map((trackId, offset) => ({ key: firstKey + offset, trackId }));
  return {
    ...draft,
    picks: [...picks.slice(0, index), ...newPicks, ...picks.slice(index)],
  };
}

/** In a pool this also removes the track's hidden duplicates. */
export function removeTrack(
  draft: BlockDraft,
  removedPick: PickedTrack,
): BlockDraft {
  const picks = draft.picks.filter(pick =>
    draft.type === 'pool'
      ? pick.trackId !== removedPick.trackId
      : pick.key !== removedPick.key,
  );
  return { ...draft, picks };
}

export function moveTrack(
  draft: BlockDraft,
  fromIndex: number,
  toIndex: number,
): BlockDraft {
  return { ...draft, picks: moveItem(draft.picks, fromIndex, toIndex) };
}

/** A null `startSec` returns the track to the block's default. */
export function setTrackStart(
  draft: BlockDraft,
  trackId: string,
  startSec: number | null,
): BlockDraft {
  const startSecByTrackId = { ...draft.startSecByTrackId };
  if (startSec === null) delete startSecByTrackId[trackId];
  else startSecByTrackId[trackId] = startSec;
  return { ...draft, startSecByTrackId };
}
