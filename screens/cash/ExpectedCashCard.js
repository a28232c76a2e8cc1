import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import CardActions from "../../components/CardActions.js";
import DetailRow from "../../components/DetailRow.js";
import Divider from "../../components/Divider.js";
import Text from "../../components/Text.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { formatRupiah, formatSignedRupiah } from "../../domain/money.js";

export default function ExpectedCashCard({ cashSession, actions = [] }) {
  const { t } = useTranslation();
  const { openingIdr, paymentTotalsIdr, paymentCounts, expensesIdr, expenseCount, movementsIdr } =
    cashSession;

  return (
    <Card>
      <Text role="heading" variant="section">
        {t("cashSession.cashBalance")}
      </Text>
      <DetailRow label={t("cashSession.openingCash")} value={formatRupiah(openingIdr)} />
      <DetailRow
        label={`${t("cashSession.cashPayments")} (${paymentCounts.cash})`}
        value={formatSignedRupiah(paymentTotalsIdr.cash)}
      />
      <DetailRow
        label={`${t("cashSession.cashExpenses")} (${expenseCount})`}
        value={formatSignedRupiah(-expensesIdr)}
      />
      {movementsIdr !== 0 && (
        <DetailRow label={t("cashSession.movements")} value={formatSignedRupiah(movementsIdr)} />
      )}
      <Divider isDashed />
      <DetailRow
        isTotal
        label={t("cashSession.expected")}
        value={formatRupiah(calculateExpectedCash(cashSession))}
      />
      {cashSession.status === "closed" && (
        <DetailRow
          isTotal
          label={t("cashSession.closingCount")}
          value={formatRupiah(cashSession.closingCountIdr)}
          valueTone="primary"
        />
      )}
      <CardActions actions={actions} />
    </Card>
  );
}
