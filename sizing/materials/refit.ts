import { evaluate, type Evaluation } from "sizing/evaluate";
import { isInstalled, withEdits } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import { RANGES } from "sizing/model/limits";
import type { Cable, Plan } from "sizing/model/records";
import type { NetworkNode } from "sizing/network/network";
import { replacementChanges } from "sizing/wiring/installed";
import type { CircuitResult } from "sizing/wiring/run";
import { sizeRun } from "sizing/wiring/sizeRun";
import { circuitOf } from "sizing/wiring/wiring";

/** A new part can show up a fault in one that stays, and that is replaced in the next round. */
const ROUNDS = 4;

export interface Evaluated {
  plan: Plan;
  evaluation: Evaluation;
}

/** A cable of the plan, as it is and as it must be. */
export interface ListedCable {
  node: NetworkNode;
  present: CircuitResult;
  /** With the app's choice in place of each installed part that fails. */
  circuit: CircuitResult;
  /** Installed, and to be kept. */
  hasWire: boolean;
  hasFuse: boolean;
}

/** Its installed fuse is not known to suit this voltage, and so neither is what holds or follows it. */
export function doubtsVoltage({ present }: ListedCable): boolean {
  return present.findings.some(({ code }) => code === "fuseVoltage");
}

/** Where no single cable can take the place of the old one, the fewest that can side by side. */
function changesFor(circuit: CircuitResult): Partial<Cable> | null {
  const { run, replacement, chosenSize } = circuit;
  if (replacement) return replacementChanges(run, replacement);
  if (chosenSize || run.givenWire) return null;
  for (let cables = run.cables + 1; cables <= RANGES.cables.max; cables++)
    if (sizeRun({ ...run, cables }).chosenSize) return { cables };
  return null;
}

/** The plan once the parts that fail on its installed runs are replaced. Links, bars and switches follow from that one. */
export function refitted(
  { plan, evaluation }: Evaluated,
  components: readonly Component[],
  rounds = ROUNDS,
): Evaluated {
  const edits = evaluation.runs.flatMap(({ subject, circuit }) => {
    const changes = circuit?.run.isInstalled && changesFor(circuit);
    return changes ? { subject, changes } : [];
  });
  if (edits.length === 0 || rounds === 0) return { plan, evaluation };
  const next = withEdits(plan, edits);
  return refitted(
    { plan: next, evaluation: evaluate(next, components) },
    components,
    rounds - 1,
  );
}

/** The plan without its new equipment. The bars and links that this needs are taken to be there. */
export function installedPartOf(
  { plan }: Evaluated,
  components: readonly Component[],
): Evaluated {
  const installed = {
    system: { ...plan.system, blocks: plan.system.blocks.filter(isInstalled) },
    loads: plan.loads.filter(isInstalled),
    batteries: plan.batteries.filter(({ owned }) => owned),
    chargers: plan.chargers.filter(isInstalled),
  };
  return { plan: installed, evaluation: evaluate(installed, components) };
}

/** In the network's order. */
export function listCables(
  after: Evaluation,
  now: Evaluation = after,
): ListedCable[] {
  return after.runs.flatMap(({ node, circuit }) => {
    if (!circuit) return [];
    const { run, chosenSize, fuse, fuseCount } = circuit;
    const present = circuitOf(now, node.subject) ?? circuit;
    return {
      node,
      circuit,
      present,
      hasWire: chosenSize !== null && (run.givenWire?.isInstalled ?? false),
      // One fuse for all the cables is not one for each.
      hasFuse:
        fuse !== null &&
        Boolean(run.ownFuseA) &&
        fuseCount === (present.fuseCount ?? 1),
    };
  });
}
