// The catalog's `community.<action>` holds each one's `title`, `message`, `confirm` and `done`.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import {
  admitCommunityMember,
  appointOfficer,
  dismissOfficer,
  removeCommunityMember,
  unlinkCommunityMember,
} from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

const ACTIONS = {
  appointment: { command: appointOfficer },
  dismissal: { command: dismissOfficer, isDestructive: true },
  reinstatement: { command: admitCommunityMember },
  rejection: { command: removeCommunityMember, isDestructive: true },
  removal: { command: removeCommunityMember, isDestructive: true },
  unlink: { command: unlinkCommunityMember, isDestructive: true },
};

/** Confirms `action`, a key of ACTIONS, for one member. */
export default function MemberActionSheet({ account, action, onClose }) {
  const { t } = useTranslation();
  const { command, isDestructive } = ACTIONS[action];
  // An unlink clears `businessName` before its save resolves.
  const [{ id: memberId, name, businessName }] = useState(account);
  const getText = (key) => t(`community.${action}.${key}`, { name, businessName });
  const mutation = useCommunityMutation(command, {
    successMessage: getText("done"),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive={isDestructive}
      title={getText("title")}
      message={getText("message")}
      confirmLabel={getText("confirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId })}
      onClose={onClose}
    />
  );
}
