import { evaluate, LOAD_STARTS, VOLTAGES } from "sizing";
import { planOf, sizesOf } from "testing/plans";
import { LANGUAGES } from "utils/languages";
import { isValidName } from "utils/names";
import { DEVICES, deviceOf } from "./device";
import {
  deviceName,
  fieldsOfDevice,
  searchDevices,
  startUpOfferFor,
} from "./index";

const found = (query, language = "en", vesselType = "campervan") =>
  searchDevices(query, language, vesselType).map(({ id }) => id);

const circuitOf = (device, voltage, lengthOneWayM) => {
  const fields = fieldsOfDevice(device, voltage);
  const load = { ...LOAD_STARTS[fields.kind], ...fields, lengthOneWayM };
  return evaluate(planOf({ system: { voltage }, loads: [load] }), []).circuits[
    "s-l0"
  ];
};

test.each(LANGUAGES)(
  "in %s, every device has a name of its own that finds it",
  (language) => {
    const names = DEVICES.map((device) => deviceName(device, language));
    expect(new Set(names).size).toBe(49);
    DEVICES.forEach(({ id }, index) => {
      expect(isValidName(names[index])).toBe(true);
      expect(found(names[index], language)).toContain(id);
    });
  },
);

test.each([
  ["fri", "en", "fridge"],
  ["REFRIGERATOR", "en", "fridge"],
  ["kuhlbox", "de", "cool-box"],
  ["Standheizung", "de", "diesel-heater"],
  ["pumpe", "de", "water-pump"],
  ["fridge", "de", "fridge"],
  ["frigo", "fr", "fridge"],
  ["seche cheveux", "fr", "hair-dryer"],
  ["calefaccion", "es", "diesel-heater"],
  ["omvormer 3000w", "nl", "inverter-3000"],
  ["3,000 W inverter", "en", "inverter-3000"],
])("“%s” in %s offers %s first", (query, language, id) => {
  expect(found(query, language)[0]).toBe(id);
});

test("devices for this kind of system come first, and the others are still found", () => {
  expect(found("fan", "en", "campervan")).toEqual([
    "roof-fan",
    "cabin-fan",
    "compost-fan",
  ]);
  expect(found("fan", "en", "boat")).toEqual([
    "cabin-fan",
    "compost-fan",
    "roof-fan",
  ]);
});

test("an empty query lists all, and one that names nothing lists none", () => {
  expect(found(" ")).toHaveLength(49);
  for (const query of ["Load 3", "?", "冷蔵庫"])
    expect(found(query)).toEqual([]);
});

test("the fridge at 3 m gets its maker's 4 mm² and 15 A on 12 V, and 7.5 A on 24 V", () => {
  expect(sizesOf(circuitOf(deviceOf("fridge"), 12, 3))).toBe("4 mm², 15 A");
  expect(circuitOf(deviceOf("fridge"), 24, 3).fuseA).toBe(7.5);
});

test.each(VOLTAGES)(
  "on %d V, no device's own figures give it a warning",
  (voltage) => {
    const warned = DEVICES.filter(
      (device) =>
        device.kind !== "appliance" &&
        circuitOf(device, voltage, 2).status === "warning",
    );
    expect(warned).toEqual([]);
  },
);

describe("start-up power", () => {
  const offerFor = (name, fields) =>
    startUpOfferFor(
      { ...planOf({ loads: [{ name, powerW: 45 }] }).loads[0], ...fields },
      12,
    );

  test.each([
    ["Galley fridge (2)", "fridge"],
    ["Kompressorkühlschrank", "fridge"],
    ["Kuehlbox", "cool-box"],
    ["Frigo", "fridge"],
    ["Congelador", "freezer"],
    ["Standheizung", "diesel-heater"],
    ["Heater", "diesel-heater"],
    ["Chauffage au gaz", "gas-heater"],
    ["Gaskachel", "gas-heater"],
  ])("is offered to “%s” as for a %s", (name, id) => {
    expect(offerFor(name).device.id).toBe(id);
  });

  test.each([
    "Fridge fan",
    "Kühlschranklüfter",
    "Water heater",
    "Tankheizung",
    "Detector de gas",
    "Lamp",
    "",
  ])("is not offered to “%s”", (name) => {
    expect(offerFor(name)).toBeNull();
  });

  test("is not offered to a load that has one, draws more, or runs on mains", () => {
    for (const fields of [
      { peakW: 60 },
      { powerW: 125 },
      { kind: "appliance" },
    ])
      expect(offerFor("Fridge", fields)).toBeNull();
  });

  test("brings the maker's fuse, unless the load has its own", () => {
    expect(offerFor("Fridge").changes).toEqual({
      peakW: 125,
      makerFuseA: 15,
      dropLimitPct: null,
    });
    expect(offerFor("Fridge", { makerFuseA: 20 }).changes.makerFuseA).toBe(20);
  });
});
