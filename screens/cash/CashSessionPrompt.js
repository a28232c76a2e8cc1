import { useTranslation } from "react-i18next";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import CloseCashSessionSheet from "./CloseCashSessionSheet.js";
import OpenCashSessionSheet from "./OpenCashSessionSheet.js";

/**
 * Opens a session in `branchId` and calls `onOpened(sessionId)`. A session that the user has open
 * in another branch is closed first.
 */
export default function CashSessionPrompt({ branchId, onOpened, onClose }) {
  const { t } = useTranslation();
  const { data: ownSession } = useOwnCashSession();

  if (ownSession && ownSession.branchId !== branchId) {
    return (
      <CloseCashSessionSheet cashSession={ownSession} nextBranchId={branchId} onClose={onClose} />
    );
  }
  return (
    <OpenCashSessionSheet
      title={t("cashSession.openTitle")}
      branchId={branchId}
      onOpened={onOpened}
      onClose={onClose}
    />
  );
}
