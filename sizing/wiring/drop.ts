import { COPPER_RESISTIVITY } from "./wires";

/** The current runs there and back, so the one-way length counts twice. */
export function voltageDrop(
  lengthOneWayM: number,
  currentA: number,
  areaMm2: number,
): number {
  return (2 * lengthOneWayM * currentA * COPPER_RESISTIVITY) / areaMm2;
}

export function minimumArea(
  lengthOneWayM: number,
  currentA: number,
  voltage: number,
  limitPct: number,
): number {
  return voltageDrop(lengthOneWayM, currentA, 1) / ((voltage * limitPct) / 100);
}
