import type { Bank } from "sizing/bank/bank";
import type { Finding } from "sizing/findings";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import { fuseRequirementsOf } from "./fuseRequirements";
import { sizeBankWiring, type BankWiring } from "./links";
import type { CircuitResult } from "./run";
import { sizerFor, type Sizer } from "./sizer";

/** A run in its place in the installation. */
export interface Branch {
  subject: CableSubject;
  /** "battery", "bus", or the id of a block, of a supply's charger, or of the inverter whose cable a charger shares. */
  parent: string;
  /** Null for a block with nothing on it, and for a charger on an inverter's cable. */
  circuit: CircuitResult | null;
}

type ById = Record<string, CircuitResult>;

export interface Wiring extends BankWiring {
  /** In the order that screens and documents show: the main cable, the bus, each block, the battery. Each follows its parent. */
  runs: Branch[];
  /** Null where nothing hangs on the bus. */
  main: CircuitResult | null;
  circuits: ById;
  feeders: ById;
  chargerLeads: ById;
  supplies: ById;
  findings: Finding[];
}

function runsOf({ system }: Plan, sizer: Sizer): Branch[] {
  const runs: Branch[] = [];

  function addChargers(parent: string): void {
    for (const charger of sizer.tree.chargersOn(parent)) {
      const { id } = charger;
      runs.push({
        subject: { kind: "charger", id },
        parent,
        circuit: sizer.lead(charger),
      });
      const supply = sizer.supply(charger);
      if (supply)
        runs.push({ subject: supply.run.subject, parent: id, circuit: supply });
    }
  }

  function addDevices(parent: string): void {
    for (const load of sizer.tree.loadsOn(parent)) {
      const circuit = sizer.load(load);
      runs.push({ subject: circuit.run.subject, parent, circuit });
      if (load.kind === "inverter") addChargers(load.id);
    }
    addChargers(parent);
  }

  function addBlocks(parent: string): void {
    for (const block of system.blocks.filter(({ feed }) => feed === parent)) {
      runs.push({
        subject: { kind: "block", id: block.id },
        parent,
        circuit: sizer.feeder(block),
      });
      addDevices(block.id);
    }
  }

  const main = sizer.main();
  if (main)
    runs.push({ subject: main.run.subject, parent: "battery", circuit: main });
  addDevices("bus");
  addBlocks("bus");
  addBlocks("battery");
  addDevices("battery");
  return runs;
}

export function sizeWiring(
  plan: Plan,
  bank: Bank,
  components: readonly Component[],
): Wiring {
  const requirements = fuseRequirementsOf(plan, bank, components);
  const sizer = sizerFor(plan, requirements, components);
  const runs = runsOf(plan, sizer);

  const byId: Record<CableSubject["kind"], ById> = {
    main: {},
    load: {},
    block: {},
    charger: {},
    supply: {},
  };
  const findings: Finding[] = [];
  const atBattery: CircuitResult[] = [];
  for (const { subject, parent, circuit } of runs) {
    if (!circuit) continue;
    byId[subject.kind][subject.id ?? ""] = circuit;
    findings.push(...circuit.findings);
    if (parent === "battery") atBattery.push(circuit);
  }
  const between = sizeBankWiring(
    plan,
    bank.rows,
    requirements.atBank,
    byId.load,
    atBattery,
  );
  return {
    ...between,
    runs,
    main: sizer.main(),
    circuits: byId.load,
    feeders: byId.block,
    chargerLeads: byId.charger,
    supplies: byId.supply,
    findings: [...findings, ...between.findings],
  };
}
