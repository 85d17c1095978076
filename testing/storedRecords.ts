import { mapCollections } from "../store/data";
import { decode } from "../store/persistence/decode";
import { EMPTY_ENVELOPE } from "../store/persistence/format";

/** The whole records in a key's text, which leaves out fields that have their usual value. */
export function recordsIn(name, text) {
  const stored = mapCollections(() => EMPTY_ENVELOPE);
  return decode({ ...stored, [name]: JSON.parse(text) ?? EMPTY_ENVELOPE }).data[
    name
  ];
}
