import { BANK_SEVERITY, type BankFigures } from "./bank/figures";
import type { CableSubject } from "./model/cables";
import { WIRING_SEVERITY, type WiringFigures } from "./wiring/figures";

export type Severity = "error" | "warning" | "note";
export type Status = "ok" | "warning" | "error";

/** Where a finding is fixed: one record, or a part of the system. */
export type Subject =
  | CableSubject
  | { kind: "battery"; id: string }
  | { kind: "system" | "loads" | "bank" | "charging"; id?: undefined };

export function isSameSubject(a: Subject, b: Subject): boolean {
  return a.kind === b.kind && a.id === b.id;
}

export function isCable(subject: Subject): subject is CableSubject {
  return ["load", "block", "charger", "supply", "array", "main"].includes(
    subject.kind,
  );
}

/** The main cable or a feeder, whose given fuse is the user's own choice and no maker's. */
export function isSharedCable({ kind }: Subject): boolean {
  return kind === "main" || kind === "block";
}

type Figures = WiringFigures & BankFigures & { dataMissing: object };

export type FindingCode = keyof Figures;

export type FindingOf<Code extends FindingCode> = {
  code: Code;
  severity: Severity;
  subject: Subject;
} & Figures[Code];

export type WiringFinding = Extract<Finding, { code: keyof WiringFigures }>;
export type BankFinding = Extract<Finding, { code: keyof BankFigures }>;

export function isAboutWiring(found: Finding): found is WiringFinding {
  return found.code in WIRING_SEVERITY;
}

export type Finding = { [Code in FindingCode]: FindingOf<Code> }[FindingCode];

const SEVERITY: Record<FindingCode, Severity> = {
  ...WIRING_SEVERITY,
  ...BANK_SEVERITY,
  dataMissing: "warning",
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

export function isSameFinding(a: Finding, b: Finding): boolean {
  return a.code === b.code && isSameSubject(a.subject, b.subject);
}

/** The errors and warnings that are new. */
export function gainedProblems(
  before: readonly Finding[],
  after: readonly Finding[],
): Finding[] {
  return problemsIn(after).filter(
    (found) => !before.some((old) => isSameFinding(old, found)),
  );
}

export function findingsAbout(
  findings: readonly Finding[],
  subject: Subject,
): Finding[] {
  return findings.filter((found) => isSameSubject(found.subject, subject));
}

const RANK: Record<Severity, number> = { error: 0, warning: 1, note: 2 };

export function worstFirst(findings: readonly Finding[]): Finding[] {
  return [...findings].sort((a, b) => RANK[a.severity] - RANK[b.severity]);
}
