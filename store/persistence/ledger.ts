import { COLLECTIONS, type Collection } from "store/data";
import { keyOf } from "./format";
import type { Storage } from "./storage";

export type Slot = Collection | "journal";
/** Null for an absent key. */
export type Texts = Record<Slot, string | null>;
export type Write = readonly [slot: Slot, text: string | null];

const SLOTS: readonly Slot[] = [...COLLECTIONS, "journal"];

export async function readTexts(storage: Storage): Promise<Texts> {
  const entries = SLOTS.map(async (slot) => [
    slot,
    await storage.read(keyOf(slot)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** The only writer of the keys. It knows what they hold, and which writes are owed to take back a failed change. */
export class Ledger {
  private owed: Write[] = [];

  constructor(
    private readonly storage: Storage,
    readonly texts: Texts,
  ) {}

  /** Owed writes are made in their order, before any other. */
  owe(writes: readonly Write[]): void {
    this.owed.push(...writes);
  }

  async settle(): Promise<void> {
    for (let write = this.owed[0]; write; write = this.owed[0]) {
      await this.send(write);
      this.owed.shift();
    }
  }

  async put(slot: Slot, text: string | null): Promise<void> {
    await this.settle();
    const before = this.texts[slot];
    if (text === before) return;
    try {
      await this.send([slot, text]);
    } catch (error) {
      // A write that failed on iOS stays in its cache, and may still reach the disk with a later one.
      const now = await this.storage.read(keyOf(slot)).catch(() => undefined);
      if (now !== before) this.owe([[slot, before]]);
      throw error;
    }
  }

  growthOf([slot, text]: Write): number {
    return (text?.length ?? 0) - (this.texts[slot]?.length ?? 0);
  }

  /** On a full device, what shrinks makes the room for what grows. */
  shrinkingFirst(writes: readonly Write[]): Write[] {
    return [...writes].sort((a, b) => this.growthOf(a) - this.growthOf(b));
  }

  private async send([slot, text]: Write): Promise<void> {
    if (text === null) await this.storage.remove(keyOf(slot));
    else await this.storage.write(keyOf(slot), text);
    this.texts[slot] = text;
  }
}
