import type { SlicedTask } from '../../utils/timeSlices';
import { mapInBatches, processInBatches } from './batches';

const SORT_BATCH_SIZE = 2_500;
const INDEX_DIGIT_COUNT = 7;

function* mergeSorted(
  left: readonly string[],
  right: readonly string[],
): SlicedTask<string[]> {
  const merged = new Array<string>(left.length + right.length);
  let leftIndex = 0;
  yield* processInBatches(0, merged.length, SORT_BATCH_SIZE, (start, end) => {
    for (let index = start; index < end; index += 1) {
      const leftText = left[leftIndex];
      const rightText = right[index - leftIndex];
      if (
        leftText !== undefined &&
        (rightText === undefined || leftText <= rightText)
      ) {
        merged[index] = leftText;
        leftIndex += 1;
      } else {
        merged[index] = rightText ?? '';
      }
    }
  });
  return merged;
}

/** A merge sort over batches, because `Array.prototype.sort` cannot be interrupted. */
export function* sortStrings(texts: readonly string[]): SlicedTask<string[]> {
  yield;
  if (texts.length <= SORT_BATCH_SIZE) return texts.slice().sort();
  const middle = Math.floor(texts.length / 2);
  return yield* mergeSorted(
    yield* sortStrings(texts.slice(0, middle)),
    yield* sortStrings(texts.slice(middle)),
  );
}

/** The indexes of `keys` in the stable ascending order of the keys. */
export function* sortIndexes(keys: readonly string[]): SlicedTask<number[]> {
  // The null character sorts first, so the index only orders equal keys.
  const keysWithIndex = yield* mapInBatches(
    keys,
    SORT_BATCH_SIZE,
    (key, index) => `${key}\0${String(index).padStart(INDEX_DIGIT_COUNT, '0')}`,
  );
  return yield* mapInBatches(
    yield* sortStrings(keysWithIndex),
    SORT_BATCH_SIZE,
    text => Number(text.slice(-INDEX_DIGIT_COUNT)),
  );
}
