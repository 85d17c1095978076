import { CABLE_DEFAULTS, CHARGER_DEFAULTS } from "sizing";
import makers from "testing/fixtures/libraryChargers.json";
import {
  arrayFieldsOf,
  chargerFieldsOf,
  findComponent,
  isStillCharger,
  supplyFieldsOf,
} from "./index";

const orion = findComponent("victron-orion-xs-12-12-50a");
const mppt = findComponent("victron-smartsolar-mppt-100-30");
const chargerOf = (component, more) => ({
  ...CHARGER_DEFAULTS,
  ...chargerFieldsOf(component, 12),
  ...more,
});

test.each(Object.entries(makers.fuseRangeA))(
  "%s brings a fuse within its maker's %j A",
  (id, [least, most]) => {
    const { makerFuseA } = chargerFieldsOf(findComponent(id), 12);
    expect(makerFuseA).toBeGreaterThanOrEqual(least);
    expect(makerFuseA).toBeLessThanOrEqual(most);
  },
);

test("a charger with no maker's fuse clears the fuses of the one before", () => {
  const renogy = findComponent("renogy-12-v-40-a-dc-dc-charger");
  expect(chargerFieldsOf(renogy, 12).makerFuseA).toBeNull();
  expect(supplyFieldsOf(renogy)).toEqual({ voltage: 12, makerFuseA: null });
});

test("the Orion XS brings 60 A for a 12 V supply, and is no Orion XS on a 24 V one", () => {
  const supply = { ...CABLE_DEFAULTS, ...supplyFieldsOf(orion) };
  const isStill = (voltage) =>
    isStillCharger(orion, chargerOf(orion, { supply: { ...supply, voltage } }));
  expect(supply).toMatchObject({ voltage: 12, makerFuseA: 60 });
  expect([12, 24].map(isStill)).toEqual([true, false]);
});

test("the MPPT 100/30 brings 100 V and 35 A, and is another controller with a higher limit or none", () => {
  const limits = arrayFieldsOf(mppt);
  const isStill = (edit) =>
    isStillCharger(mppt, chargerOf(mppt, { array: { ...limits, ...edit } }));
  expect(limits).toEqual({ maxInputV: 100, maxInputA: 35 });
  expect(
    [{}, { maxInputV: 150 }, { maxInputA: 40 }, { maxInputA: null }].map(
      isStill,
    ),
  ).toEqual([true, false, false, false]);
});
