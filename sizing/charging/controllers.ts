import { atLeast, exceeds, roundUp } from "sizing/arithmetic";
import { OTHER_DEVICE } from "sizing/model/defaults";
import { RANGES } from "sizing/model/limits";
import type { Charger, Voltage } from "sizing/model/records";
import { panelCurrentA } from "./chargers";

/** The outputs that solar controllers are commonly sold with. */
const SOLD_A = [10, 15, 20, 30, 35, 40, 45, 50, 60, 70, 85, 100];
/** Panels seldom give their best, so a controller may be somewhat smaller than they are. */
const FULL_RATIO = 1.3;

/** The output that passes all that these panels give. Null for more than a charger may have. */
export function controllerFor(panelW: number, voltage: Voltage): number | null {
  const currentA = panelCurrentA(panelW, voltage);
  const outputA =
    SOLD_A.find((soldA) => atLeast(soldA, currentA)) ??
    10 * roundUp(currentA / 10);
  return outputA <= RANGES.currentA.max ? outputA : null;
}

export function isControllerFull(
  panelW: number,
  outputA: number,
  voltage: Voltage,
): boolean {
  return exceeds(panelCurrentA(panelW, voltage), FULL_RATIO * outputA);
}

/** Another controller in a charger's place. The old one's name goes with it. */
export function otherController(outputA: number): Partial<Charger> {
  return { ...OTHER_DEVICE, outputA, componentId: null };
}
