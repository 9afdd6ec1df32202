import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import type { TextStyle } from "react-native";

/** Each weight is imported by its own path, so that the bundle holds only these five files. */
export const FONT_ASSETS = {
  Fraunces_400Regular_Italic,
  Fraunces_600SemiBold,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};

/** The largest text sizes of iOS exceed 300%, at which one word of a title is wider than the screen. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: "Fraunces_600SemiBold", fontSize: 48, lineHeight: 56 },
  title: { fontFamily: "Fraunces_600SemiBold", fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: "Fraunces_600SemiBold", fontSize: 24, lineHeight: 29 },
  subheading: { fontFamily: "Fraunces_600SemiBold", fontSize: 20, lineHeight: 26 },
  companion: { fontFamily: "Fraunces_400Regular_Italic", fontSize: 17, lineHeight: 23 },
  body: { fontFamily: "Montserrat_500Medium", fontSize: 15, lineHeight: 22 },
  reading: { fontFamily: "Montserrat_500Medium", fontSize: 16, lineHeight: 26 },
  bodyStrong: { fontFamily: "Montserrat_600SemiBold", fontSize: 15, lineHeight: 22 },
  // The inputs have no `lineHeight`, with which iOS draws a single line of typed text off centre.
  input: { fontFamily: "Montserrat_500Medium", fontSize: 16 },
  inputLarge: { fontFamily: "Fraunces_600SemiBold", fontSize: 24 },
  button: { fontFamily: "Montserrat_700Bold", fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: "Montserrat_600SemiBold", fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: "Montserrat_500Medium", fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: "Montserrat_600SemiBold", fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: "Montserrat_600SemiBold", fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: "Montserrat_600SemiBold", fontSize: 10, lineHeight: 14, letterSpacing: -0.1 },
  overline: {
    fontFamily: "Montserrat_600SemiBold",
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof typography;
