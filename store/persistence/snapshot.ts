import {
  COLLECTIONS,
  ROW_COLLECTIONS,
  type Collection,
  type Data,
} from "store/data";
import { decode, keyOf, setAsideKeyOf } from "./format";
import type { Storage } from "./storage";

export type Texts = Record<Collection, string | null>;

/** What the stored texts hold. */
export interface Snapshot {
  data: Data;
  isNewer: boolean;
  /** Keys holding something that `data` lacks and that a write would destroy. */
  atRisk: Collection[];
  /** Keys holding rows of a system that was deleted or never finished. */
  toSweep: Collection[];
}

export async function readTexts(storage: Storage): Promise<Texts> {
  const entries = COLLECTIONS.map(async (collection) => [
    collection,
    await storage.read(keyOf(collection)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export function snapshotOf(texts: Texts): Snapshot {
  const decoded = {
    systems: decode("systems", texts.systems),
    loads: decode("loads", texts.loads),
    batteries: decode("batteries", texts.batteries),
    chargers: decode("chargers", texts.chargers),
    settings: decode("settings", texts.settings),
  };
  const systemIds = new Set(decoded.systems.records.map((system) => system.id));
  const isOwned = (row: { systemId: string }): boolean =>
    systemIds.has(row.systemId);
  const data: Data = {
    systems: decoded.systems.records,
    loads: decoded.loads.records.filter(isOwned),
    batteries: decoded.batteries.records.filter(isOwned),
    chargers: decoded.chargers.records.filter(isOwned),
    settings: decoded.settings.records,
  };

  const withOrphans: Collection[] = ROW_COLLECTIONS.filter(
    (name) => data[name].length < decoded[name].records.length,
  );
  // An orphan is rubbish only if every system was read. Otherwise its system may be the unreadable one.
  const knowsAllSystems = decoded.systems.condition === "whole";
  const atRisk = COLLECTIONS.filter(
    (name) =>
      decoded[name].condition === "damaged" ||
      (!knowsAllSystems && withOrphans.includes(name)),
  );
  return {
    data,
    isNewer: COLLECTIONS.some((name) => decoded[name].condition === "newer"),
    atRisk,
    toSweep: withOrphans.filter((name) => !atRisk.includes(name)),
  };
}

/** Copies a text to the first free set-aside key, unless one already holds it. */
export async function setAside(
  storage: Storage,
  collection: Collection,
  text: string,
): Promise<void> {
  for (let number = 1; ; number++) {
    const key = setAsideKeyOf(collection, number);
    const held = await storage.read(key);
    if (held === text) return;
    if (held === null) return storage.write(key, text);
  }
}
