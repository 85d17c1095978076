import { create } from "zustand";
import type { PickedFile } from "files/pickFile";

/** A second copy that was there when the store opened empty or damaged. No change overwrites it. */
export interface FoundCopy extends PickedFile {
  remove(): void;
}

export const useFoundCopies = create<FoundCopy[]>(() => []);
