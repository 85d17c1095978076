import { planOf } from "testing/plans";
import { startingFeed } from "./startingFeed";

const CAMPER = planOf({
  system: {
    voltage: 48,
    blocks: [{}, { converter: { outputV: 12, outputA: 60 } }, { feed: "s-k1" }],
  },
  loads: [{ feed: "s-k0" }, { feed: "s-k2", powerW: 45 }],
});

test.each([
  ["a plain load", {}, undefined, "s-k0"],
  ["a 12 V load", { madeForV: 12 }, undefined, "s-k2"],
  ["a 12 V load of 58 A", { madeForV: 12, peakW: 700 }, undefined, "s-k1"],
  ["a 24 V load", { madeForV: 24 }, undefined, "bus"],
  ["a 12 V inverter", { madeForV: 12, kind: "inverter" }, undefined, "bus"],
  ["a motor", { kind: "motor" }, undefined, "battery"],
  ["a 12 V bilge pump", { madeForV: 12 }, "battery", "battery"],
])(
  "on 48 V with a switched 12 V side, %s starts on its own feed",
  (_, fields, usual, feed) => {
    const load = { kind: "dc", powerW: 45, peakW: null, madeForV: null };
    expect(startingFeed(CAMPER, { ...load, ...fields }, usual)).toBe(feed);
  },
);
