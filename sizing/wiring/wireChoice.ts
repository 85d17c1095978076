import type { WireStandard } from "sizing/model/records";
import type { DecidedBy, Run } from "./run";
import {
  areaOfLabel,
  firstCarrying,
  firstReaching,
  WIRE_SIZES,
  type WireSize,
} from "./wires";

const LEAST_SPLIT: Record<WireStandard, string> = {
  metric: "6 mm²",
  awg: "10 AWG",
};
const LEAST_SOLAR: Record<WireStandard, string> = {
  metric: "4 mm²",
  awg: "12 AWG",
};

/** The thinnest that the app chooses for one cable of a run. */
function thinnestMm2({ cables, subject, standard }: Run): number {
  if (cables > 1) return areaOfLabel(LEAST_SPLIT[standard]);
  return subject.kind === "array" ? areaOfLabel(LEAST_SOLAR[standard]) : 0;
}

/** The figures are those of one cable. */
export function chooseWire(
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
  const thinnest = firstReaching(sizes, "areaMm2", thinnestMm2(run));
  const forDrop = firstReaching(sizes, "areaMm2", areaMm2);
  const forHeat = firstCarrying(run, heatA);
  const forProtection = firstCarrying(run, protectionA);
  const forLeast = firstReaching(
    sizes,
    "areaMm2",
    run.leastAreaMm2 / run.cables,
  );
  const row = Math.max(thinnest, forDrop, forHeat, forProtection, forLeast);
  const size = sizes[row];
  if (!size || Math.min(forDrop, forHeat, forProtection, forLeast) < 0)
    return null;

  if (row === thinnest) return { size, decidedBy: "minimum" };
  if (row === forDrop) return { size, decidedBy: "drop" };
  if (row === forHeat) return { size, decidedBy: "heat" };
  return { size, decidedBy: row === forProtection ? "protection" : "least" };
}
