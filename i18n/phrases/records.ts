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
