import { exceeds, sum } from "sizing/arithmetic";
import { CRITICAL_DROP_PCT } from "./drop";
import { currentOf } from "sizing/bank/energy";
import { finding, type Finding, type Subject } from "sizing/findings";
import type { FuseRequirement } from "./fuseChoice";
import type { Category, Component } from "sizing/model/component";
import type { Load, Plan, System } from "sizing/model/records";
import type { CircuitResult, Run } from "./run";
import { sizeRun } from "./sizeRun";

export interface Wiring {
  circuits: Record<string, CircuitResult>;
  /** Null where no circuit hangs on the bus. */
  main: CircuitResult | null;
  chargerLeads: Record<string, CircuitResult>;
}

type Limit = Pick<Run, "limitPct" | "limitSource">;

/** A run with normal routing, no length and nothing picked. */
function plainRun(
  system: System,
  subject: Subject,
  currentA: number,
  fuseRequirement: FuseRequirement,
): Run {
  return {
    subject,
    currentA,
    fuseRequirement,
    voltage: system.voltage,
    standard: system.wireStandard,
    insulation: system.insulation,
    routing: "normal",
    engineSpace: false,
    lengthOneWayM: null,
    limitPct: system.defaultDropPct,
    limitSource: "system",
    isCritical: false,
    upstreamDropPct: null,
    makerFuseA: null,
    pickedWire: null,
    pickedFuse: null,
  };
}

function cappedLimit(
  system: System,
  capPct: number,
  limitSource: Run["limitSource"],
): Limit {
  return capPct < system.defaultDropPct
    ? { limitPct: capPct, limitSource }
    : { limitPct: system.defaultDropPct, limitSource: "system" };
}

function limitOf(
  load: Load,
  system: System,
  upstreamDropPct: number | null,
): Limit {
  if (load.dropLimitPct !== null)
    return { limitPct: load.dropLimitPct, limitSource: "override" };
  const capPct =
    load.circuitType === "critical"
      ? CRITICAL_DROP_PCT - (upstreamDropPct ?? 0)
      : Infinity;
  return cappedLimit(system, capPct, "critical");
}

function sizeMain(
  system: System,
  onBus: readonly Load[],
  fuseRequirement: FuseRequirement,
): CircuitResult | null {
  if (onBus.length === 0) return null;
  const currentA = sum(onBus, (load) => currentOf(load, system.voltage));
  const { lengthOneWayM, routing, engineSpace } = system.main;
  return sizeRun({
    ...plainRun(system, { kind: "main" }, currentA, fuseRequirement),
    lengthOneWayM,
    routing,
    engineSpace,
    // A critical load keeps the other half for its own circuit.
    ...(onBus.some((load) => load.circuitType === "critical")
      ? cappedLimit(system, CRITICAL_DROP_PCT / 2, "mainCritical")
      : cappedLimit(system, CRITICAL_DROP_PCT, "main")),
  });
}

function branchesAboveMain(
  mainFuseA: number,
  onBus: readonly Load[],
  circuits: Wiring["circuits"],
): Finding[] {
  return onBus.flatMap(({ id }) => {
    const fuseA = circuits[id]?.fuseA ?? 0;
    return exceeds(fuseA, mainFuseA)
      ? [finding("mainBelowBranch", { kind: "load", id }, { mainFuseA, fuseA })]
      : [];
  });
}

export function sizeWiring(
  { system, loads, chargers }: Plan,
  duties: { bus: FuseRequirement; battery: FuseRequirement },
  components: readonly Component[],
): Wiring {
  const picked = (
    id: string | null,
    ...categories: Category[]
  ): Component | null =>
    id === null
      ? null
      : (components.find(
          (part) => part.id === id && categories.includes(part.category),
        ) ?? null);

  const wired = loads.filter((load) => load.kind !== "appliance");
  const onBus = wired.filter((load) => load.feed !== "battery");
  const main = sizeMain(system, onBus, duties.battery);

  const circuits: Wiring["circuits"] = {};
  for (const load of wired) {
    const upstreamDropPct =
      load.feed === "battery" ? null : (main?.dropPct ?? null);
    const { limitPct, limitSource } = limitOf(load, system, upstreamDropPct);
    circuits[load.id] = sizeRun({
      subject: { kind: "load", id: load.id },
      currentA: currentOf(load, system.voltage),
      fuseRequirement: load.feed === "battery" ? duties.battery : duties.bus,
      voltage: system.voltage,
      standard: system.wireStandard,
      insulation: system.insulation,
      routing: load.routing,
      engineSpace: load.engineSpace,
      lengthOneWayM: load.lengthOneWayM,
      limitPct,
      limitSource,
      isCritical: load.circuitType === "critical",
      upstreamDropPct,
      makerFuseA: load.makerFuseA,
      pickedWire: picked(load.wireComponentId, "wire"),
      pickedFuse: picked(load.fuseComponentId, "fuse", "breaker"),
    });
  }
  if (main?.chosenSize)
    main.findings.push(...branchesAboveMain(main.fuseA, onBus, circuits));

  const chargerLeads: Wiring["chargerLeads"] = {};
  for (const { id, outputA } of chargers) {
    chargerLeads[id] = sizeRun(
      plainRun(system, { kind: "charger", id }, outputA, duties.battery),
    );
  }
  return { circuits, main, chargerLeads };
}
