import { collectDocuments, hasDocument, type DocumentSet } from './documentSet';
import type { QueryMatch } from './matchQuery';
import {
  createSortKey,
  MAX_CHARACTER,
  toWholeWord,
  WORD_END,
} from './sortKeys';
import { filterDocuments, type Condition, type TermIndex } from './termIndex';

/** Documents are numbered in the order of their title keys. */
export interface RankingSource {
  documentCount: number;
  getTitleKey(document: number): string;
  titleIndex: TermIndex;
  titleArtistIndex: TermIndex;
  allFieldsIndex: TermIndex;
}

interface DocumentRange {
  start: number;
  end: number;
}

/** The first document from `start` on whose title key is not below `key`. Only the compared keys are computed. */
function findFirstTitle(
  { documentCount, getTitleKey }: RankingSource,
  key: string,
  start: number,
): number {
  let low = start;
  let high = documentCount;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getTitleKey(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The documents whose title key is from `firstKey` up to `endKey`. */
function findTitles(
  source: RankingSource,
  firstKey: string,
  endKey: string,
): DocumentRange {
  const start = findFirstTitle(source, firstKey, 0);
  const hasTitle = source.getTitleKey(start) < endKey;
  return {
    start,
    end: hasTitle ? findFirstTitle(source, endKey, start) : start,
  };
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

/**
 * The best `maxCount` matches, in order. The numbers are those of the tiers in
 * docs/search.md. Each tier is in title order, and is computed only if needed.
 */
export function rankDocuments(
  source: RankingSource,
  { documents, documentCount, variants }: QueryMatch,
  maxCount: number,
): Set<number> {
  const ranked = new Set<number>();
  const count = Math.min(maxCount, documentCount);
  const variant = variants[0];
  // A long query costs the most to rank, and often has only one match.
  if (!variant || documentCount === 1) {
    collectDocuments(ranked, documents, count);
    return ranked;
  }

  function addTitles(
    ranges: readonly DocumentRange[],
    matches: DocumentSet,
  ): void {
    for (const { start, end } of ranges) {
      for (let document = start; document < end; document += 1) {
        if (ranked.size >= count) return;
        if (hasDocument(matches, document)) ranked.add(document);
      }
    }
  }
  function addMatches(
    index: TermIndex,
    conditions: readonly Condition[],
  ): void {
    if (ranked.size >= count) return;
    collectDocuments(
      ranked,
      filterDocuments(index, documents, conditions),
      count,
    );
  }

  const { titleIndex, titleArtistIndex, allFieldsIndex } = source;
  const { conditions, requiredConditions, words } = variant;
  const phrase = createSortKey(words).trimEnd();
  const wholeWords = conditions.map(prefixes => prefixes.map(toWholeWord));
  addTitles([findTitles(source, phrase, phrase + MAX_CHARACTER)], documents); // 1
  addMatches(titleIndex, wholeWords); // 2
  if (ranked.size >= count) return ranked;

  const containedTitles = findContainedTitles(source, words);
  const titleArtistMatches = filterDocuments(
    titleArtistIndex,
    documents,
    requiredConditions,
  );
  addTitles(containedTitles, titleArtistMatches); // 3
  addMatches(titleIndex, conditions); // 4
  addMatches(titleArtistIndex, wholeWords); // 5
  collectDocuments(ranked, titleArtistMatches, count); // 6
  addTitles(containedTitles, documents); // 7
  addMatches(allFieldsIndex, wholeWords); // 8
  collectDocuments(ranked, documents, count); // 9
  return ranked;
}
