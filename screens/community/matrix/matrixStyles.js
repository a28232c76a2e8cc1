import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme/index.js";

const MIN_NAME_WIDTH = 112;
const ROW_PADDING = { paddingLeft: spacing.md, paddingRight: spacing.xs };

/** Returns how many month columns fit beside the names in a window of `windowWidth`. */
export function getColumnCount(windowWidth) {
  const marginWidth = 2 * spacing.gutter + ROW_PADDING.paddingLeft + ROW_PADDING.paddingRight;
  return Math.floor((windowWidth - marginWidth - MIN_NAME_WIDTH) / sizes.touchTarget);
}

export const matrixStyles = StyleSheet.create({
  row: {
    ...ROW_PADDING,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  nameCell: { flex: 1, paddingVertical: spacing.sm },
  cell: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
