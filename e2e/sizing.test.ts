import published from "../testing/fixtures/published.json";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const TEN_AMPS = { Current: 10, "One-way length": 5 };

test("check 1: a fresh install shows the empty list", async ({ app }) => {
  await expect(app.text("No systems yet")).toBeVisible();
  await expect(app.button("Create")).toBeVisible();
});

test("check 2: five actions size 10 A over 5 m, and it is all there after a restart", async ({
  app,
  page,
}) => {
  for (const button of ["Create", "Save", "Add load"]) await app.tap(button);
  await app.fill(TEN_AMPS);
  await expect(app.answer()).toHaveText(
    /Wire6 mm²min\. 4\.78\smm²Fuse15 ABlade fuse or 15\sA breakerDrop0\.29 V · 2\.4%.*Voltage drop decided/s,
  );
  await expect(app.field("Power")).toHaveValue("120");

  await app.tap(/Why\?/);
  await expect(app.text("2 × 5 m × 10 A × 0.0172 ÷ (12 V × 3%)")).toBeVisible();
  await app.confirm("Close");
  await app.save();

  await page.reload();
  await app.tap("System 1");
  await app.shows("Load 1", "6 mm², 15 A, 2.4%");
});

test("check 3: 24 V halves the current and thins the wire", async ({ app }) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Edit system");
  await app.choose("24 V");
  await expect(app.text("must suit 24 V")).toBeVisible();
  await app.save();
  await app.tap("Load 1");
  await expect(app.field("Current")).toHaveValue("5");
  await expect(app.field("Power")).toHaveValue("120");
  await expect(app.answer()).toContainText("Wire1.5 mm²");
});

test("check 4: a 10% override lowers one load's minimum area and no other's", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}, {}] }));
  await app.tap("Load 1");
  await app.fill({ "Drop limit": 10 });
  await expect(app.answer()).toContainText("min. 1.43 mm²");
  await app.save();
  await app.shows("Load 1", "2.5 mm²");
  await app.tap("Load 2");
  await expect(app.answer()).toContainText("min. 4.78 mm²");
  await expect(app.answer()).toContainText("limit 3%");
});

test("the published van is typed in and uses 1610 Wh a day", async ({
  app,
}) => {
  await app.createSystem({ Name: "Van" });
  for (const { name, powerW, hoursPerDay, dutyPct = 100 } of published
    .loadLists[0].loads) {
    await app.addLoad({
      Name: name,
      Power: powerW,
      "One-way length": "3,5",
      "Hours per day": hoursPerDay,
      Duty: dutyPct,
    });
  }
  await expect(app.answer()).toContainText("1610 Wh");
  await app.shows("Downlights", "2.5 mm², 7.5 A");
  await expect(app.button("Main fuse")).toContainText("at least");
});

test("a boat in feet and AWG: navigation lights, a bilge pump, a windlass and the main cable", async ({
  app,
}) => {
  await app.tap("Create");
  for (const choice of ["Boat", "AWG", "Feet"]) await app.choose(choice);
  await app.tap("More");
  await app.choose("Marine");
  await app.fill({ "Drop limit": 10 });
  await app.save();
  await app.addLoad(
    { Name: "Navigation lights", Power: "25 W", "One-way length": "40 ft" },
    "Critical",
  );

  for (const [fields, choice] of [
    [
      {
        Name: "Bilge pump",
        Current: 6,
        "One-way length": 15,
        "Maker’s fuse": 10,
      },
      "Critical",
    ],
    [{ Name: "Windlass", Current: 83, "One-way length": 23 }, "Open air"],
  ]) {
    await app.tap("Add load");
    await app.tap("More");
    await app.choose("Battery");
    await app.choose(choice);
    await app.fill(fields);
    await app.save();
  }
  await app.shows("Navigation lights", "at least 12 AWG, 3 A, 2.2%");
  await app.shows("Bilge pump", "12 AWG, 10 A");
  await app.shows("Windlass", "4 AWG, 125 A");

  await app.tap("Main fuse");
  await app.fill({ "One-way length": 10 });
  await expect(app.answer()).toContainText("limit 1.5%");
  await app.save();
  await app.shows("Navigation lights", "10 AWG");
});

test("a run that nothing fits says why, shows no size, and marks the system", async ({
  app,
}) => {
  await app.createSystem();
  await app.tap("Add load");
  await app.fill({ Current: 220, "One-way length": 1 });
  await expect(app.answer()).toContainText("Wire–");
  await expect(app.answer()).toContainText("Split the run or raise voltage");
  await expect(app.answer()).not.toContainText("mm²");
  await expect(app.button("Run it in open air")).toBeVisible();
  await app.save();
  await app.tap("Back");
  await expect(app.button("System 1")).toContainText("Error");
});
