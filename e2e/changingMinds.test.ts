import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const WITH_INVERTER = planOf({
  loads: [{ kind: "inverter", name: "Multi", powerW: 1000, lengthOneWayM: 1 }],
});

test("a fridge that was saved as a motor gets its own wire back as a DC load", async ({
  app,
}) => {
  await app.open(
    planOf({
      loads: [
        {
          name: "Fridge",
          powerW: 45,
          peakW: 125,
          makerFuseA: 15,
          madeForV: 12,
          lengthOneWayM: 3,
        },
      ],
    }),
  );
  const [before] = await app.stored("loads");
  await app.add("Fridge", {}, "Motor");
  await app.add("Fridge", {}, "DC load");
  await app.shows("Fridge", "4 mm²");
  expect(await app.stored("loads")).toEqual([before]);
});

test("a charger on an inverter gets a cable of its own as an alternator", async ({
  app,
}) => {
  await app.open(WITH_INVERTER);
  await app.tab("Chargers");
  await app.add("Add charger", { "Output current": 80 }, "Multi", "Alternator");
  await app.shows("Alternator", "at least 35 mm², 100 A");
});

test("deleting an inverter says where its charger goes, which then asks for a length", async ({
  app,
}) => {
  await app.open(WITH_INVERTER);
  await app.tab("Chargers");
  await app.add("Add charger", { "Output current": 70 }, "Multi");
  await app.tab("Loads");
  await app.tap("Multi");
  await app.tap("Delete load");
  await expect(app.text("moves to the bus")).toBeVisible();
  await app.confirm("Delete");
  await app.tab("Chargers");
  await app.shows("Shore", "at least");
});

test("removing the second day keeps what was just typed for the first", async ({
  app,
}) => {
  await app.open(
    planOf({
      system: { dayNames: ["Summer", "Winter"] },
      loads: [{ hoursPerDay: 6, otherHoursPerDay: 1 }],
    }),
  );
  await app.tab("Batteries");
  await app.tap("Edit the hours");
  await app.fill({ "Load 1 · Summer": 2 });
  await app.tap("Remove the second day");
  await app.confirm("Delete");
  await expect
    .poll(() => app.stored("loads"))
    .toMatchObject([{ hoursPerDay: 2, otherHoursPerDay: null }]);
});

test("a quick check at 24 V keeps its power and its amps in a 12 V system", async ({
  app,
}) => {
  await app.seed([planOf()]);
  await app.tap("Quick check");
  await app.choose("24 V");
  await app.fill({ Current: 8, "One-way length": 6 });
  await app.tap("Add to a system");
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Van/ })
    .click();
  await expect(app.field("Power")).toHaveValue("192");
  await expect(app.field("Current at 24")).toHaveValue("8");
});

test("Undo brings back a charger of a system that has more than a new one may", async ({
  app,
}) => {
  await app.open(planOf({ chargers: Array(21).fill({ outputA: 1 }) }));
  await app.tab("Chargers");
  await app.tap("Shore");
  await app.tap("Delete charger");
  await app.confirm("Delete");
  await app.tap("Undo");
  await expect(app.text("Undone")).toBeVisible();
  expect(await app.stored("chargers")).toHaveLength(21);
});

test("Undo of a bank is refused once that bank has been edited", async ({
  app,
}) => {
  await app.open(planOf({ loads: [{}] }));
  await app.tab("Batteries");
  await app.tap("Use:");
  await expect(app.button("Undo")).toBeVisible();
  await app.page.getByRole("button", { name: /12\sV · \d+\sAh/ }).click();
  await app.fill({ "In parallel": 3 });
  await app.save();
  await app.tap("Undo");
  await expect(app.text("can no longer be undone")).toBeVisible();
  expect(await app.stored("batteries")).toMatchObject([{ parallelCount: 3 }]);
});
