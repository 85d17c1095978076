import { bytesIn, checkSize, MAX_READABLE_BYTES } from "./format";
import type { Ledger, Write } from "./ledger";

/** Holds the journal of any change to one system, so that writing it takes no new room. */
const RESERVE_BYTES = 100_000;

export async function takeReserve(ledger: Ledger): Promise<void> {
  if (ledger.texts.journal === null)
    await ledger.put("journal", " ".repeat(RESERVE_BYTES));
}

/** Whether the journal was written. */
async function begin(
  ledger: Ledger,
  writes: readonly Write[],
  journal: string,
): Promise<boolean> {
  checkSize(journal, MAX_READABLE_BYTES);
  const reserved = ledger.texts.journal?.length ?? 0;
  const padding = " ".repeat(Math.max(0, reserved - bytesIn(journal)));
  try {
    await ledger.put("journal", journal + padding);
    return true;
  } catch (error) {
    // A device that has never had room for the reserve must still let the user delete.
    const growth = writes.reduce((sum, each) => sum + ledger.growthOf(each), 0);
    if (reserved > 0 || growth >= 0) throw error;
    return false;
  }
}

/** Writes several keys or none. The change counts once the journal, which can take it back, is cleared. */
export async function writeWhole(
  ledger: Ledger,
  writes: readonly Write[],
  journal: string,
): Promise<void> {
  await ledger.settle();
  const blank = ledger.texts.journal;
  const hasJournal = await begin(ledger, writes, journal);
  const wayBack: Write[] = hasJournal ? [["journal", blank]] : [];
  try {
    for (const [slot, text] of ledger.shrinkingFirst(writes)) {
      const before = ledger.texts[slot];
      await ledger.put(slot, text);
      wayBack.unshift([slot, before]);
    }
    await ledger.put("journal", blank);
  } catch (error) {
    ledger.owe(wayBack);
    throw error;
  }
}
