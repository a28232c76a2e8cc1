import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { formatRupiah } from "../../../domain/money.js";

/** Renders nothing when `heldIdr` is 0. */
export default function HeldCashBanner({ heldIdr }) {
  const { t } = useTranslation();
  if (heldIdr === 0) return null;

  return (
    <Banner
      tone="aqua"
      icon="cash-outline"
      title={t("driverCash.title")}
      value={formatRupiah(heldIdr)}
    />
  );
}
