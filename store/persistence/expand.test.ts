import fc from "fast-check";
import { safeParse } from "valibot";
import { COLLECTIONS } from "store/data";
import { SEEDED } from "testing/arbitraries";
import formatTwo from "testing/fixtures/store-v2.json";
import { expanderOf } from "./expand";
import { keyOf } from "./format";
import { SCHEMAS } from "./schemas";

test.each(COLLECTIONS)(
  "the quick reading of %s agrees with the schema on any field set or removed",
  (name) => {
    const schema = SCHEMAS[name];
    const expand = expanderOf(schema);
    fc.assert(
      fc.property(
        fc.constantFrom(...formatTwo[keyOf(name)].records),
        fc.constantFrom(...Object.keys(schema.entries), "extra", "constructor"),
        fc.constantFrom(undefined, null, 0, 1, 12, -1, "", "bus", true, [], {}),
        (good, key, value) => {
          const record = JSON.parse(JSON.stringify({ ...good, [key]: value }));
          const { success, output } = safeParse(schema, record);
          expect(expand(record)).toEqual(success ? output : undefined);
        },
      ),
      { ...SEEDED, numRuns: 500 },
    );
  },
);
