import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import type { DocumentRequest } from "documents/compose";
import { htmlOf } from "documents/markup";
import { paperFor, poster, type Poster } from "documents/pages";
import { fileNameOf, type Format } from "./fileName";
import type { Outcome, Sharing } from "./sharing";

const MIME_TYPES: Record<Format, string> = {
  pdf: "application/pdf",
  png: "image/png",
};
const OUTCOMES = {
  success: "offered",
  cancel: "cancelled",
  full: "full",
} as const;
/** expo-print does not say why it failed to save, so a nearly full disk is taken as the cause. */
const NEARLY_FULL_BYTES = 10_000_000;

export interface PhoneTools {
  sharing: Sharing;
  /** Resolves with the picture as a PNG in base64. */
  capture(picture: Poster): Promise<string>;
}

/** `Print` is where expo-print writes, and where a failed print leaves its file. */
function removeExports(): void {
  for (const name of ["exports", "Print"]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

async function render(
  request: DocumentRequest,
  format: Format,
  folder: Directory,
  tools: PhoneTools,
): Promise<File> {
  if (format === "pdf") {
    const paper = paperFor(getLocales()[0].regionCode);
    return new File(
      (await printToFileAsync({ html: htmlOf(request, paper), ...paper })).uri,
    );
  }
  const base64 = await tools.capture(poster(request));
  const file = new File(folder, "unfinished");
  file.create();
  file.write(base64, { encoding: "base64" });
  return file;
}

async function renderAndShare(
  request: DocumentRequest,
  format: Format,
  tools: PhoneTools,
): Promise<Outcome> {
  try {
    // The last export goes only now, because the app it went to may read it after the sheet has closed.
    removeExports();
    const folder = new Directory(Paths.cache, "exports");
    folder.create();
    const finished = new File(folder, fileNameOf(request, format));
    await (
      await render(request, format, folder, tools)
    ).move(finished, { overwrite: true });
    return OUTCOMES[
      await tools.sharing.share(finished.uri, MIME_TYPES[format])
    ];
  } catch (error) {
    const isFull =
      /ENOSPC|no space|enough space/i.test(String(error)) ||
      Paths.availableDiskSpace < NEARLY_FULL_BYTES;
    return isFull ? "full" : "failed";
  }
}

/** The file gets its name only when complete, and is removed unless it was offered. */
export async function exportFile(
  request: DocumentRequest,
  format: Format,
  tools: PhoneTools,
): Promise<Outcome> {
  const outcome = await renderAndShare(request, format, tools);
  if (outcome !== "offered") removeExports();
  return outcome;
}
