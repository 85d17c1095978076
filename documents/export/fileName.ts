import type { DocumentRequest } from "documents/compose";
import { safeFileName } from "files/safeFileName";

export type Format = "pdf" | "png";

export function fileNameOf(
  { plan, words, kind }: DocumentRequest,
  format: Format,
): string {
  const title = words.t(`documents.${kind}`);
  return safeFileName(plan.system.name, `${title}.${format}`);
}
