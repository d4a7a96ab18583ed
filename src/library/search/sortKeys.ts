/** Sorts after every character of a key, so `prefix + MAX_CHARACTER` ends a prefix range. */
export const MAX_CHARACTER = '\uffff';

/** Ends every term and every word of a key, so that a whole word is the prefix `word + WORD_END`. */
export const WORD_END = ' ';

const DIGIT = /\d/;
const NUMBERS = /0*(\d+)/g;
const ZERO_CODE = 0x30;
/** Keeps the character that encodes a number's length below the letters. */
const MAX_NUMBER_LENGTH = 40;

export function toWholeWord(prefix: string): string {
  return prefix.endsWith(WORD_END) ? prefix : prefix + WORD_END;
}

/** The key by which names are sorted. A number starts with its length, so that 2 precedes 10. */
export function createSortKey(words: readonly string[]): string {
  const text = words.length > 0 ? words.join(WORD_END) + WORD_END : '';
  if (!DIGIT.test(text)) return text;
  return text.replace(NUMBERS, (_, digits: string) => {
    const length = Math.min(digits.length, MAX_NUMBER_LENGTH);
    return String.fromCharCode(ZERO_CODE + length) + digits;
  });
}
