import { evaluate } from "sizing";
import { deleteRow, saveRow } from "testing/changes";
import {
  acceptAsComplete,
  addPlan,
  deleteSystem,
  editSystem,
} from "store/changes";
import { COLLECTIONS, ROW_COLLECTIONS } from "store/data";
import { importing } from "store/backup/importing";
import { dataOf, planIn } from "store/plans";
import {
  afterRestart,
  databaseAfter,
  fillUp,
  FORMAT_1,
  openDatabase,
  reasonOf,
} from "testing/databases";
import formatOne from "testing/fixtures/store-v1.json";
import { createMemoryStorage } from "testing/memoryStorage";
import { planOf } from "testing/plans";
import { keyOf } from "./format";

jest.mock("expo-crypto", () => ({}));

const whole = (id, loadCount = 2) =>
  planOf({
    system: { id },
    loads: Array(loadCount).fill({ amps: 0.1 }),
    batteries: [{}],
    chargers: [{}],
  });
const marked = ({ data }) =>
  data.systems.filter(({ incomplete }) => incomplete).map(({ id }) => id);
const setAsideKeys = (storage) =>
  [...storage.values.keys()].filter((key) => key.includes("setAside"));
const textOf = async ({ losses }) =>
  (await losses()).map(({ text }) => text).join();
const withoutLast = (text) => text.slice(0, -1);
const withBadLoad = (text) =>
  text.replace('"hoursPerDay":1', '"hoursPerDay":25');

/** Two systems, "a" and "b", with one key's text spoiled. */
async function spoiled(name, spoil, loadCount) {
  const { storage } = await databaseAfter(
    addPlan(whole("a", loadCount)),
    addPlan(whole("b", loadCount)),
  );
  const text = spoil(storage.values.get(keyOf(name)));
  if (text === null) storage.values.delete(keyOf(name));
  else storage.values.set(keyOf(name), text);
  return storage;
}

test("broken loads mark every system until they are discarded, whatever is saved meanwhile", async () => {
  const storage = await spoiled("loads", withoutLast);
  const broken = storage.values.get(keyOf("loads"));
  const database = await openDatabase(storage);
  expect(evaluate(planIn(database.state().data, "a")).findings).toContainEqual(
    expect.objectContaining({ code: "dataMissing", severity: "warning" }),
  );
  await database.commit(saveRow("loads", whole("a").loads[0]));
  await database.commit(addPlan(whole("new")));

  const later = await openDatabase(storage);
  expect(later.state().damaged).toEqual(["loads"]);
  expect(marked(later.state())).toEqual(["a", "b"]);
  expect(await textOf(later)).toContain(broken);

  await later.discardUnreadable();
  await later.commit(acceptAsComplete);
  const settled = await afterRestart(storage);
  expect([settled.damaged, marked(settled), setAsideKeys(storage)]).toEqual([
    [],
    [],
    [],
  ]);
  expect(settled.data.loads).toHaveLength(3);
});

test.each(ROW_COLLECTIONS)(
  "a missing %s key marks every system",
  async (name) => {
    const storage = await spoiled(name, () => null);
    await (await openDatabase(storage)).commit(addPlan(whole("new")));
    expect(marked(await afterRestart(storage))).toEqual(["a", "b"]);
  },
);

test("one bad load marks its own system, and only it is set aside", async () => {
  const storage = await spoiled("loads", withBadLoad);
  await openDatabase(storage);
  const state = await afterRestart(storage);
  expect(marked(state)).toEqual(["a"]);
  expect(state.data.loads.map(({ id }) => id)).toEqual([
    "a-l1",
    "b-l0",
    "b-l1",
  ]);
  expect(
    JSON.parse(storage.values.get("wiring.setAside.loads.1")),
  ).toMatchObject({
    version: 3,
    records: [{ id: "a-l0", hoursPerDay: 25 }],
  });
});

test("a bad system is set aside with its rows, and the other stays unmarked", async () => {
  const storage = await spoiled("systems", (text) =>
    text.replace('"voltage":12', '"voltage":13'),
  );
  const { state, losses } = await openDatabase(storage);
  expect(state().data).toEqual(dataOf(whole("b")));
  for (const id of ["a", "a-l0", "a-l1", "a-b0", "a-c0"])
    expect(await textOf({ losses })).toContain(`"id":"${id}"`);
});

test("rows whose systems key is missing are set aside, not swept", async () => {
  const storage = createMemoryStorage(
    FORMAT_1.filter(([key]) => key !== "wiring.systems"),
  );
  await (await openDatabase(storage)).commit(addPlan(whole("new")));
  expect(JSON.parse(storage.values.get("wiring.setAside.loads.1"))).toEqual(
    formatOne["wiring.loads"],
  );
});

test("a journal that cannot be read marks every system", async () => {
  const storage = await spoiled("journal", () => '{"version":2,"entr');
  await openDatabase(storage);
  expect(marked(await afterRestart(storage))).toEqual(["a", "b"]);
});

test("loads that format 1 set aside are reported again, and can be discarded", async () => {
  const storage = createMemoryStorage([
    ...FORMAT_1,
    ["wiring.setAside.loads.1", "{broken"],
  ]);
  const { state, discardUnreadable } = await openDatabase(storage);
  expect([state().damaged, marked(state())]).toEqual([
    ["loads"],
    ["boat", "cabin"],
  ]);
  await discardUnreadable();
  expect(setAsideKeys(storage)).toEqual([]);
});

test("replacing one system from a file unmarks that one", async () => {
  const { commit, state } = await openDatabase(
    await spoiled("loads", withoutLast),
  );
  await commit(importing(dataOf(whole("a")), { replaced: new Set(["a"]) }));
  expect(marked(state())).toEqual(["b"]);
  expect(planIn(state().data, "a").loads).toEqual(whole("a").loads);
});

describe.each(COLLECTIONS)("the %s key", (name) => {
  const { records } = formatOne[keyOf(name)];
  const listing = (list) => JSON.stringify({ version: 1, records: list });

  test.each([
    ["truncated", listing(records).slice(0, -20)],
    ["empty", ""],
    ["null", "null"],
    ["a bare list", JSON.stringify(records)],
    [
      "with wrong types",
      listing([{ ...records[0], id: 7, language: 7 }, null]),
    ],
  ])(
    "%s is reported, and kept once however its move is cut off",
    async (_how, text) => {
      const initial = [...FORMAT_1, [keyOf(name), text]];
      const expected = await afterRestart(createMemoryStorage(initial));
      expect(expected.damaged).toContain(name);
      for (let cut = 0; cut < 12; cut++) {
        const storage = createMemoryStorage(initial);
        let writes = 0;
        storage.failWrite = () => writes++ >= cut && "before";
        await openDatabase(storage);
        storage.failWrite = () => false;
        expect((await openDatabase(storage)).state()).toEqual(expected);
        expect(storage.values.get(`wiring.setAside.${name}.1`)).toBe(text);
        expect(storage.values.has(`wiring.setAside.${name}.2`)).toBe(false);
      }
    },
  );

  test("with a repeated record opens the first", async () => {
    const storage = createMemoryStorage([
      ...FORMAT_1,
      [keyOf(name), listing([...records, records[0]])],
    ]);
    const { data, damaged } = await afterRestart(storage);
    expect([data[name].length, damaged]).toEqual([records.length, [name]]);
  });
});

describe("on a full device", () => {
  test("a bad load is set aside in the reserve's room, and another load can be deleted", async () => {
    const storage = await spoiled("loads", withBadLoad);
    fillUp(storage);
    await (await openDatabase(storage)).commit(deleteRow("loads", "b-l0"));
    const state = await afterRestart(storage);
    expect([state.data.loads.length, marked(state)]).toEqual([2, ["a"]]);
  });

  test("broken loads with no room for a copy block only new loads, until they are discarded", async () => {
    const storage = await spoiled(
      "loads",
      (text) => text + "x".repeat(200_000),
    );
    const broken = storage.values.get(keyOf("loads"));
    fillUp(storage);
    const database = await openDatabase(storage);
    const addLoad = saveRow("loads", whole("a").loads[0]);
    expect(await reasonOf(database.commit(addLoad))).toBe("unreadableInTheWay");
    await database.commit(deleteRow("batteries", "a-b0"));
    await database.commit(deleteSystem("b"));
    await database.commit(editSystem("a", { name: "Renamed" }));
    expect(storage.values.get(keyOf("loads"))).toBe(broken);
    expect(await textOf(database)).toContain(broken);

    fillUp(storage);
    await database.discardUnreadable();
    await database.commit(acceptAsComplete);
    await database.commit(addLoad);
    const state = await afterRestart(storage);
    expect([state.damaged, marked(state), state.data.loads.length]).toEqual([
      [],
      [],
      1,
    ]);
  });
});
