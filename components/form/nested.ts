import type { Fields } from "./useForm";

/** A record inside a record, as fields of the outer one's form: "supply.voltage". */
export type Nested<Name extends string, Inner> = {
  [Key in keyof Inner & string as `${Name}.${Key}`]: Inner[Key];
};

export function nest<Name extends string, Inner extends object>(
  name: Name,
  inner: Inner,
): Nested<Name, Inner> {
  return Object.fromEntries(
    Object.entries(inner).map(([key, value]) => [`${name}.${key}`, value]),
  ) as Nested<Name, Inner>;
}

/** Takes a form's values apart into the nested record and the rest. */
export function unnest<Inner, Outer>(
  name: string,
  values: object,
): [inner: Inner, outer: Outer] {
  const entries = Object.entries(values);
  const isInner = (key: string): boolean => key.startsWith(`${name}.`);
  return [
    Object.fromEntries(
      entries
        .filter(([key]) => isInner(key))
        .map(([key, value]) => [key.slice(name.length + 1), value]),
    ) as Inner,
    Object.fromEntries(entries.filter(([key]) => !isInner(key))) as Outer,
  ];
}

export function nestedFields<Name extends string, Inner extends object>(
  name: Name,
  form: Fields<Nested<Name, Inner>>,
): Fields<Inner> {
  const outer = form as unknown as Fields<Record<string, number>>;
  const keyOf = (key: keyof Inner): string => `${name}.${String(key)}`;
  return {
    values: unnest<Inner, unknown>(name, form.values)[0],
    isValid: (...keys) => outer.isValid(...keys.map(keyOf)),
    set: (changes) => outer.set(nest(name, changes) as object),
    number: (key) => outer.number(keyOf(key)),
  };
}
