import type { Cable, Plan } from "./records";

/** Names one cable of a plan. A supply goes by its charger's id. */
export type CableSubject =
  | { kind: "load" | "block" | "charger" | "supply"; id: string }
  | { kind: "main"; id?: undefined };

/** `feed` is for a load, a block or a charger. */
export interface CableEdit {
  subject: CableSubject;
  changes: Partial<Cable & { feed: string }>;
}

function withEdit(plan: Plan, { subject, changes }: CableEdit): Plan {
  const { system, loads, chargers } = plan;
  const edited = <Row extends { id: string }>(rows: readonly Row[]): Row[] =>
    rows.map((row) => (row.id === subject.id ? { ...row, ...changes } : row));
  switch (subject.kind) {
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
      return {
        ...plan,
        chargers: chargers.map((charger) =>
          charger.id === subject.id && charger.supply
            ? { ...charger, supply: { ...charger.supply, ...changes } }
            : charger,
        ),
      };
  }
}

export function withEdits(plan: Plan, edits: readonly CableEdit[]): Plan {
  return edits.reduce(withEdit, plan);
}
