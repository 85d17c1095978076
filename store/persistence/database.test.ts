import { deleteRow, saveRow } from "testing/changes";
import { addPlan, changePlan, deleteSystem, editSystem } from "store/changes";
import { COLLECTIONS } from "store/data";
import { planIn } from "store/plans";
import {
  afterRestart,
  databaseAfter,
  fillUp,
  FORMAT_1,
  openDatabase,
  reasonOf,
} from "testing/databases";
import { createMemoryStorage } from "testing/memoryStorage";
import { planOf } from "testing/plans";
import { keyOf } from "./format";
import { MAX_VALUE_BYTES } from "./keySize";

const VAN = planOf({ loads: [{}, {}], batteries: [{}], chargers: [{}] });
const everythingIn = (storage) => [...storage.values.values()].join();

/** The planner takes over the last battery's chemistry, which makes the systems grow. */
const deleteBatteries = (systemId) =>
  changePlan(systemId, ({ system, ...rows }) => ({
    ...rows,
    system: {
      ...system,
      bankPlan: { ...system.bankPlan, chemistry: "lifepo4" },
    },
    batteries: [],
  }));

test("a failed write is refused and changes no state", async () => {
  const { commit, data, storage } = await databaseAfter();
  storage.failWrite = () => "before";
  expect(await reasonOf(commit(addPlan(VAN)))).toBe("writeFailed");
  expect(data().systems).toEqual([]);
});

test("opening an empty or a tidy store writes nothing, and deleting a load writes the loads and then the date, with no journal", async () => {
  const { storage, commit } = await databaseAfter();
  expect(storage.values.size).toBe(0);
  await commit(addPlan(VAN));
  storage.failWrite = jest.fn(() => false);
  const reopened = await openDatabase(storage);
  await reopened.commit(deleteRow("loads", "s-l0"));
  expect(storage.failWrite.mock.calls).toEqual([
    ["wiring.loads"],
    ["wiring.systems"],
  ]);
});

test.each(["loads", "chargers"])(
  "deleting a load and a charger while the %s cannot be written is refused, and both stay",
  async (name) => {
    const { commit, storage } = await databaseAfter(addPlan(VAN));
    storage.failWrite = (key) => key === keyOf(name) && "before";
    const change = changePlan("s", (plan) => ({
      ...plan,
      loads: plan.loads.slice(1),
      chargers: [],
    }));
    expect(await reasonOf(commit(change))).toBe("writeFailed");
    expect(planIn((await afterRestart(storage)).data, "s")).toEqual(VAN);
  },
);

test("a load is saved even where its system's date cannot be, which follows with the next change", async () => {
  const { commit, storage, data } = await databaseAfter(addPlan(VAN));
  storage.failWrite = (key) => key === keyOf("systems") && "before";
  await commit(deleteRow("loads", "s-l0"));
  expect((await afterRestart(storage)).data.loads).toHaveLength(1);
  storage.failWrite = () => false;
  await commit((same) => same);
  expect((await afterRestart(storage)).data).toEqual(data());
});

test("adding a load and renaming the system, refused while the loads are still in format 1, leaves no load behind", async () => {
  const storage = createMemoryStorage(FORMAT_1);
  storage.failWrite = () => "before";
  const { commit, state } = await openDatabase(storage);
  const before = state().data;
  // The first write of the loads is the only one that works.
  let isFirst = true;
  storage.failWrite = (key) => {
    const works = isFirst && key === keyOf("loads");
    if (works) isFirst = false;
    return !works && "before";
  };
  const change = changePlan("boat", (plan) => ({
    ...plan,
    system: { ...plan.system, name: "x".repeat(60) },
    loads: [...plan.loads, { ...plan.loads[0], id: "added" }],
  }));
  expect(await reasonOf(commit(change))).toBe("writeFailed");
  expect((await afterRestart(storage)).data).toEqual(before);
});

test("a deleted system leaves none of its rows in storage", async () => {
  const storage = createMemoryStorage(FORMAT_1);
  await (await openDatabase(storage)).commit(deleteSystem("boat"));
  expect(everythingIn(storage)).not.toContain('"boat');
});

describe("rows left by a cut-off delete", () => {
  async function cutOff() {
    const database = await databaseAfter(addPlan(VAN));
    database.storage.failWrite = (key) => key !== keyOf("systems") && "before";
    await database.commit(deleteSystem("s"));
    database.storage.failWrite = () => false;
    expect(everythingIn(database.storage)).toContain("s-l0");
    return database;
  }

  test("are swept at the next start", async () => {
    const { storage } = await cutOff();
    expect((await openDatabase(storage)).state().damaged).toEqual([]);
    expect(everythingIn(storage)).not.toContain("s-l0");
  });

  test("do not join a system that comes back under the same id", async () => {
    const { storage, commit } = await cutOff();
    let writes = 0;
    storage.failWrite = (key) => {
      if (writes > 0 || key === keyOf("systems")) writes++;
      return writes > 1 && "before";
    };
    await commit(addPlan(planOf()));
    expect(planIn((await afterRestart(storage)).data, "s")).toEqual(planOf());
  });
});

test("two saves at once both land, and the same save twice lands once", async () => {
  const { commit, storage } = await databaseAfter();
  const [a, b] = ["a", "b"].map((id) =>
    saveRow("loads", { ...VAN.loads[0], id }),
  );
  await Promise.all([addPlan(VAN), addPlan(VAN), a, b, b].map(commit));
  const { data } = await afterRestart(storage);
  expect(data.loads.map((load) => load.id)).toEqual(["s-l0", "s-l1", "a", "b"]);
  expect(data.systems).toHaveLength(1);
});

test("two copies of the app on one storage keep each other's changes", async () => {
  const storage = createMemoryStorage(FORMAT_1);
  storage.shared = { exclusively: (task) => task(), onOutsideWrite: () => {} };
  const [first, second] = [
    await openDatabase(storage),
    await openDatabase(storage),
  ];
  await first.commit(addPlan(VAN));
  await second.commit(deleteSystem("boat"));
  const late = saveRow("loads", { ...VAN.loads[0], id: "x", systemId: "boat" });
  expect(await reasonOf(first.commit(late))).toBe("systemGone");
  const { data } = await afterRestart(storage);
  expect(data.systems.map(({ id }) => id)).toEqual(["cabin", "s"]);
});

test.each([
  ["a value out of range", editSystem("s", { autonomyDays: NaN })],
  [
    "a repeated id",
    changePlan("s", (plan) => ({
      ...plan,
      loads: [...plan.loads, plan.loads[0]],
    })),
  ],
])(
  "%s, which could not be read back, is never written",
  async (_what, change) => {
    const { commit } = await databaseAfter(addPlan(VAN));
    expect(await reasonOf(commit(change))).toBe("invalid");
  },
);

test("the store holds 3,000 of the longest loads, then refuses more, and editing and deleting still work", async () => {
  const { commit, data, storage } = await databaseAfter();
  storage.capacity = 6_000_000;
  const load = {
    name: "ü".repeat(60),
    powerW: 100 / 3,
    peakW: 500,
    lengthOneWayM: 10 / 3,
    dutyPct: 30,
    makerFuseA: 15,
    routing: "bundle",
    circuitType: "critical",
    feed: "k".repeat(36),
    wireComponentId: "ancor-marine-grade-tinned-battery-cable-2-0-awg",
    fuseComponentId: "blue-a-series-toggle-breaker-single-pole-15-a",
  };
  const add = (number) => {
    const system = { id: String(number).padStart(36, "0") };
    return reasonOf(
      commit(addPlan(planOf({ system, loads: Array(100).fill(load) }))),
    );
  };
  let outcome = "saved";
  for (let number = 0; outcome === "saved"; number++)
    outcome = await add(number);

  expect(outcome).toBe("storeFull");
  expect(data().loads.length).toBeGreaterThanOrEqual(3000);
  expect(
    Buffer.byteLength(storage.values.get(keyOf("loads"))),
  ).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  await commit(editSystem(data().systems[0].id, { voltage: 48 }));
  await commit(deleteRow("loads", data().loads[0].id));
  await commit(deleteSystem(data().systems[1].id));
  expect(await add(99)).toBe("saved");
});

describe("on a full device", () => {
  const crowded = planOf({
    system: { blocks: [{}] },
    loads: Array(100).fill({ name: "船".repeat(60), feed: "s-k0" }),
    batteries: [{}],
    chargers: [{}],
  });

  test.each([
    ["a load", deleteRow("loads", "s-l0")],
    ["the last battery", deleteBatteries("s")],
    ["a system", deleteSystem("s")],
    [
      "a block with 100 loads",
      changePlan("s", (plan) => ({
        ...plan,
        system: { ...plan.system, blocks: [] },
        loads: plan.loads.map((load) => ({ ...load, feed: "bus" })),
      })),
    ],
  ])("deleting %s works", async (_what, change) => {
    const { commit, data, storage } = await databaseAfter(addPlan(crowded));
    const before = data();
    fillUp(storage);
    await commit(change);
    expect(data()).not.toEqual(before);
    expect((await afterRestart(storage)).data).toEqual(data());
  });

  test("deleting the last battery works where there has never been room for the reserve", async () => {
    const { storage } = await databaseAfter(addPlan(VAN));
    storage.values.delete(keyOf("journal"));
    fillUp(storage);
    await (await openDatabase(storage)).commit(deleteBatteries("s"));
    expect((await afterRestart(storage)).data).toMatchObject({
      systems: [{ bankPlan: { chemistry: "lifepo4" } }],
      batteries: [],
    });
  });

  test("a new system that half fits is refused, leaves nothing, and blocks no deletion", async () => {
    const { commit, storage } = await databaseAfter(addPlan(VAN));
    const before = new Map(storage.values);
    storage.capacity = storage.used() + 1000;
    const other = planOf({
      system: { id: "t" },
      loads: Array(20).fill({}),
      chargers: [{}],
    });
    expect(await reasonOf(commit(addPlan(other)))).toBe("writeFailed");
    expect(storage.values).toEqual(before);
    expect(await reasonOf(commit(deleteBatteries("s")))).toBe("saved");
  });
});

describe.each([...COLLECTIONS, "journal"])("the %s key", (name) => {
  const key = keyOf(name);

  test("from a newer version stops every write", async () => {
    const storage = createMemoryStorage([
      ...FORMAT_1,
      [key, '{"version":4,"rows":{}}'],
    ]);
    const before = [...storage.values];
    const { state, commit } = await openDatabase(storage);
    expect(state().phase).toBe("newer");
    expect(await reasonOf(commit(addPlan(VAN)))).toBe("locked");
    expect([...storage.values]).toEqual(before);
  });

  test("failing to read stops every write until a second try succeeds", async () => {
    const storage = createMemoryStorage(FORMAT_1);
    storage.failRead = (read) => read === key;
    const { state, commit, open } = await openDatabase(storage);
    expect(state().phase).toBe("unreadable");
    expect(await reasonOf(commit(addPlan(VAN)))).toBe("locked");
    expect([...storage.values]).toEqual(FORMAT_1);
    storage.failRead = () => false;
    await open();
    expect(state().data.loads).toHaveLength(4);
  });
});
