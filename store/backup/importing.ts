import { randomUUID } from "expo-crypto";
import type { Plan } from "sizing";
import { ROW_COLLECTIONS, type Change, type Data } from "store/data";
import { withIds } from "store/newRecords";
import { dataOfAll, plansIn } from "store/plans";
import { copyNamer } from "utils/names";
import { contentText } from "./comparing";

/** A system of a file, beside what is on the device. */
export interface Arrival {
  /** Under the name that it gets if it is added or replaces. */
  plan: Plan;
  standing: "new" | "identical" | "differs";
  /** The device's system with the same id. */
  stored?: Plan;
  /** One with the same content under another id, as an earlier import keeps it. */
  copy?: Plan;
}

export interface ImportChoices {
  /** The ids of the differing systems that take the stored one's place. The others are kept beside it, once. */
  replaced: ReadonlySet<string>;
  takesSettings: boolean;
}

const named = (plan: Plan, name: string): Plan =>
  name === plan.system.name
    ? plan
    : { ...plan, system: { ...plan.system, name } };

export function arrivalsIn(file: Data, data: Data): Arrival[] {
  const [arriving, present] = [plansIn(file), plansIn(data)];
  const taken = new Set(data.systems.map(({ name }) => name));
  const nextName = copyNamer([...data.systems, ...file.systems]);
  // A copy keeps its original's time of creation, so the other systems need not be compared.
  const times = new Set(file.systems.map(({ createdAt }) => createdAt));
  const copies = new Map(
    [...present.values()]
      .filter(
        ({ system }) => times.has(system.createdAt) && !arriving.has(system.id),
      )
      .map((plan) => [contentText(plan), plan]),
  );

  return [...arriving.values()].map((plan): Arrival => {
    const { id, name } = plan.system;
    const stored = present.get(id);
    const copy = copies.size > 0 ? copies.get(contentText(plan)) : undefined;
    if (!stored && copy) return { plan, standing: "identical", copy };
    if (!stored)
      return {
        plan: named(plan, taken.has(name) ? nextName(name) : name),
        standing: "new",
      };
    // Where another system has the file's name, this one keeps its own.
    const ownName = taken.has(name) ? stored.system.name : name;
    return ownName === stored.system.name &&
      contentText(stored) === contentText(plan)
      ? { plan, standing: "identical", stored }
      : { plan: named(plan, ownName), standing: "differs", stored, copy };
  });
}

const rowsOf = (holder: Plan | Data): { id: string; systemId: string }[] =>
  ROW_COLLECTIONS.flatMap<{ id: string; systemId: string }>(
    (name) => holder[name],
  );

function withNewRowIds(plan: Plan): Plan {
  const ids = [plan.system.id];
  return withIds(plan, () => ids.pop() ?? randomUUID());
}

/** Adds a file's systems, and overwrites only those that were chosen. */
export function importing(file: Data, choices: ImportChoices): Change {
  return (data) => {
    const arrivals = arrivalsIn(file, data);
    const owners = new Map(rowsOf(data).map((row) => [row.id, row.systemId]));
    const nextName = copyNamer([
      ...data.systems,
      ...arrivals.map(({ plan }) => plan.system),
    ]);
    // A replaced system keeps its place in the list.
    const plans = plansIn(data);
    const put = (plan: Plan): unknown => plans.set(plan.system.id, plan);

    for (const { plan, standing, copy } of arrivals) {
      const { id, name } = plan.system;
      if (standing === "identical") continue;
      if (standing === "new" || choices.replaced.has(id)) {
        // A system that was copied in a text editor may still carry the other one's row ids.
        const clashes = rowsOf(plan).some(
          (row) => (owners.get(row.id) ?? id) !== id,
        );
        put(clashes ? withNewRowIds(plan) : plan);
      } else if (!copy) put(withIds(named(plan, nextName(name)), randomUUID));
    }
    const takesSettings = choices.takesSettings && file.settings.length > 0;
    return {
      ...dataOfAll([...plans.values()]),
      settings: (takesSettings ? file : data).settings,
    };
  };
}
