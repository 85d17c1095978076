import { subjectName, type Words } from "i18n";
import type { Plan, Subject } from "sizing";

const MOST_NAMED = 8;

/** "Fridge, Pump and 12 more". Empty for none. */
export function subjectsText(
  words: Words,
  plan: Plan,
  subjects: readonly Subject[],
): string {
  const names = subjects
    .slice(0, MOST_NAMED)
    .map((subject) =>
      subject.kind === "system"
        ? words.t("backup.systemItself")
        : subjectName(words, plan, subject),
    )
    .join(", ");
  const more = subjects.length - MOST_NAMED;
  return more > 0 ? words.t("backup.andMore", { names, more }) : names;
}
