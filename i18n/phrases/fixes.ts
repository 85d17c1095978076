import { facts, sentences, type Words } from "i18n/words";
import {
  isAboutWiring,
  isCable,
  isSameSubject,
  type Finding,
  type Fix,
  type FixStep,
} from "sizing";
import { fuseRatingText, wireText } from "./cables";
import { subjectName } from "./records";

function stepText(
  words: Words,
  fix: Fix,
  found: Finding,
  { kind, subject, changes }: FixStep,
): string {
  const { t } = words;
  const name = isSameSubject(subject, found.subject)
    ? undefined
    : subjectName(words, fix.plan, subject);
  if (kind === "batteryFeed" && name) return t("fixes.feedOther", { name });
  const text = t(`fixes.${kind}`, {
    cables: changes.cables,
    limit: words.percent(changes.dropLimitPct ?? null),
  });
  return name ? `${text} (${name})` : text;
}

export function fixStepsText(words: Words, fix: Fix, found: Finding): string {
  return facts(...fix.edits.map((step) => stepText(words, fix, found, step)));
}

/** With its result: "Split into 2 cables: 2 × 50 mm², 2 × 200 A". */
export function fixText(words: Words, fix: Fix, found: Finding): string {
  const steps = fixStepsText(words, fix, found);
  return fix.circuit?.chosenSize
    ? words.t("fixes.withResult", {
        fix: steps,
        result: `${wireText(words, fix.circuit)}, ${fuseRatingText(words, fix.circuit)}`,
      })
    : steps;
}

/** What is left to say of a run that no fix can size. */
export function beyondFixText({ t }: Words, found: Finding): string {
  if (
    found.severity === "note" ||
    !isAboutWiring(found) ||
    !isCable(found.subject)
  )
    return "";
  return sentences(
    t("findings.noSizeFits.beyond"),
    found.code === "noSizeFits" &&
      found.mayRaiseVoltage &&
      t("findings.noSizeFits.higherVoltage"),
  );
}
