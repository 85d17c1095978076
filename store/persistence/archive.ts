import { NO_DATA, type Change, type Collection, type Data } from "store/data";
import { areEqual } from "store/equal";
import { Refusal } from "store/refusal";
import { upholdRules } from "store/rules";
import { ignore, Shelf } from "./shelf";
import type { Storage } from "./storage";

export interface ArchiveState {
  /** Nothing is written unless this is `ready`. */
  phase: "opening" | "ready" | "unreadable" | "newer";
  data: Data;
  /** The collections of which some text could not be read and is still kept. */
  damaged: readonly Collection[];
}

/** One task runs at a time. All but `open` reject with a `Refusal`. */
export interface Archive {
  open(): Promise<void>;
  /** Stores the change whole or not at all, and publishes it afterwards. */
  commit(change: Change): Promise<void>;
  unreadableText(): Promise<string>;
  discardUnreadable(): Promise<void>;
}

export const UNOPENED: ArchiveState = {
  phase: "opening",
  data: NO_DATA,
  damaged: [],
};

export function createArchive(
  storage: Storage,
  publish: (state: ArchiveState) => void,
): Archive {
  let state = UNOPENED;
  let shelf: Shelf | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const done = queue.then(() => storage.shared?.exclusively(task) ?? task());
    queue = done.catch(ignore);
    return done;
  }

  function show({ data, damaged }: Shelf): void {
    const isSame = areEqual(damaged, state.damaged);
    if (state.phase === "ready" && data === state.data && isSame) return;
    state = { phase: "ready", data, damaged: isSame ? state.damaged : damaged };
    publish(state);
  }

  function lock(phase: ArchiveState["phase"]): void {
    shelf = null;
    state = { ...UNOPENED, phase };
    publish(state);
  }

  async function read(): Promise<void> {
    shelf = await Shelf.read(storage, shelf ?? undefined);
    if (shelf) show(shelf);
    else lock("newer");
  }

  function onShelf<Result>(
    task: (shelf: Shelf) => Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => {
      if (storage.shared) await read();
      const current = shelf;
      if (!current) throw new Refusal("locked");
      try {
        return await task(current);
      } finally {
        show(current);
        await current.tidy().catch(ignore);
      }
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal("writeFailed");
    });
  }

  async function open(): Promise<void> {
    try {
      // Not in turn: the first screen would wait for the browser's lock, and only writes need it.
      await read();
    } catch {
      return lock("unreadable");
    }
    await onShelf((opened) => opened.rescue()).catch(ignore);
  }

  storage.shared?.onOutsideWrite(() => void inTurn(read).catch(ignore));

  return {
    open,
    commit: (change) =>
      onShelf((opened) =>
        opened.save(
          upholdRules(opened.data, change(opened.data), change.restores),
          change.restores,
        ),
      ),
    unreadableText: () => onShelf((opened) => opened.unreadableText()),
    discardUnreadable: () => onShelf((opened) => opened.discardUnreadable()),
  };
}
