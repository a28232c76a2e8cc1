import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import RadioList from "../../../components/RadioList.js";
import { mergeCommunityMembers } from "../../../data/community/commands.js";
import { formatMemberNumber } from "../../../domain/community/memberAccount.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { joinDetails } from "../shared/joinDetails.js";

/** Merges two `accounts`, and shows the one that is kept on the member's screen. */
export default function MergeSheet({ accounts, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedAccounts = [...accounts].sort(
    (first, second) => first.memberNumber - second.memberNumber,
  );
  const [memberId, setMemberId] = useState(sortedAccounts[0].id);
  const sourceMemberId = accounts.find(({ id }) => id !== memberId).id;
  const mutation = useCommunityMutation(mergeCommunityMembers, {
    successMessage: t("community.merge.done"),
    onSuccess() {
      onClose();
      navigation.setParams({ memberId });
    },
  });
  const options = sortedAccounts.map(
    ({ id, name, memberNumber, businessId, isExempt, balanceIdr, creditIdr }) => ({
      value: id,
      label: name,
      description: joinDetails([
        t("community.members.number", { number: formatMemberNumber(memberNumber) }),
        businessId === null && t("community.members.withoutApp"),
        isExempt && t("community.standings.exempt"),
        balanceIdr > 0 && t("community.balance.remaining", { amountIdr: balanceIdr }),
        creditIdr > 0 && t("community.balance.creditAmount", { amountIdr: creditIdr }),
      ]),
    }),
  );

  return (
    <ConfirmSheet
      isDestructive
      title={t("community.merge.title")}
      message={t("community.merge.message")}
      confirmLabel={t("community.merge.confirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId, sourceMemberId })}
      onClose={onClose}
    >
      <RadioList
        label={t("community.merge.keep")}
        options={options}
        value={memberId}
        onChange={setMemberId}
      />
    </ConfirmSheet>
  );
}
