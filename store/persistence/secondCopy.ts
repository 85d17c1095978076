import { Directory, File, Paths } from "expo-file-system";
import { backupText } from "store/backup/backupText";
import { useFoundCopies } from "store/backup/foundCopies";
import type { Data } from "store/data";
import type { SecondCopy } from "./storage";

const FOUND = "found-";

/** A backup file in the app's own folder, which Android's backup rules exclude. */
export function createSecondCopy(): SecondCopy {
  const folder = new Directory(Paths.document, "second-copy");
  const fileAt = (name: string): File => new File(folder, name);
  const current = (): File => fileAt("current.json");
  const unfinished = (): File => fileAt("unfinished");
  /** Null while the file may hold what the store has lost. */
  let written: Data | "unknown" | null = null;

  function listFound(): void {
    const found = folder
      .list()
      .filter(({ name }) => name.startsWith(FOUND))
      .map(({ name }) => ({
        name,
        size: null,
        text: () => fileAt(name).text(),
        remove() {
          fileAt(name).delete();
          listFound();
        },
      }));
    useFoundCopies.setState(found, true);
  }

  function removeCurrent(): void {
    for (const file of [current(), unfinished()])
      if (file.exists) file.delete();
  }

  async function write(data: Data): Promise<void> {
    const file = unfinished();
    file.create({ overwrite: true });
    file.write(backupText(data, new Date()));
    await file.move(current(), { overwrite: true });
  }

  return {
    async open(hasStoreLostData) {
      written = null;
      folder.create({ idempotent: true });
      if (hasStoreLostData && current().exists)
        await current().move(fileAt(`${FOUND}${Date.now()}.json`));
      written = "unknown";
      listFound();
    },
    async update(data) {
      if (written === null || written === data) return;
      if (data.systems.length === 0) removeCurrent();
      else
        await write(data).catch(() => {
          // The old copy may hold a deleted system, and its room may be enough for the new one.
          removeCurrent();
          return write(data);
        });
      written = data;
    },
  };
}
