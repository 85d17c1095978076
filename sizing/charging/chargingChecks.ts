import { exceeds } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import type { Day } from "sizing/bank/measureDays";
import { finding, type Finding, type Subject } from "sizing/findings";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Charger, Plan, Voltage } from "sizing/model/records";
import { suitsVoltage, VOLTAGE_TOLERANCE } from "./chargers";
import { gapOf } from "./gap";

const CHARGING: Subject = { kind: "charging" };
/** Equalising a 12 V lead battery takes up to 16.2 V. */
const HIGHEST_SETPOINT_RATIO = 1.35;
const LEAD_LEAST_CHARGE_C = 0.1;

function checkVoltage(charger: Charger, systemV: Voltage): Finding[] {
  if (suitsVoltage(charger, systemV)) return [];
  const { id, outputV } = charger;
  const subject: Subject = { kind: "charger", id };
  if (!exceeds(Math.abs(outputV - systemV), VOLTAGE_TOLERANCE * systemV))
    return [finding("chargerTooLow", subject, { outputV, systemV })];
  const isSetpoint =
    outputV > systemV && !exceeds(outputV, HIGHEST_SETPOINT_RATIO * systemV);
  return [finding("chargerVoltage", subject, { outputV, systemV, isSetpoint })];
}

function checkRate(
  { rows, installedAh, demand }: Bank,
  chargeA: number,
): Finding[] {
  if (rows.length === 0 || chargeA === 0) return [];
  const limitA =
    Math.min(...rows.map((row) => CHEMISTRY[row.chemistry].maxChargeC)) *
    installedAh;
  if (exceeds(chargeA, limitA))
    return [finding("chargeRate", CHARGING, { chargeA, limitA })];
  const advisedA = LEAD_LEAST_CHARGE_C * installedAh;
  return demand.chemistry !== "lifepo4" && exceeds(advisedA, chargeA)
    ? [finding("leadLowCharge", CHARGING, { chargeA, advisedA })]
    : [];
}

/** What is wrong with the chargers on any day. */
export function checkChargers(
  { system, chargers }: Plan,
  { bank, charging }: Day,
): Finding[] {
  return [
    ...chargers.flatMap((charger) => checkVoltage(charger, system.voltage)),
    ...checkRate(bank, charging.outputA),
  ];
}

function unusedIn({
  system,
  chargers,
}: Plan): "switchedOff" | "wrongVoltage" | null {
  const suits = (charger: Charger): boolean =>
    suitsVoltage(charger, system.voltage);
  if (chargers.some((charger) => !charger.enabled && suits(charger)))
    return "switchedOff";
  return chargers.every(suits) ? null : "wrongVoltage";
}

export function checkBalance(plan: Plan, day: Day): Finding[] {
  const { keepsUp, verdict, dailyAh: chargedAh } = day.charging;
  const usedAh = day.energy.dailyAh;
  if (keepsUp) return [];
  if (plan.chargers.length === 0)
    return [finding("noCharger", CHARGING, { usedAh, day: day.name })];

  const shortfall = {
    day: day.name,
    gap: gapOf(plan, day),
    unused: unusedIn(plan),
  };
  if (exceeds(usedAh, chargedAh)) {
    const balance = { chargedAh, usedAh, shortAh: usedAh - chargedAh };
    return [finding("chargeDeficit", CHARGING, { ...shortfall, ...balance })];
  }
  const floorDay = verdict?.kind === "reachesFloor" ? verdict.day : null;
  return [finding("bankRunsDown", CHARGING, { ...shortfall, floorDay })];
}
