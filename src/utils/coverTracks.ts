import { z } from 'zod';

const COVER_COUNT = 4;

/** The fields that identify a track's artwork. */
export const coverTrackSchema = z.object({ id: z.string(), album: z.string() });

export type CoverTrack = z.infer<typeof coverTrackSchema>;

/** The first track of each of the first four albums. A track without an album counts as one. */
export function selectCoverTracks(tracks: readonly CoverTrack[]): CoverTrack[] {
  const coversByAlbum = new Map<string, CoverTrack>();
  for (const { id, album } of tracks) {
    if (coversByAlbum.size === COVER_COUNT) break;
    if (!coversByAlbum.has(album || id))
      coversByAlbum.set(album || id, { id, album });
  }
  return [...coversByAlbum.values()];
}
