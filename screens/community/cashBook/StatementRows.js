import { useTranslation } from "react-i18next";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import { formatRupiah, formatSignedRupiah } from "../../../domain/money.js";

/** The lines of a monthly or a yearly `statement`, on a Card. */
export default function StatementRows({ statement }) {
  const { t } = useTranslation();

  return (
    <>
      <DetailRow
        label={t("community.cashKinds.opening")}
        value={formatRupiah(statement.openingIdr)}
      />
      <DetailRow
        label={t("community.cashBook.dues")}
        value={formatSignedRupiah(statement.duesIdr)}
        valueTone={statement.duesIdr < 0 ? "danger" : "success"}
      />
      <DetailRow
        label={t("community.cashBook.otherIncome")}
        value={formatSignedRupiah(statement.incomeIdr)}
        valueTone="success"
      />
      <DetailRow
        label={t("community.cashBook.expenses")}
        value={formatSignedRupiah(-statement.expenseIdr)}
        valueTone="danger"
      />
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
