import { useTranslation } from "react-i18next";
import DetailRow from "../../components/DetailRow.js";
import { formatRupiah, formatSignedRupiah } from "../../domain/money.js";
import { formatDecimal } from "../../domain/quantity.js";

/** The rows that lead from `pricing`'s subtotal to its total. Renders nothing when there are none. */
export default function DeductionRows({ pricing }) {
  const { t } = useTranslation();
  const { subtotalIdr, discountIdr, discountPercent, deliveryFeeIdr, roundingIdr } = pricing;
  const { pointsRedeemed, redeemedValueIdr, rewardName } = pricing;
  const redemptionName = rewardName
    ? t("orders.bill.reward", { name: rewardName })
    : t("orders.deductions.redeemPoints");

  const rows = [
    discountIdr > 0 && {
      label: discountPercent
        ? t("orderDetail.percentDiscount", { percent: formatDecimal(discountPercent) })
        : t("orders.deductions.discount"),
      value: formatRupiah(-discountIdr),
      valueTone: "success",
    },
    pointsRedeemed > 0 && {
      label: `${redemptionName} · ${t("orders.points", { count: pointsRedeemed })}`,
      value: formatRupiah(-redeemedValueIdr),
      valueTone: "success",
    },
    deliveryFeeIdr > 0 && {
      label: t("orderDetail.deliveryFee"),
      value: formatSignedRupiah(deliveryFeeIdr),
    },
    roundingIdr !== 0 && {
      label: t("orderDetail.rounding"),
      value: formatSignedRupiah(roundingIdr),
    },
  ].filter(Boolean);
  if (rows.length === 0) return null;

  return (
    <>
      <DetailRow label={t("orders.bill.subtotal")} value={formatRupiah(subtotalIdr)} />
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </>
  );
}
