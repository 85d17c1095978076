import { facts, findingHeadline, findingText, subjectName } from "i18n";
import { isCable, nodeOf, worstFirst, type Finding } from "sizing";
import { numbered } from "./phrases";
import type { Strip } from "./shapes";
import type { Source } from "./source";
import { textStrip } from "./typeset";

/** These are about comfort, or about a plan that is not finished. Every other note matters for safety. */
const UNPRINTED: readonly Finding["code"][] = [
  "nearDropLimit",
  "slowRefill",
  "noBattery",
  "noCharger",
  "leadLowCharge",
];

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
