import type { Storage } from "store/persistence/storage";

export interface MemoryStorage extends Storage {
  values: Map<string, string>;
  /** In bytes. A write that would grow the total beyond it fails. */
  capacity: number;
  used(): number;
  /** Also asked for a removal. `"after"` keeps the value and still rejects, as iOS's cache does. */
  failWrite: (key: string) => false | "before" | "after";
  failRead: (key: string) => boolean;
}

const sizeOf = (key: string, text?: string): number =>
  text === undefined ? 0 : key.length + Buffer.byteLength(text);

export function createMemoryStorage(
  initial: Iterable<[string, string]> = [],
): MemoryStorage {
  function overflows(key: string, text?: string): boolean {
    if (storage.capacity === Infinity) return false;
    const growth = sizeOf(key, text) - sizeOf(key, storage.values.get(key));
    return growth > 0 && storage.used() + growth > storage.capacity;
  }

  async function set(key: string, text?: string): Promise<void> {
    if (overflows(key, text)) throw new Error(`No room for ${key}`);
    const failure = storage.failWrite(key);
    if (failure !== "before") {
      if (text === undefined) storage.values.delete(key);
      else storage.values.set(key, text);
    }
    if (failure) throw new Error(`Cannot write ${key}`);
  }

  const storage: MemoryStorage = {
    values: new Map(initial),
    capacity: Infinity,
    used: () =>
      [...storage.values].reduce((sum, entry) => sum + sizeOf(...entry), 0),
    failWrite: () => false,
    failRead: () => false,
    keys: async () => [...storage.values.keys()],
    async read(key) {
      if (storage.failRead(key)) throw new Error(`Cannot read ${key}`);
      return storage.values.get(key) ?? null;
    },
    write: set,
    remove: (key) => set(key),
  };
  return storage;
}
