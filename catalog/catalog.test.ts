import en from "i18n/en.json";
import {
  CATEGORIES,
  CHARGER_TYPES,
  CHEMISTRIES,
  sizeOfComponent,
} from "sizing";
import { wordsIn } from "testing/words";
import { components } from "./index";
import { searchComponents } from "./search";

const found = (query, language = "de") =>
  searchComponents(components, query, wordsIn(language));
const namesFor = (query) => found(query).map(({ name }) => name);

test("every product has its own id, a secure address and the figures that its category is checked by", () => {
  expect(new Set(components.map((component) => component.id)).size).toBe(90);
  for (const component of components) {
    expect(CATEGORIES).toContain(component.category);
    expect(component.affiliateUrl).toMatch(/^https:\/\//);
    if (component.note) expect(en.library.note).toHaveProperty(component.note);
    if (component.category === "wire")
      expect(sizeOfComponent(component).areaMm2).toBeCloseTo(
        component.areaMm2,
        1,
      );
    if (["fuse", "breaker"].includes(component.category))
      expect(component.ratingA * component.maxVoltageDc).toBeGreaterThan(0);
    if (component.category === "battery")
      expect(CHEMISTRIES).toContain(component.chemistry);
    if (component.category === "charger")
      expect(CHARGER_TYPES).toContain(component.chargerType);
  }
});

test.each([
  ["2,5 mm2", ["H07V-K single core 2.5 mm² black"]],
  ["TRÖJAN", ["T-105 flooded 6 V 225 Ah"]],
  ["sicherung ato 5a", ["ATO/ATC fuse 5 A"]],
  ["2/0", ["Marine Grade tinned battery cable 2/0 AWG"]],
  ["mppt 75/15", ["SmartSolar MPPT 75/15"]],
  ["(.*", []],
])("%j finds %j", (query, names) => {
  expect(namesFor(query)).toEqual(names);
});

test.each([
  ["fuses", "en", { category: "fuse" }],
  ["batteries", "en", { category: "battery" }],
  ["circuit breaker", "en", { category: "breaker" }],
  ["shore", "en", { chargerType: "shore" }],
  ["shore", "nl", { chargerType: "shore" }],
  ["lifepo4", "en", { chemistry: "lifepo4" }],
  ["lithium", "en", { chemistry: "lifepo4" }],
  ["litio", "es", { chemistry: "lifepo4" }],
  ["Kabel", "de", { category: "wire" }],
  ["Landstrom", "de", { chargerType: "shore" }],
  ["walstroom", "nl", { chargerType: "shore" }],
  ["accuschakelaar", "nl", { category: "switch" }],
  ["coupe-batterie", "fr", { category: "switch" }],
  ["alternateur", "fr", { chargerType: "alternator" }],
])("“%s” in %s finds every product with %j", (query, language, trait) => {
  const [[field, value]] = Object.entries(trait);
  const wanted = components.filter((each) => each[field] === value);
  // A fuse block and a LiFePO4 charger have the word in their own names.
  const isNamesake = ({ name }) =>
    /fuse block|LiFePO4 charger/.test(name) && field !== "chargerType";
  expect(wanted.length).toBeGreaterThan(0);
  expect(found(query, language).filter((each) => !isNamesake(each))).toEqual(
    wanted,
  );
});

test("a fuse is found by its family, and a lithium battery by its nominal voltage", () => {
  const families = found("Flachsicherungen").map(({ family }) => family);
  expect(new Set(families)).toEqual(new Set(["ATO", "MINI-58V"]));
  expect(namesFor("blade 10")).toContain("ATO/ATC fuse 10 A");
  expect(namesFor("victron lithium 24v")).toEqual([
    "Lithium Battery Smart 25.6 V 100 Ah",
  ]);
});
