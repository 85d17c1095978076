import {
  BATTERY_DEFAULTS,
  BLOCK_DEFAULTS,
  CABLE_DEFAULTS,
  CHARGER_DEFAULTS,
  currentOf,
  LOAD_DEFAULTS,
  SYSTEM_DEFAULTS,
} from "sizing";

const NOW = "2027-01-06T00:00:00.000Z";

/** Refuses a field that the record lacks, so that a rename cannot turn into a default. */
function overriding(record, fields = {}) {
  for (const key of Object.keys(fields))
    if (!(key in record)) throw new Error(`There is no field "${key}"`);
  return { ...record, ...fields };
}

/** Renogy's 100 W panel on a 100 V controller. */
const ARRAY = {
  ...CABLE_DEFAULTS,
  unitW: 100,
  vocV: 22.5,
  iscA: 5.75,
  seriesFuseA: null,
  series: 1,
  strings: 1,
  coldestC: -20,
  maxInputV: 100,
  maxInputA: null,
  lengthOneWayM: 4,
};

function solarFields(fields) {
  const array = overriding(ARRAY, fields);
  return {
    type: "solar",
    array,
    panelW: array.unitW * array.series * array.strings,
  };
}

/** A whole plan from the few fields that a test cares about. Ids are `<system>-l0`, `-b0`, `-c0`, and `-k0` for a block. */
export function planOf(fields = {}) {
  const { system, loads, batteries, chargers } = overriding(
    { system: {}, loads: [], batteries: [], chargers: [] },
    fields,
  );
  const { id = "s", voltage = 12 } = system;
  const owned = (letter, index) => ({
    id: `${id}-${letter}${index}`,
    systemId: id,
  });
  return {
    system: overriding(
      { ...SYSTEM_DEFAULTS, id, name: "Van", createdAt: NOW, updatedAt: NOW },
      {
        ...system,
        main: overriding(CABLE_DEFAULTS, system.main),
        bankPlan: overriding(
          { ...SYSTEM_DEFAULTS.bankPlan, chemistry: "agm", dodPct: 50 },
          system.bankPlan,
        ),
        blocks: (system.blocks ?? []).map((block, index) =>
          overriding(
            {
              ...BLOCK_DEFAULTS,
              id: `${id}-k${index}`,
              name: `Block ${index + 1}`,
              lengthOneWayM: 3,
            },
            {
              ...block,
              converter: block.converter
                ? { idleW: 1, ...block.converter }
                : null,
            },
          ),
        ),
      },
    ),
    loads: loads.map(({ amps = 10, ...row }, index) => {
      const load = overriding(
        {
          ...LOAD_DEFAULTS,
          ...owned("l", index),
          name: `Load ${index + 1}`,
          powerW: amps * voltage,
          currentA: 0,
          lengthOneWayM: row.kind === "appliance" ? null : 5,
        },
        row,
      );
      return { ...load, currentA: currentOf(load, voltage) };
    }),
    batteries: batteries.map((row, index) =>
      overriding(
        {
          ...BATTERY_DEFAULTS,
          ...owned("b", index),
          chemistry: "agm",
          unitVoltage: 12,
          dodPct: 50,
        },
        row,
      ),
    ),
    chargers: chargers.map(({ supply, array, ...row }, index) =>
      overriding(
        {
          ...CHARGER_DEFAULTS,
          ...owned("c", index),
          outputA: 20,
          outputV: voltage,
          supply: supply
            ? overriding({ ...CABLE_DEFAULTS, voltage: 12 }, supply)
            : null,
          ...(array && solarFields(array)),
        },
        row,
      ),
    ),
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
      feed: index % 25 === 3 ? "battery" : "bus",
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

/** "2 × 50 mm², 2 × 200 A". */
export function sizesOf({ cables, chosenSize, fuseCount, fuseA }) {
  const times = (count) => (count > 1 ? `${count} × ` : "");
  return `${times(cables)}${chosenSize?.label}, ${times(fuseCount)}${fuseA} A`;
}
