import {
  BATTERY_DEFAULTS,
  BLOCK_DEFAULTS,
  CABLE_DEFAULTS,
  CHARGER_DEFAULTS,
  currentOf,
  LOAD_DEFAULTS,
  LOAD_STARTS,
  type Charger,
  type Load,
  type Plan,
} from "sizing";
import type { Settings } from "./data";
import { newRow, newSystem } from "./newRecords";

// A compressor fridge and a diesel heater start at several times their running power, and their makers name the fuse.
const LOADS = {
  fridge: {
    deviceId: "fridge",
    madeForV: 12,
    powerW: 45,
    peakW: 125,
    makerFuseA: 15,
    hoursPerDay: 24,
    dutyPct: 30,
    lengthOneWayM: 3,
  },
  heater: {
    deviceId: "diesel-heater",
    madeForV: 12,
    powerW: 22,
    peakW: 100,
    makerFuseA: 15,
    hoursPerDay: 6,
    lengthOneWayM: 2.5,
  },
  lights: { powerW: 24, hoursPerDay: 4, lengthOneWayM: 4 },
  fan: {
    deviceId: "roof-fan",
    madeForV: 12,
    powerW: 12,
    peakW: 60,
    hoursPerDay: 6,
    lengthOneWayM: 3,
  },
  pump: {
    deviceId: "water-pump",
    madeForV: 12,
    powerW: 60,
    peakW: 90,
    hoursPerDay: 0.3,
    lengthOneWayM: 2.5,
  },
  usb: { powerW: 36, hoursPerDay: 3, lengthOneWayM: 4 },
  inverter: {
    ...LOAD_STARTS.inverter,
    kind: "inverter",
    powerW: 1000,
    hoursPerDay: 3,
    lengthOneWayM: 1,
  },
  coffee: { kind: "appliance", powerW: 800, hoursPerDay: 0.2 },
  laptop: { kind: "appliance", powerW: 65, hoursPerDay: 2 },
} satisfies Record<string, Partial<Load>>;

const CHARGERS = [
  {
    type: "solar",
    outputA: 30,
    lengthOneWayM: 1.5,
    // A summer in Britain or Germany.
    hoursPerDay: 4.7,
    panelW: 400,
    array: {
      ...CABLE_DEFAULTS,
      unitW: 200,
      vocV: 24.3,
      iscA: 10.5,
      seriesFuseA: 20,
      series: 2,
      strings: 1,
      coldestC: -20,
      maxInputV: 100,
      maxInputA: 35,
      lengthOneWayM: 5,
    },
  },
  {
    type: "dcdc",
    outputA: 30,
    lengthOneWayM: 2,
    hoursPerDay: 1,
    supply: {
      ...CABLE_DEFAULTS,
      voltage: 12,
      lengthOneWayM: 5,
      dropLimitPct: 5,
    },
  },
] satisfies Partial<Charger>[];

export type ExampleName = "system" | "block" | keyof typeof LOADS;

/** A campervan with nothing to warn about. It becomes an ordinary system. */
export function exampleVan(
  nameOf: (name: ExampleName) => string,
  settings: Settings,
): Plan {
  const blank = newSystem(nameOf("system"), settings);
  const { id, voltage } = blank;
  const block = {
    ...BLOCK_DEFAULTS,
    id: `${id}-block`,
    name: nameOf("block"),
    lengthOneWayM: 2,
  };
  return {
    system: {
      ...blank,
      vesselType: "campervan",
      defaultDropPct: 3,
      main: { ...blank.main, lengthOneWayM: 0.6 },
      blocks: [block],
    },
    loads: (Object.keys(LOADS) as (keyof typeof LOADS)[]).map((name) => {
      const load = { ...LOAD_DEFAULTS, ...LOADS[name], name: nameOf(name) };
      return newRow(id, {
        ...load,
        feed: load.kind === "dc" ? block.id : "bus",
        currentA: currentOf(load, voltage),
      });
    }),
    batteries: [
      newRow(id, {
        ...BATTERY_DEFAULTS,
        chemistry: "lifepo4",
        unitVoltage: 12.8,
        parallelCount: 3,
        dodPct: 80,
        maxDischargeA: 100,
      }),
    ],
    chargers: CHARGERS.map((charger) =>
      newRow(id, {
        ...CHARGER_DEFAULTS,
        ...charger,
        outputV: voltage,
      }),
    ),
  };
}
