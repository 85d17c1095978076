import { COLLECTIONS, type Collection } from "store/data";
import type { Storage } from "./storage";

const PREFIX = "wiring.setAside.";

const prefixOf = (collection: Collection): string => `${PREFIX}${collection}.`;

export async function setAsideKeysIn(storage: Storage): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(PREFIX)).sort();
}

export const collectionsOf = (keys: readonly string[]): Collection[] =>
  COLLECTIONS.filter((name) =>
    keys.some((key) => key.startsWith(prefixOf(name))),
  );

/** Copies a text to the first set-aside key that is free or holds it already, and returns that key. */
export async function setAside(
  storage: Storage,
  collection: Collection,
  text: string,
): Promise<string> {
  for (let number = 1; ; number++) {
    const key = `${prefixOf(collection)}${number}`;
    const held = await storage.read(key);
    if (held !== null && held.trimEnd() !== text.trimEnd()) continue;
    // Written even if it seems to be there: on iOS that can be the cache of a failed write.
    await storage.write(key, text);
    return key;
  }
}
