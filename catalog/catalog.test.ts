import en from "i18n/en.json";
import { CATEGORIES, CHARGER_TYPES, CHEMISTRIES, sizeOfProduct } from "sizing";
import { components, searchComponents } from "./index";

const namesFor = (query) =>
  searchComponents(components, query, (category) =>
    category === "fuse" ? "Sicherung" : "",
  ).map((part) => part.name);

test("every product has its own id, a secure address and the figures that its category is checked by", () => {
  expect(new Set(components.map((part) => part.id)).size).toBe(90);
  for (const part of components) {
    expect(CATEGORIES).toContain(part.category);
    expect(part.affiliateUrl).toMatch(/^https:\/\//);
    if (part.note) expect(en.library.note).toHaveProperty(part.note);
    if (part.category === "wire")
      expect(sizeOfProduct(part).areaMm2).toBeCloseTo(part.areaMm2, 1);
    if (["fuse", "breaker"].includes(part.category))
      expect(part.ratingA * part.maxVoltageDc).toBeGreaterThan(0);
    if (part.category === "battery")
      expect(CHEMISTRIES).toContain(part.chemistry);
    if (part.category === "charger")
      expect(CHARGER_TYPES).toContain(part.chargerType);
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
