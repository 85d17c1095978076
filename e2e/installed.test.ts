import { SURVEYED_BOAT } from "../testing/installations";
import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const LAMP = { name: "Lamp", amps: 1.5, lengthOneWayM: 8 };
const ERROR = /Error/;

async function openLamp(app, lamp = {}, rest = {}) {
  await app.open(planOf({ loads: [{ ...LAMP, ...lamp }], ...rest }));
  await app.tap("Lamp");
}

const storedLamp = async (app) => (await app.stored("loads"))[0];

test("one tap confirms the answer as installed, and one goes back to the app's choice", async ({
  app,
}) => {
  await openLamp(app);
  await expect(app.field("Installed fuse")).toHaveCount(0);
  await app.tap("Check the wire you have");
  await expect(app.field("Installed fuse")).toHaveValue("2");
  await expect(app.field("Installed fuse")).toBeInViewport();
  await expect(app.answer()).toContainText(/Wire1\.5 mm².*fuse up to 10\sA/);
  await app.save();
  expect(await storedLamp(app)).toMatchObject({
    ownWire: "1.5 mm²",
    ownFuseA: 2,
  });

  await app.tap("Lamp");
  await app.tap("Back to the app’s choice");
  await app.save();
  const { ownWire, ownFuseA, installed, insulation } = await storedLamp(app);
  expect([ownWire, ownFuseA, installed, insulation].filter(Boolean)).toEqual(
    [],
  );
});

test("a typed 25 A fuse leaves the 1.5 mm² wire as it is, and is the part at fault", async ({
  app,
}) => {
  await openLamp(app);
  await app.tap("Check the wire you have");
  await app.fill({ "Installed fuse": 25 });
  await expect(app.answer()).toContainText(
    /Wire1\.5 mm².*Fuse25 ANeeds 2\sA.*Error.*too large for this wire/,
  );
  await app.fill({ "Installed fuse": "8 A" });
  await expect(app.answer()).toContainText(/Fuse8 AAdvised: 2\sA/);
  await expect(app.answer()).not.toContainText(ERROR);
  await app.tap("Larger fuse");
  await expect(app.field("Installed fuse")).toHaveValue("10");
});

test("the fuse steps down to None, and 0.5 can still be typed", async ({
  app,
}) => {
  await openLamp(app);
  await app.tap("Check the wire you have");
  await app.button("Smaller fuse").dblclick();
  await expect(app.field("Installed fuse")).toHaveValue("None");
  await expect(app.answer()).toContainText(/FuseNoneNeeds 2\sA.*Error/);
  await app.field("Installed fuse").click();
  await app.page.keyboard.type("0.5");
  await expect(app.answer()).toContainText("Fuse0.5 A");
});

test("a fuse that is no number is refused, and the wire is kept", async ({
  app,
}) => {
  await openLamp(app, { ownWire: "4 mm²", ownFuseA: 5 });
  await app.fill({ "Installed fuse": "5 V" });
  await app.tap("Save");
  await expect(app.field("Installed fuse")).toBeFocused();
  await expect(app.text("This field is in A")).toBeVisible();
  await expect(
    app.page.getByRole("group", { name: "Installed wire" }),
  ).toContainText("4 mm²");
  expect(await storedLamp(app)).toMatchObject({ ownFuseA: 5 });
});

test("an own wire with no fuse stays to buy while it is stepped", async ({
  app,
}) => {
  await openLamp(app, { ownWire: "2.5 mm²" });
  await app.tap("Thicker wire");
  await expect(
    app.page.getByRole("group", { name: "Wire, to buy" }),
  ).toContainText("4 mm²");
  await app.save();
  const { ownWire, ownFuseA, installed } = await storedLamp(app);
  expect([ownWire, ownFuseA, installed].filter(Boolean)).toEqual(["4 mm²"]);
});

test("one 100 A fuse on two 10 mm² cables is an error, and 50 A on each is not", async ({
  app,
}) => {
  await openLamp(app, {
    amps: 60,
    lengthOneWayM: 1,
    routing: "open",
    ownWire: "10 mm²",
    ownFuseA: 100,
  });
  await app.choose("2");
  await expect(app.answer()).toContainText(
    /Fuse100 A.*too large for this wire/,
  );
  await app.choose("One on each");
  await expect(app.answer()).toContainText(
    /2\s×\s100\sA.*too large for this wire/,
  );
  await app.fill({ "Installed fuse on each cable": 50 });
  await expect(app.answer()).not.toContainText(ERROR);
  await app.save();
  expect(await storedLamp(app)).toMatchObject({
    ownFuseA: 50,
    fusePerCable: true,
  });
});

test("a main fuse on lithium is known to stop a short circuit only once that is entered for it", async ({
  app,
}) => {
  await app.open(
    planOf({
      system: { main: { lengthOneWayM: 4 } },
      loads: [{ amps: 30 }],
      batteries: [{ chemistry: "lifepo4", unitAh: 300 }],
    }),
  );
  const doubt = "may not stop a short circuit";
  await app.tap("Main fuse");
  await app.tap("Check the wire you have");
  await expect(app.field("Short circuit")).toHaveValue("");
  await expect(app.answer()).toContainText(doubt);
  await app.fill({ "Short circuit": "20 kA" });
  await expect(app.answer()).not.toContainText(doubt);
  await app.tap("Larger fuse");
  await expect(app.field("Short circuit")).toHaveValue("");
  await expect(app.answer()).toContainText(doubt);
});

test("a maker's least wire raises the answer, in either table, and can be removed", async ({
  app,
}) => {
  await openLamp(app);
  await app.tap("More");
  for (let step = 0; step < 3; step++)
    await app.tap("Maker’s least wire: Thicker wire");
  await expect(app.answer()).toContainText(/Wire4 mm².*least wire/);
  await app.tap("Maker’s least wire: AWG sizes");
  await expect(app.button("More")).toContainText(/least wire 12\sAWG/);
  await app.tap("Maker’s least wire: Remove");
  await expect(app.answer()).toContainText("Wire1.5 mm²");
});

async function enterParts(app, { ownWire, ownFuseA }) {
  await app.tap("Check the wire you have");
  const wire = app.page.getByRole("group", { name: "Installed wire" });
  const gaugeOf = (text) => Number(/(\d+) AWG/.exec(text)[1]);
  for (let gap; (gap = gaugeOf(await wire.textContent()) - gaugeOf(ownWire));)
    await app.tap(gap > 0 ? "Thicker wire" : "Thinner wire");
  if (ownFuseA === 0) await app.tap("None");
  else await app.fill({ "Installed fuse": ownFuseA });
}

test("the surveyed boat, entered through the screens, shows each fault with the part to replace", async ({
  app,
}) => {
  const { system, loads } = SURVEYED_BOAT;
  await app.createSystem({ Name: system.name }, "Boat", "AWG");
  for (const load of loads) {
    await app.tap("Add load");
    await app.fill({ Name: load.name, Power: load.powerW });
    if (load.circuitType === "critical") await app.choose("Critical");
    if (load.feed === "battery") await app.choose("Battery");
    if (load.peakW)
      await app.fill({
        "Start-up power": load.peakW,
        "Maker’s fuse": load.makerFuseA,
      });
    await app.fill({ "One-way length": load.lengthOneWayM });
    await enterParts(app, load);
    await app.save();
  }
  await app.tap("Main fuse");
  await app.fill({ "One-way length": system.main.lengthOneWayM });
  await app.choose("Open air");
  await enterParts(app, system.main);
  await app.save();

  const found = {
    "Main fuse": /Wire4 AWG.*FuseNoneNeeds.*no fuse/,
    "Cabin lights":
      /Wire14 AWG(?!Needs).*Fuse30 ANeeds 5\sA.*too large for this wire/,
    Heater: /Wire16 AWGNeeds.*Fuse25 A(?!Needs)(?!.*good to).*overheat/,
    "Navigation lights": /Wire16 AWGNeeds.*Fuse5 A(?!Needs).*Warning/,
    Fridge: /Wire10 AWG(?!Needs).*Fuse25 ANeeds 15\sA.*Error/,
    Radio: /Wire14 AWG(?!.*Needs).*Fuse5 A.*This is the wire you have/,
    "Bilge pump": /Wire14 AWG(?!Needs).*FuseNoneNeeds.*no fuse/,
  };
  for (const [name, answer] of Object.entries(found)) {
    await app.tap(name);
    await expect(app.answer()).toContainText(answer);
    await app.tap("Close");
  }
});
