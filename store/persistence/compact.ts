import { getOrCompute } from "sizing";
import type { Collection, Records } from "store/data";
import { hasFields, type Fields } from "store/equal";
import { SCHEMAS } from "./schemas";

/** The properties through which valibot's schemas describe themselves. */
interface Shape {
  default?: unknown;
  entries?: Record<string, Shape>;
  item?: Shape;
  wrapped?: Shape;
}

function compactValue(shape: Shape, value: unknown): unknown {
  if (!hasFields(value)) return value;
  const { entries, item, wrapped } = shape;
  if (wrapped) return compactValue(wrapped, value);
  if (item && Array.isArray(value))
    return value.map((each) => compactValue(item, each));
  if (!entries) return value;

  const kept: Fields = {};
  for (const key in entries) {
    const field = entries[key] as Shape;
    if (value[key] !== field.default)
      kept[key] = compactValue(field, value[key]);
  }
  return kept;
}

const texts = new WeakMap<object, string>();

/** A record as JSON, without unknown fields and without those that its schema fills in on reading. */
export function compactText<Name extends Collection>(
  collection: Name,
  record: Records[Name],
): string {
  return getOrCompute(texts, record, () =>
    JSON.stringify(compactValue(SCHEMAS[collection] as Shape, record)),
  );
}
