/** File systems allow 255 bytes, and a character can take four. */
const MOST_NAME_CHARACTERS = 40;

/** A system's name and what the file is. No path, no hidden file and nothing that a file system or a file URI reserves. */
export function safeFileName(systemName: string, ending: string): string {
  const safe = systemName
    .replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, " ")
    .replace(/^[\s-]+/, "");
  const name = [...safe].slice(0, MOST_NAME_CHARACTERS).join("").trim();
  return [name, ending].filter(Boolean).join(" - ");
}
