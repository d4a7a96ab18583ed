import { normalizeText } from './searchText';

const PLAIN_WORDS = /^[A-Za-z0-9]+( [A-Za-z0-9]+)*$/;
const NON_ASCII = /[^ -~]/;
const WORDS = /[\p{L}\p{N}\p{M}']+/gu;
/** Equals `WORDS` for lower-case ASCII text, and is faster. */
const ASCII_WORDS = /[a-z0-9']+/g;
/** Thai, Lao, Myanmar, Khmer, kana and Chinese characters, which use no spaces. */
const UNSPACED_RUN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3099-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]+)/u;

const STYLIZED_SYMBOL = /[$!@]/;
const STYLIZED_LETTERS = /\$(?=[a-z])|(?<=[a-z])\$|(?<=[a-z])[!@](?=[a-z])/g;
const LETTERS_BY_SYMBOL: Record<string, string> = {
  $: 's',
  '!': 'i',
  '@': 'a',
};

export interface TextAnalysis {
  /** Without punctuation: `AC/DC` gives `ac` and `dc`, and `Can't` gives `cant`. */
  words: string[];
  /** As `words`, but split only at spaces: `AC/DC` gives `acdc`. */
  joinedWords: string[];
  /** As `words`, but also split at apostrophes: `Rock'n'Roll` gives three. */
  wordPieces: string[];
  /** The tokens that have neither a letter nor a digit. */
  symbols: string[];
  /** Every term by whose beginning the text can be found. */
  terms: string[];
}

/**
 * Splits text without spaces into the overlapping pairs of its characters, so
 * that it matches from the middle. The last character also stands alone.
 */
export function splitUnspacedText(word: string): string[] {
  if (!NON_ASCII.test(word)) return [word];
  // The runs that the pattern captures have the odd indexes.
  return word.split(UNSPACED_RUN).flatMap((part, partIndex) => {
    if (partIndex % 2 === 0) return part === '' ? [] : [part];
    return Array.from(part).map(
      (character, index, characters) =>
        character + (characters[index + 1] ?? ''),
    );
  });
}

function createEmptyAnalysis(): TextAnalysis {
  return { words: [], joinedWords: [], wordPieces: [], symbols: [], terms: [] };
}

function addTerms(analysis: TextAnalysis, word: string): void {
  for (const term of splitUnspacedText(word)) analysis.terms.push(term);
}

/** `token` is normalized text without a space. */
function addToken(analysis: TextAnalysis, token: string): void {
  const searchableWords = new Set<string>();
  let joinedWord = '';
  const wordPattern = NON_ASCII.test(token) ? WORDS : ASCII_WORDS;
  for (const match of token.match(wordPattern) ?? []) {
    const pieces = match.split("'").filter(Boolean);
    if (pieces.length === 0) continue;
    const word = pieces.join('');
    joinedWord += word;
    analysis.words.push(word);
    searchableWords.add(word);
    for (const piece of pieces) analysis.wordPieces.push(piece);
    // `l'amour` is also found by `amour`.
    for (const piece of pieces.slice(1)) searchableWords.add(piece);
  }

  if (joinedWord === '') {
    analysis.symbols.push(token);
    addTerms(analysis, token);
    if (token === '&') analysis.terms.push('and');
    return;
  }
  analysis.joinedWords.push(joinedWord);
  searchableWords.add(joinedWord).forEach(word => addTerms(analysis, word));
}

/** `Ke$ha` gives the word `kesha`. The terms also include those of the literal token, which `Go!Go!` needs. */
function addStylizedToken(analysis: TextAnalysis, token: string): void {
  const spelledToken = token.replace(
    STYLIZED_LETTERS,
    symbol => LETTERS_BY_SYMBOL[symbol] ?? symbol,
  );
  addToken(analysis, spelledToken);
  if (spelledToken === token) return;
  addToken({ ...createEmptyAnalysis(), terms: analysis.terms }, token);
}

/** The one analysis that both the indexed names and the queries go through. */
export function analyzeText(text: string): TextAnalysis {
  // The loop below gives the same result for such text, more slowly.
  if (PLAIN_WORDS.test(text)) {
    const words = text.toLowerCase().split(' ');
    return {
      words,
      joinedWords: words,
      wordPieces: words,
      symbols: [],
      terms: words,
    };
  }
  const analysis = createEmptyAnalysis();
  for (const token of normalizeText(text).split(' ')) {
    if (STYLIZED_SYMBOL.test(token)) addStylizedToken(analysis, token);
    else if (token !== '') addToken(analysis, token);
  }
  return analysis;
}
