import {
  BATTERY_DEFAULTS,
  CABLE_DEFAULTS,
  CHARGER_DEFAULTS,
  LOAD_DEFAULTS,
} from "sizing";
import type { Collection } from "store/data";

type Stored = Record<string, unknown>;

const FROM_FORMAT_1: Record<Collection, (record: Stored) => Stored> = {
  systems: (system) => ({
    ...system,
    main: { ...CABLE_DEFAULTS, ...(system.main as Stored) },
    blocks: [],
    dayNames: null,
    incomplete: false,
  }),
  loads: ({ ownFeed, ...load }) => ({
    ...LOAD_DEFAULTS,
    ...load,
    feed: ownFeed ? "battery" : "bus",
  }),
  batteries: (battery) => ({ ...BATTERY_DEFAULTS, ...battery }),
  chargers: (charger) => ({
    ...CHARGER_DEFAULTS,
    ...charger,
    feed: "battery",
    ...(charger.type === "alternator" && {
      routing: "open",
      engineSpace: true,
    }),
    ...(charger.type === "dcdc" && {
      supply: { ...CABLE_DEFAULTS, voltage: 12 },
    }),
  }),
  settings: (settings) => settings,
};

export function fromFormat1(
  collection: Collection,
  record: Stored | null,
): Stored | null {
  return record && FROM_FORMAT_1[collection](record);
}
