import { groupBy } from "sizing/groupBy";
import type {
  Block,
  Cable,
  Charger,
  Load,
  Plan,
  SolarArray,
  Supply,
} from "./records";

/** Names one cable of a plan. A supply and an array go by their charger's id. */
export type CableSubject =
  | { kind: "load" | "block" | "charger" | "supply" | "array"; id: string }
  | { kind: "main"; id?: undefined };

/** `changes` holds fields of the subject's own record. */
export interface CableEdit {
  subject: CableSubject;
  changes: Partial<Block & Load & Charger & Supply & SolarArray>;
}

export function isInstalled({
  installed,
  ownFuseA,
}: Pick<Cable, "installed" | "ownFuseA">): boolean {
  return installed || ownFuseA !== null;
}

/** A record that no edit names stays the same object. Of two edits of one field the later wins. */
export function withEdits(plan: Plan, edits: readonly CableEdit[]): Plan {
  const byId = groupBy(edits, ({ subject }) => subject.id ?? "");
  const edited = <Row extends Cable | null>(
    row: Row,
    kind: CableSubject["kind"],
    id = "",
  ): Row =>
    (byId.get(id) ?? []).reduce(
      (result, { subject, changes }) =>
        result && subject.kind === kind ? { ...result, ...changes } : result,
      row,
    );
  const { system } = plan;
  const main = edited(system.main, "main");
  const blocks = system.blocks.map((block) => edited(block, "block", block.id));
  const isSystemSame =
    main === system.main &&
    blocks.every((block, index) => block === system.blocks[index]);
  return {
    ...plan,
    system: isSystemSame ? system : { ...system, main, blocks },
    loads: plan.loads.map((load) => edited(load, "load", load.id)),
    chargers: plan.chargers.map((charger) => {
      const { id } = charger;
      if (!byId.has(id)) return charger;
      const own = edited(charger, "charger", id);
      return {
        ...own,
        supply: edited(own.supply, "supply", id),
        array: edited(own.array, "array", id),
      };
    }),
  };
}
