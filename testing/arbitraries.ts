import fc from "fast-check";
import { components } from "catalog";
import {
  CHARGER_TYPES,
  CHEMISTRIES,
  CIRCUIT_TYPES,
  INSULATIONS,
  ROUTINGS,
  VOLTAGES,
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
const partOf = (...categories) =>
  sometimes(
    oneOf(
      components
        .filter((part) => categories.includes(part.category))
        .map((part) => part.id),
    ),
  );

const route = { routing: oneOf(ROUTINGS), engineSpace: fc.boolean() };

export const systems = fc.record({
  voltage: oneOf(VOLTAGES),
  wireStandard: oneOf(WIRE_STANDARDS),
  insulation: oneOf(INSULATIONS),
  defaultDropPct: between(1, 10),
  autonomyDays: between(0.5, 12),
  main: fc.record({ ...route, lengthOneWayM: sometimes(between(0.1, 8)) }),
  bankPlan: fc.record({
    chemistry: oneOf(CHEMISTRIES),
    dodPct: between(20, 100),
    coldestC: between(-20, 45),
    ageing: fc.boolean(),
    marginPct: between(0, 50),
    heavyLoads: fc.boolean(),
  }),
});

const loadFields = {
  ...route,
  powerW: fc.oneof(between(0.1, 60), between(1, 400), between(100, 5000)),
  lengthOneWayM: between(0.1, 30),
  hoursPerDay: fc.oneof(between(0, 2), between(0, 24), fc.constant(24)),
  dutyPct: between(1, 100),
  dropLimitPct: sometimes(between(1, 10)),
  circuitType: oneOf(CIRCUIT_TYPES),
  makerFuseA: sometimes(between(0.5, 500)),
  feed: oneOf(["bus", "battery"]),
};

export const dcLoads = fc.record(loadFields);

const loads = fc.oneof(
  { weight: 4, arbitrary: dcLoads },
  {
    weight: 1,
    arbitrary: fc.record({
      ...loadFields,
      kind: fc.constant("inverter"),
      idleW: between(0, 40),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      ...loadFields,
      kind: fc.constant("appliance"),
      lengthOneWayM: fc.constant(null),
    }),
  },
);

const batteries = fc.record({
  chemistry: oneOf(CHEMISTRIES),
  unitVoltage: oneOf([2, 3.2, 6, 12, 12.8, 24, 25.6]),
  unitAh: between(5, 600),
  seriesCount: oneOf([1, 1, 2, 4]),
  parallelCount: fc.integer({ min: 1, max: 6 }),
  dodPct: between(20, 100),
  maxDischargeA: sometimes(between(10, 300)),
});

const chargers = fc.record({
  type: oneOf(CHARGER_TYPES),
  outputA: between(0.5, 150),
  outputV: oneOf([12, 14.6, 24, 48, 58.4]),
  hoursPerDay: between(0, 24),
  enabled: fc.boolean(),
});

const plansWith = (loadArbitrary) =>
  fc
    .record({
      system: systems,
      loads: fc.array(loadArbitrary, { maxLength: 6 }),
      batteries: fc.array(batteries, { maxLength: 2 }),
      chargers: fc.array(chargers, { maxLength: 2 }),
    })
    .map(planOf);

export const plans = plansWith(loads);

export const plansWithComponents = plansWith(
  fc.record({
    ...loadFields,
    wireComponentId: partOf("wire"),
    fuseComponentId: partOf("fuse", "breaker"),
  }),
);
