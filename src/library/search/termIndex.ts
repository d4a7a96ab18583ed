import type { SlicedTask } from '../../utils/timeSlices';
import { processInBatches } from './batches';
import { addBitset, addDocuments, type Bitset } from './bitset';
import { findLowerBound, MAX_CHARACTER, WORD_END } from './sorting';

/** A prefix with this many postings gets a bitset, which bounds the work of a query. */
const FREQUENT_POSTING_COUNT = 5_000;
const POSTING_BATCH_SIZE = 5_000;

/** An inverted index over sorted terms, so the postings of one prefix are adjacent. */
export interface PostingTable {
  /** The postings of `terms[i]` are those from `offsets[i]` up to `offsets[i + 1]`. */
  offsets: Int32Array;
  /** Document numbers. */
  postings: Int32Array;
}

/** The terms from index `start` up to `end`, which are all those with `prefix`. */
export interface TermRange {
  prefix: string;
  start: number;
  end: number;
}

export interface TermIndex {
  /** `parent`, if given, is the range of a beginning of `prefix` and narrows the search. */
  findRange(prefix: string, parent?: TermRange): TermRange;
  /** The non-empty ranges whose prefix is one character longer. */
  listChildren(parent: TermRange): TermRange[];
  countPostings(range: TermRange): number;
  /** Those of `documents` that have a term with one of `prefixes`. */
  filterDocuments(documents: Bitset, prefixes: readonly string[]): Bitset;
}

/** Searches `tables` as one. They share `terms`. */
export function* openTermIndex(
  terms: readonly string[],
  tables: readonly PostingTable[],
  allDocuments: Bitset,
): SlicedTask<TermIndex> {
  const getTerm = (termIndex: number): string => terms[termIndex] ?? '';
  const createEmptySet = (): Bitset => new Int32Array(allDocuments.length);
  const root: TermRange = { prefix: '', start: 0, end: terms.length };

  function findRange(prefix: string, parent = root): TermRange {
    const start = findLowerBound(getTerm, parent.start, parent.end, prefix);
    const end = getTerm(start).startsWith(prefix)
      ? findLowerBound(getTerm, start, parent.end, prefix + MAX_CHARACTER)
      : start;
    return { prefix, start, end };
  }

  function listChildren(parent: TermRange): TermRange[] {
    const children: TermRange[] = [];
    if (parent.prefix.endsWith(WORD_END)) return children;
    for (let start = parent.start; start < parent.end;) {
      const prefix = getTerm(start).slice(0, parent.prefix.length + 1);
      const end = findLowerBound(
        getTerm,
        start + 1,
        parent.end,
        prefix + MAX_CHARACTER,
      );
      children.push({ prefix, start, end });
      start = end;
    }
    return children;
  }

  const countPostings = ({ start, end }: TermRange): number =>
    tables.reduce(
      (count, { offsets }) =>
        count + (offsets[end] ?? 0) - (offsets[start] ?? 0),
      0,
    );
  const isFrequent = (range: TermRange): boolean =>
    countPostings(range) >= FREQUENT_POSTING_COUNT;

  const frequentBitsets = new Map<string, Bitset>();

  /** Reuses the bitsets of the frequent children, so that no posting is read twice. */
  function* buildBitset(range: TermRange): SlicedTask<Bitset> {
    const bitset = createEmptySet();
    function* addPostings(
      startTerm: number,
      endTerm: number,
    ): SlicedTask<void> {
      for (const { offsets, postings } of tables) {
        yield* processInBatches(
          offsets[startTerm] ?? 0,
          offsets[endTerm] ?? 0,
          POSTING_BATCH_SIZE,
          (start, end) => addDocuments(bitset, null, postings, start, end),
        );
      }
    }
    let nextTerm = range.start;
    for (const child of listChildren(range).filter(isFrequent)) {
      yield* addPostings(nextTerm, child.start);
      addBitset(bitset, allDocuments, yield* buildBitset(child));
      nextTerm = child.end;
    }
    yield* addPostings(nextTerm, range.end);
    frequentBitsets.set(range.prefix, bitset);
    yield;
    return bitset;
  }
  for (const range of listChildren(root).filter(isFrequent)) {
    yield* buildBitset(range);
  }

  return {
    findRange,
    listChildren,
    countPostings,

    filterDocuments(documents, prefixes) {
      const matches = createEmptySet();
      for (const prefix of prefixes) {
        const bitset = frequentBitsets.get(prefix);
        if (bitset) {
          addBitset(matches, documents, bitset);
        } else {
          const { start, end } = findRange(prefix);
          for (const { offsets, postings } of tables) {
            addDocuments(
              matches,
              documents,
              postings,
              offsets[start] ?? 0,
              offsets[end] ?? 0,
            );
          }
        }
      }
      return matches;
    },
  };
}
