import { COLLECTIONS, type Collection } from "store/data";
import {
  collectionOfSetAside,
  keyOf,
  MISSING,
  ROWS_FIRST,
  setAsideKeyOf,
} from "./format";
import { shortenedToFit, withFullNames } from "./keySize";
import { rewriteKey, type OpenStore } from "./openStore";
import type { Storage } from "./storage";

/** What a collection lost, and the key that holds it. Without a text, its key was missing. */
export interface Loss {
  collection: Collection;
  key: string;
  text: string | null;
}

/** The first set-aside key that is free or holds this text already. */
async function keyFor(
  storage: Storage,
  name: Collection,
  text: string | null,
): Promise<string> {
  if (text === null) return setAsideKeyOf(name, MISSING);
  for (let number = 1; ; number++) {
    const key = setAsideKeyOf(name, number);
    const held = await storage.read(key);
    if (held === null || withFullNames(held).trimEnd() === text.trimEnd())
      return key;
  }
}

/** Moves what cannot be read to keys of its own, so that the damaged keys can be written again. */
export async function setUnreadableAside(store: OpenStore): Promise<void> {
  const { storage, damagedKeys, unreadable } = store;
  if (damagedKeys.size === 0) return;
  // On a full device, the reserve is the room for the move.
  await store.writer.write("journal", null);
  for (const [name, text] of unreadable) {
    const key = await keyFor(storage, name, text);
    // Written even if it seems to be there: on iOS that can be the cache of a failed write.
    await storage.write(key, shortenedToFit(text ?? MISSING));
    store.setAsideKeys.add(key);
    unreadable.delete(name);
  }
  // The systems go first here: their marks must be stored before the evidence is gone.
  for (const name of new Set<Collection>(["systems", ...damagedKeys]))
    await rewriteKey(store, name);
}

export function collectionsWithText(store: OpenStore): Collection[] {
  const setAside = [...store.setAsideKeys]
    .filter((key) => !key.endsWith(MISSING))
    .map(collectionOfSetAside);
  return COLLECTIONS.filter(
    (name) =>
      setAside.includes(name) || typeof store.unreadable.get(name) === "string",
  );
}

export async function lossesIn(store: OpenStore): Promise<Loss[]> {
  const losses = [...store.unreadable].map(([collection, text]): Loss => ({
    collection,
    key: keyOf(collection),
    text,
  }));
  for (const key of store.setAsideKeys) {
    const collection = collectionOfSetAside(key) as Collection;
    const text = key.endsWith(MISSING) ? null : await store.storage.read(key);
    losses.push({ collection, key, text: text && withFullNames(text) });
  }
  return losses;
}

/** It only removes and shrinks, so it works on a full device. */
export async function discardUnreadable(store: OpenStore): Promise<void> {
  const { damagedKeys, setAsideKeys } = store;
  for (const key of setAsideKeys) {
    await store.storage.remove(key);
    setAsideKeys.delete(key);
  }
  if (damagedKeys.size === 0) return;
  await store.writer.write("journal", null);
  for (const name of ROWS_FIRST.filter((each) => damagedKeys.has(each))) {
    await rewriteKey(store, name);
    store.unreadable.delete(name);
  }
}
