import { clamp, exceeds, sum } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import { capacityOf } from "sizing/bank/batteries";
import type { Component } from "sizing/model/component";
import type { Battery, Charger, Plan, Voltage } from "sizing/model/records";
import type { NetworkNode } from "sizing/network/network";
import { findIn } from "./picks";

/** What a fuse must withstand where it sits. */
export interface FuseRequirement {
  minVoltageV: number;
  /** The short circuit it must break. Null on the bus or a block, behind another fuse. */
  breakingA: number | null;
}

const usualFuseV = (voltage: Voltage): number => (voltage === 48 ? 58 : 32);
export const SMALL_BANK_AH = 500;
export const LEAST_BREAKING_A = 5000;
const MOST_ASSUMED_BREAKING_A = 20_000;
const BREAKING_A_PER_AH = 50;

const AT_STARTER_BATTERY: FuseRequirement = {
  minVoltageV: usualFuseV(24),
  breakingA: LEAST_BREAKING_A,
};

/** A short circuit of a bank whose maker gives no figure. docs/sizing.md has the sources. */
function assumedBreakingA(
  capacityAh: number,
  isFlooded: boolean,
  voltage: Voltage,
): number {
  if (voltage === 48) return MOST_ASSUMED_BREAKING_A;
  if (isFlooded && !exceeds(capacityAh, SMALL_BANK_AH)) return LEAST_BREAKING_A;
  return clamp(
    BREAKING_A_PER_AH * capacityAh,
    LEAST_BREAKING_A,
    MOST_ASSUMED_BREAKING_A,
  );
}

/** What these parallel rows deliver into a short circuit. */
export function breakingOf(rows: readonly Battery[], voltage: Voltage): number {
  const statedA = sum(
    rows,
    (row) => (row.shortCircuitA ?? 0) * row.parallelCount,
  );
  if (rows.every(({ shortCircuitA }) => shortCircuitA !== null))
    return Math.max(LEAST_BREAKING_A, statedA);
  // A row with no figure adds to what the others are known to deliver, and never takes from it.
  const isFlooded = rows.every(({ chemistry }) => chemistry === "flooded");
  return Math.max(
    statedA,
    assumedBreakingA(sum(rows, capacityOf), isFlooded, voltage),
  );
}

export function requirementAtBank(
  { system: { voltage }, chargers }: Plan,
  { rows, recommendedAh, demand }: Bank,
  components: readonly Component[],
): FuseRequirement {
  const chargingV = ({ componentId, outputV }: Charger): number =>
    findIn(components, componentId, ["charger"])?.chargingV ?? outputV;
  const minVoltageV = Math.max(
    usualFuseV(voltage),
    ...(voltage === 48 ? chargers.map(chargingV) : []),
  );
  const breakingA =
    rows.length > 0
      ? breakingOf(rows, voltage)
      : assumedBreakingA(
          recommendedAh,
          demand.chemistry === "flooded",
          voltage,
        );
  return { minVoltageV, breakingA };
}

export function requirementAt(
  { kind, parent, converters, voltage }: NetworkNode,
  atBank: FuseRequirement,
): FuseRequirement {
  if (kind === "supply") return AT_STARTER_BATTERY;
  if (!parent) return atBank;
  return {
    minVoltageV:
      converters.length > 0 ? usualFuseV(voltage) : atBank.minVoltageV,
    breakingA: null,
  };
}
