import { z } from 'zod';

import { diagnosticEventSchema } from '../../diagnostics/models/diagnosticEvent';
import { runRecordFormat } from '../../history/models/runRecord';
import { cachedPlaylistSchema, trackSchema } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../utils/timeSlices';
import { sessionFormat } from '../../sessions/models/session';
import { backupSettingsSchema } from './backupSettings';
import {
  playEventFlags,
  snapshotListNames,
  type Snapshot,
  type SnapshotLists,
} from './snapshot';

const LINE_FEED = 0x0a;

const entrySchema = z.tuple([z.enum(snapshotListNames), z.unknown()]);

/** `[trackIndex, blockIndex, startOffsetMs, playedSec, flags, visitIndex, startSec]`. Version 1 lacks the last two. */
const packedPlayEventSchema = z.tuple([
  z.number(),
  z.number().int(),
  z.number(),
  z.number(),
  z.number(),
  z.number().optional(),
  z.number().optional(),
]);

const packedRunSchema = z.looseObject({
  startedAt: z.number(),
  blocks: z.number(),
  playEvents: z.array(packedPlayEventSchema),
});

function getTableValue<Value>(table: Value[], index: number): Value {
  const value = table[index];
  if (value === undefined) {
    throw new Error(`index must be below ${table.length}, received ${index}`);
  }
  return value;
}

function unpackRun(
  run: z.infer<typeof packedRunSchema>,
  trackTable: Track[],
  blockListTable: unknown[],
): unknown {
  return {
    ...run,
    blocks: getTableValue(blockListTable, run.blocks),
    playEvents: run.playEvents.map(
      ([
        trackIndex,
        blockIndex,
        startOffsetMs,
        playedSec,
        flags,
        visitIndex,
        startSec,
      ]) => ({
        visitIndex,
        startSec,
        blockIndex,
        track: getTableValue(trackTable, trackIndex),
        startedAt: run.startedAt + startOffsetMs,
        playedSec,
        skipped: (flags & playEventFlags.skipped) !== 0,
        unavailable: (flags & playEventFlags.unavailable) !== 0,
        estimated: (flags & playEventFlags.estimated) !== 0,
      }),
    ),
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

/** One `JSON.parse` of the whole array would block the UI, so each line is parsed alone. */
function* parseLists(bytes: Uint8Array): SlicedTask<SnapshotLists> {
  const lists: SnapshotLists = {
    settings: [],
    tracks: [],
    playlists: [],
    sessions: [],
    blockLists: [],
    runs: [],
    diagnosticEvents: [],
  };
  const decoder = new TextDecoder();
  let lineStart = 0;
  for (;;) {
    const lineEnd = bytes.indexOf(LINE_FEED, lineStart);
    if (lineEnd === -1) return lists;
    const entryJson = decoder.decode(bytes.subarray(lineStart + 1, lineEnd));
    const [listName, record] = entrySchema.parse(JSON.parse(entryJson));
    lists[listName].push(record);
    lineStart = lineEnd + 1;
    yield;
  }
}

/** The inverse of `serializeSnapshot`. Throws at the first invalid record. */
export function* parseSnapshot(
  bytes: Uint8Array,
  version: number,
): SlicedTask<Snapshot> {
  const lists = yield* parseLists(bytes);
  const trackTable = yield* parseRecords(lists.tracks, trackSchema);
  const runSchema = packedRunSchema.transform(run =>
    runRecordFormat.parseRecord(
      unpackRun(run, trackTable, lists.blockLists),
      version,
    ),
  );
  return {
    settings: backupSettingsSchema.parse(lists.settings[0]),
    tracks: getLibraryTracks(trackTable),
    playlists: yield* parseRecords(lists.playlists, cachedPlaylistSchema),
    sessions: yield* parseRecords(
      lists.sessions,
      z
        .unknown()
        .transform(session => sessionFormat.parseRecord(session, version)),
    ),
    runs: yield* parseRecords(lists.runs, runSchema),
    diagnosticEvents: yield* parseRecords(
      lists.diagnosticEvents,
      diagnosticEventSchema,
    ),
  };
}
