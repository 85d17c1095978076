import { SURVEYED_BOAT } from "./installations";
import { planOf } from "./plans";

const NAMES = [
  "Navigationsbeleuchtung",
  "Frischwasserdruckpumpe unter der Sitzbank an Backbord",
  "船の照明",
  "Pump",
];

/** As much as a system holds: 100 loads on 12 blocks, 20 chargers and 20 battery rows. */
export function fullPlan() {
  const many = (length, rowAt) =>
    Array.from({ length }, (_, index) => rowAt(index));
  return planOf({
    system: {
      main: { lengthOneWayM: 1, routing: "open", cables: 2 },
      blocks: many(12, (index) => ({
        feed: index % 4 === 3 ? "battery" : "bus",
      })),
    },
    loads: many(100, (index) => ({
      name: `${NAMES[index % 4]} ${index}`,
      amps: index === 50 ? 400 : 0.5 + (index % 3),
      lengthOneWayM: 1.25 + (index % 9),
      feed: index === 50 ? "battery" : `s-k${index % 12}`,
    })),
    batteries: many(20, (index) => ({
      unitAh: 100 + index,
      unitVoltage: index === 19 ? 6 : 12,
    })),
    chargers: many(20, (index) => ({
      type: ["dcdc", "solar", "shore"][index % 3],
      outputA: 10,
      lengthOneWayM: 2,
      supply: index % 3 === 0 ? { lengthOneWayM: 5 } : null,
    })),
  });
}

/** One of each rare thing that a document can show. */
export function oddPlan() {
  return planOf({
    system: {
      incomplete: true,
      blocks: [{ name: "Cockpit", feed: "battery" }, { name: "Spare" }],
    },
    loads: [
      {
        name: "عاكس",
        kind: "inverter",
        powerW: 1500,
        lengthOneWayM: 1,
        feed: "battery",
      },
      {
        name: "Navigationsbeleuchtung",
        amps: 2,
        feed: "s-k0",
        circuitType: "critical",
      },
      {
        name: "Winch",
        kind: "motor",
        amps: 80,
        feed: "battery",
        dropLimitPct: 10,
        fuseComponentId: "blue-class-t-fuse-150-a",
      },
      {
        name: "Heater",
        amps: 30,
        feed: "s-k0",
        wireComponentId: "lapp-h07v-k-single-core-1-5-mm2",
      },
      { name: "Lamp", amps: 1 },
      { name: "Welder", amps: 700, feed: "bus" },
      { name: "غلاية", kind: "appliance", powerW: 1200 },
    ],
    batteries: [
      {
        chemistry: "lifepo4",
        unitVoltage: 3.2,
        unitAh: 280,
        seriesCount: 4,
        parallelCount: 2,
        dodPct: 80,
      },
    ],
    chargers: [
      { feed: "s-l0" },
      { type: "generator", feed: "s-l0", enabled: false },
      { type: "dcdc", feed: "battery", supply: { voltage: 24 } },
    ],
  });
}

/** The surveyed boat, with a 2,000 W inverter added and lithium in place of its batteries. */
export const REFITTED_BOAT = (() => {
  const added = planOf({
    system: { id: SURVEYED_BOAT.system.id },
    loads: [
      {
        id: "inverter",
        name: "Inverter",
        kind: "inverter",
        powerW: 2000,
        idleW: 10,
        lengthOneWayM: 1,
        routing: "open",
      },
      {
        id: "kettle",
        name: "Kettle",
        kind: "appliance",
        powerW: 1200,
        hoursPerDay: 0.2,
      },
    ],
    batteries: [
      {
        chemistry: "lifepo4",
        unitVoltage: 12.8,
        unitAh: 200,
        parallelCount: 2,
        dodPct: 80,
        maxDischargeA: 200,
      },
    ],
  });
  return {
    ...SURVEYED_BOAT,
    loads: [...SURVEYED_BOAT.loads, ...added.loads],
    batteries: added.batteries,
  };
})();

/** A 24 V truck with a 12 V side, three strings of panels and two kinds of day. */
export const TRUCK = planOf({
  system: {
    name: "Expedition truck",
    voltage: 24,
    vesselType: "rv",
    dayNames: ["Driving", "Parked"],
    main: { lengthOneWayM: 0.8, routing: "open" },
    blocks: [
      {
        name: "Converter",
        lengthOneWayM: 1.5,
        converter: { outputV: 12, outputA: 30 },
      },
      { name: "Living area", feed: "s-k0", lengthOneWayM: 1 },
    ],
  },
  loads: [
    {
      name: "Inverter",
      kind: "inverter",
      powerW: 2000,
      idleW: 12,
      hoursPerDay: 2,
      lengthOneWayM: 1,
      routing: "open",
    },
    {
      name: "Fridge",
      powerW: 55,
      peakW: 130,
      hoursPerDay: 24,
      dutyPct: 35,
      lengthOneWayM: 4,
    },
    { name: "Water pump", powerW: 80, hoursPerDay: 0.3, lengthOneWayM: 3 },
    { name: "Work lights", powerW: 72, hoursPerDay: 0.5, lengthOneWayM: 7 },
    {
      name: "Heater",
      powerW: 40,
      peakW: 110,
      hoursPerDay: 5,
      lengthOneWayM: 3.5,
    },
    {
      name: "Roof fan",
      powerW: 30,
      hoursPerDay: 4,
      otherHoursPerDay: 8,
      feed: "s-k1",
    },
    {
      name: "USB sockets",
      powerW: 100,
      hoursPerDay: 1,
      lengthOneWayM: 2,
      feed: "s-k1",
    },
    {
      name: "Cabin lights",
      powerW: 24,
      hoursPerDay: 4,
      lengthOneWayM: 6,
      feed: "s-k1",
    },
    { name: "Hob", kind: "appliance", powerW: 1600, hoursPerDay: 0.5 },
  ],
  batteries: [
    {
      chemistry: "lifepo4",
      unitVoltage: 25.6,
      unitAh: 100,
      parallelCount: 2,
      dodPct: 80,
      maxDischargeA: 100,
    },
  ],
  chargers: [
    {
      type: "solar",
      outputA: 40,
      panelW: 1050,
      hoursPerDay: 3.5,
      lengthOneWayM: 1,
      array: {
        unitW: 175,
        vocV: 23.9,
        iscA: 9.5,
        seriesFuseA: 15,
        series: 2,
        strings: 3,
        maxInputV: 100,
        lengthOneWayM: 5,
      },
    },
    {
      type: "dcdc",
      outputA: 30,
      hoursPerDay: 3,
      otherHoursPerDay: 0,
      lengthOneWayM: 1,
      supply: { voltage: 24, lengthOneWayM: 5 },
    },
  ],
});

/** Twelve blocks, each behind the one before, or with a neighbour at each step. */
export const deepPlan = (width = 1) =>
  planOf({
    system: {
      blocks: Array.from({ length: 12 }, (_, index) => ({
        feed: index < width ? "bus" : `s-k${index - width - (index % width)}`,
      })),
    },
    loads: Array.from({ length: 12 }, (_, index) => ({
      amps: 1,
      feed: `s-k${index}`,
    })),
  });
