import { deleteRow, saveRow } from "testing/changes";
import { addPlan, changePlan, deleteSystem, editSystem } from "store/changes";
import { COLLECTIONS } from "store/data";
import { planIn } from "store/plans";
import {
  afterRestart,
  archiveAfter,
  fillUp,
  FORMAT_1,
  openArchive,
  reasonOf,
} from "testing/archives";
import { createMemoryStorage } from "testing/memoryStorage";
import { planOf } from "testing/plans";
import { keyOf, MAX_VALUE_BYTES } from "./format";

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
  const { commit, data, storage } = await archiveAfter();
  storage.failWrite = () => "before";
  expect(await reasonOf(commit(addPlan(VAN)))).toBe("writeFailed");
  expect(data().systems).toEqual([]);
});

test("opening an empty or a tidy store writes nothing, and a change to one collection writes once", async () => {
  const { storage, commit } = await archiveAfter();
  expect(storage.values.size).toBe(0);
  await commit(addPlan(VAN));
  storage.failWrite = jest.fn(() => false);
  const reopened = await openArchive(storage);
  await reopened.commit(deleteRow("loads", "s-l0"));
  expect(storage.failWrite.mock.calls).toEqual([["wiring.loads"]]);
});

test.each(["loads", "chargers"])(
  "deleting a load and a charger while the %s cannot be written is refused, and both stay",
  async (name) => {
    const { commit, storage } = await archiveAfter(addPlan(VAN));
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

test("a deleted system leaves none of its rows in storage", async () => {
  const storage = createMemoryStorage(FORMAT_1);
  await (await openArchive(storage)).commit(deleteSystem("boat"));
  expect(everythingIn(storage)).not.toContain('"boat');
});

describe("rows left by a cut-off delete", () => {
  async function cutOff() {
    const archive = await archiveAfter(addPlan(VAN));
    archive.storage.failWrite = (key) => key !== keyOf("systems") && "before";
    await archive.commit(deleteSystem("s"));
    archive.storage.failWrite = () => false;
    expect(everythingIn(archive.storage)).toContain("s-l0");
    return archive;
  }

  test("are swept at the next start", async () => {
    const { storage } = await cutOff();
    expect((await openArchive(storage)).state().damaged).toEqual([]);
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
  const { commit, storage } = await archiveAfter();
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
    await openArchive(storage),
    await openArchive(storage),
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
    const { commit } = await archiveAfter(addPlan(VAN));
    expect(await reasonOf(commit(change))).toBe("invalid");
  },
);

test("the store holds 3,000 of the longest loads, then refuses more, and editing and deleting still work", async () => {
  const { commit, data, storage } = await archiveAfter();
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
    const { commit, data, storage } = await archiveAfter(addPlan(crowded));
    const before = data();
    fillUp(storage);
    await commit(change);
    expect(data()).not.toEqual(before);
    expect((await afterRestart(storage)).data).toEqual(data());
  });

  test("deleting the last battery works where there has never been room for the reserve", async () => {
    const { storage } = await archiveAfter(addPlan(VAN));
    storage.values.delete(keyOf("journal"));
    fillUp(storage);
    await (await openArchive(storage)).commit(deleteBatteries("s"));
    expect((await afterRestart(storage)).data).toMatchObject({
      systems: [{ bankPlan: { chemistry: "lifepo4" } }],
      batteries: [],
    });
  });

  test("a new system that half fits is refused, leaves nothing, and blocks no deletion", async () => {
    const { commit, storage } = await archiveAfter(addPlan(VAN));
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
      [key, '{"version":3,"rows":{}}'],
    ]);
    const before = [...storage.values];
    const { state, commit } = await openArchive(storage);
    expect(state().phase).toBe("newer");
    expect(await reasonOf(commit(addPlan(VAN)))).toBe("locked");
    expect([...storage.values]).toEqual(before);
  });

  test("failing to read stops every write until a second try succeeds", async () => {
    const storage = createMemoryStorage(FORMAT_1);
    storage.failRead = (read) => read === key;
    const { state, commit, open } = await openArchive(storage);
    expect(state().phase).toBe("unreadable");
    expect(await reasonOf(commit(addPlan(VAN)))).toBe("locked");
    expect([...storage.values]).toEqual(FORMAT_1);
    storage.failRead = () => false;
    await open();
    expect(state().data.loads).toHaveLength(4);
  });
});
