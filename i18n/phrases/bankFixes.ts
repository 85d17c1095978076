import { facts, type Words } from "i18n/words";
import { unitsOf, type BankFix, type Finding } from "sizing";
import { arrangementText, toBuyText } from "./bank";
import { chargerLabelText, onDay, solarCase } from "./bankCharging";
import { findingTitle } from "./findings";

function changeText(words: Words, fix: BankFix): string {
  const { t, amount, amps } = words;
  const charger = "charger" in fix && chargerLabelText(words, fix.charger);
  switch (fix.kind) {
    case "arrange":
      return t("planner.fix.arrange", {
        arrangement: arrangementText(words, fix.arrangement),
      });
    case "enlarge":
      return t("planner.fix.enlarge", {
        units: unitsOf(fix.arrangement),
        capacity: words.ampHours(fix.capacityAh),
      });
    case "depth":
      return t("planner.fix.depth", { depth: words.percent(fix.dodPct) });
    case "inverter":
      return t("planner.fix.inverter", { power: amount(fix.powerW, "W") });
    case "hours":
      return t("planner.fix.hours", { charger, hours: amount(fix.hours, "h") });
    case "switchOn":
      return t("planner.fix.switchOn", { charger });
    case "controller":
      return t("planner.fix.controller", {
        charger,
        current: amps(fix.outputA),
      });
    case "solar": {
      const { totalW, panelW, strings, controllerA } = fix.solar;
      return facts(
        t(`planner.fix.${solarCase(fix.solar)}`, {
          charger,
          power: amount(totalW, "W"),
          current: amps(controllerA),
        }),
        strings !== null &&
          panelW > 0 &&
          t("planner.fix.strings", { count: strings }),
      );
    }
    case "nominalVoltage":
      return t("chargerEditor.useNominal", { voltage: words.volts(fix.volts) });
  }
}

/** The warnings that come with a fix. Empty with none. */
export function bringsText(words: Words, brings: readonly Finding[]): string {
  const titles = new Set(brings.map((found) => findingTitle(words, found)));
  return titles.size > 0
    ? words.t("planner.fix.brings", { findings: [...titles].join("; ") })
    : "";
}

/** What a fix does, for which day, and the problems that it brings. */
export function bankFixText(words: Words, fix: BankFix): string {
  return facts(
    onDay(words, ("day" in fix && fix.day) || null, changeText(words, fix)),
    "toBuy" in fix && toBuyText(words, fix.toBuy),
    bringsText(words, fix.brings),
  );
}
