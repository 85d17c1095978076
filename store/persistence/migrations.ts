import { COLLECTIONS, type Collection } from "store/data";
import { hasFields, type Fields } from "store/equal";
import { FORMAT_VERSION, type Envelope } from "./format";

export type Envelopes = Record<Collection, Envelope>;

/** Brings the records of one format to the next. `all` is for a step that needs another collection. */
type Step = Partial<
  Record<Collection, (record: Fields, all: Envelopes) => Fields>
>;

const FEEDS = new Map<unknown, string>([
  [true, "battery"],
  [false, "bus"],
]);

/** By the format they start from. They spell out their values, so that today's defaults cannot alter old data. */
const STEPS: Record<number, Step> = {
  1: {
    systems: (system) => ({ ...system, blocks: [] }),
    loads: (load) => ({ ...load, feed: FEEDS.get(load.ownFeed) ?? null }),
    // Format 1 showed every charger on the battery, with no length.
    chargers: (charger) => ({
      ...charger,
      feed: "battery",
      ...(charger.type === "alternator" && {
        routing: "open",
        engineSpace: true,
      }),
      ...(charger.type === "dcdc" && { supply: { voltage: 12 } }),
    }),
  },
};

/** Records keep their places. Each key has its own version, since writing them back can be cut off. */
export function migrate(stored: Envelopes): Envelopes {
  let all = stored;
  for (let version = 1; version < FORMAT_VERSION; version++) {
    const earlier = all;
    for (const name of COLLECTIONS) {
      if (earlier[name].version !== version) continue;
      const step = STEPS[version]?.[name];
      const records = earlier[name].records.map((record) =>
        step && hasFields(record) ? step(record, earlier) : record,
      );
      all = { ...all, [name]: { version: version + 1, records } };
    }
  }
  return all;
}
