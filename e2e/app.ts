import { test as base, expect } from "@playwright/test";
import { serve } from "../scripts/serve";
import { FORMAT_VERSION } from "../store/persistence/format";
import { recordsIn } from "../testing/storedRecords";

export { expect };

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&");
const startsWith = (text) =>
  text instanceof RegExp
    ? text
    : new RegExp(`^${escaped(text).replace(/\s/g, "\\s")}`);

/** Runs in the page. Scrolls an element's list by a screen, and from its end to its top. */
function scrollOn(element) {
  let list = element;
  while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
  const next = list.scrollTop + list.clientHeight;
  list.scrollTop = next < list.scrollHeight - 1 ? next : 0;
}

/** The app as a user meets it: controls by their role and by how their name starts. */
export function drive(page) {
  const control = (role) => (name) =>
    page.getByRole(role, { name: startsWith(name) });
  /** Opens More for a control that waits under it. */
  async function reach(target) {
    const more = page.getByRole("button", { name: /^More/, expanded: false });
    await target.or(more).first().waitFor();
    if ((await target.count()) === 0) await more.first().click();
    return target;
  }
  const app = {
    page,
    button: control("button"),
    field: control("textbox"),
    text: (text) => page.getByText(text).filter({ visible: true }),
    answer: () => page.getByTestId("answer").filter({ visible: true }),
    tap: (name) => app.button(name).first().click(),
    choose: async (name) => (await reach(control("radio")(name))).click(),
    toggle: (name) => control("switch")(name).click(),
    tab: (name) => control("tab")(name).click(),
    confirm: (name) =>
      page
        .getByRole("dialog")
        .getByRole("button", { name, exact: true })
        .click(),

    /** A list draws only the rows near the screen, so this scrolls until the row is there. */
    async row(name) {
      const row = app.button(name).first();
      const drawn = page.getByTestId("figure").filter({ visible: true }).last();
      await expect(async () => {
        await drawn.waitFor();
        if ((await row.count()) === 0) await drawn.evaluate(scrollOn);
        await expect(row).toBeAttached({ timeout: 300 });
      }).toPass({ timeout: 15_000, intervals: [0] });
      return row;
    },
    /** A run's row shows these figures, from the start of "4 mm², 15 A, 2.2%". */
    async shows(name, figures) {
      const cells = (await app.row(name)).getByTestId("figure");
      await expect
        .poll(() =>
          cells.evaluateAll((all) =>
            all
              .flatMap((cell) => cell.firstChild?.textContent ?? [])
              .join(", "),
          ),
        )
        .toMatch(startsWith(figures));
    },
    async fill(fields) {
      for (const [name, value] of Object.entries(fields))
        await (await reach(app.field(name))).fill(String(value));
    },
    async save() {
      await app.tap("Save");
      await expect(app.button("Save")).toHaveCount(0);
    },
    async createSystem(fields = {}, ...choices) {
      await app.tap(/^(Create|Add system)/);
      for (const choice of choices) await app.choose(choice);
      await app.fill(fields);
      await app.save();
    },
    async add(button, fields, ...choices) {
      await app.tap(button);
      for (const choice of choices) await app.choose(choice);
      await app.fill(fields);
      await app.save();
    },
    addLoad: (fields, ...choices) => app.add("Add load", fields, ...choices),

    /** Puts plans into storage and restarts. */
    async seed(plans, settings) {
      await page.evaluate(
        (entries) =>
          entries.forEach(([key, text]) => localStorage.setItem(key, text)),
        storedAs(plans, settings),
      );
      await page.reload();
    },
    async open(plan, settings) {
      await app.seed([plan], settings);
      await app.tap(plan.system.name);
    },
    stored: async (name) =>
      recordsIn(
        name,
        await page.evaluate(
          (key) => localStorage.getItem(key),
          `wiring.${name}`,
        ),
      ),
  };
  return app;
}

function storedAs(plans, settings) {
  const collections = {
    systems: plans.map((plan) => plan.system),
    ...Object.fromEntries(
      ["loads", "batteries", "chargers"].map((name) => [
        name,
        plans.flatMap((plan) => plan[name]),
      ]),
    ),
    settings: settings
      ? [
          {
            language: "device",
            defaultStandard: "metric",
            defaultDropPct: 3,
            lengthUnit: "m",
            ...settings,
          },
        ]
      : [],
  };
  return Object.entries(collections).map(([name, records]) => [
    `wiring.${name}`,
    JSON.stringify({ version: FORMAT_VERSION, records }),
  ]);
}

/** Every journey starts from a fresh install, and fails on a console error or a request to another origin. */
export const test = base.extend({
  origin: [
    async ({ browserName: _browserName }, provide) => {
      const server = await serve("dist/web", 0);
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: "worker" },
  ],
  faults: async ({ context, origin }, provide) => {
    const faults = [];
    context.on(
      "console",
      (message) => message.type() === "error" && faults.push(message.text()),
    );
    context.on("weberror", (error) => faults.push(String(error.error())));
    await context.route(
      (url) => url.protocol.startsWith("http") && url.origin !== origin,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(faults);
    expect(faults).toEqual([]);
  },
  app: async ({ page, origin, faults: _faults }, provide) => {
    await page.goto(origin);
    await provide(drive(page));
  },
});
