import { z } from 'zod';

import { selectDistinct } from '../../../utils/selectDistinct';
import type { VersionedLists } from '../snapshot';

const flagBits = { skipped: 1, unavailable: 2, estimated: 4 };

/** `[listName, record]` */
const entriesSchema = z.array(z.tuple([z.string(), z.unknown()]));

const trackTableSchema = z.array(z.looseObject({ id: z.string() }));

const packedRunSchema = z.looseObject({
  startedAt: z.number(),
  /** An index of the list `blockLists`. */
  blocks: z.int(),
  playEvents: z.array(
    z.tuple([z.int(), z.int(), z.number(), z.number(), z.int()]),
  ),
});

function unpackRun(
  run: z.infer<typeof packedRunSchema>,
  trackTable: unknown[],
  blockLists: unknown[],
): unknown {
  return {
    ...run,
    blocks: blockLists[run.blocks],
    playEvents: run.playEvents.map(
      ([trackIndex, blockIndex, startOffsetMs, playedSec, flags]) => ({
        blockIndex,
        track: trackTable[trackIndex],
        startedAt: run.startedAt + startOffsetMs,
        playedSec,
        skipped: (flags & flagBits.skipped) !== 0,
        unavailable: (flags & flagBits.unavailable) !== 0,
        estimated: (flags & flagBits.estimated) !== 0,
      }),
    ),
  };
}

/** Reads the content of a version 1 backup file, in which every record has version 1. */
export function unpackVersion1Snapshot(content: unknown): VersionedLists {
  const entries = entriesSchema.parse(content);
  const getRecords = (listName: string): unknown[] =>
    entries.filter(([name]) => name === listName).map(([, record]) => record);
  const trackTable = trackTableSchema.parse(getRecords('tracks'));
  // The table lists each id's library entry first, then the differing copies that runs hold.
  const libraryTracks = selectDistinct(trackTable, track => track.id);
  const blockLists = getRecords('blockLists');
  const runs = getRecords('runs').map(run =>
    unpackRun(packedRunSchema.parse(run), trackTable, blockLists),
  );
  return {
    settings: { version: 1, records: getRecords('settings') },
    tracks: { version: 1, records: libraryTracks },
    playlists: { version: 1, records: getRecords('playlists') },
    sessions: { version: 1, records: getRecords('sessions') },
    runs: { version: 1, records: runs },
    diagnosticEvents: { version: 1, records: getRecords('diagnosticEvents') },
  };
}
