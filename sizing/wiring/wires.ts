import { exceeds, leastFor, same } from "sizing/arithmetic";
import type { Component } from "sizing/model/component";
import type {
  Insulation,
  Surroundings,
  Routing,
  WireStandard,
} from "sizing/model/records";

/** Ω·mm²/m, ideal copper at 20 °C. */
export const COPPER_RESISTIVITY = 0.0172;

export interface WireSize {
  id: string;
  standard: WireStandard;
  insulation: Insulation;
  label: string;
  areaMm2: number;
  /** At 30 °C in open air, before `derating`. */
  ampacityA: number;
}

type Row = [gauge: string, areaMm2: number, standardA: number, marineA: number];

// Metric: ISO 10133 table A.1 and ISO 13297 (70 and 105 °C), from two transcriptions that agree.
// AWG: 33 CFR 183.425 table 5 (75 and 105 °C). Both start at the smallest single conductor allowed on boats.
const ROWS: Record<WireStandard, Row[]> = {
  metric: [
    ["1", 1, 14, 20],
    ["1.5", 1.5, 18, 25],
    ["2.5", 2.5, 25, 35],
    ["4", 4, 35, 45],
    ["6", 6, 45, 60],
    ["10", 10, 65, 90],
    ["16", 16, 90, 130],
    ["25", 25, 120, 170],
    ["35", 35, 160, 210],
    ["50", 50, 210, 270],
    ["70", 70, 265, 330],
    ["95", 95, 310, 390],
    ["120", 120, 360, 450],
  ],
  awg: [
    ["16", 1.309, 15, 25],
    ["14", 2.081, 20, 35],
    ["12", 3.309, 25, 45],
    ["10", 5.261, 40, 60],
    ["8", 8.366, 65, 80],
    ["6", 13.302, 95, 120],
    ["4", 21.151, 125, 160],
    ["2", 33.631, 170, 210],
    ["1", 42.408, 195, 245],
    ["1/0", 53.475, 230, 285],
    ["2/0", 67.431, 265, 330],
    ["3/0", 85.029, 310, 385],
    ["4/0", 107.219, 360, 445],
  ],
};

// AWG: ABYC E-11's factors. Each metric factor rests on a single source.
const ROUTING_FACTOR: Record<WireStandard, Record<Routing, number>> = {
  metric: { open: 1, normal: 0.7, bundle: 0.6 },
  awg: { open: 1, normal: 0.7, bundle: 0.5 },
};

const ENGINE_SPACE_FACTOR: Record<WireStandard, Record<Insulation, number>> = {
  metric: { standard: 0.75, marine: 0.86 },
  awg: { standard: 0.75, marine: 0.85 },
};

export const INSULATION_C: Record<WireStandard, Record<Insulation, number>> = {
  metric: { standard: 70, marine: 105 },
  awg: { standard: 75, marine: 105 },
};

function table(standard: WireStandard, insulation: Insulation): WireSize[] {
  return ROWS[standard].map(([gauge, areaMm2, standardA, marineA]) => ({
    id: `${standard}-${gauge}`,
    standard,
    insulation,
    label: `${gauge} ${standard === "awg" ? "AWG" : "mm²"}`,
    areaMm2,
    ampacityA: insulation === "marine" ? marineA : standardA,
  }));
}

/** From thin to thick. */
export const WIRE_SIZES: Record<
  WireStandard,
  Record<Insulation, readonly WireSize[]>
> = {
  metric: {
    standard: table("metric", "standard"),
    marine: table("metric", "marine"),
  },
  awg: { standard: table("awg", "standard"), marine: table("awg", "marine") },
};

export const WIRE_LABELS: readonly string[] = [
  ...WIRE_SIZES.metric.standard,
  ...WIRE_SIZES.awg.standard,
].map(({ label }) => label);

/** The NEC's caps on small wires, read in quotation. That of 16 AWG is general knowledge. */
const SMALL_WIRE_CAPS_A: Partial<Record<string, number>> = {
  "awg-16": 10,
  "awg-14": 15,
  "awg-12": 20,
  "awg-10": 30,
};

/** All that decides what a wire carries, beside its size. */
export interface WireConditions extends Surroundings {
  standard: WireStandard;
  insulation: Insulation;
  /** In a vehicle or a building. */
  capsSmallWires: boolean;
}

/** The share of the table's ampacity that is left on a route. */
function derating(
  { standard, insulation }: Pick<WireSize, "standard" | "insulation">,
  route: Surroundings,
): number {
  return (
    ROUTING_FACTOR[standard][route.routing] *
    (route.engineSpace ? ENGINE_SPACE_FACTOR[standard][insulation] : 1)
  );
}

export function capOf(
  size: WireSize,
  { capsSmallWires }: WireConditions,
): number {
  return (capsSmallWires && SMALL_WIRE_CAPS_A[size.id]) || Infinity;
}

export function ampacityOf(size: WireSize, conditions: WireConditions): number {
  return Math.min(
    size.ampacityA * derating(size, conditions),
    capOf(size, conditions),
  );
}

/** The first row that carries a current under these conditions, or −1. */
export function firstCarrying(
  conditions: WireConditions,
  currentA: number,
): number {
  const sizes = WIRE_SIZES[conditions.standard][conditions.insulation];
  let row = firstReaching(
    sizes,
    "ampacityA",
    currentA / derating(conditions, conditions),
  );
  for (
    let size;
    (size = sizes[row]) && exceeds(currentA, capOf(size, conditions));
  )
    row++;
  return row;
}

export function areaOfLabel(label: string | null): number {
  return (label && sizeByLabel(label, "standard")?.areaMm2) || 0;
}

export function nextSizeUp(size: WireSize): WireSize | null {
  return (
    WIRE_SIZES[size.standard][size.insulation].find(
      ({ areaMm2 }) => areaMm2 > size.areaMm2,
    ) ?? null
  );
}

/** A size of either table by its label, with a cable's insulation. */
export function sizeByLabel(
  label: string,
  insulation: Insulation,
): WireSize | null {
  const isIt = (size: WireSize): boolean => size.label === label;
  return (
    WIRE_SIZES.metric[insulation].find(isIt) ??
    WIRE_SIZES.awg[insulation].find(isIt) ??
    null
  );
}

/** A library wire's row, in its own standard's table and with its own insulation. */
export function sizeOfComponent(wire: Component): WireSize | null {
  const standard = wire.awg ? "awg" : "metric";
  const isMarine = (wire.insulationC ?? 0) >= INSULATION_C[standard].marine;
  return (
    WIRE_SIZES[standard][isMarine ? "marine" : "standard"].find((size) =>
      wire.awg
        ? size.id === `awg-${wire.awg}`
        : same(size.areaMm2, wire.areaMm2 ?? 0),
    ) ?? null
  );
}

/** The first row whose column reaches a figure, or −1. A plain loop: it runs 300 times a key, without a JIT. */
export function firstReaching(
  sizes: readonly WireSize[],
  column: "areaMm2" | "ampacityA",
  needed: number,
): number {
  const least = leastFor(needed);
  for (let row = 0; row < sizes.length; row++)
    if ((sizes[row]?.[column] ?? 0) >= least) return row;
  return -1;
}

/** What the table's last row offers one cable in these surroundings. */
export function thickestFor(run: Omit<WireConditions, "capsSmallWires">): {
  areaMm2: number;
  ampacityA: number;
} {
  const { areaMm2 = 0, ampacityA = 0 } =
    WIRE_SIZES[run.standard][run.insulation].at(-1) ?? {};
  return {
    areaMm2,
    ampacityA: ampacityA * derating(run, run),
  };
}
