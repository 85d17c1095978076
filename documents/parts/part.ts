import { componentName, facts, partNumberText, type Words } from "i18n";
import type { Component, Rating } from "sizing";
import { leastCurrentText } from "../phrases";

/** A row of the parts list. */
export interface Part {
  item: string;
  spec: string;
  /** Null for what is needed and cannot be counted yet. Its spec says why. */
  quantity: number | null;
  unit: string;
  /** The product's name and number, and then its note. */
  component: string[];
  /** The circuits or devices that it is for. */
  usedFor: string[];
  /** One of those has a warning or an error, so this may not be the thing to buy. */
  hasProblem: boolean;
}

export function productTexts(
  words: Words,
  component: Component | null,
): string[] {
  if (!component) return [];
  return [
    facts(componentName(component), partNumberText(words, component)),
    ...(component.note ? [words.t(`library.note.${component.note}`)] : []),
  ];
}

/** A part that is counted in pieces: one, unless the rest says otherwise. */
export function pieces(
  { t }: Words,
  item: string,
  spec: string,
  rest: Partial<Part> = {},
): Part {
  return {
    item,
    spec,
    quantity: 1,
    unit: t("documents.pieces"),
    component: [],
    usedFor: [],
    hasProblem: false,
    ...rest,
  };
}

/** "≥ 150 A · ≥ 32 V DC". */
export function ratingSpec(words: Words, rating: Rating): string {
  return facts(
    leastCurrentText(words, rating),
    words.t("circuit.fuseVoltage", {
      voltage: words.volts(rating.minVoltageV),
    }),
  );
}
