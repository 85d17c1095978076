import { mapCollections } from "../store/data";
import { decode } from "../store/persistence/decode";

const EMPTY = { version: 2, records: [] };

/** The whole records in a key's text, which leaves out fields that have their usual value. */
export function recordsIn(name, text) {
  const stored = mapCollections(() => EMPTY);
  return decode({ ...stored, [name]: JSON.parse(text) ?? EMPTY }).data[name];
}
