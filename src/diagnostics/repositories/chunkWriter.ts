import type { RecordStorage } from '../../storage/recordStorage';
import type { EventChunk } from '../models/retention';
import { writeChunk } from './diagnosticRepository';

export interface ChunkWriter {
  /** Writes `chunk` soon. A burst of changes to one chunk becomes one write. */
  scheduleWrite(chunk: EventChunk): void;
  scheduleRemoval(keys: readonly string[]): void;
}

interface ChunkWriterListener {
  onSuccess(): void;
  onFailure(error: unknown): void;
}

/** A failed change waits for the next scheduled one, so a failure cannot loop. */
export function createChunkWriter(
  storage: RecordStorage,
  listener: ChunkWriterListener,
): ChunkWriter {
  /** Null stands for a removal. */
  const changesByKey = new Map<string, EventChunk | null>();
  // Also true during `onFailure`, whose own log event therefore starts no write.
  let isFlushing = false;

  async function flushChanges(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    try {
      // Lets the rest of a synchronous burst join the first write.
      await Promise.resolve();
      // A Map iterator also visits the keys that are added during the loop.
      for (const [key, chunk] of changesByKey) {
        changesByKey.delete(key);
        await applyChange(key, chunk);
      }
      listener.onSuccess();
    } catch (error) {
      listener.onFailure(error);
    } finally {
      isFlushing = false;
    }
  }

  async function applyChange(
    key: string,
    chunk: EventChunk | null,
  ): Promise<void> {
    try {
      await (chunk ? writeChunk(storage, chunk) : storage.removeRecords([key]));
    } catch (error) {
      if (!changesByKey.has(key)) changesByKey.set(key, chunk);
      throw error;
    }
  }

  return {
    scheduleWrite(chunk) {
      changesByKey.set(chunk.key, chunk);
      void flushChanges();
    },
    scheduleRemoval(keys) {
      keys.forEach(key => changesByKey.set(key, null));
      void flushChanges();
    },
  };
}
