import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { formatRupiah } from "../../domain/money.js";

/** Renders nothing when `refundDueIdr` is 0. */
export default function RefundDueBanner({ refundDueIdr }) {
  const { t } = useTranslation();
  if (refundDueIdr === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="arrow-undo-outline"
      title={t("orders.bill.refundDue")}
      value={formatRupiah(refundDueIdr)}
    />
  );
}
