import { formatCount } from '../../formatting/formatCount';
import { MAX_PICKED_TRACK_COUNT } from '../../constants/limits';
import { clampToRange, SONG_COUNT_RANGE } from './limits';
import { moveItem } from './moveItem';
import { createBlockName, normalizeName } from './names';
import type { Block, Ending, Session } from './session';

const DEFAULT_SONG_COUNT = 3;
const DEFAULT_MINUTE_COUNT = 10;

export interface PickedSong {
  /** Tells apart the entries of a song that is picked twice. */
  key: number;
  trackId: string;
}

/**
 * The Block Editor's form. It keeps the inputs of every type and ending, so
 * that switching between them loses nothing.
 */
export interface BlockDraft extends Omit<Block, 'endValue' | 'trackIds'> {
  /** Used while `name` is blank. */
  defaultName: string;
  /** Null until the user sets it. Until then a Fixed block plays each song once. */
  songCountText: string | null;
  minutesText: string;
  songs: PickedSong[];
}

export type DraftEdit = (draft: BlockDraft) => BlockDraft;

function createNewDraft(id: string, name: string): BlockDraft {
  return {
    id,
    name,
    defaultName: name,
    type: 'fixed',
    endRule: 'songCount',
    songCountText: null,
    minutesText: String(DEFAULT_MINUTE_COUNT),
    effort: 'steady',
    skipsIntros: false,
    startSecByTrackId: {},
    shuffle: false,
    allowRepeats: false,
    playlistId: null,
    songs: [],
  };
}

function createDraftFromBlock(
  { endValue, trackIds, ...settings }: Block,
  defaultName: string,
): BlockDraft {
  const draft = {
    ...createNewDraft(settings.id, defaultName),
    ...settings,
    songs: trackIds.map((trackId, key) => ({ key, trackId })),
  };
  if (endValue === null) return draft;
  return settings.endRule === 'duration'
    ? { ...draft, minutesText: String(Math.round(endValue / 60)) }
    : { ...draft, songCountText: String(endValue) };
}

/** A draft of the block that has `blockId`, or else of a new last block with that id. */
export function createBlockDraft(
  { blocks }: Session,
  blockId: string,
): BlockDraft {
  const block = blocks.find(({ id }) => id === blockId);
  const defaultName = createBlockName(
    block ? blocks.indexOf(block) : blocks.length,
    blocks.filter(other => other !== block).map(({ name }) => name),
  );
  return block
    ? createDraftFromBlock(block, defaultName)
    : createNewDraft(blockId, defaultName);
}

/** The songs that the draft's type uses. A pool holds each song once. */
export function getActiveSongs({ songs, type }: BlockDraft): PickedSong[] {
  if (type === 'fixed') return songs;
  if (type === 'playlist') return [];
  const seenTrackIds = new Set<string>();
  return songs.filter(({ trackId }) => {
    const isFirstEntry = !seenTrackIds.has(trackId);
    seenTrackIds.add(trackId);
    return isFirstEntry;
  });
}

export function getSongCountText(draft: BlockDraft): string {
  if (draft.songCountText !== null) return draft.songCountText;
  const followsSongs = draft.type === 'fixed' && draft.songs.length > 0;
  const songCount = followsSongs ? draft.songs.length : DEFAULT_SONG_COUNT;
  return String(clampToRange(songCount, SONG_COUNT_RANGE));
}

/** Null unless `text` is a whole number. */
export function parseCount(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

/** A value that is not a whole number becomes 0, which validation refuses. */
function getEnding(draft: BlockDraft): Ending {
  const { endRule } = draft;
  if (endRule === 'songCount')
    return { endRule, endValue: parseCount(getSongCountText(draft)) ?? 0 };
  if (endRule !== 'duration') return { endRule, endValue: null };
  const endValue = (parseCount(draft.minutesText) ?? 0) * 60;
  return { endRule, endValue, isExact: false, intervalTimer: null };
}

/** Drops the inputs that the chosen type and ending do not use. */
export function convertDraftToBlock(draft: BlockDraft): Block {
  const { id, type, effort, skipsIntros, startSecByTrackId } = draft;
  return {
    id,
    name: normalizeName(draft.name) || draft.defaultName,
    type,
    effort,
    skipsIntros,
    startSecByTrackId,
    ...getEnding(draft),
    shuffle: type === 'playlist' && draft.shuffle,
    allowRepeats: type === 'pool' && draft.allowRepeats,
    playlistId: type === 'playlist' ? draft.playlistId : null,
    trackIds: getActiveSongs(draft).map(({ trackId }) => trackId),
  };
}

/** Picks that the current type hides count too, since leaving would lose them. */
export function hasDraftChanges(
  draft: BlockDraft,
  initial: BlockDraft,
): boolean {
  const serialize = (item: BlockDraft): string =>
    JSON.stringify([
      convertDraftToBlock(item),
      item.playlistId,
      item.songs.length,
    ]);
  return draft !== initial && serialize(draft) !== serialize(initial);
}

/** Tells the user which picks the current type does not use, or returns null. */
export function describeUnusedPicks(draft: BlockDraft): string | null {
  const unusedSongCount = draft.songs.length - getActiveSongs(draft).length;
  if (unusedSongCount === 0) return null;
  return draft.type === 'pool'
    ? `A pool holds each song once. Saving removes ${formatCount(unusedSongCount, 'duplicate')}.`
    : `Saving as a playlist removes the ${formatCount(unusedSongCount, 'song')} you picked. Switch back to keep your picks.`;
}

export function getFreeSongCount(draft: BlockDraft): number {
  return Math.max(0, MAX_PICKED_TRACK_COUNT - draft.songs.length);
}

export function insertSongs(
  draft: BlockDraft,
  trackIds: readonly string[],
  index = draft.songs.length,
): BlockDraft {
  const { songs } = draft;
  const firstKey = Math.max(-1, ...songs.map(({ key }) => key)) + 1;
  const newSongs = trackIds
    .slice(0, getFreeSongCount(draft))
    .map((trackId, offset) => ({ key: firstKey + offset, trackId }));
  return {
    ...draft,
    songs: [...songs.slice(0, index), ...newSongs, ...songs.slice(index)],
  };
}

/** In a pool this also removes the song's hidden duplicates. */
export function removeSong(draft: BlockDraft, removed: PickedSong): BlockDraft {
  const songs = draft.songs.filter(song =>
    draft.type === 'pool'
      ? song.trackId !== removed.trackId
      : song.key !== removed.key,
  );
  return { ...draft, songs };
}

export function moveSong(
  draft: BlockDraft,
  fromIndex: number,
  toIndex: number,
): BlockDraft {
  return { ...draft, songs: moveItem(draft.songs, fromIndex, toIndex) };
}
