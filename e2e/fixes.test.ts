import { FRIDGE, SURVEYED_BOAT } from "../testing/installations";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const LITHIUM = [{ chemistry: "lifepo4", unitVoltage: 12.8, unitAh: 200 }];
const PANELS = { unitW: 250, vocV: 37, iscA: 8.8 };
const fridgeOn24 = () => planOf({ system: { voltage: 24 }, loads: [FRIDGE] });
const blocksOf = async (app) => (await app.stored("systems"))[0].blocks;

test("the Summary's fixes take the surveyed boat to no wiring problem, and Undo takes the last one back", async ({
  app,
}) => {
  await app.open(SURVEYED_BOAT);
  await app.tab("Summary");
  const mend = app.button(/^(Fit a fuse|Replace the)/);
  for (const label of [
    "Fit a fuse: 50 A",
    "Fit a fuse: 5 A",
    "Replace the fuse: 5 A",
    "Replace the fuse: 15 A",
    "Replace the wire: 10 AWG",
    "Replace the wire: 12 AWG",
  ]) {
    await app.tap(label);
    await expect(app.button(label)).toHaveCount(0);
  }
  await expect(mend).toHaveCount(0);
  await app.tap("Undo");
  await expect(mend).toHaveText(/^Replace the wire: 12\sAWG$/);
  await app.tab("Loads");
  await app.shows("Heater", "10 AWG, 25 A");
  await app.shows("Cabin lights", "14 AWG, 5 A");
});

test("a 12 V fridge on 24 V gets its converter in the editor, which waits for Save and can be taken back", async ({
  app,
}) => {
  await app.open(fridgeOn24());
  await app.tap("Fridge");
  await app.tap("Add a 12 V converter of 20 A");
  await expect(app.answer()).toContainText(/6\smm²/);
  expect(await blocksOf(app)).toEqual([]);
  await app.tap("Take it back");
  await app.tap("Add a 12 V converter of 20 A");
  await app.fill({ "One-way length": 2 });
  await app.save();
  await app.shows("Fridge", "2.5 mm², 15 A");
  const [converter, block] = await blocksOf(app);
  expect([converter.name, block.name]).toEqual([
    "12 V converter",
    "12 V fuse block",
  ]);
  expect(await app.stored("loads")).toMatchObject([
    { feed: block.id, lengthOneWayM: 2 },
  ]);
});

test("on the Summary that converter and its block are stored at once, and Undo removes both", async ({
  app,
}) => {
  await app.open(fridgeOn24());
  await app.tab("Summary");
  await app.tap("Add a 12 V converter of 20 A");
  await expect.poll(() => blocksOf(app)).toHaveLength(2);
  await app.tap("Undo");
  await expect.poll(() => blocksOf(app)).toEqual([]);
  expect(await app.stored("loads")).toMatchObject([{ feed: "bus" }]);
});

test("saying in the editor that the fridge runs on 24 V gives it 7.5 A", async ({
  app,
}) => {
  await app.open(fridgeOn24());
  await app.tap("Fridge");
  await app.tap("It runs on 24 V, at 1.88 A");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { madeForV: 24, powerW: 45, makerFuseA: 7.5, dropLimitPct: 1.5 },
  ]);
});

test("while the length is missing, a fix shows no wire", async ({ app }) => {
  await app.open(fridgeOn24());
  await app.tap("Fridge");
  await expect(app.button("It runs on 24 V")).toContainText("mm²");
  await app.fill({ "One-way length": "" });
  await expect(app.button("It runs on 24 V")).toHaveText(
    /^It runs on 24\sV, at 1.88\sA$/,
  );
});

test("an overloaded 10 A converter becomes a 20 A one in its editor", async ({
  app,
}) => {
  const blocks = [{ name: "Orion", converter: { outputV: 12, outputA: 10 } }];
  await app.open(
    planOf({
      system: { voltage: 48, blocks },
      loads: [{ powerW: 165, feed: "s-k0" }],
    }),
  );
  await app.tap("Orion");
  await app.tap("Use a converter of 20 A");
  await expect(app.text("The converter is overloaded")).toHaveCount(0);
  await app.save();
  expect(await blocksOf(app)).toMatchObject([{ converter: { outputA: 20 } }]);
});

test.describe("in the charger editor", () => {
  async function openCharger(app, name, fields) {
    await app.open(planOf(fields));
    await app.tab("Chargers");
    await app.tap(name);
    await expect(app.button("Save")).toBeVisible();
  }
  const alternator = {
    batteries: LITHIUM,
    chargers: [
      {
        type: "alternator",
        outputA: 80,
        feed: "battery",
        lengthOneWayM: 3,
        engineSpace: true,
      },
    ],
  };

  test("an alternator on LiFePO4 becomes a DC-DC charger, with its 3 m as the supply", async ({
    app,
  }) => {
    await openCharger(app, "Alternator", alternator);
    await app.tap("Make it a DC-DC charger of 25 A");
    await expect(app.field("Output current")).toHaveValue("25");
    await app.save();
    expect(await app.stored("chargers")).toMatchObject([
      {
        type: "dcdc",
        outputA: 25,
        hoursPerDay: 4,
        engineSpace: false,
        supply: { lengthOneWayM: 3, engineSpace: true },
      },
    ]);
  });

  test("or has a regulator that limits it", async ({ app }) => {
    await openCharger(app, "Alternator", alternator);
    await app.tap("It has such a regulator");
    await app.save();
    expect(await app.stored("chargers")).toMatchObject([{ limited: true }]);
  });

  const solar = (array) => ({
    system: { voltage: 24 },
    chargers: [
      { outputA: 35, lengthOneWayM: 1, array: { ...PANELS, ...array } },
    ],
  });

  test("four 37 V panels in series on 150 V are wired two by two", async ({
    app,
  }) => {
    await openCharger(app, "Solar", solar({ series: 4, maxInputV: 150 }));
    await app.tap("Wire them 2 in series, 2 in parallel: 88 V when cold");
    await app.save();
    expect(await app.stored("chargers")).toMatchObject([
      { panelW: 1000, array: { series: 2, strings: 2 } },
    ]);
  });

  test("three in series on 100 V get the library's 150/35", async ({ app }) => {
    await openCharger(app, "Solar", solar({ series: 3 }));
    await app.tap("Use the controller SmartSolar MPPT 150/35");
    await app.save();
    expect(await app.stored("chargers")).toMatchObject([
      {
        componentId: "victron-smartsolar-mppt-150-35",
        array: { series: 3, maxInputV: 145 },
      },
    ]);
  });
});

test("a thruster's fix in its editor moves it to the bus, and splits the main cable on Save", async ({
  app,
}) => {
  const thruster = {
    name: "Thruster",
    kind: "motor",
    amps: 370,
    makerFuseA: 250,
    lengthOneWayM: 3,
    hoursPerDay: 0.1,
    routing: "open",
    feed: "battery",
  };
  await app.open(
    planOf({
      system: { main: { lengthOneWayM: 1, routing: "open" } },
      loads: [thruster],
      batteries: LITHIUM,
    }),
  );
  await app.tap("Thruster");
  await app.tap("Feed it from the bus");
  await expect(app.text("Split into 2 cables (Main cable)")).toBeVisible();
  await app.save();
  await app.shows("Thruster", "70 mm², 250 A");
  await app.shows("Main fuse and cable", "2 × 70 mm², 2 × 250 A");
});
