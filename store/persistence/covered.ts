import { ROW_COLLECTIONS, type Data, type Records } from "store/data";
import { compactText } from "./compact";
import { parseJson } from "./format";

const FLAT_RECORD = /\{[^{}]*\}/g;

/** Whether every row in an unreadable text stands unchanged in `data`. In doubt, it does not. */
export function isCoveredBy(unreadable: string, data: Data): boolean {
  const known = new Set(
    ROW_COLLECTIONS.flatMap((name) =>
      data[name].map((row) => compactText(name, row)),
    ),
  );
  function isKnown(text: string): boolean {
    const row = parseJson(text) as Records["loads"] | undefined;
    return Boolean(
      row && ROW_COLLECTIONS.some((name) => known.has(compactText(name, row))),
    );
  }
  return !unreadable
    .replace(FLAT_RECORD, (text) => (isKnown(text) ? "" : text))
    .includes("systemId");
}
