import type { Swipe } from "./Swipe";

/** A file of its own keeps the gesture and animation libraries out of the first download. */
export async function loadSwipe(): Promise<typeof Swipe> {
  return (await import("./Swipe")).Swipe;
}
