import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import { formatSignedRupiah } from "../../domain/money.js";
import { getVarianceDisplay } from "./varianceDisplay.js";

export default function VarianceBadge({ varianceIdr }) {
  const { t } = useTranslation();
  const { tone, icon } = getVarianceDisplay(varianceIdr);

  if (varianceIdr === 0) return <StatusBadge label={t("cashSession.variances.balanced")} />;
  return <StatusBadge tone={tone} icon={icon} label={formatSignedRupiah(varianceIdr)} />;
}
