import { Swipe } from "./Swipe";

/** Inline requires run the import only when this is called. */
export async function loadSwipe(): Promise<typeof Swipe> {
  return Swipe;
}
