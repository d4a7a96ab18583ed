import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../utils/timeSlices';
import { forEachInBatches } from './batches';
import { createShardedMap } from './shardedMap';
import type { CacheEntry, TrackChunk } from './trackChunk';
import { createTrackMatcher, type FindTrack } from './trackMatching';

const CHUNK_TRACK_COUNT = 1000;
const BATCH_SIZE = 250;

/**
 * Every track that the app has seen. Sessions store only track ids, so a track
 * that leaves the library is marked as missing and never dropped.
 */
export interface TrackCache {
  /** The chunks that differ from their stored record. The repository empties it. */
  changedChunks: Set<TrackChunk>;
  /** Adds a stored chunk. For an id in two chunks, the one added first wins. */
  addChunk(chunk: TrackChunk): void;
  getTrack(trackId: string): Track | undefined;
  /** The first call after a change reads every track. */
  findTrack: FindTrack;
  isMissing(trackId: string): boolean;
  /** Includes the missing tracks. */
  getEntryCount(): number;
  /** Differs whenever the content differs, also across launches. */
  getFingerprint(): string;
  /** The tracks that are in the library, in an order that the fingerprint determines. */
  listTracks(): SlicedTask<Track[]>;
  /** Adds or updates tracks that the service has just listed. */
  putTracks(tracks: readonly Track[]): SlicedTask<void>;
  /** Adds the tracks whose ids are unknown, as missing. */
  importTracks(tracks: readonly Track[]): SlicedTask<void>;
  beginSyncPass(): void;
  /** Marks each track that `putTracks` has not received since `beginSyncPass`. */
  markUnseenTracksMissing(): SlicedTask<void>;
  /** Gives each missing track a replacement, if the library has one. */
  matchMissingTracks(): SlicedTask<void>;
}

function areTracksEqual(first: Track, second: Track): boolean {
  return (
    first.title === second.title &&
    first.artist === second.artist &&
    first.album === second.album &&
    first.durationSec === second.durationSec &&
    first.playable === second.playable
  );
}

/** `storedChunkCount` includes unreadable chunks, whose indexes are never reused. */
export function createTrackCache(
  storedChunkCount: number,
  getNowMs: () => number,
): TrackCache {
  const chunks = new Array<TrackChunk | null>(storedChunkCount).fill(null);
  const entriesById = createShardedMap<CacheEntry>();
  const changedChunks = new Set<TrackChunk>();
  let syncPass = 0;
  let findListedTrack: FindTrack | null = null;

  function markChanged(chunk: TrackChunk): void {
    findListedTrack = null;
    chunk.cachedAt = getNowMs();
    chunk.revision += 1;
    changedChunks.add(chunk);
  }

  function appendEntry(track: Track, isMissing: boolean): void {
    let chunk = chunks[chunks.length - 1];
    if (!chunk || chunk.entries.length >= CHUNK_TRACK_COUNT) {
      chunk = {
        chunkIndex: chunks.length,
        cachedAt: 0,
        revision: 0,
        entries: [],
      };
      chunks.push(chunk);
    }
    const entry = {
      track,
      chunk,
      isMissing,
      replacementId: null,
      lastSeenPass: syncPass,
    };
    chunk.entries.push(entry);
    entriesById.set(track.id, entry);
    markChanged(chunk);
  }

  function putTrack(track: Track): void {
    const entry = entriesById.get(track.id);
    if (!entry) return appendEntry(track, false);
    entry.lastSeenPass = syncPass;
    if (!entry.isMissing && areTracksEqual(entry.track, track)) return;
    entry.track = track;
    entry.isMissing = false;
    entry.replacementId = null;
    markChanged(entry.chunk);
  }

  function* forEachEntry(
    processEntry: (entry: CacheEntry) => void,
  ): SlicedTask<void> {
    for (const [chunkIndex, chunk] of chunks.entries()) {
      if (chunkIndex > 0) yield;
      yield* forEachInBatches(chunk?.entries ?? [], BATCH_SIZE, processEntry);
    }
  }

  return {
    changedChunks,

    addChunk(chunk) {
      chunk.entries = chunk.entries.filter(entry => {
        if (entriesById.get(entry.track.id)) return false;
        entriesById.set(entry.track.id, entry);
        return true;
      });
      chunks[chunk.chunkIndex] = chunk;
    },

    getTrack(trackId) {
      const entry = entriesById.get(trackId);
      if (!entry || entry.replacementId === null) return entry?.track;
      return (entriesById.get(entry.replacementId) ?? entry).track;
    },

    findTrack(description) {
      if (!findListedTrack) {
        const matcher = createTrackMatcher();
        chunks
          .flatMap(chunk => chunk?.entries ?? [])
          .filter(entry => !entry.isMissing)
          .forEach(entry => matcher.addTrack(entry.track));
        findListedTrack = matcher.findTrack;
      }
      return findListedTrack(description);
    },

    isMissing: trackId => entriesById.get(trackId)?.isMissing ?? true,
    getEntryCount: () =>
      chunks.reduce((count, chunk) => count + (chunk?.entries.length ?? 0), 0),

    getFingerprint: () =>
      chunks
        .map(chunk => chunk && `${chunk.cachedAt}.${chunk.revision}`)
        .join(),

    *listTracks() {
      const tracks: Track[] = [];
      yield* forEachEntry(entry => {
        if (!entry.isMissing) tracks.push(entry.track);
      });
      return tracks;
    },

    putTracks: tracks => forEachInBatches(tracks, BATCH_SIZE, putTrack),

    importTracks: tracks =>
      forEachInBatches(tracks, BATCH_SIZE, track => {
        if (entriesById.get(track.id)) return;
        appendEntry({ ...track, playable: false }, true);
      }),

    beginSyncPass() {
      syncPass += 1;
    },

    markUnseenTracksMissing: () =>
      forEachEntry(entry => {
        if (entry.isMissing || entry.lastSeenPass === syncPass) return;
        entry.track = { ...entry.track, playable: false };
        entry.isMissing = true;
        markChanged(entry.chunk);
      }),

    *matchMissingTracks() {
      const missingEntries: CacheEntry[] = [];
      yield* forEachEntry(entry => {
        if (entry.isMissing) missingEntries.push(entry);
      });
      if (missingEntries.length === 0) return;

      const matcher = createTrackMatcher();
      yield* forEachEntry(({ isMissing, track }) => {
        if (!isMissing) matcher.addTrack(track);
      });
      yield* forEachInBatches(missingEntries, BATCH_SIZE, entry => {
        const replacementId = matcher.findTrack(entry.track)?.id ?? null;
        if (replacementId === entry.replacementId) return;
        entry.replacementId = replacementId;
        markChanged(entry.chunk);
      });
    },
  };
}
