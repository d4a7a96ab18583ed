import { addBitset, countDocuments, isEmpty, type Bitset } from './bitset';
import { splitUnspacedText, type TextAnalysis } from './searchTerms';
import { insertMissingSpace, isIndexed, listCorrections } from './spelling';
import type { TermIndex } from './termIndex';

/** People type these between and before names that lack them: `halo by beyonce`. */
const CONNECTING_WORDS = new Set([
  'and',
  'by',
  'feat',
  'featuring',
  'ft',
  'of',
  'the',
]);

/** One word of a query: the prefixes of which a document needs at least one. */
type Condition = readonly string[];

export interface QueryMatch {
  documents: Bitset;
  documentCount: number;
  conditions: Condition[];
  /** The words of the query, with typing errors corrected. */
  words: string[];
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

/** Finds the documents that have every word of `query`. */
export function matchQuery(
  index: TermIndex,
  allDocuments: Bitset,
  query: TextAnalysis,
): QueryMatch {
  // Symbols count only in a query that has nothing else.
  const queryWords = query.words.length > 0 ? query.words : query.symbols;

  function matchWords(
    words: string[],
    getCondition: (term: string) => Condition = term => [term],
  ): QueryMatch {
    const conditionsByWord = words.map(word =>
      splitUnspacedText(word).map(getCondition),
    );
    const conditions = conditionsByWord.flat();
    const documents = filterByConditions(index, allDocuments, conditions);
    return {
      documents,
      documentCount: countDocuments(documents),
      conditions,
      words: words.map((word, wordIndex) => {
        const [first, second] = conditionsByWord[wordIndex] ?? [];
        return (second ? undefined : first?.[0]?.trimEnd()) ?? word;
      }),
    };
  }

  /** `ac/dc` is read both as two words and as `acdc`. */
  function matchExactly(): QueryMatch {
    const match = matchWords(queryWords);
    if (query.joinedWords.length === query.words.length) return match;
    const joinedMatch = matchWords(query.joinedWords);
    if (match.documentCount === 0) return joinedMatch;
    addBitset(match.documents, allDocuments, joinedMatch.documents);
    return { ...match, documentCount: countDocuments(match.documents) };
  }

  const correctionsByTerm = new Map<string, Condition>();
  function getCorrections(term: string): Condition {
    const corrections =
      correctionsByTerm.get(term) ?? listCorrections(index, term);
    correctionsByTerm.set(term, corrections);
    return corrections;
  }

  const isKnown = (term: string): boolean => isIndexed(index, term);
  const isKnownWord = (word: string): boolean =>
    splitUnspacedText(word).every(isKnown);

  function* correctWords(words: string[]): Generator<QueryMatch> {
    // A word that no document has is the likeliest error, so it is corrected alone first.
    if (!words.every(isKnownWord)) {
      yield matchWords(words, term =>
        isKnown(term) ? [term] : getCorrections(term),
      );
      yield matchWords(
        words.flatMap(word =>
          isKnownWord(word) ? [word] : insertMissingSpace(index, word),
        ),
      );
    }
    yield matchWords(words, getCorrections);
  }

  /** The other readings of the query, likeliest first. Each is computed only if needed. */
  function* listFallbackMatches(): Generator<QueryMatch> {
    const nameWords = queryWords.filter(word => !CONNECTING_WORDS.has(word));
    const hasConnectingWords =
      nameWords.length > 0 && nameWords.length < queryWords.length;
    if (query.wordPieces.length > query.words.length) {
      yield matchWords(query.wordPieces);
    }
    if (hasConnectingWords) yield matchWords(nameWords);
    yield* correctWords(queryWords);
    if (hasConnectingWords) yield* correctWords(nameWords);
  }

  const exactMatch = matchExactly();
  if (exactMatch.documentCount > 0) return exactMatch;
  for (const match of listFallbackMatches()) {
    if (match.documentCount > 0) return match;
  }
  return exactMatch;
}
