import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const feedsIn = async (app) =>
  (await app.stored("loads")).map(({ feed }) => feed);

test("several loads move to a new block at once, and back to the bus when it is deleted", async ({
  app,
  page,
}) => {
  await app.open(
    planOf({ loads: [{ amps: 2 }, { amps: 4 }, { amps: 60, name: "Oven" }] }),
  );
  await app.tap("Add fuse block");
  await app.fill({ Name: "Galley", "One-way length": 3 });
  await app.tap("Save");
  await app.tap("Tick all small loads");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([
    /^Load 1/,
    /^Load 2/,
  ]);
  await app.save();
  await app.shows("Galley", "2.5 mm², 7.5 A");
  const [{ blocks }] = await app.stored("systems");
  expect(await feedsIn(app)).toEqual([blocks[0].id, blocks[0].id, "bus"]);

  await app.tap("Galley");
  await app.tap("Delete fuse block");
  await expect(app.text("Its 2 cables move to: Bus")).toBeVisible();
  await app.confirm("Delete");
  await expect(app.button("Load 1")).toBeVisible();
  await expect(app.button("Galley")).toHaveCount(0);
  expect(await feedsIn(app)).toEqual(["bus", "bus", "bus"]);
});

test("a size with no length reads 'at least', and the Summary leads to its editor", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.shows("Main fuse and cable", "at least 2.5 mm²");
  await app.tab("Summary");
  await expect(app.text("Lengths still missing")).toBeVisible();
  await app.add("Main cable", { "One-way length": 3 });
  await expect(app.text("Lengths still missing")).toHaveCount(0);
  await app.tab("Loads");
  await app.shows("Main fuse and cable", "4 mm²");
});

test("a fix on the Summary is stored at once, and Undo takes it back", async ({
  app,
}) => {
  await app.open(
    planOf({ loads: [{ amps: 220, lengthOneWayM: 10, feed: "battery" }] }),
  );
  await app.tab("Summary");
  await app.tap(/^Split into 2 cables: 2 × 120\smm², 2 × 150\sA/);
  await expect(app.answer()).toContainText("0 errors");
  expect(await app.stored("loads")).toMatchObject([{ cables: 2 }]);
  await app.tap("Undo");
  await expect(app.answer()).toContainText("1 error");
  expect(await app.stored("loads")).toMatchObject([{ cables: 1 }]);
});

test("the 13th block and the 21st charger are refused with the reason", async ({
  app,
}) => {
  await app.open(
    planOf({
      system: { blocks: Array(12).fill({}) },
      chargers: Array(20).fill({ outputA: 1 }),
    }),
  );
  await app.tap("Add fuse block");
  await expect(app.text("12 fuse blocks at most")).toBeVisible();
  await app.tab("Chargers");
  await app.tap("Add charger");
  await expect(app.text("20 chargers at most")).toBeVisible();
});

test("of a hundred loads under 50 are drawn, and though the browser is never idle the keyboard reaches each and a new one scrolls into view", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 0));
  await app.open(planOf({ loads: Array(99).fill({ amps: 1 }) }));
  await app.addLoad({ Name: "Newest", Current: 1, "One-way length": 2 });
  await expect(app.button("Newest")).toBeInViewport({ ratio: 1 });
  expect(await app.button(/^Load \d/).count()).toBeLessThan(50);

  await app.tab("Summary");
  await app.tab("Loads");
  await app.button("Load 1,").focus();
  for (let number = 2; number <= 99; number++) {
    await expect(app.button(`Load ${number},`)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(app.button(`Load ${number},`)).toBeFocused();
  }
});

test("nineteen loads are all drawn though the browser is never idle", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 0));
  await app.open(planOf({ loads: Array(19).fill({ amps: 1 }) }));
  await expect(app.button(/^Load \d/)).toHaveCount(19);
});

test("a load far down a long list stays in its place when it is edited", async ({
  app,
  page,
}) => {
  await app.open(planOf({ loads: Array(100).fill({ amps: 1 }) }));
  await app.button("Load 5,").hover();
  await page.mouse.wheel(0, 3000);
  const row = app.button("Load 60,");
  await row.hover();
  const { y } = await row.boundingBox();
  await app.add("Load 60,", { Current: 2 });
  await expect(row).toContainText("2 A ·");
  expect((await row.boundingBox()).y).toBeCloseTo(y, 0);
});
