import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Banner from "../../../components/Banner.js";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { getMoneyAction } from "../../../domain/orders/orderActions.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import OrderPaymentSheet from "../../payments/OrderPaymentSheet.js";
import BillSection from "./BillSection.js";
import OrderFooter from "./OrderFooter.js";
import OrderMenuButton from "./OrderMenuButton.js";
import OrderShortcuts from "./OrderShortcuts.js";

/** An opening debt has no laundry, progress, rack or delivery. */
export default function OpeningDebtDetail({ order, payments }) {
  const { t } = useTranslation();
  const { staff, getBranch } = useSession();
  const branch = getBranch(order.branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const [isPaying, setIsPaying] = useState(false);
  const { staffName, at } = order.timeline.received;
  const originText = t("imports.openingDebt.importedBy", {
    staffName,
    date: formatDate(at, "date"),
  });

  return (
    <ScreenContainer
      title={order.code}
      headerActions={<OrderMenuButton order={order} payments={payments.data} />}
      footer={
        getMoneyAction(staff, order) === "payment" && (
          <OrderFooter
            order={order}
            moneyAction="payment"
            advanceFlow={null}
            onMoneyAction={() => setIsPaying(true)}
          />
        )
      }
    >
      <Card>
        <ListRow
          leading={<Avatar name={order.customerName} />}
          title={order.customerName}
          subtitle={`${branch.name} · ${originText}`}
        />
        <Banner
          tone="neutral"
          title={t("imports.openingDebt.title")}
          message={t("imports.openingDebt.hint")}
        />
        <BillSection order={order} payments={payments} />
      </Card>
      <OrderShortcuts order={order} />
      {isPaying && <OrderPaymentSheet order={order} onClose={() => setIsPaying(false)} />}
    </ScreenContainer>
  );
}
