import {
  isRowCollection,
  ROW_COLLECTIONS,
  type Collection,
  type Data,
} from "store/data";
import { areEqual } from "store/equal";
import { contentsOf, type Contents } from "./contents";
import { collectionOfSetAside, encode } from "./format";
import { revertsIn } from "./journal";
import { KeyWriter, readTexts, type Write } from "./keyWriter";
import type { Storage } from "./storage";

/** One reading of a storage. The functions that write keep it current, and run one at a time. */
export interface OpenStore extends Contents {
  storage: Storage;
  writer: KeyWriter;
  setAsideKeys: Set<string>;
}

/** Gives `last` back where nothing has changed, and null where a newer version has written. */
export async function openStore(
  storage: Storage,
  last: OpenStore | null,
): Promise<OpenStore | null> {
  const [texts, keys] = await Promise.all([readTexts(storage), storage.keys()]);
  const setAside = keys.filter(collectionOfSetAside).sort();
  if (
    last &&
    areEqual(texts, last.writer.texts) &&
    areEqual(setAside, [...last.setAsideKeys].sort())
  )
    return last;

  const journal = revertsIn(texts);
  if (journal === "newer") return null;
  const writer = new KeyWriter(storage, texts);
  const reverts: Write[] = Array.isArray(journal)
    ? [...writer.shrinkingFirst(journal), ["journal", null]]
    : [];
  writer.queueReverts(reverts);
  const contents = contentsOf(
    { ...texts, ...Object.fromEntries(reverts) },
    {
      hasBrokenJournal: journal === "broken",
      hasRowsSetAside: setAside.map(collectionOfSetAside).some(isRowCollection),
    },
  );
  return (
    contents && {
      ...contents,
      storage,
      writer,
      setAsideKeys: new Set(setAside),
    }
  );
}

/** What a collection's key holds once `data` is stored. */
export function textFor(
  store: OpenStore,
  name: Collection,
  data: Data,
): string {
  const absent = ROW_COLLECTIONS.filter(
    (rows) => name === "systems" && store.writer.texts[rows] === null,
  );
  return encode(name, data[name], store.data[name], absent);
}

/** Makes a key hold exactly what is shown. */
export async function rewriteKey(
  store: OpenStore,
  name: Collection,
): Promise<void> {
  await store.writer.write(name, textFor(store, name, store.data));
  store.damagedKeys.delete(name);
  store.staleKeys.delete(name);
}
