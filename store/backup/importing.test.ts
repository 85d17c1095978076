import { databaseAfter } from "testing/databases";
import { planOf } from "testing/plans";
import { addPlan, deleteSystem, editSystem } from "store/changes";
import { backupText } from "./backupText";
import { differencesBetween } from "./comparing";
import { readBackupText } from "./readBackup";
import { arrivalsIn, importing } from "./importing";
import { dataOf, dataOfAll, planIn, plansIn } from "store/plans";
import { undoing } from "store/undo";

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
const start = () => databaseAfter(addPlan(vanWith(10)), addPlan(BOAT));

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
  expect(summaryOf(data())).toEqual(["Van 10 A", "Boat 10 A", "Van (2) 20 A"]);
  expect(planIn(data(), "twin").loads[0].id).not.toBe("s-l0");
});

test("after Keep both, the same file can still replace the original", async () => {
  const { commit, data } = await start();
  await commit(importing(FILE, UNASKED));
  expect(arrivalsIn(FILE, data())).toMatchObject([
    { standing: "differs", copy: { system: { name: "Van (2)" } } },
  ]);
  await commit(importing(FILE, { replaced: new Set(["s"]) }));
  expect(summaryOf(data())).toEqual(["Van 20 A", "Boat 10 A", "Van (2) 20 A"]);
});

test("once the original is deleted, the kept copy stops the file from adding a duplicate", async () => {
  const { commit, data } = await start();
  await commit(importing(FILE, UNASKED));
  await commit(deleteSystem("s"));
  await commit(importing(FILE, UNASKED));
  expect(summaryOf(data())).toEqual(["Boat 10 A", "Van (2) 20 A"]);
});

test("a backup with a system and its equal copy brings back the one that is gone", async () => {
  const twins = ["a", "b"].map((id) =>
    planOf({ system: { id, name: id }, loads: [{}] }),
  );
  const { commit, data } = await databaseAfter(addPlan(twins[0]));
  await commit(importing(dataOfAll(twins), UNASKED));
  expect(summaryOf(data())).toEqual(["a 10 A", "b 10 A"]);
});

test("an installer's Van beside the owner's is numbered, is skipped the second time, and keeps its number when corrected", async () => {
  const { commit, data } = await start();
  const sent = (amps) =>
    dataOf(planOf({ system: { id: "theirs" }, loads: [{ amps }] }));
  await commit(importing(sent(5), UNASKED));
  expect(arrivalsIn(sent(5), data())[0].standing).toBe("identical");
  await commit(importing(sent(6), { replaced: new Set(["theirs"]) }));
  expect(summaryOf(data())).toEqual(["Van 10 A", "Boat 10 A", "Van (2) 6 A"]);
});

test("a replacing system keeps the file's date of change", async () => {
  const { commit, data } = await start();
  const updatedAt = "2026-03-01T09:00:00.000Z";
  const file = { ...FILE, systems: [{ ...FILE.systems[0], updatedAt }] };
  await commit(importing(file, { replaced: new Set(["s"]) }));
  expect(data().systems[0].updatedAt).toBe(updatedAt);
});

test("two files whose systems share a block's id both import, and the next backup opens", async () => {
  const { commit, data } = await start();
  const other = planOf({
    system: { id: "t", blocks: [{ id: "s-k0" }] },
    loads: [{ feed: "s-k0" }],
  });
  await commit(importing(dataOf(other), UNASKED));
  expect(readBackupText(backupText(data(), new Date())).data).toEqual(data());
  expect(data().systems).toHaveLength(3);
});

test("300 systems of one name and time of creation are each kept once, under a name of their own", async () => {
  const all = (note) =>
    dataOfAll(
      Array.from({ length: 300 }, (_, n) =>
        planOf({ system: { id: `s${n}`, note: `${note} ${n}` } }),
      ),
    );
  const keepBoth = importing(all("new"), UNASKED);
  const { data } = await databaseAfter(
    importing(all("old"), UNASKED),
    keepBoth,
    keepBoth,
  );
  const names = data().systems.map(({ name }) => name);
  expect([names.length, new Set(names).size, names.at(-1)]).toEqual([
    600,
    301,
    "Van (301)",
  ]);
});

test("a correction's differences name the rows that it adds, changes and removes", () => {
  const stored = planOf({ loads: [{}, {}, {}], chargers: [{}] });
  const corrected = planOf({
    system: { main: { lengthOneWayM: 2 }, blocks: [{}], updatedAt: "later" },
    loads: [{ currentA: 1 }, { amps: 3 }],
    chargers: [{}],
  });
  expect(differencesBetween(stored, corrected)).toEqual({
    added: [{ kind: "block", id: "s-k0" }],
    changed: [{ kind: "main" }, { kind: "load", id: "s-l1" }],
    removed: [{ kind: "load", id: "s-l2" }],
  });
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
    const { data } = await databaseAfter(
      importing({ ...FILE, settings }, { ...UNASKED, takesSettings }),
    );
    expect(data().settings).toEqual(takesSettings ? settings : []);
  },
);
