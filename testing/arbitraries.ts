import fc from "fast-check";
import { components } from "catalog";
import {
  CHARGER_TYPES,
  CHEMISTRIES,
  CIRCUIT_TYPES,
  INSULATIONS,
  ROUTINGS,
  VESSEL_TYPES,
  VOLTAGES,
  WIRE_LABELS,
  WIRE_STANDARDS,
} from "sizing";
import { planOf } from "./plans";

export const SEEDED = { seed: 20270106, numRuns: 400 };

/** Evenly spread, where fast-check's doubles crowd around zero. */
export const between = (min, max) =>
  fc
    .integer({ min: 0, max: 1e6 })
    .map((step) => min + ((max - min) * step) / 1e6);
const oneOf = (values) => fc.constantFrom(...values);
const sometimes = (arbitrary) =>
  fc.oneof(fc.constant(null), fc.constant(null), arbitrary);
const componentOf = (...categories) =>
  sometimes(
    oneOf(
      components
        .filter(({ category }) => categories.includes(category))
        .map(({ id }) => id),
    ),
  );

const plainCable = {
  lengthOneWayM: sometimes(between(0.1, 8)),
  routing: oneOf(ROUTINGS),
  engineSpace: fc.boolean(),
  dropLimitPct: sometimes(between(1, 10)),
  makerFuseA: sometimes(
    fc.oneof(between(0.5, 500), oneOf([5, 15, 40, 150, 400])),
  ),
  insulation: sometimes(oneOf(INSULATIONS)),
  cables: oneOf([1, 1, 1, 2, 3, 4]),
};

const pickedCable = {
  ...plainCable,
  ownWire: sometimes(oneOf(WIRE_LABELS)),
  wireComponentId: componentOf("wire"),
  fuseComponentId: componentOf("fuse", "breaker"),
};

const systemsWith = (cable) =>
  fc.record({
    voltage: oneOf(VOLTAGES),
    vesselType: oneOf(VESSEL_TYPES),
    wireStandard: oneOf(WIRE_STANDARDS),
    insulation: oneOf(INSULATIONS),
    defaultDropPct: between(1, 10),
    autonomyDays: between(0.5, 12),
    dayNames: sometimes(fc.constant(["Summer", "Winter"])),
    main: fc.record(cable),
    blocks: fc.array(
      fc.record({ ...cable, feed: oneOf(["bus", "bus", "battery"]) }),
      { maxLength: 2 },
    ),
    bankPlan: fc.record({
      chemistry: oneOf(CHEMISTRIES),
      dodPct: between(20, 100),
      coldestC: between(-20, 45),
      ageing: fc.boolean(),
      marginPct: between(0, 50),
      heavyLoads: fc.boolean(),
    }),
  });

export const systems = systemsWith(plainCable);

const hours = fc.oneof(between(0, 2), between(0, 24), fc.constant(24));

// A feed may name a block or an inverter that the plan lacks.
const loadFields = {
  powerW: fc.oneof(between(0.1, 60), between(1, 400), between(100, 5000)),
  peakW: sometimes(between(1, 600)),
  lengthOneWayM: between(0.1, 30),
  hoursPerDay: hours,
  otherHoursPerDay: sometimes(hours),
  dutyPct: between(1, 100),
  circuitType: oneOf(CIRCUIT_TYPES),
  feed: oneOf(["bus", "battery", "s-k0", "s-k1"]),
};

export const dcLoads = fc.record({ ...plainCable, ...loadFields });

function loadsWith(cable) {
  const kindOf = (kind, weight, fields = {}) => ({
    weight,
    arbitrary: fc.record({
      ...cable,
      ...loadFields,
      kind: fc.constant(kind),
      ...fields,
    }),
  });
  return fc.oneof(
    kindOf("dc", 4),
    kindOf("motor", 1),
    kindOf("inverter", 1, { idleW: between(0, 40) }),
    kindOf("appliance", 1, { lengthOneWayM: fc.constant(null) }),
  );
}

const batteries = fc.record({
  chemistry: oneOf(CHEMISTRIES),
  unitVoltage: oneOf([2, 3.2, 6, 12, 12.8, 24, 25.6]),
  unitAh: between(5, 600),
  seriesCount: oneOf([1, 1, 2, 4]),
  parallelCount: fc.integer({ min: 1, max: 6 }),
  dodPct: between(20, 100),
  maxDischargeA: sometimes(between(10, 300)),
  shortCircuitA: sometimes(between(500, 8000)),
});

const chargersWith = (cable) =>
  fc.record({
    ...cable,
    type: oneOf(CHARGER_TYPES),
    outputA: between(0.5, 150),
    outputV: oneOf([9.6, 12, 14.6, 24, 48, 58.4]),
    panelW: sometimes(between(20, 3000)),
    hoursPerDay: between(0, 24),
    otherHoursPerDay: sometimes(between(0, 24)),
    enabled: fc.boolean(),
    feed: oneOf(["bus", "battery", "s-l0"]),
    supply: fc.option(fc.record({ ...cable, voltage: oneOf([12, 24]) })),
  });

const plansWith = (cable) =>
  fc
    .record({
      system: systemsWith(cable),
      loads: fc.array(loadsWith(cable), { maxLength: 6 }),
      batteries: fc.array(batteries, { maxLength: 2 }),
      chargers: fc.array(chargersWith(cable), { maxLength: 2 }),
    })
    .map(planOf);

export const plans = plansWith(plainCable);

/** With the user's own wires, and wires and fuses from the library. */
export const plansWithComponents = plansWith(pickedCable);

const arraysWith = (cable) =>
  fc
    .record({
      ...cable,
      vocV: between(20, 50),
      iscA: between(1, 15),
      seriesFuseA: sometimes(oneOf([15, 20, 25])),
      series: fc.integer({ min: 1, max: 5 }),
      strings: fc.integer({ min: 1, max: 4 }),
      coldestC: between(-50, 10),
      maxInputV: oneOf([75, 100, 145, 250]),
      maxInputA: sometimes(between(10, 60)),
    })
    .map((array) => ({ ...array, unitW: 0.75 * array.vocV * array.iscA }));

const FEEDS = ["bus", "battery", "s-k0", "s-k1", "s-k2", "s-k3"];
const merged = (arbitrary, fields) =>
  fc.tuple(arbitrary, fc.record(fields)).map(([a, b]) => ({ ...a, ...b }));
const converters = fc.record({
  outputV: oneOf(VOLTAGES),
  outputA: between(5, 70),
  idleW: between(0, 5),
});

// Blocks may feed in a circle.
const treesWith = (cable) =>
  fc
    .record({
      system: merged(systemsWith(cable), {
        blocks: fc.array(
          fc.record({
            ...cable,
            feed: oneOf(FEEDS),
            converter: sometimes(converters),
          }),
          { maxLength: 4, size: "max" },
        ),
      }),
      loads: fc.array(
        merged(loadsWith(cable), {
          feed: oneOf(FEEDS),
          madeForV: sometimes(sometimes(oneOf(VOLTAGES))),
        }),
        { maxLength: 7 },
      ),
      batteries: fc.array(batteries, { maxLength: 2 }),
      chargers: fc.array(
        merged(chargersWith(cable), {
          array: sometimes(arraysWith(cable)),
          limited: fc.boolean(),
        }),
        { maxLength: 3 },
      ),
    })
    .map(({ chargers, ...fields }) =>
      planOf({
        ...fields,
        chargers: chargers.map(({ type, panelW, ...row }) =>
          row.array ? row : { ...row, type, panelW },
        ),
      }),
    );

const leastWire = sometimes(sometimes(oneOf(WIRE_LABELS)));

/** Blocks behind blocks, converters and arrays, with the app in charge of every wire. */
export const trees = treesWith({ ...plainCable, leastWire });

/** The same with installed wires and fuses, and some from the library. */
export const installedTrees = treesWith({
  ...plainCable,
  leastWire,
  ownWire: fc.option(oneOf(WIRE_LABELS), { freq: 3 }),
  ownFuseA: fc.option(
    fc.oneof(oneOf([0, 5, 8, 16, 30, 63, 150]), between(1, 400)),
    { freq: 3 },
  ),
  wireComponentId: sometimes(componentOf("wire")),
  fuseComponentId: sometimes(componentOf("fuse", "breaker")),
});

export const anyPlan = fc.oneof(
  plans,
  plansWithComponents,
  trees,
  installedTrees,
);
