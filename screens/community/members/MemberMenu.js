import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";
import IconButton from "../../../components/IconButton.js";
import { canBecomeManager, canManagerActivate } from "../../../domain/community/memberAccount.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import RefundCreditSheet from "../payments/RefundCreditSheet.js";
import HandoverSheet from "./HandoverSheet.js";
import MemberFormSheet from "./MemberFormSheet.js";
import ReinstateMemberSheet from "./ReinstateMemberSheet.js";
import RemoveMemberSheet from "./RemoveMemberSheet.js";

const SHEETS = {
  edit: MemberFormSheet,
  refund: RefundCreditSheet,
  handover: HandoverSheet,
  reinstate: ReinstateMemberSheet,
  remove: RemoveMemberSheet,
};

export default function MemberMenu({ account }) {
  const { t } = useTranslation();
  const { membership } = useCommunity();
  const [isOpen, setIsOpen] = useState(false);
  const [sheetName, setSheetName] = useState(null);
  const isOtherMember = account.id !== membership.memberId;
  const SelectedSheet = SHEETS[sheetName];

  function createAction(name, label, icon, tone) {
    return { label, icon, tone, onPress: () => setSheetName(name) };
  }

  const actions = [
    createAction("edit", t("community.members.editOrExempt"), "create-outline"),
    account.creditIdr > 0 &&
      createAction("refund", t("community.refund.title"), "arrow-undo-outline", "success"),
    isOtherMember &&
      canBecomeManager(account) &&
      createAction("handover", t("community.handover.open"), "ribbon-outline", "warning"),
    account.status !== "pending" &&
      canManagerActivate(account) &&
      createAction("reinstate", t("community.reinstatement.confirm"), "person-add-outline", "aqua"),
    isOtherMember &&
      account.status === "active" &&
      createAction("remove", t("community.removal.confirm"), "person-remove-outline", "danger"),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("community.members.manage")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={account.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
      {SelectedSheet && <SelectedSheet account={account} onClose={() => setSheetName(null)} />}
    </>
  );
}
