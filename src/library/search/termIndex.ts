import type { SlicedTask } from '../../utils/timeSlices';
import { processInBatches } from './batches';
import {
  addPostings,
  addSet,
  EMPTY_SET,
  finishSubset,
  intersectSets,
  isEmpty,
  startSubset,
  type DocumentSet,
} from './documentSet';
import { findRange, listChildRanges, type TermRange } from './termRanges';

/** Added to the threshold for a frequent prefix, so that a small library stores few sets. */
const FREQUENT_POSTING_MARGIN = 1_000;
const POSTING_BATCH_SIZE = 5_000;

/** The inverted index of one field. The postings of one prefix are adjacent, as its terms are. */
export interface PostingTable {
  /** The postings of `terms[i]` are those from `offsets[i]` up to `offsets[i + 1]`. */
  offsets: Int32Array;
  /** Document numbers. */
  postings: Int32Array;
}

/** One word of a query: the prefixes of which a document needs at least one. */
export type Condition = readonly string[];

/** Searches one or more fields as one. */
export interface TermIndex {
  /** In ascending order. All fields share them. */
  terms: readonly string[];
  tables: readonly PostingTable[];
  allDocuments: DocumentSet;
  /** The documents of each prefix with many postings, which bounds the work of a query. */
  frequentSets: Map<string, DocumentSet>;
}

export function countPostings(
  { tables }: TermIndex,
  { start, end }: TermRange,
): number {
  let count = 0;
  for (const { offsets } of tables) {
    count += (offsets[end] ?? 0) - (offsets[start] ?? 0);
  }
  return count;
}

/** The children of `parent` that have more postings than a bitset has elements. */
function listFrequentChildren(
  index: TermIndex,
  parent: TermRange,
): TermRange[] {
  const minPostingCount =
    FREQUENT_POSTING_MARGIN + index.allDocuments.bitset.length;
  return listChildRanges(index.terms, parent).filter(
    child => countPostings(index, child) >= minPostingCount,
  );
}

/** Also builds the sets of the frequent children, and reuses them so that no posting is read twice. */
function* buildFrequentSet(
  index: TermIndex,
  range: TermRange,
): SlicedTask<DocumentSet> {
  const { allDocuments, frequentSets, tables } = index;
  const builder = startSubset(allDocuments);
  function* addTerms(startTerm: number, endTerm: number): SlicedTask<void> {
    for (const { offsets, postings } of tables) {
      yield* processInBatches(
        offsets[startTerm] ?? 0,
        offsets[endTerm] ?? 0,
        POSTING_BATCH_SIZE,
        (start, end) => addPostings(builder, postings, start, end),
      );
    }
  }
  let nextTerm = range.start;
  for (const child of listFrequentChildren(index, range)) {
    yield* addTerms(nextTerm, child.start);
    addSet(builder, yield* buildFrequentSet(index, child));
    nextTerm = child.end;
  }
  yield* addTerms(nextTerm, range.end);
  // Most elements are in use, so all frequent sets share one list of indexes.
  const documents = { ...allDocuments, bitset: builder.bitset };
  frequentSets.set(range.prefix, documents);
  yield;
  return documents;
}

export function* openTermIndex(
  terms: readonly string[],
  tables: readonly PostingTable[],
  allDocuments: DocumentSet,
): SlicedTask<TermIndex> {
  const frequentSets = new Map<string, DocumentSet>();
  const index = { terms, tables, allDocuments, frequentSets };
  const allTerms = { prefix: '', start: 0, end: terms.length };
  for (const range of listFrequentChildren(index, allTerms)) {
    yield* buildFrequentSet(index, range);
  }
  return index;
}

/** Those of `documents` that have a term of any of `ranges`. */
function filterByRanges(
  { allDocuments, frequentSets, tables }: TermIndex,
  documents: DocumentSet,
  ranges: readonly TermRange[],
): DocumentSet {
  const onlySet =
    ranges.length === 1 && frequentSets.get(ranges[0]?.prefix ?? '');
  if (onlySet) {
    return documents === allDocuments
      ? onlySet
      : intersectSets(documents, onlySet);
  }

  const builder = startSubset(documents);
  for (const { prefix, start, end } of ranges) {
    const frequentSet = frequentSets.get(prefix);
    if (frequentSet) {
      addSet(builder, frequentSet);
      continue;
    }
    for (const { offsets, postings } of tables) {
      addPostings(builder, postings, offsets[start] ?? 0, offsets[end] ?? 0);
    }
  }
  return finishSubset(builder);
}

/** Those of `documents` that meet every one of `conditions`. */
export function filterDocuments(
  index: TermIndex,
  documents: DocumentSet,
  conditions: readonly Condition[],
): DocumentSet {
  const filters: { ranges: TermRange[]; postingCount: number }[] = [];
  for (const prefixes of conditions) {
    const ranges = prefixes.map(prefix => findRange(index.terms, prefix));
    let postingCount = 0;
    for (const range of ranges) postingCount += countPostings(index, range);
    if (postingCount === 0) return EMPTY_SET;
    filters.push({ ranges, postingCount });
  }
  // The rarest condition goes first, and leaves few documents to the others.
  filters.sort((first, second) => first.postingCount - second.postingCount);
  let matches = documents;
  for (const { ranges } of filters) {
    if (isEmpty(matches)) break;
    matches = filterByRanges(index, matches, ranges);
  }
  return matches;
}
