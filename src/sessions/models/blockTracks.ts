import {
  getTotalDurationSec,
  type LibraryLookup,
} from '../../library/models/track';
import { selectCoverTracks, type CoverTrack } from '../../utils/coverTracks';
import type { Track } from '../../services/musicProvider';
import type { Block } from './session';

const NO_TRACK_IDS: readonly string[] = [];

interface TrackTotals {
  /** In order, without the ids that the library cannot resolve. */
  tracks: Track[];
  trackCount: number;
  durationSec: number;
  coverTracks: CoverTrack[];
}

type TotalsCache = WeakMap<
  LibraryLookup,
  WeakMap<readonly string[], TrackTotals>
>;

// A pool drops duplicates, so one id list has different totals in a pool.
const poolTotalsCache: TotalsCache = new WeakMap();
const listTotalsCache: TotalsCache = new WeakMap();

function getTrackIds(block: Block, lookup: LibraryLookup): readonly string[] {
  if (block.type !== 'playlist') return block.trackIds;
  if (block.playlistId === null) return NO_TRACK_IDS;
  return lookup.getPlaylist(block.playlistId)?.trackIds ?? NO_TRACK_IDS;
}

function resolveTracks(block: Block, lookup: LibraryLookup): Track[] {
  const tracks = getTrackIds(block, lookup)
    .map(trackId => lookup.getTrack(trackId))
    .filter(track => track !== undefined);
  if (block.type !== 'pool') return tracks;
  return [...new Map(tracks.map(track => [track.id, track])).values()];
}

/**
 * Memoized by the identity of `lookup` and of the block's id list, so an edit
 * resolves only the tracks of a list that it replaced.
 */
export function getTrackTotals(
  block: Block,
  lookup: LibraryLookup,
): TrackTotals {
  const cache = block.type === 'pool' ? poolTotalsCache : listTotalsCache;
  const totalsByTrackIds =
    cache.get(lookup) ?? new WeakMap<readonly string[], TrackTotals>();
  cache.set(lookup, totalsByTrackIds);

  const trackIds = getTrackIds(block, lookup);
  const cachedTotals = totalsByTrackIds.get(trackIds);
  if (cachedTotals) return cachedTotals;

  const tracks = resolveTracks(block, lookup);
  const totals = {
    tracks,
    trackCount: tracks.length,
    durationSec: getTotalDurationSec(tracks),
    coverTracks: selectCoverTracks(tracks),
  };
  totalsByTrackIds.set(trackIds, totals);
  return totals;
}

export function listPlaylistIds(blocks: readonly Block[]): string[] {
  const playlistIds = blocks.flatMap(({ playlistId, type }) =>
    type === 'playlist' && playlistId !== null ? [playlistId] : [],
  );
  return [...new Set(playlistIds)];
}

export function getBlockTracks(block: Block, lookup: LibraryLookup): Track[] {
  return getTrackTotals(block, lookup).tracks;
}
