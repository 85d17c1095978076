import { isBriefMotor } from "sizing/model/motors";
import type { System } from "sizing/model/records";
import { converterOf, type NetworkNode } from "sizing/network/network";
import { isCritical, type Needs } from "./needs";

/** Navigation lights and bilge pumps may lose this much between their source and the device. */
const CRITICAL_DROP_PCT = 3;
/** And any other load this much. */
export const GENERAL_DROP_PCT = 10;
/** For what others depend on: shared cables, converters, and chargers, which measure the battery through their lead. */
const TIGHT_DROP_PCT = 3;
/** Inverters' makers allow volts, not per cent. */
const INVERTER_DROP_V = 0.36;
const LEAST_LEFT_PCT = 0.5;

/** Why a run has the drop limit that it has. */
export type LimitSource =
  | "system"
  | "override"
  | "critical"
  | "general"
  | "motor"
  | "inverter"
  | "converter"
  | "lead"
  | "array"
  | "shared"
  | "sharedCritical"
  | "sharedInverter";

export interface Limit {
  limitPct: number;
  limitSource: LimitSource;
  /** For the chargers' current in a cable that loads share. */
  chargeLimitPct: number;
}

type Cap = [limitPct: number, source: LimitSource];

const tighter = (a: Cap, b: Cap | false): Cap => (b && b[0] < a[0] ? b : a);

/** What a load may lose on its whole way. */
export function totalLimitOf({ isCritical }: { isCritical: boolean }): number {
  return isCritical ? CRITICAL_DROP_PCT : GENERAL_DROP_PCT;
}

function defaultLimit(
  node: NetworkNode,
  system: System,
  behind: Needs,
  upstreamCables: number,
  upstreamPct: number,
): Cap {
  const usual: Cap = [system.defaultDropPct, "system"];
  const inverterPct = (100 * INVERTER_DROP_V) / node.voltage;
  const left = (totalPct: number): number =>
    Math.max(LEAST_LEFT_PCT, totalPct - upstreamPct);
  switch (node.kind) {
    case "supply":
      return usual;
    case "charger":
      return tighter(usual, [TIGHT_DROP_PCT, "lead"]);
    case "array":
      return tighter(usual, [TIGHT_DROP_PCT, "array"]);
    case "load": {
      const capped = tighter(
        usual,
        node.cable.kind === "inverter" && [inverterPct, "inverter"],
      );
      if (isCritical(node))
        return tighter(capped, [left(CRITICAL_DROP_PCT), "critical"]);
      return isBriefMotor(node.cable, system)
        ? [left(GENERAL_DROP_PCT), "motor"]
        : tighter(capped, [left(GENERAL_DROP_PCT), "general"]);
    }
    case "main":
    case "block": {
      const cables = upstreamCables + 1 + behind.criticalCables;
      const caps: (Cap | false)[] = [
        [TIGHT_DROP_PCT, converterOf(node) ? "converter" : "shared"],
        behind.criticalCables > 0 && [
          CRITICAL_DROP_PCT / cables,
          "sharedCritical",
        ],
        behind.hasInverter && [inverterPct, "sharedInverter"],
      ];
      return caps.reduce(tighter, usual);
    }
  }
}

export function limitOf(
  node: NetworkNode,
  system: System,
  behind: Needs,
  upstreamCables: number,
  upstreamPct: number,
): Limit {
  const ownPct = node.cable.dropLimitPct;
  const [limitPct, limitSource]: Cap =
    ownPct === null
      ? defaultLimit(node, system, behind, upstreamCables, upstreamPct)
      : [ownPct, "override"];
  return {
    limitPct,
    limitSource,
    chargeLimitPct: Math.min(ownPct ?? system.defaultDropPct, TIGHT_DROP_PCT),
  };
}
