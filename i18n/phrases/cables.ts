import { DASH, facts, type Words } from "i18n/words";
import {
  COPPER_RESISTIVITY,
  INSULATION_C,
  roundDown,
  type CircuitResult,
  type FuseChoice,
  type Insulation,
  type LengthUnit,
  type Plan,
  type SizedCircuit,
  type Surroundings,
  type Voltage,
  type WireSize,
  type WireStandard,
} from "sizing";
import { scaleOf } from "utils/units";

const times = (count: number, what: string): string =>
  count > 1 ? `${count} × ${what}` : what;

/** "2 × 50 mm²". */
export function cablesText(
  words: Words,
  { cables, chosenSize }: { cables: number; chosenSize: WireSize },
): string {
  return times(cables, words.wire(chosenSize));
}

/** A size that the app chose with no length is only the least that the run needs. */
function isLeastSize({ chosenSize, run }: CircuitResult): boolean {
  return chosenSize !== null && run.lengthOneWayM === null && !run.givenWire;
}

/** A run's wire as an answer: "2 × 50 mm²", "at least 6 mm²" or a dash. */
export function wireText(words: Words, circuit: CircuitResult | null): string {
  if (!circuit?.chosenSize) return DASH;
  const size = cablesText(words, circuit);
  return isLeastSize(circuit) ? words.t("circuit.atLeast", { size }) : size;
}

/** "2 × 200 A", or a dash. */
export function fuseRatingText(
  words: Words,
  fused: { fuseA: number | null; fuseCount: number | null } | null,
): string {
  return times(fused?.fuseCount ?? 1, words.amps(fused?.fuseA ?? null));
}

/** How far this wire is good for, rounded down to a tenth. */
export function reachText(
  words: Words,
  { maxLengthM }: SizedCircuit,
  unit: LengthUnit,
): string {
  return words.amount(
    roundDown((10 * maxLengthM) / scaleOf(unit)) / 10,
    unit,
    1,
  );
}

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

/** For a card: "Class T fuse". The requirement stays on 48 V, where the usual fuses are unsafe, and where no family is named. */
export function fuseFamilyText(
  words: Words,
  fuse: FuseChoice,
  voltage: Voltage,
): string {
  return fuse.family && voltage < 48
    ? words.t(`circuit.family.${fuse.family}`)
    : fuseSpecText(words, fuse);
}

export function fuseNameText(
  words: Words,
  { run, fuse, fuseComponent }: SizedCircuit,
): string {
  return fuseComponent?.name ?? fuseFamilyText(words, fuse, run.voltage);
}

/** In full. A picked component goes by its own name, so that no other family is claimed for it. */
export function fuseText(
  words: Words,
  { fuse, fuseComponent }: SizedCircuit,
): string {
  return fuseComponent?.name ?? fuseSpecText(words, fuse);
}

/** "Fuse", or "Breaker" where one was picked. */
export function fuseLabel({ t }: Words, circuit: CircuitResult | null): string {
  return t(
    circuit?.fuseComponent?.category === "breaker"
      ? "circuit.breaker"
      : "circuit.fuse",
  );
}

/** Empty for normal routing. */
export function surroundingsText(
  { t }: Words,
  { routing, engineSpace }: Surroundings,
): string {
  return facts(
    routing !== "normal" && t(`cable.option.${routing}`),
    engineSpace && t("cable.engineSpace"),
  );
}

/** "Bus", "Battery", or the name of the block or inverter that a feed names. */
export function feedName(
  { t }: Words,
  { system, loads }: Plan,
  feed: string,
): string {
  const named = [...system.blocks, ...loads].find(({ id }) => id === feed);
  return named?.name ?? t(feed === "battery" ? "feed.battery" : "feed.bus");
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
  { voltage }: { voltage: Voltage },
  atBattery: boolean,
): string[] {
  return [
    ...(atBattery ? [t("working.atBattery")] : []),
    ...(voltage === 48 ? [t("working.chargingVoltage")] : []),
  ];
}
