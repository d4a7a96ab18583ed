/** The first of `items` for each key, in order. */
export function selectDistinct<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const seenKeys = new Set<string>();
  return items.filter(item => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}
