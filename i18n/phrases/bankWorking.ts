import { facts, type Words } from "i18n/words";
import { roundUp, type Day, type System } from "sizing";

/** A row of the planner's working. */
export interface BankStep {
  label: string;
  value: string;
  how?: string;
}

function stepsThatApply(steps: (BankStep | false)[]): BankStep[] {
  return steps.filter((step) => step !== false);
}

function coldText(words: Words, system: System, { bank }: Day): string {
  const temperature = words.amount(system.bankPlan.coldestC, "°C");
  return `${words.percent(bank.demand.coldShare * 100)} (${temperature})`;
}

/** From the day's use to the recommended size. A condition that changes nothing has no row. */
export function sizeSteps(words: Words, system: System, day: Day): BankStep[] {
  const { t, wattHours, ampHours, volts, percent, number } = words;
  const { demand, steps, recommendedAh } = day.bank;
  // Shown to the nearest tenth, 470.04 would read as "470, rounded up 471".
  const running = (ah: number): string => ampHours(roundUp(10 * ah) / 10);
  return stepsThatApply([
    {
      label: facts(t("loads.dailyUse"), day.name),
      value: ampHours(steps.use),
      how: `${wattHours(day.energy.dailyWh)} ÷ ${volts(system.voltage)}`,
    },
    {
      label: t("systemEditor.autonomy"),
      value: ampHours(steps.autonomy),
      how: `× ${number(demand.autonomyDays)}`,
    },
    {
      label: t("planner.depth"),
      value: running(steps.depth),
      how: `÷ ${percent(demand.dodPct)}`,
    },
    demand.coldShare < 1 && {
      label: t("planner.steps.cold"),
      value: running(steps.cold),
      how: `÷ ${coldText(words, system, day)}`,
    },
    demand.ageingFactor > 1 && {
      label: t("planner.conditions.ageing"),
      value: running(steps.ageing),
      how: `× ${number(demand.ageingFactor)}`,
    },
    demand.marginPct > 0 && {
      label: t("planner.conditions.margin"),
      value: running(steps.margin),
      how: `+ ${percent(demand.marginPct)}`,
    },
    steps.heavyLoads > steps.margin && {
      label: t("planner.conditions.heavyLoads"),
      value: running(steps.heavyLoads),
      how: `× ${number(demand.heavyLoadFactor(steps.heavyLoads), 3)}`,
    },
    { label: t("planner.steps.result"), value: ampHours(recommendedAh) },
  ]);
}

/** From the installed capacity to the days that it lasts. Empty without a bank. */
export function lastingSteps(
  words: Words,
  system: System,
  day: Day,
): BankStep[] {
  const { t, ampHours, percent, number, days } = words;
  const { demand, installedAh, usableAh, drainAh, daysReached } = day.bank;
  if (daysReached === null) return [];
  const isHeavy = drainAh > demand.dailyAh;
  const toUsable = [
    ampHours(installedAh),
    `× ${percent(demand.dodPct)}`,
    demand.coldShare < 1 && `× ${coldText(words, system, day)}`,
    demand.ageingFactor > 1 &&
      `÷ ${number(demand.ageingFactor)} (${t("planner.conditions.ageing")})`,
  ];
  return stepsThatApply([
    {
      label: t("planner.usable"),
      value: ampHours(usableAh),
      how: toUsable.filter(Boolean).join(" "),
    },
    isHeavy && {
      label: t("planner.steps.drain"),
      value: ampHours(drainAh),
      how: `${ampHours(demand.dailyAh)} × ${number(demand.heavyLoadFactor(installedAh), 3)}`,
    },
    {
      label: facts(t("planner.lasts"), day.name),
      value: days(daysReached),
      how: `${ampHours(usableAh)} ÷ ${ampHours(drainAh)}`,
    },
  ]);
}
