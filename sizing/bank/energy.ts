import { exceeds, sum } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import { drawsOf, type Draw } from "./heavyLoads";
import type { Load, LoadKind, Voltage } from "sizing/model/records";

export const INVERTER_EFFICIENCY = 0.85;

export interface LoadUse {
  id: string;
  dailyWh: number;
  dailyAh: number;
  /** What it takes from the bank while it draws. For an inverter, its idle current. */
  drawA: number;
  allDay: boolean;
}

export interface Energy {
  dailyWh: number;
  dailyAh: number;
  /** Everything on at once. */
  peakA: number;
  /** In the order of the loads. */
  uses: LoadUse[];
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

function energyUseOf(load: Load, voltage: Voltage): LoadUse {
  const isInverter = load.kind === "inverter";
  const drawW = isInverter ? load.idleW : load.powerW / efficiencyOf(load.kind);
  const dailyWh =
    drawW * load.hoursPerDay * (isInverter ? 1 : load.dutyPct / 100);
  return {
    id: load.id,
    dailyWh,
    dailyAh: dailyWh / voltage,
    drawA: drawW / voltage,
    allDay: load.hoursPerDay === 24,
  };
}

export function measureEnergy(
  loads: readonly Load[],
  voltage: Voltage,
): Energy {
  const uses = loads.map((load) => energyUseOf(load, voltage));
  const dailyWh = sum(uses, (use) => use.dailyWh);
  // Appliances draw through the inverter, so only one of the two kinds counts.
  const leftOut = loads.some((load) => load.kind === "inverter")
    ? "appliance"
    : "inverter";
  const peakA = sum(loads, (load) =>
    load.kind === leftOut ? 0 : currentOf(load, voltage),
  );
  const dailyAh = dailyWh / voltage;
  return { dailyWh, dailyAh, peakA, uses, draws: drawsOf(uses, dailyAh) };
}

export function checkInverters(loads: readonly Load[]): Finding[] {
  const inverters = loads.filter((load) => load.kind === "inverter");
  const appliances = loads.filter((load) => load.kind === "appliance");
  if (inverters.length === 0)
    return appliances.length > 0
      ? [finding("noInverter", { kind: "loads" }, {})]
      : [];
  if (appliances.length === 0)
    return [finding("noAppliances", { kind: "loads" }, {})];

  const inverterW = Math.max(...inverters.map((inverter) => inverter.powerW));
  return appliances
    .filter(({ powerW }) => exceeds(powerW, inverterW))
    .map(({ id, powerW }) =>
      finding("applianceTooLarge", { kind: "load", id }, { powerW, inverterW }),
    );
}
