import { collapseWhitespace } from '../../formatting/collapseWhitespace';
import { MAX_BLOCK_COUNT, MAX_NAME_LENGTH } from './limits';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

/** The form in which a name is stored. NFC counts `é` once, however it was typed. */
export function normalizeName(text: string): string {
  return collapseWhitespace(text).normalize('NFC');
}

/** Returns the reason, in the user's words, why `text` cannot be a name. */
export function validateName(text: string): string | null {
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) return 'Enter a name';
  const codePointCount = [...normalizeName(text)].length;
  return codePointCount > MAX_NAME_LENGTH
    ? `Use ${MAX_NAME_LENGTH} characters or fewer (now ${codePointCount})`
    : null;
}

/** `name` and `suffix`, with `name` cut so that both fit the length limit. */
export function shortenName(name: string, suffix = ''): string {
  const codePoints = [...normalizeName(name)];
  const stem = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
  return stem.trimEnd() + suffix;
}

function findUnusedName(
  existingNames: readonly string[],
  formatName: (number: number) => string,
  firstNumber = 1,
): string {
  let number = firstNumber;
  while (existingNames.includes(formatName(number))) number += 1;
  return formatName(number);
}

export function createSessionName(existingNames: readonly string[]): string {
  return createNumberedName('New Session', existingNames);
}

/** `name`, or else `<name> 2`, `<name> 3`. */
export function createNumberedName(
  name: string,
  existingNames: readonly string[],
): string {
  return findUnusedName(existingNames, number =>
    shortenName(name, number === 1 ? '' : ` ${number}`),
  );
}

/** `Block n` for the block at `blockIndex`, or the next number that is unused. */
export function createBlockName(
  blockIndex: number,
  existingNames: readonly string[],
): string {
  return findUnusedName(
    existingNames,
    number => `Block ${number}`,
    blockIndex + 1,
  );
}

function formatCopyName(name: string, number: number): string {
  return shortenName(
    name.replace(COPY_SUFFIX_PATTERN, ''),
    number === 1 ? ' copy' : ` copy ${number}`,
  );
}

/** `<name> copy`, then `<name> copy 2`. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
): string {
  return findUnusedName(existingNames, number => formatCopyName(name, number));
}

/** Permutes the copies of `sourceName` among their indexes, so that their numbers ascend. */
export function sortCopyNames(
  names: readonly string[],
  sourceName: string,
): string[] {
  const copyNames = Array.from({ length: MAX_BLOCK_COUNT }, (_, index) =>
    formatCopyName(sourceName, index + 1),
  );
  const sortedNames = copyNames.flatMap(copyName =>
    names.filter(name => name === copyName),
  );
  return names.map(name =>
    copyNames.includes(name) ? (sortedNames.shift() ?? name) : name,
  );
}
