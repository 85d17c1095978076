import { AxeBuilder } from "@axe-core/playwright";
import de from "../i18n/de.json";
import en from "../i18n/en.json";
import fr from "../i18n/fr.json";
import { expect, test } from "./app";
import { tour } from "./tour";

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no violation on any screen, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, en, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`,
          ),
          screen,
        )
        .toEqual([]);
    });
  });
}

/** Runs in the page: text that leaves the window or its parent's box, and controls under 44 points. */
function findCutOff() {
  const cutOff = [];
  for (const text of document.querySelectorAll("div[dir], h1, h2")) {
    if (
      !text.checkVisibility() ||
      text.children.length > 0 ||
      !text.textContent
    )
      continue;
    const parent = text.parentElement.getBoundingClientRect();
    // Word by word, because the space at the end of a line may hang over the edge.
    const isOutside = ({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(text.firstChild, index);
      range.setEnd(text.firstChild, index + word.length);
      const box = range.getBoundingClientRect();
      return (
        box.left < -1 ||
        box.right > Math.min(innerWidth, parent.right) + 1 ||
        box.bottom > parent.bottom + 3
      );
    };
    if ([...text.firstChild.textContent.matchAll(/\S+/g)].some(isOutside))
      cutOff.push(text.textContent);
  }
  for (const control of document.querySelectorAll(
    "button, input, [role=radio], [role=tab], [role=switch]",
  )) {
    const { width, height, right } = control.getBoundingClientRect();
    if (right > innerWidth) cutOff.push(`Outside: ${control.ariaLabel}`);
    if (control.checkVisibility() && Math.min(width, height) < 43.5)
      cutOff.push(`Small: ${control.ariaLabel ?? control.textContent}`);
  }
  return cutOff;
}

/** Runs in the page. A browser has no text-size setting for this app, so every rule's type is doubled as a phone would. */
function doubleText() {
  window.doubled ??= new WeakSet();
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ])) {
    if (!style || window.doubled.has(style)) continue;
    window.doubled.add(style);
    for (const property of ["fontSize", "lineHeight"]) {
      if (style[property].endsWith("px"))
        style[property] = `${2 * parseFloat(style[property])}px`;
    }
  }
}

for (const [language, words, isDoubled] of [
  ["de", de, false],
  ["fr", fr, false],
  ["en", en, true],
  ["de", de, true],
]) {
  test(`nothing is cut off at 320 wide in ${language}${isDoubled ? " with text at 200%" : ""}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.seed([], { language });
    await tour(app, words, async (screen) => {
      if (isDoubled) await page.evaluate(doubleText);
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${language}-${isDoubled ? 200 : 100}-${screen}.png`,
        });
      expect.soft(await page.evaluate(findCutOff), screen).toEqual([]);
    });
  });
}

test("the keyboard alone reaches every screen, sizes a load and exports", async ({
  app,
  page,
}) => {
  async function press(control, key) {
    await control.waitFor();
    for (
      let tabs = 0;
      !(await control.evaluate(
        (element) => element === document.activeElement,
      ));
      tabs++
    ) {
      expect(tabs).toBeLessThan(80);
      await page.keyboard.press("Tab");
    }
    if (key) await page.keyboard.press(key);
  }
  const role = (kind, name) => page.getByRole(kind, { name }).first();
  const keyboard = Object.assign(app, {
    tap: (name) => press(app.button(name).first(), "Enter"),
    tab: (name) => press(role("tab", name), "Space"),
    choose: (name) => press(role("radio", name), "Space"),
    toggle: (name) => press(role("switch", name), "Space"),
    confirm: (name) =>
      press(
        page.getByRole("dialog").getByRole("button", { name, exact: true }),
        "Enter",
      ),
    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) {
        await press(app.field(name), "Control+a");
        await page.keyboard.type(String(value));
      }
    },
  });

  await tour(keyboard, en, async () => {});
  await keyboard.createSystem({ "Drop limit": 5 }, "24 V");
  await keyboard.tap("Add load");
  await keyboard.fill({ Current: 10 });
  await page.keyboard.press("Enter");
  await expect(app.field("Power")).toBeFocused();
  await keyboard.fill({ "One-way length": 5 });
  await keyboard.tap("More");
  await keyboard.toggle("Engine space");
  await expect(app.answer()).toContainText("Wire4 mm²");
  await keyboard.save();
  await keyboard.tab("Summary");
  await keyboard.tap("Wiring diagram");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    keyboard.tap("Export PNG"),
  ]);
  expect(download.suggestedFilename()).toBe("System 2 - Wiring diagram.png");
});
