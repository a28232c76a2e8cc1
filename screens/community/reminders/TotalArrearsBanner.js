import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { getTotalArrears } from "../../../domain/community/overview.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";

export default function TotalArrearsBanner({ overview }) {
  const { t } = useTranslation();
  const { memberCount, amountIdr } = getTotalArrears(overview, useCommunity().today);

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t("community.members.count", { count: memberCount })}
      value={formatRupiah(amountIdr)}
    />
  );
}
