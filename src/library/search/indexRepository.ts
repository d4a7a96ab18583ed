import { z } from 'zod';

import { defineRecordFormat } from '../../storage/recordFormat';
import type { RecordStorage } from '../../storage/recordStorage';
import type { SearchIndexData } from './indexData';
import type { PostingTable } from './termIndex';

/** Raise it whenever the same tracks would give other terms or another order. */
const INDEX_VERSION = 2;
const KEY_PREFIX = 'index/';
/** A part of this size is parsed well within a frame, and stays far below 500 KB. */
const NUMBERS_PER_PART = 20_000;
const TERMS_PER_PART = 5_000;

// `loadIndexData` validates a part against the list that it belongs to.
const partFormat = defineRecordFormat(z.unknown());

// `Int32Array` converts any item to a number, and `z.array` would double the load time.
const numberListSchema = z.custom<number[]>(Array.isArray);

type WriteRecord = RecordStorage['writeRecord'];

// Each list is stored in parts. Every part has the `fingerprint` of the cache that
// it was built from, so that the parts of two saves are never loaded as one index.
const getVersion = (fingerprint: string): string =>
  `${INDEX_VERSION}/${fingerprint}`;

export async function saveIndexData(
  writeRecord: WriteRecord,
  fingerprint: string,
  { trackOrder, terms, titleTable, artistTable, albumTable }: SearchIndexData,
): Promise<void> {
  async function writeList(
    name: string,
    list: readonly number[] | readonly string[] | Int32Array,
    partSize: number,
  ): Promise<void> {
    const partCount = Math.max(1, Math.ceil(list.length / partSize));
    for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
      const start = partIndex * partSize;
      await writeRecord(`${KEY_PREFIX}${name}/${partIndex}`, partFormat, {
        version: getVersion(fingerprint),
        listLength: list.length,
        items: Array.from<number | string>(list.slice(start, start + partSize)),
      });
    }
  }

  async function writeTable(name: string, table: PostingTable): Promise<void> {
    await writeList(`${name}Offsets`, table.offsets, NUMBERS_PER_PART);
    await writeList(`${name}Postings`, table.postings, NUMBERS_PER_PART);
  }

  await writeList('terms', terms, TERMS_PER_PART);
  await writeTable('title', titleTable);
  await writeTable('artist', artistTable);
  await writeTable('album', albumTable);
  // Written last and read first, so that an incomplete save is noticed at once.
  await writeList('trackOrder', trackOrder, NUMBERS_PER_PART);
}

/** Rejects unless a whole, valid index is saved for the cache with `fingerprint`. */
export async function loadIndexData(
  storage: RecordStorage,
  fingerprint: string,
): Promise<SearchIndexData> {
  async function readList<Item>(
    name: string,
    itemsSchema: z.ZodType<Item[]>,
    addPart: (items: Item[], offset: number, listLength: number) => void,
  ): Promise<void> {
    const partSchema = z.object({
      version: z.literal(getVersion(fingerprint)),
      listLength: z.int().nonnegative(),
      items: itemsSchema,
    });
    for (let partIndex = 0, offset = 0; ; partIndex += 1) {
      const key = `${KEY_PREFIX}${name}/${partIndex}`;
      const part = await storage.readRecord(
        key,
        defineRecordFormat(partSchema),
      );
      if (!part) throw new Error(`Record "${key}" does not exist`);
      addPart(part.items, offset, part.listLength);
      offset += part.items.length;
      if (offset >= part.listLength) return;
    }
  }

  async function readNumbers(name: string): Promise<Int32Array> {
    let numbers = new Int32Array(0);
    await readList(name, numberListSchema, (items, offset, listLength) => {
      if (offset === 0) numbers = new Int32Array(listLength);
      numbers.set(items, offset);
    });
    return numbers;
  }

  const trackOrder = await readNumbers('trackOrder');
  const terms: string[] = [];
  await readList('terms', z.array(z.string()), items => terms.push(...items));

  async function readTable(name: string): Promise<PostingTable> {
    const offsets = await readNumbers(`${name}Offsets`);
    const postings = await readNumbers(`${name}Postings`);
    if (offsets[terms.length] !== postings.length) {
      throw new Error(
        `The offsets of table "${name}" do not match its postings`,
      );
    }
    return { offsets, postings };
  }

  return {
    trackOrder,
    terms,
    titleTable: await readTable('title'),
    artistTable: await readTable('artist'),
    albumTable: await readTable('album'),
  };
}
