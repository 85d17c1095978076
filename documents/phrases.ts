import { findComponent } from "catalog";
import {
  batteryLines,
  cablesText,
  facts,
  fuseNameText,
  insulationText,
  stringFuseRatingText,
  subjectName,
  type Words,
} from "i18n";
import type {
  ArrayBasis,
  Battery,
  Fitting,
  Links,
  NetworkNode,
  Rating,
  SizedCircuit,
  SolarArray,
  WireSize,
} from "sizing";
import type { Source } from "./source";

// What the diagram and the lists say in the same words.

export function temperatureText(words: Words, size: WireSize): string {
  return insulationText(words, size.standard, size.insulation);
}

/** Empty for the system's usual wire. */
export function wireKindText(
  { words, plan }: Source,
  { run, chosenSize }: SizedCircuit,
): string {
  if (run.subject.kind === "array") return words.t("documents.solarCable");
  return chosenSize.insulation === plan.system.insulation
    ? ""
    : temperatureText(words, chosenSize);
}

/** Where the fuses of a split run go decides whether its cables are protected. */
export function fusesText(words: Words, circuit: SizedCircuit): string {
  return facts(
    fuseNameText(words, circuit),
    circuit.fuse &&
      circuit.cables > 1 &&
      words.t(
        circuit.fuseCount > 1 ? "documents.fuseEach" : "documents.fuseShared",
      ),
  );
}

/** "String fuses · 3 × 15 A". */
export function stringFusesText(words: Words, basis: ArrayBasis): string {
  return facts(
    words.t("documents.stringFuses"),
    stringFuseRatingText(words, basis),
  );
}

/** "≥ 150 A". */
export function leastCurrentText(words: Words, { ratingA }: Rating): string {
  return `≥ ${words.amps(ratingA)}`;
}

export function leastVoltageText(
  { t, volts }: Words,
  { minVoltageV }: Rating,
): string {
  return t("circuit.fuseVoltage", { voltage: volts(minVoltageV) });
}

/** "≥ 150 A · ≥ 32 V DC". */
export function ratingSpec(words: Words, rating: Rating): string {
  return facts(
    leastCurrentText(words, rating),
    leastVoltageText(words, rating),
  );
}

/** A short cable at the bank, which is sized for open air: "2 × 70 mm² · 70 °C · Open air". */
export function linkText(
  words: Words,
  link: Pick<Links, "chosenSize" | "cables">,
): string {
  return facts(
    cablesText(words, link),
    temperatureText(words, link.chosenSize),
    words.t("cable.option.open"),
  );
}

/** "3. Fridge", with the number of the cable's label. */
export function numbered({ number }: NetworkNode, text: string): string {
  return number === null ? text : `${number}.\u00a0${text}`;
}

export function nameOf(
  { words, plan }: Source,
  { subject }: NetworkNode,
): string {
  return subjectName(words, plan, subject) ?? "";
}

export const numberedName = (source: Source, node: NetworkNode): string =>
  numbered(node, nameOf(source, node));

/** "No. 3". */
export const numberText = ({ t }: Words, { number }: NetworkNode): string =>
  t("documents.cableNumber", { number });

/** Empty at the system's own voltage. */
export function otherVoltageText(
  { words, plan }: Source,
  { voltage }: NetworkNode,
): string {
  return voltage === plan.system.voltage ? "" : words.volts(voltage);
}

export function batteryText(
  words: Words,
  battery: Battery,
): ReturnType<typeof batteryLines> {
  return batteryLines(words, battery, findComponent(battery.componentId));
}

/** A block's and a charger's name alone would not say that their cable is meant. */
export function cableName(source: Source, node: NetworkNode): string {
  const { t } = source.words;
  const name = nameOf(source, node);
  if (node.kind !== "block" && node.kind !== "charger")
    return numbered(node, name);
  return numbered(
    node,
    t(node.kind === "block" ? "documents.feederOf" : "documents.leadOf", {
      name,
    }),
  );
}

export function waysText({ t }: Words, { places }: Fitting): string {
  return places > 0 ? t("documents.ways", { count: places }) : "";
}

/** "175 W · Voc 23.9 V · Isc 9.5 A · 2 in series · 3 strings in parallel". */
export function panelSpec(
  { t, amount }: Words,
  { unitW, vocV, iscA, series, strings }: SolarArray,
): string {
  return facts(
    amount(unitW, "W"),
    `Voc ${amount(vocV, "V", 2)}`,
    `Isc ${amount(iscA, "A", 2)}`,
    series > 1 && t("documents.inSeries", { series }),
    strings > 1 && t("documents.inParallel", { strings }),
  );
}
