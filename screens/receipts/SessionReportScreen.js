import { useTranslation } from "react-i18next";
import { createSessionReport } from "../../domain/receipts/sessionReport.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import { useSessionPrepaidEntries } from "../../hooks/prepaid/usePrepaid.js";
import { allowCacheMiss } from "../../hooks/receipts/allowCacheMiss.js";
import { combineResults } from "../../hooks/useLiveData.js";
import { useSession } from "../../hooks/useSession.js";
import PrintPreviewScreen from "./PrintPreviewScreen.js";

export default function SessionReportScreen({ route }) {
  const { t } = useTranslation();
  const { business, getBranch } = useSession();
  const { sessionId } = route.params;
  const { data, ...queryState } = combineResults({
    cashSession: useCashSession(sessionId),
    prepaidEntries: allowCacheMiss(useSessionPrepaidEntries(sessionId)),
  });
  const report =
    data?.cashSession &&
    createSessionReport({ ...data, business, branch: getBranch(data.cashSession.branchId) });

  return (
    <PrintPreviewScreen
      title={t("receipts.sessionReportTitle")}
      result={{ ...queryState, data: report }}
      printLabel={t("receipts.print.sessionReport")}
    />
  );
}
