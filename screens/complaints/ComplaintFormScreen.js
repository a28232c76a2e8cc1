import { useTranslation } from "react-i18next";
import ListCard from "../../components/ListCard.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { servesOrder } from "../../domain/orders/orderAccess.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useSession } from "../../hooks/useSession.js";
import ComplaintForm from "./ComplaintForm.js";
import OrderSummaryRow from "./OrderSummaryRow.js";
import OtherBranchBanner from "./OtherBranchBanner.js";

export default function ComplaintFormScreen({ route }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const result = useOrder(route.params.orderId);

  function renderOrder(order) {
    if (servesOrder(staff, order)) return <ComplaintForm order={order} />;
    return (
      <ScreenContainer title={t("complaints.add")}>
        <ListCard>
          <OrderSummaryRow order={order} />
        </ListCard>
        <OtherBranchBanner branchId={order.originBranchId} />
      </ScreenContainer>
    );
  }

  return (
    <RecordScreen title={t("complaints.add")} result={result}>
      {renderOrder}
    </RecordScreen>
  );
}
