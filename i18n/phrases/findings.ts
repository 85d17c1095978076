import { facts, type Words } from "i18n/words";
import { isAboutWiring, type Finding } from "sizing";
import { bankFindingText } from "./bankFindings";
import { wiringFindingText } from "./wiringFindings";

export function findingTitle({ t }: Words, found: Finding): string {
  return found.code === "noSizeFits" && !found.mayRaiseVoltage
    ? t("findings.noSizeFits.splitTitle")
    : t(`findings.${found.code}.title`);
}

/** "Warning · Charge deficit": the severity in words, for places that have one line. */
export function findingHeadline(words: Words, found: Finding): string {
  return facts(words.t(`status.${found.severity}`), findingTitle(words, found));
}

/** The cause with its figures. */
export function findingText(words: Words, found: Finding): string {
  if (found.code === "dataMissing") return words.t("findings.dataMissing.text");
  return isAboutWiring(found)
    ? wiringFindingText(words, found)
    : bankFindingText(words, found);
}
