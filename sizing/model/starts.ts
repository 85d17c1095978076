import { CABLE_DEFAULTS, CHARGER_DEFAULTS } from "./defaults";
import { BLOCK_CIRCUIT_A } from "./limits";
import type { Charger, ChargerType, Load, LoadKind, Voltage } from "./records";

// What an editor fills in for a new record or a newly chosen kind, where the user has set nothing.

export const LOAD_STARTS: Record<LoadKind, Partial<Load>> = {
  dc: {},
  motor: {
    feed: "battery",
    routing: "open",
    hoursPerDay: 0.1,
  },
  inverter: { routing: "open", idleW: 15 },
  appliance: {},
};

const DAILY = { hoursPerDay: CHARGER_DEFAULTS.hoursPerDay };

export const CHARGER_STARTS: Record<ChargerType, Partial<Charger>> = {
  shore: DAILY,
  solar: DAILY,
  generator: DAILY,
  // Opening the battery switch under a running alternator can destroy it.
  alternator: { ...DAILY, routing: "open", engineSpace: true, feed: "battery" },
  dcdc: {
    hoursPerDay: 1,
    supply: { ...CABLE_DEFAULTS, voltage: 12, dropLimitPct: 5 },
  },
};

/** With its 25% reserve, 24 A is the most that a blade block's fuse allows. */
const MOST_ON_BLOCK_A = BLOCK_CIRCUIT_A / 1.25;

export type Draw = Pick<Load, "kind" | "peakW"> & { powerW: number | null };

export function suitsBlock(
  { kind, powerW, peakW }: Draw,
  voltage: Voltage,
): boolean {
  return (
    kind === "dc" &&
    Math.max(powerW ?? 0, peakW ?? 0) / voltage <= MOST_ON_BLOCK_A
  );
}
