/** Text under keys. A failed read or write rejects. */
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
}
