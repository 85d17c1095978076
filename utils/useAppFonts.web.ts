import { FONT_FILES } from "./fonts";

// expo-font watches for a font by measuring text in several others, which costs a tenth of the start-up.
for (const [family, url] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${url}")`);
  document.fonts.add(face);
  face.load().catch(() => {});
}

/** A browser draws the text again once its font has arrived. */
export function useAppFonts(): boolean {
  return true;
}
