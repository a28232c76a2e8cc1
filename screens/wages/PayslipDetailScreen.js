import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole } from "../../hooks/useSession.js";
import { useWageFormatters } from "../../hooks/wages/useWageFormatters.js";
import { usePayslip } from "../../hooks/wages/useWages.js";
import PayslipHero from "./PayslipHero.js";
import PayslipLines from "./PayslipLines.js";
import VoidPayslipSection from "./PayslipMenu.js";
import PayslipTotals from "./PayslipTotals.js";
import SharePayslipButton from "./SharePayslipButton.js";

const STATUS_STYLES = {
  paid: { tone: "success", icon: "checkmark-circle-outline" },
  voided: { tone: "danger", icon: "close-circle-outline" },
};

export default function PayslipDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatStatus } = useWageFormatters();
  const isOwner = useHasRole(OWNER_ROLES);
  const result = usePayslip(route.params.payslipId);
  const title = t("wages.payslip.title");

  return (
    <RecordScreen title={title} result={result}>
      {(payslip) => (
        <ScreenContainer title={title} headerActions={<SharePayslipButton payslip={payslip} />}>
          <PayslipHero payslip={payslip} />
          <Banner
            {...STATUS_STYLES[payslip.status]}
            title={formatStatus(payslip)}
            message={payslip.voidReason}
          />
          <PayslipLines payslip={payslip} />
          <PayslipTotals payslip={payslip} />
          {isOwner && !payslip.voided && <VoidPayslipSection payslip={payslip} />}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
