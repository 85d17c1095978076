import {
  isSharedCable,
  type Block,
  type CircuitResult,
  type Evaluation,
  type Load,
  type Plan,
} from "sizing";

export type Group = "bus" | "battery" | "mains";

export type LoadRow = { key: string } & (
  | { kind: "heading"; group: Group }
  | { kind: "shared"; block?: Block; circuit: CircuitResult | null }
  | {
      kind: "load";
      load: Load;
      circuit: CircuitResult | null;
      isOnBlock: boolean;
    }
);

/** The installation as it is wired. While everything hangs on the bus, it needs no heading. */
export function loadRowsOf(
  { system, loads }: Plan,
  { runs }: Evaluation,
): LoadRow[] {
  const loadsById = new Map(loads.map((load) => [load.id, load]));
  const rows: LoadRow[] = [];
  let lastGroup: Group | null = null;

  function addLoad(
    load: Load,
    circuit: CircuitResult | null,
    group: Group | null,
  ): void {
    if (group && group !== lastGroup)
      rows.push({ key: group, kind: "heading", group });
    lastGroup = group;
    rows.push({ key: load.id, kind: "load", load, circuit, isOnBlock: !group });
  }

  for (const { subject, parent, circuit } of runs) {
    const load = subject.kind === "load" && loadsById.get(subject.id);
    if (load)
      addLoad(
        load,
        circuit,
        parent === "bus" || parent === "battery" ? parent : null,
      );
    else if (isSharedCable(subject)) {
      const block = system.blocks.find(({ id }) => id === subject.id);
      rows.push({ key: subject.id ?? "main", kind: "shared", block, circuit });
    }
  }
  for (const load of loads)
    if (load.kind === "appliance") addLoad(load, null, "mains");

  const isPlain =
    system.blocks.length === 0 &&
    !rows.some(({ key }) => key === "battery" || key === "mains");
  return isPlain ? rows.filter(({ kind }) => kind !== "heading") : rows;
}
