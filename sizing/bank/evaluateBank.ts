import { checkBalance, checkChargers } from "sizing/charging/chargingChecks";
import type { Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import { checkBatteries, checkCapacity } from "./bankChecks";
import { checkInverters, checkSharedInverters, mainsOf } from "./inverters";
import { measureDays, type Day, type Days } from "./measureDays";

/** `energy`, `bank` and `charging` are those of the deciding day. */
export interface BankEvaluation
  extends Days, Pick<Day, "energy" | "bank" | "charging"> {
  findings: Finding[];
}

function firstOfEachCode(findings: Finding[]): Finding[] {
  return findings.filter(
    (found) => findings.find(({ code }) => code === found.code) === found,
  );
}

export function evaluateBank(
  plan: Plan,
  components: readonly Component[],
): BankEvaluation {
  const mains = mainsOf(plan.loads);
  const { days, decidingDay } = measureDays(plan, mains);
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
  const { energy, bank, charging } = decidingDay;
  return { energy, bank, charging, days, decidingDay, findings };
}
