import { LATER_SCREENS } from "./laterScreens";

/** Null only in a browser, while they download. */
export function useLaterScreens(): typeof LATER_SCREENS | null {
  return LATER_SCREENS;
}
