import { useTranslation } from "react-i18next";
import { createSessionReport } from "../../domain/receipts/sessionReport.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import { useSession } from "../../hooks/useSession.js";
import PrintPreviewScreen from "./PrintPreviewScreen.js";

export default function SessionReportScreen({ route }) {
  const { t } = useTranslation();
  const { business, getBranch } = useSession();
  const { data: cashSession, ...queryState } = useCashSession(route.params.sessionId);
  const report =
    cashSession &&
    createSessionReport({ business, branch: getBranch(cashSession.branchId), cashSession });

  return (
    <PrintPreviewScreen
      title={t("receipts.sessionReportTitle")}
      result={{ ...queryState, data: report }}
      printLabel={t("receipts.print.sessionReport")}
    />
  );
}
