import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { canChangeOrder } from "../../domain/orders/orderAccess.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import { formatOrderSummary } from "../../utils/orderDisplay.js";
import OrderStatusBadge from "../orders/OrderStatusBadge.js";
import AgeBadge from "./AgeBadge.js";
import { useOrderAge } from "./useOrderAge.js";

export default function UnpaidOrderCard({ order, onPay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, activeBranch, getBranch } = useSession();
  const getOrderAge = useOrderAge();
  const { id, code, status, branchId, transferId, totalIdr, balanceIdr } = order;

  return (
    <ListCard>
      <ListRow
        title={code}
        subtitle={formatOrderSummary(t, order)}
        value={formatRupiah(balanceIdr)}
        valueTone="warning"
        trailing={
          balanceIdr < totalIdr && (
            <Text variant="caption" tone="secondary">
              {t("receivables.ofTotal", { totalIdr })}
            </Text>
          )
        }
        onPress={() => navigation.navigate("OrderDetail", { orderId: id })}
      />
      <Row style={styles.footer}>
        <Row wrap gap={6} style={styles.badges}>
          <AgeBadge age={getOrderAge(order)} />
          {transferId === null ? (
            !order.isOpeningDebt && <OrderStatusBadge status={status} />
          ) : (
            <StatusBadge
              tone="violet"
              icon="swap-horizontal"
              label={t("orders.badges.inTransit")}
            />
          )}
          {branchId !== activeBranch.id && (
            <StatusBadge icon="storefront" label={getBranch(branchId).name} />
          )}
        </Row>
        {canChangeOrder(staff, order) && (
          <Button
            variant="tonal"
            size="small"
            label={t("receivables.pay")}
            accessibilityLabel={`${t("receivables.pay")} ${code}`}
            onPress={onPay}
          />
        )}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
  badges: { flex: 1 },
});
