import { analyzeText } from './searchTerms';
import { createSortKey, WORD_END } from './sorting';

const PLAIN_WORD = /^[A-Za-z]+$/;

interface Phrase {
  /** As `createSortKey` returns it. */
  key: string;
  termIds: number[];
}

/** Numbers the terms of a library. */
interface Vocabulary {
  /** By term id, each with `WORD_END`. */
  terms: string[];
  analyzePhrase(text: string): Phrase;
  /** As `analyzePhrase`, for a text that repeats, such as an artist. */
  getCachedPhrase(text: string): Phrase;
}

export function createVocabulary(): Vocabulary {
  const terms: string[] = [];
  const termIdsByText = new Map<string, number>();
  const phrasesByText = new Map<string, Phrase>();

  function getTermId(text: string): number {
    let termId = termIdsByText.get(text);
    if (termId === undefined) {
      termId = terms.length;
      termIdsByText.set(text, termId);
      terms.push(text + WORD_END);
    }
    return termId;
  }

  function analyzeToken(token: string): Phrase {
    if (PLAIN_WORD.test(token)) {
      const word = token.toLowerCase();
      return { key: word + WORD_END, termIds: [getTermId(word)] };
    }
    const analysis = analyzeText(token);
    return {
      key: createSortKey(analysis.words),
      termIds: analysis.terms.map(getTermId),
    };
  }

  // Most tokens repeat, so looking them up is several times as fast as analyzing `text`.
  function analyzePhrase(text: string): Phrase {
    const tokens = text.split(' ');
    let key = '';
    const termIds: number[] = [];
    for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
      const token = getOrAnalyze(tokens[tokenIndex] ?? '', analyzeToken);
      key += token.key;
      for (let index = 0; index < token.termIds.length; index += 1) {
        termIds.push(token.termIds[index] ?? 0);
      }
    }
    return { key, termIds };
  }

  function getOrAnalyze(
    text: string,
    analyze: (text: string) => Phrase,
  ): Phrase {
    let phrase = phrasesByText.get(text);
    if (!phrase) {
      phrase = analyze(text);
      phrasesByText.set(text, phrase);
    }
    return phrase;
  }

  return {
    terms,
    analyzePhrase,
    getCachedPhrase: text => getOrAnalyze(text, analyzePhrase),
  };
}
