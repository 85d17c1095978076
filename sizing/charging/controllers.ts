import { atLeast, exceeds, roundUp } from "sizing/arithmetic";
import { OTHER_DEVICE } from "sizing/model/defaults";
import type { Charger, Voltage } from "sizing/model/records";
import { panelCurrentA } from "./chargers";

/** The outputs that solar controllers are commonly sold with. */
const SOLD_A = [10, 15, 20, 30, 35, 40, 45, 50, 60, 70, 85, 100];
export const LARGEST_CONTROLLER_A = Math.max(...SOLD_A);
/** Panels seldom give their best, so a controller may be somewhat smaller than they are. */
export const FULL_RATIO = 1.3;

/** The fewest equal controllers that pass all that these panels give. */
export function controllersFor(
  panelW: number,
  voltage: Voltage,
): { controllers: number; controllerA: number } {
  const currentA = panelCurrentA(panelW, voltage);
  const controllers = Math.max(1, roundUp(currentA / LARGEST_CONTROLLER_A));
  const controllerA =
    SOLD_A.find((soldA) => atLeast(soldA, currentA / controllers)) ??
    LARGEST_CONTROLLER_A;
  return { controllers, controllerA };
}

/** The output of the one controller that suits these panels. Null where even the largest is full. */
export function controllerFor(panelW: number, voltage: Voltage): number | null {
  const { controllers, controllerA } = controllersFor(panelW, voltage);
  if (controllers === 1) return controllerA;
  return isControllerFull(panelW, LARGEST_CONTROLLER_A, voltage)
    ? null
    : LARGEST_CONTROLLER_A;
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
