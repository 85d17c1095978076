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
