import fc from "fast-check";
import { sum } from "sizing";
import { plans, plansWithComponents, SEEDED } from "testing/arbitraries";
import { requestFor } from "testing/documents";
import { BOAT, VAN } from "testing/installations";
import { planOf } from "testing/plans";
import { partsListOf } from "./partsList";

const rowsOf = (plan) =>
  partsListOf(requestFor(plan)).map(
    ({ item, spec, quantity, unit, component, usedFor }) =>
      [
        `${quantity ?? "?"} ${unit}`,
        item,
        spec,
        component.join(". "),
        usedFor.join(" + "),
      ]
        .filter(Boolean)
        .join(" | "),
  );

test("the van's list holds all that it is built from", () => {
  expect(rowsOf(VAN)).toEqual([
    "14 m | Wire | 1 mm² · 70 °C | Lights",
    "25 m | Wire | 2.5 mm² · 70 °C | Diesel heater + Roof fan + Water pump",
    "18 m | Wire | 4 mm² · 70 °C | Fridge + USB-C",
    "7 m | Wire | 10 mm² · 70 °C | Fuse block (feeder)",
    "5 m | Wire | 25 mm² · 70 °C | DC-DC (charging cable) + Solar MPPT (charging cable)",
    "11 m | Wire | 35 mm² · 70 °C | DC-DC, from the starter battery",
    "5 m | Wire | 50 mm² · 70 °C | Inverter/charger",
    "2 m | Wire | 120 mm² · 105 °C | Main cable",
    "4 pcs | Battery link | 95 mm² · 70 °C · Open air · 2 side by side · as short as possible",
    "1 pcs | Fuse | 2 A · Blade fuse · ≥ 32 V DC · or 5 A breaker | Lights",
    "1 pcs | Fuse | 5 A · Blade fuse · ≥ 32 V DC · or 5 A breaker | Roof fan",
    "2 pcs | Fuse | 10 A · Blade fuse · ≥ 32 V DC · or 10 A breaker | Water pump + USB-C",
    "2 pcs | Fuse | 15 A · Blade fuse · ≥ 32 V DC · or 15 A breaker | Fridge + Diesel heater",
    "1 pcs | Fuse | 40 A · MIDI fuse · ≥ 32 V DC · or 40 A breaker | Fuse block (feeder)",
    "2 pcs | Fuse | 70 A · MIDI fuse · ≥ 32 V DC · or 70 A breaker | DC-DC (charging cable) + Solar MPPT (charging cable)",
    "1 pcs | Fuse | 100 A · MRBF fuse · ≥ 32 V DC · interrupts ≥ 5 kA · or 100 A breaker | DC-DC, from the starter battery",
    "2 pcs | Fuse | 200 A · MEGA fuse · ≥ 32 V DC | Inverter/charger",
    "2 pcs | Fuse | 300 A · MRBF fuse · ≥ 32 V DC · interrupts ≥ 10 kA | Battery strings",
    "1 pcs | Fuse | 400 A · Class T fuse · ≥ 32 V DC · interrupts ≥ 20 kA | Main cable",
    "3 pcs | Fuse holder | MIDI fuse · ≥ 70 A · ≥ 32 V DC",
    "3 pcs | Fuse holder | MRBF fuse · ≥ 300 A · ≥ 32 V DC",
    "2 pcs | Fuse holder | MEGA fuse · ≥ 200 A · ≥ 32 V DC",
    "1 pcs | Fuse holder | Class T fuse · body size 225–400 A · ≥ 400 A · ≥ 32 V DC",
    "1 pcs | Fuse block | ≥ 6 ways · ≥ 40 A · ≥ 32 V DC · with a negative bar | Fuse block",
    "1 pcs | Positive bus bar | ≥ 400 A · ≥ 32 V DC · ≥ 6 terminals",
    "1 pcs | Negative bus bar | ≥ 400 A · ≥ 32 V DC · ≥ 6 terminals",
    "1 pcs | Battery switch | ≥ 400 A · ≥ 32 V DC",
    "2 pcs | Battery | LiFePO4 12.8 V 200 Ah · delivers ≥ 200 A · 2 batteries in parallel",
    "1 pcs | Inverter | 2500 W · 12 V DC · with its 80 A charger | Inverter/charger",
    "1 pcs | Charger | DC-DC · 50 A · 12 V · 12 V input",
    "1 pcs | Charger | Solar MPPT · 50 A · 12 V · for 600 W of panels",
  ]);
});

test("the boat's list has its isolators and the bank's negative cable, and marks the thruster's fuse", () => {
  expect(rowsOf(BOAT)).toEqual(
    expect.arrayContaining([
      "1 pcs | Isolator | ≥ 250 A · ≥ 32 V DC | Thruster",
      "1 pcs | Bank’s negative cable | 3/0 AWG · 105 °C · Open air · as short as possible",
    ]),
  );
  const marked = partsListOf(requestFor(BOAT)).filter(
    ({ item, hasProblem }) => item === "Fuse" && hasProblem,
  );
  expect(marked).toMatchObject([
    {
      usedFor: ["Thruster"],
      spec: expect.stringContaining("or 150 A thermal breaker"),
    },
  ]);
});

test("a product shows its number and its note, and a run with no length is at least its size", () => {
  const rows = rowsOf(
    planOf({ loads: [{ fuseComponentId: "blue-class-t-fuse-150-a" }] }),
  );
  expect(rows).toContain(
    "1 pcs | Fuse | 150 A · Class T · 125 V DC | Blue Sea Systems Class T fuse 150 A · No. 5114. Fits holder 5007100. | Load 1",
  );
  expect(rows).toContain(
    "? m | Wire | at least 2.5 mm² · 70 °C · no length given, drop not checked | Main cable",
  );
});

test("over random trees, the list holds every run's wire and fuses as they were sized", () => {
  fc.assert(
    fc.property(fc.oneof(plans, plansWithComponents), (plan) => {
      const request = requestFor(plan);
      const { words, evaluation } = request;
      const parts = partsListOf(request);
      const named = (...items) =>
        parts.filter(({ item }) => items.includes(item));
      const bought = (rows, figure) =>
        sum(
          rows.filter(
            ({ spec }) => spec.startsWith(`${figure} ·`) || spec === figure,
          ),
          ({ quantity }) => quantity ?? 0,
        );
      const circuits = evaluation.runs.flatMap(({ circuit }) => circuit ?? []);
      const sized = circuits.filter(({ chosenSize }) => chosenSize);

      const fused = [...sized, evaluation.stringFuse].filter(Boolean);
      const fuses = named("Fuse", "Breaker");
      expect(sum(fuses, ({ quantity }) => quantity)).toBe(
        sum(fused, ({ fuseCount }) => fuseCount),
      );
      for (const rating of fused.map(({ fuseA }) => words.amps(fuseA)))
        expect(bought(fuses, rating)).toBe(
          sum(
            fused.filter(({ fuseA }) => words.amps(fuseA) === rating),
            ({ fuseCount }) => fuseCount,
          ),
        );

      for (const { label } of sized.map(({ chosenSize }) => chosenSize)) {
        const alike = sized.filter(
          ({ chosenSize }) => chosenSize.label === label,
        );
        const neededM = sum(
          alike,
          ({ run, cables }) => 2.2 * cables * run.lengthOneWayM,
        );
        const spareM = bought(named("Wire"), label) - neededM;
        expect(spareM).toBeGreaterThan(-1e-6);
        expect(spareM).toBeLessThan(alike.length);
      }
      expect(named("Wire").flatMap(({ usedFor }) => usedFor)).toHaveLength(
        sized.length,
      );
      expect(named("Wire · Fuse")).toHaveLength(circuits.length - sized.length);

      const atBattery = evaluation.runs.filter(
        ({ parent, circuit }) => parent === "battery" && circuit?.fuseA,
      );
      for (const { spec } of named("Negative bus bar"))
        for (const { circuit } of atBattery)
          expect(Number(/[\d.]+/.exec(spec)[0]) + 0.5).toBeGreaterThanOrEqual(
            circuit.fuseA * circuit.fuseCount,
          );
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
