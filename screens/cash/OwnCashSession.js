import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import CashLedger from "./CashLedger.js";
import CashSessionActions from "./CashSessionActions.js";
import { useCountCorrections } from "./corrections/useCountCorrections.js";
import ExpectedCashHero from "./ExpectedCashHero.js";
import { useSessionOpening } from "./useSessionOpening.js";

export default function OwnCashSession({ cashSession }) {
  const { t } = useTranslation();
  const { branch, openedText, isLeftOpen } = useSessionOpening(cashSession);
  const corrections = useCountCorrections(cashSession);

  return (
    <CashLedger cashSession={cashSession} action={corrections.actions[0]}>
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
      {corrections.sheet}
    </CashLedger>
  );
}
