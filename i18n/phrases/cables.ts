import { DASH, facts, type Words } from "i18n/words";
import {
  converterOf,
  COPPER_RESISTIVITY,
  INSULATION_C,
  isSlow,
  roundDown,
  roundUp,
  type ArrayBasis,
  type CircuitResult,
  type FuseChoice,
  type FusedCircuit,
  type Insulation,
  type LengthUnit,
  type NetworkNode,
  type Plan,
  type SizedCircuit,
  type Surroundings,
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

/** A run's wire as an answer: "2 × 50 mm²", "at least 6 mm²" or a dash. */
export function wireText(words: Words, circuit: CircuitResult | null): string {
  if (!circuit?.chosenSize) return DASH;
  const size = cablesText(words, circuit);
  return circuit.isLeast ? words.t("circuit.atLeast", { size }) : size;
}

/** "2 × 200 A", "None" for a wire without one, or a dash. */
export function fuseRatingText(
  words: Words,
  fused: {
    fuseA: number | null;
    fuseCount: number | null;
    chosenSize?: WireSize | null;
  } | null,
): string {
  if (fused?.chosenSize && fused.fuseA === null)
    return words.t("circuit.noFuse");
  return times(fused?.fuseCount ?? 1, words.amps(fused?.fuseA ?? null));
}

/** An array's string fuses: "3 × 15 A", or a dash where none suits. */
export function stringFuseRatingText(
  words: Words,
  { array, figures }: ArrayBasis,
): string {
  const fuseA = figures.stringFuseA;
  return fuseRatingText(words, { fuseA, fuseCount: fuseA && array.strings });
}

/** "48 V to 12 V · 30 A". Null for what is no converter. */
export function converterText(
  { t, volts, amps }: Words,
  node: NetworkNode,
): string | null {
  const converter = converterOf(node);
  if (!converter) return null;
  const [input, output] = [volts(node.voltage), volts(converter.outputV)];
  return facts(
    t("documents.conversion", { input, output }),
    amps(converter.outputA),
  );
}

/** How far this wire is good for, rounded down to a tenth. */
export function reachText(
  words: Words,
  { maxLengthM }: SizedCircuit,
  unit: LengthUnit,
): string {
  return words.amount(
    maxLengthM && roundDown((10 * maxLengthM) / scaleOf(unit)) / 10,
    unit,
    1,
  );
}

/** Rounded up, so that it never reads as within a limit that it exceeds. */
export function coldVoltageText(
  { volts }: Words,
  { coldV }: { coldV: number },
): string {
  return volts(roundUp(coldV));
}

/** "2.9% from the battery". Empty where no cable before it has a length. */
export function totalDropText(
  { t, percent }: Words,
  { run, totalDropPct }: CircuitResult,
): string {
  if (totalDropPct === null) return "";
  return t(run.isBehindConverter ? "circuit.fromConverter" : "circuit.total", {
    drop: percent(totalDropPct),
  });
}

/** What decided the size, or the length that it still waits for. */
export function decidedByText(
  { t }: Words,
  { run, isLeast, decidedBy }: SizedCircuit,
): string {
  if (!isLeast) return t(`circuit.decidedBy.${decidedBy}`);
  return t(
    run.lengthOneWayM === null
      ? "circuit.needsLength"
      : "circuit.needsUpstreamLength",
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
  { t, volts, kiloamps }: Words,
  { minVoltageV, breakingA }: FuseChoice,
): string {
  return facts(
    t("circuit.fuseVoltage", { voltage: volts(minVoltageV) }),
    breakingA !== null &&
      t("circuit.fuseBreaking", { current: kiloamps(breakingA) }),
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
  voltage: number,
): string {
  return fuse.family && voltage < 48
    ? words.t(`circuit.family.${fuse.family}`)
    : fuseSpecText(words, fuse);
}

/** Empty without a fuse. The type of an installed one is not known, so only what it must withstand is said, where that is unusual. */
export function fuseNameText(
  words: Words,
  { run, fuse, fuseComponent }: SizedCircuit,
): string {
  if (!fuse || fuseComponent) return fuseComponent?.name ?? "";
  if (run.ownFuseA === null || isSlow(fuse))
    return fuseFamilyText(words, fuse, run.voltage);
  return fuse.breakingA === null && run.voltage < 48
    ? ""
    : requirementText(words, fuse);
}

/** In full. A picked component goes by its own name, so that no other family is claimed for it. */
export function fuseText(
  words: Words,
  { run, fuse, fuseComponent }: FusedCircuit,
): string {
  return (
    fuseComponent?.name ??
    (run.ownFuseA === null ? fuseSpecText : requirementText)(words, fuse)
  );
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
  { voltage }: { voltage: number },
  atBattery: boolean,
): string[] {
  return [
    ...(atBattery ? [t("working.atBattery")] : []),
    ...(voltage === 48 ? [t("working.chargingVoltage")] : []),
  ];
}
