export { colors, getForegroundColor, tones } from "./colors.js";
export { radii, shadows, sizes, spacing } from "./layout.js";
export { fontAssets, typography } from "./typography.js";
