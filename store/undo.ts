import { ROW_COLLECTIONS, type Change, type Data, type Settings } from "./data";
import { areEqual, hasFields } from "./equal";
import { Refusal } from "./refusal";
import { upholdRules } from "./rules";

type Listed = { id: string };

const isListOfRecords = (value: unknown): value is readonly Listed[] =>
  Array.isArray(value) && value.every((item) => hasFields(item) && item.id);

const byId = (list: readonly Listed[]): Map<string, Listed> =>
  new Map(list.map((record) => [record.id, record]));

function revertedList(
  before: readonly Listed[],
  after: readonly Listed[],
  now: readonly Listed[],
): Listed[] {
  const [was, became, is] = [byId(before), byId(after), byId(now)];
  const list = now.flatMap((record) => {
    const [old, changed] = [was.get(record.id), became.get(record.id)];
    if (!changed) return [record];
    if (old) return [reverted(old, changed, record) as Listed];
    if (!areEqual(changed, record)) throw new Refusal("changedSince");
    return [];
  });
  // A deleted record returns behind the nearest one that stood before it.
  let previous: string | undefined;
  for (const record of before) {
    const returns = !became.has(record.id) && !is.has(record.id);
    if (returns)
      list.splice(list.findIndex(({ id }) => id === previous) + 1, 0, record);
    if (returns || is.has(record.id)) previous = record.id;
  }
  return list;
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
    const data = reverted(start, upholdRules(before, after, true), now) as Data;
    const systemIds = new Set(data.systems.map(({ id }) => id));
    const presentIds = new Set(now.systems.map(({ id }) => id));
    const isOrphan = (row: { systemId: string }): boolean =>
      !systemIds.has(row.systemId);
    // A row cannot return to a system that is gone, nor leave with an imported one that it was added to later.
    const orphan = ROW_COLLECTIONS.flatMap(
      (name): readonly { systemId: string }[] => data[name],
    ).find(isOrphan);
    if (orphan)
      throw new Refusal(
        presentIds.has(orphan.systemId) ? "changedSince" : "systemGone",
      );
    return data;
  };
}
