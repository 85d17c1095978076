import { components } from "../catalog";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

test("a fix that changes another load waits for Save, and can be taken back", async ({
  app,
}) => {
  const loads = [{}, { name: "Winch", amps: 320, cables: 2, routing: "open" }];
  await app.open(planOf({ loads }));
  const feeds = async () => (await app.stored("loads")).map(({ feed }) => feed);
  await app.tap("Main fuse");
  await app.tap("Feed “Winch” straight from the battery");
  await expect(app.text("Saving also changes this")).toBeVisible();
  await expect(app.answer()).toContainText(/Wireat least [\d.]+ mm²Fuse15 A/);
  await app.tap("Close");
  await app.confirm("Keep editing");
  await app.tap("Take it back");
  await expect(app.answer()).toContainText("Wire–");

  await app.tap(/Why\?/);
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Feed “Winch”/ })
    .click();
  await expect(app.text("Saving also changes this")).toBeVisible();
  expect(await feeds()).toEqual(["bus", "bus"]);
  await app.save();
  expect(await feeds()).toEqual(["bus", "battery"]);
});

test("a cable with no length is never a finished answer, also with the wire you have", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Main fuse");
  await expect(app.answer()).toContainText(/Wireat least.*Enter the length/);
  await app.tap("Check the wire you have");
  await expect(app.answer()).toContainText(/Not checked.*Enter the length/);
});

test("a small load starts on the fuse block and a large one on the bus, until the user chooses", async ({
  app,
}) => {
  await app.open(planOf({ system: { blocks: [{}] } }));
  await app.addLoad({ Current: 24, "One-way length": 1 });
  await app.addLoad({ Current: 25, "One-way length": 1 });
  await app.addLoad({ Current: 2, "One-way length": 1 }, "Battery");
  expect((await app.stored("loads")).map(({ feed }) => feed)).toEqual([
    "s-k0",
    "bus",
    "battery",
  ]);
});

test("a new block goes on to its loads, and deleting it says where they go", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}, {}] }));
  await app.tap("Add fuse block");
  await app.fill({ Name: "Galley", "One-way length": 3 });
  await app.choose("Battery");
  await app.tap("Save");
  for (const name of ["Load 1", "Load 2"])
    await app.page.getByRole("checkbox", { name }).click();
  await app.save();

  await app.tap("Galley");
  await expect(app.answer()).toContainText(/Wire6 mm².*Fuse25 A/);
  await expect(app.button("Choose its loads")).toContainText("2 loads");
  await app.tap("Delete fuse block");
  await expect(app.text("Its 2 cables move to: Battery.")).toBeVisible();
  await app.confirm("Delete");
  await expect(app.button("Undo")).toBeVisible();
  expect(await app.stored("systems")).toMatchObject([{ blocks: [] }]);
  expect(await app.stored("loads")).toMatchObject([
    { feed: "battery" },
    { feed: "battery" },
  ]);
});

test("a 30 A DC-DC charger gets 16 mm² and 60 A from the starter battery", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("DC-DC");
  await app.fill({ "Output current": 30 });
  await expect(app.answer()).toContainText("Wireat least");
  await app.fill({ "One-way length": 2, "Supply length": 5 });
  await expect(app.answer()).toContainText(/30 Ah.*Wire10 mm².*Fuse40 A/);
  await expect(app.page.getByRole("main")).toContainText(
    /Starter battery12\sV24\sVWire16 mm².*Fuse60 A/,
  );
  await app.fill({ "Supply length": 0 });
  await app.tap("Save");
  await expect(app.field("Supply length")).toBeFocused();
  await expect(app.answer()).toContainText("Wire10 mm²");
  await app.fill({ "Supply length": 7 });
  await app.choose("Solar");
  await app.choose("DC-DC");
  await app.save();
  expect(await app.stored("chargers")).toMatchObject([
    {
      lengthOneWayM: 2,
      hoursPerDay: 1,
      supply: { voltage: 12, lengthOneWayM: 7, dropLimitPct: 5 },
    },
  ]);
});

test("an alternator starts on the battery in the engine space, and an inverter/charger has no cable", async ({
  app,
}) => {
  const inverter = { name: "Multi", kind: "inverter", powerW: 800 };
  await app.open(planOf({ loads: [inverter] }));
  await app.tab("Chargers");
  await app.add("Add charger", { "Output current": 130 }, "Alternator");
  await app.tap("Add charger");
  await app.choose("Multi");
  await app.fill({ "Output current": 35 });
  await expect(app.field("One-way length")).toHaveCount(0);
  await app.save();
  expect(await app.stored("chargers")).toMatchObject([
    { feed: "battery", routing: "open", engineSpace: true },
    { feed: "s-l0", supply: null },
  ]);
});

test("the second day's hours and a solar charger's panels set what a day gives and takes", async ({
  app,
}) => {
  await app.open(
    planOf({ system: { dayNames: ["Summer", "Winter"] }, loads: [{}] }),
  );
  await app.tap("Load 1");
  await app.fill({ "Winter: Hours per day": 3 });
  await expect(app.text("360 Wh · 30 Ah")).toBeVisible();
  await app.save();
  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("Solar");
  await app.fill({
    "Output current": 30,
    "Panel power": 200,
    Summer: 4,
    Winter: 1,
  });
  await expect(app.answer()).toContainText("Summer: 50 Ah · Winter: 12.5 Ah");
});

test("after “Use in system” a small phone shows the component without scrolling", async ({
  app,
  page,
}) => {
  const { maker, name } = components.find(
    ({ category }) => category === "wire",
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Component library");
  await app.tap("Use in system");
  await app.tap(/^\d\. Load 1/);
  await expect(app.button("Wire from the library")).toContainText(
    `${maker} ${name}`,
  );
  await expect(app.button("Wire from the library")).toBeInViewport();
});
