import { Directory, File, Paths } from "expo-file-system";
import type { Outcome, Sharing } from "./sharing";

const OUTCOMES = {
  success: "offered",
  cancel: "cancelled",
  full: "full",
} as const;
/** expo-print does not say why it failed to save, so a nearly full disk is taken as the cause. */
const NEARLY_FULL_BYTES = 10_000_000;

export interface FileLabel {
  name: string;
  mimeType: string;
}

/** Writes the content, to `unfinished` or to a file of its own, and gives that file. */
type Writer = (unfinished: File) => Promise<File>;

export function outcomeOfError(error: unknown): Outcome {
  const isFull =
    /ENOSPC|no space|enough space/i.test(String(error)) ||
    Paths.availableDiskSpace < NEARLY_FULL_BYTES;
  return isFull ? "full" : "failed";
}

/** `Print` is where expo-print writes, and where a failed print leaves its file. */
function removeExports(): void {
  for (const name of ["exports", "Print"]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

async function writeAndShare(
  { name, mimeType }: FileLabel,
  write: Writer,
  sharing: Sharing,
): Promise<Outcome> {
  // The last export goes only now, because the app it went to may read it after the sheet has closed.
  removeExports();
  const folder = new Directory(Paths.cache, "exports");
  folder.create();
  const finished = new File(folder, name);
  const written = await write(new File(folder, "unfinished"));
  await written.move(finished, { overwrite: true });
  return OUTCOMES[await sharing.share(finished.uri, mimeType)];
}

/** The file gets its name only when complete, and is removed unless it was offered. */
export async function shareFile(
  label: FileLabel,
  write: Writer,
  sharing: Sharing,
): Promise<Outcome> {
  const outcome = await writeAndShare(label, write, sharing).catch(
    outcomeOfError,
  );
  if (outcome !== "offered") removeExports();
  return outcome;
}
