import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, tones } from "../theme/index.js";
import Card from "./Card.js";
import Column from "./Column.js";
import Row from "./Row.js";

const ROW_HEIGHT = 72;
const LINE_SPACING = 28;

/** Placeholder cards with the given `heights`, which should match the content's. */
export default function Skeleton({ heights = Array(6).fill(ROW_HEIGHT) }) {
  const { t } = useTranslation();

  return (
    <Column accessible aria-label={t("states.loading")} aria-busy gap={spacing.md}>
      {heights.map((height, cardIndex) => (
        <Card key={cardIndex} style={[styles.card, { height }]}>
          <Row gap={10}>
            <View style={styles.tile} />
            <Column fill gap={spacing.sm}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.captionLine]} />
            </Column>
          </Row>
          {Array.from({ length: (height - ROW_HEIGHT) / LINE_SPACING }, (_, lineIndex) => (
            <View key={lineIndex} style={styles.line} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "space-between", overflow: "hidden" },
  tile: {
    width: sizes.rowLeading,
    height: sizes.rowLeading,
    backgroundColor: tones.neutral.tint,
    borderRadius: radii.tile,
  },
  line: { height: 12, backgroundColor: tones.neutral.tint, borderRadius: radii.pill },
  titleLine: { width: "62%" },
  captionLine: { width: "38%" },
});
