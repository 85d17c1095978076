import { planOf } from "../testing/plans";
import { expect, test } from "./app";

async function addDevice(app, typed, offer, fields) {
  await app.tap("Add load");
  await app.fill({ Name: typed });
  await app.tap(offer);
  await app.fill(fields);
}

test("a van with a 3000 W inverter is built from typical devices to no errors, without More", async ({
  app,
}) => {
  await app.createSystem();
  await addDevice(app, "FRI", "Fridge", { "One-way length": 3 });
  await expect(app.text("These are typical figures")).toBeVisible();
  await expect(app.answer()).toContainText(/Wire4 mm².*Fuse15 A/);
  await app.save();
  await addDevice(app, "ceil", "Ceiling lights", { "One-way length": 4 });
  await app.save();

  await app.tap("Add load");
  await app.tap("Typical devices");
  await app.tap("Inverter 3000 W");
  await app.fill({ "One-way length": 1 });
  await app.tap("Split into 2 cables");
  await expect(app.answer()).toContainText(/Wire2 × 70 mm².*Fuse2 × 225 A/);
  await app.save();

  await app.tap("Main fuse");
  await app.fill({ "One-way length": 1 });
  await app.tap("Split into 2 cables");
  await app.save();
  await app.tab("Summary");
  await expect(app.text("0 errors")).toBeVisible();
});

test("a second device leaves nothing of the first, and keeps what the user typed", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{ name: "Reading light" }] }));
  await addDevice(app, "fridge", "Fridge", { "One-way length": 2 });
  await app.fill({ "Drop limit": 5, Name: "read" });
  await app.tap("Reading light");
  await app.save();
  expect((await app.stored("loads"))[1]).toMatchObject({
    name: "Reading light (2)",
    powerW: 3,
    peakW: null,
    makerFuseA: null,
    dutyPct: 100,
    lengthOneWayM: 2,
    dropLimitPct: 5,
  });
});

test("a stored load named like a fridge is offered its start-up power", async ({
  app,
}) => {
  await app.open(
    planOf({ loads: [{ name: "Kühlschrank", powerW: 45, lengthOneWayM: 3 }] }),
  );
  await app.tap("Kühlschrank");
  await expect(app.answer()).toContainText(/Wire1\.5 mm².*Fuse5 A/);
  await app.tap("Use a typical start-up");
  await expect(app.answer()).toContainText(/Wire4 mm².*Fuse15 A/);
  await expect(app.text("These are typical figures")).toBeVisible();
  await app.save();
  expect(await app.stored("loads")).toMatchObject([{ powerW: 45, peakW: 125 }]);
});
