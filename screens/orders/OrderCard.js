import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatRupiah } from "../../domain/money.js";
import { canAdvanceOrder } from "../../domain/orders/orderActions.js";
import { useSession } from "../../hooks/useSession.js";
import { colors, spacing, tones } from "../../theme/index.js";
import { formatLineSummary } from "../../utils/orderDisplay.js";
import AdvanceButton from "./AdvanceButton.js";
import OrderPaymentBadge from "./OrderPaymentBadge.js";
import OrderStatusBadge from "./OrderStatusBadge.js";
import OrderTiming from "./OrderTiming.js";

const CARD_PADDING = 14;

/**
 * Opens `order`'s detail. `onAdvance(order)` adds the advance button. `onToggle(order)` is called
 * by a long press, and by a press while `isSelecting`.
 */
function OrderCard({ order, isAdvancing, isSelecting, isSelected, onAdvance, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, selectedBranchId, getBranch } = useSession();
  const canAdvance = canAdvanceOrder(staff, order);
  const toggleOrder = onToggle && canAdvance ? () => onToggle(order) : undefined;
  const pressProps = isSelecting
    ? { role: "checkbox", "aria-checked": isSelected, disabled: !canAdvance, onPress: toggleOrder }
    : {
        onPress: () => navigation.navigate("OrderDetail", { orderId: order.id }),
        onLongPress: toggleOrder,
      };

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable style={styles.summary} {...pressProps}>
        <Column>
          <Row>
            {isSelecting && canAdvance && (
              <Icon
                name={isSelected ? "checkbox" : "square-outline"}
                size={22}
                tone={isSelected ? "primary" : "secondary"}
              />
            )}
            <Text variant="section" numberOfLines={1} style={styles.name}>
              {order.customerName}
            </Text>
            <Text variant="section" tone={order.status === "cancelled" ? "secondary" : "primary"}>
              {formatRupiah(order.totalIdr)}
            </Text>
          </Row>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {`${order.code} · ${formatLineSummary(order.lines)}`}
          </Text>
        </Column>
        <Row wrap gap={6}>
          <OrderStatusBadge status={order.status} />
          <OrderPaymentBadge order={order} />
          {order.transferId !== null && (
            <StatusBadge
              tone="violet"
              icon="swap-horizontal"
              label={t("orders.badges.inTransit")}
            />
          )}
          {order.delivery && (
            <StatusBadge tone="primary" icon="bicycle" label={t("orders.badges.delivery")} />
          )}
          {order.branchId !== selectedBranchId && (
            <StatusBadge icon="storefront" label={getBranch(order.branchId).name} />
          )}
        </Row>
        <Divider />
      </Touchable>
      <Row style={styles.footer}>
        <Column fill>
          <OrderTiming order={order} />
        </Column>
        {onAdvance && canAdvance && !isSelecting && (
          <AdvanceButton
            variant="tonal"
            size="small"
            order={order}
            isLoading={isAdvancing}
            onAdvance={onAdvance}
          />
        )}
      </Row>
    </Card>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  selected: { backgroundColor: tones.primary.tint, borderColor: colors.primary },
  summary: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingTop: CARD_PADDING },
  name: { flex: 1 },
  footer: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
