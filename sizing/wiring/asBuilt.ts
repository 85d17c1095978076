import { withEdits, type CableEdit } from "sizing/model/cables";
import { VOLTAGES, type Cable, type Plan } from "sizing/model/records";
import { breakingOfChoice } from "./fuseChoice";
import type { CircuitResult } from "./run";
import type { Branch, Wiring } from "./wiring";

/** Makes a run's wire and fuse the installed ones. The insulation is kept too, since the system's may change. */
export function installedChanges(circuit: CircuitResult): Partial<Cable> {
  const { run, chosenSize, fuseA, fuseCount } = circuit;
  if (!chosenSize) return {};
  return {
    ownWire: chosenSize.label,
    insulation: run.insulation,
    ownFuseA: fuseA ?? 0,
    fusePerCable: (fuseCount ?? 0) > 1,
  };
}

/** Only a fuse that was bought by the plan is known to be of the planned type. */
function boughtFuse({ run, fuse }: CircuitResult): Partial<Cable> {
  if (!fuse || run.ownFuseA !== null) return {};
  return {
    ownBreakingA: breakingOfChoice(fuse, run.voltage),
    ownFuseV: VOLTAGES.find((each) => each === run.voltage) ?? null,
  };
}

/** A device that is there does not follow a new voltage. */
function builtEdit({ node, subject, circuit }: Branch): CableEdit {
  return {
    subject,
    changes: {
      ...(circuit
        ? {
            ...installedChanges(circuit),
            ...boughtFuse(circuit),
            number: node.number,
          }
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
