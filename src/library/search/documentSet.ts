/* Sets of document numbers. A shift uses only the lowest five bits of its count, so `1 << n` is bit `n % 32`. */

/** Has the number `n` if bit `n % 32` of element `n / 32` is set. */
type Bitset = Int32Array;

/** A bitset that lists the elements in use, so that a loop over few documents is short. */
export interface DocumentSet {
  bitset: Bitset;
  /** In ascending order. It includes the index of every non-zero element, and is empty if the set is. */
  usedIndexes: readonly number[];
}

/** Collects documents of `superset` in any order. */
export interface SubsetBuilder {
  superset: DocumentSet;
  bitset: Bitset;
  /** Has the indexes of the non-zero elements of `bitset`. */
  summary: Bitset;
}

function createBitset(bitCount: number): Bitset {
  return new Int32Array(Math.ceil(bitCount / 32));
}

function setBit(bitset: Bitset, number: number): void {
  bitset[number >> 5] = (bitset[number >> 5] ?? 0) | (1 << number);
}

/** The number of the lowest bit that is set in `bits`, the element at `index`. */
function getLowestBit(index: number, bits: number): number {
  return index * 32 + 31 - Math.clz32(bits & -bits);
}

export const EMPTY_SET: DocumentSet = {
  bitset: createBitset(0),
  usedIndexes: [],
};

/** A superset of all documents, since it also has the spare bits of its last element. */
export function createFullSet(documentCount: number): DocumentSet {
  const bitset = createBitset(documentCount).fill(-1);
  return { bitset, usedIndexes: [...bitset.keys()] };
}

export function isEmpty(documents: DocumentSet): boolean {
  return documents.usedIndexes.length === 0;
}

export function hasDocument(
  { bitset }: DocumentSet,
  document: number,
): boolean {
  return ((bitset[document >> 5] ?? 0) & (1 << document)) !== 0;
}

export function countDocuments({ bitset, usedIndexes }: DocumentSet): number {
  let count = 0;
  for (const index of usedIndexes) {
    const bits = bitset[index] ?? 0;
    // The standard population count: sums of 2 bits, then 4, then all bytes.
    const pairs = bits - ((bits >>> 1) & 0x55555555);
    const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
    count += ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 0xff;
  }
  return count;
}

/** Adds documents to `target` in ascending order, until it has `maxSize`. */
export function collectDocuments(
  target: Set<number>,
  { bitset, usedIndexes }: DocumentSet,
  maxSize: number,
): void {
  for (const index of usedIndexes) {
    // `bits & (bits - 1)` clears the lowest bit.
    for (let bits = bitset[index] ?? 0; bits !== 0; bits &= bits - 1) {
      if (target.size >= maxSize) return;
      target.add(getLowestBit(index, bits));
    }
  }
}

/** Takes time in proportion to the first set, which should be the smaller one. */
export function intersectSets(
  { bitset: smaller, usedIndexes: smallerIndexes }: DocumentSet,
  { bitset: larger }: DocumentSet,
): DocumentSet {
  const bitset = new Int32Array(smaller.length);
  const usedIndexes: number[] = [];
  for (const index of smallerIndexes) {
    const bits = (smaller[index] ?? 0) & (larger[index] ?? 0);
    if (bits === 0) continue;
    bitset[index] = bits;
    usedIndexes.push(index);
  }
  return { bitset, usedIndexes };
}

export function startSubset(superset: DocumentSet): SubsetBuilder {
  const elementCount = superset.bitset.length;
  return {
    superset,
    bitset: new Int32Array(elementCount),
    summary: createBitset(elementCount),
  };
}

/** Adds those of `postings[start]` to `postings[end - 1]` that the superset has. */
export function addPostings(
  { superset, bitset, summary }: SubsetBuilder,
  postings: Int32Array,
  start: number,
  end: number,
): void {
  const filter = superset.bitset;
  for (let position = start; position < end; position += 1) {
    const document = postings[position] ?? 0;
    const index = document >> 5;
    const bit = (filter[index] ?? 0) & (1 << document);
    if (bit === 0) continue;
    const bits = bitset[index] ?? 0;
    if (bits === 0) setBit(summary, index);
    bitset[index] = bits | bit;
  }
}

/** Adds those of `documents` that the superset has. */
export function addSet(
  { superset, bitset, summary }: SubsetBuilder,
  { bitset: source }: DocumentSet,
): void {
  const filter = superset.bitset;
  for (const index of superset.usedIndexes) {
    const addedBits = (filter[index] ?? 0) & (source[index] ?? 0);
    if (addedBits === 0) continue;
    const bits = bitset[index] ?? 0;
    if (bits === 0) setBit(summary, index);
    bitset[index] = bits | addedBits;
  }
}

export function finishSubset({ bitset, summary }: SubsetBuilder): DocumentSet {
  const usedIndexes: number[] = [];
  for (let index = 0; index < summary.length; index += 1) {
    for (let bits = summary[index] ?? 0; bits !== 0; bits &= bits - 1) {
      usedIndexes.push(getLowestBit(index, bits));
    }
  }
  return { bitset, usedIndexes };
}

/** The documents of `superset` that any of `sets` has. */
export function uniteSets(
  superset: DocumentSet,
  sets: readonly DocumentSet[],
): DocumentSet {
  const builder = startSubset(superset);
  for (const documents of sets) addSet(builder, documents);
  return finishSubset(builder);
}
