import type { Storage } from "store/persistence/storage";

export interface MemoryStorage extends Storage {
  values: Map<string, string>;
  /** `"after"` keeps the value and still rejects, as iOS's cache does. */
  failWrite: (key: string) => false | "before" | "after";
  failRead: (key: string) => boolean;
}

export function createMemoryStorage(
  initial: Iterable<[string, string]> = [],
): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map(initial),
    failWrite: () => false,
    failRead: () => false,
    async read(key) {
      if (storage.failRead(key)) throw new Error(`Cannot read ${key}`);
      return storage.values.get(key) ?? null;
    },
    async write(key, text) {
      const failure = storage.failWrite(key);
      if (failure !== "before") storage.values.set(key, text);
      if (failure) throw new Error(`Cannot write ${key}`);
    },
  };
  return storage;
}
