import { components } from "catalog";
import { evaluate, problemsIn } from "sizing";
import fixture from "testing/fixtures/installations.json";
import {
  BOAT,
  CABIN,
  CAMPER,
  INSTALLATIONS,
  SURVEYED_BOAT,
  VAN,
} from "testing/installations";
import { countedOf, sizesOf } from "testing/plans";

function nameOf({ system, loads, chargers }, { kind, id }) {
  const record = [...system.blocks, ...loads, ...chargers].find(
    (each) => each.id === id,
  );
  return {
    main: "main",
    load: record?.name,
    block: `${record?.name} feeder`,
    charger: `${record?.type} lead`,
    supply: `${record?.type} supply`,
  }[kind];
}

test.each(INSTALLATIONS)(
  "$name gets every size and figure",
  ({ plan, expect: expected }) => {
    const { runs, main, energy, bank, charging } = evaluate(plan, components);
    expect({
      ...Object.fromEntries(
        runs
          .filter(({ circuit }) => circuit)
          .map(({ subject, circuit }) => [
            nameOf(plan, subject),
            sizesOf(circuit),
          ]),
      ),
      breakingA: main.fuse.breakingA,
      dailyWh: Math.round(energy.dailyWh),
      recommendedAh: bank.recommendedAh,
      chargedAh: Math.round(charging.dailyAh),
    }).toEqual(expected);
  },
);

test("the van's runs follow their parents: the bus, then the block", () => {
  expect(
    evaluate(VAN).runs.map(
      ({ subject, parent }) => `${parent} > ${nameOf(VAN, subject)}`,
    ),
  ).toEqual([
    "battery > main",
    "bus > Inverter/charger",
    "van-l0 > shore lead",
    "bus > dcdc lead",
    "van-c0 > dcdc supply",
    "bus > solar lead",
    "bus > Fuse block feeder",
    ...VAN.loads.slice(1, 7).map(({ name }) => `van-k0 > ${name}`),
  ]);
});

test("the thruster's slow fuse cannot break the boat's 660 Ah of AGM", () => {
  const thruster = evaluate(BOAT).circuits["boat-l8"];
  expect(thruster.fuse.family).toBe("anl");
  expect(countedOf(thruster)).toEqual(["warning:partBreaking"]);
});

test.each([
  [
    "van",
    VAN,
    { cables: 2, chosenSize: { label: "95 mm²" }, count: 2 },
    { fuseA: 300, fuseCount: 2, fuse: { breakingA: 10_000, family: "mrbf" } },
  ],
  [
    "boat",
    BOAT,
    { cables: 1, chosenSize: { label: "3/0 AWG" }, count: 4 },
    { fuseA: 175, fuseCount: 3, fuse: { breakingA: 20_000, family: "classT" } },
  ],
  [
    "cabin",
    CABIN,
    { cables: 1, chosenSize: { label: "1/0 AWG" }, count: 4 },
    { fuseA: 110, fuseCount: 3, fuse: { breakingA: 20_000, family: "classT" } },
  ],
])("the %s gets links and string fuses", (_name, plan, links, stringFuse) => {
  expect(evaluate(plan)).toMatchObject({ links, stringFuse });
});

test("the 48 V camper gets every wire, fuse and drop", () => {
  const { runs, arrays, energy, bank } = evaluate(CAMPER, components);
  const { expected } = fixture.camper;
  const rounded = (value) => Number(value.toFixed(2));
  const names = {
    main: "Main cable",
    charger: "Solar lead",
    array: "Array cable",
  };
  const byName = (a, b) => a.run.localeCompare(b.run);
  expect({
    dailyWh: rounded(energy.dailyWh),
    peakA: rounded(energy.peakA),
    recommendedAh: bank.recommendedAh,
    runs: runs
      .map(({ node, circuit }) => ({
        run: names[node.kind] ?? node.cable.name,
        wire: circuit.chosenSize.label,
        fuseA: circuit.fuseA,
        dropPct: rounded(circuit.dropPct),
        ...(node.kind === "array" && {
          coldV: rounded(arrays[node.subject.id].coldV),
        }),
      }))
      .sort(byName),
  }).toEqual({ ...expected, runs: [...expected.runs].sort(byName) });
});

test("the surveyed boat's faults each name the part to replace", () => {
  const problems = evaluate(SURVEYED_BOAT, components).runs.map(
    ({ node, circuit }) => ({
      run: node.cable.name ?? "Main cable",
      finding: problemsIn(circuit.findings)[0]?.code ?? null,
      replaces:
        ["wire", "fuse"].filter((part) => circuit.replacement?.[part]).join() ||
        null,
    }),
  );
  expect(problems).toEqual(fixture.surveyedBoat.expected.problems);
});
