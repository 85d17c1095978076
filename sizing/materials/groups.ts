export type Group<Item> = [Item, ...Item[]];

/** Items that agree in all their traits. Groups and their items keep their order. Hermes has no `Map.groupBy`. */
export function groupsOf<Item>(
  items: readonly Item[],
  traitsOf: (item: Item) => readonly unknown[],
): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = traitsOf(item).join("|");
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}
