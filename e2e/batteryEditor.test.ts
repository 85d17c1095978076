import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const LITHIUM = { chemistry: "lifepo4", unitVoltage: 12.8, dodPct: 80 };
const VICTRON = {
  ...LITHIUM,
  unitAh: 200,
  maxDischargeA: 400,
  componentId: "victron-lithium-battery-smart-12-8-v-200-ah",
};

async function openBatteries(app, fields) {
  await app.open(planOf(fields));
  await app.tab("Batteries");
}

test("four 6 V batteries in parallel on 12 V become the same four as 2 × 2", async ({
  app,
}) => {
  await openBatteries(app, {});
  await app.tap("Add battery");
  await app.choose("Flooded");
  await app.fill({ "Voltage per unit": 6, Capacity: 225, "In parallel": 4 });
  await app.tap("Use 4 batteries, as 2 strings of 2");
  await expect(app.answer()).toContainText(
    /12\sVTotal capacity450 Ah4\sbatteries/,
  );
});

test("a typed limit and depth outlast a corrected capacity, and another chemistry and back", async ({
  app,
}) => {
  await openBatteries(app, {
    loads: [{ amps: 60, hoursPerDay: 0.1, lengthOneWayM: 1 }],
  });
  await app.add("Add battery", { "Discharge limit": 50, Depth: 90 }, "LiFePO4");
  await app.tap("LiFePO4");
  await app.fill({ Capacity: 105 });
  await app.choose("AGM");
  await expect(app.field("Depth")).toHaveValue("50");
  await app.choose("LiFePO4");
  await app.save();
  expect(await app.stored("batteries")).toMatchObject([
    { ...LITHIUM, unitAh: 105, maxDischargeA: 50, dodPct: 90 },
  ]);
  await expect(app.text("The peak current is too high")).toBeVisible();
});

test("a library battery says that it needs a BMS, and edited into a smaller one loses its maker's limit", async ({
  app,
}) => {
  await openBatteries(app, {
    loads: [{ amps: 150, hoursPerDay: 0.1, lengthOneWayM: 1 }],
    batteries: [VICTRON],
  });
  await expect(app.button("Victron")).toContainText("needs an external BMS");
  await app.tab("Summary");
  await expect(app.answer()).toContainText("needs an external BMS");

  await app.tab("Batteries");
  await app.tap("Victron");
  await app.fill({ Capacity: 50 });
  await expect(app.field("Discharge limit")).toHaveValue("");
  await app.fill({ Capacity: 200 });
  await expect(app.field("Discharge limit")).toHaveValue("400");
  await app.fill({ Capacity: 50 });
  await app.save();
  await expect(app.text("The peak current is too high")).toBeVisible();
  await expect(app.button(/^LiFePO4/)).not.toContainText("BMS");
});

test("a library battery of another chemistry is warned of in its editor", async ({
  app,
}) => {
  await openBatteries(app, { batteries: [{}] });
  await app.tap("Add battery");
  await app.tap("Battery from the library");
  await app.tap(/^(Use|Choose).*LiTime 12\sV 230/);
  await expect(app.answer()).toContainText("The bank mixes chemistries");
  await expect(app.field("Discharge limit")).toHaveValue("200");
  await expect(app.field("Depth")).toHaveValue("80");
});

test("the short-circuit current is under More, which lists it and opens on its error", async ({
  app,
}) => {
  await openBatteries(app, { batteries: [{}] });
  await app.tap("AGM");
  await app.tap("More");
  await app.fill({ "Short-circuit": 0 });
  await app.tap("Save");
  await expect(app.text("Enter more than 0")).toBeVisible();
  await app.fill({ "Short-circuit": 2800 });
  await app.save();
  await app.tap("AGM");
  await expect(app.button("More")).toContainText(/2800\sA/);
});

test("deleting the last battery keeps its chemistry, and Undo brings it back", async ({
  app,
}) => {
  await openBatteries(app, { loads: [{}], batteries: [LITHIUM] });
  await app.tap("LiFePO4");
  await app.tap("Delete battery");
  await app.confirm("Delete");
  await expect(app.answer()).toContainText("LiFePO4 · must deliver 10 A");
  await app.tap("Undo");
  await expect(app.answer()).toContainText("Installed100 Ah");
});

test("the 20th battery entry scrolls into view, and a 21st is refused with the reason", async ({
  app,
}) => {
  await openBatteries(app, { batteries: Array(19).fill({}) });
  await app.add("Add battery", { Capacity: 77 });
  await expect(app.button(/^AGM 12\sV 77/)).toBeInViewport({ ratio: 1 });
  await app.tap("Add battery");
  await expect(app.text("20 battery entries at most")).toBeVisible();
  await expect(app.button("Save")).toHaveCount(0);
});

test("a battery marked as there stays so when a fix adds to it, and not when it is edited into another", async ({
  app,
}) => {
  await app.open(
    planOf({ loads: [{ amps: 2, hoursPerDay: 24 }], batteries: [{}] }),
  );
  await app.tab("Batteries");
  await app.tap("AGM 12 V 100 Ah");
  await expect(app.text("form the one house bank")).toBeVisible();
  await app.tap("More");
  await app.toggle("Already there");
  await app.save();
  await app.tap("Make it 2 batteries: 200 Ah · 1 to buy");
  await expect
    .poll(() => app.stored("batteries"))
    .toMatchObject([{ owned: true }, { owned: false }]);

  await app.tap(/Already there/);
  await app.choose("Gel");
  await expect(
    app.page.getByRole("switch", { name: "Already there" }),
  ).not.toBeChecked();
});
