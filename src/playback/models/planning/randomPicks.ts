import type { Random } from '../../../utils/seededRandom';

export function pickItem<Item>(
  items: readonly Item[],
  random: Random,
): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

/** At most `maxCount` random `items`, each once, in random order. */
export function pickItems<Item>(
  items: readonly Item[],
  maxCount: number,
  random: Random,
): Item[] {
  const remainingItems = items.slice();
  return items
    .slice(0, maxCount)
    .flatMap(() =>
      remainingItems.splice(Math.floor(random() * remainingItems.length), 1),
    );
}
