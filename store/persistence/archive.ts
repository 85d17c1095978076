import {
  COLLECTIONS,
  NO_DATA,
  type Change,
  type Collection,
  type Data,
} from "store/data";
import { encode, keyOf } from "./format";
import { Refusal } from "store/refusal";
import { upholdRules } from "store/rules";
import { readTexts, setAside, snapshotOf, type Texts } from "./snapshot";
import type { Storage } from "./storage";

export interface ArchiveState {
  /** Nothing is written unless this is `ready`. */
  phase: "opening" | "ready" | "unreadable" | "newer";
  data: Data;
  /** The collections in which something could not be read. */
  damaged: readonly Collection[];
}

export interface Archive {
  open(): Promise<void>;
  /** Writes first and publishes afterwards, one change at a time. Rejects with a `Refusal`. */
  commit(change: Change): Promise<void>;
}

export const UNOPENED: ArchiveState = {
  phase: "opening",
  data: NO_DATA,
  damaged: [],
};

const ignore = (): void => {};

/** Keeps `Data` in a storage so that every prefix of its writes leaves a valid store. */
export function createArchive(
  storage: Storage,
  publish: (state: ArchiveState) => void,
): Archive {
  let state = UNOPENED;
  let texts: Texts | null = null;
  let atRisk: Collection[] = [];
  let toSweep: Collection[] = [];
  /** A write that failed on iOS stays in its cache, and may still reach the disk with a later one. */
  let systemsInDoubt = false;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn(task: () => Promise<void>): Promise<void> {
    const done = queue.then(() => storage.shared?.exclusively(task) ?? task());
    queue = done.catch(ignore);
    return done;
  }

  function update(changes: Partial<ArchiveState>): void {
    state = { ...state, ...changes };
    publish(state);
  }

  async function write(collection: Collection, text: string): Promise<void> {
    if (collection === "systems") systemsInDoubt = true;
    await storage.write(keyOf(collection), text);
    if (collection === "systems") systemsInDoubt = false;
    if (texts) texts[collection] = text;
  }

  function rewrite(collection: Collection): Promise<void> {
    return write(
      collection,
      encode(collection, state.data[collection], state.data[collection]),
    );
  }

  async function protect(): Promise<void> {
    for (const collection of atRisk)
      await setAside(storage, collection, texts?.[collection] ?? "");
    atRisk = [];
  }

  async function read(): Promise<void> {
    const found = await readTexts(storage);
    if (
      COLLECTIONS.every(
        (collection) => found[collection] === texts?.[collection],
      )
    )
      return;
    const snapshot = snapshotOf(found);
    texts = found;
    ({ atRisk, toSweep } = snapshot);
    update(
      snapshot.isNewer
        ? { ...UNOPENED, phase: "newer" }
        : { phase: "ready", data: snapshot.data, damaged: atRisk },
    );
  }

  async function tidy(): Promise<void> {
    if (storage.shared) await read();
    if (state.phase !== "ready") return;
    await protect();
    for (const collection of toSweep.splice(0)) await rewrite(collection);
  }

  async function open(): Promise<void> {
    try {
      // Not in turn: the first screen would wait for the browser's lock, and only writes need it.
      await read();
    } catch {
      texts = null;
      update({ ...UNOPENED, phase: "unreadable" });
    }
    // A commit tries `protect` again before it writes, and orphans do no harm meanwhile.
    if (atRisk.length + toSweep.length > 0) await inTurn(tidy).catch(ignore);
  }

  async function commit(change: Change): Promise<void> {
    if (storage.shared) await read();
    if (state.phase !== "ready") throw new Refusal("locked");

    const before = state.data;
    const after = upholdRules(before, change(before));
    const changed = COLLECTIONS.filter((name) => after[name] !== before[name]);
    // One write decides: a new system goes last, after its rows; any other change to the systems goes first.
    const addsSystem = after.systems.length > before.systems.length;
    const writes = (addsSystem ? changed.reverse() : changed).map(
      (name) => [name, encode(name, after[name], before[name])] as const,
    );
    const required = addsSystem ? writes.length : 1;

    await protect();
    // Rows that are written with no systems key would look like the remains of lost data.
    const lacksSystemsKey = texts?.systems === null && writes.length > 1;
    if (lacksSystemsKey || (systemsInDoubt && writes[0]?.[0] !== "systems"))
      await rewrite("systems");

    for (const [name, text] of writes.slice(0, required))
      await write(name, text);
    // What follows only drops orphans or refreshes derived currents, so the change stands without it.
    for (const [name, text] of writes.slice(required))
      await write(name, text).catch(ignore);
    update({ data: after });
  }

  storage.shared?.onOutsideWrite(() => void inTurn(read).catch(ignore));

  return {
    open,
    commit: (change) =>
      inTurn(() => commit(change)).catch((error: unknown) => {
        throw error instanceof Refusal ? error : new Refusal("writeFailed");
      }),
  };
}
