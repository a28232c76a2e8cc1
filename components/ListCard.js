import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme/index.js";
import Card from "./Card.js";
import RowErrorBoundary from "./errorBoundaries/RowErrorBoundary.js";

/** A card of one or more ListRows, with dividers between them. A child may render nothing. */
export default function ListCard({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.clip}>
        <View style={styles.rows}>
          {Children.toArray(children).map((child) => (
            <View key={child.key}>
              <View style={styles.divider} />
              <RowErrorBoundary item={child} renderRow={() => child} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  clip: { overflow: "hidden" },
  // Moves the first visible row's divider out of the clip.
  rows: { marginTop: -1 },
  // As tall as its row, up to 1: an empty row has no divider.
  divider: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: 1,
    backgroundColor: colors.border,
  },
});
