import { useTranslation } from "react-i18next";
import DetailRow from "../../components/DetailRow.js";
import { formatRupiah } from "../../domain/money.js";

/** The subtotal, discount and redemption of `pricing`. Renders nothing without a deduction. */
export default function DeductionRows({ pricing }) {
  const { t } = useTranslation();
  const { subtotalIdr, discountIdr, pointsRedeemed, redeemedValueIdr, rewardName } = pricing;
  if (discountIdr === 0 && pointsRedeemed === 0) return null;

  const redemptionName = rewardName
    ? t("orders.bill.reward", { name: rewardName })
    : t("orders.deductions.redeemPoints");

  return (
    <>
      <DetailRow label={t("orders.bill.subtotal")} value={formatRupiah(subtotalIdr)} />
      {discountIdr > 0 && (
        <DetailRow
          label={t("orders.deductions.discount")}
          value={formatRupiah(-discountIdr)}
          valueTone="success"
        />
      )}
      {pointsRedeemed > 0 && (
        <DetailRow
          label={`${redemptionName} · ${t("orders.points", { count: pointsRedeemed })}`}
          value={formatRupiah(-redeemedValueIdr)}
          valueTone="success"
        />
      )}
    </>
  );
}
