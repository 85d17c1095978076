import fc from "fast-check";
import {
  CABLE_DEFAULTS,
  CHARGER_TYPES,
  CHEMISTRIES,
  evaluate,
  VOLTAGES,
} from "sizing";
import { between } from "./arbitraries";
import { planOf } from "./plans";

const oneOf = (...values) => fc.constantFrom(...values);
const hours = fc.oneof(between(0, 2), between(0, 12), oneOf(0, 24));
const dailyHours = {
  hoursPerDay: hours,
  otherHoursPerDay: fc.option(hours, { freq: 3 }),
};

const drawn = fc.record({
  system: fc.record({
    voltage: oneOf(...VOLTAGES),
    autonomyDays: oneOf(0.5, 1, 2, 2, 3, 10),
    dayNames: oneOf(null, ["Summer", "Winter"]),
    bankPlan: fc.record({
      chemistry: oneOf(...CHEMISTRIES),
      dodPct: oneOf(30, 50, 50, 80, 100),
      coldestC: oneOf(25, 25, 10, -5),
      ageing: fc.boolean(),
      marginPct: oneOf(0, 0, 20),
      heavyLoads: fc.boolean(),
    }),
  }),
  loads: fc.array(
    fc.record({
      ...dailyHours,
      kind: oneOf("dc", "dc", "dc", "motor", "inverter", "appliance"),
      powerW: fc.oneof(between(1, 80), between(1, 900)),
      idleW: between(0, 20),
      dutyPct: between(10, 100),
    }),
    { minLength: 1, maxLength: 5 },
  ),
  bankShare: fc.option(between(0.3, 3), { freq: 5 }),
  chargers: fc.array(
    fc.record({
      type: oneOf(...CHARGER_TYPES, "solar", "solar"),
      panelShare: fc.option(between(0.4, 1.6), { freq: 4 }),
      strings: oneOf(null, null, 1, 2),
      maxInputA: oneOf(null, 25),
      hoursPerDay: between(0.2, 8),
      otherHoursPerDay: dailyHours.otherHoursPerDay,
      useShare: between(0.2, 1.6),
      enabled: oneOf(true, true, true, false),
    }),
    { maxLength: 3 },
  ),
});

/** Panels that give a share of the output: none, by their watts alone, or as strings of 10 A. */
function panelsOf({ panelShare, strings, maxInputA }, outputA, voltage) {
  if (panelShare === null) return {};
  const panelW = (panelShare * outputA * voltage) / 0.75;
  if (strings === null) return { panelW };
  const array = {
    ...CABLE_DEFAULTS,
    unitW: panelW / strings,
    vocV: 2 * voltage,
    iscA: 10,
    seriesFuseA: null,
    series: 1,
    strings,
    coldestC: -20,
    maxInputV: 150,
    maxInputA,
  };
  return { panelW, array };
}

/** Plans whose bank and chargers are near what the loads need, where the verdicts are close. */
export const bankPlans = drawn.map(({ system, loads, bankShare, chargers }) => {
  const { bank, energy } = evaluate(planOf({ system, loads }));
  const { chemistry, dodPct } = system.bankPlan;
  const unitAh = Math.ceil(bankShare * bank.recommendedAh);
  return planOf({
    system,
    loads,
    batteries:
      unitAh > 0
        ? [{ chemistry, dodPct, unitAh, unitVoltage: system.voltage }]
        : [],
    chargers: chargers.map(
      ({ useShare, panelShare, strings, maxInputA, ...charger }) => {
        const outputA = 0.1 + (useShare * energy.dailyAh) / charger.hoursPerDay;
        const panels = panelsOf(
          { panelShare, strings, maxInputA },
          outputA,
          system.voltage,
        );
        return { ...charger, outputA, ...(charger.type === "solar" && panels) };
      },
    ),
  });
});
