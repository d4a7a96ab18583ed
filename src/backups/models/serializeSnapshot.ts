import type { PlayEvent, RunBlock } from '../../history/models/runRecord';
import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../utils/timeSlices';
import { joinBytes } from './slicedEncoding';
import { playEventFlags, type Snapshot, type SnapshotLists } from './snapshot';

/** Holds each distinct value once. */
interface ValueTable<Value> {
  values: Value[];
  /** Returns the index of the value that equals `value`, which is appended if none does. */
  addValue(value: Value): number;
}

function createValueTable<Value>(): ValueTable<Value> {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  return {
    values,
    addValue(value) {
      const json = JSON.stringify(value);
      const index = indexesByJson.get(json) ?? values.push(value) - 1;
      indexesByJson.set(json, index);
      return index;
    },
  };
}

function packFlags({ skipped, unavailable, estimated }: PlayEvent): number {
  return (
    (skipped ? playEventFlags.skipped : 0) |
    (unavailable ? playEventFlags.unavailable : 0) |
    (estimated ? playEventFlags.estimated : 0)
  );
}

function* packSnapshot(snapshot: Snapshot): SlicedTask<SnapshotLists> {
  const trackTable = createValueTable<Track>();
  const blockListTable = createValueTable<RunBlock[]>();
  for (const track of snapshot.tracks) {
    trackTable.addValue(track);
    yield;
  }
  const packedRuns: object[] = [];
  for (const run of snapshot.runs) {
    packedRuns.push({
      ...run,
      blocks: blockListTable.addValue(run.blocks),
      playEvents: run.playEvents.map(event => [
        trackTable.addValue(event.track),
        event.blockIndex,
        event.startedAt - run.startedAt,
        event.playedSec,
        packFlags(event),
        event.visitIndex,
        event.startSec,
      ]),
    });
    yield;
  }
  return {
    ...snapshot,
    settings: [snapshot.settings],
    tracks: trackTable.values,
    blockLists: blockListTable.values,
    runs: packedRuns,
  };
}

/**
 * Writes a UTF-8 JSON array of `[listName, record]` entries. Each entry has its
 * own line, which starts with `[` or `,`, so that `parseSnapshot` can read it alone.
 */
export function* serializeSnapshot(snapshot: Snapshot): SlicedTask<Uint8Array> {
  const lists = yield* packSnapshot(snapshot);
  const encoder = new TextEncoder();
  const lines: Uint8Array[] = [];
  for (const [listName, records] of Object.entries(lists)) {
    for (const record of records) {
      const separator = lines.length === 0 ? '[' : ',';
      const entryJson = JSON.stringify([listName, record]);
      lines.push(encoder.encode(`${separator}${entryJson}\n`));
      yield;
    }
  }
  return yield* joinBytes([...lines, encoder.encode(']')]);
}
