import { z } from 'zod';

import type { KeyValueStore, RandomSource } from '../services/services';
import { createTaskQueue } from '../services/taskQueue';
import { createRecordStorage, type RecordStorage } from './recordStorage';

const NAMESPACE = 'user';
const POINTER_KEY = 'generation';
const FIRST_GENERATION_ID = 'initial';

// AsyncStorage keeps values of up to 1,024 characters in one manifest, and
// replaces a corrupt manifest with an empty one. A longer value gets its own
// file, so the pointer cannot be lost together with the manifest.
const POINTER_PADDING = ' '.repeat(1024);
const pointerSchema = z.object({ generationId: z.string() });

export interface GenerationStorage extends RecordStorage {
  /**
   * Replaces every record, all or nothing. `writeRecords` fills an empty
   * generation, which one pointer write then makes current. If anything fails
   * before that write, the current records are unchanged.
   */
  replaceAllRecords(
    writeRecords: (staging: RecordStorage) => Promise<void>,
  ): Promise<void>;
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
  const enqueueReplacement = createTaskQueue();
  let generation: Promise<RecordStorage> | null = null;

  const openGeneration = (generationId: string): RecordStorage =>
    createRecordStorage(keyValueStore, `${NAMESPACE}/${generationId}`);

  function getGeneration(): Promise<RecordStorage> {
    generation ??= root.readRecord(POINTER_KEY, pointerSchema).then(
      pointer => openGeneration(pointer?.generationId ?? FIRST_GENERATION_ID),
      (error: unknown) => {
        generation = null;
        throw error;
      },
    );
    return generation;
  }

  async function removeOtherGenerations(generationId: string): Promise<void> {
    const keys = await root.listKeys('');
    await root.removeRecords(
      keys.filter(
        key => key !== POINTER_KEY && !key.startsWith(`${generationId}/`),
      ),
    );
  }

  return {
    readRecord: async (key, schema) =>
      (await getGeneration()).readRecord(key, schema),
    writeRecord: async (key, data) =>
      (await getGeneration()).writeRecord(key, data),
    removeRecords: async keys => (await getGeneration()).removeRecords(keys),
    listKeys: async keyPrefix => (await getGeneration()).listKeys(keyPrefix),

    replaceAllRecords: writeRecords =>
      enqueueReplacement(async () => {
        const generationId = random.createId();
        const staging = openGeneration(generationId);
        await writeRecords(staging);
        await root.writeRecord(POINTER_KEY, {
          generationId,
          padding: POINTER_PADDING,
        });
        generation = Promise.resolve(staging);
        await onReplaced();
        // The replacement has taken effect. Keys that cannot be removed now
        // are unreachable, and the next replacement removes them.
        await removeOtherGenerations(generationId).catch(() => undefined);
      }),
  };
}
