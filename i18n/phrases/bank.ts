import { DASH, facts, type Words } from "i18n/words";
import {
  bankVoltageOf,
  capacityOf,
  type Battery,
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

export function arrangementText(
  { t }: Words,
  row: Pick<Battery, "seriesCount" | "parallelCount">,
): string {
  return t("planner.arrangement", {
    series: row.seriesCount,
    parallel: row.parallelCount,
  });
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
