import { CABLE_DEFAULTS } from "sizing";
import { createDatabase } from "store/persistence/database";
import formatOne from "./fixtures/store-v1.json";
import { createMemoryStorage } from "./memoryStorage";
import { planOf } from "./plans";

/** Starts the store on a storage, as the app does. */
export async function openDatabase(storage) {
  let state;
  const database = createDatabase(storage, (next) => (state = next));
  await database.open();
  return { ...database, state: () => state };
}

/** What the next start would show, without touching this storage. */
export const afterRestart = async (storage) =>
  (await openDatabase(createMemoryStorage(storage.values))).state();

/** A fixture's keys and their texts. */
export const entriesOf = (fixture) =>
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);

export const FORMAT_1 = entriesOf(formatOne);

/** 48 V, with a load on a block behind a converter, and an array. */
export const TWO_VOLTAGES = planOf({
  system: {
    voltage: 48,
    blocks: [
      { converter: { outputV: 12, outputA: 30, idleW: 1 } },
      { feed: "s-k0" },
    ],
  },
  loads: [{ powerW: 120, feed: "s-k1", madeForV: 12 }],
  chargers: [
    {
      type: "solar",
      panelW: 100,
      array: {
        ...CABLE_DEFAULTS,
        unitW: 200,
        vocV: 43,
        iscA: 6,
        seriesFuseA: 15,
        series: 2,
        strings: 3,
        coldestC: -20,
        maxInputV: 150,
        maxInputA: null,
      },
    },
  ],
});

export const reasonOf = (promise) =>
  promise.then(
    () => "saved",
    (refusal) => refusal.reason,
  );

/** From now on, nothing can grow until something has shrunk. */
export function fillUp(storage) {
  storage.capacity = storage.used();
}

/** A store on a storage of its own, after these changes. */
export async function databaseAfter(...changes) {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  for (const change of changes) await database.commit(change);
  return { ...database, storage, data: () => database.state().data };
}
