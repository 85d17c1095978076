import type { Bank } from "sizing/bank/bank";
import type { Finding } from "sizing/findings";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import { networkOf, type NetworkNode } from "sizing/network/network";
import { fuseRequirementsOf } from "./fuseRequirements";
import { sizeBankWiring, type BankWiring } from "./links";
import type { CircuitResult } from "./run";
import { sizerFor } from "./sizer";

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
  arrays: ById;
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

export function sizeWiring(
  plan: Plan,
  bank: Bank,
  components: readonly Component[],
): Wiring {
  const requirements = fuseRequirementsOf(plan, bank, components);
  const size = sizerFor(plan, requirements, components);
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
    const circuit = size(node);
    if (circuit || node.kind !== "main")
      sized.runs.push({ node, subject, parent: node.feed, circuit });
    if (!circuit) continue;
    findings.push(...circuit.findings);
    if (subject.kind === "main") sized.main = circuit;
    else sized[LIST_OF[subject.kind]][subject.id] = circuit;
  }
  const between = sizeBankWiring(
    plan,
    bank.rows,
    requirements.atBank,
    sized.circuits,
    networkOf(plan).roots.flatMap((node) => size(node) ?? []),
  );
  return { ...sized, ...between, findings: [...findings, ...between.findings] };
}
