import { z } from 'zod';

import { createFakeDeviceServices } from '../../../dev/fakeDeviceServices';
import { createMemoryKeyValueStore } from '../../../dev/memoryKeyValueStore';
import { createGenerationStorage } from '../generationStorage';
import type { RecordStorage } from '../recordStorage';
import { defineRecordFormat } from '../recordFormat';

const textFormat = defineRecordFormat(z.string());

async function createStorageWithOldRecord() {
  const keyValueStore = createMemoryKeyValueStore();
  const { random } = createFakeDeviceServices(1);
  const openStorage = () =>
    createGenerationStorage(keyValueStore, random, async () => undefined);
  const storage = openStorage();
  await storage.writeRecord('old', textFormat, 'old value');
  return { keyValueStore, storage, openStorage };
}

const writeNewRecord = (staging: RecordStorage) =>
  staging.writeRecord('new', textFormat, 'new value');

test('opens the replaced records after a relaunch', async () => {
  const { storage, openStorage } = await createStorageWithOldRecord();
  await storage.replaceAllRecords(writeNewRecord);
  expect(await openStorage().listKeys('')).toEqual(['new']);
});

test('removes the old generation from the store', async () => {
  const { keyValueStore, storage } = await createStorageWithOldRecord();
  await storage.replaceAllRecords(writeNewRecord);
  expect([...keyValueStore.items.values()].join()).not.toContain('old value');
});

test.each(['/new', '/generation'])(
  'keeps the old records when the write of %s fails',
  async keySuffix => {
    const { keyValueStore, storage, openStorage } =
      await createStorageWithOldRecord();
    keyValueStore.failWrites(key => key.endsWith(keySuffix));
    await expect(storage.replaceAllRecords(writeNewRecord)).rejects.toThrow();
    expect([
      await storage.listKeys(''),
      await openStorage().listKeys(''),
    ]).toEqual([['old'], ['old']]);
  },
);

test('rejects while the pointer is unreadable, and recovers afterwards', async () => {
  const { keyValueStore, storage, openStorage } =
    await createStorageWithOldRecord();
  await storage.replaceAllRecords(writeNewRecord);
  const reopenedStorage = openStorage();
  keyValueStore.failReads(key => key.endsWith('/generation'));
  await expect(reopenedStorage.readRecord('new', textFormat)).rejects.toThrow();
  keyValueStore.failReads(() => false);
  expect(await reopenedStorage.readRecord('new', textFormat)).toBe('new value');
});

test('removes the records of a replacement that failed', async () => {
  const { keyValueStore, storage } = await createStorageWithOldRecord();

  const replacement = storage.replaceAllRecords(async staging => {
    await writeNewRecord(staging);
    throw new Error('The disk is full');
  });

  await expect(replacement).rejects.toThrow('The disk is full');
  expect([...keyValueStore.items.keys()]).toEqual(['user/initial/old']);
});

test('removes no generation while the pointer is invalid', async () => {
  const { keyValueStore, storage, openStorage } =
    await createStorageWithOldRecord();
  await storage.replaceAllRecords(writeNewRecord);
  keyValueStore.items.set('user/generation', '{');

  await expect(openStorage().removeUnusedGenerations()).rejects.toThrow();

  expect([...keyValueStore.items.values()].join()).toContain('new value');
});

test('removes no generation while the pointer is missing', async () => {
  const { keyValueStore, storage, openStorage } =
    await createStorageWithOldRecord();
  await storage.replaceAllRecords(writeNewRecord);
  keyValueStore.items.delete('user/generation');

  await openStorage().removeUnusedGenerations();

  expect([...keyValueStore.items.values()].join()).toContain('new value');
});
