import {
  afterRestart,
  databaseAfter,
  reasonOf,
  TWO_VOLTAGES,
} from "testing/databases";
import { planOf } from "testing/plans";
import { deleteRow, saveRow } from "testing/changes";
import { addPlan, changePlan, editSystem } from "./changes";
import { copyOfPlan } from "./newRecords";
import { undoing } from "./undo";

let mockIds = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `copy-${mockIds++}` }));

const LONG_AGO = "2020-01-01T00:00:00.000Z";
const VAN = planOf({
  system: { updatedAt: LONG_AGO },
  loads: [{}],
  batteries: [{}],
  chargers: [{}],
});

const planWith = (name, count) => {
  const list = Array(count).fill({});
  return planOf(
    name === "blocks" ? { system: { blocks: list } } : { [name]: list },
  );
};

describe.each([
  ["loads", 100, "tooManyLoads"],
  ["blocks", 12, "tooManyBlocks"],
  ["chargers", 20, "tooManyChargers"],
  ["batteries", 20, "tooManyBatteries"],
])("%s", (name, most, reason) => {
  const resize = (count) => changePlan("s", () => planWith(name, count));

  test(`can grow to ${most} and no further`, async () => {
    const { commit } = await databaseAfter(addPlan(planOf()), resize(most));
    expect(await reasonOf(commit(resize(most + 1)))).toBe(reason);
  });

  test("that were stored beyond the limit can be edited, deleted and duplicated, but not added to", async () => {
    const plan = planWith(name, most + 3);
    const { commit, data } = await databaseAfter(
      addPlan(plan),
      resize(most + 3),
      resize(most + 2),
      addPlan(copyOfPlan(plan, "Copy")),
    );
    expect(data().systems).toHaveLength(2);
    expect(await reasonOf(commit(resize(most + 3)))).toBe(reason);
  });
});

test("a load's current follows its power and the voltage, whichever change sets them", async () => {
  const plan = planOf({ loads: [{ powerW: 120 }] });
  const { commit, data } = await databaseAfter(addPlan(plan));
  const currents = [];
  for (const change of [
    editSystem("s", { voltage: 24 }),
    saveRow("loads", { ...plan.loads[0], powerW: 48 }),
    changePlan("s", (now) => ({
      ...now,
      system: { ...now.system, voltage: 48 },
    })),
  ]) {
    await commit(change);
    currents.push(data().loads[0].currentA);
  }
  expect(currents).toEqual([5, 2, 1]);
});

test("a duplicate keeps its blocks and feeds, under ids of its own", () => {
  const { system, loads, chargers } = copyOfPlan(
    planOf({
      system: { blocks: [{}, { feed: "battery" }] },
      loads: [{ feed: "s-k1" }, { kind: "inverter", feed: "battery" }],
      chargers: [{ feed: "s-l1" }, { feed: "bus" }],
    }),
    "Copy",
  );
  expect(system.blocks.map(({ feed }) => feed)).toEqual(["bus", "battery"]);
  expect(loads.map(({ feed }) => feed)).toEqual([
    system.blocks[1].id,
    "battery",
  ]);
  expect(chargers.map(({ feed }) => feed)).toEqual([loads[1].id, "bus"]);
  expect(JSON.stringify([system, loads, chargers])).not.toMatch(/"s(-\w+)?"/);
});

test("a system that format 1 stored with 21 chargers gets a deleted one back with Undo", async () => {
  const { commit, data } = await databaseAfter(
    addPlan(planWith("chargers", 21)),
  );
  const { before, after } = await commit(deleteRow("chargers", "s-c0"));
  await commit(undoing(before, after));
  expect(data().chargers).toHaveLength(21);
});

test("Undo brings no 101st load, which no backup could hold", async () => {
  const plan = planWith("loads", 100);
  const { commit } = await databaseAfter(addPlan(plan));
  const { before, after } = await commit(deleteRow("loads", "s-l0"));
  await commit(saveRow("loads", { ...plan.loads[0], id: "new" }));
  expect(await reasonOf(commit(undoing(before, after)))).toBe("tooManyLoads");
});

test("120 W behind a converter is 10 A at 12 V, 5 A once that gives 24 V, and 2.5 A without it on 48 V", async () => {
  const { commit, data } = await databaseAfter(addPlan(TWO_VOLTAGES));
  const [converter, block] = TWO_VOLTAGES.system.blocks;
  const currents = [data().loads[0].currentA];
  for (const changed of [{ ...converter.converter, outputV: 24 }, null]) {
    const blocks = [{ ...converter, converter: changed }, block];
    await commit(editSystem("s", { blocks }));
    currents.push(data().loads[0].currentA);
  }
  expect(currents).toEqual([10, 5, 2.5]);
});

test("a charger with 2 × 3 panels of 200 W has 1,200 W, whatever the change says", async () => {
  const { data } = await databaseAfter(addPlan(TWO_VOLTAGES));
  expect(data().chargers[0].panelW).toBe(1200);
});

test("a duplicate keeps a block behind its converter, and the array", () => {
  const { system, loads, chargers } = copyOfPlan(TWO_VOLTAGES, "Copy");
  const [converter, block] = system.blocks;
  expect([block.feed, loads[0].feed]).toEqual([converter.id, block.id]);
  expect(converter.converter.outputV).toBe(12);
  expect(chargers[0].array).toEqual(TWO_VOLTAGES.chargers[0].array);
});

test.each([
  ["a load", saveRow("loads", { ...VAN.loads[0], powerW: 1 })],
  ["a battery", deleteRow("batteries", "s-b0")],
  ["a charger", saveRow("chargers", { ...VAN.chargers[0], enabled: false })],
  ["the system", editSystem("s", { name: "Bus" })],
])(
  "an edit of %s dates its system alone, also after a restart",
  async (_what, change) => {
    const boat = planOf({ system: { id: "boat", updatedAt: LONG_AGO } });
    const { commit, storage } = await databaseAfter(
      addPlan(VAN),
      addPlan(boat),
    );
    const start = new Date().toISOString();
    await commit(change);
    const [van, other] = (await afterRestart(storage)).data.systems;
    expect([van.updatedAt >= start, other.updatedAt]).toEqual([true, LONG_AGO]);
  },
);

test("saving a load as it was leaves the date", async () => {
  const { data } = await databaseAfter(
    addPlan(VAN),
    saveRow("loads", { ...VAN.loads[0] }),
  );
  expect(data().systems[0].updatedAt).toBe(LONG_AGO);
});
