import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import DetailRow from "../../../components/DetailRow.js";
import ErrorText from "../../../components/ErrorText.js";
import { formatRupiah, formatSignedRupiah } from "../../../domain/money.js";
import { isSettled } from "../../../domain/orders/handover.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import HeldCashBanner from "../../deliveries/driverCash/HeldCashBanner.js";
import BalanceBanner from "../../payments/BalanceBanner.js";
import RefundDueBanner from "../../payments/RefundDueBanner.js";
import RemainingRows from "../../prepaid/order/RemainingRows.js";
import DeductionRows from "../DeductionRows.js";
import PointsEarnedRow from "../PointsEarnedRow.js";
import UnweighedBanner from "../UnweighedBanner.js";

/** `payments` is a query result. Without its data, as for an operator, one row shows `paidIdr`. */
export default function BillSection({ order, payments }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const { status, totalIdr, paidIdr, writtenOffIdr, driverHeldIdr, balanceIdr, refundDueIdr } =
    order;
  const isPaid = status !== "cancelled" && isSettled(order) && writtenOffIdr + driverHeldIdr === 0;

  function describePayment({ kind, method, createdAt }) {
    const detail =
      kind === "payment" ? formatDate(createdAt, "dayMonthTime") : t(`orders.bill.${kind}`);
    return `${t(`paymentMethods.${method}`)} · ${detail}`;
  }

  if (order.isUnweighed) return <UnweighedBanner order={order} />;

  return (
    <>
      <DeductionRows pricing={order} />
      <DetailRow isTotal label={t("common.total")} value={formatRupiah(totalIdr)} />
      {payments.data?.map((payment) => (
        <DetailRow
          key={payment.id}
          label={describePayment(payment)}
          value={formatSignedRupiah(-payment.amountIdr)}
        />
      ))}
      {!payments.data && paidIdr > 0 && (
        <DetailRow label={t("orders.bill.paid")} value={formatRupiah(-paidIdr)} />
      )}
      {writtenOffIdr > 0 && (
        <DetailRow label={t("orderDetail.writtenOff")} value={formatRupiah(-writtenOffIdr)} />
      )}
      <ErrorText error={payments.error} />
      <PointsEarnedRow pointsEarned={order.pointsEarned} />
      <HeldCashBanner heldIdr={driverHeldIdr} />
      <BalanceBanner balanceIdr={balanceIdr} />
      <RefundDueBanner refundDueIdr={refundDueIdr} />
      {isPaid && (
        <Banner tone="success" icon="checkmark-circle-outline" title={t("orders.badges.paid")} />
      )}
      <RemainingRows order={order} />
    </>
  );
}
