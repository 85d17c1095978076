import { facts, type Words } from "i18n/words";
import { labelOf, type Plan, type Subject, type System } from "sizing";
import { unitText } from "./bank";
import { chargerLabelText } from "./bankCharging";

export function systemText(
  { t, volts }: Words,
  { voltage, vesselType }: System,
): string {
  return facts(volts(voltage), t(`vessel.${vesselType}`));
}

/** "Fridge, Pump and 12 more". `ending` is for a sentence whose grammar needs another. */
export function firstNamesText(
  { t }: Words,
  all: readonly (string | undefined)[],
  most = 8,
  ending: "common.andMore" | "findings.dropExceeded.others" = "common.andMore",
): string {
  const names = all.slice(0, most).join(", ");
  const more = all.length - most;
  return more > 0 ? t(ending, { names, more }) : names;
}

export function chargerName(
  words: Words,
  { chargers }: Plan,
  id: string,
): string | undefined {
  const charger = chargers.find((each) => each.id === id);
  return charger && chargerLabelText(words, labelOf(chargers, charger));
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
    case "block":
      return plan.system.blocks.find(isIt)?.name;
    case "battery":
      return plan.batteries
        .filter(isIt)
        .map((battery) => unitText(words, battery))[0];
    case "charger":
      return chargerName(words, plan, subject.id);
    case "supply":
    case "array":
      return t(`cable.${subject.kind}Of`, {
        charger: chargerName(words, plan, subject.id),
      });
    case "main":
      return t("documents.mainCable");
    case "system":
      return plan.system.name;
    case "loads":
      return t("overview.tabs.loads");
    case "bank":
      return t("overview.tabs.batteries");
    case "charging":
      return t("overview.tabs.chargers");
  }
}
