import type { SlicedTask } from '../../services/timeSlices';
import { forEachInBatches, processInBatches } from './batches';
import { addBitset, addDocuments, type Bitset } from './bitset';
import { findLowerBound, MAX_CHARACTER, sortIndexes } from './sorting';

/** Ends every term, so that a whole word is the prefix `word + WORD_END`. */
export const WORD_END = ' ';

/** A prefix with this many postings gets a bitset, which bounds the work of a query. */
const FREQUENT_POSTING_COUNT = 5_000;
const DOCUMENT_BATCH_SIZE = 100;
const TERM_BATCH_SIZE = 200;
const POSTING_BATCH_SIZE = 10_000;

/** An inverted index. The postings of all terms with one prefix are adjacent. */
export interface TermTable {
  /** In ascending order. */
  terms: string[];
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

/** A track's position in `trackOrder` is its document number. */
export function* buildTermTable(
  trackOrder: readonly number[],
  termsByTrack: readonly string[][],
): SlicedTask<TermTable> {
  const documentsByTerm = new Map<string, number[]>();
  const unsortedTerms: string[] = [];
  const documentLists: number[][] = [];
  let postingCount = 0;

  yield* forEachInBatches(
    trackOrder,
    DOCUMENT_BATCH_SIZE,
    (trackIndex, document) =>
      termsByTrack[trackIndex]?.forEach(term => {
        let documents = documentsByTerm.get(term);
        if (!documents) {
          documents = [];
          documentsByTerm.set(term, documents);
          unsortedTerms.push(term + WORD_END);
          documentLists.push(documents);
        }
        if (documents[documents.length - 1] === document) return;
        documents.push(document);
        postingCount += 1;
      }),
  );

  const order = yield* sortIndexes(unsortedTerms);
  const terms: string[] = [];
  const offsets = new Int32Array(order.length + 1);
  const postings = new Int32Array(postingCount);
  let offset = 0;
  yield* forEachInBatches(order, TERM_BATCH_SIZE, termIndex => {
    const documents = documentLists[termIndex] ?? [];
    terms.push(unsortedTerms[termIndex] ?? '');
    postings.set(documents, offset);
    offset += documents.length;
    offsets[terms.length] = offset;
  });
  return { terms, offsets, postings };
}

export function* openTermIndex(
  { terms, offsets, postings }: TermTable,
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

  const getOffset = (termIndex: number): number => offsets[termIndex] ?? 0;
  const countPostings = ({ start, end }: TermRange): number =>
    getOffset(end) - getOffset(start);
  const isFrequent = (range: TermRange): boolean =>
    countPostings(range) >= FREQUENT_POSTING_COUNT;

  const frequentBitsets = new Map<string, Bitset>();
  const rangeStack = listChildren(root).filter(isFrequent);
  for (let range = rangeStack.pop(); range; range = rangeStack.pop()) {
    const bitset = createEmptySet();
    yield* processInBatches(
      getOffset(range.start),
      getOffset(range.end),
      POSTING_BATCH_SIZE,
      (start, end) => addDocuments(bitset, allDocuments, postings, start, end),
    );
    frequentBitsets.set(range.prefix, bitset);
    rangeStack.push(...listChildren(range).filter(isFrequent));
    yield;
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
          addDocuments(
            matches,
            documents,
            postings,
            getOffset(start),
            getOffset(end),
          );
        }
      }
      return matches;
    },
  };
}
