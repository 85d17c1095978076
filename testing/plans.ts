import {
  BATTERY_DEFAULTS,
  CHARGER_DEFAULTS,
  currentOf,
  LOAD_DEFAULTS,
  SYSTEM_DEFAULTS,
} from "sizing";

const NOW = "2027-01-06T00:00:00.000Z";

/** A whole plan from the few fields that a test cares about. Rows get the ids `<system>-l0`, `-b0`, `-c0`. */
export function planOf({
  system = {},
  loads = [],
  batteries = [],
  chargers = [],
}: any = {}) {
  const whole = {
    ...SYSTEM_DEFAULTS,
    id: "s",
    name: "Van",
    createdAt: NOW,
    updatedAt: NOW,
    ...system,
    main: { ...SYSTEM_DEFAULTS.main, ...system.main },
    bankPlan: { ...SYSTEM_DEFAULTS.bankPlan, ...system.bankPlan },
  };
  const owned = (letter, index) => ({
    id: `${whole.id}-${letter}${index}`,
    systemId: whole.id,
  });
  return {
    system: whole,
    loads: loads.map(({ amps = 10, ...fields }, index) => {
      const load = {
        ...LOAD_DEFAULTS,
        ...owned("l", index),
        name: `Load ${index + 1}`,
        powerW: amps * whole.voltage,
        lengthOneWayM: fields.kind === "appliance" ? null : 5,
        ...fields,
      };
      return { ...load, currentA: currentOf(load, whole.voltage) };
    }),
    batteries: batteries.map((fields, index) => ({
      ...BATTERY_DEFAULTS,
      ...owned("b", index),
      chemistry: "agm",
      unitVoltage: 12,
      dodPct: 50,
      ...fields,
    })),
    chargers: chargers.map((fields, index) => ({
      ...CHARGER_DEFAULTS,
      ...owned("c", index),
      outputA: 20,
      outputV: whole.voltage,
      ...fields,
    })),
  };
}

export const codesOf = ({ findings }) => findings.map((found) => found.code);

export const countedOf = ({ findings }) =>
  findings
    .filter((found) => found.severity !== "note")
    .map((found) => `${found.severity}:${found.code}`)
    .sort();

const LONG_NAMES = [
  "W".repeat(57),
  "Frischwasserdruckpumpe unter der Sitzbank an Backbord Nr.",
  "船の照明".repeat(14),
  "Pump",
];

/** A hundred loads with long names, picked parts, and runs that cannot be sized. */
export function crowdedPlan(system = {}) {
  return planOf({
    system: { name: "M".repeat(60), main: { lengthOneWayM: 1.25 }, ...system },
    loads: Array.from({ length: 100 }, (_, index) => ({
      name: `${LONG_NAMES[index % 4]} ${index}`,
      amps: index % 25 === 3 ? 400 : 0.5 + (index % 3),
      lengthOneWayM: 1.25 + (index % 9),
      ownFeed: index % 25 === 3,
      routing: index % 5 === 0 ? "bundle" : "normal",
      engineSpace: index % 10 === 0,
      ...(index % 20 === 1 && {
        wireComponentId: "lapp-h07v-k-single-core-1-5-mm2",
        fuseComponentId: "blue-class-t-fuse-150-a",
      }),
    })),
    batteries: [
      { unitAh: 110, componentId: "victron-agm-deep-cycle-12-v-110-ah" },
      { unitVoltage: 6 },
    ],
    chargers: [
      { outputA: 30, componentId: "victron-blue-smart-ip22-charger-12-30" },
    ],
  });
}
