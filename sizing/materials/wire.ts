import { roundUp, sum } from "sizing/arithmetic";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import { METRES_PER_FOOT } from "sizing/model/limits";
import type { LengthUnit } from "sizing/model/records";
import type { SizedCircuit } from "sizing/wiring/run";
import type { WireSize } from "sizing/wiring/wires";
import { groupsOf } from "sizing/groupBy";

/** There and back, and a tenth to spare. */
const WIRE_PER_METRE = 2 * 1.1;

export interface WireTotal {
  size: WireSize;
  component: Component | null;
  /** In whole metres or feet, as the system has it. */
  length: number;
  subjects: CableSubject[];
}

/** One total for each size, insulation and product, from thin to thick. Every run must have a length. */
export function wireTotals(
  circuits: readonly SizedCircuit[],
  unit: LengthUnit,
): WireTotal[] {
  return groupsOf(circuits, ({ chosenSize, run }) => [
    chosenSize.id,
    chosenSize.insulation,
    run.givenWire?.component?.id,
  ])
    .map((group) => {
      const [{ chosenSize, run }] = group;
      const metres =
        WIRE_PER_METRE *
        sum(group, (each) => (each.run.lengthOneWayM ?? 0) * each.cables);
      return {
        size: chosenSize,
        component: run.givenWire?.component ?? null,
        length: Math.max(
          1,
          roundUp(unit === "ft" ? metres / METRES_PER_FOOT : metres),
        ),
        subjects: group.map((each) => each.run.subject),
      };
    })
    .sort((a, b) => a.size.areaMm2 - b.size.areaMm2);
}
