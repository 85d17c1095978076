export interface Identified {
  id: string;
}

export const byId = <Item extends Identified>(
  list: readonly Item[],
): Map<string, Item> => new Map(list.map((item) => [item.id, item]));

/** Puts records of `earlier` that `list` lacks back into it, each behind the nearest one that stood before it. */
export function withReturned<Item extends Identified>(
  list: readonly Item[],
  earlier: readonly Item[],
  returns: (item: Item) => boolean,
): Item[] {
  const first: Item[] = [];
  const groups = new Map(list.map((item) => [item.id, [item]]));
  let group = first;
  for (const item of earlier) {
    group = groups.get(item.id) ?? group;
    if (!groups.has(item.id) && returns(item)) group.push(item);
  }
  return [first, ...groups.values()].flat();
}
