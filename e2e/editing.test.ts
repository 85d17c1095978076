import { planOf } from "../testing/plans";
import { expect, test } from "./app";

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
    ["One-way length", "5 ft", "This field is in m, not “ft”."],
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
