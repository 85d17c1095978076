import fc from "fast-check";
import { sum } from "sizing";
import { plans, plansWithComponents, SEEDED, trees } from "testing/arbitraries";
import { TRUCK } from "testing/documentPlans";
import { requestFor, rowsOf } from "testing/documents";
import { BOAT, VAN } from "testing/installations";
import { planOf } from "testing/plans";
import { partsListOf } from "./partsList";

test("the van's list holds all that it is built from", () => {
  expect(rowsOf(VAN)).toEqual([
    "14 m | Wire | 1 mm² · 70 °C · 7 m red, 7 m black | 11. Lights",
    "25 m | Wire | 2.5 mm² · 70 °C · 12.5 m red, 12.5 m black | 8. Diesel heater + 9. Roof fan + 10. Water pump",
    "18 m | Wire | 4 mm² · 70 °C · 9 m red, 9 m black | 7. Fridge + 12. USB-C",
    "7 m | Wire | 10 mm² · 70 °C · 3.5 m red, 3.5 m black | 6. Fuse block (feeder)",
    "5 m | Wire | 25 mm² · 70 °C · 2.5 m red, 2.5 m black | 3. DC-DC (charging cable) + 5. Solar MPPT (charging cable)",
    "11 m | Wire | 35 mm² · 70 °C · 5.5 m red, 5.5 m black | 4. DC-DC, from the starter battery",
    "5 m | Wire | 50 mm² · 70 °C · 2.5 m red, 2.5 m black | 2. Inverter/charger",
    "2 m | Wire | 120 mm² · 105 °C · 1 m red, 1 m black | 1. Main cable",
    "4 pcs | Battery link | 95 mm² · 70 °C · Open air · 2 side by side · 2 red, 2 black · as short as possible",
    "4 pcs | Crimp terminal | for 1 mm²",
    "12 pcs | Crimp terminal | for 2.5 mm²",
    "8 pcs | Crimp terminal | for 4 mm²",
    "4 pcs | Cable lug | for 10 mm²",
    "8 pcs | Cable lug | for 25 mm²",
    "4 pcs | Cable lug | for 35 mm²",
    "8 pcs | Cable lug | for 50 mm²",
    "8 pcs | Cable lug | for 95 mm²",
    "4 pcs | Cable lug | for 120 mm²",
    "1 pcs | Fuse | 2 A · Blade fuse · ≥ 32 V DC · or 5 A breaker | 11. Lights",
    "1 pcs | Fuse | 5 A · Blade fuse · ≥ 32 V DC · or 5 A breaker | 9. Roof fan",
    "2 pcs | Fuse | 10 A · Blade fuse · ≥ 32 V DC · or 10 A breaker | 10. Water pump + 12. USB-C",
    "2 pcs | Fuse | 15 A · Blade fuse · ≥ 32 V DC · or 15 A breaker | 7. Fridge + 8. Diesel heater",
    "1 pcs | Fuse | 40 A · MIDI fuse · ≥ 32 V DC · or 40 A breaker | 6. Fuse block (feeder)",
    "2 pcs | Fuse | 70 A · MIDI fuse · ≥ 32 V DC · or 70 A breaker | 3. DC-DC (charging cable) + 5. Solar MPPT (charging cable)",
    "1 pcs | Fuse | 100 A · MRBF fuse · ≥ 32 V DC · interrupts ≥ 5 kA · or 100 A breaker | 4. DC-DC, from the starter battery",
    "2 pcs | Fuse | 200 A · MEGA fuse · ≥ 32 V DC | 2. Inverter/charger",
    "2 pcs | Fuse | 300 A · MRBF fuse · ≥ 32 V DC · interrupts ≥ 10 kA | Battery strings",
    "1 pcs | Fuse | 400 A · Class T fuse · ≥ 32 V DC · interrupts ≥ 20 kA | 1. Main cable",
    "3 pcs | Fuse holder | MIDI fuse · ≥ 70 A · ≥ 32 V DC | No. 6 + No. 3 + No. 5",
    "3 pcs | Fuse holder | MRBF fuse · ≥ 300 A · ≥ 32 V DC | No. 4 + Battery strings",
    "2 pcs | Fuse holder | MEGA fuse · ≥ 200 A · ≥ 32 V DC | No. 2",
    "1 pcs | Fuse holder | Class T fuse · body size 225–400 A · ≥ 400 A · ≥ 32 V DC | No. 1",
    "1 pcs | Fuse block | ≥ 6 ways · ≥ 40 A · ≥ 32 V DC · with a negative bar | 6. Fuse block",
    "1 pcs | Positive bus bar | ≥ 400 A · ≥ 32 V DC · ≥ 6 terminals",
    "1 pcs | Negative bus bar | ≥ 400 A · ≥ 32 V DC · ≥ 6 terminals",
    "1 pcs | Battery switch | ≥ 400 A · ≥ 32 V DC",
    "2 pcs | Battery | LiFePO4 12.8 V 200 Ah · delivers ≥ 200 A · 2 batteries in parallel",
    "1 pcs | Inverter | 2500 W · 12 V DC · with its 80 A charger | 2. Inverter/charger",
    "1 pcs | Charger | DC-DC · 50 A · 12 V · 12 V input | 3. DC-DC",
    "1 pcs | Charger | Solar MPPT · 50 A · 12 V · for 600 W of panels | 5. Solar MPPT",
  ]);
});

test("the boat's list has its isolators and the bank's negative cable, and marks the thruster's fuse", () => {
  expect(rowsOf(BOAT)).toEqual(
    expect.arrayContaining([
      "1 pcs | Isolator | ≥ 250 A · ≥ 32 V DC | 11. Thruster",
      "1 pcs | Bank’s negative cable | 3/0 AWG · 105 °C · Open air · as short as possible",
    ]),
  );
  const marked = partsListOf(requestFor(BOAT)).filter(
    ({ item, hasProblem }) => item === "Fuse" && hasProblem,
  );
  expect(marked).toMatchObject([
    {
      usedFor: [expect.stringContaining("Thruster")],
      spec: expect.stringContaining("or 150 A thermal breaker"),
    },
  ]);
});

test("a product shows its number and its note, and a run with no length is at least its size", () => {
  const rows = rowsOf(
    planOf({ loads: [{ fuseComponentId: "blue-class-t-fuse-150-a" }] }),
  );
  expect(rows).toContain(
    "1 pcs | Fuse | 150 A · Class T · 125 V DC | Blue Sea Systems Class T fuse 150 A · No. 5114. Fits holder 5007100. | 2. Load 1",
  );
  expect(rows).toContain(
    "? m | Wire | at least 2.5 mm² · 70 °C · no length given, drop not checked | 1. Main cable",
  );
});

test("three strings of panels bring their cable, combiner box, gPV fuses and isolator, and a converter is listed", () => {
  const cable = "8. Solar MPPT, from the panels";
  expect(rowsOf(TRUCK)).toEqual(
    expect.arrayContaining([
      `11 m | Solar cable | 10 mm² · H1Z2Z2-K · 5.5 m red, 5.5 m black | ${cable}`,
      `6 pcs | Solar panel | 175 W · Voc 23.9 V · Isc 9.5 A · 2 in series · 3 strings in parallel | ${cable}`,
      `1 pcs | Combiner box | 3 strings in parallel · ≥ 36 A · ≥ 57 V DC | ${cable}`,
      `3 pcs | gPV fuse | 15 A · ≥ 57 V DC · one at each string’s positive terminal | ${cable}`,
      `1 pcs | Two-pole DC isolator | ≥ 36 A · ≥ 57 V DC | ${cable}`,
      "1 pcs | DC-DC converter | 24 V to 12 V · 30 A | 11. Converter",
    ]),
  );
});

test("two strings are joined by branch connectors, with no fuses", () => {
  const chargers = [
    { type: "solar", array: { series: 2, strings: 2, iscA: 9.5 } },
  ];
  const text = rowsOf(planOf({ chargers })).join("\n");
  expect(text).toContain(
    "Branch connectors | a pair · 2 strings in parallel · ≥ 24 A",
  );
  expect(text).not.toMatch(/gPV|Combiner/);
});

test("a critical wire behind a main cable with no length is at least its size, and says why", () => {
  const loads = [{ amps: 4, lengthOneWayM: 10, circuitType: "critical" }];
  expect(rowsOf(planOf({ loads })).join("\n")).toMatch(
    /22 m \| Wire \| at least 4 mm² .* A cable before it has no length/,
  );
});

test.each([
  ["a 24 V charger on 12 V", { chargers: [{ outputV: 24 }] }, "Charger"],
  [
    "an inverter below its appliance",
    {
      loads: [
        { kind: "inverter", powerW: 300, lengthOneWayM: 1 },
        { kind: "appliance", powerW: 900 },
      ],
    },
    "Inverter",
  ],
  [
    "an overloaded converter",
    {
      system: {
        voltage: 24,
        blocks: [{ converter: { outputV: 12, outputA: 5 } }],
      },
      loads: [{ feed: "s-k0" }],
    },
    "DC-DC converter",
  ],
])("%s is marked on its own row", (_, fields, item) => {
  expect(partsListOf(requestFor(planOf(fields)))).toContainEqual(
    expect.objectContaining({ item, hasProblem: true }),
  );
});

test("over random trees, the list holds every run's wire and fuses as they were sized", () => {
  fc.assert(
    fc.property(fc.oneof(plans, plansWithComponents, trees), (plan) => {
      const request = requestFor(plan);
      const { words, evaluation } = request;
      const parts = partsListOf(request);
      const named = (...items) =>
        parts.filter(({ item }) => items.includes(item));
      const bought = (rows, figure) =>
        sum(
          rows.filter(
            ({ spec }) =>
              spec.replace("at least ", "").split(" · ")[0] === figure,
          ),
          ({ quantity }) => quantity ?? 0,
        );
      const circuits = evaluation.runs.flatMap(({ circuit }) => circuit ?? []);
      const sized = circuits.filter(({ chosenSize }) => chosenSize);

      const fused = [...sized, evaluation.stringFuse].filter(
        (each) => each?.fuseA,
      );
      const fuses = named("Fuse", "Breaker").map((row) => ({
        ...row,
        quantity: row.quantity - row.usedFor.includes("Link to the fuse block"),
      }));
      const wires = named("Wire", "Solar cable").filter(
        ({ spec }) => !spec.startsWith("Not sized"),
      );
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
        const spareM = bought(wires, label) - neededM;
        expect(spareM).toBeGreaterThan(-1e-6);
        expect(spareM).toBeLessThan(alike.length);
      }
      expect(wires.flatMap(({ usedFor }) => usedFor)).toHaveLength(
        sized.length,
      );
      expect(
        parts.filter(
          ({ item, spec }) =>
            item.startsWith("Wire") && spec.startsWith("Not sized"),
        ),
      ).toHaveLength(circuits.length - sized.length);

      const atBattery = evaluation.runs.filter(
        ({ parent, circuit }) => parent === "battery" && circuit?.fuseA,
      );
      for (const { spec } of named("Negative bar at the bank"))
        for (const { circuit } of atBattery)
          expect(Number(/[\d.]+/.exec(spec)[0]) + 0.5).toBeGreaterThanOrEqual(
            circuit.fuseA * circuit.fuseCount,
          );
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
