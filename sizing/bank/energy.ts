import { sum } from "sizing/arithmetic";
import type { Load, LoadKind, Plan, Voltage } from "sizing/model/records";
import { isBriefMotor } from "sizing/model/motors";
import { networkOf } from "sizing/network/network";
import { hoursOn, type DayIndex } from "./days";
import type { Draw } from "./heavyLoads";
import { raisedIdleHours, SURGE_RATIO, type Mains } from "./inverters";

/** Also a DC-DC converter's. */
export const INVERTER_EFFICIENCY = 0.85;

/** Of a load, or of a converter that idles. */
export interface LoadUse {
  id: string;
  name: string;
  hours: number;
  /** An inverter that counts as on for longer than its own hours, because an appliance is. */
  isRaised: boolean;
  dailyWh: number;
  dailyAh: number;
  /** What it takes from the bank while it draws. For an inverter, its idle current. */
  drawA: number;
  /** With nothing else on. An appliance keeps an inverter idling, and a load its converters. */
  aloneA: number;
}

export interface Peak {
  /** Everything on at once, and the one hardest start. */
  peakA: number;
  /** What that start adds. */
  startA: number;
  /** Without it, and without the motors that run for minutes at most. */
  sustainedA: number;
}

export interface Energy extends Peak {
  dailyWh: number;
  dailyAh: number;
  /** The loads in their order, then the converters. */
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

/** The converters between a load or a converter and the bank. */
interface Way {
  /** Of what the bank gives, the share that arrives. */
  efficiency: number;
  /** What they take from the bank to idle. */
  idleW: number;
}

const DIRECT: Way = { efficiency: 1, idleW: 0 };

interface Conversion {
  /** By load id, for the loads behind a converter. */
  ways: Map<string, Way>;
  idling: LoadUse[];
}

function conversionOf(plan: Plan): Conversion {
  const { blocks, voltage } = plan.system;
  const conversion: Conversion = { ways: new Map(), idling: [] };
  // Each step of a slider comes through here, and most plans need no network for it.
  if (!blocks.some(({ converter }) => converter)) return conversion;
  const waysAfter = new Map<unknown, Way>();
  for (const node of networkOf(plan).nodes) {
    const way = waysAfter.get(node.converters[0]) ?? DIRECT;
    if (node.kind === "load") conversion.ways.set(node.cable.id, way);
    if (node.kind !== "block" || !node.cable.converter) continue;
    const { id, name, converter } = node.cable;
    const drawW = converter.idleW / way.efficiency;
    waysAfter.set(node.cable, {
      efficiency: way.efficiency * INVERTER_EFFICIENCY,
      idleW: way.idleW + drawW,
    });
    conversion.idling.push({
      id,
      name,
      hours: 24,
      isRaised: false,
      dailyWh: 24 * drawW,
      dailyAh: (24 * drawW) / voltage,
      drawA: drawW / voltage,
      aloneA: (way.idleW + drawW) / voltage,
    });
  }
  return conversion;
}

function peakOf(
  { system, loads }: Plan,
  { inverters }: Mains,
  { ways }: Conversion,
): Peak {
  // Appliances draw through the inverter, so only one of the two kinds counts.
  const leftOut = inverters.length > 0 ? "appliance" : "inverter";
  const inverterW = inverters[0]?.powerW ?? 0;
  let [runningA, sustainedA, startA] = [0, 0, 0];
  for (const load of loads) {
    const { id, kind, powerW, peakW } = load;
    const { efficiency } = ways.get(id) ?? DIRECT;
    if (kind !== leftOut) {
      const currentA = currentOf(load, system.voltage) / efficiency;
      runningA += currentA;
      if (!isBriefMotor(load, system)) sustainedA += currentA;
    }
    if (peakW === null || kind === "inverter") continue;
    // An appliance's start adds what it takes beyond its inverter's rating, as far as that one gives it.
    const moreW =
      kind === leftOut
        ? Math.min(peakW, SURGE_RATIO * inverterW) - inverterW
        : peakW - powerW;
    startA = Math.max(
      startA,
      currentOf({ kind, powerW: moreW }, system.voltage) / efficiency,
    );
  }
  return { peakA: runningA + startA, startA, sustainedA };
}

function usesOf(
  { system: { voltage }, loads }: Plan,
  mains: Mains,
  { ways }: Conversion,
  day: DayIndex,
): LoadUse[] {
  const [largest] = mains.inverters;
  const raisedH = raisedIdleHours(mains, day);
  return loads.map((load) => {
    const { id, name, kind } = load;
    const way = ways.get(id) ?? DIRECT;
    const isRaised = load === largest && raisedH !== null;
    const hours = isRaised ? raisedH : hoursOn(load, day);
    const isInverter = kind === "inverter";
    const drawW =
      (isInverter ? load.idleW : load.powerW / efficiencyOf(kind)) /
      way.efficiency;
    const idleW = kind === "appliance" ? (largest?.idleW ?? 0) : way.idleW;
    const dailyWh = drawW * hours * (isInverter ? 1 : load.dutyPct / 100);
    return {
      id,
      name,
      hours,
      isRaised,
      dailyWh,
      dailyAh: dailyWh / voltage,
      drawA: drawW / voltage,
      aloneA: (drawW + idleW) / voltage,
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

/** For each kind of day. */
export function measureEnergy(plan: Plan, mains: Mains): Energy[] {
  const { voltage, dayNames } = plan.system;
  const conversion = conversionOf(plan);
  const peak = peakOf(plan, mains, conversion);
  const days: DayIndex[] = dayNames ? [0, 1] : [0];
  return days.map((day) => {
    const uses = [
      ...usesOf(plan, mains, conversion, day),
      ...conversion.idling,
    ];
    const dailyWh = sum(uses, (use) => use.dailyWh);
    const dailyAh = dailyWh / voltage;
    return { ...peak, dailyWh, dailyAh, uses, draws: drawsOf(uses, dailyAh) };
  });
}
