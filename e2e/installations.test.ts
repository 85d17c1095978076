import en from "../i18n/en.json";
import { INSTALLATIONS } from "../testing/installations";
import { expect, test } from "./app";

const given = (fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([, value]) => value !== null && value !== undefined,
    ),
  );

/** Enters a plan as its owner would, opening More only where a cable differs from what the editor starts with. */
async function enter(app, { system, loads, batteries, chargers }) {
  const length = ({ lengthOneWayM }) =>
    lengthOneWayM && `${lengthOneWayM.toFixed(4)} m`;
  const feedOf = ({ feed }) =>
    [...system.blocks, ...loads].find(({ id }) => id === feed)?.name ??
    en.feed[feed];
  const connect = (row) =>
    app.page
      .getByRole("radiogroup", { name: "Connected to" })
      .getByRole("radio", { name: feedOf(row), exact: true })
      .click();

  await app.tap("Create");
  await app.fill({ Name: system.name });
  await app.choose(`${system.voltage} V`);
  await app.choose(en.vessel[system.vesselType]);
  if (system.wireStandard === "awg")
    for (const choice of ["AWG", "Feet"]) await app.choose(choice);
  if (system.insulation === "marine") {
    await app.tap("More");
    await app.choose("Marine");
  }
  await app.save();

  for (const block of system.blocks)
    await app.add("Add fuse block", {
      Name: block.name,
      "One-way length": length(block),
    });

  for (const load of loads) {
    await app.tap("Add load");
    await app.fill({ Name: load.name });
    await app.choose(en.loadEditor.kindOption[load.kind]);
    if (load.kind === "dc" && load.feed === "battery") await connect(load);
    await app.fill(
      given({
        [load.kind === "inverter" ? "AC rating" : "Power"]: load.powerW,
        "Idle draw": load.kind === "inverter" ? load.idleW : null,
        "One-way length": length(load),
        "Hours per day": load.hoursPerDay,
        "Duty cycle": load.dutyPct < 100 ? load.dutyPct : null,
        "Start-up power": load.peakW,
        "Maker’s fuse": load.makerFuseA,
      }),
    );
    if (load.circuitType === "critical") await app.choose("Critical");
    if (load.cables > 1) await app.tap(`Split into ${load.cables} cables`);
    await app.save();
  }

  await app.tap("Main fuse and cable");
  await app.fill({ "One-way length": length(system.main) });
  if (system.main.insulation === "marine") await app.tap("Use 105 °C cable");
  await app.save();

  await app.tab("Batteries");
  for (const battery of batteries) {
    const fields = given({
      "Voltage per unit": battery.unitVoltage,
      "Capacity per unit": battery.unitAh,
      "In series": battery.seriesCount,
      "In parallel": battery.parallelCount,
      "Discharge limit": battery.maxDischargeA,
    });
    await app.add("Add battery", fields, en.chemistry[battery.chemistry]);
  }

  await app.tab("Chargers");
  for (const charger of chargers) {
    await app.tap("Add charger");
    await app.choose(en.chargerType[charger.type]);
    await app.fill(
      given({
        "Output current": charger.outputA,
        [charger.type === "solar" ? "Full-sun hours" : "Active hours"]:
          charger.hoursPerDay,
        "Panel power": charger.panelW,
        "One-way length": length(charger),
        "Supply length": charger.supply && length(charger.supply),
      }),
    );
    if (charger.lengthOneWayM === null) await connect(charger);
    await app.save();
  }
}

for (const { name, plan, expect: expected } of INSTALLATIONS) {
  test(`${name}, entered through the screens, shows every wire and fuse`, async ({
    app,
  }) => {
    await enter(app, plan);
    const shows = (card, key) => app.shows(card, expected[key]);

    for (const { type } of plan.chargers)
      for (const [cable, row] of [
        ["lead", ""],
        ["supply", ", from the starter"],
      ])
        if (expected[`${type} ${cable}`])
          await shows(en.chargerType[type] + row, `${type} ${cable}`);

    await app.tab("Loads");
    await shows("Main fuse and cable", "main");
    for (const block of plan.system.blocks)
      await shows(block.name, `${block.name} feeder`);
    for (const load of plan.loads)
      if (expected[load.name]) await shows(load.name, load.name);

    await app.tab("Summary");
    await expect(app.answer()).toContainText("0 errors");
    await expect(app.text("Between the batteries")).toBeVisible();
    // Only the panels' cable, which these plans do not describe.
    await expect(app.text("Lengths still missing")).toHaveCount(
      plan.chargers.some(({ type }) => type === "solar") ? 1 : 0,
    );
    // The boat's figure is that of its second day, which days.test.ts enters.
    if (!plan.system.dayNames)
      await expect(app.answer()).toContainText(`${expected.recommendedAh} Ah`);
  });
}
