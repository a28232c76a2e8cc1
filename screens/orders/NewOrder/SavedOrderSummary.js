import { useTranslation } from "react-i18next";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { formatRupiah } from "../../../domain/money.js";
import { formatQuantity } from "../../../domain/quantity.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import RemainingRows from "../../prepaid/order/RemainingRows.js";
import DeductionRows from "../DeductionRows.js";
import OrderPaymentBadge from "../OrderPaymentBadge.js";
import OrderStatusBadge from "../OrderStatusBadge.js";
import PointsEarnedRow from "../PointsEarnedRow.js";
import UnweighedBanner from "../UnweighedBanner.js";

export default function SavedOrderSummary({ order, payments }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const customerRow = <DetailRow label={t("orders.customer.label")} value={order.customerName} />;

  if (order.isUnweighed) {
    return (
      <>
        {customerRow}
        <UnweighedBanner order={order} />
      </>
    );
  }

  return (
    <>
      {customerRow}
      {order.lines.map((line) => (
        <DetailRow
          key={line.serviceId}
          label={`${line.name} · ${formatQuantity(line.qty, line.unit)}`}
          value={formatRupiah(line.subtotalIdr)}
        />
      ))}
      <DetailRow label={t("orders.due.title")} value={formatDate(order.dueAt, "weekdayDateTime")} />
      <Divider isDashed />
      <DeductionRows pricing={order} />
      <DetailRow isTotal label={t("common.total")} value={formatRupiah(order.totalIdr)} />
      {payments.map((payment) => (
        <DetailRow
          key={payment.id}
          label={t(`paymentMethods.${payment.method}`)}
          value={formatRupiah(payment.tenderedIdr)}
        />
      ))}
      <RemainingRows order={order} />
      <PointsEarnedRow pointsEarned={order.pointsEarned} />
      <Row wrap justify="space-between">
        <Text tone="secondary">{t("orders.saved.status")}</Text>
        <Row wrap gap={6}>
          <OrderStatusBadge status={order.status} />
          <OrderPaymentBadge order={order} />
        </Row>
      </Row>
    </>
  );
}
