import { cablesText, facts, insulationText, type Words } from "i18n";
import type { Links, Rating, WireSize } from "sizing";

// What the diagram and the parts list say in the same words.

export function temperatureText(words: Words, size: WireSize): string {
  return insulationText(words, size.standard, size.insulation);
}

/** "≥ 150 A". */
export function leastCurrentText(words: Words, { ratingA }: Rating): string {
  return `≥ ${words.amps(ratingA)}`;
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
