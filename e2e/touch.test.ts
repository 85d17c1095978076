import { planOf } from "../testing/plans";
import { expect, test } from "./app";

test.use({ hasTouch: true, isMobile: true });

const plan = planOf({
  system: { autonomyDays: 2 },
  loads: [{ amps: 5, hoursPerDay: 5 }],
});

/** Touches as the browser gets them from a screen, so that it decides itself what scrolls. */
async function finger(page, pauseSeconds = 0) {
  const session = await page.context().newCDPSession(page);
  let seconds = Date.now() / 1000;
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: (seconds += 0.03),
    });
  return async function touch({ x, y }, across = 0, down = 0) {
    seconds += pauseSeconds;
    await send("touchStart", [{ x, y }]);
    for (let step = 1; step <= 10 && (across || down); step++)
      await send("touchMove", [
        { x: x + (across * step) / 10, y: y + (down * step) / 10 },
      ]);
    await send("touchEnd", []);
  };
}

async function pointOn(target, share = 0.5) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width * share, y: y + height / 2 };
}

test.describe("on the autonomy slider", () => {
  const sliderOn = (page) => page.getByTestId("slider:Autonomy");
  const storedDays = async (app) =>
    (await app.stored("systems"))[0].autonomyDays;

  test.beforeEach(async ({ app, page }) => {
    await app.open(plan);
    await app.tab("Batteries");
    await sliderOn(page).scrollIntoViewIfNeeded();
  });

  for (const [place, share] of [
    ["track", 0.8],
    ["thumb", 0.07],
  ])
    test(`a scroll that starts on its ${place} moves the page and no value`, async ({
      app,
      page,
    }) => {
      const start = await pointOn(sliderOn(page), share);
      await (
        await finger(page)
      )(start, 25, -150);
      await expect
        .poll(async () => (await pointOn(sliderOn(page))).y)
        .toBeLessThan(start.y - 50);
      await expect(app.field("Autonomy")).toHaveValue("2");
      expect(await storedDays(app)).toBe(2);
    });

  test("a slide to the end stores 30 days", async ({ app, page }) => {
    await (
      await finger(page)
    )(await pointOn(sliderOn(page), 0.07), 340, 10);
    await expect.poll(() => storedDays(app)).toBe(30);
  });

  test("a tap on its end stores 30 days", async ({ app, page }) => {
    await (
      await finger(page)
    )(await pointOn(sliderOn(page), 0.99));
    await expect.poll(() => storedDays(app)).toBe(30);
  });
});

for (const [pauseSeconds, errors] of [
  [0.1, 0],
  [0.6, 2],
])
  test(`a second tap on Add load after ${pauseSeconds} s makes the new form show ${errors} errors`, async ({
    app,
    page,
  }) => {
    await app.open(plan);
    const touch = await finger(page, pauseSeconds);
    const footer = await pointOn(app.button("Add load"));
    await touch(footer);
    await expect(app.button("Save")).toBeVisible();
    await touch(footer);
    await app.fill({ Name: "Pump" });
    await expect(app.text("Enter a value.")).toHaveCount(errors);
  });

test("the browser's Back ends a question with its page", async ({
  app,
  page,
}) => {
  await app.open(plan);
  await app.tap("Edit");
  await app.tap("Delete");
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(app.button("Add load")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await app.stored("systems")).toHaveLength(1);
});

test("other units are converted, shown and stored", async ({ app }) => {
  await app.open(planOf());
  await app.tap("Add load");
  await app.fill({
    Current: "500 mA",
    "One-way length": `12'6"`,
    Hours: "1:30",
  });
  for (const reading of ["= 0.5 A", "= 3.81 m", "= 1.5 h"])
    await expect(app.text(reading)).toBeVisible();
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { powerW: 6, lengthOneWayM: 3.81, hoursPerDay: 1.5 },
  ]);
});

test("a new load at the end of a long list scrolls into view", async ({
  app,
}) => {
  await app.open(planOf({ loads: Array(30).fill({ amps: 1 }) }));
  await app.addLoad({ Name: "Horn", Current: 5, "One-way length": 3 });
  await expect(app.button("Horn")).toBeInViewport({ ratio: 1 });
});

test("a double click on Duplicate makes one copy and leaves its form alone", async ({
  app,
}) => {
  await app.open(plan);
  await app.tap("Load 1");
  await app.button("Duplicate").dblclick();
  await expect(app.field("Name")).toHaveValue("Load 1 (2)");
  expect(await app.stored("loads")).toHaveLength(2);
});
