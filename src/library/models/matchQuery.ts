import { addBitset, countDocuments, isEmpty, type Bitset } from './bitset';
import { splitUnspacedText, type TextAnalysis } from './searchTerms';
import { listCorrections } from './spelling';
import type { TermIndex } from './termIndex';

/** One word of a query: the prefixes of which a document needs at least one. */
export type Condition = readonly string[];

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
    getCondition: (term: string) => Condition,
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
    const match = matchWords(queryWords, term => [term]);
    if (query.joinedWords.length === query.words.length) return match;
    const joinedMatch = matchWords(query.joinedWords, term => [term]);
    if (match.documentCount === 0) return joinedMatch;
    addBitset(match.documents, allDocuments, joinedMatch.documents);
    return { ...match, documentCount: countDocuments(match.documents) };
  }

  const exactMatch = matchExactly();
  if (exactMatch.documentCount > 0) return exactMatch;
  if (query.wordPieces.length > query.words.length) {
    const match = matchWords(query.wordPieces, term => [term]);
    if (match.documentCount > 0) return match;
  }

  const correctionsByTerm = new Map<string, Condition>();
  function getCorrections(term: string): Condition {
    const corrections =
      correctionsByTerm.get(term) ?? listCorrections(index, term);
    correctionsByTerm.set(term, corrections);
    return corrections;
  }

  // A word that no document has is the likeliest error, so it is corrected alone first.
  const isKnown = (term: string): boolean =>
    index.countPostings(index.findRange(term)) > 0;
  if (!queryWords.flatMap(splitUnspacedText).every(isKnown)) {
    const match = matchWords(queryWords, term =>
      isKnown(term) ? [term] : getCorrections(term),
    );
    if (match.documentCount > 0) return match;
  }
  return matchWords(queryWords, getCorrections);
}
