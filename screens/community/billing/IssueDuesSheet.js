import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import QueryView from "../../../components/QueryView.js";
import { issueDues } from "../../../data/community/commands.js";
import { listUnissuedPeriods } from "../../../domain/community/duesPlan.js";
import { countBillableMembers } from "../../../domain/community/overview.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useOverview } from "../../../hooks/community/useCommunityRecords.js";
import BillingTotal from "./BillingTotal.js";

export default function IssueDuesSheet({ onClose }) {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const { formatBillTitle } = useCommunityFormatters();
  const result = useOverview();
  // The community advances to its next period before the last bill is written.
  const [periods] = useState(() => listUnissuedPeriods(community, currentPeriod));
  const mutation = useCommunityMutation(issueDues, {
    successMessage: t("community.billing.issued"),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={t("community.plan.issueTitle")}
      message={t("community.plan.issueMessage")}
      confirmLabel={t("community.billing.issue")}
      mutation={mutation}
      onConfirm={mutation.run}
      onClose={onClose}
    >
      <QueryView result={result} skeletonHeights={[72]}>
        {(overview) =>
          periods.map((period) => (
            <BillingTotal
              key={period}
              title={formatBillTitle({ period })}
              memberCount={countBillableMembers(overview, period)}
              amountIdr={community.duesPlan.amountIdr}
            />
          ))
        }
      </QueryView>
    </ConfirmSheet>
  );
}
