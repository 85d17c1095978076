import { readFileSync } from "node:fs";
import { planOf } from "../testing/plans";
import { drive, expect, test } from "./app";

const SCREENS = "**/laterScreens-*.js";
const GERMAN = "**/de-*.js";
const refuse = (route) => route.abort();

test("the first download is one script, without the later screens or the other languages", () => {
  const page = readFileSync("dist/web/index.html", "utf8");
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)];
  expect(scripts).toHaveLength(1);
  const code = readFileSync(`dist/web${scripts[0][1]}`, "utf8");
  const holds = (text) => code.includes(text);
  expect(
    [
      "SystemsScreen",
      "LoadEditorScreen",
      "Einstellungen",
      "__reanimated",
    ].filter(holds),
  ).toEqual(["SystemsScreen"]);
});

test("a screen whose code does not arrive says so, can be left, and opens on another try", async ({
  page,
  origin,
}) => {
  const app = drive(page);
  await page.route(SCREENS, refuse);
  await page.goto(origin);
  await app.tap("Settings");
  await expect(app.text("This screen needs a connection once")).toBeVisible();
  await app.tap("Back");
  await app.tap("Open an example");
  await app.tap("Try again");
  await expect(app.text("This screen needs a connection once")).toBeVisible();

  await page.unroute(SCREENS);
  await app.tap("Try again");
  await expect(app.button("Add load")).toBeVisible();
});

test("with the network off after the first screen, every screen and language still opens", async ({
  app,
  page,
  context,
}) => {
  await expect(app.text("No systems yet")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await app.tap("Settings");
  await app.choose("Nederlands");
  await expect(app.text(/^Instellingen$/)).toBeVisible();
});

test("a card is drawn once, and its first swipe already works", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.removals = 0;
    new MutationObserver((changes) => {
      for (const { removedNodes } of changes)
        for (const node of removedNodes)
          if (node.textContent.includes("Van")) window.removals++;
    }).observe(document, { childList: true, subtree: true });
  });
  await app.seed([planOf({})]);
  const { y } = await app.button("Van").boundingBox();
  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(60, y + 40, { steps: 12 });
  await page.mouse.up();
  await expect(app.button("Duplicate")).toBeInViewport();
  await page.waitForLoadState("networkidle");
  expect(await page.evaluate("removals")).toBe(0);
});

test.describe("on a German device", () => {
  test.use({ locale: "de-DE" });

  test("without its texts the app starts in English, says why, and turns German once it is online", async ({
    page,
    context,
    origin,
  }) => {
    const app = drive(page);
    await page.route(GERMAN, refuse);
    await page.goto(origin);
    await expect(app.text("No systems yet")).toBeVisible();
    await expect(app.text("Deutsch could not be loaded")).toBeVisible();

    await page.unroute(GERMAN);
    await context.setOffline(true);
    await context.setOffline(false);
    await expect(app.button("Einstellungen")).toBeVisible();
    await expect(app.text("could not be loaded")).toHaveCount(0);
    await expect(page.locator("html")).toHaveAttribute("lang", "de");
  });
});
