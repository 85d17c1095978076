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
  await expect(app.button("Windlass")).toContainText(/4 AWGZekering125 A/);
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

test("unreadable data is reported and set aside", async ({ app, page }) => {
  await app.seed([planOf()]);
  await restartWith(page, { "wiring.loads": '{"version":1,"rec' });
  await expect(app.text("Some saved data could not be read")).toBeVisible();
  await app.tap("Van");
  await app.addLoad({ Current: 1, "One-way length": 1 });
  expect(
    await page.evaluate(() => localStorage.getItem("wiring.setAside.loads.1")),
  ).toBe('{"version":1,"rec');
});

test("data from a newer version asks for an update", async ({ app, page }) => {
  await restartWith(page, { "wiring.systems": '{"version":2}' });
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
