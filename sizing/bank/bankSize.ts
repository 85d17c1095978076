import { quotient, roundUp } from "sizing/arithmetic";
import { coldShare } from "sizing/model/chemistry";
import type { Energy } from "./energy";
import { heavyLoadFactor, type HeavyLoadFactor } from "./heavyLoads";
import type { Chemistry, System } from "sizing/model/records";

/** A battery's life ends at 80% of its capacity. */
const AGEING_FACTOR = 1.25;
const SETTLED_SHARE = 1e-13;
const MAX_ROUNDS = 60;

/** A day's use set against one chemistry, at a depth and under the system's conditions. */
export interface Demand {
  chemistry: Chemistry;
  dodPct: number;
  dailyAh: number;
  autonomyDays: number;
  coldShare: number;
  ageingFactor: number;
  marginPct: number;
  countsHeavyLoads: boolean;
  heavyLoadFactor: HeavyLoadFactor;
}

export function demandOf(
  system: System,
  energy: Energy,
  chemistry: Chemistry,
  dodPct: number,
): Demand {
  const { coldestC, ageing, marginPct, heavyLoads } = system.bankPlan;
  return {
    chemistry,
    dodPct,
    dailyAh: energy.dailyAh,
    autonomyDays: system.autonomyDays,
    coldShare: coldShare(chemistry, coldestC),
    ageingFactor: ageing ? AGEING_FACTOR : 1,
    marginPct,
    countsHeavyLoads: heavyLoads,
    heavyLoadFactor: heavyLoadFactor(energy.draws, chemistry),
  };
}

/** The running Ah after each step of the sizing, unrounded. */
export interface SizingSteps {
  use: number;
  autonomy: number;
  depth: number;
  cold: number;
  ageing: number;
  margin: number;
  heavyLoads: number;
}

/** A larger bank suffers less from heavy loads, so size and factor are settled together. */
export function withHeavyLoadsAh(demand: Demand, lightAh: number): number {
  let needAh = lightAh;
  for (let round = 0; round < MAX_ROUNDS && lightAh > 0; round++) {
    const previousAh = needAh;
    needAh = lightAh * demand.heavyLoadFactor(previousAh);
    if (Math.abs(needAh - previousAh) <= SETTLED_SHARE * needAh) break;
  }
  return needAh;
}

export function sizingSteps(demand: Demand): SizingSteps {
  const autonomy = demand.dailyAh * demand.autonomyDays;
  const depth = autonomy / (demand.dodPct / 100);
  const cold = depth / demand.coldShare;
  const ageing = cold * demand.ageingFactor;
  const margin = ageing * (1 + demand.marginPct / 100);
  const heavyLoads = demand.countsHeavyLoads
    ? withHeavyLoadsAh(demand, margin)
    : margin;
  return {
    use: demand.dailyAh,
    autonomy,
    depth,
    cold,
    ageing,
    margin,
    heavyLoads,
  };
}

export function recommendedAhOf(steps: SizingSteps): number {
  return roundUp(steps.heavyLoads);
}

/** What a bank holds when cold and aged. */
export function effectiveAh(demand: Demand, capacityAh: number): number {
  return (capacityAh * demand.coldShare) / demand.ageingFactor;
}

export function usableAh(demand: Demand, capacityAh: number): number {
  return (effectiveAh(demand, capacityAh) * demand.dodPct) / 100;
}

/** Heavy loads always count here, whether or not the sizing counts them. */
export function daysReached(demand: Demand, capacityAh: number): number | null {
  if (capacityAh === 0) return null;
  return quotient(
    usableAh(demand, capacityAh),
    demand.dailyAh * demand.heavyLoadFactor(capacityAh),
  );
}
