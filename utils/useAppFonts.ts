import { useFonts } from "expo-font";
import { FONT_FILES } from "./fonts";

/** Says whether text may be drawn yet. A phone keeps the font that it first drew with, so it waits. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
