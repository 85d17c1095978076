import { COLLECTIONS, type Collection, type Data } from "store/data";
import { compactText } from "store/persistence/compact";
import { FORMAT_VERSION } from "store/persistence/format";

/** Tells a backup from any other JSON. */
export const BACKUP_MARK = "low-voltage-wiring-calculator";

/** The records as they are stored, one to a line. */
export function backupText(data: Data, savedAt: Date): string {
  const listOf = (name: Collection): string =>
    data[name].map((record) => `\n${compactText(name, record)}`).join();
  const fields = [
    `"app": "${BACKUP_MARK}"`,
    `"version": ${FORMAT_VERSION}`,
    `"savedAt": "${savedAt.toISOString()}"`,
    ...COLLECTIONS.map((name) => `"${name}": [${listOf(name)}\n]`),
  ];
  // The reader takes a bare replacement character as the sign of a wrong encoding.
  return `{\n${fields.join(",\n")}\n}\n`.replace(/\ufffd/g, "\\ufffd");
}
