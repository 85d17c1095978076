import en from "../i18n/en.json";
import fr from "../i18n/fr.json";
import nl from "../i18n/nl.json";
import { expect, test } from "./app";
import { exportPdf } from "./documents";
import { tour } from "./tour";

const textsOf = (words) =>
  typeof words === "string" ? [words] : Object.values(words).flatMap(textsOf);

test("check 11: in Dutch every screen and export is Dutch, and the numbers keep their values", async ({
  app,
  page,
}) => {
  await app.tap("Settings");
  await app.choose("Nederlands");
  await expect(app.text(nl.settings.privacy)).toBeVisible();
  await app.tap(nl.common.back);

  const dutch = textsOf(nl).join("\n");
  const english = textsOf(en).filter(
    (text) => text.includes(" ") && !dutch.includes(text),
  );
  await tour(app, nl, async (screen) => {
    const shown = await page.locator("body").ariaSnapshot();
    expect(
      english.filter((text) => shown.includes(text)),
      screen,
    ).toEqual([]);
  });

  await app.tap(nl.example.system);
  await expect(app.button(nl.example.fridge)).toContainText(
    /10,4\sA.*4 mm².*15 A.*2,2%/,
  );
  await app.tab(nl.overview.tabs.summary);
  for (const kind of ["diagram", "parts"]) {
    await app.tap(nl.documents[kind]);
    const { text } = await exportPdf(
      app,
      `${nl.documents.exportPdf}: ${nl.documents[kind]}`,
    );
    expect(text).toContain(nl.app.disclaimer);
    expect(text).toContain("1,5 mm²");
    expect(english.filter((words) => text.includes(words))).toEqual([]);
    await app.tap(nl.common.back);
  }
});

test.describe("on a French device", () => {
  test.use({ locale: "fr-CA" });

  test("the app follows it", async ({ app, page }) => {
    await expect(app.text(fr.systems.emptyTitle)).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "fr");
  });
});
