import fc from "fast-check";
import { components } from "catalog";
import { evaluate } from "sizing";
import { anyPlan, SEEDED } from "testing/arbitraries";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { findingText, findingTitle } from "./phrases/findings";
import { workingSteps } from "./phrases/working";

function flatten(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const entriesOf = (language) =>
  flatten(jest.requireActual(`./${language}.json`));
const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

describe.each(LANGUAGES)("%s", (language) => {
  test("has every key, plural form and placeholder of English, and no other", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const expected = entriesOf("en").flatMap(([key, text]) => {
      const keys = key.endsWith("_other")
        ? forms.map((form) => key.replace(/other$/, form))
        : [key];
      return keys.map((each) => [each, placeholdersOf(text)]);
    });
    const actual = entriesOf(language).map(([key, text]) => [
      key,
      placeholdersOf(text),
    ]);
    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });

  test("has no empty text and no character that the font lacks", () => {
    expect(
      entriesOf(language).filter(([, text]) => /^$|[ρΣ✓⚠\u202f]/.test(text)),
    ).toEqual([]);
  });

  test("puts every finding and working into whole sentences", () => {
    const words = wordsIn(language);
    fc.assert(
      fc.property(anyPlan, (plan) => {
        const { findings, runs } = evaluate(plan, components);
        const texts = [
          ...findings.flatMap((found) => [
            findingTitle(words, found),
            findingText(words, found),
          ]),
          ...runs.flatMap(({ circuit }) =>
            circuit
              ? workingSteps(words, circuit, "ft").flatMap((step) => step.how)
              : [],
          ),
        ];
        expect(
          texts.filter((text) =>
            /^$|{{|undefined|NaN|findings\.|working\./.test(text),
          ),
        ).toEqual([]);
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });
});

test.each([
  ["en", 1.5, "1.5 days"],
  ["en", 1, "1 day"],
  ["en", 1.99, "1.9 days"],
  ["fr", 1.5, "1,5 jour"],
  ["de", 2, "2 Tage"],
])("in %s, %d days read %s", (language, days, text) => {
  expect(wordsIn(language).days(days).replace(/\s/g, " ")).toBe(text);
});

test("a name that looks like a placeholder stays as typed", () => {
  const name = "{{name}} $t(common.save) $& <b>";
  expect(wordsIn("en").t("common.deleteTitle", { name })).toBe(
    `Delete “${name}”?`,
  );
});
