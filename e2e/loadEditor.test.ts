import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const FRIDGE = {
  name: "Fridge",
  deviceId: "fridge",
  madeForV: 12,
  powerW: 45,
  peakW: 125,
  makerFuseA: 15,
  lengthOneWayM: 3,
};

test("a new load in the example van is one screenful, before and after its answer", async ({
  app,
  page,
}) => {
  const hiddenHeight = () =>
    page
      .getByTestId("editor-body")
      .evaluate(
        ({ lastChild }) => lastChild.scrollHeight - lastChild.clientHeight,
      );
  await app.tap("Open an example");
  await app.tap("Add load");
  await expect(app.button("More")).toContainText("Connected to “Fuse block”");
  expect(await hiddenHeight()).toBe(0);
  await app.fill({ Current: 2, "One-way length": 4 });
  await expect(app.answer()).toContainText("Wire1 mm²");
  expect(await hiddenHeight()).toBe(0);
});

test("a field that is set under More comes forward once More is closed, and stays when emptied", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Load 1");
  await expect(app.field("Maker’s fuse")).toHaveCount(0);
  await app.tap("More");
  await app.field("Maker’s fuse").pressSequentially("20");
  await app.tap("More");
  await expect(app.field("Maker’s fuse")).toHaveValue("20");
  await expect(app.field("Duty cycle")).toHaveCount(0);
  await app.field("Maker’s fuse").clear();
  await expect(app.field("Maker’s fuse")).toBeFocused();
});

test("a start-up of 10 W on a 60 W load is refused with the cause, and 10 A is taken", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tap("Add load");
  await app.fill({ Power: 60, "One-way length": 3, "Start-up power": 10 });
  await app.tap("Save");
  await expect(
    app.text(/less than the 60\sW .* If you meant amps/),
  ).toBeVisible();
  await app.fill({ "Start-up current": 10 });
  await app.save();
  expect(await app.stored("loads")).toMatchObject([{ powerW: 60, peakW: 120 }]);
});

test("a load that was saved as a mains appliance gets its length and fuse back", async ({
  app,
}) => {
  await app.open(planOf({ loads: [FRIDGE] }));
  const before = await app.stored("loads");
  await app.add("Fridge", {}, "Mains appliance");
  await app.add("Fridge", {}, "DC load");
  expect(await app.stored("loads")).toEqual(before);
});

test("7 m and a 20 A fuse, typed just before it becomes a mains appliance, are kept", async ({
  app,
}) => {
  await app.open(planOf({ loads: [FRIDGE] }));
  await app.tap("Fridge");
  await app.tap("More");
  await app.fill({
    "Drop limit": "x",
    "One-way length": 7,
    "Maker’s fuse": 20,
  });
  await app.choose("Mains appliance");
  await app.save();
  await app.tap("Fridge");
  await app.choose("DC load");
  await expect(app.field("One-way length")).toHaveValue("7");
  await expect(app.field("Maker’s fuse")).toHaveValue("20");
});

test("a motor's own 10% limit stays when it becomes a DC load", async ({
  app,
}) => {
  await app.open(
    planOf({ loads: [{ kind: "motor", dropLimitPct: 10, hoursPerDay: 0.1 }] }),
  );
  await app.tap("Load 1");
  await expect(app.field("Drop limit")).toHaveValue("10");
  await app.choose("DC load");
  await expect(app.field("Drop limit")).toHaveValue("10");
});

test("a load takes its amps at its converter's voltage, and is flagged when it leaves", async ({
  app,
}) => {
  const blocks = [{ name: "Orion", converter: { outputV: 12, outputA: 30 } }];
  await app.open(planOf({ system: { voltage: 48, blocks } }));
  await app.addLoad({ Current: 10, "One-way length": 2 }, "Orion");
  expect(await app.stored("loads")).toMatchObject([
    { powerW: 120, currentA: 10, madeForV: 12 },
  ]);
  await app.tap("Load 1");
  await app.choose("Bus");
  await expect(app.answer()).toContainText("Made for another voltage");
  await expect(app.field("One-way length")).toHaveValue("5");
});

test("the copy of an installed fridge is made for 12 V too, and is still to buy", async ({
  app,
}) => {
  await app.open(
    planOf({
      loads: [{ ...FRIDGE, ownWire: "4 mm²", ownFuseA: 15, number: 7 }],
    }),
  );
  await app.tap("Fridge");
  await app.tap("Duplicate load");
  await expect(app.field("Name")).toHaveValue("Fridge (2)");
  expect(await app.stored("loads")).toMatchObject([
    { ownFuseA: 15, number: 7 },
    {
      deviceId: "fridge",
      madeForV: 12,
      ownWire: null,
      ownFuseA: null,
      number: null,
    },
  ]);
});

async function changeTo24(app) {
  await app.open(
    planOf({
      loads: [
        FRIDGE,
        { name: "Pump", amps: 5, madeForV: 12, makerFuseA: 10 },
        { name: "Lamp", amps: 1 },
      ],
    }),
  );
  await app.tap("Edit system");
  await app.choose("24 V");
  await app.tap("Save");
  await expect(app.text("another voltage: Fridge, Pump.")).toBeVisible();
}

test("on 24 V a typical fridge that runs on it gets 7.5 A and its 24 V limit, with Undo", async ({
  app,
}) => {
  await changeTo24(app);
  await app.tap("Cancel");
  expect(await app.stored("systems")).toMatchObject([{ voltage: 12 }]);
  await app.tap("Save");
  await app.tap("Yes, they run on 24");
  await expect(app.button("Undo")).toBeVisible();
  expect(await app.stored("loads")).toMatchObject([
    { madeForV: 24, makerFuseA: 7.5, dropLimitPct: 1.5 },
    { madeForV: 24, makerFuseA: null, currentA: 2.5 },
    { madeForV: null, currentA: 0.5 },
  ]);
  await app.tap("Undo");
  await expect
    .poll(() => app.stored("loads"))
    .toMatchObject([FRIDGE, { makerFuseA: 10 }, {}]);
});

test("on 24 V the loads that do not run on it get a converter", async ({
  app,
}) => {
  await changeTo24(app);
  await app.tap("No, feed them through a converter");
  await expect(app.button("12 V converter")).toBeVisible();
  const [{ blocks }] = await app.stored("systems");
  expect(await app.stored("loads")).toMatchObject([
    { feed: blocks[1].id, makerFuseA: 15, currentA: 3.75 },
    { feed: blocks[1].id, makerFuseA: 10 },
    { feed: "bus" },
  ]);
});

test("a system's note keeps its lines, and 501 characters are refused", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tap("Edit system");
  await app.fill({ Note: "x".repeat(501) });
  await app.tap("Save");
  await expect(
    app.text("500 characters at most. This one has 501."),
  ).toBeVisible();
  await app.fill({ Note: " Client: <Ana>" });
  await app.page.keyboard.press("Enter");
  await app.page.keyboard.type("Installer: Bo");
  await app.save();
  expect(await app.stored("systems")).toMatchObject([
    { note: "Client: <Ana>\nInstaller: Bo" },
  ]);
});
