import { roundUp } from "sizing/arithmetic";
import { CHEMISTRY } from "sizing/model/chemistry";
import { RANGES } from "sizing/model/limits";
import type { Chemistry, Voltage } from "sizing/model/records";
import { bankLimitA, LITHIUM_LABEL_RATIO, type BatteryUnit } from "./batteries";

/** The largest capacities commonly sold as one block, by the block's voltage. */
const LARGEST_LITHIUM_AH = 300;
const LARGEST_12_V_LEAD_AH = 260;
const LARGEST_6_V_LEAD_AH = 450;
const LARGEST_2_V_LEAD_AH = 3000;

function roundUpToSold(value: number): number {
  const step = value < 50 ? 5 : 10;
  return Math.max(step, roundUp(value / step) * step);
}

/** A unit that would make a neat bank, for when no listed one does. */
export function unitToLookFor(
  chemistry: Chemistry,
  voltage: Voltage,
  neededAh: number,
  peakA: number,
): BatteryUnit {
  const isLithium = chemistry === "lifepo4";
  const strings = Math.min(
    CHEMISTRY[chemistry].advisedStrings,
    Math.max(
      1,
      roundUp(
        neededAh / (isLithium ? LARGEST_LITHIUM_AH : LARGEST_2_V_LEAD_AH),
      ),
    ),
  );
  const unitA = peakA / bankLimitA(1, strings);
  // Unless its maker says more, a unit is trusted with 1C.
  const unitAh = Math.min(
    RANGES.capacityAh.max,
    roundUpToSold(Math.max(neededAh / strings, unitA)),
  );
  const leadV =
    unitAh <= LARGEST_12_V_LEAD_AH ? 12 : unitAh <= LARGEST_6_V_LEAD_AH ? 6 : 2;
  return {
    chemistry,
    unitVoltage: isLithium
      ? Number((voltage * LITHIUM_LABEL_RATIO).toFixed(1))
      : leadV,
    unitAh,
    maxDischargeA: isLithium
      ? Math.min(RANGES.currentA.max, Math.max(1, roundUp(unitA)))
      : null,
    shortCircuitA: null,
    componentId: null,
  };
}
