import { exceeds } from "sizing/arithmetic";
import type { FindingCode } from "sizing/findings";
import { NO_OWN_FUSE } from "sizing/model/defaults";
import type { Cable } from "sizing/model/records";
import {
  hasChosenFuse,
  totalAreaMm2,
  type CircuitResult,
  type Parts,
  type Run,
} from "./run";
import { sizeRun } from "./sizeRun";

const WIRE_FAULTS: readonly FindingCode[] = [
  "wireOverloaded",
  "wireBelowLeast",
  "dryWire",
  "dropExceeded",
];
/** These may also lie with a limit, or with a cable upstream. */
const WAY_FAULTS: readonly FindingCode[] = ["criticalDrop", "totalDrop"];
const FUSE_FAULTS: readonly FindingCode[] = [
  "unfused",
  "fuseAboveWire",
  "fuseAboveMaker",
  "fuseTooSmall",
  "partVoltage",
  "partBreaking",
  "fuseVoltage",
  "bladeOnCharger",
];

/** The run with these parts left to the app. */
export function withoutParts(run: Run, { wire, fuse }: Parts): Run {
  return {
    ...run,
    ...(wire && { givenWire: null }),
    ...(fuse && { ownFuseA: null, pickedFuse: null }),
    ...(fuse && hasChosenFuse(run) && { makerFuseA: null }),
  };
}

/** What leaves these parts of a run to the app, and so to be bought. The rest stays installed. */
export function replacementChanges(
  run: Run,
  { wire, fuse }: Parts,
): Partial<Cable> {
  return {
    ...(run.isInstalled && { installed: true }),
    ...(wire && { ownWire: null, wireComponentId: null }),
    ...(fuse && { ...NO_OWN_FUSE, fuseComponentId: null }),
    ...(fuse && hasChosenFuse(run) && { makerFuseA: null }),
  };
}

/** A breaking capacity holds at the voltage that it was given at. It is no word that the fuse suits 48 V. */
export function breakingGivenAt({
  voltage,
  ownFuseV,
}: Run): Pick<Cable, "ownFuseV"> {
  if (voltage === 12 || voltage === 24) return { ownFuseV: voltage };
  return { ownFuseV: ownFuseV === 48 ? ownFuseV : null };
}

/** A fault that the app's own choice has too is not the part's. */
function faultyParts(circuit: CircuitResult, advised: CircuitResult): Parts {
  const has = (codes: readonly FindingCode[]): boolean =>
    circuit.findings.some(
      ({ code }) =>
        codes.includes(code) &&
        !advised.findings.some((each) => each.code === code),
    );
  const isThinner = exceeds(totalAreaMm2(advised), totalAreaMm2(circuit));
  const wire =
    circuit.run.givenWire !== null &&
    (has(WIRE_FAULTS) || (has(WAY_FAULTS) && isThinner));
  // An oversize fuse goes before the new wire grows for it.
  const isOversize =
    wire && exceeds(circuit.fuseA ?? 0, advised.ampacityA ?? Infinity);
  return { wire, fuse: has(FUSE_FAULTS) || isOversize };
}

/** Adds what the app would choose to a run whose wire or fuse the user gives, and what must be replaced. */
export function withAdvice(circuit: CircuitResult): CircuitResult {
  const { run } = circuit;
  if (!run.givenWire && !run.pickedFuse && run.ownFuseA === null)
    return circuit;
  const advised = sizeRun(withoutParts(run, { wire: true, fuse: true }));
  const parts = faultyParts(circuit, advised);
  if (!parts.wire && !parts.fuse) return { ...circuit, advised };
  // A larger fuse can be too much for the wire that stays.
  const mended = sizeRun(withoutParts(run, parts));
  const more = faultyParts(mended, advised);
  const needsBoth = (more.wire && !parts.wire) || (more.fuse && !parts.fuse);
  return {
    ...circuit,
    advised,
    replacement: needsBoth
      ? { wire: true, fuse: true, circuit: advised }
      : { ...parts, circuit: mended },
  };
}
