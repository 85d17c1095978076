import { decode } from "../store/persistence/format";

/** The whole records in a key's text, which leaves out fields that have their usual value. */
export const recordsIn = (name, text) => decode(name, text).records;
