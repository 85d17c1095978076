import { downloadBlob } from "./downloadBlob";
import type { Outcome } from "./sharing";
import type { TextFile } from "./textFile";

export async function shareText(file: TextFile): Promise<Outcome> {
  downloadBlob(file.name, new Blob([file.text], { type: file.mimeType }));
  return "downloaded";
}

export const saveTextInFolder = null;
