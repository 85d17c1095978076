import { atLeast, exceeds } from "sizing/arithmetic";
import { statusOf } from "sizing/findings";
import { minimumArea, voltageDrop } from "./drop";
import { chooseFuse, chooseSlowFuse } from "./fuseChoice";
import { explainNoFit } from "./noFit";
import {
  BREAKER_RATINGS_A,
  FUSE_RATINGS_A,
  largestRating,
  SAFETY_FACTOR,
  SLOW_FUSE_SHARE,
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
import { derating, firstReaching, WIRE_SIZES, type WireSize } from "./wires";

interface Protection {
  /** One fuse for the whole run. Null above the largest rating. */
  wholeA: number | null;
  /** A fuse for each cable. */
  eachA: number | null;
  breakerA: number | null;
}

function protectionOf(run: Run, designA: number): Protection {
  const { cables, currentA, isMotor } = run;
  const prescribedA = run.pickedFuse?.ratingA ?? run.makerFuseA;
  const wholeA = prescribedA ?? smallestRating(FUSE_RATINGS_A, designA);
  if (cables > 1) {
    const eachA =
      prescribedA === null
        ? smallestRating(FUSE_RATINGS_A, designA / cables)
        : (largestRating(FUSE_RATINGS_A, 0, prescribedA / cables) ??
          prescribedA);
    return { wholeA, eachA, breakerA: null };
  }
  const breakerA =
    prescribedA === null
      ? smallestRating(BREAKER_RATINGS_A, designA)
      : largestRating(
          BREAKER_RATINGS_A,
          isMotor ? SLOW_FUSE_SHARE * currentA : currentA,
          prescribedA,
        );
  return { wholeA, eachA: wholeA, breakerA };
}

/** The figures are those of one cable. */
function chooseWire(
  run: Run,
  areaMm2: number,
  heatA: number,
  protectionA: number,
): { size: WireSize; decidedBy: DecidedBy } | null {
  const { givenWire } = run;
  if (givenWire)
    return {
      size: givenWire.size,
      decidedBy: givenWire.component ? "picked" : "own",
    };

  const sizes = WIRE_SIZES[run.standard][run.insulation];
  const factor = derating(run.standard, run.insulation, run);
  const forDrop = firstReaching(sizes, "areaMm2", areaMm2);
  const forHeat = firstReaching(sizes, "ampacityA", heatA / factor);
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
  maxLengthM: null,
  fuseA: null,
  fuseCount: null,
  fuse: null,
  fuseComponent: null,
  breakerA: null,
  decidedBy: null,
  status: "error",
} satisfies Partial<UnsizedCircuit>;

export function sizeRun(run: Run): CircuitResult {
  const { cables, currentA, lengthOneWayM, voltage, isMotor, fuseRequirement } =
    run;
  const designA = isMotor ? currentA : SAFETY_FACTOR * currentA;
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
  const heatA = isMotor ? 0 : designA / cables;

  const { wholeA, eachA, breakerA } = protectionOf(run, designA);
  const wire =
    eachA === null
      ? null
      : chooseWire(
          run,
          minAreaMm2 / cables,
          heatA,
          Math.max(eachA, breakerA ?? 0),
        );
  if (eachA === null || wire === null) {
    const findings = [explainNoFit(run, minAreaMm2, designA, eachA)];
    return {
      ...NOTHING_FITS,
      run,
      cables,
      minAreaMm2,
      areaFor,
      designA,
      findings,
    };
  }

  const { size, decidedBy } = wire;
  const areaMm2 = size.areaMm2 * cables;
  const ampacityA =
    size.ampacityA * derating(size.standard, size.insulation, run);
  // No cable may rely on its twin: one fuse serves them all only if each carries it alone.
  const hasOneFuse =
    wholeA !== null && (cables === 1 || atLeast(ampacityA, wholeA));
  const fuseA = hasOneFuse ? wholeA : eachA;
  const fuseCount = hasOneFuse ? 1 : cables;
  const dropV =
    lengthOneWayM === null
      ? null
      : voltageDrop(lengthOneWayM, run.dropCurrentA, areaMm2);
  const dropPct = dropV === null ? null : (dropV / voltage) * 100;
  const upstreamPct = run.upstream?.dropPct ?? null;
  const circuit: SizedCircuit = {
    run,
    cables,
    minAreaMm2,
    areaFor,
    designA,
    chosenSize: size,
    ampacityA,
    dropV,
    dropPct,
    totalDropPct:
      dropPct === null || upstreamPct === null ? null : dropPct + upstreamPct,
    maxLengthM: areaMm2 / areaPerMetre,
    fuseA,
    fuseCount,
    fuse:
      isMotor && exceeds(currentA, fuseA * fuseCount)
        ? chooseSlowFuse(fuseA, fuseRequirement)
        : chooseFuse(fuseA, fuseRequirement, voltage),
    fuseComponent: (hasOneFuse && run.pickedFuse?.component) || null,
    // Only a given wire can be too thin for the breaker.
    breakerA:
      breakerA !== null && atLeast(ampacityA, breakerA) ? breakerA : null,
    decidedBy,
    status: "ok",
    findings: [],
  };
  circuit.findings = checkRun(circuit, heatA);
  circuit.status = statusOf(circuit.findings);
  return circuit;
}
