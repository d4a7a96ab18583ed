import { z } from 'zod';

import type { KeyValueStore, RandomSource } from '../services/services';
import { createTaskQueue } from '../utils/taskQueue';
import { defineRecordFormat } from './recordFormat';
import {
  createRecordStorage,
  removeAllRecords,
  type RecordStorage,
} from './recordStorage';

const NAMESPACE = 'user';
const POINTER_KEY = 'generation';
const FIRST_GENERATION_ID = 'initial';

// AsyncStorage keeps a value of up to 1,024 characters in its manifest even if
// the write fails, and stores it with the next write. A longer value has its
// own file, which a failed write leaves unchanged.
const POINTER_PADDING = ' '.repeat(1024);
const pointerFormat = defineRecordFormat(
  z.object({ generationId: z.string(), padding: z.string().optional() }),
);

interface Generation extends RecordStorage {
  id: string;
}

export interface GenerationStorage extends RecordStorage {
  /**
   * Replaces every record, all or nothing. `writeRecords` fills an empty
   * generation, which one pointer write then makes current. If anything fails
   * before that write, the current records are unchanged.
   */
  replaceAllRecords(
    writeRecords: (staging: Generation) => Promise<void>,
  ): Promise<void>;
  getGenerationId(): Promise<string>;
  /** Removes the records that an interrupted replacement or deletion left. */
  removeUnusedGenerations(): Promise<void>;
}

/**
 * The storage for the user's data: everything that a restore replaces.
 * `onReplaced` is called in the same turn as the switch, so that no state of
 * the old generation can be written into the new one.
 */
export function createGenerationStorage(
  keyValueStore: KeyValueStore,
  random: RandomSource,
  onReplaced: () => Promise<void>,
): GenerationStorage {
  const root = createRecordStorage(keyValueStore, NAMESPACE);
  const enqueueTask = createTaskQueue();
  let currentGeneration: Promise<Generation> | null = null;

  const openGeneration = (id: string): Generation => ({
    id,
    ...createRecordStorage(keyValueStore, `${NAMESPACE}/${id}`),
  });

  function getGeneration(): Promise<Generation> {
    currentGeneration ??= root.readRecord(POINTER_KEY, pointerFormat).then(
      pointer => openGeneration(pointer?.generationId ?? FIRST_GENERATION_ID),
      (error: unknown) => {
        currentGeneration = null;
        throw error;
      },
    );
    return currentGeneration;
  }

  async function switchGeneration(generation: Generation): Promise<void> {
    await root.writeRecord(POINTER_KEY, pointerFormat, {
      generationId: generation.id,
      padding: POINTER_PADDING,
    });
    currentGeneration = Promise.resolve(generation);
    await onReplaced();
  }

  async function removeUnusedGenerations(): Promise<void> {
    const { id } = await getGeneration();
    // Without a pointer, another generation can be the only copy of the data.
    if (id === FIRST_GENERATION_ID) return;
    await root.removeRecords(
      (await root.listKeys('')).filter(
        key => key !== POINTER_KEY && !key.startsWith(`${id}/`),
      ),
    );
  }

  return {
    readRecord: async (key, format) =>
      (await getGeneration()).readRecord(key, format),
    writeRecord: async (key, format, data) =>
      (await getGeneration()).writeRecord(key, format, data),
    removeRecords: async keys => (await getGeneration()).removeRecords(keys),
    listKeys: async keyPrefix => (await getGeneration()).listKeys(keyPrefix),

    replaceAllRecords: writeRecords =>
      enqueueTask(async () => {
        const staging = openGeneration(random.createId());
        // A failed removal does not change the outcome, and is repeated later.
        try {
          await writeRecords(staging);
        } catch (error) {
          await removeAllRecords(staging).catch(() => undefined);
          throw error;
        }
        await switchGeneration(staging);
        await removeUnusedGenerations().catch(() => undefined);
      }),

    getGenerationId: async () => (await getGeneration()).id,
    removeUnusedGenerations: () => enqueueTask(removeUnusedGenerations),
  };
}
