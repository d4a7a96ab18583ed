import type { SlicedTask } from '../../utils/timeSlices';
import { forEachInBatches, processInBatches } from './batches';

const MERGE_BATCH_SIZE = 2_000;

/** Sorts after every character of a key, so `prefix + MAX_CHARACTER` ends a prefix range. */
export const MAX_CHARACTER = '\uffff';

/** Ends every term and every word of a key, so that a whole word is the prefix `word + WORD_END`. */
export const WORD_END = ' ';

const DIGIT = /\d/;
const NUMBERS = /0*(\d+)/g;
const ZERO_CODE = 0x30;
/** Keeps the length mark below the letters. */
const MAX_NUMBER_LENGTH = 40;

/** The key by which names are sorted. A number starts with its length, so that 2 precedes 10. */
export function createSortKey(words: readonly string[]): string {
  const text = words.length > 0 ? words.join(WORD_END) + WORD_END : '';
  if (!DIGIT.test(text)) return text;
  return text.replace(NUMBERS, (_, digits: string) => {
    const length = Math.min(digits.length, MAX_NUMBER_LENGTH);
    return String.fromCharCode(ZERO_CODE + length) + digits;
  });
}

/** The index of the first ascending key from `start` up to `end` that is not below `key`. */
export function findLowerBound(
  getKey: (index: number) => string,
  start: number,
  end: number,
  key: string,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getKey(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges each two adjacent sorted runs of `order` into one of twice the length. */
function* mergeRuns(
  keys: readonly string[],
  order: readonly number[],
  runLength: number,
): SlicedTask<number[]> {
  const count = order.length;
  const merged = new Array<number>(count);
  let left = 0;
  let leftEnd = 0;
  let right = 0;
  let rightEnd = 0;
  yield* processInBatches(0, count, MERGE_BATCH_SIZE, (start, end) => {
    for (let target = start; target < end; target += 1) {
      if (target === rightEnd) {
        left = target;
        leftEnd = right = Math.min(left + runLength, count);
        rightEnd = Math.min(right + runLength, count);
      }
      const takesRight =
        left === leftEnd ||
        (right < rightEnd &&
          (keys[order[right] ?? 0] ?? '') < (keys[order[left] ?? 0] ?? ''));
      merged[target] = order[takesRight ? right++ : left++] ?? 0;
    }
  });
  return merged;
}

/**
 * The indexes of `keys` in the stable ascending order of the keys. This is a
 * merge sort, because `Array.prototype.sort` cannot be interrupted.
 */
export function* sortIndexes(keys: readonly string[]): SlicedTask<number[]> {
  let order: number[] = [];
  yield* forEachInBatches(keys, MERGE_BATCH_SIZE, (_, index) =>
    order.push(index),
  );
  for (let runLength = 1; runLength < keys.length; runLength *= 2) {
    order = yield* mergeRuns(keys, order, runLength);
    yield;
  }
  return order;
}
