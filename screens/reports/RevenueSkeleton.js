import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import { spacing, tones } from "../../theme/index.js";

const BAR_HEIGHTS = [52, 68, 96, 60, 76, 104, 56, 72, 88, 64, 80, 100];

/** The placeholder for a RevenueOverview: its amount, its chart and its figures. */
export default function RevenueSkeleton() {
  const { t } = useTranslation();

  return (
    <Column accessible aria-label={t("states.loading")} aria-busy gap={spacing.md}>
      <View style={[styles.block, styles.label]} />
      <View style={[styles.block, styles.amount]} />
      <Row align="flex-end" style={styles.chart}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.block, styles.bar, { height }]} />
        ))}
      </Row>
      <View style={[styles.block, styles.figures]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: tones.neutral.tint, borderRadius: spacing.sm },
  label: { width: "25%", height: 12 },
  amount: { width: "65%", height: 32 },
  chart: { marginVertical: spacing.gutter },
  bar: { flex: 1 },
  figures: { height: 88 },
});
