import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import { useSession } from "../../hooks/useSession.js";
import CashLedger from "./CashLedger.js";
import ClosingDetailsCard from "./ClosingDetailsCard.js";
import SessionCorrections from "./corrections/SessionCorrections.js";
import { useCountCorrections } from "./corrections/useCountCorrections.js";
import ExpectedCashCard from "./ExpectedCashCard.js";
import NonCashCard from "./NonCashCard.js";
import OwnCashSession from "./OwnCashSession.js";
import SessionReportButton from "./SessionReportButton.js";
import SessionStaffCard from "./SessionStaffCard.js";
import VarianceBanner from "./VarianceBanner.js";

function ReadOnlyCashSession({ cashSession }) {
  const isClosed = cashSession.status === "closed";
  const corrections = useCountCorrections(cashSession);

  return (
    <CashLedger cashSession={cashSession}>
      <SessionStaffCard cashSession={cashSession} />
      <ExpectedCashCard cashSession={cashSession} actions={corrections.actions} />
      {isClosed && <VarianceBanner varianceIdr={cashSession.varianceIdr} />}
      {isClosed && <SessionCorrections cashSession={cashSession} />}
      {isClosed && <ClosingDetailsCard cashSession={cashSession} />}
      <NonCashCard cashSession={cashSession} />
      {corrections.sheet}
    </CashLedger>
  );
}

export default function CashSessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const { sessionId } = route.params;
  const result = useCashSession(sessionId);
  const isOpen = result.data?.status === "open";
  const isOwnOpenSession = isOpen && result.data.staffId === staff.id;

  function renderFooter() {
    if (!isOpen) return <SessionReportButton sessionId={sessionId} />;
    if (isOwnOpenSession || staff.role !== "owner") return null;
    return (
      <Button
        icon="lock-closed-outline"
        label={t("cashSession.close")}
        onPress={() => navigation.navigate("CloseCashSession", { sessionId })}
      />
    );
  }

  return (
    <RecordScreen title={t("cashSession.detail")} result={result}>
      {(cashSession) => (
        <ScreenContainer
          title={t("cashSession.detail")}
          isScrollable={false}
          footer={renderFooter()}
        >
          {isOwnOpenSession ? (
            <OwnCashSession cashSession={cashSession} />
          ) : (
            <ReadOnlyCashSession cashSession={cashSession} />
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
