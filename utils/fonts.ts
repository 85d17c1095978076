import medium from "@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf";
import bold from "@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf";

export const FONTS = {
  regular: "Montserrat_500Medium",
  bold: "Montserrat_700Bold",
} as const;

export const FONT_FILES = { [FONTS.regular]: medium, [FONTS.bold]: bold };
