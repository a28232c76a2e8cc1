export const colors = {
  primary: "#1557E0",
  primaryDark: "#0D3CA6",
  primaryMuted: "#9DBAF7",
  chartDanger: "#E8607A",
  chartWarning: "#F59E1B",
  chartViolet: "#A78BFA",
  accent: "#A8ECF5",
  accentCircle: "rgba(168, 236, 245, 0.42)",
  favorite: "#D97B00",
  page: "#F4F8FF",
  card: "#FFFFFF",
  border: "#DFE7F5",
  inputBorder: "#C3CEE2",
  track: "#E2E9F6",
  disabled: "#DCE2EE",
  text: "#13203B",
  textSecondary: "#56627A",
  onPrimary: "#FFFFFF",
  onPrimaryMuted: "rgba(255, 255, 255, 0.32)",
  onPrimaryOverlay: "rgba(255, 255, 255, 0.14)",
  onPrimaryCircle: "rgba(255, 255, 255, 0.08)",
  scrim: "rgba(19, 32, 59, 0.5)",
  cameraBackground: "#0B1222",
  cameraScrim: "rgba(11, 18, 34, 0.7)",
  transparent: "transparent",
};

export const tones = {
  primary: { foreground: colors.primary, tint: "#E6EEFF" },
  success: { foreground: "#0A7350", tint: "#DDF6EA" },
  warning: { foreground: "#8F5200", tint: "#FFF0D1" },
  danger: { foreground: "#BE1F35", tint: "#FFE5E8" },
  aqua: { foreground: "#076B80", tint: "#D9F5FA" },
  violet: { foreground: "#6134C9", tint: "#EEE7FF" },
  neutral: { foreground: "#4A556B", tint: "#EBEFF6" },
};

const TEXT_COLORS = {
  default: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.onPrimary,
  favorite: colors.favorite,
};

/** `tone` is "default", "secondary", "inverse" or a key of `tones`. */
export function getForegroundColor(tone) {
  return TEXT_COLORS[tone] ?? tones[tone].foreground;
}
