import { createArchive } from "store/persistence/archive";

/** Starts the store on a storage, as the app does. */
export async function openArchive(storage) {
  let state;
  const archive = createArchive(storage, (next) => (state = next));
  await archive.open();
  return { ...archive, state: () => state };
}
