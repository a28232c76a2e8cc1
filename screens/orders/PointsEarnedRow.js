import { useTranslation } from "react-i18next";
import DetailRow from "../../components/DetailRow.js";
import { formatInteger } from "../../domain/money.js";

/** Renders nothing when `pointsEarned` is 0. */
export default function PointsEarnedRow({ pointsEarned }) {
  const { t } = useTranslation();
  if (pointsEarned === 0) return null;

  return (
    <DetailRow label={t("orders.bill.pointsEarned")} value={`+${formatInteger(pointsEarned)}`} />
  );
}
