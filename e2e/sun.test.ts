import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const LITHIUM = { chemistry: "lifepo4", unitVoltage: 12.8, dodPct: 80 };
const vanOf = (fields = {}) =>
  planOf({
    loads: [
      { name: "Fridge", powerW: 45, hoursPerDay: 24, dutyPct: 35 },
      { name: "Laptop", powerW: 60, hoursPerDay: 4 },
    ],
    batteries: [{ ...LITHIUM, parallelCount: 2 }],
    ...fields,
  });
const SPAIN = /^Southern Spain.* · Summer/;
const GERMANY = /^Britain, Germany.* · Winter/;

/** The headline, the Chargers tab and the Summary. It ends on the planner. */
async function expectEverywhere(app, ...verdicts) {
  for (const tab of ["Chargers", "Summary", "Batteries"]) {
    await app.tab(tab);
    for (const verdict of verdicts)
      await expect(app.answer().first()).toContainText(verdict);
  }
}

test("a new solar charger is not saved without hours, and 400 W give 15 Ah in a British winter", async ({
  app,
}) => {
  await app.open(vanOf());
  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("Solar");
  await app.fill({
    "Output current": 30,
    "Panel power": 400,
    "One-way length": 1,
  });
  await expect(app.field("Full-sun hours")).toHaveValue("");
  await app.tap("Save");
  await expect(app.field("Full-sun hours")).toHaveAttribute(
    "aria-invalid",
    "true",
  );
  await app.choose(GERMANY);
  await expect(app.answer()).toContainText("15 Ah");
  await app.save();
  expect(await app.stored("chargers")).toMatchObject([
    { hoursPerDay: 0.6, otherHoursPerDay: null },
  ]);
});

test("a van for a Spanish summer and a German winter: each piece of advice ends the deficit on every screen", async ({
  app,
  page,
}) => {
  await app.open(
    vanOf({
      system: { dayNames: ["Summer", "Winter"] },
      chargers: [{ type: "dcdc", outputA: 30, hoursPerDay: 0.5 }],
    }),
  );
  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("Solar");
  await app.fill({
    "Output current": 15,
    "Panel power": 200,
    "One-way length": 1,
  });
  await app.choose(SPAIN);
  await app.tap("Save");
  await expect(app.field("Winter: Full-sun")).toHaveAttribute(
    "aria-invalid",
    "true",
  );
  await app.choose(GERMANY);
  await app.save();

  const short = "Winter: The bank runs too low on day 6";
  await expectEverywhere(app, "Summer: The bank holds", short);
  await expect(page.getByRole("radio", { name: "Winter" })).toBeChecked();
  await expect(app.text(short)).toHaveCount(2);

  await app.tap(/^Winter: Raise “Solar MPPT” to 1250.W.*85.A.*too fast/);
  await expect(app.text("Winter: The bank holds")).toHaveCount(2);
  await expectEverywhere(
    app,
    "Summer: The bank holds",
    "Winter: The bank holds",
  );
  await app.tab("Chargers");
  await expect(app.text(/^Charging is too fast/)).toBeVisible();
  await app.tap("Undo");

  await app.choose("Summer");
  await app.tab("Summary");
  await app.text("Charge deficit").click();
  await expect(page.getByRole("radio", { name: "Winter" })).toBeChecked();
  await app.tap("Winter: Run “DC-DC” 1.9 h");
  await expectEverywhere(app, "Winter: The bank holds");
  await app.tab("Summary");
  await expect(app.answer()).toContainText(/Refill · Winter1[0-4] days/);
  await expect(app.answer()).toContainText("0 warnings");
});

test("a bank that needs weeks to refill only just holds on every screen, until it has the advised panels", async ({
  app,
}) => {
  await app.open(
    vanOf({ chargers: [{ type: "solar", outputA: 20, panelW: 220 }] }),
  );
  await expectEverywhere(app, "The bank only just holds");
  await app.tap("Raise “Solar MPPT” to 250 W");
  await expectEverywhere(app, "The bank holds");
});

test("naming a boat's days summer and winter offers to fill both from one row", async ({
  app,
}) => {
  await app.open(
    vanOf({ system: { vesselType: "boat" }, chargers: [{ type: "solar" }] }),
  );
  await app.tab("Batteries");
  await app.tap("Conditions");
  await app.tap("Add a second kind of day");
  await app.tap("Call them “Summer” and “Winter”");
  await app.tap("Southern France");
  await app.save();
  expect(await app.stored("chargers")).toMatchObject([
    { hoursPerDay: 5.3, otherHoursPerDay: 1.2 },
  ]);
});

test("a new winter takes no sun from the summer, and is not saved without its own", async ({
  app,
}) => {
  await app.tap("Open an example");
  await app.tab("Batteries");
  await app.tap("Conditions");
  await app.tap("Add a second kind of day");
  const winter = app.field("Solar MPPT · 30 A · Winter");
  await expect(winter).toHaveValue("");
  await expect(winter).toHaveAttribute("aria-invalid", "false");
  await expect(app.answer()).toContainText(/Winter.*used, 30\sAh charged/);

  await app.tap("Save");
  await expect(winter).toHaveAttribute("aria-invalid", "true");
  expect(await app.stored("systems")).toMatchObject([{ dayNames: null }]);

  await app.tap("Britain");
  await app.save();
  expect((await app.stored("chargers"))[0]).toMatchObject({
    hoursPerDay: 4.7,
    otherHoursPerDay: 0.6,
  });
});

test("“Koffiezetapparaat” stays on one line of the hours table at 360 points", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 800 });
  await app.open(
    vanOf({
      system: { dayNames: ["A", "B"] },
      loads: [{ name: "Koffiezetapparaat" }],
    }),
  );
  await app.tab("Batteries");
  await app.tap("Edit the hours");
  const box = await app
    .text(/^Koffiezetapparaat$/)
    .last()
    .boundingBox();
  expect(box.height).toBeLessThan(30);
});
