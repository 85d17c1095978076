export type Group<Item> = [Item, ...Item[]];

/** Hermes has no `Map.groupBy`. Groups and their items keep their order. */
export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, Group<Item>> {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Items that agree in all their traits. */
export function groupsOf<Item>(
  items: readonly Item[],
  traitsOf: (item: Item) => readonly unknown[],
): Group<Item>[] {
  return [...groupBy(items, (item) => traitsOf(item).join("|")).values()];
}
