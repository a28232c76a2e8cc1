import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import ErrorText from "../../../components/ErrorText.js";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { formatInteger, formatRupiah } from "../../../domain/money.js";
import { listValidLines } from "../../../domain/orders/lineDraft.js";
import { calculateBalanceFields } from "../../../domain/orders/orderBalance.js";
import { calculateCorrectedPricing } from "../../../domain/orders/orderPricing.js";
import BalanceBanner from "../../payments/BalanceBanner.js";
import RefundDueBanner from "../../payments/RefundDueBanner.js";
import DeductionRows from "../DeductionRows.js";

export default function CorrectionSummary({ control, order }) {
  const { t } = useTranslation();
  const lines = listValidLines(useWatch({ control, name: "lines" }));
  if (lines.length === 0) return null;
  const { value: pricing, error } = captureDomainError(() =>
    calculateCorrectedPricing(order, lines),
  );
  if (error) return <ErrorText error={error} />;

  const { balanceIdr, refundDueIdr } = calculateBalanceFields(
    order,
    { ...order, ...pricing },
    order.pointsPerIdr,
  );
  const returnedPoints = order.pointsRedeemed - pricing.pointsRedeemed;

  return (
    <Card>
      <DetailRow
        label={t("orders.correction.previousTotal")}
        value={formatRupiah(order.totalIdr)}
      />
      <Divider isDashed />
      <DeductionRows pricing={pricing} />
      <DetailRow
        isTotal
        label={t("orders.correction.newTotal")}
        value={formatRupiah(pricing.totalIdr)}
      />
      {order.paidIdr > 0 && (
        <DetailRow label={t("orders.bill.paid")} value={formatRupiah(-order.paidIdr)} />
      )}
      {returnedPoints > 0 && (
        <DetailRow
          label={t("orders.correction.pointsReturned")}
          value={formatInteger(returnedPoints)}
        />
      )}
      <BalanceBanner balanceIdr={balanceIdr} />
      <RefundDueBanner refundDueIdr={refundDueIdr} />
    </Card>
  );
}
