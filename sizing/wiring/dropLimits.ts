import type { Cable, System } from "sizing/model/records";
import {
  nodesAbove,
  nodesBelow,
  type NetworkNode,
} from "sizing/network/network";

/** Navigation lights and bilge pumps may lose this much between battery and device. */
export const CRITICAL_DROP_PCT = 3;
/** And any other load this much. */
export const GENERAL_DROP_PCT = 10;
/** For what others depend on: shared cables, inverters, and chargers, which measure the battery through their lead. */
const TIGHT_DROP_PCT = 3;
const LEAST_LEFT_PCT = 0.5;

/** Why a run has the drop limit that it has. */
export type LimitSource =
  | "system"
  | "override"
  | "critical"
  | "general"
  | "inverter"
  | "lead"
  | "shared"
  | "sharedCritical";

export interface Limit {
  limitPct: number;
  limitSource: LimitSource;
  /** For the chargers' current in a cable that loads share. */
  chargeLimitPct: number;
}

function capped(
  { dropLimitPct }: Cable,
  { defaultDropPct }: System,
  capPct: number,
  source: LimitSource,
): Limit {
  return {
    limitPct: dropLimitPct ?? Math.min(defaultDropPct, capPct),
    limitSource:
      dropLimitPct !== null
        ? "override"
        : capPct < defaultDropPct
          ? source
          : "system",
    chargeLimitPct: Math.min(dropLimitPct ?? defaultDropPct, TIGHT_DROP_PCT),
  };
}

export function limitOf(
  node: NetworkNode,
  system: System,
  upstreamPct: number,
): Limit {
  const { cable } = node;
  const left = (totalPct: number): number =>
    Math.max(LEAST_LEFT_PCT, totalPct - upstreamPct);
  if (node.kind === "charger")
    return capped(cable, system, TIGHT_DROP_PCT, "lead");
  if (node.kind === "supply") return capped(cable, system, Infinity, "system");
  if (node.kind === "load") {
    if (isCritical(node))
      return capped(cable, system, left(CRITICAL_DROP_PCT), "critical");
    return node.cable.kind === "inverter"
      ? capped(cable, system, TIGHT_DROP_PCT, "inverter")
      : capped(cable, system, left(GENERAL_DROP_PCT), "general");
  }
  const cables = Math.max(
    0,
    ...nodesBelow(node)
      .filter(isCritical)
      .map((load) => nodesAbove(load).length + 1),
  );
  return cables > 0
    ? capped(cable, system, CRITICAL_DROP_PCT / cables, "sharedCritical")
    : capped(cable, system, TIGHT_DROP_PCT, "shared");
}

export const isCritical = (node: NetworkNode): boolean =>
  node.kind === "load" && node.cable.circuitType === "critical";
