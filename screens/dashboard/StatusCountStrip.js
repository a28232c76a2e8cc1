import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatInteger } from "../../domain/money.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { spacing } from "../../theme/index.js";
import { STATUS_STYLES } from "../../utils/orderDisplay.js";

export default function StatusCountStrip({ statusCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.strip}>
      {IN_PROGRESS_STATUSES.map((status) => (
        <Touchable
          key={status}
          aria-label={`${t(`orderStatuses.${status}`)}: ${statusCounts[status]}`}
          onPress={() => navigation.navigate("OrderList", { status })}
          style={styles.status}
        >
          <StatusBadge {...STATUS_STYLES[status]} label={formatInteger(statusCounts[status])} />
          <Text variant="micro" tone="secondary" align="center" maxFontSizeMultiplier={1.15}>
            {t(`orderStatuses.${status}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 0, paddingHorizontal: spacing.xs, paddingVertical: 0 },
  status: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: 10,
    paddingHorizontal: 2,
  },
});
