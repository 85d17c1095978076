import { atLeast, leastFor } from "sizing/arithmetic";
import { minimumArea, voltageDrop } from "./drop";
import { statusOf } from "sizing/findings";
import { chooseFuse } from "./fuseChoice";
import { explainNoFit } from "./noFit";
import {
  BREAKER_RATINGS_A,
  breakerWithin,
  FUSE_RATINGS_A,
  SAFETY_FACTOR,
  smallestRating,
} from "./protection";
import type {
  CircuitResult,
  DecidedBy,
  Run,
  SizedCircuit,
  UnsizedCircuit,
} from "./run";
import { checkRun } from "./runChecks";
import { derating, sizeOfComponent, WIRE_SIZES, type WireSize } from "./wires";

interface WireChoice {
  size: WireSize;
  decidedBy: DecidedBy;
}

/** A plain loop, because it runs 300 times a key on an engine without a JIT. */
function firstReaching(
  sizes: readonly WireSize[],
  column: "areaMm2" | "ampacityA",
  needed: number,
): number {
  const least = leastFor(needed);
  for (let row = 0; row < sizes.length; row++)
    if ((sizes[row]?.[column] ?? 0) >= least) return row;
  return -1;
}

function chooseWire(
  run: Run,
  minAreaMm2: number,
  designA: number,
  protectionA: number,
): WireChoice | null {
  const picked = run.pickedWire && sizeOfComponent(run.pickedWire);
  if (picked) return { size: picked, decidedBy: "picked" };

  const sizes = WIRE_SIZES[run.standard][run.insulation];
  const factor = derating(run.standard, run.insulation, run);
  const forDrop = firstReaching(sizes, "areaMm2", minAreaMm2);
  const forHeat = firstReaching(sizes, "ampacityA", designA / factor);
  const forProtection = firstReaching(sizes, "ampacityA", protectionA / factor);
  const row = Math.max(forDrop, forHeat, forProtection);
  const size = sizes[row];
  if (!size || Math.min(forDrop, forHeat, forProtection) < 0) return null;

  if (row === 0) return { size, decidedBy: "minimum" };
  if (row === forDrop) return { size, decidedBy: "drop" };
  return { size, decidedBy: row === forHeat ? "heat" : "protection" };
}

const NOTHING_FITS = {
  chosenSize: null,
  ampacityA: null,
  dropV: null,
  dropPct: null,
  totalDropPct: null,
  fuseA: null,
  fuse: null,
  breakerA: null,
  decidedBy: null,
  status: "error",
} satisfies Partial<UnsizedCircuit>;

export function sizeRun(run: Run): CircuitResult {
  const { currentA, lengthOneWayM, voltage, upstreamDropPct } = run;
  const designA = SAFETY_FACTOR * currentA;
  const minAreaMm2 = minimumArea(
    lengthOneWayM ?? 0,
    currentA,
    voltage,
    run.limitPct,
  );

  const prescribedA = run.pickedFuse?.ratingA ?? run.makerFuseA;
  const fuseA = prescribedA ?? smallestRating(FUSE_RATINGS_A, designA);
  const breakerA =
    prescribedA === null
      ? smallestRating(BREAKER_RATINGS_A, designA)
      : breakerWithin(currentA, prescribedA);

  const wire =
    fuseA === null
      ? null
      : chooseWire(run, minAreaMm2, designA, Math.max(fuseA, breakerA ?? 0));
  if (fuseA === null || wire === null) {
    const findings = [explainNoFit(run, minAreaMm2, designA, fuseA)];
    return { ...NOTHING_FITS, run, minAreaMm2, designA, findings };
  }

  const { size, decidedBy } = wire;
  const ampacityA =
    size.ampacityA * derating(size.standard, size.insulation, run);
  const dropV =
    lengthOneWayM === null
      ? null
      : voltageDrop(lengthOneWayM, currentA, size.areaMm2);
  const dropPct = dropV === null ? null : (dropV / voltage) * 100;
  const circuit: SizedCircuit = {
    run,
    minAreaMm2,
    designA,
    chosenSize: size,
    ampacityA,
    dropV,
    dropPct,
    totalDropPct:
      dropPct === null || upstreamDropPct === null
        ? null
        : dropPct + upstreamDropPct,
    fuseA,
    fuse: chooseFuse(fuseA, run.fuseRequirement),
    // Only a picked wire can be too thin for the breaker.
    breakerA:
      breakerA !== null && atLeast(ampacityA, breakerA) ? breakerA : null,
    decidedBy,
    status: "ok",
    findings: [],
  };
  circuit.findings = checkRun(circuit);
  circuit.status = statusOf(circuit.findings);
  return circuit;
}
