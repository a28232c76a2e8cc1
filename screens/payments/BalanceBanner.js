import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { formatRupiah } from "../../domain/money.js";

/** Renders nothing when `balanceIdr` is 0. */
export default function BalanceBanner({ balanceIdr }) {
  const { t } = useTranslation();
  if (balanceIdr === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="wallet-outline"
      title={t("payments.balance")}
      value={formatRupiah(balanceIdr)}
    />
  );
}
