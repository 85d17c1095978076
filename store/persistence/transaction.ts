import { bytesIn, checkSize } from "./keySize";
import type { KeyWriter, Write } from "./keyWriter";

/** Holds the journal of any change to one system, so that writing it takes no new room. */
const RESERVE_BYTES = 100_000;

export async function reserveJournal(writer: KeyWriter): Promise<void> {
  if (writer.texts.journal === null)
    await writer.write("journal", " ".repeat(RESERVE_BYTES));
}

/** The change counts once the journal, which can revert it, is blank again. */
export async function writeAllOrNone(
  writer: KeyWriter,
  writes: readonly Write[],
  journal: string,
  onlyShrinks: () => boolean,
): Promise<void> {
  checkSize(journal);
  const blank = writer.texts.journal;
  const padding = Math.max(0, (blank?.length ?? 0) - bytesIn(journal));
  const reverts: Write[] = [];
  try {
    await writer.write("journal", journal + " ".repeat(padding));
    reverts.push(["journal", blank]);
  } catch (error) {
    // A device that has never had room for the reserve must still let the user delete.
    if (blank || !onlyShrinks()) throw error;
  }
  try {
    for (const [name, text] of writer.shrinkingFirst(writes)) {
      const before = writer.texts[name];
      await writer.write(name, text);
      reverts.unshift([name, before]);
    }
    await writer.write("journal", blank);
  } catch (error) {
    writer.queueReverts(reverts);
    throw error;
  }
}
