import { exceeds, roundUp, sum } from "sizing/arithmetic";
import { capacityOf, PARALLEL_SHARE, stringsOf } from "sizing/bank/batteries";
import { finding, type Finding } from "sizing/findings";
import type {
  Battery,
  Plan,
  System,
  Voltage,
  WireStandard,
} from "sizing/model/records";
import { networkOf, type NetworkNode } from "sizing/network/network";
import {
  flowThrough,
  NO_FLOW,
  sharedCurrent,
  totalFlow,
  type Flow,
} from "./currents";
import {
  chooseFuse,
  LEAST_MARINE_CLASS_T_A,
  soldRating,
  type FuseChoice,
} from "./fuseChoice";
import {
  breakingOf,
  SMALL_BANK_AH,
  type FuseRequirement,
} from "./fuseRequirements";
import { FUSE_RATINGS_A, SAFETY_FACTOR, smallestRating } from "./protection";
import { totalAreaMm2, totalFuseA, type CircuitResult } from "./run";
import { areaOfLabel, firstReaching, WIRE_SIZES, type WireSize } from "./wires";

// However small the loads are, one string can drive a large current into another. Published builds start here.
const LEAST_LINK: Record<WireStandard, string> = {
  metric: "16 mm²",
  awg: "6 AWG",
};
const LEAST_STRING_FUSE_A = 60;

/** The short cables between batteries, in open air. They have no length and no fuse of their own. */
export interface Links {
  /** Of everything on the bank. */
  currentA: number;
  /** Of one cable. */
  chosenSize: WireSize;
  ampacityA: number;
  /** Equal cables a link. */
  cables: number;
  /** Links in all: one between units in series, and two between strings. */
  count: number;
}

export interface StringFuse {
  fuseA: number;
  /** One a string. */
  fuseCount: number;
  fuse: FuseChoice;
}

export interface BankWiring {
  /** Null with a single unit, or with nothing on the bank. */
  links: Links | null;
  stringFuse: StringFuse | null;
  findings: Finding[];
}

/** A motor counts at its fuse's rating, which is what can flow for long. */
export function bankCurrentA(
  plan: Plan,
  circuits: Record<string, CircuitResult>,
): number {
  function flowOf(node: NetworkNode): Flow {
    const circuit = node.kind === "load" && circuits[node.cable.id];
    return circuit && circuit.run.isMotor && circuit.chosenSize
      ? { ...NO_FLOW, runningA: totalFuseA(circuit) }
      : flowThrough(node, flowOf);
  }
  return sharedCurrent(totalFlow(networkOf(plan).roots.map(flowOf))).currentA;
}

/** The worst case: the weakest string is the one that fails. */
function breakingOfOthers(rows: readonly Battery[], voltage: Voltage): number {
  return Math.max(
    ...rows.map((failing) =>
      breakingOf(
        rows.map((row) =>
          row === failing
            ? { ...row, parallelCount: row.parallelCount - 1 }
            : row,
        ),
        voltage,
      ),
    ),
  );
}

function needsStringFuses(rows: readonly Battery[]): boolean {
  return (
    stringsOf(rows) > 1 &&
    (rows.some(({ chemistry }) => chemistry === "lifepo4") ||
      exceeds(sum(rows, capacityOf), SMALL_BANK_AH))
  );
}

function stringFuseFor(
  neededA: number,
  fuseCount: number,
  fuseRequirement: FuseRequirement,
  voltage: Voltage,
): StringFuse | null {
  const place = { fuseRequirement, voltage, needsBoltedFuse: true };
  const leastA = smallestRating(
    FUSE_RATINGS_A,
    Math.max(neededA, LEAST_STRING_FUSE_A),
  );
  if (leastA === null) return null;
  const soldA = soldRating(leastA, place);
  const fuseA =
    chooseFuse(soldA, place).family === "classTIndustrial"
      ? LEAST_MARINE_CLASS_T_A
      : soldA;
  return { fuseA, fuseCount, fuse: chooseFuse(fuseA, place) };
}

/** As few cables as carry `totalA` and reach `areaMm2` together. Each carries `aloneA` by itself where any wire can. */
export function chooseLink(
  { wireStandard: standard, insulation }: System,
  totalA: number,
  areaMm2: number,
  aloneA: number,
): Pick<Links, "chosenSize" | "cables"> {
  const sizes = WIRE_SIZES[standard][insulation];
  const thickest = sizes.at(-1) as WireSize;
  const cables = Math.max(
    1,
    roundUp(totalA / thickest.ampacityA),
    roundUp(areaMm2 / thickest.areaMm2),
  );
  const carriedA = Math.min(
    thickest.ampacityA,
    Math.max(totalA / cables, aloneA),
  );
  const row = Math.max(
    firstReaching(sizes, "ampacityA", carriedA),
    firstReaching(
      sizes,
      "areaMm2",
      Math.min(thickest.areaMm2, areaMm2 / cables),
    ),
  );
  return { chosenSize: sizes[row] as WireSize, cables };
}

/** `atBattery` are the runs that start at the bank, the main cable among them. */
export function sizeBankWiring(
  plan: Plan,
  rows: readonly Battery[],
  { minVoltageV }: FuseRequirement,
  circuits: Record<string, CircuitResult>,
  atBattery: readonly CircuitResult[],
): BankWiring {
  const { system } = plan;
  const strings = stringsOf(rows);
  const count =
    sum(rows, (row) => (row.seriesCount - 1) * row.parallelCount) +
    2 * (strings - 1);
  if (count < 1 || atBattery.length === 0)
    return { links: null, stringFuse: null, findings: [] };

  const currentA = bankCurrentA(plan, circuits);
  const designA = SAFETY_FACTOR * currentA;
  const stringA = needsStringFuses(rows)
    ? designA / (PARALLEL_SHARE * strings)
    : null;
  const stringFuse = stringA
    ? stringFuseFor(
        stringA,
        strings,
        { minVoltageV, breakingA: breakingOfOthers(rows, system.voltage) },
        system.voltage,
      )
    : null;

  const main = atBattery.find(({ run }) => run.subject.kind === "main");
  const link = chooseLink(
    system,
    // A short circuit behind any of the bank's fuses flows through the links until that fuse blows.
    Math.max(
      smallestRating(FUSE_RATINGS_A, designA) ?? designA,
      ...atBattery.map(totalFuseA),
    ),
    Math.max(
      main ? totalAreaMm2(main) : 0,
      areaOfLabel(LEAST_LINK[system.wireStandard]),
    ),
    stringFuse?.fuseA ?? 0,
  );
  return {
    links: { ...link, currentA, count, ampacityA: link.chosenSize.ampacityA },
    stringFuse,
    findings:
      stringA && !stringFuse
        ? [finding("noStringFuse", { kind: "bank" }, { neededA: stringA })]
        : [],
  };
}
