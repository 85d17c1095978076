import { archiveAfter } from "testing/archives";
import { planOf } from "testing/plans";
import { addPlan, editSystem } from "./changes";
import { arrivalsIn, importing } from "./importing";
import { dataOf, planIn, plansIn } from "./plans";
import { undoing } from "./undo";

let mockIds = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `copy-${mockIds++}` }));

const vanWith = (amps) =>
  planOf({
    system: { blocks: [{}] },
    loads: [{ amps, feed: "s-k0" }],
    chargers: [{}],
  });
const BOAT = planOf({ system: { id: "boat", name: "Boat" }, loads: [{}] });
const FILE = dataOf(vanWith(20));
const UNASKED = { replaced: new Set(), takesSettings: false };
const summaryOf = (data) =>
  [...plansIn(data).values()].map(
    ({ system, loads }) => `${system.name} ${loads[0].currentA} A`,
  );
const start = () => archiveAfter(addPlan(vanWith(10)), addPlan(BOAT));

test("an identical system is skipped, even if it was edited and edited back", async () => {
  const { commit, data } = await start();
  await commit(editSystem("s", { voltage: 24 }));
  await commit(editSystem("s", { voltage: 12 }));
  const before = data();
  await commit(importing(dataOf(vanWith(10)), { replaced: new Set(["s"]) }));
  expect(data()).toEqual(before);
});

test("a system that differs only in its name is not identical", async () => {
  const { commit, data } = await start();
  await commit(editSystem("s", { name: "Renamed" }));
  expect(arrivalsIn(dataOf(vanWith(10)), data())[0].standing).toBe("differs");
});

test("a system that differs is kept beside the other with its feeds, and only once", async () => {
  const { commit, data } = await start();
  await commit(importing(FILE, UNASKED));
  await commit(importing(FILE, UNASKED));
  expect(summaryOf(data())).toEqual(["Van 10 A", "Boat 10 A", "Van (2) 20 A"]);
  expect(data().loads[2].feed).toBe(data().systems[2].blocks[0].id);
});

test("a replaced system keeps its place, and Undo brings the old one back", async () => {
  const { commit, data } = await start();
  const before = data();
  await commit(importing(FILE, { replaced: new Set(["s"]) }));
  expect(summaryOf(data())).toEqual(["Van 20 A", "Boat 10 A"]);
  await commit(undoing(before, data()));
  expect(data()).toEqual(before);
});

test("a system whose rows carry another one's ids gets ids of its own", async () => {
  const { commit, data } = await start();
  const text = JSON.stringify(FILE).replaceAll('"s"', '"twin"');
  await commit(importing(JSON.parse(text), UNASKED));
  expect(summaryOf(data())).toEqual(["Van 10 A", "Boat 10 A", "Van 20 A"]);
  expect(planIn(data(), "twin").loads[0].id).not.toBe("s-l0");
});

test.each([true, false])(
  "the file's settings are taken only when chosen: %s",
  async (takesSettings) => {
    const settings = [
      {
        language: "nl",
        defaultStandard: "awg",
        defaultDropPct: 5,
        lengthUnit: "ft",
      },
    ];
    const { data } = await archiveAfter(
      importing({ ...FILE, settings }, { ...UNASKED, takesSettings }),
    );
    expect(data().settings).toEqual(takesSettings ? settings : []);
  },
);
