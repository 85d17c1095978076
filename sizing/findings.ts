import type { WireSize } from "./wiring/wires";

export type Severity = "error" | "warning" | "note";
export type Status = "ok" | "warning" | "error";

/** Where a finding is fixed: one record, or a part of the system. */
export type Subject =
  | { kind: "load" | "battery" | "charger"; id: string }
  | { kind: "main" | "loads" | "bank" | "charging"; id?: undefined };

export type HeatRemedy = "marine" | "open" | "marineAndOpen" | "coolerRoute";

interface Figures {
  noSizeFits: {
    /** Set when no fuse is this large. */
    neededFuseA: number | null;
    /** Set when the thickest wire cannot carry this much. */
    neededAmpacityA: number | null;
    /** The load itself would fit, and only its maker's fuse does not. */
    blamesMakerFuse: boolean;
    heatRemedies: HeatRemedy[];
    /** Set when the thickest wire is thinner than this. */
    neededAreaMm2: number | null;
    /** The lowest limit that the thickest wire meets, if the run may have it. */
    workableLimitPct: number | null;
  };
  wireOverloaded: { ampacityA: number; neededA: number };
  fuseAboveMaker: { fuseA: number; makerFuseA: number };
  partVoltage: { part: string; ratedV: number; neededV: number };
  partBreaking: { part: string; breaksA: number | null; neededA: number };
  fuseTooSmall: { fuseA: number; neededA: number; isMakers: boolean };
  dropExceeded: { dropPct: number; limitPct: number; minAreaMm2: number };
  criticalDrop: { dropPct: number; limitPct: number };
  nearDropLimit: { nextSize: WireSize | null };
  mainBelowBranch: { mainFuseA: number; fuseA: number };
  bankVoltage: {
    bankV: number;
    systemV: number;
    matchingSeries: number | null;
  };
  chargerVoltage: { outputV: number; systemV: number; isSetpoint: boolean };
  bankTooSmall: { installedAh: number; recommendedAh: number };
  heavyLoads: { daysReached: number; autonomyDays: number };
  chargeDeficit: { chargedAh: number; usedAh: number; shortAh: number };
  chargeRate: { chargeA: number; limitA: number };
  dischargeLimit: { peakA: number; limitA: number; isAssumed: boolean };
  mixedChemistry: object;
  coldLithium: { coldestC: number };
  noAppliances: object;
  noInverter: object;
  applianceTooLarge: { powerW: number; inverterW: number };
  noBattery: { recommendedAh: number };
  noCharger: { usedAh: number };
  leadHighDischarge: { peakA: number; advisedA: number };
  leadLowCharge: { chargeA: number; advisedA: number };
  leadFreezing: { dodPct: number; advisedDodPct: number };
  manyStrings: { strings: number; advised: number };
  unequalUnits: object;
}

export type FindingCode = keyof Figures;

export type FindingOf<Code extends FindingCode> = {
  code: Code;
  severity: Severity;
  subject: Subject;
} & Figures[Code];

export type Finding = { [Code in FindingCode]: FindingOf<Code> }[FindingCode];

const SEVERITY: Record<FindingCode, Severity> = {
  noSizeFits: "error",
  wireOverloaded: "error",
  fuseAboveMaker: "error",
  partVoltage: "error",
  bankVoltage: "error",
  chargerVoltage: "error",
  partBreaking: "warning",
  fuseTooSmall: "warning",
  dropExceeded: "warning",
  criticalDrop: "warning",
  bankTooSmall: "warning",
  heavyLoads: "warning",
  chargeDeficit: "warning",
  chargeRate: "warning",
  dischargeLimit: "warning",
  mixedChemistry: "warning",
  coldLithium: "warning",
  noAppliances: "warning",
  noInverter: "warning",
  applianceTooLarge: "warning",
  nearDropLimit: "note",
  mainBelowBranch: "note",
  noBattery: "note",
  noCharger: "note",
  leadHighDischarge: "note",
  leadLowCharge: "note",
  leadFreezing: "note",
  manyStrings: "note",
  unequalUnits: "note",
};

export function finding<Code extends FindingCode>(
  code: Code,
  subject: Subject,
  figures: Figures[Code],
): FindingOf<Code> {
  return { code, severity: SEVERITY[code], subject, ...figures };
}

export function countOf(
  findings: readonly Finding[],
  severity: Severity,
): number {
  return findings.filter((found) => found.severity === severity).length;
}

/** Notes never change a status. */
export function statusOf(findings: readonly Finding[]): Status {
  if (countOf(findings, "error") > 0) return "error";
  return countOf(findings, "warning") > 0 ? "warning" : "ok";
}

/** Errors first, then warnings, and no notes. */
export function problemsIn(findings: readonly Finding[]): Finding[] {
  return worstFirst(findings).filter(({ severity }) => severity !== "note");
}

export function findingsAbout(
  findings: readonly Finding[],
  { kind, id }: Subject,
): Finding[] {
  return findings.filter(
    ({ subject }) => subject.kind === kind && subject.id === id,
  );
}

const RANK: Record<Severity, number> = { error: 0, warning: 1, note: 2 };

export function worstFirst(findings: readonly Finding[]): Finding[] {
  return [...findings].sort((a, b) => RANK[a.severity] - RANK[b.severity]);
}
