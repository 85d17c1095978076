import { atLeast, exceeds, roundUp } from "sizing/arithmetic";
import { daysReached, withHeavyLoadsAh, type Demand } from "./bankSize";
import {
  bankLimitA,
  isSameUnit,
  limitedCurrentA,
  matchingSeries,
  needsExternalBms,
  unitLimitA,
  type BatteryUnit,
} from "./batteries";
import type { Peak } from "./energy";
import { unitToLookFor } from "./unitToLookFor";
import { CHEMISTRY } from "sizing/model/chemistry";
import { RANGES } from "sizing/model/limits";
import type { Component } from "sizing/model/component";
import type { Battery, Voltage } from "sizing/model/records";

const MOST_SHOWN = 3;
/** Up to this many times the need, fewer units are worth the excess. */
const FAIR_RATIO = 1.5;

export interface Suggestion {
  /** A library component, the user's own unit, or a unit size to look for, which is no real battery and is never stored. */
  source: "catalog" | "own" | "lookFor";
  component: Component | null;
  battery: Omit<Battery, "id" | "systemId">;
  units: number;
  capacityAh: number;
  energyKwh: number;
  weightKg: number | null;
  /** On the day that lasts shorter. */
  daysReached: number;
  sizedBy: "energy" | "current";
  withinAdvisedStrings: boolean;
  needsExternalBms: boolean;
  /** The most that it should be charged with, where the chargers give more. */
  exceededChargeA: number | null;
}

export interface BankBrief {
  /** Of the day that decides the size. */
  demand: Demand;
  /** Of every kind of day, with the Ah that reach its days before heavy loads. */
  days: { demand: Demand; lightAh: number }[];
  recommendedAh: number;
  voltage: Voltage;
  peak: Peak;
  chargeA: number;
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
    shortCircuitA: null,
    componentId: component.id,
  };
}

function arrange(
  { demand, days, voltage, peak, chargeA }: BankBrief,
  neededAh: number,
  unit: BatteryUnit,
  origin: Pick<Suggestion, "source" | "component">,
): Suggestion | null {
  const { chemistry, unitAh } = unit;
  const peakA = limitedCurrentA(unit, peak);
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
  const { advisedStrings, maxChargeC } = CHEMISTRY[chemistry];
  const mostChargeA = maxChargeC * capacityAh;
  return {
    ...origin,
    battery: {
      chemistry,
      unitVoltage: unit.unitVoltage,
      unitAh,
      maxDischargeA: unit.maxDischargeA,
      shortCircuitA: unit.shortCircuitA,
      componentId: unit.componentId,
      seriesCount,
      parallelCount,
      dodPct: demand.dodPct,
      owned: false,
    },
    units,
    capacityAh,
    energyKwh: energyKwh(capacityAh, voltage),
    weightKg: component?.weightKg ? component.weightKg * units : null,
    daysReached: Math.min(
      ...days.map((day) => daysReached(day.demand, capacityAh) ?? Infinity),
    ),
    sizedBy: parallelCount > forEnergy ? "current" : "energy",
    withinAdvisedStrings: parallelCount <= advisedStrings,
    needsExternalBms: needsExternalBms(unit, component),
    exceededChargeA: exceeds(chargeA, mostChargeA) ? mostChargeA : null,
  };
}

/** Up to three banks that match the voltage, carry the peak current and last the days asked for. */
export function suggestBanks(
  brief: BankBrief,
  ownUnit: BatteryUnit | null,
  components: readonly Component[],
): Suggestion[] {
  const { demand, days, recommendedAh, voltage, peak } = brief;
  if (recommendedAh === 0) return [];
  const neededAh = Math.max(
    recommendedAh,
    ...days.map((day) => withHeavyLoadsAh(day.demand, day.lightAh)),
  );

  const candidates: (Suggestion | null)[] = [];
  let ownIsListed = false;
  for (const component of components) {
    const unit =
      component.chemistry === demand.chemistry
        ? unitOfComponent(component)
        : null;
    if (!unit) continue;
    const isOwn = ownUnit !== null && isSameUnit(unit, ownUnit);
    ownIsListed ||= isOwn;
    candidates.push(
      arrange(brief, neededAh, isOwn ? ownUnit : unit, {
        source: "catalog",
        component,
      }),
    );
  }
  if (ownUnit?.chemistry === demand.chemistry && !ownIsListed) {
    const component =
      components.find(({ id }) => id === ownUnit.componentId) ?? null;
    candidates.unshift(
      arrange(brief, neededAh, ownUnit, { source: "own", component }),
    );
  }

  const isOversize = ({ capacityAh }: Suggestion): boolean =>
    exceeds(capacityAh, FAIR_RATIO * neededAh);
  const ranked = candidates
    .filter((candidate) => candidate !== null)
    .sort(
      (a, b) =>
        Number(a.needsExternalBms) - Number(b.needsExternalBms) ||
        Number(b.withinAdvisedStrings) - Number(a.withinAdvisedStrings) ||
        Number(isOversize(a)) - Number(isOversize(b)) ||
        a.units - b.units ||
        a.capacityAh - b.capacityAh,
    )
    .slice(0, MOST_SHOWN);
  const isNeat = (bank: Suggestion): boolean =>
    bank.withinAdvisedStrings && !atLeast(bank.capacityAh, 2 * recommendedAh);
  if (ranked.some(isNeat)) return ranked;

  const { chemistry } = demand;
  const peakA = limitedCurrentA({ chemistry, maxDischargeA: null }, peak);
  const wanted = unitToLookFor(chemistry, voltage, neededAh, peakA);
  const lookFor = arrange(brief, neededAh, wanted, {
    source: "lookFor",
    component: null,
  });
  if (lookFor && exceeds(peakA, neededAh)) lookFor.sizedBy = "current";
  return [...(lookFor ? [lookFor] : []), ...ranked].slice(0, MOST_SHOWN);
}
