import {
  acceptAsComplete,
  addPlan,
  deleteSystem,
  editSystem,
} from "store/changes";
import { COLLECTIONS, NO_DATA } from "store/data";
import { keyOf } from "store/persistence/format";
import { dataOfAll, planIn } from "store/plans";
import { deleteRow, saveRow } from "testing/changes";
import { afterRestart, databaseAfter, openDatabase } from "testing/databases";
import { createMemoryStorage } from "testing/memoryStorage";
import { planOf } from "testing/plans";
import { holdsAllOf, restoring, restoringAll } from "./restoring";
import { salvage } from "./salvage";

const VAN = planOf({
  system: { blocks: [{}] },
  loads: [{ name: 'A "{" }' }, { feed: "s-k0" }, {}],
  batteries: [{}],
  chargers: [{}, { type: "dcdc", supply: {} }],
});
const BOAT = planOf({ system: { id: "boat", name: "Boat" }, loads: [{}] });
const BACKUP = dataOfAll([VAN, BOAT]);
const addPump = saveRow("loads", { ...VAN.loads[0], id: "pump", name: "Pump" });
const cut = (count) => (text) => text.slice(0, -count);
const idsOf = (records) => records.map(({ id }) => id);

/** Makes later changes, spoils a key, restarts twice and restores the backup. */
async function restoredAfter(later, name, spoil, file = BACKUP) {
  const { storage, data } = await databaseAfter(
    addPlan(VAN),
    addPlan(BOAT),
    ...later,
  );
  const text = spoil(storage.values.get(keyOf(name)) ?? "");
  if (text === null) storage.values.delete(keyOf(name));
  else storage.values.set(keyOf(name), text);
  await openDatabase(storage);
  const { commit, losses } = await openDatabase(storage);
  const found = salvage(await losses());
  await commit(restoring(file, found));
  const restored = (await afterRestart(storage)).data;
  return {
    before: data(),
    restored,
    van: planIn(restored, "s"),
    isAllBack: holdsAllOf(restored, found),
  };
}

const undated = (data) => ({
  ...data,
  systems: data.systems.map((system) => ({ ...system, updatedAt: "" })),
  loads: [...data.loads].sort((a, b) => a.systemId.localeCompare(b.systemId)),
});

test.each([
  ["cut off by one character", cut(1)],
  ["cut off inside a row", cut(40)],
  ["replaced by rubbish", () => "\0\0\0"],
  ["missing", () => null],
])(
  "with the chargers %s, they come back, a later load stays and a deleted one stays gone",
  async (_how, spoil) => {
    const later = [addPump, deleteRow("loads", "s-l2")];
    const { van } = await restoredAfter(later, "chargers", spoil);
    expect(idsOf(van.loads)).toEqual(["s-l0", "s-l1", "pump"]);
    expect(van.chargers).toEqual(VAN.chargers);
    expect(van.system.incomplete).toBe(false);
  },
);

test.each(COLLECTIONS.slice(0, 4))(
  "with the end of the %s cut off, all that was added or edited after the backup is still there",
  async (name) => {
    const later = [
      addPump,
      saveRow("chargers", { ...VAN.chargers[0], outputA: 50 }),
      saveRow("batteries", { ...VAN.batteries[0], unitAh: 280 }),
      editSystem("s", { name: "Bus" }),
    ];
    const { before, restored, isAllBack } = await restoredAfter(
      later,
      name,
      cut(2),
    );
    expect(undated(restored)).toEqual(undated(before));
    expect(isAllBack).toBe(true);
  },
);

test("wherever a key is cut, restoring a current backup gives back exactly what was there", async () => {
  const { storage } = await databaseAfter(addPlan(VAN), addPlan(BOAT));
  for (const name of COLLECTIONS.slice(0, 4)) {
    const { length } = storage.values.get(keyOf(name));
    for (let count = 1; count <= length; count += 7) {
      const { restored } = await restoredAfter([], name, cut(count));
      expect(undated(restored)).toEqual(undated(BACKUP));
    }
  }
});

test("one bad load returns to its place, and a load deleted since does not", async () => {
  const { van, isAllBack } = await restoredAfter(
    [deleteRow("loads", "s-l2")],
    "loads",
    (text) => text.replace('"hoursPerDay":1', '"hoursPerDay":25'),
  );
  expect(van.loads).toEqual(VAN.loads.slice(0, 2));
  // Its text may hold a later edit.
  expect(isAllBack).toBe(false);
});

test("a later load that is cut in half keeps its system marked, and only that one", async () => {
  const { restored, isAllBack } = await restoredAfter(
    [addPump],
    "loads",
    cut(20),
  );
  expect(restored.systems.map((each) => each.incomplete)).toEqual([
    true,
    false,
  ]);
  expect([restored.loads.length, isAllBack]).toEqual([4, false]);
});

test("a lost system gets its readable rows, and stays marked where they hang on a block that the backup lacks", async () => {
  const [block] = VAN.system.blocks;
  const later = [
    editSystem("s", { blocks: [block, { ...block, id: "aft" }] }),
    saveRow("loads", { ...VAN.loads[2], feed: "aft" }),
  ];
  const { van } = await restoredAfter(later, "systems", () => null);
  expect([van.loads[2].feed, van.system.incomplete]).toEqual(["aft", true]);
});

test("a charger whose inverter was deleted leaves no mark, and one whose inverter is lost does", async () => {
  const later = [
    saveRow("loads", { ...VAN.loads[0], id: "inverter", kind: "inverter" }),
    saveRow("chargers", { ...VAN.chargers[0], feed: "inverter" }),
  ];
  const deleted = [...later, deleteRow("loads", "inverter")];
  const whole = await restoredAfter(deleted, "batteries", () => null);
  const lacking = await restoredAfter(later, "loads", () => null);
  expect([whole, lacking].map(({ van }) => van.system.incomplete)).toEqual([
    false,
    true,
  ]);
});

test.each([
  ["going on without them", acceptAsComplete],
  [
    "restoring an older backup",
    restoring(dataOfAll([{ ...VAN, loads: [] }, BOAT]), salvage([])),
  ],
])(
  "a second copy brings back lost loads also after %s, and leaves a later system alone",
  async (_what, clearMarks) => {
    const { storage } = await databaseAfter(addPlan(VAN), addPlan(BOAT));
    storage.values.delete(keyOf("loads"));
    const { commit } = await openDatabase(storage);
    const later = planOf({ system: { id: "z" }, loads: [{}] });
    await commit(clearMarks);
    await commit(addPlan(later));
    const { after } = await commit(restoringAll(BACKUP, salvage([])));
    expect(undated(after)).toEqual(undated(dataOfAll([VAN, BOAT, later])));
  },
);

test("a system that was deleted after the backup stays deleted", async () => {
  const { restored } = await restoredAfter(
    [deleteSystem("boat")],
    "loads",
    cut(1),
  );
  expect(idsOf(restored.systems)).toEqual(["s"]);
});

test.each([
  ["lacks the system", NO_DATA],
  [
    "was saved from damaged data",
    { ...BACKUP, systems: [{ ...VAN.system, incomplete: true }] },
  ],
])("a file that %s leaves its mark", async (_what, file) => {
  const { van } = await restoredAfter([], "batteries", () => null, file);
  expect(van.system.incomplete).toBe(true);
});

test("a mark that names no loss gets every row that the file has and the device lacks", async () => {
  const marked = {
    ...VAN,
    system: { ...VAN.system, incomplete: true },
    loads: [],
  };
  const { commit, state } = await openDatabase(createMemoryStorage());
  await commit(addPlan(marked));
  await commit(restoring(BACKUP, salvage([])));
  expect(undated(state().data)).toEqual(undated(dataOfAll([VAN])));
});

test("unreadable settings are the file's again", async () => {
  const settings = [
    {
      language: "nl",
      defaultStandard: "awg",
      defaultDropPct: 5,
      lengthUnit: "ft",
    },
  ];
  const { restored } = await restoredAfter([], "settings", () => "{", {
    ...BACKUP,
    settings,
  });
  expect(restored).toEqual({ ...BACKUP, settings });
});
