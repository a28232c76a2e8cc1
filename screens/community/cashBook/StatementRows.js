import { useTranslation } from "react-i18next";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import { formatRupiah, formatSignedRupiah } from "../../../domain/money.js";

function getCashFlowTone(amountIdr) {
  if (amountIdr === 0) return "secondary";
  return amountIdr > 0 ? "success" : "danger";
}

function CashFlowRow({ label, amountIdr }) {
  return (
    <DetailRow
      label={label}
      value={formatSignedRupiah(amountIdr)}
      valueTone={getCashFlowTone(amountIdr)}
    />
  );
}

/** The lines of a monthly or a yearly `statement`, on a Card. */
export default function StatementRows({ statement }) {
  const { t } = useTranslation();

  return (
    <>
      <DetailRow
        label={t("community.cashKinds.opening")}
        value={formatRupiah(statement.openingIdr)}
      />
      <CashFlowRow label={t("community.cashBook.dues")} amountIdr={statement.duesIdr} />
      <CashFlowRow label={t("community.cashBook.otherIncome")} amountIdr={statement.incomeIdr} />
      <CashFlowRow label={t("community.cashBook.expenses")} amountIdr={-statement.expenseIdr} />
      {statement.correctionIdr !== 0 && (
        <DetailRow
          label={t("community.cashBook.corrections")}
          value={formatSignedRupiah(statement.correctionIdr)}
          valueTone="warning"
        />
      )}
      <Divider isDashed />
      <DetailRow
        isTotal
        label={t("community.cashBook.closing")}
        value={formatRupiah(statement.closingIdr)}
      />
    </>
  );
}
