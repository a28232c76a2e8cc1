import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { formatRupiah } from "../../domain/money.js";

/** Renders nothing when `changeIdr` is 0. */
export default function ChangeBanner({ changeIdr }) {
  const { t } = useTranslation();
  if (changeIdr === 0) return null;

  return (
    <Banner
      tone="success"
      icon="return-down-back-outline"
      title={t("payments.change")}
      value={formatRupiah(changeIdr)}
    />
  );
}
