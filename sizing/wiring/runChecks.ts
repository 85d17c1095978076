import { exceeds, same } from "sizing/arithmetic";
import { CRITICAL_DROP_PCT } from "./drop";
import { finding, type Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Voltage } from "sizing/model/records";
import type { SizedCircuit } from "./run";
import { nextSizeUp } from "./wires";

/** Flexible cable reaches 0.0198 Ω·mm²/m, so above this share of the limit the real drop may pass it. */
const NEAR_LIMIT_SHARE = 0.87;
/** On 48 V it is the fuse duty's own figure, which follows the charging voltage. */
const LEAST_PART_V = { 12: 16, 24: 32 };
/** A short circuit starts from a charged battery. */
const FAULT_V: Record<Voltage, number> = { 12: 14, 24: 28, 48: 56 };

function breakingCapacityA(fuse: Component, voltage: Voltage): number | null {
  const [lowest] = (fuse.interrupt ?? [])
    .filter(({ volts }) => volts >= FAULT_V[voltage])
    .sort((a, b) => a.volts - b.volts);
  return lowest?.amps ?? null;
}

function checkPickedParts(
  { run, ampacityA, fuseA, designA }: SizedCircuit,
  findings: Finding[],
): void {
  const { subject, pickedWire, pickedFuse, makerFuseA, voltage } = run;
  const neededA = Math.max(fuseA, designA);
  if (pickedWire && exceeds(neededA, ampacityA)) {
    findings.push(finding("wireOverloaded", subject, { ampacityA, neededA }));
  }
  if (!pickedFuse) return;

  const part = pickedFuse.name;
  if (makerFuseA !== null && exceeds(fuseA, makerFuseA)) {
    findings.push(finding("fuseAboveMaker", subject, { fuseA, makerFuseA }));
  }
  const ratedV = pickedFuse.maxVoltageDc;
  const neededV =
    voltage === 48 ? run.fuseRequirement.minVoltageV : LEAST_PART_V[voltage];
  if (ratedV !== undefined && ratedV < neededV) {
    findings.push(finding("partVoltage", subject, { part, ratedV, neededV }));
  }
  const { breakingA } = run.fuseRequirement;
  const breaksA = breakingCapacityA(pickedFuse, voltage);
  if (breakingA !== null && (breaksA ?? 0) < breakingA) {
    findings.push(
      finding("partBreaking", subject, { part, breaksA, neededA: breakingA }),
    );
  }
}

function checkFuseSize(
  { run, fuseA, designA }: SizedCircuit,
  findings: Finding[],
): void {
  const isMakers = run.makerFuseA !== null && same(fuseA, run.makerFuseA);
  const neededA = isMakers ? run.currentA : designA;
  if (exceeds(neededA, fuseA)) {
    findings.push(
      finding("fuseTooSmall", run.subject, { fuseA, neededA, isMakers }),
    );
  }
}

function checkDrop(circuit: SizedCircuit, findings: Finding[]): void {
  const { run, dropPct, minAreaMm2 } = circuit;
  const { subject, limitPct } = run;
  if (dropPct === null) return;

  const isOver = exceeds(dropPct, limitPct);
  if (isOver)
    findings.push(
      finding("dropExceeded", subject, { dropPct, limitPct, minAreaMm2 }),
    );

  const fromBatteryPct = circuit.totalDropPct ?? dropPct;
  if (run.isCritical && exceeds(fromBatteryPct, CRITICAL_DROP_PCT)) {
    findings.push(
      finding("criticalDrop", subject, {
        dropPct: fromBatteryPct,
        limitPct: CRITICAL_DROP_PCT,
      }),
    );
  }
  if (!isOver && exceeds(dropPct, NEAR_LIMIT_SHARE * limitPct)) {
    findings.push(
      finding("nearDropLimit", subject, {
        nextSize: nextSizeUp(circuit.chosenSize),
      }),
    );
  }
}

export function checkRun(circuit: SizedCircuit): Finding[] {
  const findings: Finding[] = [];
  checkPickedParts(circuit, findings);
  checkFuseSize(circuit, findings);
  checkDrop(circuit, findings);
  return findings;
}
