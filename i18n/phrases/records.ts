import {
  bankVoltageOf,
  capacityOf,
  COPPER_RESISTIVITY,
  INSULATION_C,
  sizeOfComponent,
  type Battery,
  type Component,
  type FuseChoice,
  type Insulation,
  type Surroundings,
  type Run,
  type Suggestion,
  type System,
  type WireStandard,
} from "sizing";
import { DASH, facts, type Words } from "i18n/words";

export function insulationText(
  { amount }: Words,
  standard: WireStandard,
  insulation: Insulation,
): string {
  return amount(INSULATION_C[standard][insulation], "°C");
}

/** What a fuse must withstand where it sits, and so must a breaker in its place. */
export function requirementText(
  { t, volts, amount }: Words,
  { minVoltageV, breakingA }: FuseChoice,
): string {
  return facts(
    t("circuit.fuseVoltage", { voltage: volts(minVoltageV) }),
    breakingA !== null &&
      t("circuit.fuseBreaking", { current: amount(breakingA / 1000, "kA") }),
  );
}

/** What to ask for at the store, beside the rating. */
export function fuseSpecText(words: Words, fuse: FuseChoice): string {
  return facts(
    fuse.family && words.t(`circuit.family.${fuse.family}`),
    requirementText(words, fuse),
  );
}

/** A picked part goes by its own name, so that no other family is claimed for it. */
export function fuseText(words: Words, run: Run, fuse: FuseChoice): string {
  return run.pickedFuse?.name ?? fuseSpecText(words, fuse);
}

/** Empty for the normal route. */
export function surroundingsText(
  { t }: Words,
  { routing, engineSpace }: Surroundings,
): string {
  return facts(
    routing !== "normal" && t(`cable.option.${routing}`),
    engineSpace && t("cable.engineSpace"),
  );
}

export function systemText(
  { t, volts }: Words,
  { voltage, vesselType }: System,
): string {
  return facts(volts(voltage), t(`vessel.${vesselType}`));
}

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

export function componentName({ maker, name }: Component): string {
  return `${maker} ${name}`;
}

/** A battery row in two lines: what its units are, and what they make together. */
export function batteryLines(
  words: Words,
  battery: Battery,
  part: Component | null,
): { title: string; detail: string } {
  return {
    title: part ? componentName(part) : unitText(words, battery),
    detail: facts(
      arrangementText(words, battery),
      words.volts(bankVoltageOf(battery)),
      words.ampHours(capacityOf(battery)),
    ),
  };
}

export function assumptionTexts(
  words: Words,
  standard: WireStandard,
  insulation: Insulation,
): string[] {
  return [
    words.t("working.copper", {
      resistivity: words.number(COPPER_RESISTIVITY, 4),
      temperature: insulationText(words, standard, insulation),
    }),
    words.t(`working.basis.${standard}`),
  ];
}

export function batteryFuseTexts(
  { t }: Words,
  { voltage }: Pick<System, "voltage">,
  atBattery: boolean,
): string[] {
  return [
    ...(atBattery ? [t("working.atBattery")] : []),
    ...(voltage === 48 ? [t("working.chargingVoltage")] : []),
  ];
}

export function energyText(
  { amount, ampHours }: Words,
  use: { dailyWh: number; dailyAh: number } | undefined,
): string {
  return use
    ? facts(amount(use.dailyWh, "Wh", 0), ampHours(use.dailyAh))
    : DASH;
}

/** The figures that tell a component from its neighbours. */
export function ratingText(words: Words, part: Component): string {
  const size = part.category === "wire" ? sizeOfComponent(part) : null;
  return facts(
    size && words.wire(size),
    part.insulationC !== undefined && words.amount(part.insulationC, "°C"),
    part.ratingA !== null && words.amps(part.ratingA),
    part.capacityAh !== null && words.ampHours(part.capacityAh),
    part.systemVoltages
      ? `${part.systemVoltages.join("/")} V`
      : part.voltage !== null && words.volts(part.voltage),
    part.maxVoltageDc !== undefined && `≤ ${words.volts(part.maxVoltageDc)} DC`,
  );
}

export function suggestionText(
  words: Words,
  { source, component, battery, units }: Suggestion,
): string {
  const unit = component ? componentName(component) : unitText(words, battery);
  return `${units} × ${source === "own" ? words.t("planner.ownUnit", { unit }) : unit}`;
}
