import type { DiagnosticEvent } from '../../diagnostics/models/diagnosticEvent';
import type { RunRecord } from '../../history/models/runRecord';
import type { CachedPlaylist, LibraryLookup } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../utils/timeSlices';
import type { Session } from '../../sessions/models/session';
import type { BackupSettings } from './backupSettings';

export const SNAPSHOT_SCHEMA_VERSION = 2;

/** The bits of a serialized play event's `flags`. */
export const playEventFlags = { skipped: 1, unavailable: 2, estimated: 4 };

/** The lists of a serialized snapshot. Runs refer to `tracks` and `blockLists` by index. */
export const snapshotListNames = [
  'settings',
  'tracks',
  'playlists',
  'sessions',
  'blockLists',
  'runs',
  'diagnosticEvents',
] as const;

export type SnapshotLists = Record<
  (typeof snapshotListNames)[number],
  unknown[]
>;

interface LibraryEntries {
  tracks: Track[];
  playlists: CachedPlaylist[];
}

/** Everything that a backup holds. */
export interface Snapshot extends LibraryEntries {
  settings: BackupSettings;
  sessions: Session[];
  runs: RunRecord[];
  diagnosticEvents: DiagnosticEvent[];
}

/**
 * Collects one entry for each track and playlist id that `sessions` and `runs`
 * refer to. An entry keeps the id that refers to it, because `lookup` can
 * answer with a match that has another id.
 */
export function* collectLibraryEntries(
  sessions: Session[],
  runs: RunRecord[],
  lookup: LibraryLookup,
): SlicedTask<LibraryEntries> {
  const tracksById = new Map<string, Track>();
  const playlistsById = new Map<string, CachedPlaylist>();

  function* addTracks(trackIds: string[]): SlicedTask<void> {
    for (const id of trackIds) {
      if (tracksById.has(id)) continue;
      const track = lookup.getTrack(id);
      if (track) tracksById.set(id, { ...track, id });
      yield;
    }
  }

  for (const { trackIds, playlistId } of sessions.flatMap(
    session => session.blocks,
  )) {
    yield* addTracks(trackIds);
    if (playlistId === null || playlistsById.has(playlistId)) continue;
    const playlist = lookup.getPlaylist(playlistId);
    if (!playlist) continue;
    playlistsById.set(playlistId, { ...playlist, id: playlistId });
    yield* addTracks(playlist.trackIds);
  }
  for (const run of runs) {
    for (const { track } of run.playEvents) {
      if (!tracksById.has(track.id)) tracksById.set(track.id, track);
    }
    yield;
  }
  return {
    tracks: [...tracksById.values()],
    playlists: [...playlistsById.values()],
  };
}
