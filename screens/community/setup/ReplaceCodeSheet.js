import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { useReplaceJoinCode } from "../../../hooks/community/useCommunityMutations.js";

export default function ReplaceCodeSheet({ memberId, onClose }) {
  const { t } = useTranslation();
  const replaceCode = useReplaceJoinCode({
    successMessage: t("community.invite.replaced"),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={t("community.invite.replaceTitle")}
      message={t("community.invite.replaceMessage")}
      confirmLabel={t("community.invite.create")}
      mutation={replaceCode}
      onConfirm={() => replaceCode.run({ memberId })}
      onClose={onClose}
    />
  );
}
