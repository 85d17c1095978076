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
