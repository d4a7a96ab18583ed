import { z } from 'zod';

import { createMemoryKeyValueStore } from '../../../dev/memoryKeyValueStore';
import { createRecordStorage } from '../recordStorage';
import { defineRecordFormat } from '../recordFormat';

const textFormat = defineRecordFormat(z.string());

function createStorage() {
  const keyValueStore = createMemoryKeyValueStore();
  return { keyValueStore, storage: createRecordStorage(keyValueStore, 'test') };
}

test('reads null for a key that does not exist', async () => {
  expect(
    await createStorage().storage.readRecord('key', textFormat),
  ).toBeNull();
});

test.each([
  ['invalid JSON', '{"schemaVersion'],
  ['data of another shape', '{"schemaVersion":1,"data":7}'],
  ['a newer schemaVersion', '{"schemaVersion":2,"data":"text"}'],
])('rejects a record with %s, naming its key', async (_, storedValue) => {
  const { keyValueStore, storage } = createStorage();
  keyValueStore.items.set('test/key', storedValue);
  await expect(storage.readRecord('key', textFormat)).rejects.toThrow(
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
    storage.writeRecord('key', textFormat, 'first'),
    storage.writeRecord('key', textFormat, 'second'),
  ]);
  expect(await storage.readRecord('key', textFormat)).toBe('second');
});

test('keeps a record that is written directly after its removal', async () => {
  const { storage } = createStorage();
  await Promise.all([
    storage.writeRecord('key', textFormat, 'first'),
    storage.removeRecords(['key']),
    storage.writeRecord('key', textFormat, 'second'),
  ]);
  expect(await storage.readRecord('key', textFormat)).toBe('second');
});

test('lists only the keys with the prefix in its own namespace', async () => {
  const { keyValueStore, storage } = createStorage();
  await storage.writeRecord('run/1', textFormat, 'text');
  await storage.writeRecord('session/1', textFormat, 'text');
  await createRecordStorage(keyValueStore, 'other').writeRecord(
    'run/2',
    textFormat,
    'text',
  );
  expect(await storage.listKeys('run/')).toEqual(['run/1']);
});

describe('a format with two migrations', () => {
  const format = defineRecordFormat(z.string(), [
    text => `${text}, second`,
    text => `${text}, third`,
  ]);

  function storeRecord(schemaVersion) {
    const { keyValueStore, storage } = createStorage();
    const json = JSON.stringify({ schemaVersion, data: 'stored' });
    keyValueStore.items.set('test/key', json);
    return { json, keyValueStore, storage };
  }

  test.each([
    [1, 'stored, second, third'],
    [2, 'stored, third'],
    [3, 'stored'],
  ])('reads a record of version %d as "%s"', async (version, expectedText) => {
    const { storage } = storeRecord(version);

    expect(await storage.readRecord('key', format)).toBe(expectedText);
  });

  test('writes the current version', async () => {
    const { storage } = storeRecord(1);

    await storage.writeRecord('key', format, 'written');

    expect(await storage.readRecord('key', format)).toBe('written');
  });

  test('reports a record of a newer version', async () => {
    const { storage } = storeRecord(4);

    await expect(storage.readRecord('key', format)).rejects.toThrow(
      'schemaVersion must be at most 3, received 4',
    );
  });

  test('does not overwrite a record of a newer version', async () => {
    const { json, keyValueStore, storage } = storeRecord(4);
    await storage.readRecord('key', format).catch(() => null);

    await expect(storage.writeRecord('key', format, 'new')).rejects.toThrow();

    expect(keyValueStore.items.get('test/key')).toBe(json);
  });
});
