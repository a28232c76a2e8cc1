import { useTranslation } from "react-i18next";
import FormScreen from "../../components/FormScreen.js";
import RecordScreen from "../../components/RecordScreen.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import ClosingFields from "./ClosingFields.js";
import ClosingPendingSaves from "./ClosingPendingSaves.js";
import ClosingResult from "./ClosingResult.js";
import ExpectedCashCard from "./ExpectedCashCard.js";
import NonCashCard from "./NonCashCard.js";
import SessionStaffCard from "./SessionStaffCard.js";
import { useClosingForm } from "./useClosingForm.js";

function ClosingForm({ cashSession }) {
  const { t } = useTranslation();
  const { varianceIdr, isBlocked, formProps } = useClosingForm(cashSession);

  return (
    <FormScreen title={t("cashSession.close")} submitIcon="lock-closed-outline" {...formProps}>
      <ClosingPendingSaves isBlocked={isBlocked} />
      <SessionStaffCard cashSession={cashSession} />
      <ExpectedCashCard cashSession={cashSession} />
      <ClosingFields form={formProps.form} cashSession={cashSession} varianceIdr={varianceIdr} />
      <NonCashCard cashSession={cashSession} />
    </FormScreen>
  );
}

export default function CloseCashSessionScreen({ route }) {
  const { t } = useTranslation();
  const result = useCashSession(route.params.sessionId);

  return (
    <RecordScreen title={t("cashSession.close")} result={result}>
      {(cashSession) =>
        cashSession.status === "open" ? (
          <ClosingForm cashSession={cashSession} />
        ) : (
          <ClosingResult cashSession={cashSession} />
        )
      }
    </RecordScreen>
  );
}
