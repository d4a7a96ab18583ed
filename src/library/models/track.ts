import { z } from 'zod';

import type { Playlist, Track } from '../../services/musicProvider';

export const trackSchema = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string(),
  album: z.string(),
  durationSec: z.number().nonnegative(),
  playable: z.boolean(),
}) satisfies z.ZodType<Track>;

export interface CachedPlaylist extends Playlist {
  trackIds: string[];
}

/** Synchronous access to the library cache. */
export interface LibraryLookup {
  /**
   * A track that left the library resolves to the library's track with the
   * same title, artist and duration, and otherwise to its last known details
   * with `playable` false.
   */
  getTrack(trackId: string): Track | undefined;
  /** Undefined for a deleted playlist. */
  getPlaylist(playlistId: string): CachedPlaylist | undefined;
}

export function getTrackTitle(track: Pick<Track, 'title'>): string {
  return track.title.trim() || 'Untitled song';
}

export function getTrackArtist(track: Pick<Track, 'artist'>): string {
  return track.artist.trim() || 'Unknown artist';
}

export function getPlaylistName(playlist: Playlist): string {
  return playlist.name.trim() || 'Untitled playlist';
}

export function getTotalDurationSec(tracks: readonly Track[]): number {
  return tracks.reduce((sum, track) => sum + track.durationSec, 0);
}
