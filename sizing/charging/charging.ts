import { clamp, exceeds, quotient, sum } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import type { Demand } from "sizing/bank/bankSize";
import { CHEMISTRY } from "sizing/model/chemistry";
import { finding, type Finding, type Subject } from "sizing/findings";
import type { Charger, Plan, Voltage } from "sizing/model/records";

const CHARGING: Subject = { kind: "charging" };
const FULL_SHARE = 0.99;
const VOLTAGE_TOLERANCE = 0.2;
/** Equalising a 12 V lead battery takes up to 16.2 V. */
const HIGHEST_SETPOINT_RATIO = 1.35;
const LEAD_LEAST_CHARGE_C = 0.1;

export interface Recharge {
  /** At the chargers' full current. */
  bulkH: number;
  /** The slow finish, to 99%. */
  finishH: number;
  totalH: number;
}

export interface Charging {
  /** Of the enabled chargers together. */
  outputA: number;
  dailyAh: number;
  /** The best case: no losses and no slow finish. */
  chargeTimeH: number | null;
  fullChargeH: number | null;
  recharge: Recharge | null;
}

export function dailyAhOf({
  enabled,
  outputA,
  hoursPerDay,
}: Pick<Charger, "enabled" | "outputA" | "hoursPerDay">): number {
  return enabled ? outputA * hoursPerDay : 0;
}

/** From the floor to full, with the loads off. */
export function rechargeOf(
  { chemistry, dodPct }: Pick<Demand, "chemistry" | "dodPct">,
  capacityAh: number,
  outputA: number,
): Recharge | null {
  const { chargeEfficiency, taperH } = CHEMISTRY[chemistry];
  const sharePerH = quotient(chargeEfficiency * outputA, capacityAh);
  if (!sharePerH) return null;
  const start = 1 - dodPct / 100;
  const knee = clamp(1 - taperH * sharePerH, start, FULL_SHARE);
  const bulkH = quotient(knee - start, sharePerH);
  const finishH = taperH * Math.log((1 - knee) / (1 - FULL_SHARE));
  return bulkH === null ? null : { bulkH, finishH, totalH: bulkH + finishH };
}

export function measureCharging(
  chargers: readonly Charger[],
  { demand, installedAh }: Bank,
): Charging {
  const outputA = sum(chargers, (charger) =>
    charger.enabled ? charger.outputA : 0,
  );
  const recharge = rechargeOf(demand, installedAh, outputA);
  return {
    outputA,
    dailyAh: sum(chargers, dailyAhOf),
    chargeTimeH:
      recharge && quotient((installedAh * demand.dodPct) / 100, outputA),
    fullChargeH: recharge?.totalH ?? null,
    recharge,
  };
}

function checkVoltage({ id, outputV }: Charger, systemV: Voltage): Finding[] {
  if (!exceeds(Math.abs(outputV - systemV), VOLTAGE_TOLERANCE * systemV))
    return [];
  const isSetpoint =
    outputV > systemV && !exceeds(outputV, HIGHEST_SETPOINT_RATIO * systemV);
  return [
    finding(
      "chargerVoltage",
      { kind: "charger", id },
      { outputV, systemV, isSetpoint },
    ),
  ];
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

function checkBalance(
  chargers: readonly Charger[],
  usedAh: number,
  chargedAh: number,
): Finding[] {
  if (!exceeds(usedAh, chargedAh)) return [];
  return chargers.length === 0
    ? [finding("noCharger", CHARGING, { usedAh })]
    : [
        finding("chargeDeficit", CHARGING, {
          chargedAh,
          usedAh,
          shortAh: usedAh - chargedAh,
        }),
      ];
}

export function checkCharging(
  { system, chargers }: Plan,
  bank: Bank,
  charging: Charging,
): Finding[] {
  return [
    ...chargers.flatMap((charger) => checkVoltage(charger, system.voltage)),
    ...checkBalance(chargers, bank.demand.dailyAh, charging.dailyAh),
    ...checkRate(bank, charging.outputA),
  ];
}
