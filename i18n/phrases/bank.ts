import { DASH, facts, type Words } from "i18n/words";
import {
  bankVoltageOf,
  capacityOf,
  needsExternalBms,
  unitsOf,
  type Arrangement,
  type Bank,
  type Battery,
  type LoadUse,
  type Component,
  type BankFix,
  type Suggestion,
} from "sizing";
import { componentName } from "./components";

export function unitText(
  words: Words,
  unit: Pick<Battery, "chemistry" | "unitVoltage" | "unitAh">,
): string {
  return `${words.t(`chemistry.${unit.chemistry}`)} ${words.volts(unit.unitVoltage)} ${words.ampHours(unit.unitAh)}`;
}

/** How many batteries, and how they are joined. */
export function arrangementText({ t }: Words, row: Arrangement): string {
  const { seriesCount: series, parallelCount: parallel } = row;
  const units = unitsOf(row);
  if (units === 1) return t("planner.joined.single");
  if (series > 1 && parallel > 1)
    return t("planner.joined.both", { units, series, parallel });
  return t(series > 1 ? "planner.joined.series" : "planner.joined.parallel", {
    units,
  });
}

/** Null for a battery that protects itself, or needs no BMS. */
export function bmsText(
  { t }: Words,
  battery: Battery,
  component: Component | null,
): string | null {
  return needsExternalBms(battery, component) ? t("planner.needsBms") : null;
}

/** Null once a bank is installed, whose limit is then checked. */
export function mustDeliverText(words: Words, bank: Bank): string | null {
  return bank.mustDeliverA === null
    ? null
    : words.t("planner.mustDeliver", {
        current: words.amps(bank.mustDeliverA),
      });
}

export function recommendedText(words: Words, bank: Bank): string {
  return facts(
    words.t("documents.bankNeeded", {
      capacity: words.ampHours(bank.recommendedAh),
    }),
    mustDeliverText(words, bank),
  );
}

/** Null unless an inverter counts as on for longer than its own hours. */
export function raisedHoursText(
  words: Words,
  use: LoadUse | undefined,
): string | null {
  return use?.isRaised
    ? words.t("planner.raisedHours", { hours: words.hours(use.hours) })
    : null;
}

/** A battery row in two lines: what its units are, and what they make together. */
export function batteryLines(
  words: Words,
  battery: Battery,
  component: Component | null,
): { title: string; detail: string } {
  return {
    title: component ? componentName(component) : unitText(words, battery),
    detail: facts(
      arrangementText(words, battery),
      words.volts(bankVoltageOf(battery)),
      words.ampHours(capacityOf(battery)),
      bmsText(words, battery, component),
    ),
  };
}

export function energyText(
  { amount, ampHours }: Words,
  use: { dailyWh: number; dailyAh: number } | undefined,
): string {
  return use
    ? facts(amount(use.dailyWh, "Wh", 0), ampHours(use.dailyAh))
    : DASH;
}

export function suggestionText(
  words: Words,
  { source, component, battery, units }: Suggestion,
): string {
  const unit = component ? componentName(component) : unitText(words, battery);
  return `${units} × ${source === "own" ? words.t("planner.ownUnit", { unit }) : unit}`;
}

export function bankFixText(words: Words, fix: BankFix): string {
  const { t } = words;
  switch (fix.kind) {
    case "arrange":
      return t("planner.fix.arrange", {
        arrangement: arrangementText(words, fix.arrangement),
      });
    case "enlarge":
      return t("planner.fix.enlarge", {
        units: fix.units,
        capacity: words.ampHours(fix.capacityAh),
      });
    case "depth":
      return t("planner.fix.depth", { depth: words.percent(fix.dodPct) });
    case "hours":
      return t("planner.fix.hours", {
        charger: t(`chargerType.${fix.type}`),
        hours: words.amount(fix.hours, "h"),
      });
    case "switchOn":
      return t("planner.fix.switchOn", {
        charger: t(`chargerType.${fix.type}`),
      });
    case "nominalVoltage":
      return t("chargerEditor.useNominal", {
        voltage: words.volts(fix.volts),
      });
  }
}
