import { needsExternalBms } from "sizing/bank/batteries";
import type { Evaluation } from "sizing/evaluate";
import type { Component } from "sizing/model/component";
import type { Battery, Plan } from "sizing/model/records";
import type { CircuitResult, SizedCircuit } from "sizing/wiring/run";
import { distributionOf, type Distribution } from "./distribution";
import { fusePlaces, fuseTotals, type FuseTotal } from "./fuses";
import { holderTotals, type HolderTotal } from "./holders";
import { wireTotals, type WireTotal } from "./wire";

/** What must be bought, beside the plan's own batteries, chargers and inverters. */
export interface Materials extends Distribution {
  wires: WireTotal[];
  /** Runs with no length or no size. */
  uncounted: CircuitResult[];
  /** From the smallest rating up. */
  fuses: FuseTotal[];
  holders: HolderTotal[];
  /** The battery rows that need an external BMS. */
  bms: { battery: Battery; count: number }[];
}

const isCounted = ({ chosenSize, run }: CircuitResult): boolean =>
  chosenSize !== null && run.lengthOneWayM !== null;

/** A maker's BMS serves all its batteries in a bank. Bare cells need one for each string. */
function bmsOf(
  { batteries }: Plan,
  components: readonly Component[],
): Materials["bms"] {
  return batteries.flatMap((battery) => {
    const component = components.find(({ id }) => id === battery.componentId);
    return needsExternalBms(battery, component)
      ? [{ battery, count: component ? 1 : battery.parallelCount }]
      : [];
  });
}

export function materialsOf(
  plan: Plan,
  evaluation: Evaluation,
  components: readonly Component[],
): Materials {
  const circuits = evaluation.runs.flatMap(({ circuit }) => circuit ?? []);
  const sized = circuits.filter(
    (circuit): circuit is SizedCircuit => circuit.chosenSize !== null,
  );
  const places = fusePlaces(sized, evaluation.stringFuse);
  return {
    wires: wireTotals(sized.filter(isCounted), plan.system.lengthUnit),
    uncounted: circuits.filter((circuit) => !isCounted(circuit)),
    fuses: fuseTotals(places),
    holders: holderTotals(places),
    bms: bmsOf(plan, components),
    ...distributionOf(plan, evaluation),
  };
}
