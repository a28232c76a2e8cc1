import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useOrderPayments } from "../../hooks/payments/useOrderPayments.js";
import OpeningDebtDetail from "./OrderDetail/OpeningDebtDetail.js";
import OrderDetail from "./OrderDetail/OrderDetail.js";

export default function OrderDetailScreen({ route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const result = useOrder(orderId);
  const payments = useOrderPayments(orderId);
  const Detail = result.data?.isOpeningDebt ? OpeningDebtDetail : OrderDetail;

  return (
    <RecordScreen
      title={t("orders.detail.title")}
      result={result}
      skeletonHeights={[212, 100, 184]}
    >
      {(order) => <Detail order={order} payments={payments} />}
    </RecordScreen>
  );
}
