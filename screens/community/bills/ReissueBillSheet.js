import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { reissueCommunityBill } from "../../../data/community/commands.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function ReissueBillSheet({ bill, account: { name, creditIdr }, onClose }) {
  const { t } = useTranslation();
  const { formatBillTitle, formatPeriod } = useCommunityFormatters();
  const mutation = useCommunityMutation(reissueCommunityBill, { onSuccess: onClose });
  const { id: billId, amountIdr, dueDate } = bill;

  return (
    <ConfirmSheet
      title={t("community.reissue.title")}
      message={t("community.reissue.message", {
        name,
        amountIdr,
        title: formatBillTitle(bill),
        date: formatPeriod(dueDate, "longDate"),
      })}
      confirmLabel={t("community.reissue.confirm")}
      mutation={mutation}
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
