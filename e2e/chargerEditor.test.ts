import { components } from "../catalog";
import en from "../i18n/en.json";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const SOLAR = { type: "solar", outputA: 100, lengthOneWayM: 1 };
const PANEL = { Pmax: 250, Voc: 37, Isc: 8.8 };
const form = (app) => app.page.getByRole("main").last();
const storedCharger = async (app) => (await app.stored("chargers"))[0];

async function openPanels(app, charger = {}) {
  await app.open(planOf({ chargers: [{ ...SOLAR, ...charger }] }));
  await app.tab("Chargers");
  await app.tap("Solar");
  await app.tap("Panels and their cable");
}

async function pick(app, { maker, name }) {
  await app.tap("More");
  await app.tap("Charger from the library");
  await app.field("Search").fill(name);
  await app.tap(`${en.library.pick}: ${maker} ${name}`);
}

test("four 37 V panels in series reach 175 V on a 150 V controller, and its fix rearranges them", async ({
  app,
}) => {
  await openPanels(app);
  await app.fill({
    ...PANEL,
    "In series": 4,
    "In parallel": 1,
    "Controller’s max.": 150,
    "Panel cable length": 5,
  });
  await expect(form(app)).toContainText(/When cold175 Vlimit 150\sV.*Error/);
  await expect(app.answer()).toContainText("can destroy the controller");
  await expect(app.field("Panel power")).toHaveCount(0);
  await app.tap("Wire them 2 in series, 2 in parallel");
  await expect(app.field("In parallel")).toHaveValue("2");
  await expect(form(app)).not.toContainText("Error");

  await app.fill({ "In series": 1, "In parallel": 4 });
  await expect(form(app)).toContainText("String fuses4 × 15 A");
  await app.button(/Why\?/).last().click();
  await expect(app.page.getByRole("dialog")).toContainText(
    "Voltage on a cold morning44 V",
  );
  await app.confirm("Close");
  await app.button("Check the wire you have").last().click();
  await expect(app.field("Installed fuse")).toHaveCount(0);
  await app.save();
  expect(await storedCharger(app)).toMatchObject({
    panelW: 1000,
    array: { series: 1, strings: 4, ownWire: expect.stringContaining("mm²") },
  });
});

test("a half-filled array is refused at its first gap, until the panels are removed", async ({
  app,
}) => {
  await openPanels(app, { panelW: 400 });
  await app.fill({ ...PANEL, "In series": 2, "Controller’s max.": 150 });
  await expect(app.text("Enter a value.")).toHaveCount(0);
  await app.tap("Save");
  await expect(app.field("In parallel")).toBeFocused();
  await expect(app.field("Voc")).toHaveValue("37");
  await app.tap("Remove the panels");
  await app.save();
  const { panelW, array } = await storedCharger(app);
  expect([panelW, array ?? null]).toEqual([400, null]);
});

for (const [fields, field, cause] of [
  [{ Pmax: 500 }, "Pmax", /cannot give more than Voc × Isc, which is 326\sW/],
  [{ Pmax: 100 }, "Pmax", /at least half of Voc × Isc/],
  [{ Voc: 8.8, Isc: 37 }, "Isc", /swapped/],
  [{ "In series": 48, "In parallel": 48 }, "In parallel", /100000\sW at most/],
])
  test(`a 250 W panel's form with ${JSON.stringify(fields)} is refused with the cause`, async ({
    app,
  }) => {
    await openPanels(app, {
      array: { unitW: 250, vocV: 37, iscA: 8.8, series: 1, strings: 1 },
    });
    await app.fill(fields);
    await app.tap("Save");
    await expect(app.field(field)).toBeFocused();
    await expect(app.text(cause)).toBeVisible();
    await expect(app.answer()).toContainText(/day–/i);
  });

test("a library controller fills in its own limit, which alone makes no array", async ({
  app,
}) => {
  await openPanels(app);
  await pick(
    app,
    components.find(({ maxInputV }) => maxInputV === 75),
  );
  await expect(app.field("Controller’s max.")).toHaveValue("75");
  await app.save();
  expect((await storedCharger(app)).array ?? null).toBeNull();
});

test("the Orion XS brings its 60 A fuses, and takes them away on a 24 V starter battery", async ({
  app,
}) => {
  const orion = components.find(({ name }) => /Orion XS 12/.test(name));
  await app.open(planOf());
  await app.tab("Chargers");
  await app.tap("Add charger");
  await pick(app, orion);
  await app.fill({ "One-way length": 1, "Supply length": 3 });
  await expect(form(app)).toContainText(
    /Starter battery12\sV24\sVWire16 mm².*Fuse60 A/,
  );
  await app.save();
  expect(await storedCharger(app)).toMatchObject({
    componentId: orion.id,
    makerFuseA: 60,
    supply: { makerFuseA: 60 },
  });

  await app.tap("DC-DC");
  await app.choose("24 V");
  await expect(app.text(/so it is detached/)).toBeVisible();
  await app.save();
  const { componentId, makerFuseA, supply } = await storedCharger(app);
  expect([componentId, makerFuseA, supply.makerFuseA].filter(Boolean)).toEqual(
    [],
  );
});

test("an alternator on LiFePO4 warns until it is said to be limited", async ({
  app,
}) => {
  await app.open(
    planOf({ batteries: [{ chemistry: "lifepo4", unitAh: 200 }] }),
  );
  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("Alternator");
  await app.fill({ "Output current": 80 });
  await expect(app.answer()).toContainText(
    /Wireat least.*can burn out.*Enter the length/,
  );
  await app.toggle("Limited by a regulator");
  await expect(app.answer()).not.toContainText("can burn out");
  await app.save();
  expect(await storedCharger(app)).toMatchObject({ limited: true });
});

test("a new charger's form fits a 390 × 844 phone, with no length made up", async ({
  app,
}) => {
  await app.open(planOf());
  await app.tab("Chargers");
  await app.tap("Add charger");
  await expect(app.field("One-way length")).toHaveValue("");
  await expect(app.button("More")).toBeInViewport({ ratio: 1 });
});
