import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { removeCommunityMember } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

/** Removes an active member, or rejects an applicant. */
export default function RemoveMemberSheet({ account: { id: memberId, name, status }, onClose }) {
  const { t } = useTranslation();
  const action = status === "pending" ? "rejection" : "removal";
  const mutation = useCommunityMutation(removeCommunityMember, {
    successMessage: t(`community.${action}.done`, { name }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t(`community.${action}.title`, { name })}
      message={t(`community.${action}.message`)}
      confirmLabel={t(`community.${action}.confirm`)}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId })}
      onClose={onClose}
    />
  );
}
