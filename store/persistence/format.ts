import { is } from "valibot";
import type { Collection, Records, RowCollection } from "store/data";
import { hasFields } from "store/equal";
import { Refusal } from "store/refusal";
import { compactText } from "./compact";
import { SCHEMAS } from "./schemas";

export const FORMAT_VERSION = 2;
/** Android accepts a value over 2 MiB and then cannot read it back. */
export const MAX_READABLE_BYTES = 2_090_000;
/** Adding stops earlier, which leaves room to edit what is there. */
export const MAX_VALUE_BYTES = 2_000_000;

export const keyOf = (name: Collection | "journal"): string => `wiring.${name}`;

/** One key's text, before its records are migrated and checked. */
export interface Envelope {
  version: number;
  records: unknown[];
  /** On the systems: the row keys that were not there yet, and so are not lost. */
  without?: unknown;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const isNewer = (version: unknown): boolean =>
  typeof version === "number" && version > FORMAT_VERSION;

export const isKnownVersion = (version: unknown): version is number =>
  Number.isInteger(version) && Number(version) >= 1 && !isNewer(version);

export function envelopeIn(
  text: string | null,
): Envelope | "absent" | "broken" | "newer" {
  if (text === null) return "absent";
  const found = parseJson(text);
  if (!hasFields(found)) return "broken";
  const { version, records, without } = found;
  if (isNewer(version)) return "newer";
  return isKnownVersion(version) && Array.isArray(records)
    ? { version, records, without }
    : "broken";
}

const OPENING = `{"version":${FORMAT_VERSION},`;

/** False for an absent key, an older format, and systems that still excuse a row key. */
export const isUpToDate = (text: string | null): boolean =>
  text?.startsWith(`${OPENING}"records"`) ?? false;

export const bytesIn = (text: string): number =>
  new TextEncoder().encode(text).length;

export function checkSize(text: string, mostBytes: number): void {
  // A code unit takes three bytes at most, so most texts need no counting.
  if (text.length * 3 > mostBytes && bytesIn(text) > mostBytes)
    throw new Refusal("storeFull");
}

/** Refuses what could not be read back. `before` holds records that are known to be good. */
export function encode<Name extends Collection>(
  collection: Name,
  records: readonly Records[Name][],
  before: readonly Records[Name][],
  without: readonly RowCollection[] = [],
  restores = false,
): string {
  const known = new Set(before);
  const ids = new Set(records.map(idOf));
  if (
    ids.size < records.length ||
    !records.every((each) => known.has(each) || is(SCHEMAS[collection], each))
  )
    throw new Refusal("invalid");

  const excuse =
    without.length > 0 ? `"without":${JSON.stringify(without)},` : "";
  const list = records.map((record) => compactText(collection, record));
  const text = `${OPENING}${excuse}"records":[${list.join()}]}`;
  // An empty store takes back whatever a full one held.
  const adds = !restores && before.length > 0 && records.length > before.length;
  checkSize(text, adds ? MAX_VALUE_BYTES : MAX_READABLE_BYTES);
  return text;
}

/** The settings have no id, so a second record of them counts as a repeat. */
export const idOf = (record: unknown): unknown =>
  hasFields(record) ? record.id : undefined;
