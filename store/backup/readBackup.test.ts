import fc from "fast-check";
import { components } from "catalog";
import { evaluate, withConverterFor } from "sizing";
import { faultText } from "screens/backup/faultText";
import { addPlan } from "store/changes";
import { COLLECTIONS, NO_DATA } from "store/data";
import { importing } from "store/backup/importing";
import { dataOf, plansIn } from "store/plans";
import { plansWithComponents, SEEDED } from "testing/arbitraries";
import {
  afterRestart,
  databaseAfter,
  FORMAT_1,
  TWO_VOLTAGES,
} from "testing/databases";
import formatOne from "testing/fixtures/store-v1.json";
import { createMemoryStorage } from "testing/memoryStorage";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { BACKUP_MARK, backupText } from "./backupText";
import { readBackup, readBackupText } from "./readBackup";

jest.mock("expo-crypto", () => ({}));

const DATA = dataOf(
  planOf({
    system: { name: "Hütte", blocks: [{}], dayNames: ["Sail", "Anchor"] },
    loads: [
      { name: "Fridge", feed: "s-k0" },
      { name: "<b>{{name}}</b> $t(x) \ufffd" },
    ],
    batteries: [{}],
    chargers: [{ type: "dcdc", supply: { lengthOneWayM: 5 } }],
  }),
);
const SAVED_AT = new Date("2027-01-06T10:00:00Z");
const textOf = (data) => backupText(data, SAVED_AT);
const TEXT = textOf(DATA);
const EVERYTHING = { replaced: new Set(), takesSettings: true };

const stringify = (...given) =>
  JSON.stringify(...given).replaceAll("\ufffd", "\\ufffd");
function edited(edit) {
  const file = JSON.parse(TEXT);
  edit(file);
  return stringify(file);
}
const reversed = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const messageOf = ({ fault }) =>
  Object.values(faultText(wordsIn("en"), fault))
    .filter(Boolean)
    .join(": ");

test("any plan comes back from its file as it was", () => {
  fc.assert(
    fc.property(plansWithComponents, (plan) => {
      const data = JSON.parse(JSON.stringify(dataOf(plan)));
      expect(readBackupText(textOf(data))).toEqual({ data, savedAt: SAVED_AT });
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test("a format 1 store survives a backup, a wipe and a restore", async () => {
  const { data } = await afterRestart(createMemoryStorage(FORMAT_1));
  const { storage } = await databaseAfter(
    importing(readBackupText(textOf(data)).data, EVERYTHING),
  );
  expect((await afterRestart(storage)).data).toEqual(data);
});

test("a file of version 1 goes through the store's migration", async () => {
  const lists = COLLECTIONS.map((name) => [
    name,
    formatOne[`wiring.${name}`].records,
  ]);
  const file = { app: BACKUP_MARK, version: 1, ...Object.fromEntries(lists) };
  const { data } = await afterRestart(createMemoryStorage(FORMAT_1));
  expect(readBackupText(JSON.stringify(file))).toEqual({ data, savedAt: null });
});

test.each([
  ["a byte-order mark", `\ufeff${TEXT}`],
  ["CRLF", TEXT.replaceAll("\n", "\r\n")],
  ["no spacing", stringify(JSON.parse(TEXT))],
  ["tabs and reversed keys", stringify(JSON.parse(TEXT), reversed, "\t")],
  ["escaped letters", TEXT.replace("ü", "\\u00fc")],
  ["every field spelled out", edited((file) => Object.assign(file, DATA))],
  [
    "unknown keys",
    TEXT.replaceAll('{"id"', '{"extra":1,"__proto__":{"feed":"x"},"id"'),
  ],
])("a file with %s reads the same", (_what, text) => {
  expect(readBackupText(text).data).toStrictEqual(DATA);
});

test.each([
  [
    "another app's JSON",
    '{"name":"x","version":2}',
    "This JSON file was not made by this app",
  ],
  ["a JSON list", "[]", "This JSON file was not made by this app"],
  ["a PDF", "%PDF-1.7\n\ufffd\ufffd", "This is a PDF"],
  ["a picture", "\ufffdPNG\r\n", "This is another kind of file"],
  ["an RTF letter", "{\\rtf1\\ansi Dear Sam}", "This is another kind of file"],
  ["nothing", " \n", "The file is empty"],
  ["a cut-off file", TEXT.slice(0, -3), "The file is cut off"],
  [
    "UTF-16",
    Buffer.from(`\ufeff${TEXT}`, "utf16le").toString(),
    "Save it as UTF-8",
  ],
  ["Windows-1252", Buffer.from(TEXT, "latin1").toString(), "Save it as UTF-8"],
  [
    "a newer version",
    edited((file) => (file.version = 4)),
    "saved by a newer version",
  ],
  [
    "a version in quotes",
    edited((file) => (file.version = "2")),
    '“version” is "2"',
  ],
  [
    "no batteries list",
    edited((file) => delete file.batteries),
    "The field “batteries” is missing",
  ],
  [
    "a value out of range",
    edited((file) => (file.loads[0].powerW = -5)),
    "Load 1 · Fridge · Hütte: The field “powerW” is -5, which is out of range",
  ],
  [
    "a bad nested value",
    edited((file) => (file.chargers[0].supply.cables = 5)),
    "Charger 1 · Hütte: The field “supply.cables” is 5",
  ],
  [
    "a missing field",
    edited((file) => delete file.batteries[0].unitAh),
    "Battery 1 · Hütte: The field “unitAh” is missing",
  ],
  [
    "a null record",
    edited((file) => file.loads.push(null)),
    "Load 3: This entry has no fields",
  ],
  [
    "a repeated load",
    edited((file) => file.loads.push(file.loads[0])),
    "Load 3 · Fridge · Hütte: This entry repeats the id",
  ],
  [
    "a load with a block's id",
    edited((file) => (file.loads[0].id = "s-k0")),
    "Load 1 · Fridge · Hütte: This entry repeats the id",
  ],
  [
    "an id that every object has",
    edited((file) => (file.loads[0].id = "constructor")),
    '“id” is "constructor"',
  ],
  [
    "a load of no system",
    edited((file) => (file.loads[0].systemId = "x")),
    "Load 1 · Fridge: This entry belongs to a system that is not in the file",
  ],
  [
    "101 loads",
    textOf(dataOf(planOf({ loads: Array(101).fill({}) }))),
    "System 1 · Van: It has 101 loads, and a system holds 100 at most",
  ],
  [
    "13 blocks",
    textOf(dataOf(planOf({ system: { blocks: Array(13).fill({}) } }))),
    "It has 13 fuse blocks, and a system holds 12",
  ],
  [
    "100,000 empty blocks",
    edited((file) => (file.systems[0].blocks = Array(100_000).fill({}))),
    "It has 100000 fuse blocks",
  ],
  [
    "two million empty blocks",
    TEXT.replace('"blocks":[', `"blocks":[${"{},".repeat(2e6)}`),
    "more than the app can store",
  ],
  [
    "a million numbers for loads",
    edited((file) => (file.loads = Array(1e6).fill(0))),
    "more than the app can store",
  ],
  [
    "two blocks that feed each other",
    textOf(
      dataOf(
        planOf({ system: { blocks: [{ feed: "s-k1" }, { feed: "s-k0" }] } }),
      ),
    ),
    "System 1 · Van: Its fuse blocks or converters feed each other in a circle",
  ],
  [
    "a block that feeds itself",
    edited((file) => (file.systems[0].blocks[0].feed = "s-k0")),
    "in a circle",
  ],
  [
    "an array with the watts of all six panels",
    textOf(dataOf(TWO_VOLTAGES)).replace('"unitW":200', '"unitW":1200'),
    "Charger 1 · Van: Its watts, Voc and Isc cannot belong to one panel",
  ],
  [
    "an array with Voc and Isc swapped",
    textOf(dataOf(TWO_VOLTAGES)).replace(
      '"vocV":43,"iscA":6',
      '"vocV":6,"iscA":43',
    ),
    "cannot belong to one panel",
  ],
])("%s is refused with the cause", (_what, text, message) => {
  expect(messageOf(readBackupText(text))).toContain(message);
});

test("a converter, a block behind it and an array come back from their file", () => {
  const data = dataOf(TWO_VOLTAGES);
  expect(readBackupText(textOf(data)).data).toEqual(data);
});

test("25 chargers, which format 1 allowed, come back", () => {
  const data = dataOf(planOf({ chargers: Array(25).fill({}) }));
  expect(readBackupText(textOf(data)).data).toEqual(data);
});

test("more loads than the store holds are refused", () => {
  const loads = Array(100).fill({ name: "船".repeat(60) });
  const data = Array.from({ length: 80 }, (_, index) =>
    addPlan(planOf({ system: { id: `s${index}` }, loads })),
  ).reduce((all, add) => add(all), NO_DATA);
  expect(messageOf(readBackupText(textOf(data)))).toContain(
    "more than the app can store",
  );
});

test("a file past 8 MB is refused unread where its size is known, and unparsed otherwise", async () => {
  const text = jest.fn(async () => TEXT.padEnd(8_000_001));
  expect(messageOf(await readBackup({ size: 8_000_001, text }))).toContain(
    "larger than 8 MB",
  );
  expect(text).not.toHaveBeenCalled();
  expect(messageOf(await readBackup({ size: null, text }))).toContain(
    "larger than 8 MB",
  );
});

describe("fuzzed", () => {
  const pathsIn = (node) =>
    Object.entries(node).flatMap(([key, value]) => [
      [key],
      ...(value && typeof value === "object"
        ? pathsIn(value).map((path) => [key, ...path])
        : []),
    ]);
  const full = edited((file) => Object.assign(file, DATA));
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(
      undefined,
      null,
      0,
      1,
      24,
      1e-300,
      "",
      "s",
      "s-l0",
      "__proto__",
      "battery",
      [],
      {},
      true,
    ),
  );
  const withValue = fc
    .tuple(fc.noBias(fc.constantFrom(...pathsIn(JSON.parse(full)))), values)
    .map(([path, value]) => {
      const file = JSON.parse(full);
      path.slice(0, -1).reduce((node, key) => node[key], file)[path.at(-1)] =
        value;
      return stringify(file);
    });
  const withSplice = fc
    .tuple(
      fc.noBias(fc.nat(TEXT.length)),
      fc.nat(12),
      fc.string({ unit: "binary", maxLength: 3 }),
    )
    .map(
      ([at, length, put]) => TEXT.slice(0, at) + put + TEXT.slice(at + length),
    );

  test("a file is either refused in a whole sentence, or can be stored, reopened and evaluated", async () => {
    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(withValue, withValue, withSplice),
        async (text) => {
          const reading = readBackupText(text);
          seen.add(reading.fault?.code);
          if (reading.fault) {
            expect(messageOf(reading)).not.toMatch(
              /backup\.|undefined|\[object/,
            );
            return;
          }
          const { storage, data } = await databaseAfter(
            importing(reading.data, EVERYTHING),
          );
          const reopened = await afterRestart(storage);
          expect(JSON.stringify([reopened.data, reopened.damaged])).toBe(
            JSON.stringify([data(), []]),
          );
          for (const plan of plansIn(data()).values())
            evaluate(plan, components);
        },
      ),
      { ...SEEDED, numRuns: 2000 },
    );
    expect([...seen]).toEqual(
      expect.arrayContaining([
        undefined,
        "badValue",
        "missing",
        "cutOff",
        "noSystem",
      ]),
    );
  });
});

test("a system with the longest id is read back after a fix has added rows to it", () => {
  const id = "s".repeat(64);
  const given = planOf({ system: { voltage: 48 }, loads: [{ powerW: 24 }] });
  const loads = given.loads.map((load) => ({ ...load, systemId: id }));
  const plan = { ...given, system: { ...given.system, id }, loads };
  const names = { converter: "Converter", block: "Block" };
  const fixed = withConverterFor(plan, [loads[0].id], 12, names)(plan);
  const { data, fault } = readBackupText(textOf(dataOf(fixed)));
  expect(fault).toBeUndefined();
  expect(data.systems[0].blocks).toHaveLength(2);
});
