import { planOf } from "../testing/plans";
import { expect, test } from "./app";

const WIRE = "lapp-h07v-k-single-core-25-mm2";
const plan = planOf({
  system: { blocks: [{ id: "block", name: "Galley" }] },
  loads: [{ feed: "block" }],
  chargers: [
    {
      type: "dcdc",
      lengthOneWayM: 1,
      supply: { lengthOneWayM: 4 },
    },
  ],
});

async function cablesOf(app) {
  const [[system], [load], [charger]] = await Promise.all(
    ["systems", "loads", "chargers"].map(app.stored),
  );
  return {
    main: system.main,
    feeder: system.blocks[0],
    circuit: load,
    lead: charger,
    supply: charger.supply,
  };
}

for (const [cable, name] of Object.entries({
  main: /^\d\. Main cable/,
  feeder: /^\d\. Galley/,
  circuit: /^\d\. Load 1/,
  lead: /^\d\. DC-DC[^,]*$/,
  supply: /^\d\. DC-DC.*starter battery/,
})) {
  test(`a library wire used for the ${cable} is in view, and is saved on that cable alone`, async ({
    app,
    page,
  }) => {
    await app.seed([plan]);
    await app.tap("Component library");
    await app.fill({ Search: "battery cable 25 sq mm" });
    await expect(app.button("Use in system")).toHaveCount(1);
    await app.tap("Use in system");
    await page.getByRole("dialog").getByRole("button", { name }).click();
    await expect(app.button("Detach")).toBeInViewport();
    await app.save();
    const wired = Object.entries(await cablesOf(app)).filter(
      ([, { wireComponentId }]) => wireComponentId === WIRE,
    );
    expect(wired.map(([each]) => each)).toEqual([cable]);
  });
}

test("a row says so where Buy leads only to the maker's front page", async ({
  app,
}) => {
  const remark = app.text("opens the maker’s home page");
  await app.tap("Component library");
  await app.fill({ Search: "lapp 2.5" });
  await expect(app.button("Buy")).toHaveCount(1);
  await expect(remark).toBeVisible();
  await app.fill({ Search: "trojan" });
  await expect(app.text("T-105")).toBeVisible();
  await expect(remark).toHaveCount(0);
});
