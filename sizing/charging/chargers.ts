import { atLeast, exceeds, sum } from "sizing/arithmetic";
import { hoursOn, type DayIndex } from "sizing/bank/days";
import type { Charger, ChargerType, Voltage } from "sizing/model/records";
import { isTooLow, measureArray, wattsIn } from "sizing/solar/array";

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

/** Chargers have no names, so several of one type are numbered. */
export interface ChargerLabel {
  id: string;
  type: ChargerType;
  number: number | null;
}

export function labelOf(
  chargers: readonly Charger[],
  charger: Charger,
): ChargerLabel {
  const { id, type } = charger;
  const alike = chargers.filter((other) => other.type === type);
  const number = alike.length > 1 ? alike.indexOf(charger) + 1 : null;
  return { id, type, number };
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

/** Null where a solar charger's panels are not given, and for any other charger. */
export function panelWOf({ type, array, panelW }: Charger): number | null {
  if (type !== "solar") return null;
  return array ? wattsIn(array) : panelW;
}

export type Unused = "switchedOff" | "wrongVoltage" | "arrayTooLow";

/** Why a charger gives nothing, if it does. */
export function whyUnused(charger: Charger, voltage: Voltage): Unused | null {
  const { type, array, enabled } = charger;
  if (!suitsVoltage(charger, voltage)) return "wrongVoltage";
  if (type === "solar" && array && isTooLow(measureArray(array, voltage)))
    return "arrayTooLow";
  return enabled ? null : "switchedOff";
}

/** What it puts into the bank: for solar no more than its panels give. */
function chargeCurrentOf(charger: Charger, voltage: Voltage): number {
  if (whyUnused(charger, voltage)) return 0;
  const panelW = panelWOf(charger);
  return panelW === null
    ? charger.outputA
    : Math.min(charger.outputA, panelCurrentA(panelW, voltage));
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
