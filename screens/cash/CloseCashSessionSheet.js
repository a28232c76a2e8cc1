import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import DetailRow from "../../components/DetailRow.js";
import FormSheet from "../../components/FormSheet.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { formatRupiah } from "../../domain/money.js";
import { useSession } from "../../hooks/useSession.js";
import ClosingFields from "./ClosingFields.js";
import ClosingPendingSaves from "./ClosingPendingSaves.js";
import { useClosingForm } from "./useClosingForm.js";

/** Closes `cashSession`, so that the user can open one in `nextBranchId`. */
export default function CloseCashSessionSheet({ cashSession, nextBranchId, onClose }) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const { varianceIdr, isBlocked, formProps } = useClosingForm(cashSession);

  return (
    <FormSheet title={t("cashSession.closeFirstTitle")} onClose={onClose} {...formProps}>
      <Banner
        tone="warning"
        icon="storefront-outline"
        title={t("cashSession.stillOpenIn", { branch: getBranch(cashSession.branchId).name })}
        message={t("cashSession.closeFirstHint", { branch: getBranch(nextBranchId).name })}
      />
      <ClosingPendingSaves isBlocked={isBlocked} />
      <DetailRow
        isTotal
        label={t("cashSession.expected")}
        value={formatRupiah(calculateExpectedCash(cashSession))}
      />
      <ClosingFields form={formProps.form} cashSession={cashSession} varianceIdr={varianceIdr} />
    </FormSheet>
  );
}
