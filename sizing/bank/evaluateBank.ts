import { checkBalance, checkChargers } from "sizing/charging/chargingChecks";
import { worstFirst, type Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import { onWorseDay } from "./bank";
import { checkBatteries, checkCapacity } from "./bankChecks";
import { checkInverters, checkSharedInverters, mainsOf } from "./inverters";
import { measureDays, type Day, type Days } from "./measureDays";

/** `energy`, `bank` and `charging` are those of the deciding day, except that the bank lasts as on the shorter day. */
export interface BankEvaluation
  extends Days, Pick<Day, "energy" | "bank" | "charging"> {
  findings: Finding[];
  /** The day with a problem, and otherwise the deciding day. */
  openingDay: Day;
}

function firstOfEachCode(findings: Finding[]): Finding[] {
  return findings.filter(
    (found) => findings.find(({ code }) => code === found.code) === found,
  );
}

/** The kind of day that a finding comes from, if it comes from one. */
export function dayOf(days: readonly Day[], found: Finding): Day | undefined {
  return days.find(({ name }) => "day" in found && found.day === name);
}

export function evaluateBank(
  plan: Plan,
  components: readonly Component[],
): BankEvaluation {
  const mains = mainsOf(plan.loads);
  const { days, decidingDay, shorterDay } = measureDays(plan, mains);
  const hardestFirst = [...new Set([decidingDay, ...days])];
  const balances = hardestFirst.flatMap((day) => checkBalance(plan, day));
  const findings = [
    ...checkInverters(mains),
    // What mends the harder day mends the other, so these are said once.
    ...firstOfEachCode(
      hardestFirst.flatMap((day) => [
        ...checkSharedInverters(mains, day),
        ...checkCapacity(plan, day),
      ]),
    ),
    ...checkBatteries(plan, decidingDay, components),
    // Each day has hours of its own, and so a gap of its own.
    ...(plan.chargers.length > 0 ? balances : firstOfEachCode(balances)),
    ...checkChargers(plan, decidingDay),
  ];
  const problemDay = worstFirst([...balances, ...findings])
    .filter(
      ({ severity, code }) => severity !== "note" || code === "slowRefill",
    )
    .map((found) => dayOf(days, found))
    .find((day) => day !== undefined);
  return {
    energy: decidingDay.energy,
    bank: onWorseDay(decidingDay.bank, shorterDay.bank),
    charging: decidingDay.charging,
    days,
    decidingDay,
    shorterDay,
    openingDay: problemDay ?? decidingDay,
    findings,
  };
}
