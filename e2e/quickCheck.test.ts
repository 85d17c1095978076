import { planOf } from "../testing/plans";
import { expect, test } from "./app";

async function check(app, fields) {
  await app.tap("Quick check");
  await app.fill(fields);
}

const EIGHT_AMPS = { Current: 8, "One-way length": 6 };

test("three actions answer 8 A at 6 m, and leaving asks and stores nothing", async ({
  app,
}) => {
  await check(app, EIGHT_AMPS);
  await expect(app.answer()).toContainText(/Wire6 mm².*Fuse10 A/);
  await app.choose("24 V");
  await expect(app.answer()).toContainText("Wire2.5 mm²");
  await app.tap("Close");
  await expect(app.text("No systems yet")).toBeVisible();
  expect(await app.stored("systems")).toEqual([]);
});

test("2.5 mm² at 8 A is good to 3.2 m, in either table, and one tap goes back", async ({
  app,
}) => {
  await check(app, EIGHT_AMPS);
  await app.tap("Check the wire you have");
  await app.button("Thinner wire").dblclick();
  await expect(app.answer()).toContainText(
    /Wire2\.5 mm².*5\.5%.*Carries 17\.5\sA\s· good to 3\.2\sm\s· fuse up to 15\sA.*Warning/,
  );
  await app.tap("AWG sizes");
  await expect(app.answer()).toContainText("Wire14 AWG");
  await app.tap("Thicker wire");
  await expect(app.answer()).toContainText("Wire12 AWG");
  await app.tap("Back to the app’s choice");
  await expect(app.answer()).toContainText(/Wire6 mm².*Voltage drop decided/);
});

test("a fuse above what the own wire carries is an error, which its fix clears", async ({
  app,
}) => {
  await check(app, { Current: 15, "One-way length": 0.5 });
  await app.tap("Check the wire you have");
  await app.tap("Thinner wire");
  await expect(app.answer()).toContainText(/Wire2\.5 mm².*Error/);
  await app.tap("Replace the wire: 4 mm²");
  await expect(app.answer()).toContainText(/Wire4 mm².*Fuse20 A/);
  await expect(app.answer()).not.toContainText("Error");
});

test("it says nothing of a main cable that it does not have", async ({
  app,
}) => {
  await check(app, { Current: 2, "One-way length": 1 });
  await app.tap("More");
  await app.fill({ "Maker’s fuse": 30 });
  await expect(app.answer()).toContainText("Fuse30 A");
  await expect(app.text(/^Note/)).toHaveCount(0);
  await app.tap(/Why\?/);
  await expect(app.text("Why this size?")).toBeVisible();
  await expect(app.text(/^Note/)).toHaveCount(0);
});

test("with no system yet, adding it makes one of its voltage", async ({
  app,
}) => {
  await check(app, EIGHT_AMPS);
  await app.choose("24 V");
  await app.tap("Check the wire you have");
  await app.tap("Thicker wire");
  await app.tap("Add to a system");
  await app.save();
  await app.shows("Load 1", "4 mm²");
  expect(await app.stored("systems")).toMatchObject([{ voltage: 24 }]);
  await app.page.goBack();
  await expect(app.button("System 1")).toContainText("1 load");
});

test("it joins a chosen system, on that system's fuse block", async ({
  app,
}) => {
  await app.seed([planOf({ system: { blocks: [{}] } })]);
  await check(app, { Power: 60, "One-way length": "10 ft" });
  await app.tap("Add to a system");
  await app.confirm("Van · 12 V");
  await app.save();
  expect(await app.stored("systems")).toHaveLength(1);
  expect(await app.stored("loads")).toMatchObject([
    { name: "Load 1", powerW: 60, lengthOneWayM: 3.048, feed: "s-k0" },
  ]);
});

test("a critical wire has its final size, with no main cable to wait for", async ({
  app,
}) => {
  await check(app, { Current: 4, "One-way length": 10 });
  await app.choose("Critical");
  await expect(app.answer()).toContainText("Wire4 mm²");
});

test("8 A at 12 V stays 8 A in a 24 V system, which says what differs", async ({
  app,
}) => {
  await app.seed([
    planOf({ system: { voltage: 24, defaultDropPct: 5, wireStandard: "awg" } }),
  ]);
  await check(app, EIGHT_AMPS);
  await app.tap("Add to a system");
  await app.confirm("Van · 24 V");
  await expect(
    app.text(/24\sV instead of 12\sV.*5% instead of 3%.*AWG instead of Metric/),
  ).toBeVisible();
  await expect(app.field("Current at 12")).toHaveValue("8");
  await expect(app.answer()).toContainText("Made for another voltage");
  await app.tap("It runs on 24 V, at 4 A");
  await expect(app.field("Current")).toHaveValue("4");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { powerW: 96, madeForV: 24 },
  ]);
});

test("discarding it on the way to a new system leaves none", async ({
  app,
}) => {
  await check(app, EIGHT_AMPS);
  await app.tap("Add to a system");
  await expect(app.field("Name")).toBeVisible();
  await app.tap("Close");
  await app.confirm("Discard");
  await expect(app.text("No systems yet")).toBeVisible();
  expect(await app.stored("systems")).toEqual([]);
});

test("an inverter's rating does not follow the voltage", async ({ app }) => {
  await check(app, { Current: 100, "One-way length": 1 });
  await app.choose("Inverter");
  await app.choose("24 V");
  await expect(app.field("AC rating")).toHaveValue("1200");
});

test("it says what fuse 1.5 mm² may have, and carries the wire and its fuse into a system", async ({
  app,
}) => {
  await app.seed([planOf()]);
  await check(app, { Current: 2, "One-way length": 5 });
  await app.tap("Check the wire you have");
  await app.tap("Thicker wire");
  await app.fill({ "Installed fuse": 30 });
  await expect(app.answer()).toContainText(
    /Wire1\.5 mm².*up to 10\sA.*too large/,
  );
  await app.fill({ "Installed fuse": 8 });
  await app.tap("Add to a system");
  await app.confirm("Van · 12 V");
  await expect(app.field("Installed fuse")).toHaveValue("8");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { ownWire: "1.5 mm²", ownFuseA: 8 },
  ]);
});
