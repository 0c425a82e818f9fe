/** Swaps an item with the one before it (-1) or after it (1). */
export function shifted<Item>(items: readonly Item[], index: number, by: -1 | 1): Item[] {
  const moved = [...items];
  moved.splice(Math.max(0, index + by), 0, ...moved.splice(index, 1));
  return moved;
}
