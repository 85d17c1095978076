import { atLeast, exceeds, sum } from "sizing/arithmetic";
import { hoursOn, type DayIndex } from "sizing/bank/days";
import type { Charger, Voltage } from "sizing/model/records";

export const VOLTAGE_TOLERANCE = 0.2;
/** Of a panel's rating, what is left after heat, dirt and the higher charging voltage. */
const PANEL_YIELD = 0.75;

/** So much current for so many hours of one day. */
export interface Source {
  currentA: number;
  hours: number;
}

export interface ChargerSource extends Source {
  charger: Charger;
}

/** A charger below the system voltage cannot charge, and one far above it must not. */
export function suitsVoltage(
  { outputV }: Pick<Charger, "outputV">,
  voltage: Voltage,
): boolean {
  return (
    atLeast(outputV, voltage) &&
    !exceeds(outputV, (1 + VOLTAGE_TOLERANCE) * voltage)
  );
}

export function panelCurrentA(panelW: number, voltage: Voltage): number {
  return (PANEL_YIELD * panelW) / voltage;
}

/** What it puts into the bank: 0 for a charger that does not count, and for solar no more than its panels give. */
function chargeCurrentOf(charger: Charger, voltage: Voltage): number {
  const { enabled, type, outputA, panelW } = charger;
  if (!enabled || !suitsVoltage(charger, voltage)) return 0;
  return type === "solar" && panelW !== null
    ? Math.min(outputA, panelCurrentA(panelW, voltage))
    : outputA;
}

export function chargedAhOf(
  charger: Charger,
  voltage: Voltage,
  day: DayIndex = 0,
): number {
  return chargeCurrentOf(charger, voltage) * hoursOn(charger, day);
}

/** The chargers that count. */
export function sourcesOf(
  chargers: readonly Charger[],
  voltage: Voltage,
  day: DayIndex,
): ChargerSource[] {
  return chargers
    .map((charger) => ({
      charger,
      currentA: chargeCurrentOf(charger, voltage),
      hours: hoursOn(charger, day),
    }))
    .filter(({ currentA }) => currentA > 0);
}

export function totalAhOf(sources: readonly Source[]): number {
  return sum(sources, ({ currentA, hours }) => currentA * hours);
}
