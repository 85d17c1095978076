import { evaluate } from "sizing";
import stored from "testing/fixtures/store-v1.json";
import { planOf } from "testing/plans";
import { openArchive } from "testing/archives";
import {
  addPlan,
  deleteRow,
  deleteSystem,
  editSettings,
  editSystem,
  saveRow,
} from "store/changes";
import { fromFormat1 } from "./migrations";
import { COLLECTIONS } from "store/data";
import { keyOf, MAX_VALUE_BYTES } from "./format";
import { createMemoryStorage } from "testing/memoryStorage";
import { planIn } from "store/plans";

const FIXTURE = Object.entries(stored).map(([key, value]) => [
  key,
  JSON.stringify(value),
]);
const migrated = (name, records) =>
  records.map((record) => fromFormat1(name, record));
const VAN = planOf({ loads: [{}, {}], batteries: [{}], chargers: [{}] });
const reasonOf = (promise) =>
  promise.then(
    () => "saved",
    (refusal) => refusal.reason,
  );
const withValue = (key, text) => createMemoryStorage([...FIXTURE, [key, text]]);

test("a store of format 1 opens whole, and opening it writes nothing", async () => {
  const storage = createMemoryStorage(FIXTURE);
  const { state } = await openArchive(storage);
  expect(state()).toMatchObject({ phase: "ready", damaged: [] });
  for (const name of COLLECTIONS)
    expect(state().data[name]).toEqual(
      migrated(name, stored[keyOf(name)].records),
    );
  expect([...storage.values]).toEqual(FIXTURE);
  expect(
    evaluate(planIn(state().data, "boat")).circuits["boat-l0"].chosenSize.label,
  ).toBe("4 AWG");
});

test("a failed write is refused and changes no state", async () => {
  const storage = createMemoryStorage();
  const { commit, state } = await openArchive(storage);
  storage.failWrite = () => "before";
  expect(await reasonOf(commit(addPlan(VAN)))).toBe("writeFailed");
  expect(state().data.systems).toEqual([]);
});

test("a deleted system leaves none of its rows in storage", async () => {
  const storage = createMemoryStorage(FIXTURE);
  await (await openArchive(storage)).commit(deleteSystem("boat"));
  expect([...storage.values.values()].join()).not.toContain('"boat');
});

test("rows left by a cut-off delete are swept at the next start", async () => {
  const storage = createMemoryStorage(FIXTURE);
  storage.failWrite = (key) => key !== keyOf("systems") && "before";
  await (await openArchive(storage)).commit(deleteSystem("boat"));
  storage.failWrite = () => false;
  expect((await openArchive(storage)).state().damaged).toEqual([]);
  expect([...storage.values.values()].join()).not.toContain('"boat');
});

test("a new voltage keeps each load's power and refreshes its current", async () => {
  const { commit, state } = await openArchive(createMemoryStorage());
  await commit(addPlan(VAN));
  await commit(editSystem("s", { voltage: 24 }));
  expect(state().data.loads[0]).toMatchObject({ powerW: 120, currentA: 5 });
});

test("two saves at once both land, and the same save twice lands once", async () => {
  const storage = createMemoryStorage();
  const { commit } = await openArchive(storage);
  const [a, b] = ["a", "b"].map((id) =>
    saveRow("loads", { ...VAN.loads[0], id }),
  );
  await Promise.all([addPlan(VAN), addPlan(VAN), a, b, b].map(commit));
  const { data } = (await openArchive(storage)).state();
  expect(data.loads.map((load) => load.id)).toEqual(["s-l0", "s-l1", "a", "b"]);
  expect(data.systems).toHaveLength(1);
});

test("two copies of the app on one storage keep each other's changes", async () => {
  const storage = createMemoryStorage(FIXTURE);
  storage.shared = { exclusively: (task) => task(), onOutsideWrite: () => {} };
  const [first, second] = [
    await openArchive(storage),
    await openArchive(storage),
  ];
  await first.commit(addPlan(VAN));
  await second.commit(deleteSystem("boat"));
  expect(
    await reasonOf(
      first.commit(saveRow("loads", { ...VAN.loads[0], systemId: "boat" })),
    ),
  ).toBe("systemGone");
  expect(
    (await openArchive(storage)).state().data.systems.map(({ id }) => id),
  ).toEqual(["cabin", "s"]);
});

test("the 101st load is refused, and the 100th can still be edited", async () => {
  const plan = planOf({ loads: Array(100).fill({}) });
  const { commit } = await openArchive(createMemoryStorage());
  await commit(addPlan(plan));
  expect(
    await reasonOf(commit(saveRow("loads", { ...plan.loads[0], id: "more" }))),
  ).toBe("tooManyLoads");
  expect(
    await reasonOf(
      commit(saveRow("loads", { ...plan.loads[99], name: "Last" })),
    ),
  ).toBe("saved");
});

test("a record that could not be read back is never written", async () => {
  const { commit } = await openArchive(createMemoryStorage(FIXTURE));
  expect(
    await reasonOf(commit(editSystem("boat", { autonomyDays: NaN }))),
  ).toBe("invalid");
});

test("the store holds 3,000 of the longest loads, then refuses, and deleting still works", async () => {
  const storage = createMemoryStorage();
  const { commit, state } = await openArchive(storage);
  const load = {
    name: "ü".repeat(60),
    powerW: 100 / 3,
    lengthOneWayM: 10 / 3,
    wireComponentId: "ancor-marine-grade-tinned-battery-cable-2-0-awg",
    fuseComponentId: "blue-a-series-toggle-breaker-single-pole-15-a",
  };
  const add = (number) =>
    reasonOf(
      commit(
        addPlan(
          planOf({
            system: { id: String(number).padStart(36, "0") },
            loads: Array(100).fill(load),
          }),
        ),
      ),
    );
  let outcome = "saved";
  for (let number = 0; outcome === "saved" && number < 60; number++)
    outcome = await add(number);

  expect(outcome).toBe("storeFull");
  expect(state().data.loads.length).toBeGreaterThanOrEqual(3000);
  expect(
    Buffer.byteLength(storage.values.get(keyOf("loads"))),
  ).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  await commit(deleteRow("loads", state().data.loads[0].id));
  await commit(deleteSystem(state().data.systems[1].id));
  expect(await add(99)).toBe("saved");
});

describe.each(COLLECTIONS)("the %s key", (name) => {
  const key = keyOf(name);
  const { records } = stored[key];
  const touchEveryKey = async ({ commit }) => {
    await commit(addPlan(VAN));
    await commit(editSettings({ language: "fr" }));
  };

  test.each([
    ["truncated", JSON.stringify(stored[key]).slice(0, -20)],
    ["empty", ""],
    ["null", "null"],
    ["a bare list", JSON.stringify(records)],
    [
      "with wrong types",
      JSON.stringify({
        version: 1,
        records: [{ ...records[0], id: 7, language: 7 }, null],
      }),
    ],
    [
      "with a repeated record",
      JSON.stringify({ version: 1, records: [...records, records[0]] }),
    ],
  ])(
    "%s is reported and set aside once, and no stored text is lost",
    async (_how, text) => {
      const storage = withValue(key, text);
      await openArchive(storage);
      const archive = await openArchive(storage);
      expect(archive.state().damaged).toContain(name);
      await touchEveryKey(archive);
      await openArchive(storage);

      expect(storage.values.get(`wiring.setAside.${name}.1`)).toBe(text);
      expect(storage.values.has(`wiring.setAside.${name}.2`)).toBe(false);
      const everything = [...storage.values.values()].join();
      for (const other of ["loads", "batteries", "chargers"].filter(
        (rows) => rows !== name,
      )) {
        for (const row of stored[keyOf(other)].records)
          expect(everything).toContain(JSON.stringify(row));
      }
    },
  );

  test("is not overwritten while it cannot be set aside", async () => {
    const storage = withValue(key, "{broken");
    storage.failWrite = (written) => written.includes("setAside") && "before";
    expect(await reasonOf(touchEveryKey(await openArchive(storage)))).toBe(
      "writeFailed",
    );
    expect(storage.values.get(key)).toBe("{broken");
  });

  test("from a newer version stops every write", async () => {
    const storage = withValue(key, JSON.stringify({ version: 3, rows: {} }));
    const before = [...storage.values];
    const archive = await openArchive(storage);
    expect(archive.state().phase).toBe("newer");
    expect(await reasonOf(touchEveryKey(archive))).toBe("locked");
    expect([...storage.values]).toEqual(before);
  });

  test("failing to read stops every write until a second try succeeds", async () => {
    const storage = createMemoryStorage(FIXTURE);
    storage.failRead = (read) => read === key;
    const archive = await openArchive(storage);
    expect(archive.state().phase).toBe("unreadable");
    expect(await reasonOf(touchEveryKey(archive))).toBe("locked");
    storage.failRead = () => false;
    await archive.open();
    expect(archive.state().data[name]).toEqual(migrated(name, records));
  });
});

test("one bad load leaves the others open", async () => {
  const [first, ...rest] = stored["wiring.loads"].records;
  const storage = withValue(
    "wiring.loads",
    JSON.stringify({
      version: 1,
      records: [{ ...first, powerW: "a lot" }, ...rest],
    }),
  );
  expect((await openArchive(storage)).state().data.loads).toEqual(
    migrated("loads", rest),
  );
});

test("rows whose systems key is missing are set aside, not swept", async () => {
  const storage = createMemoryStorage(
    FIXTURE.filter(([key]) => key !== "wiring.systems"),
  );
  await (await openArchive(storage)).commit(addPlan(VAN));
  expect(JSON.parse(storage.values.get("wiring.setAside.loads.1"))).toEqual(
    stored["wiring.loads"],
  );
});
