import { StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";
import { colors, radii, spacing } from "../../theme/index.js";
import ReceiptBlock from "./ReceiptBlock.js";

const EDGE_HEIGHT = 8;
const EDGE_SEGMENT_COUNT = 42;
const EDGE_POINTS = Array.from(
  { length: EDGE_SEGMENT_COUNT + 1 },
  (_, index) => `${index * EDGE_HEIGHT},${(index % 2) * (EDGE_HEIGHT - 1)}`,
).join(" ");

export default function ReceiptPreview({ receipt }) {
  return (
    <View>
      <View style={styles.paper}>
        {receipt.blocks.map((block, index) => (
          <ReceiptBlock key={index} block={block} />
        ))}
      </View>
      <Svg
        width="100%"
        height={EDGE_HEIGHT}
        viewBox={`0 0 ${EDGE_SEGMENT_COUNT * EDGE_HEIGHT} ${EDGE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Polyline points={EDGE_POINTS} fill={colors.card} stroke={colors.inputBorder} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 20,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
});
