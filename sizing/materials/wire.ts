import { exceeds, roundUp, sum } from "sizing/arithmetic";
import { groupsOf } from "sizing/groupBy";
import type { Component } from "sizing/model/component";
import { METRES_PER_FOOT } from "sizing/model/limits";
import type { LengthUnit } from "sizing/model/records";
import type { SizedCircuit } from "sizing/wiring/run";
import type { WireSize } from "sizing/wiring/wires";
import type { ListedCable } from "./refit";
import type { StockedLink } from "./stock";

const SPARE_FACTOR = 1.1;
/** Insulated crimp terminals end at 6 mm² and 10 AWG. */
const LARGEST_CRIMP_MM2 = 6;

export type SizedCable = ListedCable & { circuit: SizedCircuit };

export interface WireTotal {
  size: WireSize;
  component: Component | null;
  isSolar: boolean;
  /** In whole metres or feet, as the system has it. Null for cables with no length. */
  length: number | null;
  /** Half of the length. */
  lengthEachPole: number | null;
  /** A missing length may ask for a thicker one. */
  isLeast: boolean;
  cables: SizedCable[];
  isThere: boolean;
}

export interface TerminalTotal {
  size: WireSize;
  isLug: boolean;
  count: number;
}

const thinFirst = (a: { size: WireSize }, b: { size: WireSize }): number =>
  a.size.areaMm2 - b.size.areaMm2;

/** One total for each size, insulation and product: there and back, and a tenth to spare on what is bought. */
export function wireTotals(
  cables: readonly SizedCable[],
  lengthUnit: LengthUnit,
): WireTotal[] {
  return groupsOf(cables, ({ node, circuit, hasWire }) => [
    hasWire,
    node.kind === "array",
    circuit.chosenSize.id,
    circuit.chosenSize.insulation,
    circuit.run.givenWire?.component?.id,
    circuit.isLeast,
    circuit.run.lengthOneWayM === null,
  ])
    .map((group): WireTotal => {
      const [{ node, circuit, hasWire }] = group;
      const metres =
        (hasWire ? 2 : 2 * SPARE_FACTOR) *
        sum(
          group,
          (each) => (each.circuit.run.lengthOneWayM ?? 0) * each.circuit.cables,
        );
      const length =
        circuit.run.lengthOneWayM &&
        Math.max(
          1,
          roundUp(lengthUnit === "ft" ? metres / METRES_PER_FOOT : metres),
        );
      return {
        size: circuit.chosenSize,
        component: circuit.run.givenWire?.component ?? null,
        isSolar: node.kind === "array",
        length,
        lengthEachPole: length && length / 2,
        isLeast: circuit.isLeast,
        cables: group,
        isThere: hasWire,
      };
    })
    .sort(thinFirst);
}

/** Four for each cable to buy, and two for each link. */
export function terminalTotals(
  cables: readonly SizedCable[],
  links: readonly StockedLink[],
): TerminalTotal[] {
  const ends = [
    ...cables.map(({ circuit, hasWire }) => ({
      size: circuit.chosenSize,
      count: hasWire ? 0 : 4 * circuit.cables,
    })),
    ...links.map((link) => ({
      size: link.chosenSize,
      count: link.isThere ? 0 : 2 * link.count * link.cables,
    })),
  ].filter(({ count }) => count > 0);
  return groupsOf(ends, ({ size }) => [size.label])
    .map((group) => ({
      size: group[0].size,
      isLug: exceeds(group[0].size.areaMm2, LARGEST_CRIMP_MM2),
      count: sum(group, ({ count }) => count),
    }))
    .sort(thinFirst);
}
