import { atLeast, exceeds, roundUp, same } from "sizing/arithmetic";
import {
  daysReached,
  withHeavyLoadsAh,
  type Demand,
  type SizingSteps,
  recommendedAhOf,
} from "./bankSize";
import {
  bankLimitA,
  LITHIUM_LABEL_RATIO,
  matchingSeries,
  unitLimitA,
  type BatteryUnit,
} from "./batteries";
import { CHEMISTRY } from "sizing/model/chemistry";
import { RANGES } from "sizing/model/limits";
import type { Component } from "sizing/model/component";
import type { Battery, Voltage } from "sizing/model/records";

const MOST_SHOWN = 3;
const LOOSE_CELL_V = 3.65;

export interface Suggestion {
  /** A library component, the user's own unit, or a unit size to look for. */
  source: "catalog" | "own" | "lookFor";
  component: Component | null;
  battery: Omit<Battery, "id" | "systemId">;
  units: number;
  capacityAh: number;
  energyKwh: number;
  weightKg: number | null;
  daysReached: number | null;
  sizedBy: "energy" | "current";
  withinAdvisedStrings: boolean;
  needsExternalBms: boolean;
}

export interface BankBrief {
  demand: Demand;
  steps: SizingSteps;
  voltage: Voltage;
  peakA: number;
}

export function energyKwh(capacityAh: number, voltage: Voltage): number {
  return (capacityAh * voltage) / 1000;
}

export function unitOfComponent(component: Component): BatteryUnit | null {
  const { chemistry, voltage, capacityAh } = component;
  if (!chemistry || voltage === null || capacityAh === null) return null;
  return {
    chemistry,
    unitVoltage: voltage,
    unitAh: capacityAh,
    maxDischargeA: component.maxContinuousDischargeA ?? null,
    componentId: component.id,
  };
}

function arrange(
  { demand, voltage, peakA }: BankBrief,
  neededAh: number,
  { chemistry, unitVoltage, unitAh, maxDischargeA, componentId }: BatteryUnit,
  origin: Pick<Suggestion, "source" | "component">,
): Suggestion | null {
  const unit = { chemistry, unitVoltage, unitAh, maxDischargeA, componentId };
  const { component } = origin;
  const seriesCount = matchingSeries(unit, voltage);
  if (seriesCount === null || (seriesCount > 1 && component?.parallelOnly))
    return null;

  const forEnergy = Math.max(1, roundUp(neededAh / unitAh));
  let parallelCount = forEnergy;
  while (
    parallelCount <= RANGES.count.max &&
    exceeds(peakA, bankLimitA(unitLimitA(unit), parallelCount))
  ) {
    parallelCount++;
  }
  if (parallelCount > RANGES.count.max) return null;

  const units = seriesCount * parallelCount;
  const capacityAh = unitAh * parallelCount;
  return {
    ...origin,
    battery: {
      ...unit,
      shortCircuitA: null,
      seriesCount,
      parallelCount,
      dodPct: demand.dodPct,
    },
    units,
    capacityAh,
    energyKwh: energyKwh(capacityAh, voltage),
    weightKg: component?.weightKg ? component.weightKg * units : null,
    daysReached: daysReached(demand, capacityAh),
    sizedBy: parallelCount > forEnergy ? "current" : "energy",
    withinAdvisedStrings: parallelCount <= CHEMISTRY[chemistry].advisedStrings,
    needsExternalBms:
      component?.needsExternalBms ||
      (chemistry === "lifepo4" && unitVoltage <= LOOSE_CELL_V),
  };
}

/** The largest capacities commonly sold as one block, by the block's voltage. */
const LARGEST_LITHIUM_AH = 300;
const LARGEST_12_V_LEAD_AH = 260;
const LARGEST_6_V_LEAD_AH = 450;
const LARGEST_2_V_LEAD_AH = 3000;

function roundUpToSold(value: number): number {
  const step = value < 50 ? 5 : 10;
  return Math.max(step, roundUp(value / step) * step);
}

/** A unit that would make a neat bank, for when no listed one does. */
function unitToLookFor(
  { demand: { chemistry }, voltage, peakA }: BankBrief,
  neededAh: number,
): BatteryUnit {
  const isLithium = chemistry === "lifepo4";
  const strings = Math.min(
    CHEMISTRY[chemistry].advisedStrings,
    Math.max(
      1,
      roundUp(
        neededAh / (isLithium ? LARGEST_LITHIUM_AH : LARGEST_2_V_LEAD_AH),
      ),
    ),
  );
  const unitA = peakA / bankLimitA(1, strings);
  // Unless its maker says more, a unit is trusted with 1C.
  const unitAh = Math.min(
    RANGES.capacityAh.max,
    roundUpToSold(Math.max(neededAh / strings, unitA)),
  );
  const leadV =
    unitAh <= LARGEST_12_V_LEAD_AH ? 12 : unitAh <= LARGEST_6_V_LEAD_AH ? 6 : 2;
  return {
    chemistry,
    unitVoltage: isLithium
      ? Number((voltage * LITHIUM_LABEL_RATIO).toFixed(1))
      : leadV,
    unitAh,
    maxDischargeA: isLithium
      ? Math.min(RANGES.currentA.max, roundUpToSold(unitA))
      : null,
    componentId: null,
  };
}

export function isSameUnit(a: BatteryUnit, b: BatteryUnit): boolean {
  return (
    a.componentId === b.componentId &&
    a.chemistry === b.chemistry &&
    same(a.unitVoltage, b.unitVoltage) &&
    same(a.unitAh, b.unitAh) &&
    a.maxDischargeA === b.maxDischargeA
  );
}

/** Up to three banks that match the voltage, carry the peak current and last the days asked for. */
export function suggestBanks(
  brief: BankBrief,
  ownUnit: BatteryUnit | null,
  components: readonly Component[],
): Suggestion[] {
  const { demand, steps } = brief;
  const recommendedAh = recommendedAhOf(steps);
  if (recommendedAh === 0) return [];
  // The margin is spare on top of the days, so it is left out of what reaches them.
  const neededAh = Math.max(
    recommendedAh,
    withHeavyLoadsAh(demand, steps.ageing),
  );

  const candidates: (Suggestion | null)[] = [];
  let ownIsListed = false;
  for (const component of components) {
    const unit =
      component.chemistry === demand.chemistry
        ? unitOfComponent(component)
        : null;
    if (!unit) continue;
    ownIsListed ||= ownUnit !== null && isSameUnit(unit, ownUnit);
    candidates.push(
      arrange(brief, neededAh, unit, { source: "catalog", component }),
    );
  }
  if (ownUnit?.chemistry === demand.chemistry && !ownIsListed) {
    candidates.unshift(
      arrange(brief, neededAh, ownUnit, { source: "own", component: null }),
    );
  }

  const ranked = candidates
    .filter((candidate) => candidate !== null)
    .sort(
      (a, b) =>
        Number(b.withinAdvisedStrings) - Number(a.withinAdvisedStrings) ||
        a.units - b.units ||
        a.capacityAh - b.capacityAh,
    );
  const isNeat = (bank: Suggestion): boolean =>
    bank.withinAdvisedStrings && !atLeast(bank.capacityAh, 2 * recommendedAh);
  if (ranked.some(isNeat)) return ranked.slice(0, MOST_SHOWN);

  const lookFor = arrange(brief, neededAh, unitToLookFor(brief, neededAh), {
    source: "lookFor",
    component: null,
  });
  if (lookFor && exceeds(brief.peakA, neededAh)) lookFor.sizedBy = "current";
  return [...(lookFor ? [lookFor] : []), ...ranked].slice(0, MOST_SHOWN);
}
