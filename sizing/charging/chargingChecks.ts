import { exceeds } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import type { Day } from "sizing/bank/measureDays";
import { finding, type Finding, type Subject } from "sizing/findings";
import type { Charger, Plan, Voltage } from "sizing/model/records";
import {
  panelCurrentA,
  panelWOf,
  suitsVoltage,
  VOLTAGE_TOLERANCE,
  whyUnused,
  type Unused,
} from "./chargers";
import { chargeLimitA } from "./charging";
import { isControllerFull } from "./controllers";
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

function checkController(charger: Charger, voltage: Voltage): Finding[] {
  const { id, outputA } = charger;
  const panelW = panelWOf(charger);
  if (panelW === null || !isControllerFull(panelW, outputA, voltage)) return [];
  const figures = { panelW, panelsA: panelCurrentA(panelW, voltage), outputA };
  return [finding("controllerFull", { kind: "charger", id }, figures)];
}

function checkRate(bank: Bank, chargeA: number): Finding[] {
  const { installedAh, demand } = bank;
  if (chargeA === 0) return [];
  const limitA = chargeLimitA(bank);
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
    ...chargers.flatMap((charger) => checkController(charger, system.voltage)),
    ...checkRate(bank, charging.outputA),
  ];
}

function unusedIn({ system, chargers }: Plan): Unused | null {
  const reasons = chargers.map((each) => whyUnused(each, system.voltage));
  return reasons.includes("switchedOff")
    ? "switchedOff"
    : (reasons.find((reason) => reason !== null) ?? null);
}

export function checkBalance(plan: Plan, day: Day): Finding[] {
  const { verdict, dailyAh: chargedAh } = day.charging;
  const usedAh = day.energy.dailyAh;
  if (!verdict || verdict.kind === "holds") return [];
  if (plan.chargers.length === 0)
    return [finding("noCharger", CHARGING, { usedAh, day: day.name })];

  const shortfall = {
    day: day.name,
    gap: gapOf(plan, day),
    unused: unusedIn(plan),
    lastsOneDay: (day.bank.plannedDays ?? 0) >= 1,
  };
  if (verdict.kind !== "reachesFloor") {
    const { refill } = verdict;
    return [finding("slowRefill", CHARGING, { ...shortfall, refill })];
  }
  if (exceeds(usedAh, chargedAh)) {
    const balance = { chargedAh, usedAh, shortAh: usedAh - chargedAh };
    return [finding("chargeDeficit", CHARGING, { ...shortfall, ...balance })];
  }
  const floorDay = verdict.day;
  return [finding("bankRunsDown", CHARGING, { ...shortfall, floorDay })];
}
