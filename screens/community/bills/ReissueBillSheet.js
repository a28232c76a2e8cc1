import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { reissueCommunityBill } from "../../../data/community/commands.js";
import { getEffectiveDueDate } from "../../../domain/community/bill.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useBillingRun } from "../../../hooks/community/useCommunityRecords.js";

export default function ReissueBillSheet({ bill, account: { name, creditIdr }, onClose }) {
  const { t } = useTranslation();
  const { formatBillTitle, formatPeriod } = useCommunityFormatters();
  const { today } = useCommunity();
  const mutation = useCommunityMutation(reissueCommunityBill, { onSuccess: onClose });
  const { id: billId, runId, dueDate } = bill;
  const { data: run } = useBillingRun(runId);
  const { amountIdr } = run ?? bill;

  return (
    <ConfirmSheet
      title={t("community.reissue.title")}
      message={t("community.reissue.message", {
        name,
        amountIdr,
        title: formatBillTitle(bill),
        date: formatPeriod(getEffectiveDueDate(dueDate, today), "longDate"),
      })}
      confirmLabel={t("community.reissue.confirm")}
      mutation={{ ...mutation, isDisabled: mutation.isDisabled || !run }}
      onConfirm={() => mutation.run({ billId })}
      onClose={onClose}
    >
      {creditIdr > 0 && (
        <Banner
          icon="wallet-outline"
          message={t("community.reissue.creditNotice", {
            amountIdr: Math.min(creditIdr, amountIdr),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
