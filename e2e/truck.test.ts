import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const PROBLEM = /Error|Warning/;

async function changeVoltage(app, voltage, answer) {
  await app.tap("Edit system");
  await app.choose(voltage);
  await app.tap("Save");
  if (answer) await app.confirm(answer);
  await expect(app.button("Save")).toHaveCount(0);
}

test("a 24 V truck keeps its 12 V radio's 5 A and 3 m through a change of kind and of voltage", async ({
  app,
}) => {
  await app.createSystem({ Name: "Truck" }, "24 V");
  await app.add(
    "Add fuse block",
    { Name: "Orion", "Output current": 20, "One-way length": 2 },
    "DC-DC converter",
  );
  await app.tap("Add load");
  await app.choose("Orion");
  await app.fill({ Name: "CB", Current: 5, "One-way length": 3 });
  await app.choose("Inverter");
  await expect(app.field("AC rating")).toHaveValue("60");
  await app.choose("DC load");
  await expect(app.field("Current at 12 V")).toHaveValue("5");
  await app.save();

  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("Solar");
  await app.fill({
    "Output current": 30,
    "Full-sun hours": 4,
    "One-way length": 1,
  });
  await app.tap("Panels and their cable");
  await app.fill({
    Pmax: 250,
    Voc: 37,
    Isc: 8.8,
    "In series": 2,
    "In parallel": 1,
    "Controller’s max.": 100,
    "Panel cable length": 5,
  });
  await expect(app.answer()).not.toContainText(PROBLEM);
  await app.save();

  await changeVoltage(app, "48 V");
  await app.tap("Solar");
  await expect(app.answer()).toContainText("Error");
  await app.tap("Close");
  expect(await app.stored("loads")).toMatchObject([
    { powerW: 60, currentA: 5, madeForV: 12, lengthOneWayM: 3 },
  ]);
});

test("a checked fuse on 48 V is in doubt until its owner vouches for it, and again once it is another", async ({
  app,
}) => {
  await app.open(planOf({ system: { voltage: 48 }, loads: [{ amps: 3 }] }));
  await app.tap("Load 1");
  await app.tap("Check the wire you have");
  await expect(app.answer()).toContainText("may be unsafe at this voltage");
  await app.tap("It is rated for 58 V");
  await expect(app.answer()).not.toContainText(PROBLEM);
  await app.tap("Larger fuse");
  await app.tap("Replace the fuse");
  await expect(app.answer()).not.toContainText(PROBLEM);
  await expect(app.field("Installed fuse")).toHaveValue("");
});

test("a blade fuse on a 20 A charger warns, and its fix gives a bolt-down one", async ({
  app,
}) => {
  const fuseComponentId = "blue-ato-atc-fuse-10-a";
  await app.open(planOf({ chargers: [{ outputA: 20, fuseComponentId }] }));
  await app.tab("Chargers");
  await app.tap("Shore");
  await expect(app.text("is a blade fuse")).toBeVisible();
  await app.button(/MIDI/).first().click();
  await expect(app.answer()).toContainText(/Fuse30 AMIDI/);
  await expect(app.answer()).not.toContainText(PROBLEM);
});

test("10 kA that were entered at 12 V are in doubt at 24 V, until they are entered again", async ({
  app,
}) => {
  const doubt = "may not stop a short circuit";
  await app.open(
    planOf({
      system: { main: { lengthOneWayM: 1, ownWire: "25 mm²", ownFuseA: 60 } },
      loads: [{ amps: 10 }],
      batteries: [1, 2].map((seriesCount) => ({
        seriesCount,
        shortCircuitA: 8000,
      })),
    }),
  );
  await app.tap("Main fuse");
  await app.fill({ "Short circuit": "10 kA" });
  await expect(app.answer()).not.toContainText(doubt);
  await app.save();
  await changeVoltage(app, "24 V");
  await app.tap("Main fuse");
  await expect(app.answer()).toContainText(doubt);
  await app.fill({ "Short circuit": "15 kA" });
  await expect(app.answer()).not.toContainText(doubt);
});
