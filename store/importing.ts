import { randomUUID } from "expo-crypto";
import { groupBy, type Plan } from "sizing";
import { copyName } from "utils/names";
import { ROW_COLLECTIONS, type Change, type Data } from "./data";
import { areEqual } from "./equal";
import { withIds } from "./newRecords";
import { plansIn } from "./plans";

/** A system of a file, beside what is on the device. */
export type Arrival =
  | { plan: Plan; standing: "new" | "identical" }
  | { plan: Plan; standing: "differs"; stored: Plan };

export interface ImportChoices {
  /** The ids of the differing systems that take the stored one's place. The others are kept beside it. */
  replaced: ReadonlySet<string>;
  takesSettings: boolean;
}

const essences = new WeakMap<Plan, Plan>();

/** What the user entered, without the name, ids and what is derived. */
function essenceOf(plan: Plan): Plan {
  let count = 0;
  const essence =
    essences.get(plan) ??
    withIds(
      {
        ...plan,
        system: { ...plan.system, name: "", updatedAt: "" },
        loads: plan.loads.map((load) => ({ ...load, currentA: 0 })),
      },
      () => String(count++),
    );
  essences.set(plan, essence);
  return essence;
}

export function arrivalsIn(file: Data, data: Data): Arrival[] {
  const plans = plansIn(data);
  // A copy that an earlier import kept has another id and name, and the same time of creation.
  const kin = groupBy([...plans.values()], ({ system }) => system.createdAt);
  return [...plansIn(file).values()].map((plan): Arrival => {
    const stored = plans.get(plan.system.id);
    if (!stored) return { plan, standing: "new" };
    const isThere = kin
      .get(plan.system.createdAt)
      ?.some(
        (other) =>
          (other !== stored || other.system.name === plan.system.name) &&
          areEqual(essenceOf(other), essenceOf(plan)),
      );
    return isThere
      ? { plan, standing: "identical" }
      : { plan, standing: "differs", stored };
  });
}

const rowsOf = (
  holder: Pick<Plan, "loads" | "batteries" | "chargers">,
): { id: string; systemId: string }[] =>
  ROW_COLLECTIONS.flatMap<{ id: string; systemId: string }>(
    (name) => holder[name],
  );

function withNewRowIds(plan: Plan): Plan {
  const ids = [plan.system.id];
  return withIds(plan, () => ids.pop() ?? randomUUID());
}

/** Adds a file's systems, and overwrites only those that were chosen. */
export function importing(file: Data, choices: ImportChoices): Change {
  const change: Change = (data) => {
    const owners = new Map(rowsOf(data).map((row) => [row.id, row.systemId]));
    const named: { name: string }[] = [...data.systems, ...file.systems];

    function beside(plan: Plan): Plan {
      const name = copyName(plan.system.name, named);
      named.push({ name });
      return withIds({ ...plan, system: { ...plan.system, name } }, randomUUID);
    }

    const incoming = arrivalsIn(file, data).flatMap(({ plan, standing }) => {
      const { id } = plan.system;
      if (standing === "identical") return [];
      if (standing === "differs" && !choices.replaced.has(id))
        return [beside(plan)];
      // A system that was copied in a text editor may still carry the other one's row ids.
      const clashes = rowsOf(plan).some(
        (row) => (owners.get(row.id) ?? id) !== id,
      );
      return [clashes ? withNewRowIds(plan) : plan];
    });

    // A replaced system keeps its place in the list.
    const plans = plansIn(data);
    for (const plan of incoming) plans.set(plan.system.id, plan);
    const all = [...plans.values()];
    return {
      systems: all.map((plan) => plan.system),
      loads: all.flatMap((plan) => plan.loads),
      batteries: all.flatMap((plan) => plan.batteries),
      chargers: all.flatMap((plan) => plan.chargers),
      settings:
        choices.takesSettings && file.settings.length > 0
          ? file.settings
          : data.settings,
    };
  };
  change.restores = true;
  return change;
}
