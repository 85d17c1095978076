import { planOf } from "../testing/plans";
import { expect, test } from "./app";

test("search takes a decimal comma, the category filters, and Buy hands over the maker's address", async ({
  app,
  page,
}) => {
  await page.evaluate(
    () => void (window.open = (url) => void (window.opened = url)),
  );
  await app.tap("Component library");
  await app.fill({ Search: "LÀPP 2,5" });
  await expect(app.button("Buy")).toHaveCount(1);
  await app.tap("Buy");
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toBe("https://www.lapp.com/");

  await app.choose("Switch");
  await expect(app.text("No components match")).toBeVisible();
  await app.fill({ Search: "" });
  await expect(app.button("Buy")).toHaveCount(5);
  await expect(app.button("Use in system")).toHaveCount(0);
});

test("in German, a blade fuse is found by its family and shows its part number", async ({
  app,
}) => {
  await app.seed([], { language: "de" });
  await app.tap("Bauteilkatalog");
  await app.fill({ Suchen: "Flachsicherung 7,5" });
  await expect(app.button("Kaufen")).toHaveCount(1);
  await expect(app.text("Art.-Nr. 5240")).toBeVisible();
});

test("a wire from the library is checked on its load, and can be detached", async ({
  app,
}) => {
  await app.seed([
    planOf({ loads: [{ amps: 20 }, {}] }),
    planOf({ system: { id: "other", name: "Boat" } }),
  ]);
  await app.tap("Component library");
  await app.fill({ Search: "h07v-k 1,5" });
  await expect(app.button("Use in system")).toHaveCount(1);
  await app.tap("Use in system");
  await app.confirm("Van");
  await app.confirm("2. Load 1");
  await expect(app.answer()).toContainText("can overheat");
  await expect(app.button("Detach")).toBeInViewport();
  await app.save();
  await app.tap("Back");
  await expect(app.button("Van")).toContainText("Error");

  await app.tap("Van");
  await app.tap("Load 1");
  await app.tap("More");
  await app.tap("Detach");
  await expect(app.answer()).toContainText("Wire10 mm²");
});

test("the editors' pickers attach a fuse and fill in a battery and a charger", async ({
  app,
}) => {
  await app.open(planOf({ system: { voltage: 48 }, loads: [{ amps: 9 }] }));
  async function pick(field, search) {
    await app.tap(field);
    await app.fill({ Search: search });
    await expect(app.button("Choose")).toHaveCount(1);
    await app.tap("Choose");
  }
  await app.tap("Load 1");
  await app.tap("More");
  await pick("Fuse or breaker", "ATOF 15");
  await expect(
    app.text("is rated for 32 V. Pick one for 58 V or more"),
  ).toBeVisible();
  await app.save();

  await app.tab("Batteries");
  await app.tap("Add battery");
  await pick("Battery from", "trojan");
  await expect(app.answer()).toContainText(
    "Bank voltage48 VTotal capacity225 Ah",
  );
  await app.fill({ "Capacity per unit": 100 });
  await app.save();
  expect(await app.stored("batteries")).toMatchObject([
    { chemistry: "flooded", seriesCount: 8, componentId: null },
  ]);

  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.tap("More");
  await pick("Charger from", "MPPT 100/30");
  await expect(app.text("It gives 24 V and the system has 48 V")).toBeVisible();
});
