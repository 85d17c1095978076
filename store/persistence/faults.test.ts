import fc from "fast-check";
import { SEEDED } from "testing/arbitraries";
import { openArchive } from "testing/archives";
import { planOf } from "testing/plans";
import {
  addPlan,
  deleteRow,
  deleteSystem,
  editSettings,
  editSystem,
  replaceBatteries,
  saveRow,
  setDepth,
} from "store/changes";
import { createMemoryStorage } from "testing/memoryStorage";
import { copyOfPlan } from "store/newRecords";
import { planIn } from "store/plans";

let mockIds = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `copy-${mockIds++}` }));

const whole = (id) =>
  planOf({ system: { id }, loads: [{}], batteries: [{}], chargers: [{}] });

/** Each makes a change from the system it acts on and a number that no other step has. */
const STEPS = {
  create: (_plan, n) => addPlan(planOf({ system: { id: `s${n}` } })),
  createWithRows: (_plan, n) => addPlan(whole(`s${n}`)),
  duplicate: (plan) => addPlan(copyOfPlan(plan, "Copy")),
  rename: ({ system }, n) => editSystem(system.id, { name: `Name ${n}` }),
  changeVoltage: ({ system }) =>
    editSystem(system.id, { voltage: system.voltage === 12 ? 24 : 12 }),
  deleteSystem: ({ system }) => deleteSystem(system.id),
  addLoad: ({ system }, n) =>
    saveRow("loads", { ...whole(system.id).loads[0], id: `l${n}` }),
  editLoad: ({ system, loads }, n) =>
    saveRow("loads", {
      ...(loads[0] ?? whole(system.id).loads[0]),
      powerW: n + 1,
    }),
  deleteLoad: ({ loads }) => deleteRow("loads", loads[0]?.id),
  addCharger: ({ system }, n) =>
    saveRow("chargers", { ...whole(system.id).chargers[0], id: `c${n}` }),
  replaceBatteries: ({ system }, n) =>
    replaceBatteries(system.id, [
      { ...whole(system.id).batteries[0], id: `b${n}` },
    ]),
  setDepth: ({ system }, n) => setDepth(system.id, 30 + n),
  editSettings: (_plan, n) => editSettings({ defaultDropPct: 1 + (n % 9) }),
};

const sequences = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5)),
  { minLength: 3, maxLength: 5 },
);

/** A derived current may lag in storage, and nothing reads it. */
const essence = (data) =>
  JSON.stringify(data).replace(/"(currentA|updatedAt)":[^,}]+/g, "");

/** Runs a sequence with a fault at one write, restarts, and returns how many writes it attempted. */
async function run(sequence, fault, faultyWrite) {
  const storage = createMemoryStorage();
  const archive = await openArchive(storage);
  let writes = 0;
  storage.failWrite = () => {
    const at = writes++;
    if (fault === "cutOff") return at >= faultyWrite && "before";
    return at === faultyWrite && fault;
  };

  let refused = null;
  for (const [n, [name, pick]] of sequence.entries()) {
    const before = archive.state().data;
    const plan = planIn(
      before,
      before.systems[pick % before.systems.length]?.id,
    );
    const change = plan ? STEPS[name](plan, n) : STEPS.createWithRows(plan, n);
    const saved = await archive.commit(change).then(
      () => true,
      () => false,
    );
    const after = archive.state().data;
    const isRight = saved
      ? faultyWrite >= 0 || essence(after) === essence(change(before))
      : after === before;
    if (!isRight) throw new Error(`${name} left a wrong state`);
    if (!saved) refused = { change, before };
  }

  const restarted = (
    await openArchive(createMemoryStorage(storage.values))
  ).state();
  const acknowledged = archive.state().data;
  const allowed = [essence(acknowledged)];
  // A write that was reported as failed and landed anyway may show its change, but only whole.
  if (fault === "after" && refused) {
    const landed = refused.change(refused.before);
    const keys = Object.keys(landed).filter(
      (key) => landed[key] !== refused.before[key],
    );
    const landedKeys = Object.fromEntries(
      keys.map((key) => [key, landed[key]]),
    );
    const owners = new Set(
      (landedKeys.systems ?? acknowledged.systems).map(({ id }) => id),
    );
    const owned = ([key, rows]) => [
      key,
      rows.filter((row) => !row.systemId || owners.has(row.systemId)),
    ];
    allowed.push(
      essence(
        Object.fromEntries(
          Object.entries({ ...acknowledged, ...landedKeys }).map(owned),
        ),
      ),
    );
  }
  if (
    !allowed.includes(essence(restarted.data)) ||
    restarted.damaged.length > 0
  ) {
    throw new Error(
      `${fault} at write ${faultyWrite}:\n${essence(restarted.data)}\n${allowed.join("\n")}`,
    );
  }
  return writes;
}

test("1,000 random sequences lose nothing acknowledged, whichever write fails or is cut off", async () => {
  let faults = 0;
  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const writes = await run(sequence, "before", -1);
      for (let write = 0; write < writes; write++) {
        for (const fault of ["before", "after", "cutOff"])
          await run(sequence, fault, write);
        faults += 3;
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );
  expect(faults).toBeGreaterThan(15_000);
});
