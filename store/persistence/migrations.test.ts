import { evaluate } from "sizing";
import { backupText } from "store/backup/backupText";
import { readBackupText } from "store/backup/readBackup";
import { salvage } from "store/backup/salvage";
import { deleteRow, saveRow } from "testing/changes";
import { deleteSystem, editSystem } from "store/changes";
import { COLLECTIONS } from "store/data";
import { hasFields } from "store/equal";
import { planIn } from "store/plans";
import { undoing } from "store/undo";
import {
  afterRestart,
  entriesOf,
  fillUp,
  FORMAT_1,
  openDatabase,
} from "testing/databases";
import formatOne from "testing/fixtures/store-v1.json";
import formatTwo from "testing/fixtures/store-v2.json";
import formatTwoOpened from "testing/fixtures/store-v2-opened.json";
import formatThree from "testing/fixtures/store-v3.json";
import formatThreeOpened from "testing/fixtures/store-v3-opened.json";
import { createMemoryStorage } from "testing/memoryStorage";
import { keyOf } from "./format";
import { bytesIn, MAX_VALUE_BYTES } from "./keySize";

const recordsOf = (name) => formatOne[keyOf(name)].records;
const withRecords = (lists) =>
  createMemoryStorage([
    ...FORMAT_1,
    ...Object.entries(lists).map(([name, records]) => [
      keyOf(name),
      JSON.stringify({ version: 1, records }),
    ]),
  ]);
const versionsIn = (storage) =>
  COLLECTIONS.map(
    (name) => JSON.parse(storage.values.get(keyOf(name))).version,
  );

test("a store of format 1 opens whole, with every value it had", async () => {
  const storage = createMemoryStorage(FORMAT_1);
  const { phase, damaged, data } = (await openDatabase(storage)).state();
  expect({ phase, damaged }).toEqual({ phase: "ready", damaged: [] });
  for (const name of COLLECTIONS)
    expect(data[name]).toMatchObject(
      recordsOf(name).map(({ ownFeed: _ownFeed, ...kept }) => kept),
    );
  expect(data.loads.map(({ feed }) => feed)).toEqual([
    "battery",
    "bus",
    "bus",
    "bus",
  ]);
  expect(data.systems.map(({ incomplete }) => incomplete)).toEqual([
    false,
    false,
  ]);
  expect(
    evaluate(planIn(data, "boat")).circuits["boat-l0"].chosenSize.label,
  ).toBe("4 AWG");

  expect(versionsIn(storage)).toEqual([3, 3, 3, 3, 3]);
  expect((await afterRestart(storage)).data).toEqual(data);
});

test("chargers of format 1 stay on the battery with no length", async () => {
  const [charger] = recordsOf("chargers");
  const chargers = ["shore", "alternator", "dcdc"].map((type) => ({
    ...charger,
    id: type,
    type,
  }));
  const { data } = await afterRestart(withRecords({ chargers }));
  const lead = { feed: "battery", lengthOneWayM: null, cables: 1 };
  expect(data.chargers).toMatchObject([
    { ...lead, routing: "normal", engineSpace: false, supply: null },
    { ...lead, routing: "open", engineSpace: true, supply: null },
    { ...lead, supply: { voltage: 12, lengthOneWayM: null, cables: 1 } },
  ]);
});

test("a store of format 2 opens as it did on the day of its release, with a voltage for each maker's fuse, and motors on the app's limit", async () => {
  const storage = createMemoryStorage(entriesOf(formatTwo));
  const { state } = await openDatabase(storage);
  expect(state()).toMatchObject({ damaged: [], data: formatTwoOpened });
  const { voltage } = formatTwoOpened.systems[0];
  for (const [key, { records }] of Object.entries(formatTwo))
    expect(JSON.parse(storage.values.get(key))).toEqual({
      version: 3,
      records: records.map((record) => ({
        ...record,
        ...(key === keyOf("loads") &&
          record.makerFuseA && { madeForV: voltage }),
        ...(record.kind === "motor" && { dropLimitPct: undefined }),
      })),
    });
  expect(state().data.loads.map((load) => load.madeForV)).toContain(voltage);
});

test("a store of format 3 opens as it did on the day of its release, and is written back unchanged", async () => {
  const storage = createMemoryStorage(entriesOf(formatThree));
  const { state, commit } = await openDatabase(storage);
  expect(state()).toMatchObject({ damaged: [], data: formatThreeOpened });
  await commit((data) => JSON.parse(JSON.stringify(data)));
  for (const [key, value] of Object.entries(formatThree))
    expect(JSON.parse(storage.values.get(key))).toEqual(value);
});

test("the fixture of format 3 stores every field that a record has", async () => {
  const pathsIn = (value, path) =>
    Object.entries(hasFields(value) ? value : {}).flatMap(([key, inner]) => {
      const next = Array.isArray(value) ? path : `${path}.${key}`;
      return [next, ...pathsIn(inner, next)];
    });
  const { data } = await afterRestart(
    createMemoryStorage(entriesOf(formatThree)),
  );
  for (const name of COLLECTIONS)
    expect(new Set(pathsIn(formatThree[keyOf(name)].records, name))).toEqual(
      new Set(pathsIn(data[name], name)),
    );
});

test.each([
  ["motor", 10, null],
  ["motor", 5, 5],
  ["dc", 10, 10],
])(
  "an old %s load with a limit of %d%% opens with %s",
  async (kind, dropLimitPct, opened) => {
    const [load] = formatTwo[keyOf("loads")].records;
    const loads = { version: 2, records: [{ ...load, kind, dropLimitPct }] };
    const storage = createMemoryStorage(
      entriesOf({ ...formatTwo, [keyOf("loads")]: loads }),
    );
    const { state } = await openDatabase(storage);
    expect(state().data.loads[0].dropLimitPct).toBe(opened);
  },
);

test("a maker's fuse takes its own system's voltage, and one whose system is unreadable marks no other", async () => {
  const [system] = recordsOf("systems");
  const voltages = [12, 48, 13];
  const { data } = await afterRestart(
    withRecords({
      systems: voltages.map((voltage) => ({
        ...system,
        id: `s${voltage}`,
        voltage,
      })),
      loads: voltages.map((voltage) => ({
        ...recordsOf("loads")[0],
        id: `l${voltage}`,
        systemId: `s${voltage}`,
        makerFuseA: 15,
      })),
    }),
  );
  expect(data.loads.map((load) => load.madeForV)).toEqual([12, 48]);
  expect(data.systems.map((each) => each.incomplete)).toEqual([false, false]);
});

test("a change that 1.1.0 left cut off is reverted by its format 2 journal", async () => {
  const whole = await afterRestart(createMemoryStorage(entriesOf(formatTwo)));
  const { records } = formatTwo[keyOf("loads")];
  const owners = [...new Set(records.map((load) => load.systemId))];
  const old = records.map((load, place) => [place, load]);
  const cutOff = entriesOf({
    ...formatTwo,
    [keyOf("loads")]: { version: 2, records: records.slice(1) },
    [keyOf("journal")]: {
      version: 2,
      entries: [{ collection: "loads", owners, old }],
    },
  });
  expect(await afterRestart(createMemoryStorage(cutOff))).toEqual(whole);
});

test.each([
  ["whole", FORMAT_1],
  [
    "that never had a charger",
    FORMAT_1.filter(([key]) => key !== keyOf("chargers")),
  ],
])(
  "migrating a store %s can be cut off at any write, and is finished later",
  async (_which, entries) => {
    const whole = await afterRestart(createMemoryStorage(entries));
    for (let cut = 0; cut < 7; cut++) {
      for (const fails of [(at) => at >= cut, (at) => at === cut]) {
        const storage = createMemoryStorage(entries);
        let writes = 0;
        storage.failWrite = () => fails(writes++) && "before";
        expect((await openDatabase(storage)).state()).toEqual(whole);
        storage.failWrite = () => false;
        expect((await openDatabase(storage)).state()).toEqual(whole);
        expect(versionsIn(storage)).toEqual([3, 3, 3, 3, 3]);
      }
    }
  },
);

test("a key whose migration does not fit stays in format 1, blocks nothing, and follows when there is room", async () => {
  const [charger] = recordsOf("chargers");
  const chargers = Array.from({ length: 60 }, (_, index) => ({
    ...charger,
    id: `c${index}`,
    type: "alternator",
  }));
  const storage = withRecords({ chargers });
  fillUp(storage);
  const { commit, state } = await openDatabase(storage);
  await commit(deleteRow("batteries", "boat-b0"));
  expect(versionsIn(storage)).toEqual([3, 3, 3, 1, 3]);
  expect((await afterRestart(storage)).data).toEqual(state().data);

  storage.capacity = Infinity;
  await commit(deleteRow("loads", "boat-l0"));
  expect(versionsIn(storage)).toEqual([3, 3, 3, 3, 3]);
});

test("a format 1 store at its limit of 4,100 loads opens whole on a full device, and can be edited and deleted from", async () => {
  const idOf = (number) => String(number).padStart(36, "0");
  const systems = Array.from({ length: 41 }, (_, index) => ({
    ...recordsOf("systems")[0],
    id: idOf(index),
  }));
  const loads = Array.from({ length: 4100 }, (_, index) => ({
    ...recordsOf("loads")[0],
    id: idOf(index + 100),
    systemId: idOf(index % 41),
    name: "x".repeat(60),
    powerW: 100 / 3,
    currentA: 100 / 36,
    lengthOneWayM: 10 / 3,
  }));
  const storage = withRecords({ systems, loads, batteries: [], chargers: [] });
  expect(storage.values.get(keyOf("loads")).length).toBeGreaterThan(1_900_000);
  fillUp(storage);

  const { commit, state } = await openDatabase(storage);
  expect(state().data.loads).toHaveLength(4100);
  await commit(saveRow("loads", { ...state().data.loads[7], peakW: 900 }));
  await commit(editSystem(idOf(3), { voltage: 24 }));
  await commit(deleteRow("loads", idOf(100)));
  await commit(deleteSystem(idOf(5)));
  const { data } = await afterRestart(storage);
  expect(data.loads).toHaveLength(3999);
  expect(data).toEqual(state().data);
});

// The rows that each migration lengthens most, in a key as full as that release let it get.
describe.each([
  {
    version: 2,
    name: "loads",
    bytes: 2_090_000,
    row: { makerFuseA: 5, name: ',"0":,"systemId":', powerW: 12, currentA: 1 },
  },
  {
    version: 1,
    name: "chargers",
    bytes: 2_000_000,
    row: {
      type: "alternator",
      outputA: 60,
      outputV: 12,
      enabled: false,
      componentId: "x",
    },
  },
])(
  "format $version with $bytes bytes of $name",
  ({ version, name, bytes, row }) => {
    const idOf = (number) => String(number).padStart(36, "0");
    const rowAt = (index) => ({
      id: idOf(index + 1000),
      systemId: idOf(Math.floor(index / 60)),
      hoursPerDay: 1,
      ...row,
    });
    const count = Math.floor(
      (bytes - 30) / (JSON.stringify(rowAt(0)).length + 1),
    );
    const rows = Array.from({ length: count }, (_, index) => rowAt(index));
    const systems = Array.from(
      { length: Math.ceil(count / 60) },
      (_, index) => ({
        ...recordsOf("systems")[0],
        blocks: [],
        id: idOf(index),
      }),
    );
    const lists = {
      systems,
      loads: [],
      batteries: [],
      chargers: [],
      settings: [],
      [name]: rows,
    };
    const fullStorage = () =>
      createMemoryStorage(
        COLLECTIONS.map((each) => [
          keyOf(each),
          JSON.stringify({ version, records: lists[each] }),
        ]),
      );

    test("migrates whole within Android's limit, and takes an edit, a deletion and an Undo", async () => {
      const storage = fullStorage();
      const { commit, state } = await openDatabase(storage);
      expect(state().data[name]).toMatchObject(rows);
      expect(versionsIn(storage)).toEqual([3, 3, 3, 3, 3]);
      expect(bytesIn(storage.values.get(keyOf(name)))).toBeLessThanOrEqual(
        MAX_VALUE_BYTES,
      );

      await commit(
        saveRow(name, { ...state().data[name][0], hoursPerDay: 2.5 }),
      );
      await commit(editSystem(idOf(0), { voltage: 48 }));
      await commit(deleteRow(name, rows[1].id));
      const { before, after } = await commit(deleteSystem(idOf(1)));
      await commit(undoing(before, after));
      expect(await afterRestart(storage)).toEqual({
        phase: "ready",
        damaged: [],
        data: before,
      });
    });

    test("comes back from its old backup, and from a new one", async () => {
      const { data } = await afterRestart(fullStorage());
      const app = "low-voltage-wiring-calculator";
      for (const text of [
        JSON.stringify({ app, version, ...lists }),
        backupText(data, new Date()),
      ])
        expect(readBackupText(text).data).toEqual(data);
    });

    test("keeps every whole row when its migrated key is cut off", async () => {
      const storage = fullStorage();
      const { data } = (await openDatabase(storage)).state();
      storage.values.set(
        keyOf(name),
        storage.values.get(keyOf(name)).slice(0, -1),
      );
      const { losses } = await openDatabase(storage);
      expect(salvage(await losses()).data[name]).toEqual(data[name]);
      for (const text of storage.values.values())
        expect(bytesIn(text)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
    });
  },
);
