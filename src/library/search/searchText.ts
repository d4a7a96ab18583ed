import { collapseWhitespace } from '../../formatting/collapseWhitespace';

/** Anything but printable ASCII, or the backtick, which counts as an apostrophe. */
const SPECIAL_CHARACTER = /[^ -~]|`/;
const APOSTROPHES = /[`´‘’‛′ʻʼ＇]/g;
// Accents, Hebrew and Arabic vowel points, and invisible characters. Japanese,
// Thai and Indic marks stay, since they distinguish letters.
const IGNORED_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u00ad\u200b-\u200f\ufe0f\ufeff]/g;
const WHITESPACE = /\s/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Removes the differences of case, accent, width, kana, and the kind of apostrophe or space. */
export function normalizeText(text: string): string {
  if (!SPECIAL_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(WHITESPACE, ' ')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter] ?? letter)
    .replace(HIRAGANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    );
}

/** Equal for names that differ only in what `normalizeText` removes, and in whitespace. */
export function getNameKey(name: string): string {
  return collapseWhitespace(normalizeText(name));
}
