import { firstNamesText, subjectName, type Words } from "i18n";
import type { Plan, Subject } from "sizing";

/** "Fridge, Pump and 12 more". Empty for none. */
export function subjectsText(
  words: Words,
  plan: Plan,
  subjects: readonly Subject[],
): string {
  return firstNamesText(
    words,
    subjects.map((subject) =>
      subject.kind === "system"
        ? words.t("backup.systemItself")
        : subjectName(words, plan, subject),
    ),
  );
}
