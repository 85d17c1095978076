import stored from "../testing/fixtures/store-v1.json";
import { planOf } from "../testing/plans";
import { drive, expect, test } from "./app";

async function restartWith(page, entries) {
  await page.evaluate(
    (all) =>
      Object.entries(all).forEach(([key, text]) =>
        localStorage.setItem(key, text),
      ),
    entries,
  );
  await page.reload();
}

test("a store of format 1 opens in its own language", async ({ app, page }) => {
  await restartWith(
    page,
    Object.fromEntries(
      Object.entries(stored).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
  await app.tap("Sea Otter");
  await app.shows("Windlass", "4 AWG, 125 A");
});

test("a failed write shows a toast and keeps the form", async ({
  app,
  page,
}) => {
  await app.createSystem();
  await app.tap("Add load");
  await app.fill({ Current: "7,5", "One-way length": 2 });
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.tap("Save");
  await expect(page.getByRole("alert")).toContainText("Could not save");
  await expect(app.field("Current")).toHaveValue("7,5");

  await page.evaluate(() => void (Storage.prototype.setItem = window.setItem));
  await app.save();
  expect(await app.stored("loads")).toMatchObject([{ powerW: 90 }]);
});

test("the last battery can be deleted while the browser's storage is full", async ({
  app,
  page,
}) => {
  await app.open(
    planOf({ batteries: [{ chemistry: "flooded", unitAh: 123 }] }),
  );
  await app.tab("Batteries");
  await app.tap(/123 Ah/);
  await page.evaluate(() => {
    let filler = "";
    for (let size = 2 ** 22; size >= 1; size /= 2)
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {
        // Half as much may still fit.
      }
  });
  await app.tap("Delete battery");
  await app.confirm("Delete");
  await expect.poll(() => app.stored("batteries")).toEqual([]);
  expect(await app.stored("systems")).toMatchObject([
    { bankPlan: { chemistry: "flooded" } },
  ]);
});

test("a deleted system comes back with Undo, and a later change stays", async ({
  app,
  page,
}) => {
  const van = planOf({ loads: [{}], batteries: [{}] });
  await app.seed([van, planOf({ system: { id: "b", name: "Boat" } })]);
  await app.tap("Actions for Van");
  await app.confirm("Delete");
  await expect(page.getByRole("dialog")).not.toContainText("undone");
  await app.confirm("Delete");
  await expect(page.getByRole("alert")).toContainText("Deleted “Van”");
  await app.tap("Actions for Boat");
  await app.confirm("Duplicate");
  await app.tap("Undo");
  await expect(app.button("Van")).toContainText("1 load");
  expect(await app.stored("systems")).toMatchObject([
    { name: "Van" },
    { name: "Boat" },
    { name: "Boat (2)" },
  ]);
  expect(await app.stored("batteries")).toEqual(van.batteries);
});

test("the number in Settings follows the language, undoes its steps as one, and shows what is stored after a failed write", async ({
  app,
  page,
}) => {
  await app.tap("Settings");
  const limit = page.getByRole("textbox");
  const storedLimit = async () =>
    (await app.stored("settings"))[0]?.defaultDropPct ?? 3;
  for (const value of [4, 5.5]) {
    await limit.fill(String(value));
    await limit.blur();
    await expect.poll(storedLimit).toBe(value);
  }
  await app.choose("Deutsch");
  await expect(limit).toHaveValue("5,5");
  await app.choose("English");
  await app.tap(/^(Undo|Rückgängig)/);
  await expect(limit).toHaveValue("3");
  expect(await app.stored("settings")).toMatchObject([
    { language: "en", defaultDropPct: 3 },
  ]);

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await limit.fill("7");
  await limit.blur();
  await expect(page.getByRole("alert")).toContainText("Could not save");
  await expect(limit).toHaveValue("3");
});

test("data from a newer version asks for an update", async ({ app, page }) => {
  await restartWith(page, { "wiring.systems": '{"version":4}' });
  await expect(app.text("Update the app")).toBeVisible();
  await expect(app.button("Create")).toHaveCount(0);
});

test("two tabs on one store see and keep each other's changes", async ({
  app,
  context,
  origin,
}) => {
  await app.open(planOf());
  const other = drive(await context.newPage());
  await other.page.goto(origin);
  await other.tap("Van");
  for (const [tab, Name] of [
    [app, "First"],
    [other, "Second"],
  ]) {
    await tab.tap("Add load");
    await tab.fill({ Name, Current: 1, "One-way length": 1 });
  }
  await app.save();
  await expect.poll(() => other.stored("loads")).toHaveLength(1);
  await other.save();
  await expect(app.button("Second")).toBeVisible();
  expect(await app.stored("loads")).toMatchObject([
    { name: "First" },
    { name: "Second" },
  ]);

  await other.tap("Edit system");
  await other.tap("Delete system");
  await other.confirm("Delete");
  await expect(app.text("This has been deleted")).toBeVisible();
});

test("a render error shows a way back", async ({ app, page, faults }) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tab("Summary");
  await page.evaluate(() => {
    Object.assign(Date.prototype, {
      toLocaleDateString() {
        throw new Error("Planted fault");
      },
    });
  });
  await app.tap("Wiring diagram");
  await app.tap("Back to your systems");
  await expect(app.button("Van")).toBeVisible();
  expect(faults.splice(0).join()).toContain("Planted fault");
});
