import { subjectName } from "i18n";
import {
  findingsAbout,
  statusOf,
  type CableSubject,
  type Subject,
} from "sizing";
import type { Source } from "../source";
import type { Part } from "./part";

/** A block's and a charger's name alone would not say that their cable is meant. Null stands for the bank's strings. */
export function runName(
  { words, plan }: Source,
  subject: CableSubject | null,
): string {
  if (!subject) return words.t("documents.strings");
  const name = subjectName(words, plan, subject) ?? "";
  if (subject.kind === "block") return words.t("documents.feederOf", { name });
  return subject.kind === "charger"
    ? words.t("documents.leadOf", { name })
    : name;
}

export function hasProblem(
  { evaluation }: Source,
  subjects: readonly (Subject | null)[],
): boolean {
  return subjects.some(
    (subject) =>
      subject && statusOf(findingsAbout(evaluation.findings, subject)) !== "ok",
  );
}

export function purposeOf(
  source: Source,
  subjects: readonly (CableSubject | null)[],
): Pick<Part, "usedFor" | "hasProblem"> {
  return {
    usedFor: subjects.map((subject) => runName(source, subject)),
    hasProblem: hasProblem(source, subjects),
  };
}
