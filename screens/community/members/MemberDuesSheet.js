import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import QueryView from "../../../components/QueryView.js";
import { issueMemberDues } from "../../../data/community/commands.js";
import { getEffectiveDueDate } from "../../../domain/community/bill.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useDuesRun } from "../../../hooks/community/useCommunityRecords.js";
import BillingTotal from "../billing/BillingTotal.js";

export default function MemberDuesSheet({ account, period, onClose }) {
  const { t } = useTranslation();
  const { formatBillTitle } = useCommunityFormatters();
  const { today } = useCommunity();
  const result = useDuesRun(period);
  const mutation = useCommunityMutation(issueMemberDues, {
    successMessage: t("community.billing.issued"),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={t("community.lateDues.title", { name: account.name })}
      message={
        result.data &&
        t("community.lateDues.message", { date: getEffectiveDueDate(result.data.dueDate, today) })
      }
      confirmLabel={t("community.billing.issue")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId: account.id, period })}
      onClose={onClose}
    >
      <QueryView result={result} skeletonHeights={[72]}>
        {(run) => (
          <BillingTotal title={formatBillTitle(run)} memberCount={1} amountIdr={run.amountIdr} />
        )}
      </QueryView>
    </ConfirmSheet>
  );
}
