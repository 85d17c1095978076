import { withEdits, type CableEdit } from "sizing/model/cables";
import { VOLTAGES, type Cable, type Plan } from "sizing/model/records";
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
    ...(fuse &&
      run.ownFuseA === null && {
        ownBreakingA: breakingOfChoice(fuse, run.voltage),
        ownFuseV: VOLTAGES.find((each) => each === run.voltage) ?? null,
      }),
  };
}

/** A device that is there does not follow a new voltage. */
function builtEdit({ node, subject, circuit }: Branch): CableEdit {
  return {
    subject,
    changes: {
      ...(circuit
        ? { ...builtChanges(circuit), number: node.number }
        : { installed: true }),
      ...(node.kind === "load" && {
        madeForV: node.cable.madeForV ?? node.voltage,
      }),
    },
  };
}

/** The plan as an installation that is there, with every figure and status as it was. */
export function asBuilt(plan: Plan, { runs }: Pick<Wiring, "runs">): Plan {
  return {
    ...withEdits(plan, runs.map(builtEdit)),
    batteries: plan.batteries.map((battery) => ({ ...battery, owned: true })),
  };
}
