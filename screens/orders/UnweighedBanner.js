import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";

/** Replaces the bill of an order that is not weighed. */
export default function UnweighedBanner({ order: { status, deliveryFeeIdr } }) {
  const { t } = useTranslation();
  const message =
    deliveryFeeIdr > 0
      ? t("weighing.pendingWithFee", { deliveryFeeIdr })
      : t("weighing.pendingHint");

  return (
    <Banner
      tone="violet"
      icon="scale-outline"
      title={t("weighing.pending")}
      message={status !== "cancelled" && message}
    />
  );
}
