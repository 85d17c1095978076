export type ShareResult = "success" | "cancel" | "full";

/** Hands a finished file to the user. */
export interface Sharing {
  share(uri: string, mimeType: string): Promise<ShareResult>;
}

/** Names a message in `documents.outcome`. */
export type Outcome =
  | "offered"
  | "saved"
  | "printed"
  | "downloaded"
  | "cancelled"
  | "full"
  | "failed";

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
