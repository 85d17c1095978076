import en from "i18n/en.json";
import {
  CATEGORIES,
  CHARGER_TYPES,
  CHEMISTRIES,
  sizeOfComponent,
} from "sizing";
import { components } from "./index";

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
