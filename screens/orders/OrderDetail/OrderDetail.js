import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import {
  canAdvanceOrder,
  canWeighOrder,
  getMoneyAction,
} from "../../../domain/orders/orderActions.js";
import { canActInBranch } from "../../../domain/roles.js";
import { useSession } from "../../../hooks/useSession.js";
import OrderComplaintSection from "../../complaints/OrderComplaintSection.js";
import RewashOriginCard from "../../complaints/RewashOriginCard.js";
import OrderDeliverySection from "../../deliveries/OrderDeliverySection.js";
import OrderPaymentSheet from "../../payments/OrderPaymentSheet.js";
import RefundSheet from "../../payments/RefundSheet.js";
import OrderTransferSection from "../../transfers/OrderTransferSection.js";
import { useInTransitParts } from "../../transfers/useInTransitParts.js";
import AdvanceOptions from "../AdvanceOptions.js";
import { useAdvanceFlow } from "../useAdvanceFlow.js";
import WeighButton from "../WeighButton.js";
import LaundryCard from "./LaundryCard.js";
import LocationCard from "./LocationCard.js";
import OrderFooter from "./OrderFooter.js";
import OrderMenuButton from "./OrderMenuButton.js";
import OrderShortcuts from "./OrderShortcuts.js";
import ProgressCard from "./ProgressCard.js";

export default function OrderDetail({ order, payments }) {
  const { t } = useTranslation();
  const { staff, getBranch } = useSession();
  const advanceFlow = useAdvanceFlow();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const inTransit = useInTransitParts(order);
  const canAdvance = canAdvanceOrder(staff, order);
  const moneyAction = getMoneyAction(staff, order);

  function renderFooter() {
    if (inTransit) return inTransit.footer;
    if (canWeighOrder(staff, order)) return <WeighButton icon="scale-outline" order={order} />;
    if (!canAdvance && !moneyAction) return null;
    return (
      <OrderFooter
        order={order}
        moneyAction={moneyAction}
        advanceFlow={canAdvance ? advanceFlow : null}
        onMoneyAction={setSheetName}
      />
    );
  }

  return (
    <ScreenContainer
      title={order.code}
      headerActions={<OrderMenuButton order={order} payments={payments.data} />}
      footer={renderFooter()}
    >
      {inTransit?.notice}
      {!inTransit && !canActInBranch(staff, order.branchId) && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t("orders.detail.otherBranchTitle", { name: getBranch(order.branchId).name })}
          message={t("orders.detail.otherBranchMessage")}
        />
      )}
      <ProgressCard order={order} payments={payments.data} />
      {order.rewashOf && <RewashOriginCard rewashOf={order.rewashOf} />}
      <LaundryCard order={order} payments={payments} />
      {canAdvance && (
        <AdvanceOptions
          orders={[order]}
          isPending={advanceFlow.pendingOrderIds.includes(order.id)}
          onAdvance={({ orders, ...options }) => advanceFlow.requestAdvance(orders[0], options)}
        />
      )}
      <OrderShortcuts order={order} />
      <LocationCard order={order} />
      <OrderDeliverySection order={order} />
      <OrderTransferSection order={order} />
      <OrderComplaintSection order={order} />
      {advanceFlow.sheet}
      {sheetName === "payment" && <OrderPaymentSheet order={order} onClose={closeSheet} />}
      {sheetName === "refund" && <RefundSheet order={order} onClose={closeSheet} />}
    </ScreenContainer>
  );
}
