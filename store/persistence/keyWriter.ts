import { COLLECTIONS, type Collection } from "store/data";
import { keyOf } from "./format";
import { shortenedToFit, withFullNames } from "./keySize";
import type { Storage } from "./storage";

export type KeyName = Collection | "journal";
/** Null for an absent key. */
export type Texts = Record<KeyName, string | null>;
export type Write = readonly [name: KeyName, text: string | null];

async function readKey(
  storage: Storage,
  name: KeyName,
): Promise<string | null> {
  const stored = await storage.read(keyOf(name));
  return stored && withFullNames(stored);
}

export async function readTexts(storage: Storage): Promise<Texts> {
  const entries = [...COLLECTIONS, "journal" as const].map(async (name) => [
    name,
    await readKey(storage, name),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** The only writer of the collections and the journal. It reverts a failed change before it writes anything else. */
export class KeyWriter {
  private reverts: Write[] = [];

  constructor(
    private readonly storage: Storage,
    /** What the keys hold now. */
    readonly texts: Texts,
  ) {}

  queueReverts(writes: readonly Write[]): void {
    this.reverts.push(...writes);
  }

  async finishReverts(): Promise<void> {
    for (let write = this.reverts[0]; write; write = this.reverts[0]) {
      await this.send(write);
      this.reverts.shift();
    }
  }

  async write(name: KeyName, text: string | null): Promise<void> {
    await this.finishReverts();
    const before = this.texts[name];
    if (text === before) return;
    try {
      await this.send([name, text]);
    } catch (error) {
      // A write that failed on iOS stays in its cache, and may still reach the disk with a later one.
      const now = await readKey(this.storage, name).catch(() => undefined);
      if (now !== before) this.queueReverts([[name, before]]);
      throw error;
    }
  }

  /** On a full device, what shrinks makes the room for what grows. */
  shrinkingFirst(writes: readonly Write[]): Write[] {
    const growthOf = ([name, text]: Write): number =>
      (text?.length ?? 0) - (this.texts[name]?.length ?? 0);
    return [...writes].sort((a, b) => growthOf(a) - growthOf(b));
  }

  private async send([name, text]: Write): Promise<void> {
    if (text === null) await this.storage.remove(keyOf(name));
    else await this.storage.write(keyOf(name), shortenedToFit(text));
    this.texts[name] = text;
  }
}
