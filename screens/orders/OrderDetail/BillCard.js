import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../../components/Banner.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import ErrorText from "../../../components/ErrorText.js";
import { formatRupiah, formatSignedRupiah } from "../../../domain/money.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import BalanceBanner from "../../payments/BalanceBanner.js";
import RefundDueBanner from "../../payments/RefundDueBanner.js";
import DeductionRows from "../DeductionRows.js";
import OrderLineRow from "../OrderLineRow.js";
import PointsEarnedRow from "../PointsEarnedRow.js";

/** `payments` is a query result. Without its data, as for an operator, one row shows `paidIdr`. */
export default function BillCard({ order, payments }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);
  const { status, lines, totalIdr, paidIdr, balanceIdr, refundDueIdr } = order;
  const isSettled = status !== "cancelled" && balanceIdr === 0 && refundDueIdr === 0;

  function describePayment({ kind, method, createdAt }) {
    const detail =
      kind === "payment" ? formatDate(createdAt, "dayMonthTime") : t(`orders.bill.${kind}`);
    return `${t(`paymentMethods.${method}`)} · ${detail}`;
  }

  return (
    <Card>
      <Column style={styles.lines}>
        {lines.map((line) => (
          <OrderLineRow key={line.serviceId} line={line} />
        ))}
      </Column>
      <Divider isDashed />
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
      <ErrorText error={payments.error} />
      <PointsEarnedRow pointsEarned={order.pointsEarned} />
      <BalanceBanner balanceIdr={balanceIdr} />
      <RefundDueBanner refundDueIdr={refundDueIdr} />
      {isSettled && (
        <Banner tone="success" icon="checkmark-circle-outline" title={t("orders.badges.paid")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
