import { NO_DATA, type Change, type Collection, type Data } from "store/data";
import { areEqual } from "store/equal";
import { Refusal } from "store/refusal";
import { upholdRules } from "store/rules";
import { cleanUp } from "./cleanUp";
import { openStore, type OpenStore } from "./openStore";
import { saveData } from "./saveData";
import type { Storage } from "./storage";
import {
  collectionsWithText,
  discardUnreadable,
  lossesIn,
  setUnreadableAside,
  type Loss,
} from "./unreadable";

export interface DatabaseState {
  /** Nothing is written unless this is `ready`. */
  phase: "opening" | "ready" | "unreadable" | "needsRestart" | "newer";
  data: Data;
  /** The collections of which some text could not be read and is still kept. */
  damaged: readonly Collection[];
}

/** A change as it was stored. */
export interface Commit {
  before: Data;
  after: Data;
}

/** One task runs at a time. All but `open` reject with a `Refusal`. */
export interface Database {
  open(): Promise<void>;
  /** Stores the change whole or not at all, and publishes it afterwards. */
  commit(change: Change): Promise<Commit>;
  losses(): Promise<Loss[]>;
  discardUnreadable(): Promise<void>;
}

export const UNOPENED: DatabaseState = {
  phase: "opening",
  data: NO_DATA,
  damaged: [],
};

const ignore = (): void => {};

export function createDatabase(
  storage: Storage,
  publish: (state: DatabaseState) => void,
): Database {
  let state = UNOPENED;
  let store: OpenStore | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const done = queue.then(() => storage.shared?.exclusively(task) ?? task());
    queue = done.catch(ignore);
    return done;
  }

  function show(opened: OpenStore): void {
    const { data } = opened;
    const damaged = collectionsWithText(opened);
    const isSame = areEqual(damaged, state.damaged);
    if (state.phase === "ready" && data === state.data && isSame) return;
    state = { phase: "ready", data, damaged: isSame ? state.damaged : damaged };
    publish(state);
  }

  function lock(phase: DatabaseState["phase"]): void {
    store = null;
    state = { ...UNOPENED, phase };
    publish(state);
  }

  async function read(): Promise<void> {
    store = await openStore(storage, store);
    if (store) show(store);
    else lock("newer");
  }

  function run<Result>(
    task: (opened: OpenStore) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => {
      if (storage.shared) await read();
      const opened = store;
      if (!opened) throw new Refusal("locked");
      try {
        return await task(opened);
      } finally {
        show(opened);
        await cleanUp(opened).catch(ignore);
        await storage.secondCopy?.update(opened.data).catch(ignore);
      }
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal("writeFailed");
    });
  }

  async function open(): Promise<void> {
    try {
      // Not in the queue: the first screen would wait for the browser's lock, and only writes need it.
      await read();
    } catch (error) {
      return lock(error instanceof Refusal ? "needsRestart" : "unreadable");
    }
    await run(async (opened) => {
      const { writer, damagedKeys } = opened;
      const hasLostData = writer.texts.systems === null || damagedKeys.size > 0;
      await storage.secondCopy?.open(hasLostData).catch(ignore);
      await setUnreadableAside(opened);
    }).catch(ignore);
  }

  storage.shared?.onOutsideWrite(() => void enqueue(read).catch(ignore));

  return {
    open,
    commit: (change) =>
      run(async (opened) => {
        const before = opened.data;
        const after = upholdRules(before, change(before));
        await saveData(opened, after);
        return { before, after };
      }),
    losses: () => run(lossesIn),
    discardUnreadable: () => run(discardUnreadable),
  };
}
