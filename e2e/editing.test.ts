import { planOf } from "../testing/plans";
import { drive, expect, test } from "./app";

test("check 10: a deleted system and all its rows are gone after a restart", async ({
  app,
  page,
}) => {
  await app.seed([planOf({ loads: [{}], batteries: [{}], chargers: [{}] })]);
  await app.tap("Actions for Van");
  await app.confirm("Delete");
  await expect(app.text("Delete “Van”?")).toBeVisible();
  await app.confirm("Delete");
  await expect(app.text("No systems yet")).toBeVisible();
  await page.reload();
  await expect(app.text("No systems yet")).toBeVisible();
  for (const name of ["systems", "loads", "batteries", "chargers"])
    expect(await app.stored(name)).toEqual([]);
});

test("a swipe duplicates a system with its rows, and does not open it", async ({
  app,
  page,
}) => {
  await app.seed([planOf({ loads: [{}, {}] })]);
  await expect(page.getByTestId("swipe")).toBeVisible();
  const { y } = await app.button("Van").boundingBox();
  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(60, y + 40, { steps: 12 });
  await page.mouse.up();
  await app.tap("Duplicate");
  await expect(app.button("Van (2)")).toContainText("2 loads");
  expect(await app.stored("loads")).toHaveLength(4);
});

test("bad input names its cause, blanks the result and cannot be saved", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Load 1");
  for (const [name, text, message] of [
    ["Current", "0", "Enter more than 0, up to 2000 A."],
    ["Current", "1,200", "This could mean 1200 or 1.2."],
    ["Power", "abc", "This is not a number."],
    ["One-way length", "5 kg", "This field is in m, not “kg”."],
    ["Drop limit", "11", "Enter 1 to 10%."],
  ]) {
    await app.fill({ Current: 10, "One-way length": 5, [name]: text });
    await expect(app.text(message)).toBeVisible();
    await expect(app.answer()).toContainText("Wire–");
    await app.tap("Save");
    await expect(app.field(name)).toBeFocused();
    await expect(app.field(name)).toHaveValue(text);
  }
  expect(await app.stored("loads")).toMatchObject([
    { powerW: 120, dropLimitPct: null },
  ]);
});

test("saving an untouched form changes no value, in feet too", async ({
  app,
}) => {
  const plan = planOf({
    system: { lengthUnit: "ft" },
    loads: [{ powerW: 65, lengthOneWayM: 1.234567 }],
  });
  await app.open(plan);
  await app.tap("Load 1");
  await expect(app.field("One-way length")).toHaveValue("4.05");
  await app.save();
  expect(await app.stored("loads")).toEqual(plan.loads);
});

test("a double tap saves once", async ({ app }) => {
  await app.tap("Create");
  await app.button("Save").dblclick();
  await app.tap("Add load");
  await app.fill({ Current: 1, "One-way length": 1 });
  await app.button("Save").dblclick();
  await expect(app.button("Load 1")).toBeVisible();
  expect(await app.stored("systems")).toHaveLength(1);
  expect(await app.stored("loads")).toHaveLength(1);
});

test("leaving a changed form asks first, by its button and by the browser's", async ({
  app,
  page,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Load 1");
  await app.fill({ Current: 7 });
  await page.goBack();
  await app.confirm("Keep editing");
  await expect(app.field("Current")).toHaveValue("7");
  await app.tap("Close");
  await app.confirm("Discard");
  await expect(app.button("Load 1")).toContainText("10 A");
  await page.goBack();
  await expect(app.button("Add system")).toBeVisible();
});

test("a load is duplicated and deleted from its editor", async ({ app }) => {
  await app.open(planOf({ loads: [{ name: "Pump" }] }));
  await app.tap("Pump");
  await app.tap("Duplicate load");
  await expect(app.field("Name")).toHaveValue("Pump (2)");
  await app.tap("Delete load");
  await app.confirm("Delete");
  await expect(app.button("Add load")).toBeVisible();
  expect(await app.stored("loads")).toMatchObject([{ name: "Pump" }]);
});

test("duplicating a changed load asks which of the two the changes are for", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{ name: "Pump", amps: 5 }] }));
  await app.tap("Pump");
  await app.fill({ Current: 6 });
  await app.tap("Duplicate load");
  await app.confirm("Only the copy");
  await expect(app.field("Name")).toHaveValue("Pump (2)");
  await app.fill({ Current: 7 });
  await app.tap("Duplicate load");
  await app.confirm("This load and its copy");
  await expect(app.field("Name")).toHaveValue("Pump (3)");
  await app.button("Duplicate load").dblclick();
  await expect(app.field("Name")).toHaveValue("Pump (4)");
  expect((await app.stored("loads")).map((load) => load.currentA)).toEqual([
    5, 7, 7, 7,
  ]);
});

test("a deleted load comes back with Undo", async ({ app }) => {
  const plan = planOf({ loads: [{}, {}] });
  await app.open(plan);
  await app.tap("Load 1");
  await app.tap("Delete load");
  await app.confirm("Delete");
  await app.tap("Undo");
  await expect(app.button("Load 1")).toBeVisible();
  expect(await app.stored("loads")).toEqual(plan.loads);
});

test("a refused field blanks only the results that depend on it", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Load 1");
  await app.fill({ "Hours per day": 25 });
  await expect(app.text("120 Wh · 10 Ah")).toHaveCount(0);
  await expect(app.answer()).toContainText("Wire6 mm²");
  await app.fill({ "Hours per day": 1, "Start-up power": "x" });
  await expect(app.answer()).toContainText("Wire–");
  await expect(app.text("120 Wh · 10 Ah")).toBeVisible();
});

test("a kind fills in its starting values, spares what was typed, and takes them back", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tap("Add load");
  const typed = { Current: "8,5", "One-way length": "4", "Hours per day": "2" };
  await app.fill({ ...typed, "Start-up power": 200 });
  await app.choose("Motor");
  await expect(app.field("Drop limit")).toHaveValue("");
  await expect(app.page.getByRole("radio", { name: "Battery" })).toBeChecked();
  await expect(app.field("Hours per day")).toHaveValue("2");
  await app.choose("Inverter");
  await expect(app.field("AC rating")).toHaveValue("102");
  await expect(app.field("Idle draw")).toHaveValue("15");
  await app.choose("Mains appliance");
  await app.choose("DC load");
  for (const [name, text] of Object.entries(typed))
    await expect(app.field(name)).toHaveValue(text);
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    {
      peakW: 200,
      dropLimitPct: null,
      idleW: 0,
      routing: "normal",
      feed: "bus",
    },
  ]);
});

test("a stored load keeps its own values when it becomes a motor", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{ routing: "bundle", hoursPerDay: 3 }] }));
  await app.tap("Load 1");
  await app.choose("Motor");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { routing: "bundle", hoursPerDay: 3, dropLimitPct: null, feed: "battery" },
  ]);
});

test("two tabs: only what was changed is stored, in the unit in which it was typed", async ({
  app,
  context,
  origin,
}) => {
  await app.open(planOf({ loads: [{}] }));
  const other = drive(await context.newPage());
  await other.page.goto(origin);
  await other.tap("Van");

  await app.tap("Load 1");
  await app.fill({ "One-way length": 10 });
  await other.add("Edit system", {}, "Feet");
  await other.add("Load 1", { "Hours per day": 7 });
  await expect(app.field("Hours per day")).toHaveValue("7");
  await expect(app.field("One-way length (m)")).toHaveValue("10");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { lengthOneWayM: 10, hoursPerDay: 7 },
  ]);

  await app.tap("Edit system");
  await app.fill({ Name: "Camper " });
  await other.add("Edit system", {}, "24 V");
  await app.save();
  expect(await app.stored("systems")).toMatchObject([
    { name: "Camper", voltage: 24, lengthUnit: "ft" },
  ]);
});

test("reloading asks first only while a form is changed", async ({
  app,
  page,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tap("Load 1");
  await app.fill({ Current: 7 });
  const asked = [];
  page.on("dialog", (dialog) => {
    asked.push(dialog.type());
    return dialog.dismiss();
  });
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await expect.poll(() => asked).toEqual(["beforeunload"]);
  await expect(app.field("Current")).toHaveValue("7");
  await app.save();
  await page.reload();
  expect(asked).toHaveLength(1);
});

test("the 100th load is saved and the 101st refused with the reason", async ({
  app,
}) => {
  await app.open(planOf({ loads: Array(99).fill({ amps: 1 }) }));
  await app.addLoad({ Current: 1, "One-way length": 1 });
  await app.tap("Add load");
  await expect(app.text("A system holds 100 loads at most")).toBeVisible();
  expect(await app.stored("loads")).toHaveLength(100);
});

test("new systems start from the settings", async ({ app }) => {
  await app.tap("Settings");
  await app.choose("AWG");
  await app.choose("Feet");
  await app.fill({ "Drop limit": "4,5" });
  await app.tap("Back");
  await app.createSystem();
  expect(await app.stored("systems")).toMatchObject([
    { wireStandard: "awg", lengthUnit: "ft", defaultDropPct: 4.5 },
  ]);
});

test("a system is deleted from its changed editor without a second question", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tap("Edit system");
  await app.fill({ Name: "Other" });
  await app.tap("Delete system");
  await app.confirm("Delete");
  await expect(app.text("No systems yet")).toBeVisible();
});
