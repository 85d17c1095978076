import type { Plan } from "sizing";
import { ROW_COLLECTIONS, type Change, type Data, type Settings } from "./data";
import { areEqual, hasFields } from "./equal";
import { byId, withReturned, type Identified } from "./lists";
import { plansIn } from "./plans";
import { Refusal } from "./refusal";

const isListOfRecords = (value: unknown): value is readonly Identified[] =>
  Array.isArray(value) && value.every((item) => hasFields(item) && item.id);

function revertedList(
  before: readonly Identified[],
  after: readonly Identified[],
  now: readonly Identified[],
): Identified[] {
  const [was, became] = [byId(before), byId(after)];
  const list = now.flatMap((record) => {
    const [old, changed] = [was.get(record.id), became.get(record.id)];
    if (!changed) return [record];
    if (old) return [reverted(old, changed, record) as Identified];
    if (!areEqual(changed, record)) throw new Refusal("changedSince");
    return [];
  });
  return withReturned(list, before, ({ id }) => !became.has(id));
}

/** Field by field: what the change set goes back, unless it has been set again since. */
function reverted(before: unknown, after: unknown, now: unknown): unknown {
  if (areEqual(before, after)) return now;
  if (areEqual(after, now)) return before;
  if (isListOfRecords(before) && isListOfRecords(after) && isListOfRecords(now))
    return revertedList(before, after, now);
  if (!hasFields(before) || !hasFields(after) || !hasFields(now)) return now;
  const fields = Object.entries(now).map(
    ([key, value]) => [key, reverted(before[key], after[key], value)] as const,
  );
  return Array.isArray(now)
    ? fields.map(([, value]) => value)
    : Object.fromEntries(fields);
}

const fedRowsIn = (plan?: Plan): Map<string, { feed: string }> =>
  byId(plan ? [...plan.system.blocks, ...plan.loads, ...plan.chargers] : []);

/** Whether a block or an inverter would go, and leave behind what has been put on it since. */
function removesFeedInUse(undone: Plan, now?: Plan, earlier?: Plan): boolean {
  const [has, had] = [fedRowsIn(undone), fedRowsIn(now)];
  // A charger goes on naming an inverter that was deleted, and may do so again.
  const atFirst = fedRowsIn(earlier);
  return [...has].some(
    ([id, { feed }]) =>
      had.has(feed) && !has.has(feed) && atFirst.get(id)?.feed !== feed,
  );
}

/**
 * Takes back the change from `before` to `after`, and keeps whatever was changed since.
 * `inForce` are the settings that applied before, for a change that was the first to store any.
 */
export function undoing(before: Data, after: Data, inForce?: Settings): Change {
  return (now) => {
    const needsFields =
      inForce &&
      after.settings.length > 0 &&
      !areEqual(after.settings, now.settings);
    const start = needsFields ? { ...before, settings: [inForce] } : before;
    const data = reverted(start, after, now) as Data;
    const [earlier, present, undone] = [
      plansIn(before),
      plansIn(now),
      plansIn(data),
    ];
    // A row cannot leave with an imported system that it was added to later.
    const isLeftBehind = ({ systemId }: { systemId: string }): boolean =>
      present.has(systemId) && !undone.has(systemId);
    if (
      ROW_COLLECTIONS.some((name) => data[name].some(isLeftBehind)) ||
      [...undone].some(([id, plan]) =>
        removesFeedInUse(plan, present.get(id), earlier.get(id)),
      )
    )
      throw new Refusal("changedSince");
    return data;
  };
}
