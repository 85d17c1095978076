import { exceeds, quotient, roundUp } from "sizing/arithmetic";
import { rechargeOf } from "sizing/charging/charging";
import { forecastCharge, type ChargeForecast } from "sizing/charging/forecast";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Component } from "sizing/model/component";
import { CHEMISTRIES, type Chemistry, type Plan } from "sizing/model/records";
import {
  demandOf,
  recommendedAhOf,
  sizingSteps,
  usableAh,
  withHeavyLoadsAh,
} from "./bankSize";
import type { BankEvaluation } from "./evaluateBank";
import { rateFactor } from "./heavyLoads";
import type { Day } from "./measureDays";
import { suggestBanks, type BankBrief, type Suggestion } from "./suggestions";

/** Heavy loads are worth a mention once they add more than 5%. */
const NOTABLE_RATIO = 1.05;

export interface ChemistryOption {
  chemistry: Chemistry;
  capacityAh: number;
  weightKg: number;
  fullChargeH: number | null;
  cycles: number;
}

export interface Runtime {
  loadId: string;
  name: string;
  /** Null for a load that draws nothing. Below 1 the law fails, so only "under 1 h" may be said. */
  hours: number | null;
}

export interface BankAdvice {
  heavyLoadsAh: number | null;
  suggestions: Suggestion[];
  /** Of the deciding day. */
  forecast: ChargeForecast | null;
  chemistries: ChemistryOption[];
  runtimes: Runtime[];
}

/** The governing chemistry keeps its depth; any other starts from its default. */
function briefFor(
  { system }: Plan,
  { days, decidingDay, energy, charging }: BankEvaluation,
  chemistry: Chemistry,
): BankBrief {
  function sized(day: Day): Pick<Day["bank"], "demand" | "steps"> {
    if (chemistry === day.bank.demand.chemistry) return day.bank;
    const { defaultDodPct } = CHEMISTRY[chemistry];
    const demand = demandOf(system, day.energy, chemistry, defaultDodPct);
    return { demand, steps: sizingSteps(demand) };
  }
  const deciding = sized(decidingDay);
  const all = days.map((day) => (day === decidingDay ? deciding : sized(day)));
  return {
    demand: deciding.demand,
    // The margin is spare on top of the days, so it is left out of what reaches them.
    days: all.map(({ demand, steps }) => ({ demand, lightAh: steps.ageing })),
    recommendedAh: Math.max(...all.map(({ steps }) => recommendedAhOf(steps))),
    voltage: system.voltage,
    peak: energy,
    chargeA: charging.outputA,
  };
}

export function suggestionsFor(
  plan: Plan,
  evaluation: BankEvaluation,
  chemistry: Chemistry,
  components: readonly Component[],
): Suggestion[] {
  return suggestBanks(
    briefFor(plan, evaluation, chemistry),
    evaluation.bank.governing,
    components,
  );
}

export function compareChemistries(
  plan: Plan,
  evaluation: BankEvaluation,
): ChemistryOption[] {
  return CHEMISTRIES.map((chemistry) => {
    const brief = briefFor(plan, evaluation, chemistry);
    const { demand, recommendedAh: capacityAh, voltage, chargeA } = brief;
    const { whPerKg, cycles } = CHEMISTRY[chemistry];
    return {
      chemistry,
      capacityAh,
      weightKg: (capacityAh * voltage) / whPerKg,
      fullChargeH: rechargeOf(demand, capacityAh, chargeA)?.totalH ?? null,
      cycles,
    };
  });
}

/** The size with heavy loads counted, where they are not and would add much. */
export function heavyLoadsAhOf({ bank, days }: BankEvaluation): number | null {
  if (bank.demand.countsHeavyLoads) return null;
  const heavyAh = Math.max(
    ...days.map((day) =>
      withHeavyLoadsAh(day.bank.demand, day.bank.steps.margin),
    ),
  );
  return exceeds(heavyAh, NOTABLE_RATIO * bank.steps.margin) &&
    roundUp(heavyAh) > bank.recommendedAh
    ? roundUp(heavyAh)
    : null;
}

export function runtimesOf({ bank, energy }: BankEvaluation): Runtime[] {
  const { demand, plannedAh } = bank;
  if (plannedAh === 0) return [];
  const givesAh = usableAh(demand, plannedAh);
  return energy.uses.map(({ id, name, aloneA }) => ({
    loadId: id,
    name,
    hours: quotient(
      givesAh,
      aloneA * rateFactor(demand.chemistry, aloneA, plannedAh),
    ),
  }));
}

/** All that the planner shows beyond `evaluate`, for the installed bank or else the recommended one. */
export function planBank(
  plan: Plan,
  evaluation: BankEvaluation,
  components: readonly Component[] = [],
): BankAdvice {
  const { chemistry } = evaluation.bank.demand;
  return {
    heavyLoadsAh: heavyLoadsAhOf(evaluation),
    suggestions: suggestionsFor(plan, evaluation, chemistry, components),
    forecast: forecastCharge(evaluation.decidingDay),
    chemistries: compareChemistries(plan, evaluation),
    runtimes: runtimesOf(evaluation),
  };
}
