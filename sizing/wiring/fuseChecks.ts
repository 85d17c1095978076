import { exceeds } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import { isSlow, SLOW_FUSE_BREAKS_A } from "./fuseChoice";
import { LEAST_BREAKING_A } from "./fuseRequirements";
import { SLOW_FUSE_SHARE } from "./protection";
import { hasChosenFuse, totalFuseA, type FusedCircuit } from "./run";

/** 16 V on 12 V. On 48 V the requirement's own figure counts, which follows the charging voltage. */
const LEAST_RATED_SHARE = 4 / 3;
/** The library's families that plug in. */
const BLADE_PRODUCTS = ["ATO", "MINI-58V"];

function checkVoltage(
  { run, fuse, fuseComponent }: FusedCircuit,
  findings: Finding[],
): void {
  const ratedV = fuseComponent?.maxVoltageDc;
  const neededV =
    run.voltage < 48 ? LEAST_RATED_SHARE * run.voltage : fuse.minVoltageV;
  if (fuseComponent && ratedV && exceeds(neededV, ratedV))
    findings.push(
      finding("partVoltage", run.subject, {
        componentName: fuseComponent.name,
        ratedV,
        neededV,
      }),
    );
  // Every low-voltage fuse takes 24 V, and most take no more than 32.
  if (run.ownFuseA && !ratedV && run.voltage > Math.max(24, run.ownFuseV ?? 0))
    findings.push(finding("fuseVoltage", run.subject, { neededV }));
}

function checkHolder(
  { run, fuseComponent }: FusedCircuit,
  findings: Finding[],
): void {
  if (
    run.needsBoltedFuse &&
    fuseComponent?.family &&
    BLADE_PRODUCTS.includes(fuseComponent.family)
  )
    findings.push(
      finding("bladeOnCharger", run.subject, {
        componentName: fuseComponent.name,
        currentA: run.currentA,
      }),
    );
}

/** The app's own choice breaks enough. An installed fuse of an unknown type is trusted with the smallest bank alone. */
function checkBreaking(
  { run, fuse, fuseComponent }: FusedCircuit,
  findings: Finding[],
): void {
  const neededA = fuse.breakingA;
  const of = fuseComponent
    ? "picked"
    : isSlow(fuse)
      ? "slow"
      : run.ownFuseA
        ? "installed"
        : null;
  if (neededA === null || of === null) return;
  const breaksA = {
    picked: run.pickedFuse?.breaksA ?? null,
    slow: SLOW_FUSE_BREAKS_A,
    installed: run.ownBreakingA,
  }[of];
  if (exceeds(neededA, breaksA ?? (of === "installed" ? LEAST_BREAKING_A : 0)))
    findings.push(
      finding("partBreaking", run.subject, {
        of,
        componentName: fuseComponent?.name ?? null,
        breaksA,
        neededA,
      }),
    );
}

function checkSize(circuit: FusedCircuit, findings: Finding[]): void {
  const { run, designA, fuseSource } = circuit;
  const { subject, makerFuseA, currentA } = run;
  const givenA =
    fuseSource === "installed"
      ? run.ownFuseA
      : (run.pickedFuse?.ratingA ?? makerFuseA);
  // On a shared cable that figure is the user's own, which the installed fuse overrules.
  const makersA =
    fuseSource === "installed" && hasChosenFuse(run) ? null : makerFuseA;
  if (givenA !== null && makersA !== null && exceeds(givenA, makersA))
    findings.push(
      finding("fuseAboveMaker", subject, {
        fuseA: givenA,
        makerFuseA: makersA,
      }),
    );

  const isMakers = makersA !== null && givenA === makersA;
  const neededA = run.isMotor
    ? SLOW_FUSE_SHARE * currentA
    : isMakers
      ? currentA
      : designA;
  const fuseA = totalFuseA(circuit);
  if (exceeds(neededA, fuseA))
    findings.push(
      finding("fuseTooSmall", subject, {
        fuseA,
        neededA,
        isMakers: isMakers && !hasChosenFuse(run),
      }),
    );
}

export function checkFuse(circuit: FusedCircuit, findings: Finding[]): void {
  checkVoltage(circuit, findings);
  checkHolder(circuit, findings);
  checkBreaking(circuit, findings);
  checkSize(circuit, findings);
}
