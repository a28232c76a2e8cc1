import { Text as NativeText } from "react-native";
import { getForegroundColor, typography } from "../theme/index.js";

export const MAX_FONT_SCALE = 1.6;
// For titles, and for figures and controls that share one row of a 360 dp screen.
export const MAX_COMPACT_FONT_SCALE = 1.15;

/** `variant` is a key of `typography`. `tone` is "default", "secondary", "inverse" or a tone. */
export default function Text({ variant = "body", tone = "default", align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: getForegroundColor(tone), textAlign: align }, style]}
      {...props}
    />
  );
}
