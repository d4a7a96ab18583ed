import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import { cachedPlaylistSchema } from './track';

const playlistRecordSchema = z.object({
  playlist: cachedPlaylistSchema,
  /** The playlist left the library, or came from a backup and was never in it. */
  isMissing: z.boolean(),
  /** For a missing playlist, the library's playlist that was matched by name. */
  replacementId: z.string().nullable(),
  cachedAt: z.number(),
});

export type PlaylistRecord = z.infer<typeof playlistRecordSchema>;

function migratePlaylistToVersion2(data: unknown): unknown {
  const { isImported, ...record } = z
    .looseObject({ isImported: z.boolean() })
    .parse(data);
  return { ...record, isMissing: isImported, replacementId: null };
}

export const playlistFormat = defineRecordFormat(playlistRecordSchema, [
  migratePlaylistToVersion2,
]);
