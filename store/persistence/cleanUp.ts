import { isUpToDate, ROWS_FIRST } from "./format";
import { rewriteKey, type OpenStore } from "./openStore";
import { reserveJournal } from "./transaction";

/** Writes the keys that are absent, stale or in an older format. What fails here loses nothing, and is tried again later. */
export async function cleanUp(store: OpenStore): Promise<void> {
  const { writer, damagedKeys, staleKeys } = store;
  await writer.finishReverts();
  const isInUse = store.data.systems.length > 0;
  for (const name of ROWS_FIRST) {
    const text = writer.texts[name];
    const isDue =
      text === null ? isInUse && name !== "settings" : !isUpToDate(text);
    if ((isDue || staleKeys.has(name)) && !damagedKeys.has(name))
      await rewriteKey(store, name).catch(() => undefined);
  }
  if (isInUse && damagedKeys.size === 0) await reserveJournal(writer);
}
