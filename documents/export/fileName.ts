import type { DocumentRequest } from "documents/compose";

/** File systems allow 255 bytes, and a character can take four. */
const MOST_NAME_CHARACTERS = 40;

export type Format = "pdf" | "png";

/** A system's name and what the file is. No path, no hidden file and nothing that a file system or a file URI reserves. */
export function safeFileName(systemName: string, ending: string): string {
  const safe = systemName
    .replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, " ")
    .replace(/^[\s-]+/, "");
  const name = [...safe].slice(0, MOST_NAME_CHARACTERS).join("").trim();
  return [name, ending].filter(Boolean).join(" - ");
}

export function fileNameOf(
  { plan, words, kind }: DocumentRequest,
  format: Format,
): string {
  const title = words.t(`documents.${kind}`);
  return safeFileName(plan.system.name, `${title}.${format}`);
}
