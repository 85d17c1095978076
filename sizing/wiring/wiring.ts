import { exceeds } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import type { Finding } from "sizing/findings";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import {
  networkOf,
  nodeOf,
  nodesBelow,
  type NetworkNode,
} from "sizing/network/network";
import type { ArrayFigures } from "sizing/solar/array";
import { totalLimitOf } from "./dropLimits";
import { requirementAtBank } from "./fuseRequirements";
import { sizeBankWiring, type BankWiring } from "./links";
import type { CircuitResult } from "./run";
import { sizerFor, type Sizer } from "./sizer";

/** A run in its place in the network. */
export interface Branch {
  node: NetworkNode;
  subject: CableSubject;
  /** The node's `feed`. */
  parent: string;
  /** Null where the node has no cable. */
  circuit: CircuitResult | null;
}

type ById = Record<string, CircuitResult>;

export interface Wiring extends BankWiring {
  /** In the network's order. */
  runs: Branch[];
  /** Null where nothing hangs on the bus. */
  main: CircuitResult | null;
  circuits: ById;
  feeders: ById;
  chargerLeads: ById;
  supplies: ById;
  arrays: Record<string, CircuitResult & ArrayFigures>;
  findings: Finding[];
}

type Circuits = Omit<Wiring, keyof BankWiring>;

const LIST_OF = {
  load: "circuits",
  block: "feeders",
  charger: "chargerLeads",
  supply: "supplies",
  array: "arrays",
} as const;

export function circuitOf(
  wiring: Circuits,
  { kind, id }: CableSubject,
): CircuitResult | null {
  return kind === "main" ? wiring.main : (wiring[LIST_OF[kind]][id] ?? null);
}

/** A load is not blamed for a thin cable before it, so that cable's warning names it. */
function loadsSuffering(node: NetworkNode, size: Sizer): string[] {
  return nodesBelow(node).flatMap((each) => {
    const circuit = each.converters[0] === node.converters[0] && size(each);
    return each.kind === "load" &&
      circuit &&
      exceeds(circuit.totalDropPct ?? 0, totalLimitOf(circuit.run))
      ? each.cable.name
      : [];
  });
}

function sizeNaming(node: NetworkNode, size: Sizer): CircuitResult | null {
  const circuit = size(node);
  for (const found of circuit?.findings ?? [])
    if (found.code === "dropExceeded")
      found.loadNames = loadsSuffering(node, size);
  return circuit;
}

export type RunSizer = (subject: CableSubject) => CircuitResult | null;

/** Gives single runs as `sizeWiring` does, and sizes only what they depend on. */
export function runSizerFor(
  plan: Plan,
  bank: Bank,
  components: readonly Component[],
): RunSizer {
  const size = sizerFor(plan, bank, components);
  return (subject) => {
    const node = nodeOf(plan, subject);
    return node ? sizeNaming(node, size) : null;
  };
}

export function sizeWiring(
  plan: Plan,
  bank: Bank,
  components: readonly Component[],
): Wiring {
  const size = sizerFor(plan, bank, components);
  const sized: Circuits = {
    runs: [],
    main: null,
    circuits: {},
    feeders: {},
    chargerLeads: {},
    supplies: {},
    arrays: {},
  };
  const findings: Finding[] = [];
  for (const node of networkOf(plan).nodes) {
    const { subject } = node;
    const circuit = sizeNaming(node, size);
    if (circuit || node.kind !== "main")
      sized.runs.push({ node, subject, parent: node.feed, circuit });
    if (!circuit) continue;
    findings.push(...circuit.findings);
    const { basis } = circuit.run;
    if (subject.kind === "main") sized.main = circuit;
    else
      sized[LIST_OF[subject.kind]][subject.id] =
        basis.kind === "array" ? { ...circuit, ...basis.figures } : circuit;
  }
  const between = sizeBankWiring(
    plan,
    bank.rows,
    requirementAtBank(plan, bank, components),
    sized.circuits,
    networkOf(plan).roots.flatMap((node) => size(node) ?? []),
  );
  return { ...sized, ...between, findings: [...findings, ...between.findings] };
}
