import type { Clock } from '../utils/clock';
import type { MusicLibrary, Page, Playlist } from '../services/musicProvider';
import { runInSlices } from '../utils/timeSlices';
import { withTimeout } from '../utils/withTimeout';
import type { LibraryCache } from './repositories/cacheRepository';

const PAGE_SIZE = 500;
const REQUEST_TIMEOUT_MS = 60_000;

export type SyncProgress =
  | { phase: 'songs'; songCount: number }
  | { phase: 'playlists'; playlistIndex: number; playlistCount: number };

interface SyncOptions {
  cache: LibraryCache;
  clock: Clock;
  music: MusicLibrary;
  /** Once it returns true, the sync rejects at the next response. */
  isCancelled(): boolean;
  onProgress(progress: SyncProgress): void;
}

async function awaitResponse<Result>(
  { clock, isCancelled }: SyncOptions,
  request: Promise<Result>,
): Promise<Result> {
  const result = await withTimeout(clock, request, REQUEST_TIMEOUT_MS);
  if (isCancelled()) throw new Error('The library sync was cancelled');
  return result;
}

/**
 * Reads a list from `startOffset` to its end, and resolves to whether that
 * covered every item. Consecutive pages overlap by one item: an item deleted
 * between two requests shifts the rest, which would otherwise hide one of them.
 */
async function readPages<Item extends { id: string }>(
  startOffset: number,
  requestPage: (offset: number) => Promise<Page<Item>>,
  processPage: (items: Item[], endOffset: number) => Promise<void> | void,
): Promise<boolean> {
  let isComplete = startOffset === 0;
  let previousItems: Item[] | null = null;
  for (let offset = startOffset; ;) {
    const { items, hasMore } = await requestPage(offset);
    if (previousItems && !previousItems.some(({ id }) => id === items[0]?.id)) {
      isComplete = false;
    }
    await processPage(items, offset + items.length);
    if (!hasMore) return isComplete;
    previousItems = items;
    offset += Math.max(items.length - 1, 1);
  }
}

/** Resolves to whether the service has listed every song. */
async function syncSongs(options: SyncOptions): Promise<boolean> {
  const { cache, music, onProgress } = options;
  const resumeOffset = cache.getResumeOffset();
  let songCount = 0;
  const isComplete = await readPages(
    resumeOffset ?? 0,
    offset => awaitResponse(options, music.searchSongs('', offset, PAGE_SIZE)),
    async (tracks, endOffset) => {
      await runInSlices(cache.tracks.putTracks(tracks));
      songCount = endOffset;
      onProgress({ phase: 'songs', songCount });
      await cache.saveChanges();
      if (resumeOffset !== null) await cache.saveResumeOffset(endOffset);
    },
  );
  // The service also lists no songs while its user is signed out.
  return isComplete && songCount > 0;
}

/** Puts the service's current version of `playlist` into the cache, without saving. */
export async function fetchPlaylist(
  { tracks, playlists }: LibraryCache,
  { id, name }: Playlist,
  requestTracks: MusicLibrary['getPlaylistTracks'],
): Promise<void> {
  const playlistTracks = await requestTracks(id);
  if (playlistTracks === null) return playlists.removePlaylist(id);
  await runInSlices(tracks.putTracks(playlistTracks));
  const trackIds = playlistTracks.map(track => track.id);
  playlists.putPlaylist({ id, name, trackIds });
}

/** Resolves to the ids of the service's playlists, or to null if the list is incomplete. */
async function syncPlaylists(
  options: SyncOptions,
): Promise<Set<string> | null> {
  const { cache, music, isCancelled, onProgress } = options;
  const playlistsById = new Map<string, Playlist>();
  const isComplete = await readPages(
    0,
    offset =>
      awaitResponse(options, music.searchPlaylists('', offset, PAGE_SIZE)),
    playlists =>
      playlists.forEach(playlist => playlistsById.set(playlist.id, playlist)),
  );

  // One playlist that cannot be read must not hold back the others.
  const errors: unknown[] = [];
  const playlistCount = playlistsById.size;
  for (const [index, playlist] of [...playlistsById.values()].entries()) {
    await fetchPlaylist(cache, playlist, playlistId =>
      awaitResponse(options, music.getPlaylistTracks(playlistId)),
    ).catch((error: unknown) => {
      if (isCancelled()) throw error;
      errors.push(error);
    });
    onProgress({ phase: 'playlists', playlistIndex: index, playlistCount });
    await cache.saveChanges();
  }
  if (errors.length > 0) throw errors[0];
  return isComplete ? new Set(playlistsById.keys()) : null;
}

/**
 * Reads the service's library into the cache, and saves after each page. Only
 * a sync that has seen every song and playlist removes anything.
 */
export async function syncCache(options: SyncOptions): Promise<void> {
  const { cache } = options;
  const cachedPlaylists = cache.playlists.listPlaylists();
  cache.tracks.beginSyncPass();
  const hasAllSongs = await syncSongs(options);
  // Restored songs need not wait for the playlists, which can be slow or fail.
  await runInSlices(cache.tracks.matchMissingTracks());
  const playlistIds = await syncPlaylists(options);
  if (hasAllSongs && playlistIds) {
    cachedPlaylists
      .filter(({ id }) => !playlistIds.has(id))
      .forEach(({ id }) => cache.playlists.removePlaylist(id));
    await runInSlices(cache.tracks.markUnseenTracksMissing());
  }
  await runInSlices(cache.tracks.matchMissingTracks());
  await cache.saveChanges();
  await cache.saveResumeOffset(null);
}
