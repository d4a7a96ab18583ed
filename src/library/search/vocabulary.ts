import { memoize } from './memoize';
import { analyzeText } from './searchTerms';
import { createSortKey, WORD_END } from './sortKeys';

const NON_LETTER = /[^A-Za-z]/;

interface Phrase {
  sortKey: string;
  termIds: number[];
}

/** Numbers the terms of a library in the order of their first use. */
interface Vocabulary {
  /** By term id, each with `WORD_END`. */
  terms: string[];
  /** Adds `term` if it is new. */
  getTermId(term: string): number;
  analyzePhrase(text: string): Phrase;
  /** As `analyzePhrase`, for a text that repeats, such as an artist. */
  getCachedPhrase(text: string): Phrase;
}

export function createVocabulary(): Vocabulary {
  const terms: string[] = [];
  const getTermId = memoize((term: string) => terms.push(term) - 1);

  const analyzeToken = memoize((token: string): Phrase => {
    // The result of `analyzeText` for most tokens, at a fraction of its cost.
    if (token !== '' && !NON_LETTER.test(token)) {
      const term = token.toLowerCase() + WORD_END;
      return { sortKey: term, termIds: [getTermId(term)] };
    }
    const analysis = analyzeText(token);
    return {
      sortKey: createSortKey(analysis.words),
      termIds: analysis.terms.map(term => getTermId(term + WORD_END)),
    };
  });

  // Most tokens repeat, so looking them up is several times as fast as analyzing `text`.
  function analyzePhrase(text: string): Phrase {
    let sortKey = '';
    const termIds: number[] = [];
    for (const token of text.split(' ')) {
      const phrase = analyzeToken(token);
      sortKey += phrase.sortKey;
      for (const termId of phrase.termIds) termIds.push(termId);
    }
    return { sortKey, termIds };
  }

  return {
    terms,
    getTermId,
    analyzePhrase,
    getCachedPhrase: memoize(analyzePhrase),
  };
}
