import { collectDocuments, hasDocument, type Bitset } from './bitset';
import { filterByConditions, type QueryMatch } from './matchQuery';
import {
  createSortKey,
  findLowerBound,
  MAX_CHARACTER,
  WORD_END,
} from './sorting';
import { toWholeWord } from './spelling';
import type { TermIndex } from './termIndex';

/** Documents are numbered in the order of their title keys. */
export interface RankingSource {
  documentCount: number;
  getTitleKey(document: number): string;
  titleIndex: TermIndex;
  /** Covers title and artist. */
  nameIndex: TermIndex;
  /** Covers title, artist and album. */
  textIndex: TermIndex;
}

type DocumentRange = [start: number, end: number];

/** The documents whose title key is from `firstKey` up to `endKey`. */
function findTitles(
  { documentCount, getTitleKey }: RankingSource,
  firstKey: string,
  endKey: string,
): DocumentRange {
  const start = findLowerBound(getTitleKey, 0, documentCount, firstKey);
  return getTitleKey(start) < endKey
    ? [start, findLowerBound(getTitleKey, start, documentCount, endKey)]
    : [start, start];
}

/** The documents whose whole title is the first or the last of `words`, longest first. */
function findContainedTitles(
  source: RankingSource,
  words: readonly string[],
): DocumentRange[] {
  const ranges: DocumentRange[] = [];
  for (let length = words.length - 1; length > 0; length -= 1) {
    for (const titleWords of [words.slice(0, length), words.slice(-length)]) {
      const key = createSortKey(titleWords);
      ranges.push(findTitles(source, key, key + WORD_END));
    }
  }
  return ranges;
}

/** The first `count` matches. Each tier is in title order, and is computed only if needed. */
export function rankDocuments(
  source: RankingSource,
  { documents, documentCount, readings: [reading] }: QueryMatch,
  count: number,
): number[] {
  if (!reading) return [];
  const { titleIndex, nameIndex, textIndex } = source;
  const { conditions, requiredConditions, words } = reading;
  const ranked = new Set<number>();
  const isComplete = (): boolean =>
    ranked.size >= Math.min(count, documentCount);

  function addRanges(ranges: DocumentRange[], matches: Bitset): void {
    for (const [start, end] of ranges) {
      for (let document = start; document < end; document += 1) {
        if (ranked.size >= count) return;
        if (hasDocument(matches, document)) ranked.add(document);
      }
    }
  }
  function addTier(index: TermIndex, tierConditions: typeof conditions): void {
    if (isComplete()) return;
    collectDocuments(
      ranked,
      filterByConditions(index, documents, tierConditions),
      count,
    );
  }

  // A long query costs the most to rank, and often has only one match.
  if (documentCount > 1) {
    const phrase = createSortKey(words).trimEnd();
    const wholeWords = conditions.map(prefixes => prefixes.map(toWholeWord));
    addRanges([findTitles(source, phrase, phrase + MAX_CHARACTER)], documents);
    addTier(titleIndex, wholeWords);
    if (isComplete()) return [...ranked];

    const containedTitles = findContainedTitles(source, words);
    const nameMatches = filterByConditions(
      nameIndex,
      documents,
      requiredConditions,
    );
    addRanges(containedTitles, nameMatches);
    addTier(titleIndex, conditions);
    addTier(nameIndex, wholeWords);
    collectDocuments(ranked, nameMatches, count);
    addRanges(containedTitles, documents);
    addTier(textIndex, wholeWords);
  }
  collectDocuments(ranked, documents, count);
  return [...ranked];
}
