import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { DocumentRequest } from "documents/compose";
import { htmlOf } from "documents/markup";
import { paperFor, poster, type Poster } from "documents/pages";
import { shareFile } from "files/shareFile";
import type { Outcome, Sharing } from "files/sharing";
import { fileNameOf, type Format } from "./fileName";

const MIME_TYPES: Record<Format, string> = {
  pdf: "application/pdf",
  png: "image/png",
};

export interface PhoneTools {
  sharing: Sharing;
  /** Resolves with the picture as a PNG in base64. */
  capture(picture: Poster): Promise<string>;
}

async function render(
  request: DocumentRequest,
  format: Format,
  unfinished: File,
  tools: PhoneTools,
): Promise<File> {
  if (format === "pdf") {
    const paper = paperFor(request.region);
    return new File(
      (await printToFileAsync({ html: htmlOf(request, paper), ...paper })).uri,
    );
  }
  const base64 = await tools.capture(poster(request));
  unfinished.create();
  unfinished.write(base64, { encoding: "base64" });
  return unfinished;
}

export function exportFile(
  request: DocumentRequest,
  format: Format,
  tools: PhoneTools,
): Promise<Outcome> {
  return shareFile(
    { name: fileNameOf(request, format), mimeType: MIME_TYPES[format] },
    (unfinished) => render(request, format, unfinished, tools),
    tools.sharing,
  );
}
