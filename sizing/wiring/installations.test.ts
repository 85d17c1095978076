import { components } from "catalog";
import { evaluate } from "sizing";
import { BOAT, CABIN, INSTALLATIONS, VAN } from "testing/installations";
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
    { fuseA: 100, fuseCount: 3, fuse: { breakingA: 20_000, family: "classT" } },
  ],
])("the %s gets links and string fuses", (_name, plan, links, stringFuse) => {
  expect(evaluate(plan)).toMatchObject({ links, stringFuse });
});
