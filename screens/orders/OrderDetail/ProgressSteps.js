import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Column from "../../../components/Column.js";
import Icon from "../../../components/Icon.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { listProgressSteps } from "../../../domain/orders/orderProgress.js";
import { colors, radii, spacing, tones } from "../../../theme/index.js";
import { STATUS_STYLES } from "../../../utils/orderDisplay.js";

const MARKER_SIZE = 32;
const CONNECTOR_HEIGHT = 3;

export default function ProgressSteps({ order }) {
  const { t } = useTranslation();
  const reachedStyle = order.status === "cancelled" ? styles.cancelled : styles.reached;

  return (
    <Row aria-hidden gap={0} align="flex-start">
      {listProgressSteps(order).map(({ status, isReached, isCurrent }, index) => (
        <Column key={status} fill align="center" gap={spacing.xs}>
          {index > 0 && (
            <View style={styles.connectorFrame}>
              <View style={[styles.connector, isReached && reachedStyle]} />
            </View>
          )}
          <View style={[styles.marker, isReached && reachedStyle]}>
            <Icon
              name={STATUS_STYLES[status].icon}
              size={16}
              tone={isReached ? "inverse" : "neutral"}
            />
          </View>
          <Text
            variant={isCurrent ? "captionStrong" : "caption"}
            tone={isCurrent ? "primary" : "secondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.05}
          >
            {t(`orderDetail.steps.${status}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.neutral.tint,
    borderRadius: radii.pill,
  },
  // Spans from the previous marker's centre to this one's.
  connectorFrame: {
    position: "absolute",
    top: (MARKER_SIZE - CONNECTOR_HEIGHT) / 2,
    right: "50%",
    width: "100%",
    paddingHorizontal: MARKER_SIZE / 2 + 3,
  },
  connector: { height: CONNECTOR_HEIGHT, backgroundColor: colors.border, borderRadius: radii.pill },
  reached: { backgroundColor: colors.primary },
  cancelled: { backgroundColor: tones.neutral.foreground },
});
