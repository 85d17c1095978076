import { exceeds } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import { BLOCK_CIRCUIT_A, BLOCK_TOTAL_A } from "sizing/model/limits";
import { CRITICAL_DROP_PCT, GENERAL_DROP_PCT } from "./dropLimits";
import { isSlow, SLOW_FUSE_BREAKS_A } from "./fuseChoice";
import { SLOW_FUSE_SHARE } from "./protection";
import { isAlternator, totalFuseA, type SizedCircuit } from "./run";
import { nextSizeUp } from "./wires";

/** Flexible cable reaches 0.0198 Ω·mm²/m, so above this share of the limit the real drop may pass it. */
const NEAR_LIMIT_SHARE = 0.87;
/** On 48 V it is the fuse requirement's own figure, which follows the charging voltage. */
const LEAST_RATED_V = { 12: 16, 24: 32 };

// The checks add to one list, because they run for every cable on every key.

function checkGivenWire(
  { run, ampacityA, fuseA }: SizedCircuit,
  heatA: number,
  findings: Finding[],
): void {
  const { subject, givenWire, isExposed } = run;
  if (!givenWire) return;
  const neededA = Math.max(fuseA, heatA);
  if (exceeds(neededA, ampacityA))
    findings.push(finding("wireOverloaded", subject, { ampacityA, neededA }));
  if (isExposed && givenWire.component?.dryRunsOnly)
    findings.push(
      finding("dryWire", subject, { componentName: givenWire.component.name }),
    );
}

function checkFuseType(
  { run, fuse, fuseComponent }: SizedCircuit,
  findings: Finding[],
): void {
  const { subject, voltage } = run;
  const picked = fuseComponent && run.pickedFuse;
  if (!picked && !isSlow(fuse)) return;

  const neededV = voltage === 48 ? fuse.minVoltageV : LEAST_RATED_V[voltage];
  if (picked?.ratedV && picked.ratedV < neededV)
    findings.push(
      finding("partVoltage", subject, {
        componentName: picked.component.name,
        ratedV: picked.ratedV,
        neededV,
      }),
    );

  const breaksA = picked ? picked.breaksA : SLOW_FUSE_BREAKS_A;
  if (fuse.breakingA !== null && exceeds(fuse.breakingA, breaksA ?? 0))
    findings.push(
      finding("partBreaking", subject, {
        componentName: picked?.component.name ?? null,
        breaksA,
        neededA: fuse.breakingA,
      }),
    );
}

function checkFuseSize(circuit: SizedCircuit, findings: Finding[]): void {
  const { run, designA } = circuit;
  const { subject, makerFuseA, pickedFuse, currentA } = run;
  if (
    pickedFuse &&
    makerFuseA !== null &&
    exceeds(pickedFuse.ratingA, makerFuseA)
  )
    findings.push(
      finding("fuseAboveMaker", subject, {
        fuseA: pickedFuse.ratingA,
        makerFuseA,
      }),
    );

  const isMakers =
    makerFuseA !== null && (pickedFuse?.ratingA ?? makerFuseA) === makerFuseA;
  const neededA = run.isMotor
    ? SLOW_FUSE_SHARE * currentA
    : isMakers
      ? currentA
      : designA;
  const fuseA = totalFuseA(circuit);
  if (exceeds(neededA, fuseA))
    findings.push(
      finding("fuseTooSmall", subject, { fuseA, neededA, isMakers }),
    );
}

function checkDrop(circuit: SizedCircuit, findings: Finding[]): void {
  const { run, dropPct, minAreaMm2, areaFor } = circuit;
  const { subject } = run;
  if (dropPct === null) return;

  const tighter = {
    dropPct: (dropPct * areaFor.currentA) / run.dropCurrentA,
    limitPct: areaFor.limitPct,
  };
  const isOver = exceeds(tighter.dropPct, tighter.limitPct);
  if (isOver)
    findings.push(finding("dropExceeded", subject, { ...tighter, minAreaMm2 }));

  const fromBatteryPct = circuit.totalDropPct ?? dropPct;
  const limitPct = run.isCritical ? CRITICAL_DROP_PCT : GENERAL_DROP_PCT;
  if (subject.kind === "load" && exceeds(fromBatteryPct, limitPct)) {
    const figures = { dropPct: fromBatteryPct, limitPct };
    findings.push(
      run.isCritical
        ? finding("criticalDrop", subject, figures)
        : finding("totalDrop", subject, figures),
    );
  }
  if (!isOver && exceeds(dropPct, NEAR_LIMIT_SHARE * run.limitPct))
    findings.push(
      finding("nearDropLimit", subject, {
        nextSize: nextSizeUp(circuit.chosenSize),
      }),
    );
}

function checkPlace(circuit: SizedCircuit, findings: Finding[]): void {
  const { subject, upstream, currentA } = circuit.run;
  const fuseA = totalFuseA(circuit);
  if (upstream?.fuseA && exceeds(fuseA, upstream.fuseA))
    findings.push(
      finding("mainBelowBranch", subject, {
        mainFuseA: upstream.fuseA,
        fuseA,
        isFeeder: upstream.isBlock,
      }),
    );
  if (upstream?.isBlock && exceeds(fuseA, BLOCK_CIRCUIT_A))
    findings.push(
      finding("blockCircuit", subject, { fuseA, limitA: BLOCK_CIRCUIT_A }),
    );
  if (upstream && isAlternator(circuit.run))
    findings.push(finding("alternatorSwitched", subject, {}));
  if (subject.kind === "block" && exceeds(currentA, BLOCK_TOTAL_A))
    findings.push(
      finding("blockTotal", subject, { currentA, limitA: BLOCK_TOTAL_A }),
    );
}

/** `heatA` is what the current asks one cable to carry. */
export function checkRun(circuit: SizedCircuit, heatA: number): Finding[] {
  const findings: Finding[] = [];
  checkGivenWire(circuit, heatA, findings);
  checkFuseType(circuit, findings);
  checkFuseSize(circuit, findings);
  checkDrop(circuit, findings);
  checkPlace(circuit, findings);
  return findings;
}
