import { useTranslation } from "react-i18next";
import { formatRupiah } from "../../domain/money.js";
import { useUnshippedSales } from "../../hooks/marketplace/useCheckouts.js";
import { useNewRecordNotification } from "../../hooks/useNewRecordNotification.js";

// The query has a limit, so shipping one sale can bring an older one into the result.
function isPaidAfter(sale, previousSales) {
  return previousSales.every(({ payment }) => payment.recordedAt < sale.payment.recordedAt);
}

export default function SaleListener() {
  const { t } = useTranslation();

  function describeSale({ buyerName, totalIdr }) {
    return {
      title: t("fulfillment.saleNotification"),
      body: `${buyerName} · ${formatRupiah(totalIdr)}`,
    };
  }

  useNewRecordNotification(useUnshippedSales(), describeSale, isPaidAfter);
  return null;
}
