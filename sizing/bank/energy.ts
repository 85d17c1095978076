import { sum } from "sizing/arithmetic";
import type { Load, LoadKind, Voltage } from "sizing/model/records";
import { hoursOn, type DayIndex } from "./days";
import type { Draw } from "./heavyLoads";
import { raisedIdleHours, type Mains } from "./inverters";

export const INVERTER_EFFICIENCY = 0.85;

export interface LoadUse {
  id: string;
  hours: number;
  /** An inverter that counts as on for longer than its own hours, because an appliance is. */
  isRaised: boolean;
  dailyWh: number;
  dailyAh: number;
  /** What it takes from the bank while it draws. For an inverter, its idle current. */
  drawA: number;
  /** With nothing else on. An appliance keeps an inverter idling. */
  aloneA: number;
}

export interface Peak {
  /** Everything on at once. */
  peakA: number;
  /** The same without motors, which run for minutes at most. */
  sustainedA: number;
}

export interface Energy extends Peak {
  dailyWh: number;
  dailyAh: number;
  /** In the order of the loads. */
  uses: LoadUse[];
  /** Heaviest first. */
  draws: Draw[];
}

function efficiencyOf(kind: LoadKind): number {
  return kind === "dc" || kind === "motor" ? 1 : INVERTER_EFFICIENCY;
}

/** The current on the battery's side at full power. */
export function currentOf(
  { kind, powerW }: Pick<Load, "kind" | "powerW">,
  voltage: Voltage,
): number {
  return powerW / (efficiencyOf(kind) * voltage);
}

export function powerOf(
  { kind, currentA }: Pick<Load, "kind" | "currentA">,
  voltage: Voltage,
): number {
  return currentA * efficiencyOf(kind) * voltage;
}

export function measurePeak(
  loads: readonly Load[],
  { inverters }: Mains,
  voltage: Voltage,
): Peak {
  // Appliances draw through the inverter, so only one of the two kinds counts.
  const leftOut = inverters.length > 0 ? "appliance" : "inverter";
  const peak = { peakA: 0, sustainedA: 0 };
  for (const load of loads) {
    if (load.kind === leftOut) continue;
    const currentA = currentOf(load, voltage);
    peak.peakA += currentA;
    if (load.kind !== "motor") peak.sustainedA += currentA;
  }
  return peak;
}

function usesOf(
  loads: readonly Load[],
  mains: Mains,
  voltage: Voltage,
  day: DayIndex,
): LoadUse[] {
  const [largest] = mains.inverters;
  const raisedH = raisedIdleHours(mains, day);
  const idleW = largest?.idleW ?? 0;
  return loads.map((load) => {
    const { id, kind } = load;
    const isRaised = load === largest && raisedH !== null;
    const hours = isRaised ? raisedH : hoursOn(load, day);
    const isInverter = kind === "inverter";
    const drawW = isInverter ? load.idleW : load.powerW / efficiencyOf(kind);
    const dailyWh = drawW * hours * (isInverter ? 1 : load.dutyPct / 100);
    return {
      id,
      hours,
      isRaised,
      dailyWh,
      dailyAh: dailyWh / voltage,
      drawA: drawW / voltage,
      aloneA: (kind === "appliance" ? drawW + idleW : drawW) / voltage,
    };
  });
}

function drawsOf(uses: readonly LoadUse[], dailyAh: number): Draw[] {
  if (dailyAh === 0) return [];
  const averageA = (use: LoadUse): number =>
    use.hours === 24 ? use.dailyAh / 24 : 0;
  const backgroundA = sum(uses, averageA);
  return uses
    .map((use) => ({
      share: use.dailyAh / dailyAh,
      currentA: use.drawA + backgroundA - averageA(use),
    }))
    .sort((a, b) => b.currentA - a.currentA);
}

export function measureUse(
  loads: readonly Load[],
  mains: Mains,
  voltage: Voltage,
  day: DayIndex,
): Omit<Energy, keyof Peak> {
  const uses = usesOf(loads, mains, voltage, day);
  const dailyWh = sum(uses, (use) => use.dailyWh);
  const dailyAh = dailyWh / voltage;
  return { dailyWh, dailyAh, uses, draws: drawsOf(uses, dailyAh) };
}
