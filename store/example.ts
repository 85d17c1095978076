import {
  BATTERY_DEFAULTS,
  CHARGER_DEFAULTS,
  currentOf,
  LOAD_DEFAULTS,
  NEW_INVERTER_IDLE_W,
  type Load,
  type Plan,
  type System,
} from "sizing";
import type { Settings } from "./data";
import { newRow, newSystem } from "./newRecords";

const LOADS = {
  fridge: { powerW: 45, hoursPerDay: 24, dutyPct: 30, lengthOneWayM: 3 },
  lights: { powerW: 24, hoursPerDay: 4, lengthOneWayM: 4 },
  fan: { powerW: 36, hoursPerDay: 6, lengthOneWayM: 4.5 },
  pump: { powerW: 60, hoursPerDay: 0.5, lengthOneWayM: 2.5 },
  usb: { powerW: 36, hoursPerDay: 3, lengthOneWayM: 4 },
  inverter: {
    kind: "inverter",
    powerW: 1000,
    idleW: NEW_INVERTER_IDLE_W,
    hoursPerDay: 3,
    lengthOneWayM: 1,
    routing: "open",
    feed: "battery",
  },
  coffee: { kind: "appliance", powerW: 800, hoursPerDay: 0.2 },
  laptop: { kind: "appliance", powerW: 65, hoursPerDay: 2 },
} satisfies Record<string, Partial<Load>>;

export type ExampleName = "system" | keyof typeof LOADS;

/** A campervan with nothing to warn about. It becomes an ordinary system. */
export function exampleVan(
  nameOf: (part: ExampleName) => string,
  settings: Settings,
): Plan {
  const blank = newSystem(nameOf("system"), settings);
  const system: System = {
    ...blank,
    vesselType: "campervan",
    defaultDropPct: 3,
    main: { ...blank.main, lengthOneWayM: 1.5 },
    bankPlan: { ...blank.bankPlan, chemistry: "lifepo4", dodPct: 80 },
  };
  const { id, voltage } = system;
  return {
    system,
    loads: (Object.keys(LOADS) as (keyof typeof LOADS)[]).map((part) => {
      const load = { ...LOAD_DEFAULTS, ...LOADS[part], name: nameOf(part) };
      return newRow(id, { ...load, currentA: currentOf(load, voltage) });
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
    chargers: [
      newRow(id, {
        ...CHARGER_DEFAULTS,
        type: "solar",
        outputA: 22,
        outputV: voltage,
        hoursPerDay: 4,
      }),
      newRow(id, {
        ...CHARGER_DEFAULTS,
        type: "dcdc",
        outputA: 30,
        outputV: voltage,
        hoursPerDay: 1,
      }),
    ],
  };
}
