import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { useRemoveMember } from "../../../hooks/community/useCommunityMutations.js";

/** Removes an active member, or rejects an applicant. */
export default function RemoveMemberSheet({ account: { id: memberId, name, status }, onClose }) {
  const { t } = useTranslation();
  const action = status === "pending" ? "rejection" : "removal";
  const removeMember = useRemoveMember({
    successMessage: t(`community.${action}.done`, { name }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t(`community.${action}.title`, { name })}
      message={t(`community.${action}.message`)}
      confirmLabel={t(`community.${action}.confirm`)}
      mutation={removeMember}
      onConfirm={() => removeMember.run({ memberId })}
      onClose={onClose}
    />
  );
}
