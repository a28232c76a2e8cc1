import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Illustration from "../../components/Illustration.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { useHasLargeText } from "../../hooks/useHasLargeText.js";
import { spacing } from "../../theme/index.js";
import { describePaymentState, STATUS_STYLES } from "../../utils/orderDisplay.js";
import OrderMarks from "./OrderMarks.js";

/**
 * A compact row that opens `order`, unless `pressProps` replace that. `leading` replaces the
 * illustration, and `action` is a separate control beside the pressable area.
 */
export default function OrderRowLayout({ order, title, details, leading, action, ...pressProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paymentState = describePaymentState(t, order);
  const illustration = order.lines[0]?.illustration ?? (order.isUnweighed ? "scooter" : "receipt");
  // Large text needs the width of the illustration.
  const hasIllustration = !useHasLargeText();
  const isPaid = paymentState?.tone === "success";

  return (
    <Row gap={spacing.xs}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
        {...pressProps}
      >
        {leading || (hasIllustration && <Illustration name={illustration} />)}
        <Column fill>
          <Row gap={4}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <OrderMarks order={order} />
          </Row>
          <Text variant="caption" tone="secondary">
            {[order.code, ...details].filter(Boolean).join(" · ")}
          </Text>
          <Text variant="caption" tone="secondary">
            <Text variant="captionStrong" tone={STATUS_STYLES[order.status].tone}>
              {order.isOpeningDebt
                ? t("imports.counts.imported")
                : t(`orderStatuses.${order.status}`)}
            </Text>
            {paymentState && " · "}
            {paymentState && (
              <Text
                variant={isPaid ? "caption" : "captionStrong"}
                tone={isPaid ? "secondary" : paymentState.tone}
              >
                {paymentState.label}
              </Text>
            )}
          </Text>
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 7 },
  title: { flexShrink: 1 },
});
