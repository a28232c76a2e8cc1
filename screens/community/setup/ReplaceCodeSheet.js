import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { replaceJoinCode } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function ReplaceCodeSheet({ memberId, onClose }) {
  const { t } = useTranslation();
  const mutation = useCommunityMutation(replaceJoinCode, {
    successMessage: t("community.invite.replaced"),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={t("community.invite.replaceTitle")}
      message={t("community.invite.replaceMessage")}
      confirmLabel={t("community.invite.create")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId })}
      onClose={onClose}
    />
  );
}
