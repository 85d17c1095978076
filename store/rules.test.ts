import { archiveAfter, reasonOf } from "testing/archives";
import { planOf } from "testing/plans";
import { saveRow } from "testing/changes";
import { addPlan, changePlan, editSystem } from "./changes";
import { copyOfPlan } from "./newRecords";
import { dataOf } from "./plans";
import { upholdRules } from "./rules";

let mockIds = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `copy-${mockIds++}` }));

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
    const { commit } = await archiveAfter(addPlan(planOf()), resize(most));
    expect(await reasonOf(commit(resize(most + 1)))).toBe(reason);
  });

  test("that were stored beyond the limit can be edited, deleted and duplicated, but not added to", async () => {
    const plan = planWith(name, most + 3);
    const { commit, data } = await archiveAfter(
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
  const { commit, data } = await archiveAfter(addPlan(plan));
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

test("a system that format 1 stored with 21 chargers gets a deleted one back, and no new one", () => {
  const withChargers = (count) =>
    dataOf(planOf({ chargers: Array(count).fill({}) }));
  expect(
    upholdRules(withChargers(20), withChargers(21), true).chargers,
  ).toHaveLength(21);
  expect(() => upholdRules(withChargers(20), withChargers(21))).toThrow(
    "tooManyChargers",
  );
});
