import { normalizeText } from './searchText';

const PLAIN_WORDS = /^[a-z0-9 ]*$/;
const ASCII = /^[ -~]*$/;
const ASCII_PUNCTUATION = /[^a-z0-9']+/;
const PUNCTUATION = /[^\p{L}\p{N}\p{M}']+/u;
/** Thai, Lao, Myanmar, Khmer, kana and Chinese characters, which use no spaces. */
const UNSPACED_RUN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3099-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]+)/u;

function splitAtSpaces(normalizedText: string): string[] {
  return normalizedText.split(/\s+/).filter(Boolean);
}

function removeApostrophes(word: string): string {
  return word.includes("'") ? word.replaceAll("'", '') : word;
}

/** `ac/dc` gives `ac` and `dc`. The parts keep their apostrophes. */
function splitAtPunctuation(token: string): string[] {
  return token
    .split(ASCII.test(token) ? ASCII_PUNCTUATION : PUNCTUATION)
    .filter(part => removeApostrophes(part) !== '');
}

/**
 * Splits text without spaces into the overlapping pairs of its characters, so
 * that it matches from the middle. The last character also stands alone.
 */
export function splitUnspacedText(word: string): string[] {
  if (ASCII.test(word)) return [word];
  // The runs that the pattern captures have the odd indexes.
  return word.split(UNSPACED_RUN).flatMap((part, partIndex) => {
    if (partIndex % 2 === 0) return part === '' ? [] : [part];
    return Array.from(part).map(
      (character, index, characters) =>
        character + (characters[index + 1] ?? ''),
    );
  });
}

/** The words of `text` without punctuation, or its symbols if it has no word. */
export function getWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  if (PLAIN_WORDS.test(normalizedText)) {
    return normalizedText.split(' ').filter(Boolean);
  }
  const tokens = splitAtSpaces(normalizedText);
  const words = tokens.flatMap(splitAtPunctuation).map(removeApostrophes);
  return words.length > 0 ? words : tokens;
}

/** As `getWords`, but `ac/dc` gives `acdc`. */
export function getJoinedWords(text: string): string[] {
  return splitAtSpaces(normalizeText(text))
    .map(token => removeApostrophes(splitAtPunctuation(token).join('')))
    .filter(Boolean);
}

function getTokenTerms(token: string): string[] {
  if (PLAIN_WORDS.test(token)) return [token];
  if (token === '&') return [token, 'and'];
  const parts = splitAtPunctuation(token);
  if (parts.length === 0) return [token];
  const words = new Set([
    ...parts.map(removeApostrophes),
    removeApostrophes(parts.join('')),
    // `l'amour` is also found by `amour`.
    ...parts.flatMap(part => part.split("'").slice(1)).filter(Boolean),
  ]);
  return [...words].flatMap(splitUnspacedText);
}

/** Every term by whose beginning `text` can be found. A term can occur twice. */
export function getIndexTerms(text: string): string[] {
  const normalizedText = normalizeText(text);
  return PLAIN_WORDS.test(normalizedText)
    ? normalizedText.split(' ').filter(Boolean)
    : splitAtSpaces(normalizedText).flatMap(getTokenTerms);
}
