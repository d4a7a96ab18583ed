import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import { historyEntrySchema, type HistoryEntry } from '../models/historyEntry';

const KEY_PREFIX = 'runIndex/';
/** 50 entries of 200 visits each take about 600 KB. */
const MAX_CHUNK_LENGTH = 50;
// The index is derived, so a chunk of an earlier version is emptied and rebuilt.
const chunkFormat = defineRecordFormat(z.array(historyEntrySchema), [() => []]);

/** The History entries in numbered chunks. A change rewrites only its own chunk. */
export interface RunIndex {
  hasEntry(runId: string): boolean;
  /** In the order of insertion. */
  getEntries(): HistoryEntry[];
  /** An entry with the same id is replaced at its position. */
  putEntry(entry: HistoryEntry): void;
  removeEntry(runId: string): void;
  /** Writes the changed chunks. A chunk that fails is retried by the next call. */
  saveChanges(): Promise<void>;
}

const getChunkKey = (chunkNumber: number): string => KEY_PREFIX + chunkNumber;

/**
 * Reads the entries of the runs in `runIds`. The index is derived data, so any
 * other entry is dropped, and a chunk that cannot be read counts as empty: the
 * caller puts the missing entries back from the run records.
 */
export async function openRunIndex(
  storage: RecordStorage,
  runIds: ReadonlySet<string>,
  onUnreadableChunk: (error: unknown) => void,
): Promise<RunIndex> {
  const chunks = new Map<number, HistoryEntry[]>();
  const chunkNumbersByRunId = new Map<string, number>();
  const changedChunkNumbers = new Set<number>();
  const getChunk = (chunkNumber: number): HistoryEntry[] =>
    chunks.get(chunkNumber) ?? [];

  const storedChunkNumbers = (await storage.listKeys(KEY_PREFIX))
    .map(key => Number(key.slice(KEY_PREFIX.length)))
    .sort((first, second) => first - second);
  let lastChunkNumber = storedChunkNumbers.at(-1) ?? 0;

  for (const chunkNumber of storedChunkNumbers) {
    const storedEntries = await storage
      .readRecord(getChunkKey(chunkNumber), chunkFormat)
      .catch((error: unknown) => {
        onUnreadableChunk(error);
        return null;
      });
    const entries = (storedEntries ?? []).filter(
      entry => runIds.has(entry.id) && !chunkNumbersByRunId.has(entry.id),
    );
    entries.forEach(entry => chunkNumbersByRunId.set(entry.id, chunkNumber));
    chunks.set(chunkNumber, entries);
    if (entries.length !== storedEntries?.length) {
      changedChunkNumbers.add(chunkNumber);
    }
  }

  /** The last chunk, or a new one if that is full. */
  function reserveChunkNumber(): number {
    if (getChunk(lastChunkNumber).length >= MAX_CHUNK_LENGTH) {
      lastChunkNumber += 1;
    }
    return lastChunkNumber;
  }

  function removeEntry(runId: string): void {
    const chunkNumber = chunkNumbersByRunId.get(runId);
    if (chunkNumber === undefined) return;
    chunks.set(
      chunkNumber,
      getChunk(chunkNumber).filter(entry => entry.id !== runId),
    );
    chunkNumbersByRunId.delete(runId);
    changedChunkNumbers.add(chunkNumber);
  }

  return {
    hasEntry: runId => chunkNumbersByRunId.has(runId),
    getEntries: () => [...chunks.values()].flat(),
    removeEntry,

    putEntry(entry) {
      const chunkNumber =
        chunkNumbersByRunId.get(entry.id) ?? reserveChunkNumber();
      const entries = [...getChunk(chunkNumber)];
      const entryIndex = entries.findIndex(({ id }) => id === entry.id);
      entries[entryIndex === -1 ? entries.length : entryIndex] = entry;
      chunks.set(chunkNumber, entries);
      chunkNumbersByRunId.set(entry.id, chunkNumber);
      changedChunkNumbers.add(chunkNumber);
    },

    async saveChanges() {
      for (const chunkNumber of [...changedChunkNumbers]) {
        const key = getChunkKey(chunkNumber);
        const entries = getChunk(chunkNumber);
        if (entries.length > 0)
          await storage.writeRecord(key, chunkFormat, entries);
        else await storage.removeRecords([key]);
        changedChunkNumbers.delete(chunkNumber);
      }
    },
  };
}
