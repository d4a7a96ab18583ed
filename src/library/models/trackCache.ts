import type { Track } from '../../services/musicProvider';
import { runToCompletion, type SlicedTask } from '../../utils/timeSlices';
import { createRetiredId } from './idChanges';
import type { CacheEntry, TrackChunk } from './trackChunk';
import {
  createTrackMatcher,
  isEditedCopy,
  isSameRecording,
  type FindTrack,
} from './trackMatching';

const CHUNK_TRACK_COUNT = 1000;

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
  /** The library's current version of `track`, whose id can be outdated. */
  resolveTrack(track: Track): Track;
  /** The retired id of `track` if it has one that applies, or else its own. */
  getReferenceId(track: Track): string;
  isMissing(trackId: string): boolean;
  /** Includes the missing tracks. */
  getEntryCount(): number;
  /** Differs whenever the content differs, also across launches. */
  getFingerprint(): string;
  /** The tracks that are in the library, in an order that the fingerprint determines. */
  listTracks(): SlicedTask<Track[]>;
  /** Copies each entry that `putTracks` would overwrite with another recording to a retired id. */
  retireTracks(tracks: readonly Track[]): Map<string, string>;
  /** Adds or updates tracks that the service has just listed. */
  putTracks(tracks: readonly Track[]): void;
  /** Adds unknown tracks as missing. Returns the retired ids of those whose id is taken. */
  importTracks(tracks: readonly Track[]): Map<string, string>;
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

/** No player knows a retired id, so the copy cannot play the wrong recording. */
function createRetiredCopy(track: Track): Track {
  const { id, title, artist, durationSec } = track;
  const retiredId = createRetiredId(id, title, artist, durationSec);
  return { ...track, id: retiredId, playable: false };
}

/** `storedChunkCount` includes unreadable chunks, whose indexes are never reused. */
export function createTrackCache(
  storedChunkCount: number,
  getNowMs: () => number,
): TrackCache {
  const chunks = new Array<TrackChunk | null>(storedChunkCount).fill(null);
  const entriesById = new Map<string, CacheEntry>();
  const missingEntries = new Set<CacheEntry>();
  const changedChunks = new Set<TrackChunk>();
  let syncPass = 0;
  let hasChangedSinceMatch = true;
  let findListedTrack: FindTrack | null = null;

  function markChanged(chunk: TrackChunk): void {
    findListedTrack = null;
    hasChangedSinceMatch = true;
    chunk.cachedAt = getNowMs();
    chunk.revision += 1;
    changedChunks.add(chunk);
  }

  function setTrack(entry: CacheEntry, track: Track, isMissing: boolean): void {
    entry.track = isMissing ? { ...track, playable: false } : track;
    entry.isMissing = isMissing;
    entry.replacementId = null;
    if (isMissing) missingEntries.add(entry);
    else missingEntries.delete(entry);
    markChanged(entry.chunk);
  }

  function setReplacement(entry: CacheEntry, trackId: string | null): void {
    if (entry.replacementId === trackId) return;
    entry.replacementId = trackId;
    markChanged(entry.chunk);
  }

  function appendEntry(track: Track, isMissing: boolean): CacheEntry {
    let chunk = chunks[chunks.length - 1];
    if (!chunk || chunk.entries.length >= CHUNK_TRACK_COUNT) {
      const chunkIndex = chunks.length;
      chunk = { chunkIndex, cachedAt: 0, revision: 0, entries: [] };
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
    setTrack(entry, track, isMissing);
    return entry;
  }

  /** Returns the retired id of `track`, whose own id names `successor`. */
  function putRetiredEntry(track: Track, successor: Track): string {
    const copy = createRetiredCopy(track);
    const entry = entriesById.get(copy.id) ?? appendEntry(copy, true);
    // An exact match elsewhere in the library overrides this replacement later.
    setReplacement(entry, isEditedCopy(track, successor) ? successor.id : null);
    return copy.id;
  }

  function* forEachListedEntry(
    processEntry: (entry: CacheEntry) => void,
  ): SlicedTask<void> {
    for (const chunk of chunks) {
      chunk?.entries.filter(entry => !entry.isMissing).forEach(processEntry);
      yield;
    }
  }

  function* buildMatcher(): SlicedTask<FindTrack> {
    const matcher = createTrackMatcher();
    yield* forEachListedEntry(entry => matcher.addTrack(entry.track));
    return matcher.findTrack;
  }

  const findTrack: FindTrack = description =>
    (findListedTrack ??= runToCompletion(buildMatcher()))(description);

  function getReplacement(entry?: CacheEntry): CacheEntry | undefined {
    return entry?.replacementId
      ? entriesById.get(entry.replacementId)
      : undefined;
  }

  function getTrack(trackId: string): Track | undefined {
    const entry = entriesById.get(trackId);
    return (getReplacement(entry) ?? entry)?.track;
  }

  /** The entry under the id of `track`, if that is another recording. */
  function findConflict(track: Track): CacheEntry | undefined {
    const entry = entriesById.get(track.id);
    return entry && !isSameRecording(entry.track, track) ? entry : undefined;
  }

  return {
    changedChunks,
    findTrack,
    getTrack,

    addChunk(chunk) {
      chunk.entries = chunk.entries.filter(entry => {
        if (entriesById.has(entry.track.id)) return false;
        entriesById.set(entry.track.id, entry);
        if (entry.isMissing) missingEntries.add(entry);
        return true;
      });
      chunks[chunk.chunkIndex] = chunk;
    },

    resolveTrack(track) {
      const conflict = findConflict(track);
      const current = getTrack(track.id);
      if (!conflict && current?.playable) return current;
      const namesOtherRecording =
        conflict && !isEditedCopy(conflict.track, track);
      return (
        findTrack(track) ??
        (namesOtherRecording ? createRetiredCopy(track) : (current ?? track))
      );
    },

    getReferenceId(track) {
      const retiredId = createRetiredCopy(track).id;
      return findConflict(track) && entriesById.has(retiredId)
        ? retiredId
        : track.id;
    },

    isMissing: trackId => entriesById.get(trackId)?.isMissing ?? true,
    getEntryCount: () => entriesById.size,

    getFingerprint: () =>
      chunks
        .map(chunk => chunk && `${chunk.cachedAt}.${chunk.revision}`)
        .join(),

    *listTracks() {
      const tracks: Track[] = [];
      yield* forEachListedEntry(entry => tracks.push(entry.track));
      return tracks;
    },

    retireTracks(tracks) {
      const conflicts = tracks.flatMap(successor => {
        const track = findConflict(successor)?.track;
        return track ? [{ track, successor }] : [];
      });
      if (conflicts.length === 0) return new Map();

      // A `replacementId` that names a retired recording changes to its retired id.
      // If the successor is only an edited copy, the id stays.
      const movedIds = new Map(
        conflicts
          .filter(({ track, successor }) => !isEditedCopy(track, successor))
          .map(({ track }) => [track.id, createRetiredCopy(track).id]),
      );
      missingEntries.forEach(entry => {
        const movedId = movedIds.get(entry.replacementId ?? '');
        if (movedId) setReplacement(entry, movedId);
      });
      return new Map(
        conflicts.map(({ track, successor }) => [
          track.id,
          putRetiredEntry(track, successor),
        ]),
      );
    },

    putTracks(tracks) {
      for (const track of tracks) {
        const entry = entriesById.get(track.id) ?? appendEntry(track, false);
        entry.lastSeenPass = syncPass;
        if (entry.isMissing || !areTracksEqual(entry.track, track)) {
          setTrack(entry, track, false);
        }
      }
    },

    importTracks(tracks) {
      const retiredIds = new Map<string, string>();
      for (const track of tracks) {
        const current = getTrack(track.id);
        if (!current) appendEntry(track, true);
        else if (findConflict(track) && !isSameRecording(current, track)) {
          retiredIds.set(track.id, putRetiredEntry(track, current));
        }
      }
      return retiredIds;
    },

    beginSyncPass() {
      syncPass += 1;
    },

    markUnseenTracksMissing: () =>
      forEachListedEntry(entry => {
        if (entry.lastSeenPass !== syncPass) setTrack(entry, entry.track, true);
      }),

    *matchMissingTracks() {
      if (missingEntries.size === 0 || !hasChangedSinceMatch) return;
      hasChangedSinceMatch = false;
      const findMatch = yield* buildMatcher();
      for (const entry of missingEntries) {
        const previous = getReplacement(entry);
        const keptTrack = previous?.isMissing
          ? findMatch(previous.track)
          : previous?.track;
        setReplacement(
          entry,
          (findMatch(entry.track) ?? keptTrack)?.id ?? null,
        );
        yield;
      }
    },
  };
}
