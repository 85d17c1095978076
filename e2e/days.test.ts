import { BOAT, VAN } from "../testing/installations";
import { expect, test } from "./app";

const withOneDay = (plan) => ({
  ...plan,
  system: { ...plan.system, dayNames: null },
  loads: plan.loads.map((load) => ({ ...load, otherHoursPerDay: null })),
});

test("the boat at anchor and under way: sailing decides the bank, and the tabs switch days together", async ({
  app,
  page,
}) => {
  await app.open(withOneDay(BOAT));
  await expect(page.getByRole("radio")).toHaveCount(0);
  await app.tab("Batteries");
  await app.tap("Conditions");
  await app.tap("Add a second kind of day");
  await app.fill({
    "Tricolour · Under way": 10,
    "Anchor light · Under way": 0,
    "Autopilot · Under way": 24,
    "VHF · Under way": 24,
  });
  await expect(app.answer()).toContainText("Recommended: 452 Ah");
  await app.save();
  await expect(app.answer()).toContainText(
    /452 Ah.*“Under way” decides the size. “At anchor” needs 258\sAh/,
  );
  await expect(app.answer()).toContainText("Under way: The bank holds");

  await app.tab("Loads");
  await expect(app.answer().first()).toContainText("1355 Wh");
  await app.choose("At anchor");
  await expect(app.answer().first()).toContainText("771 Wh");
  await app.tab("Batteries");
  await expect(page.getByRole("radio", { name: "At anchor" })).toBeChecked();
});

test("the van in summer and winter: only winter has a deficit, and its fix leaves summer alone", async ({
  app,
}) => {
  await app.open(VAN);
  await app.tab("Batteries");
  await app.tap("Conditions");
  await app.tap("Add a second kind of day");
  await app.fill({
    "Diesel heater · Summer": 0,
    "Roof fan · Winter": 0,
    "Solar MPPT · 50 A · Winter": 1,
  });
  await app.save();
  await app.tab("Summary");
  await expect(app.text(/^Winter: You use/)).toBeVisible();
  await expect(app.text(/^Summer: You use/)).toHaveCount(0);
  await expect(app.answer()).toContainText(
    /Refill · Summer\d+ days.*Refill · Winternever/,
  );

  await app.tab("Batteries");
  await app.tap("Winter: Run “DC-DC”");
  await expect(app.answer()).toContainText(
    /Summer: The bank holds.*Winter: The bank holds/,
  );
  await app.tap("Edit the hours");
  await expect(app.field("DC-DC · 50 A · Summer")).toHaveValue("1");
  await expect(app.field("DC-DC · 50 A · Winter")).toHaveValue("2.7");
});

test("bad hours and equal names are refused beside their fields, and nothing typed is lost", async ({
  app,
}) => {
  await app.open(BOAT);
  await app.tab("Batteries");
  await app.tap("Edit the hours");
  await app.fill({ "Second day": "At anchor" });
  await app.tap("Save");
  await expect(app.text("different names")).toBeVisible();
  await app.fill({
    "Second day": "Sailing",
    "VHF · Sailing": 25,
    "Fridge · Sailing": "12:30",
  });
  await app.tap("Save");
  await expect(app.text("Enter 0 to 24 h.")).toBeVisible();
  await app.fill({ "VHF · Sailing": 2 });
  await app.save();
  expect((await app.stored("loads"))[4]).toMatchObject({
    hoursPerDay: 24,
    otherHoursPerDay: 12.5,
  });
});

test("removing the second day asks first, and can be undone", async ({
  app,
}) => {
  await app.open(BOAT);
  await app.tab("Batteries");
  await app.tap("Edit the hours");
  await app.tap("Remove the second day");
  await expect(app.text("Those of “At anchor” stay")).toBeVisible();
  await app.confirm("Delete");
  await expect(app.answer()).toContainText("Recommended bank258 Ah");
  await expect(app.answer()).not.toContainText("decides");
  await app.tap("Undo");
  await expect(app.answer()).toContainText("Recommended bank452 Ah");
});
