import { Swipe } from "./Swipe";

/** On a phone it is already in the bundle. */
export async function loadSwipe(): Promise<typeof Swipe> {
  return Swipe;
}
