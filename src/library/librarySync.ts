import type { Clock } from '../utils/clock';
import type {
  MusicLibrary,
  Page,
  Playlist,
  Track,
} from '../services/musicProvider';
import { runInSlices } from '../utils/timeSlices';
import { withTimeout } from '../utils/withTimeout';
import type { CacheUpdater } from './cacheUpdater';
import { isSameRecording } from './models/trackMatching';
import type { LibraryCache } from './repositories/cacheRepository';

const PAGE_SIZE = 500;

export type SyncProgress =
  | { phase: 'tracks'; trackCount: number }
  | { phase: 'playlists'; playlistIndex: number; playlistCount: number };

interface RequestOptions {
  cache: LibraryCache;
  clock: Clock;
  music: MusicLibrary;
  timeoutMs: number;
  updater: CacheUpdater;
  /** Once it returns true, the work rejects at the next response. */
  isCancelled(): boolean;
}

interface SyncOptions extends RequestOptions {
  onProgress(progress: SyncProgress): void;
  /** The first page shows that the cached ids are those of another phone, or outdated. */
  onIdsChanged(): void;
}

async function waitForResponse<Result>(
  { clock, isCancelled, timeoutMs }: RequestOptions,
  request: Promise<Result>,
): Promise<Result> {
  const result = await withTimeout(clock, request, timeoutMs);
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

function areMostIdsNew(cache: LibraryCache, tracks: readonly Track[]): boolean {
  const cachedTracks = tracks.filter(track => {
    const cached = cache.tracks.getTrack(track.id);
    return cached !== undefined && isSameRecording(cached, track);
  });
  return cachedTracks.length < tracks.length / 2;
}

/** Resolves to whether the service has listed every track. */
async function syncTracks(options: SyncOptions): Promise<boolean> {
  const { cache, music, updater, onProgress } = options;
  const resumeOffset = cache.getResumeOffset();
  let trackCount = 0;
  const isComplete = await readPages(
    resumeOffset ?? 0,
    offset =>
      waitForResponse(options, music.searchSongs('', offset, PAGE_SIZE)),
    async (tracks, endOffset) => {
      const isFirstPageOfUpdate = resumeOffset === null && trackCount === 0;
      if (isFirstPageOfUpdate && areMostIdsNew(cache, tracks))
        options.onIdsChanged();
      await updater.putTracks(cache, tracks);
      trackCount = endOffset;
      onProgress({ phase: 'tracks', trackCount });
      await cache.saveChanges();
      if (resumeOffset !== null) await cache.saveResumeOffset(endOffset);
    },
  );
  // The service also lists no tracks while its user is signed out.
  return isComplete && trackCount > 0;
}

/** Puts the service's current version of `playlist` into the cache, without saving. */
export async function fetchPlaylist(
  options: RequestOptions,
  playlist: Playlist,
): Promise<void> {
  const { cache, music, updater } = options;
  const tracks = await waitForResponse(
    options,
    music.getPlaylistTracks(playlist.id),
  );
  const cached = cache.playlists.getPlaylist(playlist.id);
  if (cached?.trackIds.length && !tracks?.length) {
    // A library that lists no track at all says nothing about this playlist.
    const { items } = await waitForResponse(
      options,
      music.searchSongs('', 0, 1),
    );
    if (items.length === 0) return;
  }
  if (tracks) await updater.putPlaylist(cache, playlist, tracks);
  else cache.playlists.markMissing(playlist.id);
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
      waitForResponse(options, music.searchPlaylists('', offset, PAGE_SIZE)),
    playlists =>
      playlists.forEach(playlist => playlistsById.set(playlist.id, playlist)),
  );

  // One playlist that cannot be read must not hold back the others.
  const errors: unknown[] = [];
  const playlistCount = playlistsById.size;
  for (const [index, playlist] of [...playlistsById.values()].entries()) {
    await fetchPlaylist(options, playlist).catch((error: unknown) => {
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
 * a sync that has seen every track and playlist removes anything.
 */
export async function syncCache(options: SyncOptions): Promise<void> {
  const { cache, updater } = options;
  const cachedPlaylists = cache.playlists.listPlaylists();
  cache.tracks.beginSyncPass();
  const hasAllTracks = await syncTracks(options);
  // Restored tracks need not wait for the playlists, which can be slow or fail.
  await updater.matchMissingEntries(cache);
  const playlistIds = await syncPlaylists(options).finally(() =>
    updater.matchMissingEntries(cache),
  );
  if (hasAllTracks && playlistIds) {
    cachedPlaylists
      .filter(({ id }) => !playlistIds.has(id))
      .forEach(({ id }) => cache.playlists.markMissing(id));
    await runInSlices(cache.tracks.markUnseenTracksMissing());
  }
  await updater.matchMissingEntries(cache);
  await cache.saveChanges();
  await cache.saveResumeOffset(null);
}
