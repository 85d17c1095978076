import { getOrCompute, type Plan, type Subject } from "sizing";
import { COLLECTIONS } from "store/data";
import { areEqual } from "store/equal";
import { byId, type Identified } from "store/lists";
import { withIds } from "store/newRecords";
import { compactText } from "store/persistence/compact";
import { dataOf } from "store/plans";

const contents = new WeakMap<Plan, string>();

/** A plan without its name, ids, date of change and currents. A copy that an import kept has the same text. */
export function contentText(plan: Plan): string {
  return getOrCompute(contents, plan, () => {
    let count = 0;
    const system = { ...plan.system, name: "", updatedAt: "" };
    const loads = plan.loads.map((load) => ({ ...load, currentA: 0 }));
    const data = dataOf(
      withIds({ ...plan, system, loads }, () => String(count++)),
    );
    return COLLECTIONS.flatMap((name) =>
      data[name].map((record) => compactText(name, record)),
    ).join();
  });
}

export type Differences = Record<"added" | "changed" | "removed", Subject[]>;

/** Everything in a plan that has a name, with what the user entered for it. */
function partsOf(
  plan: Plan,
): (Identified & { subject: Subject; fields: object })[] {
  const { blocks, main, ...system } = plan.system;
  const rows = (
    kind: "block" | "load" | "battery" | "charger",
    list: readonly Identified[],
  ): ReturnType<typeof partsOf> =>
    list.map((row) => ({
      id: `${kind} ${row.id}`,
      subject: { kind, id: row.id },
      fields: { ...row, currentA: 0 },
    }));
  return [
    {
      id: "system",
      subject: { kind: "system" },
      fields: { ...system, name: "", updatedAt: "" },
    },
    { id: "main", subject: { kind: "main" }, fields: main },
    ...rows("block", blocks),
    ...rows("load", plan.loads),
    ...rows("battery", plan.batteries),
    ...rows("charger", plan.chargers),
  ];
}

/** What it takes to turn one state of a system into another, its name aside. */
export function differencesBetween(from: Plan, to: Plan): Differences {
  const [was, is] = [byId(partsOf(from)), byId(partsOf(to))];
  const found: Differences = { added: [], changed: [], removed: [] };
  for (const [id, { subject, fields }] of is) {
    const old = was.get(id);
    if (!old) found.added.push(subject);
    else if (!areEqual(old.fields, fields)) found.changed.push(subject);
  }
  for (const [id, { subject }] of was)
    if (!is.has(id)) found.removed.push(subject);
  return found;
}
