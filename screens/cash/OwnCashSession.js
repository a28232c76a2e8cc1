import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import CashLedger from "./CashLedger.js";
import CashSessionActions from "./CashSessionActions.js";
import CountCorrectionButtons from "./corrections/CountCorrectionButtons.js";
import ExpectedCashHero from "./ExpectedCashHero.js";
import { useSessionOpening } from "./useSessionOpening.js";

export default function OwnCashSession({ cashSession }) {
  const { t } = useTranslation();
  const { branch, openedText, isLeftOpen } = useSessionOpening(cashSession);

  return (
    <CashLedger cashSession={cashSession}>
      {isLeftOpen && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t("cashSession.leftOpen")}
          message={t("cashSession.leftOpenHint")}
        />
      )}
      <ExpectedCashHero cashSessions={[cashSession]} caption={`${branch.name} · ${openedText}`} />
      <CashSessionActions cashSession={cashSession} />
      <CountCorrectionButtons cashSession={cashSession} />
    </CashLedger>
  );
}
