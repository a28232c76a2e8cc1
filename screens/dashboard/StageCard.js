import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import Row from "../../components/Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatInteger } from "../../domain/money.js";
import { countFilteredOrders } from "../../domain/orders/orderFilter.js";
import { colors, radii, sizes, spacing, tones } from "../../theme/index.js";
import DueBadges from "./DueBadges.js";

const STAGES = [
  { filter: "received", tone: "neutral" },
  { filter: "washingStage", tone: "aqua", finishedStatus: "washed" },
  { filter: "ironingStage", tone: "violet", finishedStatus: "ironed" },
  { filter: "ready", tone: "success" },
];

function StageButton({ filter, tone, count, finishedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`dashboard.stages.${filter}`);
  const finishedText =
    finishedCount > 0
      ? t("dashboard.stageFinished", { total: formatInteger(finishedCount) })
      : undefined;

  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      aria-valuetext={finishedText}
      onPress={() => navigation.navigate("OrderList", { status: filter })}
      style={styles.stage}
    >
      <Text variant="title" tone={tone}>
        {formatInteger(count)}
      </Text>
      <Text variant="captionStrong" tone="secondary">
        {label}
      </Text>
      {finishedText && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {finishedText}
        </Text>
      )}
    </Touchable>
  );
}

/** The open orders by stage. */
export default function StageCard({ statusCounts }) {
  const stages = STAGES.map(({ filter, tone, finishedStatus }) => ({
    filter,
    tone,
    count: countFilteredOrders(filter, statusCounts),
    finishedCount: statusCounts[finishedStatus],
  }));
  const occupiedStages = stages.filter(({ count }) => count > 0);

  return (
    <Card>
      <Row align="flex-start" gap={spacing.xs}>
        {stages.map((stage) => (
          <StageButton key={stage.filter} {...stage} />
        ))}
      </Row>
      <Row gap={3} aria-hidden>
        {occupiedStages.map(({ filter, tone, count }) => (
          <View
            key={filter}
            style={[styles.bar, { flexGrow: count, backgroundColor: tones[tone].foreground }]}
          />
        ))}
        {occupiedStages.length === 0 && <View style={styles.bar} />}
      </Row>
      <DueBadges statusCounts={statusCounts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: sizes.touchTarget },
  bar: {
    flexGrow: 1,
    flexBasis: 8,
    height: 8,
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    opacity: 0.78,
  },
});
