import { subjectName } from "i18n";
import type { CableSubject } from "sizing";
import type { Source } from "../source";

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
