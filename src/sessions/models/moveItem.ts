/** Returns `items` itself if either index is out of bounds or both are equal. */
export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const item = items[fromIndex];
  if (item === undefined || !(toIndex in items) || fromIndex === toIndex) {
    return items;
  }
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, item);
  return movedItems;
}
