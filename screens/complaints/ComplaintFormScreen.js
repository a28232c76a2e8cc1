import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { canActInBranch } from "../../domain/roles.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useSession } from "../../hooks/useSession.js";
import ComplaintForm from "./ComplaintForm.js";
import OrderSummaryCard from "./OrderSummaryCard.js";
import OtherBranchBanner from "./OtherBranchBanner.js";

export default function ComplaintFormScreen({ route }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const result = useOrder(route.params.orderId);

  function renderOrder(order) {
    if (canActInBranch(staff, order.branchId)) return <ComplaintForm order={order} />;
    return (
      <ScreenContainer title={t("complaints.add")}>
        <OrderSummaryCard order={order} />
        <OtherBranchBanner branchId={order.branchId} />
      </ScreenContainer>
    );
  }

  return (
    <RecordScreen title={t("complaints.add")} result={result}>
      {renderOrder}
    </RecordScreen>
  );
}
