/** The files of public/fonts. Phones have them built in (app.config.ts), and public/index.html declares them. */
export const FONTS = {
  regular: "Montserrat-Medium",
  bold: "Montserrat-Bold",
} as const;
