import { z } from 'zod';

import {
  cachedPlaylistSchema,
  trackSchema,
} from '../../../library/models/track';
import { defineRecordFormat } from '../../../storage/recordFormat';
import type { SessionContent } from '../../models/sessionContent';

export const SESSION_FILE_TYPE = 'splitbeat-session';
export const MAX_FILE_MEGABYTES = 10;

const fileTrackSchema = trackSchema.omit({ playable: true });

/** `session` is a session record, which `sessionFormat` migrates and validates. */
export const sessionFileFormat = defineRecordFormat(
  z.object({
    session: z.looseObject({ schemaVersion: z.number().int().min(1) }),
    playlists: z.array(cachedPlaylistSchema),
    tracks: z.array(fileTrackSchema),
  }),
);

export type FileTrack = z.infer<typeof fileTrackSchema>;
export type FilePlaylist = z.infer<typeof cachedPlaylistSchema>;

/** Every id is local to the file: the blocks refer to `playlists` and `tracks`. */
export interface SessionFile {
  session: Required<SessionContent>;
  playlists: FilePlaylist[];
  tracks: FileTrack[];
}

/** Keeps only letters and digits of `sessionName`, which every file system accepts. */
export function createFileName(sessionName: string): string {
  const stem = sessionName.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  return `${stem || 'Session'}.splitbeat`;
}
