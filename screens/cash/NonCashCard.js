import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { PAYMENT_METHODS } from "../../domain/payments/payment.js";

export const NON_CASH_METHODS = PAYMENT_METHODS.filter((method) => method !== "cash");

export default function NonCashCard({ cashSession: { paymentTotalsIdr, paymentCounts } }) {
  const { t } = useTranslation();
  const usedMethods = NON_CASH_METHODS.filter(
    (method) => paymentCounts[method] > 0 || paymentTotalsIdr[method] !== 0,
  );
  if (usedMethods.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="section">
        {t("cashSession.nonCash")}
      </Text>
      {usedMethods.map((method) => (
        <DetailRow
          key={method}
          label={`${t(`paymentMethods.${method}`)} (${paymentCounts[method]})`}
          value={formatRupiah(paymentTotalsIdr[method])}
        />
      ))}
    </Card>
  );
}
