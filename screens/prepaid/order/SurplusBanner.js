import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { formatRupiah } from "../../../domain/money.js";

/** Renders nothing without a `surplusIdr`. */
export default function SurplusBanner({ surplusIdr }) {
  const { t } = useTranslation();
  if (!surplusIdr) return null;

  return (
    <Banner
      icon="wallet-outline"
      title={t("prepaid.order.surplus")}
      value={formatRupiah(surplusIdr)}
    />
  );
}
