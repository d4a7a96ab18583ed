import { z } from 'zod';

import type { Track } from '../../services/musicProvider';

export interface CacheEntry {
  track: Track;
  chunk: TrackChunk;
  /** The track left the library, or came from a backup and was never in it. */
  isMissing: boolean;
  /** For a missing track, the library's track that is the same recording. */
  replacementId: string | null;
  /** The number of the last sync pass in which the service listed the track. */
  lastSeenPass: number;
}

/** The unit of storage. A track stays in the chunk that it was first added to. */
export interface TrackChunk {
  chunkIndex: number;
  cachedAt: number;
  revision: number;
  entries: CacheEntry[];
}

/** One list per field, which is smaller and parses faster than one object per track. */
export const chunkRecordSchema = z
  .object({
    cachedAt: z.number(),
    revision: z.number(),
    ids: z.array(z.string()),
    titles: z.array(z.string()),
    artists: z.array(z.string()),
    albums: z.array(z.string()),
    durationsSec: z.array(z.number()),
    unplayableIds: z.array(z.string()),
    replacementIdsByMissingId: z.record(z.string(), z.string().nullable()),
  })
  .refine(
    ({ ids, titles, artists, albums, durationsSec }) =>
      [titles, artists, albums, durationsSec].every(
        list => list.length === ids.length,
      ),
    'Each field list must have the length of ids',
  );

type ChunkRecord = z.infer<typeof chunkRecordSchema>;

export function encodeChunk(chunk: TrackChunk): ChunkRecord {
  const tracks = chunk.entries.map(entry => entry.track);
  return {
    cachedAt: chunk.cachedAt,
    revision: chunk.revision,
    ids: tracks.map(track => track.id),
    titles: tracks.map(track => track.title),
    artists: tracks.map(track => track.artist),
    albums: tracks.map(track => track.album),
    durationsSec: tracks.map(track => track.durationSec),
    unplayableIds: tracks.filter(track => !track.playable).map(({ id }) => id),
    replacementIdsByMissingId: Object.fromEntries(
      chunk.entries
        .filter(entry => entry.isMissing)
        .map(entry => [entry.track.id, entry.replacementId]),
    ),
  };
}

export function decodeChunk(
  chunkIndex: number,
  record: ChunkRecord,
): TrackChunk {
  const { cachedAt, revision, titles, artists, albums, durationsSec } = record;
  const unplayableIds = new Set(record.unplayableIds);
  const replacementIds = new Map(
    Object.entries(record.replacementIdsByMissingId),
  );
  const chunk: TrackChunk = { chunkIndex, cachedAt, revision, entries: [] };
  chunk.entries = record.ids.map((id, index) => {
    const playable = !unplayableIds.has(id);
    // A missing track is never playable, which spares most tracks the lookup.
    const replacementId = playable ? undefined : replacementIds.get(id);
    return {
      track: {
        id,
        title: titles[index] ?? '',
        artist: artists[index] ?? '',
        album: albums[index] ?? '',
        durationSec: durationsSec[index] ?? 0,
        playable,
      },
      chunk,
      isMissing: replacementId !== undefined,
      replacementId: replacementId ?? null,
      lastSeenPass: 0,
    };
  });
  return chunk;
}
