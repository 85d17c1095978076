import {
  array,
  literal,
  number,
  object,
  picklist,
  string,
  tuple,
  unknown,
} from "valibot";
import { COLLECTIONS } from "store/data";
import { FORMAT_VERSION } from "./format";

/** For each key that a change writes: the systems it touches there, and their old records with their places. */
export const JOURNAL = object({
  version: literal(FORMAT_VERSION),
  entries: array(
    object({
      collection: picklist(COLLECTIONS),
      owners: array(string()),
      old: array(tuple([number(), unknown()])),
    }),
  ),
});
