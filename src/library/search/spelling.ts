import { toWholeWord, WORD_END } from './sortKeys';
import { countPostings, type TermIndex } from './termIndex';
import { findRange, listChildRanges, type TermRange } from './termRanges';

/** Shorter words are not corrected. */
const MIN_WORD_LENGTH = 3;
/** Shorter words are corrected only to whole words, since one edit turns them into almost any prefix. */
const MIN_PREFIX_LENGTH = 4;
/** Characters whose codes differ only in the lowest byte count as one alphabet. */
const ALPHABET_SIZE = 256;

/** The letters that phonetic spellings of a name differ in. */
const OPTIONAL_LETTERS = 'aehiouy';
const PHONETIC_WORD = /^[a-z]{5,}$/;
/** Includes `WORD_END`. Fewer consonants fit too many words. */
const MIN_PHONETIC_KEY_LENGTH = 4;

export function isIndexed({ terms }: TermIndex, prefix: string): boolean {
  const { start, end } = findRange(terms, prefix);
  return start < end;
}

/** The terms in the alphabet of `word`, so that no correction tries thousands of Chinese characters. */
function findAlphabetRange(terms: readonly string[], word: string): TermRange {
  const firstCode = word.charCodeAt(0) - (word.charCodeAt(0) % ALPHABET_SIZE);
  const findStart = (code: number): number =>
    findRange(terms, String.fromCharCode(code)).start;
  return {
    prefix: '',
    start: findStart(firstCode),
    end: findStart(firstCode + ALPHABET_SIZE),
  };
}

/**
 * The prefixes in `index` that are `word` with at most one character deleted,
 * inserted, replaced or swapped with the next. The most frequent word comes first.
 */
export function listCorrections(index: TermIndex, word: string): string[] {
  if (word.length < MIN_WORD_LENGTH) return [word];
  const { terms } = index;
  const suffix = word.length < MIN_PREFIX_LENGTH ? WORD_END : '';
  const frequenciesByPrefix = new Map<string, number>();

  function addIfIndexed(head: TermRange, tail: string): void {
    const range = findRange(terms, head.prefix + tail, head);
    if (range.start === range.end) return;
    const wholeWord = findRange(terms, toWholeWord(range.prefix), range);
    frequenciesByPrefix.set(range.prefix, countPostings(index, wholeWord));
  }

  // `head` covers the characters before the error, which must begin some term.
  let head = findAlphabetRange(terms, word);
  addIfIndexed(head, word);
  for (
    let position = 0;
    position < word.length && head.start < head.end;
    position += 1
  ) {
    const character = word.charAt(position);
    const rest = word.slice(position + 1);
    addIfIndexed(head, rest + suffix); // Deletion
    addIfIndexed(head, rest.charAt(0) + character + rest.slice(1) + suffix); // Swap
    for (const child of listChildRanges(terms, head)) {
      if (child.prefix.endsWith(WORD_END)) continue;
      addIfIndexed(child, rest + suffix); // Replacement
      addIfIndexed(child, character + rest + suffix); // Insertion
    }
    head = findRange(terms, head.prefix + character, head);
  }
  return [...frequenciesByPrefix]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([prefix]) => prefix);
}

/**
 * The whole words in `index` that begin like `word`, and differ from it only in
 * `OPTIONAL_LETTERS` and doubled consonants: `zeplin` gives `zeppelin`.
 */
export function listPhoneticMatches(
  { terms }: TermIndex,
  word: string,
): string[] {
  if (!PHONETIC_WORD.test(word)) return [];
  const phoneticKey = [...toWholeWord(word)].filter(
    (letter, position) =>
      position === 0 ||
      (!OPTIONAL_LETTERS.includes(letter) && letter !== word[position - 1]),
  );
  if (phoneticKey.length < MIN_PHONETIC_KEY_LENGTH) return [];

  const matches: string[] = [];
  /** `range.prefix` has the first `matchedCount` letters of `phoneticKey`. */
  function addMatches(range: TermRange, matchedCount: number): void {
    if (matchedCount === phoneticKey.length) {
      matches.push(range.prefix);
      return;
    }
    const previousLetter = range.prefix.slice(-1);
    for (const child of listChildRanges(terms, range)) {
      const letter = child.prefix.charAt(range.prefix.length);
      if (letter === phoneticKey[matchedCount]) {
        addMatches(child, matchedCount + 1);
      }
      if (letter === previousLetter || OPTIONAL_LETTERS.includes(letter)) {
        addMatches(child, matchedCount);
      }
    }
  }
  addMatches(findRange(terms, word.charAt(0)), 1);
  return matches;
}

/** Splits `word` into a whole word and a prefix of `index`, or else returns it alone. */
export function insertMissingSpace(index: TermIndex, word: string): string[] {
  for (let length = word.length - 1; length > 0; length -= 1) {
    const [head, tail] = [word.slice(0, length), word.slice(length)];
    if (isIndexed(index, toWholeWord(head)) && isIndexed(index, tail)) {
      return [head, tail];
    }
  }
  return [word];
}
