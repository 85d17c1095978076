import { readFile } from "node:fs/promises";
import { backupText } from "../store/backup/backupText";
import { dataOfAll } from "../store/plans";
import formatOne from "../testing/fixtures/store-v1.json";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const COLLECTIONS = ["systems", "loads", "batteries", "chargers", "settings"];
const VAN = planOf({
  system: { blocks: [{}], main: { lengthOneWayM: 1 } },
  loads: [{ name: "Fridge", amps: 1, feed: "s-k0" }, { amps: 1 }],
  batteries: [{}],
  chargers: [{ lengthOneWayM: 1 }],
});
const NOTICE = "Some saved data could not be read";

const everything = (app) => Promise.all(COLLECTIONS.map(app.stored));

async function download(app, button) {
  const [file] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap(button),
  ]);
  return {
    name: file.suggestedFilename(),
    text: await readFile(await file.path(), "utf8"),
  };
}

async function pick(app, button, { name = "backup.json", text }) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap(button),
  ]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(text),
  });
}

async function restartAfter(page, edit, argument) {
  await page.evaluate(edit, argument);
  await page.reload();
}

const wipe = (page) => restartAfter(page, () => localStorage.clear());
const cutOff = (page, name, count) =>
  restartAfter(
    page,
    ([key, end]) =>
      localStorage.setItem(key, localStorage.getItem(key).slice(0, end)),
    [`wiring.${name}`, -count],
  );
const breakLoads = (page) => cutOff(page, "loads", 1);

async function shareVan(app) {
  await app.seed([VAN]);
  await app.tap("Actions for Van");
  return download(app, "Share as a file");
}

test("a format 1 store is backed up, wiped and restored with its settings", async ({
  app,
  page,
}) => {
  await restartAfter(
    page,
    (fixture) =>
      Object.entries(fixture).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      ),
    formatOne,
  );
  await app.tap("Instellingen");
  const before = await everything(app);
  const file = await download(app, "Back-up opslaan");
  expect(file.name).toMatch(/^Back-up bedrading - \d{4}-\d\d-\d\d\.json$/);

  await wipe(page);
  await pick(app, "Open a file", {
    name: "mail.txt",
    text: `\ufeff${file.text.replaceAll("\n", "\r\n")}`,
  });
  await expect(app.text("Hütte am See")).toBeVisible();
  expect((await everything(app)).flat()).toEqual([]);
  await app.tap("Import");
  await expect(app.button("Instellingen")).toBeVisible();
  await page.reload();
  await expect(app.button("Sea Otter")).toBeVisible();
  expect(await everything(app)).toEqual(before);
});

test("a shared system is skipped when identical, kept beside one that differs, or replaces it, with Undo", async ({
  app,
}) => {
  const file = await shareVan(app);
  expect(file.name).toMatch(/^Van - .*\.json$/);
  await app.tap("Settings");
  await pick(app, "Open a file", file);
  await expect(app.text("Already here")).toBeVisible();
  await app.tap("Nothing new");

  const changed = { text: file.text.replace("Fridge", "Freezer") };
  const names = async () => (await app.stored("loads")).map(({ name }) => name);
  await pick(app, "Open a file", changed);
  await app.tap("Import");
  await expect(app.button("Van (2)")).toBeVisible();
  expect(await names()).toEqual(["Fridge", "Load 2", "Freezer", "Load 2"]);
  await app.tap("Undo");
  await expect(app.button("Van (2)")).toHaveCount(0);

  await pick(app, "Open a file", changed);
  await expect(app.text("Replacing changes: Freezer")).toBeVisible();
  await app.choose("Replace it");
  await app.tap("Import");
  await expect.poll(names).toEqual(["Freezer", "Load 2"]);
  await app.tap("Undo");
  await expect.poll(() => app.stored("loads")).toEqual(VAN.loads);
});

test("each kind of bad file is refused with its cause, and nothing is stored", async ({
  app,
  page,
}) => {
  const { text } = await shareVan(app);
  const file = JSON.parse(text);
  const loads = Array.from({ length: 101 }, (_, index) => ({
    ...file.loads[0],
    id: `l${index}`,
  }));
  await wipe(page);
  let button = "Open a file";
  for (const [content, message] of [
    ['{"name":"other"}', "was not made by this app"],
    ["%PDF-1.7", "This is a PDF"],
    [text.slice(0, 300), "cut off"],
    [JSON.stringify({ ...file, version: 4 }), "newer version"],
    [
      text.replace('"powerW":12', '"powerW":-5'),
      /Load 1 · Fridge · Van.*“powerW” is -5/,
    ],
    [JSON.stringify({ ...file, loads }), /System 1 · Van.*101 loads/],
    [text.padEnd(8_000_001), "larger than 8 MB"],
  ]) {
    await pick(app, button, { text: content });
    await expect(
      page.getByRole("main").filter({ visible: true }).last(),
    ).toContainText(message);
    button = "Choose a file";
  }
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("broken loads keep a system from showing OK until a backup restores them", async ({
  app,
  page,
}) => {
  const file = await shareVan(app);
  await expect(app.button("Van")).toContainText("OK");
  await breakLoads(page);
  await expect(app.button("Van")).toContainText("Warning");
  await app.tap("Van");
  await app.addLoad({ Current: 1, "One-way length": 1 });
  await page.reload();
  await expect(app.text(NOTICE)).toBeVisible();
  await expect(app.button("Van")).toContainText("Warning");

  await pick(app, "Restore from a backup", file);
  await app.tap("Import");
  await expect(app.button("Van")).toContainText(/3 loads.*OK/);
  await expect(app.text(NOTICE)).toHaveCount(0);
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toContain("setAside");
});

test("a restore of cut-off chargers keeps the load that was added after the backup", async ({
  app,
  page,
}) => {
  const file = await shareVan(app);
  await app.tap("Van");
  await app.addLoad({ Name: "Later pump", Current: 1, "One-way length": 1 });
  await cutOff(page, "chargers", 30);
  await pick(app, "Restore from a backup", file);
  await expect(app.text(/^Puts back: Shore/)).toBeVisible();
  await expect(app.text("You changed it after this backup")).toBeVisible();
  await app.toggle("Then discard");
  await app.tap("Import");
  await expect(app.button("Van")).toContainText(/3 loads.*OK/);
  await expect(app.text(NOTICE)).toHaveCount(0);
  await expect(app.button("Undo")).toHaveCount(0);
  expect(await app.stored("chargers")).toEqual(VAN.chargers);
});

test("a later load that the backup lacks and the damage cut in half keeps the warning and its text", async ({
  app,
  page,
}) => {
  const file = await shareVan(app);
  await app.tap("Van");
  await app.addLoad({ Name: "Later pump", Current: 1, "One-way length": 1 });
  await cutOff(page, "loads", 5);
  await pick(app, "Restore from a backup", file);
  await expect(app.text("it keeps its warning")).toBeVisible();
  await app.tap("Import");
  await expect(app.button("Van")).toContainText(/2 loads.*Warning/);
  await expect(app.text(NOTICE)).toBeVisible();
  expect(
    await page.evaluate(() => Object.values(localStorage).join()),
  ).toContain("Later pump");
});

test("a backup of damaged data says so, also in its name", async ({
  app,
  page,
}) => {
  await app.seed([VAN]);
  await breakLoads(page);
  await app.tap("Settings");
  const { name } = await download(app, "Save a backup");
  expect(name).toMatch(/^Wiring backup - [\d-]{10} INCOMPLETE\.json$/);
  await expect(page.getByRole("alert")).toContainText(
    "keep your older backups",
  );
});

test("two corrected systems show their dates and rows, and one choice replaces both, also after Keep all", async ({
  app,
}) => {
  const sent = (updatedAt, loads) =>
    ["Van", "Boat"].map((name) =>
      planOf({ system: { id: name, name, createdAt: name, updatedAt }, loads }),
    );
  const first = sent("2026-03-01T12:00:00Z", [
    { name: "Fridge" },
    { name: "Fan" },
  ]);
  const second = sent("2026-03-08T12:00:00Z", [{ name: "Fridge", amps: 4 }]);
  const file = { text: backupText(dataOfAll(second), new Date()) };
  await app.seed(first);
  await pick(app, "Open a file", file);
  for (const text of [
    /Changed 1 Mar 2026/,
    /Changed 8 Mar 2026/,
    "Replacing changes: Fridge",
    "Replacing removes: Fan",
  ])
    await expect(app.text(text)).toHaveCount(2);
  await app.tap("Import");
  await expect(app.button("Boat (2)")).toBeVisible();

  await pick(app, "Open a file", file);
  await expect(app.text("You have it as “Van (2)”")).toBeVisible();
  await expect(app.button("Nothing new")).toBeVisible();
  await app.choose("Replace all");
  await app.tap("Import");
  await expect(app.text("Imported 2 systems")).toBeVisible();
  expect((await app.stored("systems")).slice(0, 2)).toEqual(
    second.map(({ system }) => system),
  );
  expect(await app.stored("loads")).toHaveLength(4);
});

test("unreadable text is saved as a file, and then discarded for good", async ({
  app,
  page,
}) => {
  await app.seed([VAN]);
  await breakLoads(page);
  const file = await download(app, "Save it as a file");
  expect(file.text).toContain('"name":"Fridge"');
  await app.confirm("Discard");
  await expect(app.text(NOTICE)).toHaveCount(0);
  await page.reload();
  await expect(app.button("Van")).toContainText("0 loads");
  await expect(app.text(NOTICE)).toHaveCount(0);
});

test("a missing batteries key is reported until the user goes on without it", async ({
  app,
  page,
}) => {
  await app.seed([VAN]);
  await restartAfter(page, () => localStorage.removeItem("wiring.batteries"));
  await expect(app.text("Entries may be missing from 1 system")).toBeVisible();
  await app.tap("Go on without it");
  await app.confirm("Go on without it");
  await expect(app.text(NOTICE)).toHaveCount(0);
});

test.describe("on a US device", () => {
  test.use({ locale: "en-US", timezoneId: "UTC" });

  test("a file's dates have the month first", async ({ app }) => {
    const system = { updatedAt: "2026-03-01T10:00:00.000Z" };
    const data = dataOfAll([planOf({ system })]);
    const text = backupText(data, new Date("2026-03-08T14:30:00.000Z"));
    await pick(app, "Open a file", { text });
    await expect(app.text(/Changed Mar 1, 2026, 10:00\sAM/)).toBeVisible();
    await expect(app.text(/Mar 8, 2026, 2:30\sPM/)).toBeVisible();
  });
});
