import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import TextButton from "../../../components/TextButton.js";
import { issueUnbilledDues } from "../../../data/community/commands.js";
import { getEffectiveDueDate } from "../../../domain/community/bill.js";
import { getDuesRunId, isRunVoided } from "../../../domain/community/billingRun.js";
import { countUnbilledMembers } from "../../../domain/community/overview.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import BillingTotal from "./BillingTotal.js";

/** Offers to bill every member whom the current month's dues `run` left out. */
export default function UnbilledMembersBanner({ run, overview }) {
  const { t } = useTranslation();
  const { community, currentPeriod, today } = useCommunity();
  const { formatBillTitle, formatPeriod } = useCommunityFormatters();
  // The live count falls while the bills are being issued.
  const [confirmedCount, setConfirmedCount] = useState(null);
  const mutation = useCommunityMutation(issueUnbilledDues, {
    successMessage: t("community.billing.issued"),
    onSuccess: () => setConfirmedCount(null),
  });
  const count = countUnbilledMembers(overview, currentPeriod);
  const acceptsBills =
    run.id === getDuesRunId(currentPeriod) &&
    community.issuedDuesPeriods.includes(currentPeriod) &&
    run.isComplete &&
    !isRunVoided(run);

  return (
    <>
      {acceptsBills && count > 0 && (
        <Banner
          tone="warning"
          message={t("community.lateDues.unbilledCount", {
            count,
            month: formatPeriod(currentPeriod, "month"),
          })}
          action={
            <TextButton
              label={t("community.lateDues.open")}
              onPress={() => setConfirmedCount(count)}
            />
          }
        />
      )}
      {confirmedCount !== null && (
        <ConfirmSheet
          title={t("community.lateDues.allTitle")}
          message={t("community.lateDues.message", {
            date: getEffectiveDueDate(run.dueDate, today),
          })}
          confirmLabel={t("community.billing.issue")}
          mutation={mutation}
          onConfirm={() => mutation.run({ period: run.period })}
          onClose={() => setConfirmedCount(null)}
        >
          <BillingTotal
            title={formatBillTitle(run)}
            memberCount={confirmedCount}
            amountIdr={run.amountIdr}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
