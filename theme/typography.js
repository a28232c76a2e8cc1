import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";

export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

// Android selects a weight by family name, not by fontWeight.
const MEDIUM = "PlusJakartaSans_500Medium";
const BOLD = "PlusJakartaSans_700Bold";
const EXTRA_BOLD = "PlusJakartaSans_800ExtraBold";

export const typography = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: MEDIUM, fontSize: 15 },
  body: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: BOLD, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: BOLD, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: BOLD, fontSize: 11, lineHeight: 15 },
};
