import { planOf } from "../testing/plans";
import { expect, test } from "./app";

async function addDevice(app, typed, offer, fields) {
  await app.tap("Add load");
  await app.fill({ Name: typed });
  await app.tap(offer);
  await app.fill(fields);
}

async function tick(app, ...names) {
  await app.tap("Typical devices");
  for (const name of names) await box(app, name).click();
  await app.tap("Next");
}

const box = (app, name) =>
  app.page.getByRole("checkbox", { name: new RegExp(`^${name}`) });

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
  await tick(app, "Inverter 3000 W");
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

test("a device keeps the typed name, current, hours, maker's fuse and Critical", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tap("Add load");
  await app.choose("Critical");
  await app.fill({
    Current: 5,
    "Hours per day": 12,
    "Maker’s fuse": 20,
    "One-way length": 2,
    Name: "Galley fridge",
  });
  await app.tap("Fridge");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    {
      name: "Galley fridge",
      powerW: 60,
      peakW: 167,
      hoursPerDay: 12,
      dutyPct: 35,
      makerFuseA: 20,
      circuitType: "critical",
      deviceId: "fridge",
      madeForV: 12,
    },
  ]);
});

test("a typical pump's start follows its current, also once it is stored, until it is typed", async ({
  app,
}) => {
  await app.open(planOf());
  await addDevice(app, "water", "Water pump", {
    Current: 1.5,
    "One-way length": 8,
  });
  await expect(app.field("Start-up power")).toHaveValue("27");
  await expect(app.answer()).toContainText("start-up");
  await app.save();
  await app.add("Water pump", { Current: 3 });
  expect(await app.stored("loads")).toMatchObject([{ powerW: 36, peakW: 54 }]);
  await app.add("Water pump", { "Start-up current": 8 });
  await app.add("Water pump", { Current: 2 });
  expect(await app.stored("loads")).toMatchObject([{ powerW: 24, peakW: 96 }]);
});

test("a typed windlass is offered the motor kind, with no limit filled in", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tap("Add load");
  await app.fill({ Name: "Windlass", Current: 80, "One-way length": 8 });
  await app.tap("Size it as a motor");
  await expect(app.answer()).toContainText("limit 10%");
  await expect(app.field("Drop limit")).toHaveAttribute("placeholder", "10");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { kind: "motor", powerW: 960, dropLimitPct: null, feed: "battery" },
  ]);
});

test("a mains pump brings a start that a 2000 W inverter cannot give", async ({
  app,
}) => {
  await app.open(
    planOf({ loads: [{ kind: "inverter", powerW: 2000, lengthOneWayM: 1 }] }),
  );
  await addDevice(app, "well", "Mains pump", {});
  await expect(app.field("Start-up power")).toHaveValue("4500");
  await expect(app.text(/^Warning/)).toBeVisible();
  await app.fill({ "Start-up power": 3000 });
  await expect(app.text(/^Warning/)).toHaveCount(0);
});

test("on 48 V the first device adds a converter in one tap, the next starts on it, and a plain load does not", async ({
  app,
}) => {
  await app.open(planOf({ system: { voltage: 48 } }));
  await addDevice(app, "fridge", "Fridge", {});
  await app.tap("Add a 12 V converter");
  await expect(app.field("Current at 12")).toHaveValue("3.75");
  await app.fill({ "One-way length": 3 });
  await expect(app.answer()).toContainText(/4 mm².*Fuse15 A/);
  await app.save();
  await addDevice(app, "usb", "USB sockets", {
    Current: 2,
    "One-way length": 3,
  });
  await expect(app.field("Highest power")).toHaveValue("30");
  await app.save();
  await app.addLoad({ Current: 2, "One-way length": 3 });
  const [{ blocks }] = await app.stored("systems");
  expect(blocks).toMatchObject([{ converter: { outputV: 12 } }, {}]);
  expect(await app.stored("loads")).toMatchObject([
    { feed: blocks[1].id, madeForV: 12 },
    { feed: blocks[1].id, madeForV: 12, powerW: 24 },
    { feed: "bus", madeForV: null, powerW: 96 },
  ]);
});

const TEN = [
  "Fridge",
  "Ceiling lights",
  "LED strip",
  "Reading light",
  "Roof fan",
  "Water pump",
  "Diesel heater",
  "USB sockets",
  "TV",
  "Stereo",
];

test("ten devices take 24 taps from the Loads tab, and one Undo", async ({
  app,
  page,
}) => {
  await app.open(planOf());
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
    addEventListener(
      "keydown",
      ({ key }) => key === "Enter" && window.taps++,
      true,
    );
  });
  await app.tap("Add load");
  await tick(app, ...TEN);
  await app.field("Fridge").click();
  for (const [index, name] of TEN.entries()) {
    if (index > 0) await page.keyboard.press("Enter");
    await expect(app.field(name)).toBeFocused();
    await page.keyboard.type(String(3 + index));
  }
  await expect(app.text(/^4\smm²\s· 15\sA/)).toBeVisible();
  await app.save();
  expect(await page.evaluate(() => window.taps)).toBe(24);
  expect(await app.stored("loads")).toMatchObject(
    TEN.map((name, index) => ({
      name,
      lengthOneWayM: 3 + index,
      madeForV: 12,
    })),
  );
  await app.tap("Undo");
  await expect.poll(() => app.stored("loads")).toEqual([]);
});

test("several devices on 48 V share one new converter, and need their lengths", async ({
  app,
}) => {
  await app.open(planOf({ system: { voltage: 48 } }));
  await app.tap("Add load");
  await tick(app, "Fridge", "Diesel heater", "Inverter 2000 W", "Kettle");
  await expect(app.text("saving also adds: 12 V converter")).toBeVisible();
  await app.fill({ Fridge: 3, Inverter: 1 });
  await app.tap("Save");
  await expect(app.field("Diesel heater")).toBeFocused();
  await app.fill({ "Diesel heater": "2,5" });
  await app.save();
  const [{ blocks }] = await app.stored("systems");
  expect(blocks).toMatchObject([{ converter: { outputA: 20 } }, {}]);
  expect(await app.stored("loads")).toMatchObject([
    { feed: blocks[1].id, madeForV: 12 },
    { feed: blocks[1].id, madeForV: 12, lengthOneWayM: 2.5 },
    { feed: "bus", madeForV: 48 },
    { kind: "appliance", madeForV: null },
  ]);
});

test("three devices for a system of 98 loads are refused, and the list stays", async ({
  app,
}) => {
  await app.open(planOf({ loads: Array(98).fill({ amps: 0.1 }) }));
  await app.tap("Add load");
  await tick(app, "Fridge", "TV", "Stereo");
  await expect(app.text("room for 2 more")).toBeVisible();
  await app.fill({ Fridge: 3, TV: 4, Stereo: 5 });
  await app.tap("Save");
  await expect(app.text("Delete one, or start a second system")).toBeVisible();
  await app.tap("Add or remove devices");
  await box(app, "TV").click();
  await app.tap("Next");
  await app.save();
  expect((await app.stored("loads")).slice(98)).toMatchObject([
    { name: "Fridge", lengthOneWayM: 3 },
    { name: "Stereo", lengthOneWayM: 5 },
  ]);
});
