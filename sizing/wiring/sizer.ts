import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import { feedOfCharger, feedOfLoad, hasLead } from "sizing/model/feeds";
import type {
  Block,
  Cable,
  Charger,
  Load,
  Plan,
  Voltage,
} from "sizing/model/records";
import {
  leadCurrent,
  loadCurrent,
  sharedCurrent,
  supplyCurrent,
  type Current,
} from "./currents";
import {
  leadLimit,
  loadLimit,
  sharedLimit,
  supplyLimit,
  type Limit,
} from "./dropLimits";
import {
  AT_STARTER_BATTERY,
  type FuseRequirement,
  type FuseRequirements,
} from "./fuseRequirements";
import { givenWireOf, pickedFuseOf } from "./picks";
import type { CircuitResult, Upstream } from "./run";
import { sizeRun } from "./sizeRun";
import { treeOf, type Tree } from "./tree";

/** Sizes the runs of one plan as they are asked for, each after the cables that feed it. Null where there is no cable. */
export interface Sizer {
  tree: Tree;
  main(): CircuitResult | null;
  feeder(block: Block): CircuitResult | null;
  load(load: Load): CircuitResult;
  lead(charger: Charger): CircuitResult | null;
  supply(charger: Charger): CircuitResult | null;
}

/** Where a run starts. */
interface Source {
  voltage: Voltage;
  fuseRequirement: FuseRequirement;
  upstream: Upstream | null;
}

const isCritical = ({ circuitType }: Load): boolean =>
  circuitType === "critical";

/** A cable with a length and no size is taken to use up its whole limit. */
function upstreamAfter({
  run,
  dropPct,
  fuseA,
  fuseCount,
}: CircuitResult): Upstream {
  const ownPct = run.lengthOneWayM === null ? null : (dropPct ?? run.limitPct);
  const earlierPct = run.upstream?.dropPct ?? null;
  return {
    dropPct: ownPct === null ? earlierPct : ownPct + (earlierPct ?? 0),
    fuseA: fuseA === null ? null : fuseA * fuseCount,
    isBlock: run.subject.kind === "block",
  };
}

export function sizerFor(
  plan: Plan,
  requirements: FuseRequirements,
  components: readonly Component[],
): Sizer {
  const { system } = plan;
  const { voltage, blocks } = system;
  const tree = treeOf(plan);
  const atBank: Source = {
    voltage,
    fuseRequirement: requirements.atBank,
    upstream: null,
  };
  const feeds = new Map<
    string,
    { circuit: CircuitResult | null; source: Source }
  >();

  function size(
    subject: CableSubject,
    cable: Cable,
    source: Source,
    current: Current,
    limit: Limit,
    load?: Load,
  ): CircuitResult {
    const insulation = cable.insulation ?? system.insulation;
    // Field by field: without a JIT, spreading these three would double the time of a key.
    return sizeRun({
      voltage: source.voltage,
      fuseRequirement: source.fuseRequirement,
      upstream: source.upstream,
      currentA: current.currentA,
      basis: current.basis,
      dropCurrentA: current.dropCurrentA,
      chargeA: current.chargeA,
      limitPct: limit.limitPct,
      limitSource: limit.limitSource,
      chargeLimitPct: limit.chargeLimitPct,
      subject,
      standard: system.wireStandard,
      insulation,
      routing: cable.routing,
      engineSpace: cable.engineSpace,
      cables: cable.cables,
      lengthOneWayM: cable.lengthOneWayM,
      makerFuseA: cable.makerFuseA,
      isCritical: load !== undefined && isCritical(load),
      isMotor: load?.kind === "motor",
      isExposed: cable.engineSpace || system.vesselType === "boat",
      givenWire: givenWireOf(cable, insulation, components),
      pickedFuse: pickedFuseOf(cable, source.voltage, components),
    });
  }

  /** From the battery to a load: its own cable, a feeder and the main cable, as far as it has them. */
  function cablesTo({ feed }: Load): number {
    const block = blocks.find(({ id }) => id === feed);
    return block?.feed === "bus" ? 3 : 2;
  }

  function sizeShared(feed: string): CircuitResult | null {
    const { loads, chargers } = tree.behind(feed);
    if (loads.length + chargers.length === 0) return null;
    const block = blocks.find(({ id }) => id === feed);
    const cable = block ?? system.main;
    return size(
      block ? { kind: "block", id: feed } : { kind: "main" },
      cable,
      block ? sourceAt(block.feed) : atBank,
      sharedCurrent(loads, chargers, voltage),
      sharedLimit(
        cable,
        system,
        Math.max(0, ...loads.filter(isCritical).map(cablesTo)),
      ),
    );
  }

  function shared(feed: string): {
    circuit: CircuitResult | null;
    source: Source;
  } {
    const known = feeds.get(feed);
    if (known) return known;
    const circuit = sizeShared(feed);
    const source = {
      voltage,
      fuseRequirement: requirements.behindFuse,
      upstream: circuit && upstreamAfter(circuit),
    };
    feeds.set(feed, { circuit, source });
    return { circuit, source };
  }

  function sourceAt(feed: string): Source {
    return feed === "battery" ? atBank : shared(feed).source;
  }

  return {
    tree,
    main: () => shared("bus").circuit,
    feeder: ({ id }) => shared(id).circuit,
    load(load) {
      const source = sourceAt(feedOfLoad(plan, load));
      return size(
        { kind: "load", id: load.id },
        load,
        source,
        loadCurrent(load, tree.chargersOn(load.id), voltage),
        loadLimit(load, system, source.upstream?.dropPct ?? 0),
        load,
      );
    },
    lead(charger) {
      if (!hasLead(plan, charger)) return null;
      return size(
        { kind: "charger", id: charger.id },
        charger,
        sourceAt(feedOfCharger(plan, charger)),
        leadCurrent(charger),
        leadLimit(charger, system),
      );
    },
    supply(charger) {
      const { id, type, supply } = charger;
      if (type !== "dcdc" || !supply) return null;
      return size(
        { kind: "supply", id },
        supply,
        {
          voltage: supply.voltage,
          fuseRequirement: AT_STARTER_BATTERY,
          upstream: null,
        },
        supplyCurrent(charger, voltage, supply.voltage),
        supplyLimit(supply, system),
      );
    },
  };
}

export function circuitOf(
  sizer: Sizer,
  { system, loads, chargers }: Plan,
  { kind, id }: CableSubject,
): CircuitResult | null {
  const sizeOne = <Row extends { id: string }>(
    rows: readonly Row[],
    sizeRow: (row: Row) => CircuitResult | null,
  ): CircuitResult | null => {
    const row = rows.find((each) => each.id === id);
    return row ? sizeRow(row) : null;
  };
  if (kind === "main") return sizer.main();
  if (kind === "block") return sizeOne(system.blocks, sizer.feeder);
  if (kind === "load") return sizeOne(loads, sizer.load);
  return sizeOne(chargers, kind === "supply" ? sizer.supply : sizer.lead);
}
