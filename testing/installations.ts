import { CHEMISTRY } from "sizing";
import fixture from "./fixtures/installations.json";
import { planOf } from "./plans";

function planFrom({ name, system, loads, batteries, chargers }, id) {
  const ids = new Map([
    ...(system.blocks ?? []).map((block, at) => [block.name, `${id}-k${at}`]),
    ...loads.map((load, at) => [load.name, `${id}-l${at}`]),
  ]);
  const fed = (row) =>
    ids.has(row.feed) ? { ...row, feed: ids.get(row.feed) } : row;
  return planOf({
    system: { ...system, id, name, blocks: system.blocks?.map(fed) },
    loads: loads.map(fed),
    batteries: batteries.map((row) => ({
      dodPct: CHEMISTRY[row.chemistry].defaultDodPct,
      ...row,
    })),
    chargers: chargers.map(fed),
  });
}

/** A van, a boat and a cabin, each as a `plan` with what the rules `expect` of it. */
export const INSTALLATIONS = fixture.installations.map(
  (installation, index) => ({
    name: installation.name,
    plan: planFrom(installation, ["van", "boat", "cabin"][index]),
    expect: installation.expect,
  }),
);

export const [VAN, BOAT, CABIN] = INSTALLATIONS.map(({ plan }) => plan);

/** 48 V, with a converter and an array. */
export const CAMPER = planFrom(fixture.camper, "camper");

/** Installed wiring, with faults that are common on older boats. */
export const SURVEYED_BOAT = planFrom(fixture.surveyedBoat, "survey");

/** The typical fridge, as a load that was saved on 12 V. */
export const FRIDGE = {
  name: "Fridge",
  deviceId: "fridge",
  powerW: 45,
  peakW: 125,
  makerFuseA: 15,
  madeForV: 12,
};
