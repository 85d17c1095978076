import { facts, type Words } from "i18n/words";
import {
  COPPER_RESISTIVITY,
  INSULATION_C,
  type FuseChoice,
  type Insulation,
  type Run,
  type Surroundings,
  type System,
  type WireStandard,
} from "sizing";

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

export function systemText(
  { t, volts }: Words,
  { voltage, vesselType }: System,
): string {
  return facts(volts(voltage), t(`vessel.${vesselType}`));
}
