import fc from "fast-check";
import { deleteRow, saveRow } from "testing/changes";
import { addPlan, changePlan, deleteSystem, editSystem } from "store/changes";
import { importing } from "store/backup/importing";
import { copyOfPlan } from "store/newRecords";
import { dataOf, planIn, plansIn } from "store/plans";
import { upholdRules } from "store/rules";
import { undoing } from "store/undo";
import { SEEDED } from "testing/arbitraries";
import {
  afterRestart,
  entriesOf,
  FORMAT_1,
  openDatabase,
} from "testing/databases";
import formatTwo from "testing/fixtures/store-v2.json";
import { createMemoryStorage } from "testing/memoryStorage";
import { planOf } from "testing/plans";

let mockIds = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `copy-${mockIds++}` }));

const whole = (id) =>
  planOf({ system: { id }, loads: [{}], batteries: [{}], chargers: [{}] });
const settingsFor = (n) => [
  {
    language: "fr",
    defaultStandard: "awg",
    defaultDropPct: 1 + n,
    lengthUnit: "m",
  },
];

/** Keeps, empties, adds to or reorders a collection, by two bits of `shape`. */
const reshaped = (rows, shape, added) =>
  [rows, [], [added, ...rows], [...rows, added].reverse()][shape % 4];

/** Each makes a change from the system it acts on, a number that no other step has, and a random one. */
const STEPS = {
  create: (_plan, n) => addPlan(planOf({ system: { id: `s${n}` } })),
  createWithRows: (_plan, n) => addPlan(whole(`s${n}`)),
  duplicate: (plan) => addPlan(copyOfPlan(plan, "Copy")),
  changeVoltage: ({ system }) =>
    editSystem(system.id, { voltage: system.voltage === 12 ? 24 : 12 }),
  deleteSystem: ({ system }) => deleteSystem(system.id),
  addLoad: ({ system }, n) =>
    saveRow("loads", { ...whole(system.id).loads[0], id: `l${n}` }),
  deleteLoad: ({ loads }) => deleteRow("loads", loads[0]?.id),
  anyShape: ({ system }, n, shape) =>
    changePlan(system.id, (plan) => {
      const rows = (name, bits) =>
        reshaped(plan[name], bits, {
          ...whole(system.id)[name][0],
          id: `${name}${n}`,
        });
      return {
        system: shape & 64 ? { ...plan.system, name: `N${n}` } : plan.system,
        loads: rows("loads", shape),
        batteries: rows("batteries", shape >> 2),
        chargers: rows("chargers", shape >> 4),
      };
    }),
  import: ({ system }, n, shape) => {
    const file = addPlan(whole(`i${n}`))(dataOf(whole(system.id)));
    return importing(
      { ...file, settings: settingsFor(n) },
      {
        replaced: new Set(shape & 1 ? [system.id] : []),
        takesSettings: Boolean(shape & 2),
      },
    );
  },
  undo: (_plan, _n, _shape, last) => undoing(last.before, last.after),
};

const sequences = fc.record({
  start: fc.constantFrom([], FORMAT_1, entriesOf(formatTwo)),
  steps: fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(STEPS), "anyShape", "undo"),
      fc.noBias(fc.nat(127)),
    ),
    { minLength: 3, maxLength: 4 },
  ),
});

/** The order of rows matters within a system only. */
const summaryOf = (data) =>
  JSON.stringify([[...plansIn(data).values()], data.settings], FIELDS);
const FIELDS = [
  ...["system", "loads", "batteries", "chargers", "id", "name", "voltage"],
  ...["currentA", "feed", "incomplete", "defaultDropPct"],
];

/** Given how many writes have passed since the faulty one, says how this one fails. */
const FAULTS = {
  refused: (since) => since === 0 && "before",
  landedAnyway: (since) => since === 0 && "after",
  cutOff: (since) => since >= 0 && "before",
  refusedThrice: (since) => since >= 0 && since < 3 && "before",
  landedThenCutOff: (since) => (since === 0 ? "after" : since > 0 && "before"),
  landedThenCutOffMidRepair: (since) =>
    since === 0 ? "after" : since > 2 && "before",
};

/** Runs a sequence with a fault at one write, restarts, and returns how many writes it attempted. */
async function run({ start, steps }, fault, faultyWrite) {
  mockIds = 0;
  const storage = createMemoryStorage(start);
  let writes = 0;
  storage.failWrite = () => FAULTS[fault](writes++ - faultyWrite);
  const database = await openDatabase(storage);

  let last = { before: database.state().data, after: database.state().data };
  let allowed = [summaryOf(last.after)];
  for (const [n, [name, shape]] of steps.entries()) {
    const before = database.state().data;
    const plan = planIn(
      before,
      before.systems[shape % before.systems.length]?.id,
    );
    const change = STEPS[plan || name === "undo" ? name : "createWithRows"](
      plan,
      n,
      shape,
      last,
    );
    const wanted = change(before);
    const refusal = await database
      .commit(() => wanted)
      .then(
        () => null,
        (error) => error,
      );
    const after = database.state().data;
    if (!refusal) {
      last = { before, after };
      allowed = [summaryOf(after)];
    } else if (refusal.reason !== "writeFailed" || after !== before)
      throw new Error(`${name} was refused as ${refusal.reason}`);
    // A write that was reported as failed and landed anyway may show its change, but only whole.
    else if (fault.startsWith("landedThen"))
      allowed.push(summaryOf(upholdRules(before, wanted)));
  }

  const restarted = await afterRestart(storage);
  if (
    !allowed.includes(summaryOf(restarted.data)) ||
    restarted.damaged.length > 0
  )
    throw new Error(
      `${fault} at write ${faultyWrite}:\n${summaryOf(restarted.data)}\n${allowed.join("\n")}`,
    );
  return writes;
}

test("changes of any shape, imports and undos are stored whole or not at all, whichever write fails or is cut off", async () => {
  let faults = 0;
  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const writes = await run(sequence, "refused", Infinity);
      for (let write = 0; write < writes; write++)
        for (const fault of Object.keys(FAULTS)) {
          await run(sequence, fault, write);
          faults++;
        }
    }),
    { ...SEEDED, numRuns: 30 },
  );
  expect(faults).toBeGreaterThan(2500);
});
