import { z } from 'zod';

import { createMemoryKeyValueStore } from '../../../dev/memoryKeyValueStore';
import { createRecordStorage } from '../recordStorage';

function createStorage() {
  const keyValueStore = createMemoryKeyValueStore();
  return { keyValueStore, storage: createRecordStorage(keyValueStore, 'test') };
}

test('reads null for a key that does not exist', async () => {
  expect(
    await createStorage().storage.readRecord('key', z.string()),
  ).toBeNull();
});

test.each([
  ['invalid JSON', '{"schemaVersion'],
  ['data of another shape', '{"schemaVersion":1,"data":7}'],
  ['a newer schemaVersion', '{"schemaVersion":2,"data":"text"}'],
])('D1: rejects a record with %s, naming its key', async (_, storedValue) => {
  const { keyValueStore, storage } = createStorage();
  keyValueStore.items.set('test/key', storedValue);
  await expect(storage.readRecord('key', z.string())).rejects.toThrow(
    '"test/key"',
  );
});

test('keeps the last write when an earlier write is slower', async () => {
  const { keyValueStore, storage } = createStorage();
  const { setItem } = keyValueStore;
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, 5));
      await setItem(key, value);
    });
  await Promise.all([
    storage.writeRecord('key', 'first'),
    storage.writeRecord('key', 'second'),
  ]);
  expect(await storage.readRecord('key', z.string())).toBe('second');
});

test('keeps a record that is written directly after its removal', async () => {
  const { storage } = createStorage();
  await Promise.all([
    storage.writeRecord('key', 'first'),
    storage.removeRecords(['key']),
    storage.writeRecord('key', 'second'),
  ]);
  expect(await storage.readRecord('key', z.string())).toBe('second');
});

test('lists only the keys with the prefix in its own namespace', async () => {
  const { keyValueStore, storage } = createStorage();
  await storage.writeRecord('run/1', 1);
  await storage.writeRecord('session/1', 1);
  await createRecordStorage(keyValueStore, 'other').writeRecord('run/2', 1);
  expect(await storage.listKeys('run/')).toEqual(['run/1']);
});
