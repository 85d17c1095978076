import { same, sum } from "sizing/arithmetic";
import { inRange, RANGES } from "sizing/model/limits";
import {
  CHEMISTRIES,
  type Battery,
  type Chemistry,
  type Voltage,
} from "sizing/model/records";

/** LiFePO4's 3.2 V cells make 12.8, 25.6 or 51.2 V. */
export const LITHIUM_LABEL_RATIO = 16 / 15;
/** Parallel strings never share a current evenly. */
const PARALLEL_SHARE = 0.75;
const ASSUMED_BMS_LIMIT_A = 100;

export type BatteryUnit = Pick<
  Battery,
  "chemistry" | "unitVoltage" | "unitAh" | "maxDischargeA" | "componentId"
>;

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

export function bankLimitA(lowestUnitLimitA: number, strings: number): number {
  return strings > 1
    ? PARALLEL_SHARE * lowestUnitLimitA * strings
    : lowestUnitLimitA;
}

/** The label of an ordinary 12 V block. */
export function usualUnitVoltage(chemistry: Chemistry): number {
  return chemistry === "lifepo4" ? 12.8 : 12;
}
