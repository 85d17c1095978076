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
