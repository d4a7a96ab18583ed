import { collapseWhitespace } from '../../formatting/collapseWhitespace';
import { MAX_NAME_LENGTH } from './limits';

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
  return findUnusedName(existingNames, number =>
    number === 1 ? 'New Session' : `New Session ${number}`,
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

/** `<name> copy`, then `<name> copy 2`. Shortens `name` to keep the suffix. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
): string {
  const codePoints = [...name.replace(COPY_SUFFIX_PATTERN, '')];
  return findUnusedName(existingNames, number => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const stem = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    return stem.trimEnd() + suffix;
  });
}
