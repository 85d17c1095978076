import { is } from "valibot";
import type { Collection, Records } from "store/data";
import { Refusal } from "store/refusal";
import { fromFormat1 } from "./migrations";
import { SCHEMAS } from "./schemas";

const FORMAT_VERSION = 2;
/** Android accepts a value over 2 MiB and then cannot read it back. */
export const MAX_VALUE_BYTES = 2_000_000;

export const keyOf = (collection: Collection): string => `wiring.${collection}`;

export const setAsideKeyOf = (collection: Collection, number: number): string =>
  `wiring.setAside.${collection}.${number}`;

export interface Decoded<Name extends Collection> {
  /** `damaged` still gives the records that could be read. */
  condition: "absent" | "whole" | "damaged" | "newer";
  records: Records[Name][];
}

function parseJson(
  text: string,
): { version?: unknown; records?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function decode<Name extends Collection>(
  collection: Name,
  text: string | null,
): Decoded<Name> {
  if (text === null) return { condition: "absent", records: [] };
  const { version, records: stored } = parseJson(text) ?? {};
  if (typeof version === "number" && version > FORMAT_VERSION)
    return { condition: "newer", records: [] };
  if ((version !== 1 && version !== FORMAT_VERSION) || !Array.isArray(stored))
    return { condition: "damaged", records: [] };

  const ids = new Set<unknown>();
  const records = stored
    .map((record) => (version === 1 ? fromFormat1(collection, record) : record))
    .filter((record): boolean => {
      const id: unknown = record?.id;
      const isGood = !ids.has(id) && is(SCHEMAS[collection], record);
      if (isGood) ids.add(id);
      return isGood;
    });
  return {
    condition: records.length === stored.length ? "whole" : "damaged",
    records,
  };
}

/** Refuses what `decode` or Android could not read back. `before` holds records that are known to be good. */
export function encode<Name extends Collection>(
  collection: Name,
  records: readonly Records[Name][],
  before: readonly Records[Name][],
): string {
  const known = new Set(before);
  const fresh = records.filter((record) => !known.has(record));
  if (!fresh.every((record) => is(SCHEMAS[collection], record)))
    throw new Refusal("invalid");

  const text = JSON.stringify({ version: FORMAT_VERSION, records });
  if (
    fresh.length > 0 &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  )
    throw new Refusal("storeFull");
  return text;
}
