import { evaluate, LOAD_STARTS, VOLTAGES } from "sizing";
import { planOf, sizesOf } from "testing/plans";
import { LANGUAGES } from "utils/languages";
import { isValidName } from "utils/names";
import { DEVICES, deviceOf } from "./device";
import {
  deviceName,
  fieldsOfDevice,
  fieldsOnVoltage,
  isNamedLikeMotor,
  isSearchFor,
  peakOfDevice,
  searchDevices,
  startsUp,
  startUpOfferFor,
} from "./index";

const found = (query, language = "en", vesselType = "campervan") =>
  searchDevices(query, language, vesselType).map(({ id }) => id);

const circuitOf = (device, voltage, lengthOneWayM, system) => {
  const fields = fieldsOfDevice(device, voltage);
  const load = { ...LOAD_STARTS[fields.kind], ...fields, lengthOneWayM };
  return evaluate(planOf({ system: { voltage, ...system }, loads: [load] }), [])
    .circuits["s-l0"];
};

test.each(LANGUAGES)(
  "in %s, every device has a name of its own that finds it",
  (language) => {
    const names = DEVICES.map((device) => deviceName(device, language));
    expect(new Set(names).size).toBe(53);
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
  ["Galley fridge", "en", "fridge"],
  ["12V fridge", "en", "fridge"],
  ["Kitchen lights", "en", "led-ceiling"],
  ["Bedroom TV", "en", "tv"],
  ["Aft water pump", "en", "water-pump"],
  ["Küchenlicht", "de", "led-ceiling"],
  ["Kühlschrank hinten", "de", "fridge"],
  ["Nevera de la cocina", "es", "fridge"],
  ["Frigo du carré", "fr", "fridge"],
  ["Koelkast in de kombuis", "nl", "fridge"],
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
  expect(found(" ")).toHaveLength(53);
  for (const query of [
    "Load 3",
    "?",
    "冷蔵庫",
    "12V horn",
    "Horn on deckhouse",
  ])
    expect(found(query)).toEqual([]);
  expect(found("Mesa de navegar", "es")).toEqual([]);
});

test("the fridge at 3 m gets its maker's 4 mm² and 15 A on 12 V, and 7.5 A on 24 V", () => {
  expect(sizesOf(circuitOf(deviceOf("fridge"), 12, 3))).toBe("4 mm², 15 A");
  expect(circuitOf(deviceOf("fridge"), 24, 3).fuseA).toBe(7.5);
});

test("“fri” is a search for the fridge, and “Galley fridge” a name", () => {
  expect(isSearchFor("fri", deviceOf("fridge"), "en")).toBe(true);
  expect(isSearchFor("Galley fridge", deviceOf("fridge"), "en")).toBe(false);
});

test("the trolling motor at 5 ft of 105 °C wire gets its maker's 10 AWG and 50 A", () => {
  const boat = {
    vesselType: "boat",
    wireStandard: "awg",
    insulation: "marine",
  };
  expect(sizesOf(circuitOf(deviceOf("trolling-motor"), 12, 1.52, boat))).toBe(
    "10 AWG, 50 A",
  );
});

test("the radar, autopilot, roof fan and cool box have their makers' figures", () => {
  expect(
    sizesOf(circuitOf(deviceOf("radar"), 12, 2, { wireStandard: "awg" })),
  ).toBe("14 AWG, 5 A");
  expect(circuitOf(deviceOf("autopilot"), 12, 2).fuseA).toBe(15);
  expect(circuitOf(deviceOf("roof-fan"), 12, 2).run.currentA).toBe(5);
  const { powerW, hoursPerDay, dutyPct } = deviceOf("cool-box");
  expect((powerW * hoursPerDay * dutyPct) / 100).toBeCloseTo(490, -1);
});

test.each([
  ["water-pump", 18, 27],
  ["mains-pump", 1000, 6000],
  ["fridge", 90, 250],
  ["fridge", 18, 125],
  ["diesel-heater", 14, 100],
  ["vhf", 6, 72],
  ["usb-sockets", 60, null],
  ["led-strip", 60, null],
])("a %s that runs on %d W peaks at %s W", (id, powerW, peakW) => {
  expect(peakOfDevice(deviceOf(id), powerW)).toBe(peakW);
});

test("a pump and a load of the user's own start up, and USB sockets do not", () => {
  expect(startsUp({ deviceId: "water-pump", name: "Pump" })).toBe(true);
  expect(startsUp({ deviceId: null, name: "Compressor" })).toBe(true);
  expect(startsUp({ deviceId: "usb-sockets", name: "Bed" })).toBe(false);
  expect(startsUp({ deviceId: null, name: "USB-Steckdosen" })).toBe(false);
});

test.each([
  [{}, 7.5, 1.5],
  [{ deviceId: null, name: "Kühlschrank" }, 7.5, 1.5],
  [{ makerFuseA: 20, dropLimitPct: 2 }, null, 2],
  [{ deviceId: null }, null, null],
])(
  "a 12 V fridge with %j runs on 24 V with a fuse of %s A and a limit of %s%%",
  (fields, makerFuseA, dropLimitPct) => {
    const fridge = {
      name: "Galley",
      deviceId: "fridge",
      madeForV: 12,
      makerFuseA: 15,
      dropLimitPct: null,
      ...fields,
    };
    expect(fieldsOnVoltage(fridge, 24)).toEqual({
      madeForV: 24,
      makerFuseA,
      dropLimitPct,
    });
  },
);

test.each([
  ["Windlass", true],
  ["Stern thruster", true],
  ["Ankerwinde", true],
  ["Hélice de proa", true],
  ["Lier", true],
  ["Thruster control", false],
  ["Wind", false],
  ["Atelier", false],
])("“%s” is named like a motor: %s", (name, expected) => {
  expect(isNamedLikeMotor(name)).toBe(expected);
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

  test("is not offered to a load that has one or draws more", () => {
    for (const fields of [{ peakW: 60 }, { powerW: 125 }])
      expect(offerFor("Fridge", fields)).toBeNull();
  });

  test("is six times the power of a mains fridge or pump, and none for a mains heater", () => {
    const mains = { kind: "appliance", powerW: 200 };
    expect(offerFor("Fridge", mains).changes).toEqual({
      peakW: 1200,
      makerFuseA: null,
      dropLimitPct: null,
    });
    expect(offerFor("Well pump", mains).changes.peakW).toBe(1200);
    expect(offerFor("Heater", mains)).toBeNull();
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
