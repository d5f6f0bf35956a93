/** Files each item under all of its keys, and returns the look-up. */
export const indexBy = <Item>(items: readonly Item[], keysOf: (item: Item) => string[]) => {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return (key: string): Item[] => groups.get(key) ?? [];
};

/** The first of the items with the highest score. */
export const bestBy = <Item>(items: readonly Item[], scoreOf: (item: Item) => number) => {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
};

/** By code unit, which is the order that the search relies on. */
export const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
