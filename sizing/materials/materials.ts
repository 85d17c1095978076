import { needsExternalBms } from "sizing/bank/batteries";
import type { Evaluation } from "sizing/evaluate";
import type { Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Battery, Plan } from "sizing/model/records";
import type { NetworkNode } from "sizing/network/network";
import { distributionOf, type Distribution } from "./distribution";
import { fuseTotals, placeOf, type FuseTotal } from "./fuses";
import { holderTotals, type HolderTotal } from "./holders";
import { listCables, refitted, type ListedCable } from "./refit";
import { stockOf, type Stock } from "./stock";
import {
  terminalTotals,
  wireTotals,
  type SizedCable,
  type TerminalTotal,
  type WireTotal,
} from "./wire";

/** What a plan is built from, beside its own batteries and devices, once the installed parts that fail are replaced. */
export interface Materials extends Pick<Stock, "fittings" | "links"> {
  /** In the network's order. */
  nodes: NetworkNode[];
  cables: ListedCable[];
  /** What is to buy and what is there, together. */
  distribution: Distribution;
  /** Those that no replacement ends. */
  findings: Finding[];
  wires: WireTotal[];
  /** Black is a live mains wire on American boats, so their negative is yellow. */
  negativeColor: "black" | "yellow";
  terminals: TerminalTotal[];
  fuses: FuseTotal[];
  holders: HolderTotal[];
  /** The battery rows that need an external BMS. */
  bms: { battery: Battery; count: number }[];
}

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
  const { lengthUnit, vesselType, wireStandard } = plan.system;
  const after = refitted({ plan, evaluation }, components);
  const cables = listCables(after.evaluation, evaluation);
  const distribution = distributionOf(after, cables);
  const { fittings, links, linkFuses } = stockOf(
    after,
    cables,
    distribution,
    components,
  );
  const sized = cables.filter(
    (cable): cable is SizedCable => cable.circuit.chosenSize !== null,
  );
  const places = [
    ...cables.flatMap((cable) => placeOf(cable) ?? []),
    ...linkFuses,
  ];
  const inBlocks = new Set<unknown>(distribution.inBlocks);
  return {
    nodes: after.evaluation.runs.map(({ node }) => node),
    cables,
    distribution,
    findings: after.evaluation.findings,
    fittings,
    links,
    wires: wireTotals(sized, lengthUnit),
    negativeColor:
      vesselType === "boat" && wireStandard === "awg" ? "yellow" : "black",
    terminals: terminalTotals(sized, links),
    fuses: fuseTotals(places),
    holders: holderTotals(
      places.filter(({ purpose }) => !inBlocks.has(purpose)),
    ),
    bms: bmsOf(plan, components),
  };
}
