import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import { formatInteger, formatRupiah } from "../../../domain/money.js";
import { calculateBalanceFields } from "../../../domain/orders/orderBalance.js";
import { getDepositPaid } from "../../../domain/prepaid/orderChanges.js";
import BalanceBanner from "../../payments/BalanceBanner.js";
import RefundDueBanner from "../../payments/RefundDueBanner.js";
import PrepaidReturnNotice from "../../prepaid/order/PrepaidReturnNotice.js";
import DeductionRows from "../DeductionRows.js";
import RewardSurplusNotice from "../Deductions/RewardSurplusNotice.js";

/** What the edited `pricing` changes in `order`'s bill. */
export default function EditSummary({ order, pricing }) {
  const { t } = useTranslation();
  const { balanceIdr, refundDueIdr, writtenOffIdr } = calculateBalanceFields(
    order,
    { ...order, ...pricing },
    order.pointsPerIdr,
  );
  const returnedDepositIdr = Math.min(refundDueIdr, getDepositPaid(order).depositPaidIdr);
  const returnedPoints = order.pointsRedeemed - pricing.pointsRedeemed;

  return (
    <Card>
      <DetailRow label={t("corrections.edit.previousTotal")} value={formatRupiah(order.totalIdr)} />
      <Divider isDashed />
      <DeductionRows pricing={pricing} />
      <DetailRow
        isTotal
        label={t("corrections.edit.newTotal")}
        value={formatRupiah(pricing.totalIdr)}
      />
      {order.paidIdr > 0 && (
        <DetailRow label={t("orders.bill.paid")} value={formatRupiah(-order.paidIdr)} />
      )}
      {writtenOffIdr > 0 && (
        <DetailRow
          label={t("corrections.timeline.writeOff")}
          value={formatRupiah(-writtenOffIdr)}
        />
      )}
      {returnedPoints > 0 && (
        <DetailRow
          label={t("corrections.edit.pointsReturned")}
          value={formatInteger(returnedPoints)}
        />
      )}
      <RewardSurplusNotice pricing={pricing} />
      <BalanceBanner balanceIdr={balanceIdr} />
      <PrepaidReturnNotice customerName={order.customerName} depositIdr={returnedDepositIdr} />
      <RefundDueBanner refundDueIdr={refundDueIdr - returnedDepositIdr} />
    </Card>
  );
}
