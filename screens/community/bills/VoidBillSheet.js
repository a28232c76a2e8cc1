import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { voidCommunityBill } from "../../../data/community/commands.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function VoidBillSheet({ bill, onClose }) {
  const { t } = useTranslation();
  const { formatBillTitle } = useCommunityFormatters();
  const mutation = useCommunityMutation(voidCommunityBill, { onSuccess: onClose });

  return (
    <ReasonSheet
      title={t("community.voidBill.title")}
      message={t("community.voidBill.message", {
        title: formatBillTitle(bill),
        name: bill.memberName,
      })}
      confirmLabel={t("community.voidBill.confirm")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ billId: bill.id, reason })}
      onClose={onClose}
    >
      {bill.paidIdr > 0 && (
        <Banner
          tone="warning"
          message={t("community.voidBill.surplus", { amountIdr: bill.paidIdr })}
        />
      )}
    </ReasonSheet>
  );
}
