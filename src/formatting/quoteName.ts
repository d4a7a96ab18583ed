import { truncateText } from './truncateText';

const MAX_CODE_POINTS = 24;

/** Quotes a name for a toast, and shortens it so that the toast stays low. */
export function quoteName(
  name: string,
  maxCodePointCount = MAX_CODE_POINTS,
): string {
  return `“${truncateText(name, maxCodePointCount)}”`;
}
