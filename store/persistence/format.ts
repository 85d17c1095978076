import { is } from "valibot";
import {
  COLLECTIONS,
  ROW_COLLECTIONS,
  type Collection,
  type Records,
  type RowCollection,
} from "store/data";
import { fieldsOf, withoutCommonEnds } from "store/equal";
import { Refusal } from "store/refusal";
import { compactText } from "./compact";
import { checkSize } from "./keySize";
import { SCHEMAS } from "./schemas";

export const FORMAT_VERSION = 3;

/** The systems are written last, because they say which row keys must exist. */
export const ROWS_FIRST = [...ROW_COLLECTIONS, "settings", "systems"] as const;

export const keyOf = (name: Collection | "journal"): string => `wiring.${name}`;

/** Ends the set-aside key of a collection whose own key was missing. */
export const MISSING = "missing";

export const setAsideKeyOf = (
  name: Collection,
  ending: string | number,
): string => `wiring.setAside.${name}.${ending}`;

/** Undefined for any other key. */
export const collectionOfSetAside = (key: string): Collection | undefined =>
  COLLECTIONS.find((name) => key.startsWith(setAsideKeyOf(name, "")));

/** One key's text, before its records are migrated and checked. */
export interface Envelope {
  version: number;
  records: unknown[];
  /** On the systems: the row keys that were not there yet, and so are not lost. */
  without?: unknown;
}

export const EMPTY_ENVELOPE: Envelope = {
  version: FORMAT_VERSION,
  records: [],
};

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
  const { version, records, without } = fieldsOf(parseJson(text));
  if (isNewer(version)) return "newer";
  return isKnownVersion(version) && Array.isArray(records)
    ? { version, without, records }
    : "broken";
}

const OPENING = `{"version":${FORMAT_VERSION},`;

/** False for an absent key, an older format, and systems that still excuse a row key. */
export const isUpToDate = (text: string | null): boolean =>
  text?.startsWith(`${OPENING}"records"`) ?? false;

/** Refuses what could not be read back. `before` holds records that are known to be good. */
export function encode<Name extends Collection>(
  collection: Name,
  records: readonly Records[Name][],
  before: readonly Records[Name][],
  without: readonly RowCollection[] = [],
): string {
  const [old, fresh] = withoutCommonEnds(before, records);
  const known = new Set(old);
  const ids = new Set(records.map(idOf));
  if (
    ids.size < records.length ||
    !fresh.every((each) => known.has(each) || is(SCHEMAS[collection], each))
  )
    throw new Refusal("invalid");

  const excuse =
    without.length > 0 ? `"without":${JSON.stringify(without)},` : "";
  const list = records.map((record) => compactText(collection, record));
  const text = `${OPENING}${excuse}"records":[${list.join()}]}`;
  checkSize(text);
  return text;
}

/** The settings have no id, so a second record of them counts as a repeat. */
export const idOf = (record: unknown): unknown => fieldsOf(record).id;
