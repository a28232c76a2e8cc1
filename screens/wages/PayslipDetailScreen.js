import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { isLatestPayslip } from "../../domain/wages/wageAccount.js";
import { useHasRole } from "../../hooks/useSession.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import { usePayslip, useWageAccount } from "../../hooks/wages/useWages.js";
import PayslipHero from "./PayslipHero.js";
import PayslipLines from "./PayslipLines.js";
import PayslipMenu from "./PayslipMenu.js";
import PayslipTotals from "./PayslipTotals.js";
import SharePayslipButton from "./SharePayslipButton.js";

const STATUS_STYLES = {
  paid: { tone: "success", icon: "checkmark-circle-outline" },
  voided: { tone: "danger", icon: "close-circle-outline" },
};

function PayslipDetails({ payslip }) {
  const { t } = useTranslation();
  const { formatStatus } = useWageFormatters();
  const isOwner = useHasRole(OWNER_ROLES);
  const account = useWageAccount(isOwner && !payslip.voided ? payslip.staffId : null).data;
  const canVoid = account && isLatestPayslip(account, payslip.id);

  return (
    <ScreenContainer
      title={t("wages.payslip.title")}
      headerActions={
        <>
          <SharePayslipButton payslip={payslip} />
          {canVoid && <PayslipMenu payslip={payslip} />}
        </>
      }
    >
      <PayslipHero payslip={payslip} />
      <Banner
        {...STATUS_STYLES[payslip.status]}
        title={formatStatus(payslip)}
        message={payslip.voidReason}
      />
      <PayslipLines payslip={payslip} />
      <PayslipTotals payslip={payslip} />
      {account && !canVoid && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t("errors.wages/not-latest")} />
      )}
    </ScreenContainer>
  );
}

export default function PayslipDetailScreen({ route }) {
  const { t } = useTranslation();
  const result = usePayslip(route.params.payslipId);

  return (
    <RecordScreen title={t("wages.payslip.title")} result={result}>
      {(payslip) => <PayslipDetails payslip={payslip} />}
    </RecordScreen>
  );
}
