import type { ShareResult, Sharing } from "files/sharing";

/** Stands in for the share sheet, and remembers what it was given. */
export function createLocalSharing(
  result: ShareResult,
): Sharing & { shared: string[] } {
  const shared: string[] = [];
  return {
    shared,
    async share(uri) {
      shared.push(uri);
      return result;
    },
  };
}
