import { atLeast, exceeds, same } from "sizing/arithmetic";
import { statusOf } from "sizing/findings";
import { minimumArea, voltageDrop } from "./drop";
import { chooseFuse, chooseSlowFuse } from "./fuseChoice";
import { givenRatings, plannedRatings, type Ratings } from "./fuseRatings";
import { explainNoFit } from "./noFit";
import { SAFETY_FACTOR } from "./protection";
import {
  totalFuseA,
  type CircuitResult,
  type FuseFigures,
  type Run,
  type SizedCircuit,
} from "./run";
import { checkRun } from "./runChecks";
import { chooseWire } from "./wireChoice";
import { ampacityOf } from "./wires";

const NO_FUSE = {
  fuseA: null,
  fuseCount: null,
  fuse: null,
  fuseSource: null,
  fuseComponent: null,
  breakerA: null,
};

const NO_WIRE = {
  chosenSize: null,
  isLeast: null,
  ampacityA: null,
  dropV: null,
  dropPct: null,
  totalDropPct: null,
  maxLengthM: null,
  decidedBy: null,
};

const NO_RATINGS: Ratings = {
  source: "table",
  wholeA: 0,
  eachA: 0,
  breakerA: null,
};

function fusesOf(
  run: Run,
  { source, wholeA, eachA, breakerA }: Ratings,
  ampacityA: number,
): FuseFigures | typeof NO_FUSE {
  if (!eachA || run.ownFuseA === 0) return NO_FUSE;
  // No cable may rely on its twin: one fuse serves them all only if each carries it alone.
  const hasOneFuse =
    wholeA !== null &&
    (run.cables === 1 ||
      (source === "installed" ? eachA === wholeA : atLeast(ampacityA, wholeA)));
  const fuseA = hasOneFuse ? wholeA : eachA;
  const fuseCount = hasOneFuse ? 1 : run.cables;
  return {
    fuseA,
    fuseCount,
    fuse:
      run.isMotor && exceeds(run.currentA, fuseA * fuseCount)
        ? chooseSlowFuse(fuseA, run.fuseRequirement)
        : chooseFuse(fuseA, run),
    fuseSource: source,
    fuseComponent:
      (hasOneFuse && source === "picked" && run.pickedFuse?.component) || null,
    // Only a given wire can be too thin for the breaker.
    breakerA:
      breakerA !== null && atLeast(ampacityA, breakerA) ? breakerA : null,
  };
}

function sizeWith(run: Run, designA: number, ratings: Ratings): CircuitResult {
  const { cables, lengthOneWayM, voltage } = run;
  const areaFor =
    run.chargeA / run.chargeLimitPct > run.dropCurrentA / run.limitPct
      ? { currentA: run.chargeA, limitPct: run.chargeLimitPct }
      : { currentA: run.dropCurrentA, limitPct: run.limitPct };
  const areaPerMetre = minimumArea(
    1,
    areaFor.currentA,
    voltage,
    areaFor.limitPct,
  );
  const minAreaMm2 = areaPerMetre * (lengthOneWayM ?? 0);
  // A motor stops before its wire heats up, so its fuse alone sets what the wire must carry.
  // With no fuse to part it from a broken twin, each of an array's cables carries it all.
  const heatA = run.isMotor ? 0 : designA / (run.needsFuse ? cables : 1);
  const { eachA, breakerA } = ratings;
  const wire =
    eachA !== null &&
    chooseWire(run, minAreaMm2 / cables, heatA, Math.max(eachA, breakerA ?? 0));
  if (!wire) {
    const findings = [explainNoFit(run, minAreaMm2, designA, ratings)];
    return {
      run,
      cables,
      minAreaMm2,
      areaFor,
      designA,
      advised: null,
      replacement: null,
      status: "error",
      findings,
      ...NO_WIRE,
      ...NO_FUSE,
    };
  }

  const areaMm2 = wire.size.areaMm2 * cables;
  const ampacityA = ampacityOf(wire.size, run);
  const dropV =
    lengthOneWayM === null
      ? null
      : voltageDrop(lengthOneWayM, run.dropCurrentA, areaMm2);
  const dropPct = dropV === null ? null : (dropV / voltage) * 100;
  const upstreamPct = run.upstream?.dropPct;
  const circuit: SizedCircuit = {
    run,
    cables,
    minAreaMm2,
    areaFor,
    designA,
    chosenSize: wire.size,
    isLeast:
      !run.givenWire &&
      (lengthOneWayM === null ||
        exceeds((minAreaMm2 * run.limitPct) / run.worstLimitPct, areaMm2)),
    ampacityA,
    dropV,
    dropPct,
    totalDropPct:
      dropPct !== null && upstreamPct ? dropPct + upstreamPct : null,
    maxLengthM: areaMm2 / areaPerMetre,
    decidedBy: wire.decidedBy,
    advised: null,
    replacement: null,
    status: "ok",
    findings: [],
    ...fusesOf(run, ratings, ampacityA),
  };
  circuit.findings = checkRun(circuit, heatA);
  if (circuit.findings.length === 0) return circuit;
  circuit.status = statusOf(circuit.findings);
  if (circuit.findings.some(({ code }) => code === "wireOverloaded"))
    circuit.maxLengthM = null;
  return circuit;
}

/** Panels give more than their label in strong sun, so an array has the reserve twice. */
function reserveOf({ isMotor, needsFuse }: Run): number {
  if (isMotor) return 1;
  return needsFuse ? SAFETY_FACTOR : SAFETY_FACTOR ** 2;
}

export function sizeRun(run: Run): CircuitResult {
  const designA = reserveOf(run) * run.currentA;
  if (!run.needsFuse) return sizeWith(run, designA, NO_RATINGS);
  const planned = sizeWith(run, designA, plannedRatings(run, designA));
  // An installed fuse that is the planned one keeps the plan's breaker, product and verdict.
  return !run.ownFuseA ||
    (same(run.ownFuseA, totalFuseA(planned)) &&
      run.ownFuseCount === planned.fuseCount)
    ? planned
    : sizeWith(run, designA, givenRatings(run, run.ownFuseA, "installed"));
}
