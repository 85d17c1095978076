import { safeParse, type GenericSchema } from "valibot";
import { hasFields, type Fields } from "store/equal";

type Field = GenericSchema & { default?: unknown };

/**
 * What an object schema makes of a good record, or undefined for a bad one. It checks only the fields
 * that are there, where valibot also checks each default, and a full store is read at every start.
 */
export function expanderOf(
  schema: GenericSchema,
): (record: unknown) => Fields | undefined {
  const { entries } = schema as unknown as { entries: Record<string, Field> };
  const fields = new Map(Object.entries(entries));
  const blank = Object.fromEntries(
    [...fields].map(([key, field]) => [key, field.default]),
  );
  const required = Object.values(blank).filter((each) => each === undefined);

  return (record) => {
    if (!hasFields(record)) return undefined;
    const whole = { ...blank };
    let lacking = required.length;
    for (const key in record) {
      const field = fields.get(key);
      if (!field) continue;
      const { success, output } = safeParse(field, record[key]);
      if (!success) return undefined;
      if (field.default === undefined) lacking--;
      whole[key] = output;
    }
    return lacking === 0 ? whole : undefined;
  };
}
