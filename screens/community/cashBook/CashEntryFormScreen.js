import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useCashBook } from "../../../hooks/community/useCommunityRecords.js";
import CashEntryForm from "./CashEntryForm.js";

export default function CashEntryFormScreen() {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t("community.cashEntry.add")} result={useCashBook()}>
      {(cashBook) => <CashEntryForm cashBook={cashBook} />}
    </RecordScreen>
  );
}
