import type { Data } from "store/data";

/** Follows the stored data in another place. */
export interface SecondCopy {
  /** Comes first. Where the store has lost data, the copy is kept for the user to restore. */
  open(hasStoreLostData: boolean): Promise<void>;
  update(data: Data): Promise<void>;
}

/** Text under keys. A failed read or write rejects, with a `Refusal` where only a restart helps. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Present where another copy of the app can use the same keys, as a second browser tab does. */
  shared?: {
    /** Runs a task while no other copy runs one. */
    exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
    onOutsideWrite(listener: () => void): void;
  };
  /** Present where the keys can vanish all at once. */
  secondCopy?: SecondCopy;
}
