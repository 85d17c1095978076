import fc from "fast-check";
import { asBuilt, evaluate, withoutBlock } from "sizing";
import { installedTrees, SEEDED, trees } from "testing/arbitraries";
import {
  afterRestart,
  databaseAfter,
  reasonOf,
  TWO_VOLTAGES,
} from "testing/databases";
import { planOf } from "testing/plans";
import { deleteRow, saveRow } from "testing/changes";
import { addPlan, changePlan, deleteSystem, editSystem } from "./changes";
import { NO_DATA } from "./data";
import { importing } from "./backup/importing";
import { dataOf, planIn } from "./plans";
import { hasCircle } from "./rules";
import { undoing } from "./undo";

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

const VAN = planOf({
  system: { blocks: [{}, {}] },
  loads: [{}, { feed: "s-k0" }, {}],
  batteries: [{}],
  chargers: [{}],
});
const BOAT = planOf({ system: { id: "boat" }, loads: [{}] });
const idsOf = (records) => records.map(({ id }) => id);

/** Makes a change and the later ones, and then undoes the first. */
async function undoneAfter(change, ...later) {
  const { commit, data } = await databaseAfter(addPlan(VAN), addPlan(BOAT));
  const before = data();
  await commit(change);
  const undo = undoing(before, data());
  for (const each of later) await commit(each);
  const outcome = await reasonOf(commit(undo));
  return { outcome, before, data: data(), van: planIn(data(), "s") };
}

const deleteBlock = changePlan("s", (plan) => ({
  ...plan,
  system: { ...plan.system, blocks: plan.system.blocks.slice(1) },
  loads: plan.loads.map((load) => ({ ...load, feed: "bus" })),
}));

test.each([
  ["deleting a load", deleteRow("loads", "s-l1")],
  ["deleting a block", deleteBlock],
  ["deleting a system", deleteSystem("s")],
  ["a new voltage", editSystem("s", { voltage: 24 })],
  ["a new system", addPlan(planOf({ system: { id: "new" }, loads: [{}] }))],
])("undoing %s gives back exactly what was there", async (_what, change) => {
  const { before, data } = await undoneAfter(change);
  expect(data).toEqual(before);
});

test("a deleted load returns to its place among later edits, additions and deletions", async () => {
  const { van } = await undoneAfter(
    deleteRow("loads", "s-l1"),
    saveRow("loads", { ...VAN.loads[2], name: "Later" }),
    saveRow("loads", { ...VAN.loads[2], id: "added" }),
    deleteRow("loads", "s-l0"),
  );
  expect(idsOf(van.loads)).toEqual(["s-l1", "s-l2", "added"]);
  expect(van.loads[1].name).toBe("Later");
});

test("a slider's field goes back, while later changes to the same system and to the same field stay", async () => {
  const { van } = await undoneAfter(
    editSystem("s", {
      autonomyDays: 9,
      bankPlan: { ...VAN.system.bankPlan, marginPct: 20 },
    }),
    editSystem("s", {
      name: "Later",
      autonomyDays: 5,
      bankPlan: { ...VAN.system.bankPlan, marginPct: 20, coldestC: 0 },
    }),
  );
  expect(van.system).toMatchObject({
    name: "Later",
    autonomyDays: 5,
    bankPlan: { marginPct: 0, coldestC: 0 },
  });
});

test("a deleted block returns with its load, which keeps its new name", async () => {
  const { van } = await undoneAfter(
    deleteBlock,
    editSystem("s", { blocks: [{ ...VAN.system.blocks[1], name: "Aft" }] }),
    saveRow("loads", { ...VAN.loads[1], feed: "bus", name: "Later" }),
  );
  expect(van.system.blocks.map(({ name }) => name)).toEqual(["Block 1", "Aft"]);
  expect(van.loads[1]).toMatchObject({ feed: "s-k0", name: "Later" });
});

test("a load that returns after a change of voltage has the new current", async () => {
  const { van } = await undoneAfter(
    deleteRow("loads", "s-l0"),
    editSystem("s", { voltage: 24 }),
  );
  expect(van.loads[0]).toMatchObject({ powerW: 120, currentA: 5 });
});

test("a load cannot return to a system that has since been deleted", async () => {
  const { outcome, data } = await undoneAfter(
    deleteRow("loads", "s-l0"),
    deleteSystem("s"),
  );
  expect([outcome, idsOf(data.loads)]).toEqual(["systemGone", ["boat-l0"]]);
});

test("undoing a new system is refused once a row has been added to it", async () => {
  const { outcome, data } = await undoneAfter(
    addPlan(planOf({ system: { id: "new" } })),
    saveRow("loads", { ...VAN.loads[0], id: "added", systemId: "new" }),
  );
  expect([outcome, idsOf(data.loads).at(-1)]).toEqual([
    "changedSince",
    "added",
  ]);
});

test("undoing a new block is refused once a load has been put on it", async () => {
  const blocks = [...VAN.system.blocks, { ...VAN.system.blocks[0], id: "new" }];
  const { outcome } = await undoneAfter(
    editSystem("s", { blocks }),
    saveRow("loads", { ...VAN.loads[0], feed: "new" }),
  );
  expect(outcome).toBe("changedSince");
});

test("undoing the return of a deleted inverter removes it, though its charger still names it", async () => {
  const inverter = { ...VAN.loads[0], id: "inverter", kind: "inverter" };
  const { commit, data } = await databaseAfter(
    addPlan({ ...VAN, chargers: [{ ...VAN.chargers[0], feed: "inverter" }] }),
  );
  const { before, after } = await commit(saveRow("loads", inverter));
  await commit(undoing(before, after));
  expect(data()).toEqual(before);
});

test("an Undo that would make two blocks feed each other is refused", async () => {
  const { commit } = await databaseAfter(addPlan(TWO_VOLTAGES));
  const [first, second] = TWO_VOLTAGES.system.blocks;
  const fedFrom = (feed) =>
    editSystem("s", {
      blocks: [
        { ...first, feed },
        { ...second, feed: "bus" },
      ],
    });
  const { before, after } = await commit(fedFrom("bus"));
  await commit(fedFrom(second.id));
  expect(await reasonOf(commit(undoing(before, after)))).toBe("feedsInCircle");
});

test("a deleted converter and array come back, and the load behind has its 10 A again", async () => {
  const { commit, data } = await databaseAfter(addPlan(TWO_VOLTAGES));
  const { before, after } = await commit(
    changePlan("s", (plan) => ({
      ...withoutBlock(plan, "s-k0"),
      chargers: [],
    })),
  );
  expect(after.loads[0].currentA).toBe(2.5);
  await commit(undoing(before, after));
  expect(data()).toEqual(before);
  expect(data().loads[0].currentA).toBe(10);
});

test("any chain of changes to converters, arrays and built systems undoes step by step, also as a restart reads it", async () => {
  const replacing = (plan) =>
    importing(dataOf(plan), {
      replaced: new Set([plan.system.id]),
      takesSettings: false,
    });
  const isStorable = (plan) => !hasCircle(plan);
  const step = fc.oneof(
    fc
      .constantFrom(
        (plan) => asBuilt(plan, evaluate(plan)),
        (plan) => withoutBlock(plan, plan.system.blocks[0]?.id),
        (plan) => ({ ...plan, loads: plan.loads.slice(1) }),
        (plan) => ({ ...plan, chargers: plan.chargers.slice(1) }),
        (plan) => ({ ...plan, system: { ...plan.system, voltage: 48 } }),
      )
      .map((edit) => changePlan("s", edit)),
    installedTrees.filter(isStorable).map(replacing),
  );
  // Two changes within a millisecond share a date, and an Undo between them takes a new one.
  const undated = (plan) => ({
    ...plan,
    system: { ...plan.system, updatedAt: "" },
  });
  const chains = fc.array(step, { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(
      trees.filter(isStorable),
      chains,
      async (plan, changes) => {
        const { commit, storage } = await databaseAfter(
          addPlan(plan),
          addPlan(BOAT),
        );
        const commits = [];
        for (const change of [...changes, deleteSystem("s")])
          commits.unshift(await commit(change));
        for (const { before, after } of commits) {
          await commit(undoing(before, after));
          const { data } = await afterRestart(storage);
          for (const id of ["s", "boat"])
            expect(undated(planIn(data, id))).toEqual(
              undated(planIn(before, id)),
            );
        }
      },
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test("a current that the store refreshed is no later edit", async () => {
  const plan = planOf({ system: { id: "new" }, loads: [{}] });
  plan.loads[0].currentA = 1;
  const { before, data } = await undoneAfter(addPlan(plan));
  expect(data).toEqual(before);
});

test("the first setting ever stored goes back to its default, and a later one stays", () => {
  const unset = { language: "device", defaultDropPct: 3 };
  const withSettings = (edits) => ({
    ...NO_DATA,
    settings: [{ ...unset, ...edits }],
  });
  const undo = undoing(NO_DATA, withSettings({ defaultDropPct: 5 }), unset);
  expect(undo(withSettings({ defaultDropPct: 5 }))).toEqual(NO_DATA);
  expect(undo(withSettings({ defaultDropPct: 5, language: "fr" }))).toEqual(
    withSettings({ language: "fr" }),
  );
});
