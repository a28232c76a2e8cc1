import { formatDecimal } from "../../../domain/quantity.js";

/** Returns "" without any deduction. */
export function formatDeductions(t, { discountIdr, discountPercent, pointsRedeemed, reward }) {
  const parts = [
    discountIdr > 0 && t("orders.deductions.discountSummary", { discountIdr }),
    discountPercent &&
      t("corrections.deductions.percentSummary", { percent: formatDecimal(discountPercent) }),
    pointsRedeemed > 0 && t("orders.points", { count: pointsRedeemed }),
    reward?.name,
  ];
  return parts.filter(Boolean).join(" · ");
}
