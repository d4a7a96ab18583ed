import type { SlicedTask } from '../../utils/timeSlices';

/**
 * Calls `processRange` for each `batchSize` indexes from `start` up to `end`,
 * and yields between the calls. The hot loop thus stays in a plain function,
 * which Hermes runs faster than a generator.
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
