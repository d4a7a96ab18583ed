import {
  countDocuments,
  EMPTY_SET,
  isEmpty,
  uniteSets,
  type DocumentSet,
} from './documentSet';
import { memoize } from './memoize';
import {
  analyzeText,
  splitUnspacedText,
  type TextAnalysis,
} from './searchTerms';
import { toWholeWord } from './sortKeys';
import {
  insertMissingSpace,
  isIndexed,
  listCorrections,
  listPhoneticMatches,
} from './spelling';
import { filterDocuments, type Condition, type TermIndex } from './termIndex';

/** People type these between and before names that lack them: `halo by beyonce`. */
const CONNECTING_WORDS = new Set([
  'and',
  'by',
  'feat',
  'featuring',
  'ft',
  'n',
  'of',
  'the',
]);

/** The query as typed, or with its words joined, split or corrected. */
export interface QueryVariant {
  /** With typing errors corrected. */
  words: string[];
  conditions: Condition[];
  /** `conditions` without those of connecting words, which only affect the rank. */
  requiredConditions: Condition[];
}

export interface QueryMatch {
  /** The documents that meet any of `variants`. */
  documents: DocumentSet;
  documentCount: number;
  /** Empty if there is no match. The first one determines the rank. */
  variants: QueryVariant[];
}

function createVariant(
  words: readonly string[],
  getCondition: (term: string) => Condition = term => [term],
): QueryVariant {
  const variant: QueryVariant = {
    words: [],
    conditions: [],
    requiredConditions: [],
  };
  words.forEach((word, wordIndex) => {
    // The last word is always required, since `the` may begin `theme`.
    if (CONNECTING_WORDS.has(word) && wordIndex < words.length - 1) {
      variant.words.push(word);
      variant.conditions.push([word]);
      return;
    }
    const conditions = splitUnspacedText(word).map(getCondition);
    const correction = conditions.length === 1 ? conditions[0]?.[0] : undefined;
    variant.words.push(correction?.trimEnd() ?? word);
    for (const condition of conditions) {
      variant.conditions.push(condition);
      variant.requiredConditions.push(condition);
    }
  });
  return variant;
}

export function matchVariants(
  index: TermIndex,
  variants: readonly QueryVariant[],
): QueryMatch {
  const { allDocuments } = index;
  const matchedVariants: QueryVariant[] = [];
  let documents = EMPTY_SET;
  for (const variant of variants) {
    const matches = filterDocuments(
      index,
      allDocuments,
      variant.requiredConditions,
    );
    if (isEmpty(matches)) continue;
    matchedVariants.push(variant);
    documents = isEmpty(documents)
      ? matches
      : uniteSets(allDocuments, [documents, matches]);
  }
  return {
    documents,
    documentCount: countDocuments(documents),
    variants: matchedVariants,
  };
}

/** Whether an index would find `text` by any of `variants`. */
export function isTextMatch(
  text: string,
  variants: readonly QueryVariant[],
): boolean {
  const terms = analyzeText(text).terms.map(toWholeWord);
  const hasPrefix = (prefix: string): boolean =>
    terms.some(term => term.startsWith(prefix));
  return variants.some(({ requiredConditions }) =>
    requiredConditions.every(prefixes => prefixes.some(hasPrefix)),
  );
}

/** `ac/dc` also has the variant `acdc`, and `rock'n'roll` one of three whole words. */
function listExactVariants(
  query: TextAnalysis,
  words: string[],
): QueryVariant[] {
  const variants = [createVariant(words)];
  if (query.joinedWords.length < query.words.length) {
    variants.push(createVariant(query.joinedWords));
  }
  if (query.wordPieces.length > query.words.length) {
    variants.push(
      createVariant(query.wordPieces, term => [
        words.includes(term) ? term : toWholeWord(term),
      ]),
    );
  }
  return variants;
}

/** For a query without an exact match: tries corrections of `words`, likeliest first. */
function matchCorrections(
  index: TermIndex,
  words: string[],
): QueryMatch | null {
  function tryVariant(variant: QueryVariant): QueryMatch | null {
    const match = matchVariants(index, [variant]);
    return match.documentCount > 0 ? match : null;
  }
  const getCorrections = memoize((term: string) =>
    listCorrections(index, term),
  );
  const isKnownTerm = (term: string): boolean => isIndexed(index, term);
  const isKnownWord = (word: string): boolean =>
    CONNECTING_WORDS.has(word) || splitUnspacedText(word).every(isKnownTerm);
  const correctUnknownTerm = (term: string): Condition =>
    isKnownTerm(term) ? [term] : getCorrections(term);
  const splitUnknownWord = (word: string): string[] =>
    isKnownWord(word) ? [word] : insertMissingSpace(index, word);
  const correctPhonetically = (term: string): Condition => [
    ...listPhoneticMatches(index, term),
    ...getCorrections(term),
  ];

  // A word that no document has is the likeliest error, so it is corrected alone first.
  const unknownWordMatch = words.every(isKnownWord)
    ? null
    : (tryVariant(createVariant(words, correctUnknownTerm)) ??
      tryVariant(createVariant(words.flatMap(splitUnknownWord))));
  return (
    unknownWordMatch ??
    tryVariant(createVariant(words, getCorrections)) ??
    tryVariant(createVariant(words, correctPhonetically))
  );
}

/** Finds the documents that have every word of `query`, or else those of the first correction with a match. */
export function matchQuery(index: TermIndex, query: TextAnalysis): QueryMatch {
  // Symbols count only in a query that has nothing else.
  let words = query.words.length > 0 ? query.words : query.symbols;
  let match = matchVariants(index, listExactVariants(query, words));
  if (match.documentCount > 0) return match;

  if (words.length > 1 && CONNECTING_WORDS.has(words.at(-1) ?? '')) {
    words = words.slice(0, -1);
    match = matchVariants(index, [createVariant(words)]);
    if (match.documentCount > 0) return match;
  }
  return matchCorrections(index, words) ?? match;
}
