/* A set of document numbers, with one bit for each. */

export type Bitset = Int32Array;

export function createBitset(documentCount: number): Bitset {
  return new Int32Array(Math.ceil(documentCount / 32));
}

export function hasDocument(bitset: Bitset, document: number): boolean {
  return (((bitset[document >> 5] ?? 0) >> document) & 1) === 1;
}

/** Adds `documents[start]` to `documents[end - 1]`, except those that a `filter` lacks. */
export function addDocuments(
  target: Bitset,
  filter: Bitset | null,
  documents: Int32Array,
  start: number,
  end: number,
): void {
  for (let index = start; index < end; index += 1) {
    const document = documents[index] ?? 0;
    const wordIndex = document >> 5;
    // A shift uses only the lowest five bits of its count.
    const bit = 1 << document;
    if (filter !== null && ((filter[wordIndex] ?? 0) & bit) === 0) continue;
    target[wordIndex] = (target[wordIndex] ?? 0) | bit;
  }
}

/** Adds the documents that both `source` and `filter` have. */
export function addBitset(
  target: Bitset,
  filter: Bitset,
  source: Bitset,
): void {
  const wordCount = target.length;
  for (let index = 0; index < wordCount; index += 1) {
    const filterWord = filter[index] ?? 0;
    if (filterWord === 0) continue;
    target[index] = (target[index] ?? 0) | (filterWord & (source[index] ?? 0));
  }
}

export function isEmpty(bitset: Bitset): boolean {
  const wordCount = bitset.length;
  for (let index = 0; index < wordCount; index += 1) {
    if (bitset[index] !== 0) return false;
  }
  return true;
}

export function countDocuments(bitset: Bitset): number {
  const wordCount = bitset.length;
  let count = 0;
  for (let index = 0; index < wordCount; index += 1) {
    const word = bitset[index] ?? 0;
    if (word === 0) continue;
    // The standard population count: sums of 2 bits, then 4, then all bytes.
    const pairs = word - ((word >>> 1) & 0x55555555);
    const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
    count += ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 0xff;
  }
  return count;
}

/** Adds the documents of `bitset`, in ascending order, until `target` has `maxSize`. */
export function collectDocuments(
  target: Set<number>,
  bitset: Bitset,
  maxSize: number,
): void {
  const wordCount = bitset.length;
  for (let index = 0; index < wordCount; index += 1) {
    for (let word = bitset[index] ?? 0; word !== 0; word &= word - 1) {
      if (target.size >= maxSize) return;
      // `word & -word` keeps only the lowest bit, and `word & (word - 1)` clears it.
      target.add(index * 32 + 31 - Math.clz32(word & -word));
    }
  }
}
