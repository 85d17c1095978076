import { withEdits, type CableEdit } from "sizing/model/cables";
import type { Cable, Plan } from "sizing/model/records";
import { breakingOfChoice } from "./fuseChoice";
import { totalFuseA, type CircuitResult } from "./run";
import type { Branch, Wiring } from "./wiring";

/** Makes a run's wire and fuse the installed ones. The insulation is kept too, since the system's may change. */
export function builtChanges(circuit: CircuitResult): Partial<Cable> {
  const { run, chosenSize, fuse } = circuit;
  if (!chosenSize) return {};
  return {
    ownWire: chosenSize.label,
    insulation: run.insulation,
    ownFuseA: totalFuseA(circuit),
    ownBreakingA:
      run.ownFuseA === null
        ? fuse && breakingOfChoice(fuse, run.voltage)
        : run.ownBreakingA,
  };
}

function builtEdit({ node, subject, circuit }: Branch): CableEdit {
  return {
    subject,
    changes: circuit
      ? { ...builtChanges(circuit), number: node.number }
      : { installed: true },
  };
}

/** The plan as an installation that is there, with every figure and status as it was. */
export function asBuilt(plan: Plan, { runs }: Pick<Wiring, "runs">): Plan {
  return {
    ...withEdits(plan, runs.map(builtEdit)),
    batteries: plan.batteries.map((battery) => ({ ...battery, owned: true })),
  };
}
