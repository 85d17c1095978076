import fc from "fast-check";
import { components } from "catalog";
import { asBuilt, evaluate } from "sizing";
import { anyPlan, installedTrees, SEEDED, trees } from "testing/arbitraries";
import { REFITTED_BOAT, TRUCK } from "testing/documentPlans";
import { linesOf, requestFor, rowsOf } from "testing/documents";
import { SURVEYED_BOAT, VAN } from "testing/installations";
import { planOf } from "testing/plans";
import { materialsFor } from "../source";
import { partsListOf } from "./partsList";

const built = (plan) => asBuilt(plan, evaluate(plan, components));
const withLoad = (plan, load) => ({
  ...plan,
  loads: [
    ...plan.loads,
    ...planOf({ system: { id: "new" }, loads: [load] }).loads,
  ],
});
const CHECK = "Check its rating, and replace it if that is lower.";

test("the surveyed boat buys two wires and four fuses, each naming what it replaces", () => {
  expect(rowsOf(SURVEYED_BOAT)).toEqual([
    "20 m | Wire | 12 AWG · 75 °C · 10 m red, 10 m yellow | 4. Navigation lights (replaces 16 AWG)",
    "5 m | Wire | 10 AWG · 75 °C · 2.5 m red, 2.5 m yellow | 3. Heater (replaces 16 AWG)",
    "4 pcs | Crimp terminal | for 12 AWG",
    "4 pcs | Crimp terminal | for 10 AWG",
    "1 pcs | Fuse | 5 A · Blade fuse · ≥ 32 V DC · or 5 A breaker | 2. Cabin lights (replaces 30 A)",
    "1 pcs | Fuse | 5 A · 10×38 DC fuse · ≥ 32 V DC · interrupts ≥ 5 kA · or 5 A breaker | 7. Bilge pump (has no fuse yet)",
    "1 pcs | Fuse | 15 A · Blade fuse · ≥ 32 V DC · or 15 A breaker | 5. Fridge (replaces 25 A)",
    "1 pcs | Fuse | 50 A · MRBF fuse · ≥ 32 V DC · interrupts ≥ 5 kA · or 50 A breaker | 1. Main cable (has no fuse yet)",
    "1 pcs | Fuse holder | 10×38 DC fuse · ≥ 5 A · ≥ 32 V DC | No. 7",
    "1 pcs | Fuse holder | MRBF fuse · ≥ 50 A · ≥ 32 V DC | No. 1",
  ]);
});

test("with a 2,000 W inverter and lithium it also buys the main cable, links, bars and fuses that break 20 kA", () => {
  expect(rowsOf(REFITTED_BOAT)).toEqual([
    "20 m | Wire | 12 AWG · 75 °C · 10 m red, 10 m yellow | 4. Navigation lights (replaces 16 AWG)",
    "5 m | Wire | 10 AWG · 75 °C · 2.5 m red, 2.5 m yellow | 3. Heater (replaces 16 AWG)",
    "11 m | Wire | 2/0 AWG · 75 °C · 5.5 m red, 5.5 m yellow | 1. Main cable (replaces 4 AWG)",
    "3 m | Wire | 3/0 AWG · 75 °C · 1.5 m red, 1.5 m yellow | 7. Inverter",
    "4 pcs | Battery link | 2/0 AWG · 75 °C · Open air · 2 side by side · 2 red, 2 yellow · as short as possible",
    "2 pcs | Bank’s negative cable | 2/0 AWG · 75 °C · Open air · 2 side by side · as short as possible",
    "2 pcs | Link to the fuse block | 8 AWG · 75 °C · Open air · 1 red, 1 yellow · as short as possible",
    "4 pcs | Crimp terminal | for 12 AWG",
    "4 pcs | Crimp terminal | for 10 AWG",
    "4 pcs | Cable lug | for 8 AWG",
    "20 pcs | Cable lug | for 2/0 AWG",
    "4 pcs | Cable lug | for 3/0 AWG",
    "1 pcs | Fuse | 5 A · Blade fuse · ≥ 32 V DC · or 5 A breaker | 2. Cabin lights (replaces 30 A)",
    "1 pcs | Fuse | 5 A · 10×38 DC fuse · ≥ 32 V DC · interrupts ≥ 20 kA · or 5 A breaker | 8. Bilge pump (has no fuse yet)",
    "1 pcs | Fuse | 15 A · Blade fuse · ≥ 32 V DC · or 15 A breaker | 5. Fridge (replaces 25 A)",
    "1 pcs | Fuse | 50 A · MIDI fuse · ≥ 32 V DC | Link to the fuse block",
    "2 pcs | Fuse | 175 A · Class T fuse · ≥ 32 V DC · interrupts ≥ 20 kA | 1. Main cable (has no fuse yet)",
    "2 pcs | Fuse | 225 A · MRBF fuse · ≥ 32 V DC · interrupts ≥ 10 kA | Battery strings",
    "1 pcs | Fuse | 300 A · Class T fuse · ≥ 32 V DC | 7. Inverter",
    "1 pcs | Fuse holder | 10×38 DC fuse · ≥ 5 A · ≥ 32 V DC | No. 8",
    "1 pcs | Fuse holder | MIDI fuse · ≥ 50 A · ≥ 32 V DC | Link to the fuse block",
    "2 pcs | Fuse holder | Class T fuse · body size 110–200 A · ≥ 175 A · ≥ 32 V DC | No. 1",
    "2 pcs | Fuse holder | MRBF fuse · ≥ 225 A · ≥ 32 V DC | Battery strings",
    "1 pcs | Fuse holder | Class T fuse · body size 225–400 A · ≥ 300 A · ≥ 32 V DC | No. 7",
    "1 pcs | Positive bus bar | ≥ 350 A · ≥ 32 V DC · ≥ 4 terminals",
    "1 pcs | Negative bus bar | ≥ 350 A · ≥ 32 V DC · ≥ 4 terminals",
    "2 pcs | Battery | LiFePO4 12.8 V 200 Ah · delivers ≥ 200 A · 2 batteries in parallel",
    "1 pcs | Inverter | 2000 W · 12 V DC | 7. Inverter",
  ]);
  expect(rowsOf(REFITTED_BOAT, true)).toContain(
    `1 pcs | Battery switch | ≥ 350 A · ≥ 32 V DC | ${CHECK}`,
  );
});

test("the refit's shopping list names what may have to be replaced too", () => {
  expect(linesOf(REFITTED_BOAT, "parts").join()).toMatch(
    /replaced too: Fuse block or holders · Negative bar at the bank · Battery switch .*Already there/,
  );
});

test("the refit's link to the old fuses is drawn as to buy", () => {
  expect(linesOf(REFITTED_BOAT).join()).toMatch(
    /Bus · ≥ 350 A To buy: Link to the fuse block 8 AWG .* 50 A · MIDI/,
  );
});

test("no fuse block or link that the owner never entered is drawn or listed as there", () => {
  const claimsNone = (plan) => {
    expect(rowsOf(plan, true).join()).not.toMatch(
      /Fuse block at the bus|serves as the bus|Link to the fuse block/,
    );
    expect(linesOf(plan).join()).not.toMatch(
      /holds the fuses|Link to the fuse block/,
    );
  };
  [SURVEYED_BOAT, built(TRUCK)].forEach(claimsNone);
  expect(rowsOf(built(TRUCK), true)).toContain(
    "1 pcs | Fuse block or holders | ≥ 5 ways · ≥ 50 A · ≥ 32 V DC · a block’s feed: 10 mm² · 70 °C · Open air · 50 A · MIDI fuse · ≥ 32 V DC | No. 3 + No. 4 + No. 5 + No. 6 + No. 11",
  );
  expect(linesOf(SURVEYED_BOAT).join()).toContain("drawn as they must be");
  expect(linesOf(TRUCK).join()).not.toContain("drawn as they must be");
});

test.each([
  ["Inverter", "loads", { powerW: 3000 }],
  ["Charger", "chargers", { outputA: 70 }],
])(
  "the built truck's %s, enlarged in place, is flagged",
  (item, rows, fields) => {
    const plan = built(TRUCK);
    const [first, ...others] = plan[rows];
    expect(
      rowsOf({ ...plan, [rows]: [{ ...first, ...fields }, ...others] }, true),
    ).toContainEqual(expect.stringMatching(`pcs . ${item} .*${CHECK}`));
  },
);

test("a built 12 V system that moves to 48 V buys new holders, and flags its switch, bars and block", () => {
  const plan = built(
    planOf({
      system: { main: { lengthOneWayM: 1 }, blocks: [{}] },
      loads: [{ amps: 4 }, { amps: 4, feed: "s-k0" }],
    }),
  );
  const raised = { ...plan, system: { ...plan.system, voltage: 48 } };
  expect(rowsOf(raised).join("\n")).toMatch(
    /2 pcs . Fuse holder . Blade .* 58 V/,
  );
  expect(
    rowsOf(raised, true).filter(
      (row) => row.includes("58 V") && !row.includes(CHECK),
    ),
  ).toEqual([]);
  expect(rowsOf(raised, true).join()).toContain("Battery switch");
});

test("where the main cable was too thin for its fuse, the links are flagged", () => {
  const plan = built(TRUCK);
  const main = { ...plan.system.main, ownWire: "10 mm²" };
  expect(
    rowsOf({ ...plan, system: { ...plan.system, main } }, true),
  ).toContainEqual(expect.stringMatching(`Battery link .*${CHECK}`));
});

test("with nothing installed there is one table, and a wire stored as the user's own is still to buy", () => {
  const plan = planOf({ loads: [{ ownWire: "1 mm²" }] });
  expect(rowsOf(plan, true)).toEqual([]);
  expect(rowsOf(plan).join()).toContain("11 m | Wire | 1 mm²");
  expect(linesOf(plan, "parts").join()).not.toMatch(/To buy|Already there/);
});

test("owned batteries alone are there, and their links and fuses are to buy", () => {
  const plan = { ...VAN, batteries: built(VAN).batteries };
  expect(rowsOf(plan, true)).toEqual([
    expect.stringContaining("2 pcs | Battery |"),
  ]);
});

test("a third string on the built van buys its battery, two more links, and Class T fuses for all three", () => {
  const plan = built(VAN);
  const third = {
    ...plan.batteries[0],
    id: "third",
    parallelCount: 1,
    owned: false,
  };
  const text = rowsOf({ ...plan, batteries: [...plan.batteries, third] }).join(
    "\n",
  );
  expect(text).toContain("1 pcs | Battery |");
  expect(text).toContain(
    "4 pcs | Battery link | 70 mm² · 70 °C · Open air · 2 side by side",
  );
  expect(text).toMatch(
    /3 pcs \| Fuse \| 175 A · Class T .* \| Battery strings/,
  );
});

test("a lamp on the built truck's block buys its wire, terminals and fuse, and asks for a free way", () => {
  const plan = withLoad(built(TRUCK), { amps: 0.2, feed: "s-k1" });
  expect(rowsOf(plan).map((row) => row.split(" | ")[1])).toEqual([
    "Wire",
    "Crimp terminal",
    "Fuse",
  ]);
  expect(rowsOf(plan, true).filter((row) => row.includes("Check"))).toEqual([
    expect.stringMatching(/≥ 4 ways.*Living area \| Check that it has room/),
  ]);
});

test("two more strings on the built truck replace the solar cable, and flag what joins, fuses and isolates them", () => {
  const plan = built(TRUCK);
  const [solar, ...others] = plan.chargers;
  const grown = {
    ...plan,
    chargers: [{ ...solar, array: { ...solar.array, strings: 5 } }, ...others],
  };
  expect(rowsOf(grown).join()).toMatch(
    /Solar cable \| 25 mm² .*\(replaces 10 mm²\)/,
  );
  expect(
    rowsOf(grown, true)
      .filter((row) => row.includes(CHECK))
      .map((row) => row.split(" | ")[1]),
  ).toEqual(["Combiner box", "gPV fuse", "Two-pole DC isolator"]);
  expect(rowsOf(grown, true).join("\n")).toMatch(
    /10 pcs . Solar panel .*Check how many/,
  );
});

test("a battery's installed fuse keeps what it must break, and claims no type", () => {
  expect(rowsOf(built(VAN), true)).toContain(
    "1 pcs | Fuse | 400 A · ≥ 32 V DC · interrupts ≥ 20 kA | 1. Main cable",
  );
});

test("a sound plan that is marked as built has nothing to buy and nothing to check, under the same numbers", () => {
  fc.assert(
    fc.property(trees, (plan) => {
      const request = requestFor(plan);
      const { runs } = request.evaluation;
      fc.pre(
        plan.batteries.length > 0 &&
          runs.every(
            ({ circuit }) =>
              circuit?.chosenSize &&
              !circuit.findings.some(({ code }) => code === "fuseTooSmall"),
          ),
      );
      const after = requestFor(built(plan));
      const parts = partsListOf(after);
      expect(
        parts.filter(
          ({ isThere, quantity, checks }) =>
            (!isThere && quantity) || checks.length,
        ),
      ).toEqual([]);
      expect(materialsFor(after).cables.map(({ node }) => node.number)).toEqual(
        runs.map(({ node }) => node.number),
      );
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test("“To buy” and “Already there” together name each run's wire once, and its fuse once", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const request = requestFor(plan);
      const parts = partsListOf(request);
      const numbersIn = (pattern) =>
        parts
          .filter(({ item }) => pattern.test(item))
          .flatMap(({ usedFor }) =>
            usedFor.map((name) => parseInt(name)).filter(Boolean),
          )
          .sort();
      const runs = request.evaluation.runs.filter(({ circuit }) => circuit);
      const numbersOf = (list) => list.map(({ node }) => node.number).sort();
      expect(numbersIn(/^(Wire|Solar cable)/)).toEqual(numbersOf(runs));
      expect(numbersIn(/(Fuse|Breaker)$/)).toEqual(
        numbersOf(runs.filter(({ node }) => node.kind !== "array")),
      );
    }),
    { ...SEEDED, numRuns: 200 },
  );
});

test("no wire or fuse that the screens say to replace is already there, and the list leaves no installed part at fault", () => {
  fc.assert(
    fc.property(installedTrees, (plan) => {
      for (const { present, circuit, hasWire, hasFuse } of materialsFor(
        requestFor(plan),
      ).cables) {
        for (const { replacement } of [present, circuit]) {
          expect(Boolean(replacement?.wire && hasWire)).toBe(false);
          expect(Boolean(replacement?.fuse && hasFuse)).toBe(false);
        }
      }
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
