import { millisecondsInDay } from 'date-fns/constants';

import type { DiagnosticEvent } from './diagnosticEvent';

const MAX_EVENT_COUNT = 5000;
export const MAX_EVENT_AGE_DAYS = 14;

export interface EventChunk {
  key: string;
  /** Oldest first. Empty if the stored chunk is unreadable. */
  events: DiagnosticEvent[];
}

const getOldestRetainedMs = (nowMs: number): number =>
  nowMs - MAX_EVENT_AGE_DAYS * millisecondsInDay;

/** The events of `chunks` that are within both limits, oldest first. */
export function selectRetainedEvents(
  chunks: readonly EventChunk[],
  nowMs: number,
): DiagnosticEvent[] {
  const oldestRetainedMs = getOldestRetainedMs(nowMs);
  return chunks
    .flatMap(chunk => chunk.events)
    .filter(event => event.at >= oldestRetainedMs)
    .slice(-MAX_EVENT_COUNT);
}

/**
 * Counts the leading `chunks` that hold no retained event. An unreadable chunk
 * expires only with a later one, because its own age is unknown.
 */
export function countExpiredChunks(
  chunks: readonly EventChunk[],
  nowMs: number,
): number {
  const oldestRetainedMs = getOldestRetainedMs(nowMs);
  let laterEventCount = chunks.reduce(
    (count, chunk) => count + chunk.events.length,
    0,
  );
  let expiredCount = 0;
  for (const [chunkIndex, { events }] of chunks.entries()) {
    if (events.length === 0) continue;
    laterEventCount -= events.length;
    const isExpired =
      laterEventCount >= MAX_EVENT_COUNT ||
      events.every(event => event.at < oldestRetainedMs);
    if (!isExpired) break;
    expiredCount = chunkIndex + 1;
  }
  return expiredCount;
}
