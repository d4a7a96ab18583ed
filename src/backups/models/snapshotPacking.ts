// Runs repeat the same tracks, blocks and flags. A packed snapshot stores each
// distinct one once, in `sharedValues`, and its runs hold indexes of that array.

import { z } from 'zod';

import type { RunRecord } from '../../history/models/runRecord';
import {
  addListVersions,
  versionedListsSchema,
  type Snapshot,
  type VersionedLists,
} from './snapshot';

const packedSnapshotSchema = z.object({
  lists: versionedListsSchema,
  sharedValues: z.array(z.custom<object>()),
});

const packedRunSchema = z.looseObject({
  blocks: z.int(),
  playEvents: z.array(z.tuple([z.number(), z.number(), z.int(), z.int()])),
});

type PackedRun = z.infer<typeof packedRunSchema>;

function packRun(
  run: RunRecord,
  shareValue: (value: object) => number,
): PackedRun {
  return {
    ...run,
    blocks: shareValue(run.blocks),
    playEvents: run.playEvents.map(
      ({ startedAt, playedSec, track, ...otherFields }) => [
        startedAt,
        playedSec,
        shareValue(track),
        shareValue(otherFields),
      ],
    ),
  };
}

/** An invalid index gives a run that its record format rejects. */
function unpackRun(run: PackedRun, sharedValues: object[]): unknown {
  return {
    ...run,
    blocks: sharedValues[run.blocks],
    playEvents: run.playEvents.map(
      ([startedAt, playedSec, trackIndex, otherFieldsIndex]) => ({
        ...sharedValues[otherFieldsIndex],
        startedAt,
        playedSec,
        track: sharedValues[trackIndex],
      }),
    ),
  };
}

export function packSnapshot(
  snapshot: Snapshot,
): z.infer<typeof packedSnapshotSchema> {
  const sharedValues: object[] = [];
  const indexesByJson = new Map<string, number>();

  function shareValue(value: object): number {
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? sharedValues.push(value) - 1;
    indexesByJson.set(json, index);
    return index;
  }

  const runs = snapshot.runs.map(run => packRun(run, shareValue));
  return { lists: addListVersions({ ...snapshot, runs }), sharedValues };
}

export function unpackSnapshot(content: unknown): VersionedLists {
  const { lists, sharedValues } = packedSnapshotSchema.parse(content);
  if (!lists.runs) throw new Error('lists must include "runs"');
  const records = lists.runs.records.map(run =>
    unpackRun(packedRunSchema.parse(run), sharedValues),
  );
  return { ...lists, runs: { ...lists.runs, records } };
}
