import { z } from 'zod';

import { collapseWhitespace } from '../../formatting/collapseWhitespace';
import type { Playlist, Track } from '../../services/musicProvider';

export const trackSchema = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string(),
  album: z.string(),
  durationSec: z.number().nonnegative(),
  playable: z.boolean(),
}) satisfies z.ZodType<Track>;

export const cachedPlaylistSchema = z.object({
  id: z.string(),
  name: z.string(),
  trackIds: z.array(z.string()),
}) satisfies z.ZodType<Playlist>;

export type CachedPlaylist = z.infer<typeof cachedPlaylistSchema>;

/** Synchronous access to the library cache. */
export interface LibraryLookup {
  /**
   * A track that left the library resolves to the library's track with the
   * same title, artist and duration, and otherwise to its last known details
   * with `playable` false.
   */
  getTrack(trackId: string): Track | undefined;
  /** A playlist that left the library resolves to the one of the same name, if any. */
  getPlaylist(playlistId: string): CachedPlaylist | undefined;
}

export const emptyLookup: LibraryLookup = {
  getTrack: () => undefined,
  getPlaylist: () => undefined,
};

export function getTrackTitle(track: Pick<Track, 'title'>): string {
  return collapseWhitespace(track.title) || 'Untitled song';
}

export function getTrackArtist(track: Pick<Track, 'artist'>): string {
  return collapseWhitespace(track.artist) || 'Unknown artist';
}

export function getPlaylistName(playlist: Playlist): string {
  return collapseWhitespace(playlist.name) || 'Untitled playlist';
}

export function getTotalDurationSec(tracks: readonly Track[]): number {
  return tracks.reduce((sum, track) => sum + track.durationSec, 0);
}
