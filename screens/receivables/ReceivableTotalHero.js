import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import BranchPicker from "../../components/BranchPicker.js";
import { useReceivableTotals } from "../../hooks/reports/useSummaries.js";
import { useSession } from "../../hooks/useSession.js";

export default function ReceivableTotalHero() {
  const { t } = useTranslation();
  const { data, error } = useReceivableTotals(useSession().selectedBranchId);

  return (
    <AmountHero
      label={t("receivables.total")}
      amountIdr={data?.balanceIdr}
      error={error}
      accessory={<BranchPicker allowsAll variant="inverse" />}
      caption={data && t("receivables.unpaidOrderCount", { count: data.orderCount })}
    />
  );
}
