/** Shuffles with `random`, which gives numbers from 0 up to 1, so that a seed always gives the same order. */
export const shufflerFrom =
  (random: () => number) =>
  <Item>(items: readonly Item[]): Item[] =>
    items
      .map((item) => ({ item, at: random() }))
      .sort((a, b) => a.at - b.at)
      .map(({ item }) => item);
