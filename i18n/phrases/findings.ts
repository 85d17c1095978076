import { facts, type Words } from "i18n/words";
import { isAboutWiring, type Finding, type Plan, type Subject } from "sizing";
import { unitText } from "./bank";
import { bankFindingText } from "./bankFindings";
import { wiringFindingText } from "./wiringFindings";

export function findingTitle({ t }: Words, { code }: Finding): string {
  return t(`findings.${code}.title`);
}

/** "Warning · Charge deficit": the severity in words, for places that have one line. */
export function findingHeadline(words: Words, found: Finding): string {
  return facts(words.t(`status.${found.severity}`), findingTitle(words, found));
}

export function subjectName(
  words: Words,
  plan: Plan,
  subject: Subject,
): string | undefined {
  const { t } = words;
  const isIt = ({ id }: { id: string }): boolean => id === subject.id;
  switch (subject.kind) {
    case "load":
      return plan.loads.find(isIt)?.name;
    case "battery":
      return plan.batteries
        .filter(isIt)
        .map((battery) => unitText(words, battery))[0];
    case "charger":
      return plan.chargers
        .filter(isIt)
        .map(({ type }) => t(`chargerType.${type}`))[0];
    case "main":
      return t("documents.mainCable");
    case "loads":
      return t("overview.tabs.loads");
    case "bank":
      return t("overview.tabs.batteries");
    case "charging":
      return t("overview.tabs.chargers");
  }
}

/** The cause with its figures, and the fix. */
export function findingText(words: Words, found: Finding): string {
  return isAboutWiring(found)
    ? wiringFindingText(words, found)
    : bankFindingText(words, found);
}
