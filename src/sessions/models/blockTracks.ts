import {
  getTotalDurationSec,
  type LibraryLookup,
} from '../../library/models/track';
import { selectCoverTracks, type CoverTrack } from '../../utils/coverTracks';
import type { Track } from '../../services/musicProvider';
import { selectDistinct } from '../../utils/selectDistinct';
import type { Block } from './session';
import {
  getTrackStartSec,
  resolveStartSettings,
  type StartSettings,
} from './trackStart';

const NO_TRACK_IDS: readonly string[] = [];

interface TrackTotals {
  /** In order, without the ids that the library cannot resolve. */
  tracks: Track[];
  trackCount: number;
  hasPlayableTrack: boolean;
  /** Of the whole tracks. */
  durationSec: number;
  /** The time that "Skip intros" removes from `durationSec`. */
  introsSec: number;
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
  return selectDistinct(tracks, track => track.id);
}

function sumStartSec(
  tracks: readonly Track[],
  settings: StartSettings,
): number {
  return tracks.reduce(
    (sum, track) => sum + getTrackStartSec(settings, track),
    0,
  );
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
    hasPlayableTrack: tracks.some(({ playable }) => playable),
    durationSec: getTotalDurationSec(tracks),
    introsSec: sumStartSec(tracks, {
      skipsIntros: true,
      startSecByTrackId: {},
    }),
    coverTracks: selectCoverTracks(tracks),
  };
  totalsByTrackIds.set(trackIds, totals);
  return totals;
}

/** The total duration of the block's tracks, each from its start position. */
export function getShortenedDurationSec(
  block: Block,
  lookup: LibraryLookup,
): number {
  const { durationSec, introsSec, tracks } = getTrackTotals(block, lookup);
  if (Object.keys(block.startSecByTrackId).length === 0) {
    return block.skipsIntros ? durationSec - introsSec : durationSec;
  }
  return durationSec - sumStartSec(tracks, resolveStartSettings(block, lookup));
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
