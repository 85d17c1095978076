import {
  COLLECTIONS,
  isRowCollection,
  ROW_COLLECTIONS,
  type Collection,
  type Data,
} from "store/data";
import { areEqual } from "store/equal";
import { Refusal } from "store/refusal";
import { encode, isUpToDate, keyOf } from "./format";
import { journalText, rollbackIn, touchedOwners } from "./journal";
import { Ledger, readTexts, type Texts, type Write } from "./ledger";
import { collectionsOf, setAside, setAsideKeysIn } from "./setAside";
import { snapshotOf, type Snapshot } from "./snapshot";
import type { Storage } from "./storage";
import { takeReserve, writeWhole } from "./transaction";

export const ignore = (): void => {};

/** The systems go last, because they vouch for the row keys. */
const ROWS_FIRST = [...ROW_COLLECTIONS, "settings", "systems"] as const;

/** One reading of a storage, and the writes that follow from it. Its callers take turns. */
export class Shelf {
  private constructor(
    private readonly storage: Storage,
    private readonly ledger: Ledger,
    private readonly snapshot: Snapshot,
    private readonly setAsideKeys: Set<string>,
  ) {}

  /** Gives `last` back where nothing has changed, and null where a newer version has written. */
  static async read(storage: Storage, last?: Shelf): Promise<Shelf | null> {
    const [texts, keys] = await Promise.all([
      readTexts(storage),
      setAsideKeysIn(storage),
    ]);
    if (last?.holds(texts, keys)) return last;

    const ledger = new Ledger(storage, texts);
    const rollback = rollbackIn(texts);
    if (rollback === "newer") return null;
    const owed = typeof rollback === "string" ? [] : rollback;
    if (rollback === owed)
      ledger.owe([...ledger.shrinkingFirst(owed), ["journal", null]]);
    const snapshot = snapshotOf(
      { ...texts, ...Object.fromEntries(owed) },
      {
        hasBrokenJournal: rollback === "broken",
        hasRowsSetAside: collectionsOf(keys).some(isRowCollection),
      },
    );
    return snapshot && new Shelf(storage, ledger, snapshot, new Set(keys));
  }

  get data(): Data {
    return this.snapshot.data;
  }

  /** The collections of which some text could not be read and is still kept. */
  get damaged(): Collection[] {
    const aside = collectionsOf([...this.setAsideKeys]);
    return COLLECTIONS.filter(
      (name) => aside.includes(name) || this.snapshot.unreadable.has(name),
    );
  }

  async save(after: Data, restores = false): Promise<void> {
    const { ledger, data: before } = this;
    const { atRisk, toSweep } = this.snapshot;
    const kept = new Set(after.systems.map(({ id }) => id));
    const changes = COLLECTIONS.map((name) => ({
      name,
      owners: touchedOwners(before[name], after[name]),
    })).filter(({ owners }) => owners.length > 0);
    // Rows without their system are ignored, so deleting one is decided by a single write that shrinks.
    const deciding = changes.filter(
      ({ name, owners }) =>
        !isRowCollection(name) || owners.some((owner) => kept.has(owner)),
    );
    const names = (deciding.length > 1 ? changes : deciding).map(
      ({ name }) => name,
    );

    await ledger.settle();
    const known = new Set(before.systems.map(({ id }) => id));
    // A system that comes back must not find the rows of its earlier self.
    const sweeps = [...kept].some((id) => !known.has(id)) ? [...toSweep] : [];
    if ([...names, ...sweeps].some((name) => atRisk.has(name)))
      await this.rescue().catch(() => {
        throw new Refusal("unreadableInTheWay");
      });
    for (const name of sweeps) await this.rewrite(name);

    const writes = names.map((name) => this.writeOf(name, after, restores));
    if (writes.length > 1)
      await writeWhole(ledger, writes, journalText(before, after));
    else for (const write of writes) await ledger.put(...write);

    this.snapshot.data = after;
    for (const { name } of changes)
      if (names.includes(name)) toSweep.delete(name);
      else toSweep.add(name);
  }

  /** Takes back, migrates, sweeps and reserves. What fails here loses nothing, and is tried again later. */
  async tidy(): Promise<void> {
    const { ledger } = this;
    const { atRisk, toSweep } = this.snapshot;
    await ledger.settle();
    const isInUse = this.data.systems.length > 0;
    for (const name of ROWS_FIRST) {
      const text = ledger.texts[name];
      const isDue =
        text === null ? isInUse && name !== "settings" : !isUpToDate(text);
      if ((isDue || toSweep.has(name)) && !atRisk.has(name))
        await this.rewrite(name).catch(ignore);
    }
    if (isInUse && atRisk.size === 0) await takeReserve(ledger);
  }

  /** Moves what cannot be read to keys of its own, so that the damaged keys can be written again. */
  async rescue(): Promise<void> {
    const { atRisk, unreadable } = this.snapshot;
    if (atRisk.size === 0) return;
    // On a full device, the reserve is the room for the move.
    await this.ledger.put("journal", null);
    for (const [name, text] of unreadable) {
      this.setAsideKeys.add(await setAside(this.storage, name, text));
      unreadable.delete(name);
    }
    // The systems go first here: their marks must be stored before the evidence is gone.
    for (const name of new Set<Collection>(["systems", ...atRisk]))
      await this.rewrite(name);
  }

  /** Each unreadable text under the name of its key. */
  async unreadableText(): Promise<string> {
    const sections = [...this.snapshot.unreadable].map(
      ([name, text]) => `${keyOf(name)}\n${text}\n`,
    );
    for (const key of this.setAsideKeys)
      sections.push(`${key}\n${await this.storage.read(key)}\n`);
    return sections.join("\n");
  }

  /** It only removes and shrinks, so it works on a full device. */
  async discardUnreadable(): Promise<void> {
    const { atRisk, unreadable } = this.snapshot;
    for (const key of this.setAsideKeys) {
      await this.storage.remove(key);
      this.setAsideKeys.delete(key);
    }
    if (atRisk.size === 0) return;
    await this.ledger.put("journal", null);
    for (const name of ROWS_FIRST.filter((each) => atRisk.has(each))) {
      await this.rewrite(name);
      unreadable.delete(name);
    }
  }

  private holds(texts: Texts, setAsideKeys: readonly string[]): boolean {
    return (
      areEqual(texts, this.ledger.texts) &&
      areEqual(setAsideKeys, [...this.setAsideKeys].sort())
    );
  }

  private writeOf(name: Collection, data: Data, restores = false): Write {
    const absent = ROW_COLLECTIONS.filter(
      (rows) => name === "systems" && this.ledger.texts[rows] === null,
    );
    return [name, encode(name, data[name], this.data[name], absent, restores)];
  }

  private async rewrite(name: Collection): Promise<void> {
    await this.ledger.put(...this.writeOf(name, this.data));
    this.snapshot.atRisk.delete(name);
    this.snapshot.toSweep.delete(name);
  }
}
