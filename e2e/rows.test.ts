import { CAMPER, SURVEYED_BOAT } from "../testing/installations";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const openExample = (app) => app.tap(/example/i);

test("the example van opens with six of its loads in view", async ({ app }) => {
  await openExample(app);
  for (const name of [
    "Inverter",
    "Fridge",
    "Diesel heater",
    "Ceiling lights",
    "Roof fan",
    "Water pump",
  ])
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  await expect(app.button("Fridge")).toHaveAccessibleName(
    /^Fridge, OK, Wire 4 mm², Fuse 15 A, Drop 2\.2%, max\. 10\.4 A · 3 m, Cable \d+$/,
  );
});

test("ten loads take under 1,000 points", async ({ app }) => {
  await app.open(planOf({ loads: Array(10).fill({ amps: 3 }) }));
  await expect(app.button("Load 10")).toBeAttached();
  const { y, height } = await app.button("Add fuse block").boundingBox();
  expect(y + height).toBeLessThan(1000);
});

test("the example van's Summary has at most 100 words, and its notes open on a tap", async ({
  app,
  page,
}) => {
  await openExample(app);
  await app.tab("Summary");
  await expect(app.answer()).toContainText("The bank holds");
  const text = await page.getByRole("main").innerText();
  expect(text.match(/\S*[\p{L}\d]\S*/gu).length).toBeLessThanOrEqual(100);
  await app.tap(/^\d notes?/);
  await expect(app.button("Note")).not.toHaveCount(0);
});

test("at 360 points the Summary's figures keep two columns in French", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.open(CAMPER, { language: "fr" });
  await app.tab("Bilan");
  const lefts = await app
    .answer()
    .getByText(/^[\d,]+\s(Wh|A|Ah|h|jours)$/)
    .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().x));
  expect(lefts.length).toBeGreaterThanOrEqual(6);
  expect(new Set(lefts).size).toBe(2);
});

test("a row follows a change to its block", async ({ app }) => {
  await app.open(
    planOf({ system: { blocks: [{}] }, loads: [{ feed: "s-k0" }] }),
  );
  await app.add("Block 1", { Name: "Galley", "One-way length": 4 });
  await expect(app.button("Galley")).toContainText("10 A · 4 m");
});

test("two solar chargers keep their numbers, one is marked off, and the one without panels is asked for them", async ({
  app,
}) => {
  await app.open(
    planOf({
      chargers: [
        { type: "solar", lengthOneWayM: 1 },
        { array: {}, enabled: false, lengthOneWayM: 1 },
      ],
    }),
  );
  await app.tab("Chargers");
  await expect(app.button("Solar MPPT 1")).toContainText("80 Ah a day");
  await expect(app.button("Solar MPPT 2").first()).toContainText(
    "Switched off",
  );
  await app.shows("Solar MPPT 2, from the panels", "4 mm², Not needed");
  await app.tab("Summary");
  await expect(app.button("Solar MPPT 2")).toHaveCount(0);
  await app.tap("Solar MPPT 1, from the panels");
  await expect(app.text("Edit charger")).toBeVisible();
});

test("the surveyed boat's rows show what must change, and a replaced part reads as new", async ({
  app,
}) => {
  await app.open(SURVEYED_BOAT);
  await app.shows("Cabin lights", "14 AWG, 30 A, 1.2%");
  await expect(app.button("Cabin lights")).toContainText("Replace with 5 A");
  await app.shows("Heater", "16 AWG, 25 A, 8.8%");
  await expect(app.button("Heater")).toContainText("Replace with 10 AWG");
  await app.shows("Bilge pump", "14 AWG, None");
  await expect(app.button("Bilge pump")).toContainText("Fit 5 A");
  await expect(app.button("Radio")).toHaveAccessibleName(/OK.*installed/);
  await app.tab("Summary");
  await app.tap("Replace the fuse: 5 A");
  await app.tab("Loads");
  await expect(app.button("Cabin lights")).toHaveAccessibleName(
    /OK, Wire 14 AWG, Fuse 5 A new/,
  );
});

test("a van that is marked as built shows what a new load overloads, and Undo makes it a plan again", async ({
  app,
}) => {
  await openExample(app);
  await app.tab("Summary");
  await app.tap("Mark as built");
  await expect(app.text("For 13 cables")).toBeVisible();
  await app.confirm("Mark as built");
  await expect(app.text("Marked as built")).toBeVisible();
  await expect(app.button("Mark as built")).toHaveCount(0);
  await expect(app.answer()).toContainText("0 errors0 warnings");
  expect(await app.stored("batteries")).toMatchObject([{ owned: true }]);

  await app.tap("Undo");
  await expect(app.button("Mark as built")).toBeVisible();
  expect(await app.stored("batteries")).toMatchObject([{ owned: false }]);

  await app.tap("Mark as built");
  await app.confirm("Mark as built");
  await app.tab("Loads");
  await app.addLoad({ Name: "Oven", Current: 20, "One-way length": 1 });
  await expect(app.button("Fuse block")).toHaveAccessibleName(
    /Error.*Wire 6 mm², Fuse 30 A.*Replace with 16 mm² · 60 A/,
  );
  await expect(app.button("Oven")).not.toContainText("installed");
  await expect(app.button("Oven")).toHaveAccessibleName(/Cable 14$/);
});

test("one lamp is not offered Mark as built, and a size that reads 'at least' cannot be marked", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{ amps: 1 }] }));
  await app.tab("Summary");
  await expect(app.button("Parts list")).toBeVisible();
  await expect(app.button("Mark as built")).toHaveCount(0);

  await app.open(planOf({ loads: [{}, {}] }));
  await app.tab("Summary");
  await app.tap("Mark as built");
  await expect(app.text("“Main cable” has no final size yet")).toBeVisible();
  await app.confirm("Open it");
  await app.fill({ "One-way length": 1 });
  await app.save();
  expect((await app.stored("systems"))[0].main.ownFuseA ?? null).toBeNull();
  await app.tap("Mark as built");
  await expect(app.text("For 3 cables")).toBeVisible();
});
