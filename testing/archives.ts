import { createArchive } from "store/persistence/archive";
import formatOne from "./fixtures/store-v1.json";
import { createMemoryStorage } from "./memoryStorage";

/** Starts the store on a storage, as the app does. */
export async function openArchive(storage) {
  let state;
  const archive = createArchive(storage, (next) => (state = next));
  await archive.open();
  return { ...archive, state: () => state };
}

/** What the next start would show, without touching this storage. */
export const afterRestart = async (storage) =>
  (await openArchive(createMemoryStorage(storage.values))).state();

/** A fixture's keys and their texts. */
export const entriesOf = (fixture) =>
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);

export const FORMAT_1 = entriesOf(formatOne);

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
export async function archiveAfter(...changes) {
  const storage = createMemoryStorage();
  const archive = await openArchive(storage);
  for (const change of changes) await archive.commit(change);
  return { ...archive, storage, data: () => archive.state().data };
}
