import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";
import IconButton from "../../../components/IconButton.js";
import { canAdminActivate, wasAdmitted } from "../../../domain/community/memberAccount.js";
import { canBecomeAdmin, getAdminRole } from "../../../domain/community/roles.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import MergePickerSheet from "../links/MergePickerSheet.js";
import RefundCreditSheet from "../payments/RefundCreditSheet.js";
import HandoverSheet from "./HandoverSheet.js";
import MemberActionSheet from "./MemberActionSheet.js";
import MemberEventSheet from "./MemberEventSheet.js";
import MemberFormSheet from "./MemberFormSheet.js";

// Every other action is confirmed in MemberActionSheet.
const SHEETS = {
  edit: MemberFormSheet,
  refund: RefundCreditSheet,
  merge: MergePickerSheet,
  events: MemberEventSheet,
  handover: HandoverSheet,
};

export default function MemberMenu({ account }) {
  const { t } = useTranslation();
  const { community, isManager } = useCommunity();
  const [isOpen, setIsOpen] = useState(false);
  const [sheetName, setSheetName] = useState(null);
  const adminRole = getAdminRole(community, account.businessId);
  const canChangeRole = isManager && adminRole !== "manager" && canBecomeAdmin(account);
  const canRevokeAccess = adminRole === null || canChangeRole;
  const SelectedSheet = SHEETS[sheetName] ?? MemberActionSheet;

  function createAction(name, label, icon, tone) {
    return { label, icon, tone, onPress: () => setSheetName(name) };
  }

  const actions = [
    createAction("edit", t("community.members.editOrExempt"), "create-outline"),
    account.creditIdr > 0 &&
      createAction("refund", t("community.refund.title"), "arrow-undo-outline", "success"),
    wasAdmitted(account) &&
      createAction("merge", t("community.merge.open"), "git-merge-outline", "aqua"),
    account.events.length > 0 &&
      createAction("events", t("community.memberEvents.title"), "time-outline", "neutral"),
    canChangeRole &&
      adminRole === null &&
      createAction(
        "appointment",
        t("community.appointment.confirm"),
        "shield-checkmark-outline",
        "violet",
      ),
    canChangeRole &&
      adminRole === "officer" &&
      createAction("dismissal", t("community.dismissal.confirm"), "shield-outline", "violet"),
    canChangeRole &&
      createAction("handover", t("community.handover.open"), "ribbon-outline", "warning"),
    account.status !== "pending" &&
      canAdminActivate(account) &&
      createAction(
        "reinstatement",
        t("community.reinstatement.confirm"),
        "person-add-outline",
        "aqua",
      ),
    canRevokeAccess &&
      account.businessId !== null &&
      wasAdmitted(account) &&
      createAction("unlink", t("community.unlink.confirm"), "unlink-outline", "danger"),
    canRevokeAccess &&
      account.status === "active" &&
      createAction("removal", t("community.removal.confirm"), "person-remove-outline", "danger"),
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
      {sheetName && (
        <SelectedSheet action={sheetName} account={account} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}
