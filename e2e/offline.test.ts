import {
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { serve } from "../scripts/serve";
import { writeServiceWorker } from "../scripts/serviceWorker";
import { drive, expect, test as journey } from "./app";

/** A copy of the build on a server of its own, which a journey can update or stop. */
const test = journey.extend({
  site: async ({ browserName: _browserName }, provide, { outputDir }) => {
    const folder = path.join(outputDir, "site");
    cpSync("dist/web", folder, { recursive: true });
    const server = await serve(folder, 0);
    const stop = () => server.close().closeAllConnections();
    await provide({
      folder,
      stop,
      url: `http://127.0.0.1:${server.address().port}`,
    });
    stop();
  },
});
test.use({ serviceWorkers: "allow" });

const isKept = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

/** Gives every script a new name, as a new build does, and takes the old ones off the server. */
async function publishNewVersion(folder) {
  const scripts = path.join(folder, "_expo/static/js/web");
  const renamed = (text) => text.replace(/-([0-9a-f]{32})\.js/g, "-$1-new.js");
  const files = readdirSync(scripts).map((name) => path.join(scripts, name));
  for (const file of [...files, path.join(folder, "index.html")]) {
    const text = renamed(readFileSync(file, "utf8"));
    writeFileSync(
      file,
      text.replace(
        /"(No systems yet|Add system|Update the app)"/g,
        '"The new version"',
      ),
    );
    renameSync(file, renamed(file));
  }
  await writeServiceWorker(folder);
}

test("after one visit the app opens with no network, with its data, fonts and every language", async ({
  page,
  context,
  site,
}) => {
  const app = drive(page);
  const requests = [];
  context.on("request", (request) => requests.push(request.url()));
  await page.goto(site.url);
  await app.createSystem({ Name: "Cabin" });
  await isKept(page);
  site.stop();
  await context.setOffline(true);

  await page.goto(`${site.url}/?from=home-screen`);
  await app.tap("Cabin");
  await app.tap("Add load");
  await app.fill({ Current: 10, "One-way length": 5 });
  await expect(app.answer()).toContainText("6 mm²");
  await app.save();
  await page.reload();
  await expect(app.button("Cabin")).toContainText("1 load");
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.fonts].map(({ family, status }) => `${family} ${status}`),
      ),
    )
    .toEqual(["Montserrat-Medium loaded", "Montserrat-Bold loaded"]);

  await app.tap("Settings");
  for (const [language, title] of Object.entries({
    Deutsch: "Einstellungen",
    Español: "Ajustes",
    Français: "Réglages",
    Nederlands: "Instellingen",
  })) {
    await app.choose(language);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
  }
  await page.reload();
  await expect(app.button("Instellingen")).toBeVisible();
  expect(requests.filter((url) => !url.startsWith(site.url))).toEqual([]);
});

test("a new version leaves an open page working, and takes over at the next start", async ({
  page,
  context,
  site,
}) => {
  const app = drive(page);
  await page.goto(site.url);
  await isKept(page);
  await publishNewVersion(site.folder);

  await page.evaluate(async () =>
    (await navigator.serviceWorker.ready).update(),
  );
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting?.state,
      ),
    )
    .toBe("installed");
  site.stop();
  // A reload needs the old version's files again, and the server has none of them.
  await page.reload();
  await expect(app.text("No systems yet")).toBeVisible();
  await app.tap("Settings");
  await app.choose("Deutsch");
  await expect(app.text(/^Einstellungen$/)).toBeVisible();
  await app.choose("English");
  await expect(app.text(/^Settings$/)).toBeVisible();
  await page.close();

  // The browser takes a moment to notice that the old version's last page has gone.
  await expect(async () => {
    const next = await context.newPage();
    try {
      await next.goto(site.url);
      await expect(next.getByText("The new version")).toBeVisible({
        timeout: 3000,
      });
      await drive(next).createSystem({ Name: "Cabin" });
    } finally {
      await next.close();
    }
  }).toPass();
});

test("a newer build is offered on the systems list, and its button brings it with the data kept", async ({
  page,
  context,
  site,
}) => {
  const [app, other] = [drive(page), drive(await context.newPage())];
  await page.goto(site.url);
  await app.createSystem({ Name: "Cabin" });
  await app.tap("Back");
  await isKept(page);
  await expect(app.button("Update now")).toHaveCount(0);
  await publishNewVersion(site.folder);

  // The browser looks for a new worker when a page opens.
  await other.page.goto(site.url);
  await expect(other.button("Update now")).toBeVisible();
  await expect(other.button("Add system")).toBeVisible();
  site.stop();
  for (const tab of [app, other]) {
    await tab.tap("Update now");
    await expect(tab.button("The new version")).toBeVisible();
    await expect(tab.button("Cabin")).toBeVisible();
    await expect(tab.button("Update now")).toHaveCount(0);
  }
});

test("data of a newer version locks the app, and its button fetches the build that no page has seen yet", async ({
  page,
  site,
}) => {
  const app = drive(page);
  await page.goto(site.url);
  await isKept(page);
  await page.evaluate(() =>
    localStorage.setItem("wiring.systems", '{"version":99,"records":[]}'),
  );
  await page.reload();
  await expect(app.text("Update the app")).toBeVisible();

  await publishNewVersion(site.folder);
  await app.tap("Update now");
  await expect(app.text("The new version")).toBeVisible();
});

test("the browser can put the app on a home screen, and is asked to keep the first system", async ({
  page,
  context,
  site,
}) => {
  await page.addInitScript(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => ++window.timesAsked < 0;
  });
  await page.goto(site.url);
  await isKept(page);
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe("standalone");
  expect(icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(["192x192", "512x512"]),
  );
  for (const { src, sizes } of icons) {
    const size = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(
        await (await fetch(url)).blob(),
      );
      return `${width}x${height}`;
    }, src);
    expect(size).toBe(sizes);
  }

  expect(await page.evaluate("timesAsked")).toBe(0);
  await drive(page).createSystem();
  expect(await page.evaluate("timesAsked")).toBe(1);
});
