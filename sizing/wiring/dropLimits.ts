import type { Cable, Load, System } from "sizing/model/records";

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

export function loadLimit(
  load: Load,
  system: System,
  upstreamPct: number,
): Limit {
  const left = (totalPct: number): number =>
    Math.max(LEAST_LEFT_PCT, totalPct - upstreamPct);
  if (load.circuitType === "critical")
    return capped(load, system, left(CRITICAL_DROP_PCT), "critical");
  return load.kind === "inverter"
    ? capped(load, system, TIGHT_DROP_PCT, "inverter")
    : capped(load, system, left(GENERAL_DROP_PCT), "general");
}

export function leadLimit(lead: Cable, system: System): Limit {
  return capped(lead, system, TIGHT_DROP_PCT, "lead");
}

export function supplyLimit(supply: Cable, system: System): Limit {
  return capped(supply, system, Infinity, "system");
}

/** `criticalCables` counts the cables from the battery to the farthest critical load behind this one, if any. */
export function sharedLimit(
  cable: Cable,
  system: System,
  criticalCables: number,
): Limit {
  return criticalCables > 0
    ? capped(
        cable,
        system,
        CRITICAL_DROP_PCT / criticalCables,
        "sharedCritical",
      )
    : capped(cable, system, TIGHT_DROP_PCT, "shared");
}
