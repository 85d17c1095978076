import en from "i18n/en.json";
import {
  CATEGORIES,
  CHARGER_TYPES,
  CHEMISTRIES,
  sizeOfComponent,
} from "sizing";
import { components, searchComponents } from "./index";

const namesFor = (query) =>
  searchComponents(components, query, (category) =>
    category === "fuse" ? "Sicherung" : "",
  ).map((component) => component.name);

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
