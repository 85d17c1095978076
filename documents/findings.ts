import {
  facts,
  findingHeadline,
  findingText,
  subjectName,
  type Words,
} from "i18n";
import {
  findingsAbout,
  isCable,
  nodeOf,
  problemsIn,
  worstFirst,
  type Finding,
  type Subject,
} from "sizing";
import { numbered } from "./phrases";
import type { Strip } from "./shapes";
import type { Source } from "./source";
import { textStrip, type Paragraph } from "./typeset";

/** These are about comfort, or about a plan that is not finished. Every other note matters for safety. */
const UNPRINTED: readonly Finding["code"][] = [
  "nearDropLimit",
  "slowRefill",
  "noBattery",
  "noCharger",
  "leadLowCharge",
];

export function alertsOf(
  words: Words,
  findings: readonly Finding[],
): Paragraph[] {
  return problemsIn(findings).map((found) => [
    "alert",
    findingHeadline(words, found),
  ]);
}

export function alertsAbout(
  { words, evaluation }: Source,
  subject: Subject,
): Paragraph[] {
  return alertsOf(words, findingsAbout(evaluation.findings, subject));
}

/** Each with its cause, worst first. */
export function drawFindings(
  { plan, words }: Source,
  findings: readonly Finding[],
  width: number,
): Strip[] {
  return worstFirst(findings)
    .filter(({ code }) => !UNPRINTED.includes(code))
    .map((found) => {
      const { subject, severity } = found;
      const name =
        (subject.kind !== "system" && subjectName(words, plan, subject)) || "";
      const node = isCable(subject) && nodeOf(plan, subject);
      return textStrip(
        [
          [
            severity === "note" ? "note" : "alert",
            facts(
              findingHeadline(words, found),
              node ? numbered(node, name) : name,
            ),
          ],
          ["detail", findingText(words, found)],
        ],
        width,
        6,
      );
    });
}
