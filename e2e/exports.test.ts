import de from "../i18n/de.json";
import { oddPlan, REFITTED_BOAT, TRUCK } from "../testing/documentPlans";
import { BOAT } from "../testing/installations";
import { crowdedPlan, planOf } from "../testing/plans";
import { expect, test } from "./app";
import { exportPdf, exportPng, findClashes } from "./documents";

test("check 8: in AWG every gauge is an AWG label, in the exported parts list too", async ({
  app,
  page,
}) => {
  await app.open(planOf({ loads: [{}, { amps: 2 }] }));
  await app.tap("Edit system");
  await app.choose("AWG");
  await app.save();
  await app.shows("Load 1", "10 AWG");
  await app.shows("Load 2", "16 AWG");
  await expect(page.getByRole("main")).not.toContainText("mm²");

  await app.tab("Summary");
  await app.tap("Parts list");
  const { text } = await exportPdf(app, "Export PDF: Parts list");
  for (const size of ["10 AWG", "16 AWG"])
    expect(text).toContain(
      `Wire ${size} · 75 °C · 5.5 m red, 5.5 m black 11 m`,
    );
  expect(text).not.toMatch(/\d mm²/);
});

test("check 9: offline, a system is created and exported, and Buy says it needs a connection", async ({
  app,
  page,
  context,
}) => {
  await expect(app.text("No systems yet")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await app.createSystem({ Name: "Cabin" });
  await app.addLoad({ Current: 10, "One-way length": 5 });
  await app.tab("Summary");
  await app.tap("Wiring diagram");
  const { text, pages } = await exportPdf(app, "Export PDF");
  expect(pages).toHaveLength(1);
  for (const part of [
    "Cabin",
    String(new Date().getFullYear()),
    "15 A 6 mm² · 5 m",
    "2. Load 1",
    "No battery added yet",
    "Stranded copper",
    "These results are guidance",
  ]) {
    expect(text).toContain(part);
  }
  await app.tap("Back");
  await app.tap("Component library");
  await app.tap("Buy");
  await expect(app.text("Links need a connection")).toBeVisible();
  expect(context.pages()).toHaveLength(1);
  await expect(app.button("Open anyway")).toBeVisible();
});

test("100 loads with long names, in German: nothing overlaps, is cut off or is lost", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open(crowdedPlan(), { language: "de" });
  await app.tab(de.overview.tabs.summary);
  for (const kind of ["diagram", "parts"]) {
    await app.tap(de.documents[kind]);
    await expect(page.locator("svg text").first()).toBeVisible();
    expect(await page.evaluate(findClashes)).toEqual([]);

    const { html, pages, text, clashes } = await exportPdf(
      app,
      de.documents.exportPdf,
    );
    expect(clashes).toEqual([]);
    expect(pages.length).toBeGreaterThan(1);
    expect(pages).toHaveLength(html.match(/<svg/g).length);
    expect(text).toContain(de.documents.notSized);
    if (kind === "diagram")
      for (let number = 1; number <= 102; number++)
        expect(text).toContain(` ${number}. `);

    const png = await exportPng(app, de.documents.exportPng);
    expect(Math.max(png.width, png.height)).toBeLessThanOrEqual(4096);
    expect(png.inkShare).toBeGreaterThan(0.01);
    await app.tap(de.common.back);
  }
});

test("the boat's exports can be built and shopped from, and each page has the disclaimer", async ({
  app,
}) => {
  await app.open(BOAT);
  await app.tab("Summary");
  for (const [kind, ...wanted] of [
    [
      "Wiring diagram",
      "String fuses · 3 × 175 A",
      "Feeder · 4 AWG · 10 ft",
      "Isolator ≥ 250 A",
    ],
    [
      "Parts list",
      "16 AWG · 105 °C · 132 ft red, 132 ft yellow 264 ft For: 3. Tricolour · 4. Anchor light",
      "Negative bar at the bank ≥ 350 A",
    ],
  ]) {
    await app.tap(kind);
    const { text, pages, clashes } = await exportPdf(
      app,
      `Export PDF: ${kind}`,
    );
    await app.tap("Back");
    expect(clashes).toEqual([]);
    for (const part of wanted) expect(text).toContain(part);
    for (const page of pages)
      expect(page).toContain("These results are guidance");
  }
});

test("after an Arabic name, the power's figure stands next to its unit", async ({
  app,
  page,
}) => {
  await app.open(oddPlan());
  await app.tab("Summary");
  const { html, clashes } = await exportPdf(app, "Export PDF");
  expect(clashes).toEqual([]);
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const gap = await paper
    .locator("text", { hasText: /1200 W$/ })
    .evaluate((line) => {
      const unit = line.textContent.length - 1;
      return line.getExtentOfChar(unit).x - line.getExtentOfChar(unit - 2).x;
    });
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(12);
});

test("markup in a name stays text in the preview, the PDF and the file name", async ({
  app,
  page,
}) => {
  const name = '<b>&"</svg>';
  await app.open(
    planOf({ system: { name: `../a/${name}` }, loads: [{ name }] }),
  );
  await app.tab("Summary");
  await app.tap("Wiring diagram");
  await expect(
    page.locator("svg text", { hasText: `2. ${name}` }),
  ).toBeVisible();
  expect((await exportPdf(app, "Export PDF")).text).toContain(`2. ${name}`);
  expect((await exportPng(app, "Export PNG")).name).toBe(
    "a b svg - Wiring diagram.png",
  );
});

test("an empty system still exports, on A4, saying what is missing", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tab("Summary");
  const { text, bytes } = await exportPdf(app, "Export PDF");
  expect(text.match(/No loads added yet/g)).toHaveLength(2);
  expect(text.match(/No battery added yet/g)).toHaveLength(2);
  expect(bytes.toString("latin1")).toMatch(
    /MediaBox \[0 0 59[45][\d.]* 84[12]/,
  );
});

test("the Summary's one export has the note, the screens' figures, the diagram and the lists", async ({
  app,
  page,
}) => {
  await app.open({
    ...TRUCK,
    system: { ...TRUCK.system, note: "For <b>A. Jansen</b>" },
  });
  await app.tab("Summary");
  await expect(page.getByRole("button", { name: /^Export/ })).toHaveCount(1);
  const { pages, text, clashes, html } = await exportPdf(app, "Export PDF");
  expect(clashes).toEqual([]);
  expect(pages).toHaveLength(html.match(/<svg/g).length);
  const first = pages[0].replace(/\s+/g, " ");
  expect(first).toContain("For <b>A. Jansen</b>");
  for (const figure of [
    "2224 Wh",
    "119 A",
    "232 Ah",
    "1.7 days",
    "Parked: The bank holds",
  ]) {
    await expect(page.getByRole("main")).toContainText(figure);
    expect(first).toContain(figure);
  }
  expect(text).toMatch(
    /Wiring diagram.*14\. USB sockets.*Parts list.*gPV fuse.*Cable list.*14 Living area USB sockets/,
  );
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test("the refitted boat's list buys a main cable, and keeps the radio's wire, with nothing overlapping at 320", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open(REFITTED_BOAT);
  await app.tab("Summary");
  await app.tap("Parts list");
  await expect(page.locator("svg text", { hasText: "To buy" })).toBeVisible();
  expect(await page.evaluate(findClashes)).toEqual([]);
  const { text, clashes } = await exportPdf(app, "Export PDF");
  expect(clashes).toEqual([]);
  expect(text).toMatch(
    /To buy.*1\. Main cable \(replaces 4 AWG\).*Already there.*14 AWG .* 6\. Radio/,
  );
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });

  test("the day comes before the month", async ({ app }) => {
    await app.open(planOf());
    await app.tab("Summary");
    expect((await exportPdf(app, "Export PDF")).text).toMatch(
      /· \d+ [A-Z][a-z]+ \d{4}/,
    );
  });
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("the paper is Letter", async ({ app }) => {
    await app.tap("Open an example");
    await app.tab("Summary");
    const { bytes, pages, html } = await exportPdf(app, "Export PDF");
    expect(bytes.toString("latin1")).toContain("MediaBox [0 0 612 792]");
    expect(pages).toHaveLength(html.match(/<svg/g).length);
  });
});
