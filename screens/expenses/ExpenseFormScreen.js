import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { combineResults } from "../../hooks/useLiveData.js";
import { useSession } from "../../hooks/useSession.js";
import ExpenseForm from "./ExpenseForm.js";

export default function ExpenseFormScreen({ route }) {
  const { t } = useTranslation();
  const { selectedBranchId, activeBranch } = useSession();
  const result = combineResults({ ownSession: useOwnCashSession() });
  const requestedBranchId = route.params?.branchId ?? selectedBranchId;

  return (
    <RecordScreen title={t("expenses.add")} result={result}>
      {({ ownSession }) => (
        <ExpenseForm
          ownSession={ownSession}
          initialBranchId={requestedBranchId ?? ownSession?.branchId ?? activeBranch.id}
        />
      )}
    </RecordScreen>
  );
}
