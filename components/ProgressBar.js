import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../theme/index.js";

const BAR_TONES = {
  ...tones,
  // The warning foreground is darkened for text, and looks brown as a bar.
  warning: { ...tones.warning, foreground: colors.chartWarning },
  inverse: { foreground: colors.accent, tint: colors.onPrimaryOverlay },
};

/** `tone` is a key of `tones`, or "inverse" on a HeroCard. */
export default function ProgressBar({ value, max, tone = "primary", label }) {
  const { foreground, tint } = BAR_TONES[tone];
  const percentage = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: tint }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
