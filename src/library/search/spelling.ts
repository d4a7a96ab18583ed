import { WORD_END } from './sorting';
import type { TermIndex, TermRange } from './termIndex';

const MIN_WORD_LENGTH = 3;
/** One edit turns a shorter word into the beginning of almost any term. */
const MIN_PREFIX_LENGTH = 4;
/** Characters whose codes differ only in the lowest byte count as one alphabet. */
const ALPHABET_SIZE = 256;

/** The letters that people guess when they spell a name by ear. */
const UNCERTAIN_LETTERS = [...'aehiouy'];
const PHONETIC_WORD = /^[a-z]{5,}$/;
/** Includes `WORD_END`. Fewer consonants fit too many words. */
const MIN_SKELETON_LENGTH = 4;

export function toWholeWord(prefix: string): string {
  return prefix.endsWith(WORD_END) ? prefix : prefix + WORD_END;
}

export function isIndexed(index: TermIndex, prefix: string): boolean {
  return index.countPostings(index.findRange(prefix)) > 0;
}

/** The terms in the alphabet of `word`, which leaves out the thousands of Chinese initials. */
function narrowToAlphabet(index: TermIndex, word: string): TermRange {
  const firstCode = word.charCodeAt(0) - (word.charCodeAt(0) % ALPHABET_SIZE);
  const findStart = (code: number): number =>
    index.findRange(String.fromCharCode(code)).start;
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
  const suffix = word.length < MIN_PREFIX_LENGTH ? WORD_END : '';
  const wordCountsByPrefix = new Map<string, number>();

  function addIfIndexed(head: TermRange, tail: string): void {
    const range = index.findRange(head.prefix + tail, head);
    if (range.start === range.end) return;
    const wholeWord = index.findRange(toWholeWord(range.prefix), range);
    wordCountsByPrefix.set(range.prefix, index.countPostings(wholeWord));
  }

  // `head` covers the characters before the error, which must begin some term.
  let head = narrowToAlphabet(index, word);
  addIfIndexed(head, word);
  for (
    let position = 0;
    position < word.length && head.start < head.end;
    position += 1
  ) {
    const character = word.charAt(position);
    const rest = word.slice(position + 1);
    addIfIndexed(head, rest + suffix);
    addIfIndexed(head, rest.charAt(0) + character + rest.slice(1) + suffix);
    for (const child of index.listChildren(head)) {
      if (child.prefix.endsWith(WORD_END)) continue;
      addIfIndexed(child, rest + suffix);
      addIfIndexed(child, character + rest + suffix);
    }
    head = index.findRange(head.prefix + character, head);
  }
  return [...wordCountsByPrefix]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([prefix]) => prefix);
}

/**
 * The whole words in `index` that begin like `word`, and differ from it only in
 * `UNCERTAIN_LETTERS` and doubled consonants: `zeplin` gives `zeppelin`.
 */
export function listPhoneticMatches(index: TermIndex, word: string): string[] {
  if (!PHONETIC_WORD.test(word)) return [];
  const skeleton = [...toWholeWord(word)].filter(
    (letter, position) =>
      position === 0 ||
      (!UNCERTAIN_LETTERS.includes(letter) && letter !== word[position - 1]),
  );
  if (skeleton.length < MIN_SKELETON_LENGTH) return [];

  /** `range` covers the first `matchedCount` letters of `skeleton`. */
  function findWords(range: TermRange, matchedCount: number): string[] {
    if (matchedCount === skeleton.length) return [range.prefix];
    return index.listChildren(range).flatMap(child => {
      const letter = child.prefix.slice(-1);
      const isSkippable =
        UNCERTAIN_LETTERS.includes(letter) || range.prefix.endsWith(letter);
      return [
        ...(letter === skeleton[matchedCount]
          ? findWords(child, matchedCount + 1)
          : []),
        ...(isSkippable ? findWords(child, matchedCount) : []),
      ];
    });
  }
  return findWords(index.findRange(word.charAt(0)), 1);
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
