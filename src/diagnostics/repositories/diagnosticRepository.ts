import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import {
  diagnosticEventSchema,
  type DiagnosticEvent,
} from '../models/diagnosticEvent';
import type { EventChunk } from '../models/retention';

export const MAX_CHUNK_LENGTH = 50;

const KEY_PREFIX = 'diagnostics/';
const KEY_NUMBER_WIDTH = 14;
const chunkFormat = defineRecordFormat(z.array(diagnosticEventSchema));

const padKeyNumber = (value: number): string =>
  Math.floor(value).toString().padStart(KEY_NUMBER_WIDTH, '0');

/**
 * Keys sort in time order and never collide, so a launch can start a chunk
 * without reading the log. `sequenceNumber` orders chunks of one millisecond.
 */
export function createChunkKey(
  firstEvent: DiagnosticEvent,
  sequenceNumber: number,
): string {
  return `${KEY_PREFIX}${padKeyNumber(firstEvent.at)}-${padKeyNumber(sequenceNumber)}-${firstEvent.id}`;
}

/** Oldest first. */
export async function listChunkKeys(storage: RecordStorage): Promise<string[]> {
  return (await storage.listKeys(KEY_PREFIX)).sort();
}

export async function readChunk(
  storage: RecordStorage,
  key: string,
): Promise<EventChunk> {
  return { key, events: (await storage.readRecord(key, chunkFormat)) ?? [] };
}

export function writeChunk(
  storage: RecordStorage,
  chunk: EventChunk,
): Promise<void> {
  return storage.writeRecord(chunk.key, chunkFormat, chunk.events);
}

/** Writes `events`, oldest first, into an empty `storage`. */
export async function writeAllEvents(
  storage: RecordStorage,
  events: readonly DiagnosticEvent[],
): Promise<void> {
  for (const [eventIndex, event] of events.entries()) {
    if (eventIndex % MAX_CHUNK_LENGTH !== 0) continue;
    await writeChunk(storage, {
      key: createChunkKey(event, eventIndex),
      events: events.slice(eventIndex, eventIndex + MAX_CHUNK_LENGTH),
    });
  }
}
