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
      battery.owned && words.t("batteryEditor.owned"),
    ),
  };
}

export function energyText(
  { wattHours, ampHours }: Words,
  use: { dailyWh: number; dailyAh: number } | undefined,
): string {
  return use ? facts(wattHours(use.dailyWh), ampHours(use.dailyAh)) : DASH;
}

export function suggestionText(
  words: Words,
  { source, component, battery, units }: Suggestion,
): string {
  const unit = component ? componentName(component) : unitText(words, battery);
  return `${units} × ${source === "own" ? words.t("planner.ownUnit", { unit }) : unit}`;
}

/** Null where no battery is owned, or none is to buy. */
export function toBuyText({ t }: Words, units: number | null): string | null {
  return units ? t("planner.toBuy", { units }) : null;
}
