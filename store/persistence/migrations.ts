import { COLLECTIONS, type Collection } from "store/data";
import { hasFields, type Fields } from "store/equal";
import { FORMAT_VERSION, type Envelope } from "./format";

export type Envelopes = Record<Collection, Envelope>;

type Step = (record: Fields) => Fields;

const FEEDS = new Map<unknown, string>([
  [true, "battery"],
  [false, "bus"],
]);

/** By the format they start from. They spell out their values, so that today's defaults cannot alter old data. */
const STEPS: Record<
  number,
  (all: Envelopes) => Partial<Record<Collection, Step>>
> = {
  1: () => ({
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
  }),
  // A maker's fuse holds for one voltage only. A system that cannot be read has none to give.
  2: ({ systems }) => {
    const voltages = new Map(
      systems.records
        .filter(hasFields)
        .map(({ id, voltage }) => [
          id,
          [12, 24, 48].find((each) => each === voltage),
        ]),
    );
    return {
      loads: ({ dropLimitPct, ...load }) => ({
        ...(load.makerFuseA && load.kind !== "appliance"
          ? { madeForV: voltages.get(load.systemId) ?? null }
          : {}),
        ...load,
        // The editor gave every motor this limit. A brief one has it anyway, and one that runs for hours must not.
        ...(!(load.kind === "motor" && dropLimitPct === 10) && {
          dropLimitPct,
        }),
      }),
    };
  },
};

/** Records keep their places. Each key has its own version, since writing them back can be cut off. */
export function migrate(stored: Envelopes): Envelopes {
  let all = stored;
  for (let version = 1; version < FORMAT_VERSION; version++) {
    const steps = STEPS[version]?.(all);
    for (const name of COLLECTIONS) {
      if (all[name].version !== version) continue;
      const step = steps?.[name];
      const records = all[name].records.map((record) =>
        step && hasFields(record) ? step(record) : record,
      );
      all = { ...all, [name]: { version: version + 1, records } };
    }
  }
  return all;
}
