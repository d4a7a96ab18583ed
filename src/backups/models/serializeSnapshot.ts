import type { PlayEvent, RunRecord } from '../../history/models/runRecord';
import type { Track } from '../../services/musicProvider';
import type { SlicedTask } from '../../services/timeSlices';
import { joinBytes } from './slicedEncoding';
import { playEventFlags, type Snapshot } from './snapshot';

interface TrackTable {
  tracks: Track[];
  /** Returns the index of the track that equals `track`, which is appended if none does. */
  addTrack(track: Track): number;
}

function createTrackTable(): TrackTable {
  const tracks: Track[] = [];
  const indexesByJson = new Map<string, number>();
  return {
    tracks,
    addTrack(track) {
      const json = JSON.stringify(track);
      const index = indexesByJson.get(json) ?? tracks.push(track) - 1;
      indexesByJson.set(json, index);
      return index;
    },
  };
}

function packPlayEvent(event: PlayEvent, trackTable: TrackTable): number[] {
  const flags =
    (event.skipped ? playEventFlags.skipped : 0) |
    (event.unavailable ? playEventFlags.unavailable : 0) |
    (event.estimated ? playEventFlags.estimated : 0);
  const trackIndex = trackTable.addTrack(event.track);
  return [
    trackIndex,
    event.blockIndex,
    event.startedAt,
    event.playedSec,
    flags,
  ];
}

function packRun(run: RunRecord, trackTable: TrackTable): object {
  return {
    ...run,
    playEvents: run.playEvents.map(event => packPlayEvent(event, trackTable)),
  };
}

/** Writes one UTF-8 JSON document, a record at a time. `parseSnapshot` declares its schema. */
export function* serializeSnapshot(snapshot: Snapshot): SlicedTask<Uint8Array> {
  const trackTable = createTrackTable();
  for (const track of snapshot.tracks) {
    trackTable.addTrack(track);
    yield;
  }
  const packedRuns: object[] = [];
  for (const run of snapshot.runs) {
    packedRuns.push(packRun(run, trackTable));
    yield;
  }

  const recordLists = {
    tracks: trackTable.tracks,
    playlists: snapshot.playlists,
    sessions: snapshot.sessions,
    runs: packedRuns,
    diagnosticEvents: snapshot.diagnosticEvents,
  };
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const writeText = (text: string): void =>
    void chunks.push(encoder.encode(text));

  writeText(`{"settings":${JSON.stringify(snapshot.settings)}`);
  for (const [listName, records] of Object.entries(recordLists)) {
    writeText(`,"${listName}":[`);
    for (const [index, record] of records.entries()) {
      writeText(`${index === 0 ? '' : ','}${JSON.stringify(record)}`);
      yield;
    }
    writeText(']');
  }
  writeText('}');
  return yield* joinBytes(chunks);
}
