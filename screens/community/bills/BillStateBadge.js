import { useTranslation } from "react-i18next";
import StatusBadge from "../../../components/StatusBadge.js";
import { getBillState } from "../../../domain/community/bill.js";
import { listReviewBillIds } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { BILL_STATE_STYLES } from "./billDisplay.js";

/** Without the member's `account`, a bill under review shows the state of its payments. */
export default function BillStateBadge({ bill, account }) {
  const { t } = useTranslation();
  const { today, isAdmin } = useCommunity();
  const context = isAdmin ? "admin" : "member";
  const state = getBillState(bill, {
    today,
    reviewBillIds: account ? listReviewBillIds(account) : [],
  });
  const tone = state === "open" ? "warning" : BILL_STATE_STYLES[state].tone;

  return <StatusBadge tone={tone} label={t(`community.billStates.${state}`, { context })} />;
}
