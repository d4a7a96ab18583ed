import type { SlicedTask } from '../../utils/timeSlices';

/**
 * Calls `processRange` for each `batchSize` indexes from `start` up to `end`,
 * and yields between the calls. The inner loop thus stays in a plain function,
 * which runs faster than a generator.
 */
export function* processInBatches(
  start: number,
  end: number,
  batchSize: number,
  processRange: (batchStart: number, batchEnd: number) => void,
): SlicedTask<void> {
  for (let index = start; index < end; index += batchSize) {
    if (index > start) yield;
    processRange(index, Math.min(index + batchSize, end));
  }
}

/** Calls `processItem` for each of `items`, and yields after each `batchSize`. */
export function forEachInBatches<Item>(
  items: ArrayLike<Item>,
  batchSize: number,
  processItem: (item: Item, index: number) => void,
): SlicedTask<void> {
  return processInBatches(0, items.length, batchSize, (start, end) => {
    for (let index = start; index < end; index += 1) {
      processItem(items[index] as Item, index);
    }
  });
}

/** As `items.map(mapItem)`, but yields after each `batchSize` items. */
export function* mapInBatches<Item, Result>(
  items: ArrayLike<Item>,
  batchSize: number,
  mapItem: (item: Item, index: number) => Result,
): SlicedTask<Result[]> {
  const results = new Array<Result>(items.length);
  yield* processInBatches(0, items.length, batchSize, (start, end) => {
    for (let index = start; index < end; index += 1) {
      results[index] = mapItem(items[index] as Item, index);
    }
  });
  return results;
}
