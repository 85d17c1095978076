import { CAMPER } from "../testing/installations";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const feedsOnOffer = (app) =>
  app.page.getByRole("radiogroup", { name: "Connected to" }).getByRole("radio");

const NESTED = {
  main: { lengthOneWayM: 1 },
  blocks: [
    { name: "Aft", lengthOneWayM: 6 },
    { name: "Galley", feed: "s-k0", lengthOneWayM: 2 },
  ],
};
const PUMP = { name: "Pump", amps: 10, lengthOneWayM: 1, feed: "s-k0" };

test("10 A at 1 m grows by its 6 m feeder on the bus, and going back restores it", async ({
  app,
}) => {
  await app.open(planOf({ system: NESTED, loads: [PUMP] }));
  await app.tap("Pump");
  const length = app.field("One-way length");
  await app.choose("Bus");
  await expect(length).toHaveValue("7");
  await expect(app.answer()).toContainText("Wire10 mm²");
  await expect(app.text(/grew by 6\sm to 7\sm/)).toBeVisible();
  await app.choose("Battery");
  await expect(length).toHaveValue("8");
  await app.choose("Aft");
  await expect(length).toHaveValue("1");
  await expect(app.text(/grew by/)).toHaveCount(0);

  await app.choose("Bus");
  await length.fill("4");
  await expect(app.text(/grew by/)).toHaveCount(0);
  await app.choose("Battery");
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { feed: "battery", lengthOneWayM: 4 },
  ]);
});

test("a new load's 4 m stay 4 m, whichever feed is chosen after them", async ({
  app,
}) => {
  await app.open(planOf({ system: NESTED }));
  await app.tap("Add load");
  await app.fill({ Current: 2, "One-way length": 4 });
  for (const feed of ["Bus", "Aft", "Battery"]) {
    await app.choose(feed);
    await expect(app.field("One-way length")).toHaveValue("4");
  }
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { feed: "battery", lengthOneWayM: 4 },
  ]);
});

test("a charger that becomes an alternator grows by the main cable that it leaves", async ({
  app,
}) => {
  await app.open(planOf({ system: NESTED, chargers: [{ lengthOneWayM: 2 }] }));
  await app.tab("Chargers");
  await app.tap("Shore");
  await app.choose("Alternator");
  await expect(app.field("One-way length")).toHaveValue("3");
  await expect(app.text(/grew by 1\sm/)).toBeVisible();
  await app.choose("Shore");
  await expect(app.field("One-way length")).toHaveValue("2");
});

test("a block is offered no block behind it, and its deletion says how its cables grow", async ({
  app,
}) => {
  await app.open(planOf({ system: NESTED, loads: [PUMP] }));
  await app.tap("Galley");
  await expect(feedsOnOffer(app)).toHaveText(["Bus", "Aft", "Battery"]);
  await app.tap("Close");
  await app.tap("Aft");
  await expect(feedsOnOffer(app)).toHaveText(["Bus", "Battery"]);
  await app.tap("Delete fuse block");
  await expect(
    app.text(/2 cables move to: Bus\. Each gets 6\sm longer/),
  ).toBeVisible();
  await app.confirm("Delete");
  await app.shows("Pump", "10 mm²");
});

test("“Choose its loads” goes by the feed on screen", async ({ app }) => {
  await app.open(planOf({ system: NESTED, loads: [PUMP] }));
  await app.tap("Aft");
  await app.choose("Battery");
  await app.tap("Choose its loads");
  const pump = app.page.getByRole("checkbox", { name: "Pump" });
  await pump.click();
  await expect(pump).toContainText(/goes to: Battery\s· 7\sm longer/);
  await app.save();
  expect(await app.stored("loads")).toMatchObject([
    { feed: "battery", lengthOneWayM: 8 },
  ]);
});

const INVERTER = { name: "Inverter", kind: "inverter", powerW: 1000 };
const USB = { name: "USB", powerW: 165, lengthOneWayM: 1.5 };

test("a new converter takes no inverter, and gets 20 A for 165 W at 12 V", async ({
  app,
}) => {
  await app.open(planOf({ system: { voltage: 48 }, loads: [USB, INVERTER] }));
  await app.tap("Add fuse block");
  await app.choose("DC-DC converter");
  await expect(app.field("Name")).toHaveValue("Converter 1");
  await app.tap("Save");
  await expect(app.page.getByRole("checkbox")).toHaveCount(1);
  await app.page.getByRole("checkbox").click();
  await expect(app.text(/follows its loads: 20\sA/)).toBeVisible();
  await app.save();
  expect(await app.stored("systems")).toMatchObject([
    { blocks: [{ converter: { outputV: 12, outputA: 20, idleW: 1 } }] },
  ]);

  await app.tap("Converter 1");
  await app.choose("Fuse block");
  await app.save();
  await app.tap("USB");
  await expect(app.answer()).toContainText("Made for another voltage");
});

test("a block that feeds an inverter neither becomes a converter nor goes behind one", async ({
  app,
}) => {
  const blocks = [{ name: "Aft" }, { converter: { outputV: 12, outputA: 30 } }];
  await app.open(
    planOf({
      system: { voltage: 48, blocks },
      loads: [{ ...INVERTER, feed: "s-k0" }],
    }),
  );
  await app.tap("Aft");
  await expect(feedsOnOffer(app)).toHaveText(["Bus", "Battery"]);
  await expect(app.page.getByRole("radio", { name: "DC-DC" })).toHaveCount(0);
});

test("the 48 V camper, entered through the screens, shows every wire and fuse", async ({
  app,
}) => {
  await app.tap("Create");
  await app.fill({ Name: CAMPER.system.name });
  for (const choice of ["48 V", "RV", "AWG"]) await app.choose(choice);
  await app.tap("More");
  await app.choose("Marine");
  await app.save();

  await app.add(
    "Add fuse block",
    { Name: "Converter", "Output current": 30, "One-way length": 1 },
    "DC-DC converter",
  );
  await app.add(
    "Add fuse block",
    { Name: "12 V panel", "One-way length": 1 },
    "Converter",
  );

  for (const load of CAMPER.loads) {
    const isInverter = load.kind === "inverter";
    await app.tap("Add load");
    await app.fill({ Name: load.name });
    if (isInverter) await app.choose("Inverter");
    if (load.kind === "appliance") await app.choose("Mains appliance");
    if (load.kind === "dc") await app.choose("12 V panel");
    const fields = {
      [isInverter ? "AC rating" : "Power"]: load.powerW,
      "Idle draw": load.idleW,
      "One-way length": load.kind !== "appliance" && load.lengthOneWayM,
      "Hours per day": load.hoursPerDay,
      "Duty cycle": load.dutyPct < 100 && load.dutyPct,
      "Start-up power": load.peakW,
      "Maker’s fuse": load.makerFuseA,
    };
    await app.fill(
      Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
    );
    const least = app.page.getByRole("group", { name: "Maker’s least wire" });
    while (
      load.leastWire &&
      !(await least.textContent()).includes(`wire${load.leastWire}`)
    )
      await app.tap("Maker’s least wire: Thicker wire");
    await app.save();
  }
  await app.tap("Main fuse");
  await app.fill({ "One-way length": 0.6 });
  await app.save();

  await app.tab("Batteries");
  await app.add("Add battery", {
    "Voltage per unit": 51.2,
    "Capacity per unit": 100,
    "In series": 1,
    "In parallel": 3,
    "Discharge limit": 100,
  });

  await app.tab("Chargers");
  await app.tap("Add charger");
  await app.choose("Solar");
  await app.fill({
    "Output current": 45,
    "Full-sun hours": 5.3,
    "One-way length": 1,
  });
  await app.tap("Panels and their cable");
  await app.fill({
    Pmax: 175,
    Voc: 23.9,
    Isc: 9.5,
    "Max. series fuse": 15,
    "In series": 4,
    "In parallel": 1,
    "Controller’s max.": 145,
    "Coldest morning": -40,
    "Panel cable length": 4,
  });
  await expect(app.page.getByRole("main").last()).toContainText(
    /When cold121 Vlimit 145\sV/,
  );
  await app.save();
  await app.shows("Solar MPPT", "6 AWG, 60 A, 0.2%");
  await app.shows("Solar MPPT, from the panels", "12 AWG");

  await app.tab("Loads");
  for (const [name, figures] of Object.entries({
    "Main fuse": "1 AWG, 125 A, 0.1%",
    Converter: "14 AWG, 15 A, 0.3%",
    "12 V panel": "8 AWG, 40 A, 1%",
    Inverter: "1 AWG, 125 A, 0.1%",
    "USB outlet": "12 AWG, 20 A, 1.8%",
    Starlink: "14 AWG, 10 A, 2.1%",
    Fridge: "10 AWG, 15 A, 2%",
  }))
    await app.shows(name, figures);
  await app.tap("USB outlet");
  await expect(app.answer()).toContainText("2.8% from the converter");
  await app.tap("Close");
  await app.tab("Summary");
  await expect(app.answer()).toContainText(
    /2119 Wh.*67\.8 A.*111 Ah.*0 errors/,
  );
});
