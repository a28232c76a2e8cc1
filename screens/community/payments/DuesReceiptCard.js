import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import AmountFigure from "../shared/AmountFigure.js";
import { usePaymentTitle } from "./usePaymentTitle.js";

export default function DuesReceiptCard({ payment }) {
  const { t } = useTranslation();
  const { formatBillTitle, formatDate } = useCommunityFormatters();
  const title = usePaymentTitle(payment);
  const { allocations, creditIdr, refundedIdr, note } = payment;

  return (
    <Card>
      <AmountFigure label={title} amountIdr={payment.amountIdr} />
      <Divider isDashed />
      <DetailRow label={t("community.standings.active")} value={payment.memberName} />
      <DetailRow
        label={t("community.receipt.date")}
        value={formatDate(payment.createdAt, "dateTime")}
      />
      {payment.method && (
        <DetailRow
          label={t("community.receipt.method")}
          value={t(`paymentMethods.${payment.method}`)}
        />
      )}
      <DetailRow label={t("community.receipt.recordedBy")} value={payment.staffName} />
      {note !== "" && <DetailRow label={t("common.note")} value={note} />}
      {payment.kind !== "refund" && !payment.isVoided && <Divider isDashed />}
      {allocations.map((allocation) => (
        <DetailRow
          key={allocation.billId}
          label={formatBillTitle(allocation)}
          value={formatRupiah(allocation.amountIdr)}
        />
      ))}
      {creditIdr > 0 && (
        <DetailRow
          label={t("community.payments.surplus")}
          value={formatRupiah(creditIdr)}
          valueTone="success"
        />
      )}
      {refundedIdr > 0 && (
        <DetailRow label={t("community.refund.record")} value={formatRupiah(refundedIdr)} />
      )}
    </Card>
  );
}
