import { exceeds, quotient, roundUp } from "sizing/arithmetic";
import {
  demandOf,
  recommendedAhOf,
  sizingSteps,
  usableAh,
  withHeavyLoadsAh,
  type Demand,
} from "./bankSize";
import { rechargeOf } from "sizing/charging/charging";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Evaluation } from "sizing/evaluate";
import { rateFactor } from "./heavyLoads";
import type { Component } from "sizing/model/component";
import { CHEMISTRIES, type Chemistry, type Plan } from "sizing/model/records";
import { forecastCharge, type ChargeForecast } from "./stateOfCharge";
import {
  energyKwh,
  suggestBanks,
  type BankBrief,
  type Suggestion,
} from "./suggestions";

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
  /** Null for a load that draws nothing. Below 1 the law fails, so only "under 1 h" may be said. */
  hours: number | null;
}

export interface BankAdvice {
  recommendedKwh: number;
  /** The size with heavy loads counted, where they are not and would add much. */
  heavyLoadsAh: number | null;
  suggestions: Suggestion[];
  forecast: ChargeForecast | null;
  chemistries: ChemistryOption[];
  runtimes: Runtime[];
}

/** The governing chemistry keeps its depth; any other starts from its default. */
function briefFor(
  { system }: Plan,
  { energy, bank }: Evaluation,
  chemistry: Chemistry,
): BankBrief {
  const governs = chemistry === bank.demand.chemistry;
  const demand = governs
    ? bank.demand
    : demandOf(system, energy, chemistry, CHEMISTRY[chemistry].defaultDodPct);
  return {
    demand,
    steps: governs ? bank.steps : sizingSteps(demand),
    voltage: system.voltage,
    peakA: energy.peakA,
  };
}

export function suggestionsFor(
  plan: Plan,
  evaluation: Evaluation,
  chemistry: Chemistry,
  components: readonly Component[],
): Suggestion[] {
  return suggestBanks(
    briefFor(plan, evaluation, chemistry),
    evaluation.bank.governing,
    components,
  );
}

function optionFor(
  plan: Plan,
  evaluation: Evaluation,
  chemistry: Chemistry,
): ChemistryOption {
  const { demand, steps, voltage } = briefFor(plan, evaluation, chemistry);
  const { whPerKg, cycles } = CHEMISTRY[chemistry];
  const capacityAh = recommendedAhOf(steps);
  return {
    chemistry,
    capacityAh,
    weightKg: (capacityAh * voltage) / whPerKg,
    fullChargeH:
      rechargeOf(demand, capacityAh, evaluation.charging.outputA)?.totalH ??
      null,
    cycles,
  };
}

function runtimeH(
  demand: Demand,
  capacityAh: number,
  currentA: number,
): number | null {
  return quotient(
    usableAh(demand, capacityAh),
    currentA * rateFactor(demand.chemistry, currentA, capacityAh),
  );
}

/** What the planner shows beyond `evaluate`, for the installed bank or else the recommended one. */
export function planBank(
  plan: Plan,
  evaluation: Evaluation,
  components: readonly Component[] = [],
): BankAdvice {
  const { demand, steps, recommendedAh, plannedAh } = evaluation.bank;
  const heavyAh = demand.countsHeavyLoads
    ? steps.margin
    : withHeavyLoadsAh(demand, steps.margin);
  const isNotable =
    exceeds(heavyAh, NOTABLE_RATIO * steps.margin) &&
    roundUp(heavyAh) > recommendedAh;
  return {
    recommendedKwh: energyKwh(recommendedAh, plan.system.voltage),
    heavyLoadsAh: isNotable ? roundUp(heavyAh) : null,
    suggestions: suggestionsFor(plan, evaluation, demand.chemistry, components),
    forecast: forecastCharge(demand, plannedAh, plan.chargers),
    chemistries: CHEMISTRIES.map((chemistry) =>
      optionFor(plan, evaluation, chemistry),
    ),
    runtimes:
      plannedAh === 0
        ? []
        : evaluation.energy.uses.map(({ id, drawA }) => ({
            loadId: id,
            hours: runtimeH(demand, plannedAh, drawA),
          })),
  };
}
