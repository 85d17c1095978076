import { atLeast, exceeds, roundUp } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import type { HeatRemedy } from "./figures";
import { RANGES } from "sizing/model/limits";
import type { Insulation, Routing } from "sizing/model/records";
import type { Run } from "./run";
import { derating, WIRE_SIZES } from "./wires";

function mostAmpacityA(
  run: Run,
  insulation: Insulation,
  routing: Routing,
): number {
  const tableA = Math.max(
    ...WIRE_SIZES[run.standard][insulation].map((size) => size.ampacityA),
  );
  return (
    tableA *
    derating(run.standard, insulation, {
      routing,
      engineSpace: run.engineSpace,
    })
  );
}

function heatRemedies(run: Run, neededA: number): HeatRemedy[] {
  const carries = (insulation: Insulation, routing: Routing): boolean =>
    atLeast(mostAmpacityA(run, insulation, routing), neededA);
  const remedies: HeatRemedy[] = [];
  if (carries("marine", run.routing)) remedies.push("marine");
  if (carries(run.insulation, "open")) remedies.push("open");
  if (remedies.length === 0 && carries("marine", "open"))
    remedies.push("marineAndOpen");
  const coolest = mostAmpacityA(
    { ...run, engineSpace: false },
    "marine",
    "open",
  );
  if (remedies.length === 0 && atLeast(coolest, neededA))
    remedies.push("coolerRoute");
  return remedies;
}

/** Says which rule no size could meet, and which change would meet it. */
export function explainNoFit(
  run: Run,
  minAreaMm2: number,
  designA: number,
  fuseA: number | null,
): Finding {
  const neededA = Math.max(designA, fuseA ?? 0);
  const mostA = mostAmpacityA(run, run.insulation, run.routing);
  const tooHot = fuseA !== null && exceeds(neededA, mostA);
  const mostAreaMm2 = Math.max(
    ...WIRE_SIZES[run.standard][run.insulation].map((size) => size.areaMm2),
  );
  const tooLong = exceeds(minAreaMm2, mostAreaMm2);

  const workableLimitPct =
    roundUp((10 * run.limitPct * minAreaMm2) / mostAreaMm2) / 10;
  const mayRaiseLimit =
    fuseA !== null &&
    run.subject.kind === "load" &&
    !run.isCritical &&
    workableLimitPct <= RANGES.dropPct.max;

  return finding("noSizeFits", run.subject, {
    neededFuseA: fuseA === null ? designA : null,
    neededAmpacityA: tooHot ? neededA : null,
    blamesMakerFuse:
      tooHot && fuseA === run.makerFuseA && atLeast(mostA, designA),
    heatRemedies: tooHot ? heatRemedies(run, neededA) : [],
    neededAreaMm2: tooLong ? minAreaMm2 : null,
    workableLimitPct: tooLong && mayRaiseLimit ? workableLimitPct : null,
  });
}
