import type { TFunction } from "i18next";
import type { Words } from "i18n";
import { translatorFor } from "i18n/translator";
import { familyOfBody, VOLTAGES, type Component } from "sizing";
import { matchesWord, termsOf } from "./terms";

/** What the app itself calls a product's category, chemistry, family and charger type, and their other names. */
function kindsOf(t: TFunction, component: Component): unknown[] {
  const { category, chemistry, chargerType } = component;
  // A MINI fuse fits no other blade's holder, and is still a blade fuse.
  const family = component.family?.startsWith("MINI")
    ? "blade"
    : familyOfBody(component.family);
  return [
    t(`library.category.${category}`),
    t(`library.alsoCalled.${category}`),
    chemistry && t(`chemistry.${chemistry}`),
    chemistry &&
      t(`library.alsoCalled.${chemistry === "lifepo4" ? "lithium" : "lead"}`),
    family && t(`circuit.family.${family}`),
    chargerType && t(`chargerType.${chargerType}`),
  ];
}

/** A 12.8 V battery is asked for as a 12 V one. */
function nominalVoltage({ voltage }: Component): number | undefined {
  return VOLTAGES.filter((nominal) => nominal <= (voltage ?? 0)).at(-1);
}

let english: TFunction | undefined;
const known = new Map<string, string[]>();

function termsFor({ t, language }: Words, component: Component): string[] {
  english ??= translatorFor("en").getFixedT("en");
  const key = `${language} ${component.id}`;
  const terms =
    known.get(key) ??
    termsOf(
      [
        component.maker,
        component.name,
        component.partNumber,
        nominalVoltage(component),
        ...kindsOf(t, component),
        ...kindsOf(english, component),
      ]
        .filter(Boolean)
        .join(" "),
    );
  known.set(key, terms);
  return terms;
}

/** A number matches whole, so that "5 A" finds neither 15 A nor 50 A. The last one may still be half typed. */
function matches(term: string, word: string, isLast: boolean): boolean {
  if (!/^\d/.test(term)) return matchesWord(term, word);
  return isLast ? word.startsWith(term) : word === term;
}

/** Every word of the query must occur, in English or in the app's language. */
export function searchComponents(
  components: readonly Component[],
  query: string,
  words: Words,
): Component[] {
  if (query.trim() === "") return [...components];
  const terms = termsOf(query);
  if (terms.length === 0) return [];
  return components.filter((component) => {
    const own = termsFor(words, component);
    return terms.every((term, index) =>
      own.some((word) => matches(term, word, index === terms.length - 1)),
    );
  });
}
