import { z } from 'zod';

import { diagnosticEventSchema } from '../../diagnostics/models/diagnosticEvent';
import {
  runRecordSchema,
  type PlayEvent,
} from '../../history/models/runRecord';
import { trackSchema } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../services/timeSlices';
import { sessionSchema } from '../../sessions/models/session';
import { backupSettingsSchema } from './backupSettings';
import { decodeUtf8 } from './slicedEncoding';
import { playEventFlags, type Snapshot } from './snapshot';

const recordListSchema = z.array(z.unknown());

const documentSchema = z.object({
  settings: backupSettingsSchema,
  tracks: recordListSchema,
  playlists: recordListSchema,
  sessions: recordListSchema,
  runs: recordListSchema,
  diagnosticEvents: recordListSchema,
});

const playlistSchema = z.object({
  id: z.string(),
  name: z.string(),
  trackIds: z.array(z.string()),
});

/** `[trackIndex, blockIndex, startedAt, playedSec, flags]` */
const packedPlayEventSchema = z.tuple([
  z.number(),
  z.number().int(),
  z.number(),
  z.number(),
  z.number(),
]);

const packedRunSchema = runRecordSchema.extend({
  playEvents: z.array(packedPlayEventSchema),
});

function unpackPlayEvent(
  packedEvent: z.infer<typeof packedPlayEventSchema>,
  trackTable: Track[],
): PlayEvent {
  const [trackIndex, blockIndex, startedAt, playedSec, flags] = packedEvent;
  const track = trackTable[trackIndex];
  if (track === undefined) {
    throw new Error(
      `trackIndex must be an index of ${trackTable.length} tracks, received ${trackIndex}`,
    );
  }
  return {
    blockIndex,
    track,
    startedAt,
    playedSec,
    skipped: (flags & playEventFlags.skipped) !== 0,
    unavailable: (flags & playEventFlags.unavailable) !== 0,
    estimated: (flags & playEventFlags.estimated) !== 0,
  };
}

/** The table lists each id's library entry first, then the differing copies that runs hold. */
function getLibraryTracks(trackTable: Track[]): Track[] {
  const tracksById = new Map<string, Track>();
  for (const track of trackTable) {
    if (!tracksById.has(track.id)) tracksById.set(track.id, track);
  }
  return [...tracksById.values()];
}

function* parseRecords<Data>(
  records: unknown[],
  schema: z.ZodType<Data>,
): SlicedTask<Data[]> {
  const parsedRecords: Data[] = [];
  for (const record of records) {
    parsedRecords.push(schema.parse(record));
    yield;
  }
  return parsedRecords;
}

/** The inverse of `serializeSnapshot`. Throws at the first invalid record. */
export function* parseSnapshot(bytes: Uint8Array): SlicedTask<Snapshot> {
  const json = yield* decodeUtf8(bytes);
  yield;
  const stored = documentSchema.parse(JSON.parse(json));
  const trackTable = yield* parseRecords(stored.tracks, trackSchema);
  const runSchema = packedRunSchema.transform(run => ({
    ...run,
    playEvents: run.playEvents.map(event => unpackPlayEvent(event, trackTable)),
  }));
  return {
    settings: stored.settings,
    tracks: getLibraryTracks(trackTable),
    playlists: yield* parseRecords(stored.playlists, playlistSchema),
    sessions: yield* parseRecords(stored.sessions, sessionSchema),
    runs: yield* parseRecords(stored.runs, runSchema),
    diagnosticEvents: yield* parseRecords(
      stored.diagnosticEvents,
      diagnosticEventSchema,
    ),
  };
}
