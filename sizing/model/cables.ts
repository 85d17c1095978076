import type { Cable, Load, Plan } from "./records";

/** Names one cable of a plan. A supply and an array go by their charger's id. */
export type CableSubject =
  | { kind: "load" | "block" | "charger" | "supply" | "array"; id: string }
  | { kind: "main"; id?: undefined };

/** `feed` is for a load, a block or a charger, and `madeForV` for a load. */
export interface CableEdit {
  subject: CableSubject;
  changes: Partial<Cable & Pick<Load, "feed" | "madeForV">>;
}

function withEdit(plan: Plan, { subject, changes }: CableEdit): Plan {
  const { system, loads, chargers } = plan;
  const edited = <Row extends { id: string }>(rows: readonly Row[]): Row[] =>
    rows.map((row) => (row.id === subject.id ? { ...row, ...changes } : row));
  const { kind } = subject;
  switch (kind) {
    case "main":
      return {
        ...plan,
        system: { ...system, main: { ...system.main, ...changes } },
      };
    case "block":
      return { ...plan, system: { ...system, blocks: edited(system.blocks) } };
    case "load":
      return { ...plan, loads: edited(loads) };
    case "charger":
      return { ...plan, chargers: edited(chargers) };
    case "supply":
    case "array":
      return {
        ...plan,
        chargers: chargers.map((charger) => {
          const source = charger.id === subject.id && charger[kind];
          return source
            ? { ...charger, [kind]: { ...source, ...changes } }
            : charger;
        }),
      };
  }
}

export function withEdits(plan: Plan, edits: readonly CableEdit[]): Plan {
  return edits.reduce(withEdit, plan);
}
