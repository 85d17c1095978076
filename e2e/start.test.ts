import { readdirSync, readFileSync } from "node:fs";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

test("the app is one script, without the phones' animation library", () => {
  const folder = "dist/web/_expo/static/js/web";
  const scripts = readdirSync(folder);
  expect(scripts).toHaveLength(1);
  const code = readFileSync(`${folder}/${scripts[0]}`, "utf8");
  expect(code.includes("__reanimated")).toBe(false);
});

test("with the network off after the first screen, every screen and language still opens", async ({
  app,
  page,
  context,
}) => {
  await expect(app.text("No systems yet")).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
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

  test("the app starts in German, and follows the browser to French", async ({
    app,
    page,
  }) => {
    await expect(app.button("Einstellungen")).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "de");
    await page.evaluate(() => {
      Object.defineProperty(navigator, "languages", { value: ["it", "fr-CH"] });
      dispatchEvent(new Event("languagechange"));
    });
    await expect(app.button("Réglages")).toBeVisible();
  });
});
