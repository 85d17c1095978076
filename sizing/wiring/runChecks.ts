import { exceeds } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import { BLOCK_CIRCUIT_A, BLOCK_TOTAL_A } from "sizing/model/limits";
import { totalLimitOf } from "./dropLimits";
import { checkFuse } from "./fuseChecks";
import { advisedRatings, plannedRatings } from "./fuseRatings";
import { totalAreaMm2, totalFuseA, type SizedCircuit } from "./run";
import { nextSizeUp } from "./wires";

/** Flexible cable reaches 0.0198 Ω·mm²/m, so above this share of the limit the real drop may pass it. */
const NEAR_LIMIT_SHARE = 0.87;

// The checks add to one list, because they run for every cable on every key.

/** Blames the fuse where a smaller one would do, and else the wire. */
function checkHeat(
  { run, designA, ampacityA, fuseA }: SizedCircuit,
  heatA: number,
  findings: Finding[],
): void {
  if (fuseA !== null && !exceeds(Math.max(fuseA, heatA), ampacityA)) return;
  const advisedA = run.needsFuse
    ? (advisedRatings(run, designA).eachA ?? fuseA)
    : null;
  // Where the fuse is missing, a picked one is what would be fitted.
  const fittedA = fuseA ?? plannedRatings(run, designA).eachA ?? Infinity;
  const neededA = Math.max(heatA, Math.min(advisedA ?? 0, fittedA));
  if (exceeds(neededA, ampacityA))
    findings.push(
      finding("wireOverloaded", run.subject, { ampacityA, neededA }),
    );
  else if (fuseA !== null)
    findings.push(finding("fuseAboveWire", run.subject, { ampacityA, fuseA }));
}

function checkGivenWire(
  circuit: SizedCircuit,
  heatA: number,
  findings: Finding[],
): void {
  const { subject, givenWire, isExposed, leastAreaMm2 } = circuit.run;
  if (!givenWire) return;
  checkHeat(circuit, heatA, findings);
  if (exceeds(leastAreaMm2, totalAreaMm2(circuit)))
    findings.push(
      finding("wireBelowLeast", subject, {
        areaMm2: totalAreaMm2(circuit),
        leastAreaMm2,
      }),
    );
  if (isExposed && givenWire.component?.dryRunsOnly)
    findings.push(
      finding("dryWire", subject, { componentName: givenWire.component.name }),
    );
}

function checkDrop(circuit: SizedCircuit, findings: Finding[]): void {
  const { run, dropPct, minAreaMm2, areaFor } = circuit;
  const { subject, isBehindConverter } = run;
  if (dropPct === null) return;

  const totalLimitPct = totalLimitOf(run);
  const ownPct = (dropPct * areaFor.currentA) / run.dropCurrentA;
  if (
    subject.kind === "load" &&
    exceeds(dropPct + (run.upstream?.countedPct ?? 0), totalLimitPct)
  ) {
    const figures = {
      dropPct: circuit.totalDropPct ?? dropPct,
      limitPct: totalLimitPct,
      isBehindConverter,
    };
    findings.push(
      run.isCritical
        ? finding("criticalDrop", subject, figures)
        : finding("totalDrop", subject, figures),
    );
  } else if (exceeds(ownPct, areaFor.limitPct))
    findings.push(
      finding("dropExceeded", subject, {
        dropPct: ownPct,
        limitPct: areaFor.limitPct,
        minAreaMm2,
        loadNames: [],
      }),
    );
  else if (
    !run.givenWire?.isInstalled &&
    exceeds(dropPct, NEAR_LIMIT_SHARE * run.limitPct)
  )
    findings.push(
      finding("nearDropLimit", subject, {
        nextSize: nextSizeUp(circuit.chosenSize),
      }),
    );
}

function checkPlace(circuit: SizedCircuit, findings: Finding[]): void {
  const { subject, upstream, currentA, basis } = circuit.run;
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
  if (
    subject.kind === "block" &&
    basis.kind !== "converter" &&
    exceeds(currentA, BLOCK_TOTAL_A)
  )
    findings.push(
      finding("blockTotal", subject, { currentA, limitA: BLOCK_TOTAL_A }),
    );
}

/** `heatA` is what the current asks one cable to carry. */
export function checkRun(circuit: SizedCircuit, heatA: number): Finding[] {
  const findings: Finding[] = [];
  if (circuit.run.needsFuse && !circuit.fuse)
    findings.push(finding("unfused", circuit.run.subject, {}));
  checkGivenWire(circuit, heatA, findings);
  if (circuit.fuse) checkFuse(circuit, findings);
  checkDrop(circuit, findings);
  checkPlace(circuit, findings);
  return findings;
}
