import { same, sum } from "sizing/arithmetic";
import type { Component } from "sizing/model/component";
import { inRange, RANGES } from "sizing/model/limits";
import {
  CHEMISTRIES,
  type Battery,
  type Chemistry,
  type Voltage,
} from "sizing/model/records";
import type { Peak } from "./energy";

/** LiFePO4's 3.2 V cells make 12.8, 25.6 or 51.2 V. */
export const LITHIUM_LABEL_RATIO = 16 / 15;
/** Parallel strings never share a current evenly. */
export const PARALLEL_SHARE = 0.75;
const ASSUMED_BMS_LIMIT_A = 100;
/** Below this a LiFePO4 unit is a bare cell or pack. */
const LEAST_PROTECTED_V = 12;

export type BatteryUnit = Pick<
  Battery,
  | "chemistry"
  | "unitVoltage"
  | "unitAh"
  | "maxDischargeA"
  | "shortCircuitA"
  | "componentId"
>;

export type Arrangement = Pick<Battery, "seriesCount" | "parallelCount">;

export function bankVoltageOf(
  row: Pick<Battery, "unitVoltage" | "seriesCount">,
): number {
  return row.unitVoltage * row.seriesCount;
}

export function capacityOf(
  row: Pick<Battery, "unitAh" | "parallelCount">,
): number {
  return row.unitAh * row.parallelCount;
}

export function unitsOf({ seriesCount, parallelCount }: Arrangement): number {
  return seriesCount * parallelCount;
}

export function needsExternalBms(
  { chemistry, unitVoltage }: Pick<Battery, "chemistry" | "unitVoltage">,
  component: Component | null | undefined,
): boolean {
  return (
    component?.needsExternalBms === true ||
    (chemistry === "lifepo4" && unitVoltage < LEAST_PROTECTED_V)
  );
}

/** The bank voltages that count as the system's, the usual label first. */
function acceptedVoltages(chemistry: Chemistry, voltage: Voltage): number[] {
  return chemistry === "lifepo4"
    ? [voltage * LITHIUM_LABEL_RATIO, voltage]
    : [voltage];
}

export function matchesVoltage(row: Battery, voltage: Voltage): boolean {
  return acceptedVoltages(row.chemistry, voltage).some((volts) =>
    same(bankVoltageOf(row), volts),
  );
}

/** How many units in series make the system voltage, if any number does. */
export function matchingSeries(
  { chemistry, unitVoltage }: Pick<Battery, "chemistry" | "unitVoltage">,
  voltage: Voltage,
): number | null {
  for (const volts of acceptedVoltages(chemistry, voltage)) {
    const count = Math.round(volts / unitVoltage);
    if (same(count * unitVoltage, volts) && inRange(count, RANGES.count))
      return count;
  }
  return null;
}

/** The same units wired for the system voltage. Where they do not divide, the nearest banks with more and with fewer. */
export function matchingArrangements(
  unit: BatteryUnit,
  units: number,
  voltage: Voltage,
): Arrangement[] {
  const seriesCount = matchingSeries(unit, voltage);
  if (seriesCount === null) return [];
  const strings = units / seriesCount;
  return [...new Set([Math.ceil(strings), Math.floor(strings)])]
    .filter((parallelCount) => inRange(parallelCount, RANGES.count))
    .map((parallelCount) => ({ seriesCount, parallelCount }));
}

/** The row that sets chemistry and depth: the one with the lowest depth. */
export function governingRow(rows: readonly Battery[]): Battery | null {
  const [governing] = [...rows].sort(
    (a, b) =>
      a.dodPct - b.dodPct ||
      CHEMISTRIES.indexOf(a.chemistry) - CHEMISTRIES.indexOf(b.chemistry),
  );
  return governing ?? null;
}

export function stringsOf(rows: readonly Battery[]): number {
  return sum(rows, (row) => row.parallelCount);
}

/** A unit's stated limit, else 1C, and for LiFePO4 at most 100 A. */
export function unitLimitA({
  chemistry,
  unitAh,
  maxDischargeA,
}: BatteryUnit): number {
  return (
    maxDischargeA ??
    (chemistry === "lifepo4" ? Math.min(unitAh, ASSUMED_BMS_LIMIT_A) : unitAh)
  );
}

/** What a unit's limit is held against. Lead gives a motor its short burst; a BMS or a stated limit does not. */
export function limitedCurrentA(
  { chemistry, maxDischargeA }: Pick<Battery, "chemistry" | "maxDischargeA">,
  { peakA, sustainedA }: Peak,
): number {
  return chemistry !== "lifepo4" && maxDischargeA === null ? sustainedA : peakA;
}

export function bankLimitA(lowestUnitLimitA: number, strings: number): number {
  return strings > 1
    ? PARALLEL_SHARE * lowestUnitLimitA * strings
    : lowestUnitLimitA;
}

/** The label of an ordinary 12 V block. */
export function usualUnitVoltage(chemistry: Chemistry): number {
  return chemistry === "lifepo4" ? 12.8 : 12;
}

/** Ordinary 12 V blocks, enough in series for the system. */
export function usualString(
  chemistry: Chemistry,
  voltage: Voltage,
): Pick<Battery, "unitVoltage" | "seriesCount"> {
  return {
    unitVoltage: usualUnitVoltage(chemistry),
    seriesCount: voltage / 12,
  };
}

export function isSameUnit(a: BatteryUnit, b: BatteryUnit): boolean {
  return (
    a.componentId === b.componentId &&
    a.chemistry === b.chemistry &&
    same(a.unitVoltage, b.unitVoltage) &&
    same(a.unitAh, b.unitAh) &&
    a.maxDischargeA === b.maxDischargeA
  );
}
