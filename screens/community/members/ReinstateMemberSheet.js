import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { admitCommunityMember } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function ReinstateMemberSheet({ account: { id: memberId, name }, onClose }) {
  const { t } = useTranslation();
  const mutation = useCommunityMutation(admitCommunityMember, {
    successMessage: t("community.members.admitted", { name }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={t("community.reinstatement.title", { name })}
      message={t("community.reinstatement.message")}
      confirmLabel={t("community.reinstatement.confirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId })}
      onClose={onClose}
    />
  );
}
