import { sum } from "sizing";
import {
  COLLECTIONS,
  isRowCollection,
  type Collection,
  type Data,
} from "store/data";
import { areEqual, holdSame } from "store/equal";
import { Refusal } from "store/refusal";
import { idOf } from "./format";
import { journalText, touchedSystems } from "./journal";
import type { Write } from "./keyWriter";
import { rewriteKey, textFor, type OpenStore } from "./openStore";
import { writeAllOrNone } from "./transaction";
import { setUnreadableAside } from "./unreadable";

const differOnlyInDates = (before: Data, after: Data): boolean =>
  before.systems.length === after.systems.length &&
  after.systems.every((system, index) => {
    const old = before.systems[index];
    return (
      old === system ||
      areEqual({ ...old, updatedAt: system.updatedAt }, system)
    );
  });

/**
 * Whether a change counts only once this key is written. A system's date and the rows of a deleted system
 * can follow later, so that saving a load and deleting a system each take one write and no journal.
 */
function mustWrite(name: Collection, before: Data, after: Data): boolean {
  if (name === "systems") return !differOnlyInDates(before, after);
  const kept = new Set(after.systems.map(({ id }) => id));
  return touchedSystems(before[name], after[name]).some(
    (id) => kept.has(id) || !isRowCollection(name),
  );
}

function addsTo(name: Collection, before: Data, after: Data): boolean {
  const known = new Set(before[name].map(idOf));
  return after[name].some((record) => !known.has(idOf(record)));
}

/** Measured in today's format: an unmigrated key shrinks with any write, even one that adds to it. */
function onlyShrinks(
  store: OpenStore,
  names: Collection[],
  after: Data,
): boolean {
  const sizeOf = (data: Data): number =>
    sum(names, (name) => textFor(store, name, data).length);
  return (
    !names.some((name) => addsTo(name, store.data, after)) &&
    sizeOf(after) < sizeOf(store.data)
  );
}

/** Stores the step from what is shown to `after`, whole or not at all. */
export async function saveData(store: OpenStore, after: Data): Promise<void> {
  const { writer, damagedKeys, staleKeys, data: before } = store;
  const changed = COLLECTIONS.filter(
    (name) => !holdSame(before[name], after[name]),
  );
  const needed = changed.filter((name) => mustWrite(name, before, after));
  const names = needed.length > 1 ? changed : needed;
  // A system that comes back must not find the rows of its earlier self.
  const cleanedFirst = addsTo("systems", before, after) ? [...staleKeys] : [];

  await writer.finishReverts();
  if ([...names, ...cleanedFirst].some((name) => damagedKeys.has(name)))
    await setUnreadableAside(store).catch(() => {
      throw new Refusal("unreadableInTheWay");
    });
  for (const name of cleanedFirst) await rewriteKey(store, name);

  const writes = names.map((name): Write => [
    name,
    textFor(store, name, after),
  ]);
  if (writes.length > 1)
    await writeAllOrNone(writer, writes, journalText(before, after), () =>
      onlyShrinks(store, names, after),
    );
  else for (const write of writes) await writer.write(...write);

  store.data = after;
  for (const name of changed)
    if (names.includes(name)) staleKeys.delete(name);
    else staleKeys.add(name);
}
