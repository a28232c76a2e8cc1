import { useTranslation } from "react-i18next";
import { formatRupiah, formatSignedRupiah } from "../../domain/money.js";
import { useResponsibleStaff } from "../../hooks/audit/useResponsibleStaff.js";
import { useCategoryName } from "../../hooks/expenses/useCategoryName.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { getVarianceDisplay } from "../cash/varianceDisplay.js";
import { GROUP_STYLES } from "./auditDisplay.js";

/** Returns the texts and the icon that describe `auditEvent`. `timeStyle` is a `formatDate` style. */
export function useAuditEventText(auditEvent, timeStyle = "dayMonthTime") {
  const { kind, group, branchId, amountIdr, subject, category, claimedRemainder, at } = auditEvent;
  const { t } = useTranslation();
  const branch = useSession().getBranch(branchId);
  const { formatDate } = useFormatters(branch.timeZone);
  const getCategoryName = useCategoryName();
  const staff = useResponsibleStaff(auditEvent);
  const { icon, tone, isSigned } = GROUP_STYLES[group];
  const formatAmount = isSigned ? formatSignedRupiah : formatRupiah;
  const variance = group === "difference" ? getVarianceDisplay(amountIdr) : null;

  function formatSubject() {
    if (claimedRemainder) return t("auditReview.leftBy", claimedRemainder);
    return category ? getCategoryName(category) : subject;
  }

  return {
    tile: { icon: variance?.icon ?? icon, tone: variance?.tone ?? tone },
    title: t(`auditEvents.kinds.${kind}`, { context: variance?.kind }),
    amount: amountIdr === null ? null : formatAmount(amountIdr),
    amountTone: variance?.tone,
    subject: formatSubject(),
    staff,
    branchName: branch.name,
    time: formatDate(at, timeStyle),
  };
}
