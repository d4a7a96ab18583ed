import { addBitset, countDocuments, isEmpty, type Bitset } from './bitset';
import {
  analyzeText,
  splitUnspacedText,
  type TextAnalysis,
} from './searchTerms';
import {
  insertMissingSpace,
  isIndexed,
  listCorrections,
  listPhoneticMatches,
  toWholeWord,
} from './spelling';
import type { TermIndex } from './termIndex';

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

/** One word of a query: the prefixes of which a document needs at least one. */
type Condition = readonly string[];
type GetCondition = (term: string) => Condition;

/** One interpretation of a query. */
export interface Reading {
  /** With typing errors corrected. */
  words: string[];
  conditions: Condition[];
  /** `conditions` without those of connecting words, which only affect the rank. */
  requiredConditions: Condition[];
}

export interface QueryMatch {
  /** The documents that meet any of `readings`. */
  documents: Bitset;
  documentCount: number;
  /** Empty if there is no match. The first one determines the rank. */
  readings: Reading[];
}

function createReading(
  words: string[],
  getCondition: GetCondition = term => [term],
): Reading {
  const parts = words.map((word, wordIndex) => {
    // The last word can be the beginning of any word.
    const isRequired =
      wordIndex === words.length - 1 || !CONNECTING_WORDS.has(word);
    const conditions = isRequired
      ? splitUnspacedText(word).map(getCondition)
      : [[word]];
    const correction = conditions.length === 1 ? conditions[0]?.[0] : undefined;
    return { conditions, isRequired, word: correction?.trimEnd() ?? word };
  });
  return {
    words: parts.map(part => part.word),
    conditions: parts.flatMap(part => part.conditions),
    requiredConditions: parts.flatMap(part =>
      part.isRequired ? part.conditions : [],
    ),
  };
}

/** Those of `documents` that meet every condition. */
export function filterByConditions(
  index: TermIndex,
  documents: Bitset,
  conditions: readonly Condition[],
): Bitset {
  let matches = documents;
  for (const prefixes of conditions) {
    if (isEmpty(matches)) break;
    matches = index.filterDocuments(matches, prefixes);
  }
  return matches;
}

export function matchReadings(
  index: TermIndex,
  allDocuments: Bitset,
  readings: readonly Reading[],
): QueryMatch {
  const matches = readings
    .map(reading => ({
      reading,
      bitset: filterByConditions(
        index,
        allDocuments,
        reading.requiredConditions,
      ),
    }))
    .filter(({ bitset }) => !isEmpty(bitset));
  const [documents = new Int32Array(0), ...otherBitsets] = matches.map(
    ({ bitset }) => bitset,
  );
  otherBitsets.forEach(bitset => addBitset(documents, allDocuments, bitset));
  return {
    documents,
    documentCount: countDocuments(documents),
    readings: matches.map(({ reading }) => reading),
  };
}

/** Whether an index would find `text` by any of `readings`. */
export function isTextMatch(
  text: string,
  readings: readonly Reading[],
): boolean {
  const terms = analyzeText(text).terms.map(toWholeWord);
  const hasPrefix = (prefix: string): boolean =>
    terms.some(term => term.startsWith(prefix));
  return readings.some(({ requiredConditions }) =>
    requiredConditions.every(prefixes => prefixes.some(hasPrefix)),
  );
}

/** `ac/dc` is also read as `acdc`, and `rock'n'roll` as three whole words. */
function listExactReadings(query: TextAnalysis, words: string[]): Reading[] {
  const readings = [createReading(words)];
  if (query.joinedWords.length < query.words.length) {
    readings.push(createReading(query.joinedWords));
  }
  if (query.wordPieces.length > query.words.length) {
    readings.push(
      createReading(query.wordPieces, term => [
        words.includes(term) ? term : toWholeWord(term),
      ]),
    );
  }
  return readings;
}

/** The readings for a query without an exact match, likeliest first. Null is one that does not apply. */
function listFallbacks(
  index: TermIndex,
  words: string[],
): (() => Reading | null)[] {
  const correctionsByTerm = new Map<string, Condition>();
  function getCorrections(term: string): Condition {
    const corrections =
      correctionsByTerm.get(term) ?? listCorrections(index, term);
    correctionsByTerm.set(term, corrections);
    return corrections;
  }
  const isKnown = (term: string): boolean => isIndexed(index, term);
  const isKnownWord = (word: string): boolean =>
    CONNECTING_WORDS.has(word) || splitUnspacedText(word).every(isKnown);
  const hasUnknownWord = !words.every(isKnownWord);
  const endsWithConnectingWord =
    words.length > 1 && CONNECTING_WORDS.has(words[words.length - 1] ?? '');
  const nameWords = endsWithConnectingWord ? words.slice(0, -1) : words;

  return [
    () => (endsWithConnectingWord ? createReading(nameWords) : null),
    // A word that no document has is the likeliest error, so it is corrected alone first.
    () =>
      hasUnknownWord
        ? createReading(nameWords, term =>
            isKnown(term) ? [term] : getCorrections(term),
          )
        : null,
    () =>
      hasUnknownWord
        ? createReading(
            nameWords.flatMap(word =>
              isKnownWord(word) ? [word] : insertMissingSpace(index, word),
            ),
          )
        : null,
    () => createReading(nameWords, getCorrections),
    () =>
      createReading(nameWords, term => [
        ...listPhoneticMatches(index, term),
        ...getCorrections(term),
      ]),
  ];
}

/** Finds the documents that have every word of `query`, or else those of the first fallback with a match. */
export function matchQuery(
  index: TermIndex,
  allDocuments: Bitset,
  query: TextAnalysis,
): QueryMatch {
  // Symbols count only in a query that has nothing else.
  const words = query.words.length > 0 ? query.words : query.symbols;
  const exactMatch = matchReadings(
    index,
    allDocuments,
    listExactReadings(query, words),
  );
  if (exactMatch.documentCount > 0) return exactMatch;

  for (const createFallback of listFallbacks(index, words)) {
    const reading = createFallback();
    const match = reading && matchReadings(index, allDocuments, [reading]);
    if (match?.documentCount) return match;
  }
  return exactMatch;
}
