/** What a form changed. Writing only this keeps a form that has gone stale from putting old values back. */
export const changedFields = <Values extends object>(before: Values, after: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => before[field as keyof Values] !== value),
  ) as Partial<Values>;

export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** In the order that each key first comes. Hermes lacks `Map.groupBy`. */
export function groupedBy<Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

export const sumOf = (numbers: readonly number[]): number => numbers.reduce((sum, each) => sum + each, 0);

/** Swaps an item with the one before it (-1) or after it (1). */
export function shifted<Item>(items: readonly Item[], index: number, by: -1 | 1): Item[] {
  const moved = [...items];
  moved.splice(Math.max(0, index + by), 0, ...moved.splice(index, 1));
  return moved;
}

/** For stored data, where a position that holds nothing is damage. */
export function itemAt<Item>(items: readonly Item[], position: number): Item {
  const item = items[position];
  if (item === undefined) throw new Error('It refers to something that is missing.');
  return item;
}
